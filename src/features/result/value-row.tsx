import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/ui/app-text';
import { SPACING } from '@/ui/theme/metrics';

interface SplitRowProps extends ViewProps {
  leading: ReactNode;
}

/** A row of a list card. `children` are at the trailing edge, and move below `leading` if they need the width. */
export function SplitRow({ leading, children, style, ...viewProps }: SplitRowProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.row, style]}>
      {leading}
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

interface ValueRowProps {
  label: string;
  /** Follows the label. */
  detail?: ReactNode;
  children: ReactNode;
}

export function ValueRow({ label, detail, children }: ValueRowProps): ReactElement {
  const leading = (
    <>
      <AppText variant="bodyMedium">{label}</AppText>
      {detail}
    </>
  );
  return (
    <SplitRow testID={`${label} row`} leading={leading}>
      {children}
    </SplitRow>
  );
}

/** A remark below a list card. */
export function Footnote({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" style={styles.footnote}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  trailing: { alignItems: 'flex-end', marginLeft: 'auto', maxWidth: '100%' },
  footnote: { paddingHorizontal: SPACING.xs },
});

import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/ui/app-text';
import { SPACING } from '@/ui/theme/metrics';

interface ValueRowProps {
  label: string;
  /** Follows the label. */
  detail?: ReactNode;
  children: ReactNode;
}

/** A row of a list card. `children` are at the trailing edge, and move below the label if they need the width. */
export function ValueRow({ label, detail, children }: ValueRowProps): ReactElement {
  return (
    <View testID={`row-${label}`} style={styles.row}>
      <View style={styles.label}>
        <AppText variant="bodyMedium">{label}</AppText>
        {detail}
      </View>
      <View style={styles.value}>{children}</View>
    </View>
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
    columnGap: SPACING.md,
    minHeight: 50,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  label: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: SPACING.xs,
  },
  value: { flexGrow: 1, alignItems: 'flex-end', maxWidth: '100%', paddingVertical: SPACING.xs },
  footnote: { paddingHorizontal: SPACING.xs },
});

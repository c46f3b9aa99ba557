import { type ComponentPropsWithRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from './theme/create-styles-hook';
import { MAX_CONTENT_WIDTH, SPACING } from './theme/metrics';

/** A centered column of limited width with the screen's side margins. */
export const COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
};

/** The root of a screen. It applies the top and side insets; the content applies the bottom inset. */
export function Screen({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  return <View style={[styles.screen, insetStyle]}>{children}</View>;
}

/** A scrolling column of limited width whose end stays clear of the bottom inset. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  const styles = useStyles();
  const insetStyle = { paddingBottom: useSafeAreaInsets().bottom + SPACING.lg };
  return (
    <ScrollView
      {...scrollViewProps}
      contentContainerStyle={[styles.column, insetStyle, contentContainerStyle]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { ...COLUMN_STYLE, flexGrow: 1, gap: SPACING.md },
}));

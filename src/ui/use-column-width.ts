import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from './theme/metrics';

/** The width of the enclosing pane on a screen that is split into panes. */
export const PaneWidthContext = createContext<number | null>(null);

/** Returns the window width without the side insets. */
export function useSafeAreaWidth(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return width - insets.left - insets.right;
}

/** Returns the width of a card in a `ScreenScrollView`, without a layout pass. */
export function useColumnWidth(): number {
  const safeAreaWidth = useSafeAreaWidth();
  const paneWidth = useContext(PaneWidthContext) ?? safeAreaWidth;
  return Math.min(paneWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
}

/** Returns the width inside a card that has `SPACING.lg` of horizontal padding. */
export function useCardContentWidth(): number {
  return useColumnWidth() - 2 * SPACING.lg;
}

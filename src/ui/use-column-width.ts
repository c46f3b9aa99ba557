import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from './theme/metrics';

/** Returns the width of a card in a `ScreenScrollView`, without a layout pass. */
export function useColumnWidth(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * SPACING.lg;
}

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, SPACING } from '@/ui/theme/metrics';

const VIDEO_ASPECT_RATIO = 16 / 9;

/** Leaves room for the header, so that the player's controls are visible in landscape. */
const MAX_HEIGHT_RATIO = 0.78;

export interface PlayerSize {
  width: number;
  height: number;
}

/** Returns the largest size in points at which the whole video fits the screen. */
export function usePlayerSize(): PlayerSize {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const columnWidth = Math.min(windowSize.width - insets.left - insets.right, MAX_CONTENT_WIDTH);
  const maxHeight = (windowSize.height - insets.top - insets.bottom) * MAX_HEIGHT_RATIO;
  const width = Math.min(columnWidth - 2 * SPACING.lg, maxHeight * VIDEO_ASPECT_RATIO);
  return { width, height: width / VIDEO_ASPECT_RATIO };
}

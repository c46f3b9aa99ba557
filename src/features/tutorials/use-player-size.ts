import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColumnWidth } from '@/ui/use-column-width';

const VIDEO_ASPECT_RATIO = 16 / 9;

/** Reserves the height of the header, so that the player's controls are visible in landscape. */
const MAX_HEIGHT_RATIO = 0.78;

export interface PlayerSize {
  width: number;
  height: number;
}

/** Returns the largest size in points at which the whole video fits the screen. */
export function usePlayerSize(): PlayerSize {
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const columnWidth = useColumnWidth();
  const maxHeight = (windowSize.height - insets.top - insets.bottom) * MAX_HEIGHT_RATIO;
  const width = Math.min(columnWidth, maxHeight * VIDEO_ASPECT_RATIO);
  return { width, height: width / VIDEO_ASPECT_RATIO };
}

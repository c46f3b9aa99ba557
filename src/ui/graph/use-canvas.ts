import { useCallback, useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { type Size } from '@/math/plot/geometry';
import { type Canvas } from '@/math/plot/label';

import { estimateTextWidth, LINE_HEIGHT } from '../formula/font-metrics';
import { PLOT_LABEL_SIZES } from '../theme/typography';

/** Larger labels would leave no room for the plot. Its spoken description has the same facts. */
const MAX_FONT_SCALE = 1.2;

export interface TextCanvas extends Canvas {
  fontSize: number;
}

/** Returns a canvas whose labels follow the system's font scale. */
export function useCanvas({ width, height }: Size, labelSize: keyof typeof PLOT_LABEL_SIZES): TextCanvas {
  const fontSize = PLOT_LABEL_SIZES[labelSize] * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return useMemo(
    () => ({
      size: { width, height },
      fontSize,
      measureText: (text) => ({ width: estimateTextWidth(text) * fontSize, height: LINE_HEIGHT * fontSize }),
    }),
    [width, height, fontSize],
  );
}

/** Returns the size of the view that receives `onLayout`, and `estimatedSize` until it is laid out. */
export function useMeasuredSize(estimatedSize: Size): {
  size: Size;
  onLayout: (event: LayoutChangeEvent) => void;
} {
  const [size, setSize] = useState(estimatedSize);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const width = Math.round(layout.width);
    const height = Math.round(layout.height);
    // A hidden screen reports an empty layout.
    if (width === 0 || height === 0) return;
    setSize((previous) =>
      previous.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);
  return { size, onLayout };
}

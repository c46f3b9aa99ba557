import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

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

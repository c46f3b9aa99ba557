import { type ReactElement } from 'react';
import { Text, TSpan } from 'react-native-svg';

import { getRectCenter } from '@/math/plot/geometry';
import { type Label } from '@/math/plot/label';

import { estimateTextWidth } from '../formula/font-metrics';
import { splitIntoSpans } from '../formula/text-spans';
import { FONT_FAMILIES } from '../theme/typography';

/** Distance in em from the visual center of digits and parentheses to their baseline. */
const BASELINE_OFFSET = 0.28;

interface PlotLabelProps {
  label: Label;
  fontSize: number;
  color: string;
}

/** SVG text in the math font, centered in the label's rectangle. */
export function PlotLabel({ label, fontSize, color }: PlotLabelProps): ReactElement {
  const center = getRectCenter(label.rect);
  const spans = splitIntoSpans(label.text, false);
  return (
    <Text
      x={center.x - (estimateTextWidth(label.text) * fontSize) / 2}
      y={center.y + BASELINE_OFFSET * fontSize}
      fontFamily={FONT_FAMILIES.math}
      fontSize={fontSize}
      fill={color}
    >
      {spans.length === 1
        ? label.text
        : spans.map(({ text, isItalic }, spanIndex) => (
            <TSpan key={spanIndex} fontFamily={isItalic ? FONT_FAMILIES.mathItalic : FONT_FAMILIES.math}>
              {text}
            </TSpan>
          ))}
    </Text>
  );
}

import { type Point } from '@/math/plot/geometry';
import { splitIntoSpans, type TextSpan } from '@/ui/formula/text-spans';

import { COLORS } from './shapes';

/** Libertinus Serif has a smaller x-height than Inter. */
const INLINE_MATH_SCALE = 1.2;

export function drawMathSpan({ text, isItalic, isHighlighted }: TextSpan): string {
  const fontStyle = isItalic ? 'italic' : 'normal';
  const fill = isHighlighted ? COLORS.accent : 'inherit';
  return `<tspan font-family="Libertinus Serif" font-weight="400" font-style="${fontStyle}" fill="${fill}">${text}</tspan>`;
}

/** Draws one centered line on the baseline `position.y`. A part between two `$` is set as highlighted math. */
export function drawText(text: string, position: Point, fontSize: number, color = COLORS.text): string {
  const content = text.replace(/\$(.+?)\$/g, (_match, mathText: string) => {
    const spans = splitIntoSpans(mathText, true).map(drawMathSpan);
    return `<tspan font-size="${fontSize * INLINE_MATH_SCALE}">${spans.join('')}</tspan>`;
  });
  const font = `font-family="Inter" font-weight="600" font-size="${fontSize}"`;
  return `<text x="${position.x}" y="${position.y}" ${font} fill="${color}" text-anchor="middle">${content}</text>`;
}

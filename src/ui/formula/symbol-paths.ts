import { type DelimiterGlyph, RADICAL_SIGN_WIDTH } from './boxes';
import { RULE_THICKNESS } from './font-metrics';

// Filled SVG outlines with the stroke contrast of the math font. Coordinates are in em, from the top left.

/** Returns the outline of a delimiter that fills a box of `width` × `height`. */
export function buildDelimiterPath(glyph: DelimiterGlyph, width: number, height: number): string {
  if (glyph === '|') {
    return `M${(width - RULE_THICKNESS) / 2} 0h${RULE_THICKNESS}V${height}h${-RULE_THICKNESS}Z`;
  }

  const isClosing = glyph === ')' || glyph === ']';
  const getX = (offset: number): number => (isClosing ? width - offset : offset);
  const tipX = getX(width - 0.04);

  if (glyph === '[' || glyph === ']') {
    const serifThickness = 0.04;
    const outerEdge = `M${tipX} 0H${getX(0.11)}V${height}H${tipX}`;
    return `${outerEdge}v${-serifThickness}H${getX(0.175)}V${serifThickness}H${tipX}Z`;
  }

  const [upperY, lowerY] = [0.22 * height, 0.78 * height];
  const outerEdge = `M${tipX} 0C${getX(-0.04)} ${upperY} ${getX(-0.04)} ${lowerY} ${tipX} ${height}`;
  return `${outerEdge}v-0.05C${getX(0.06)} ${lowerY} ${getX(0.06)} ${upperY} ${tipX} 0.05Z`;
}

/** Returns the outline of a radical sign and its bar that fill a box of `width` × `height`. */
export function buildRadicalPath(width: number, height: number): string {
  const hookY = height - 0.46;
  const barThickness = 0.045;
  const vertices = [
    [0.03, hookY + 0.09],
    [0.17, hookY],
    [0.315, height - 0.13],
    [RADICAL_SIGN_WIDTH - 0.04, 0],
    [width, 0],
    [width, barThickness],
    [RADICAL_SIGN_WIDTH - 0.005, barThickness],
    [0.32, height],
    [0.285, height],
    [0.115, hookY + 0.075],
    [0.045, hookY + 0.115],
  ];
  return `M${vertices.join('L')}Z`;
}

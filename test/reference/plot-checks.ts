import { containsRect, intersectsRect } from '@/math/plot/geometry';
import { estimateTextWidth, LINE_HEIGHT } from '@/ui/formula/font-metrics';

export function createTestCanvas(width: number, height: number, fontSize = 14) {
  return {
    size: { width, height },
    measureText: (text: string) => ({
      width: estimateTextWidth(text) * fontSize,
      height: LINE_HEIGHT * fontSize,
    }),
  };
}

/** Returns one line for each label that overlaps another label, one of `markerRects` or an edge of the canvas. */
export function listLabelCollisions(labels, markerRects, size) {
  return labels.flatMap(({ text, rect }, index) => [
    ...labels
      .slice(index + 1)
      .flatMap((other) => (intersectsRect(rect, other.rect) ? [`${text} overlaps ${other.text}`] : [])),
    ...markerRects.flatMap((markerRect) =>
      intersectsRect(rect, markerRect) ? [`${text} overlaps a marker`] : [],
    ),
    ...(containsRect({ x: 0, y: 0, ...size }, rect) ? [] : [`${text} crosses an edge`]),
  ]);
}

/** Converts a label such as `−5π/2`, `+2π·10⁻³¹` or `22.5°` to a number. An origin's symbol is 0. */
export function parseNumberLabel(text: string) {
  if (text.includes('₀')) return 0;
  const [, sign, digits, pi, superscript = '⁰', denominator = '1'] =
    /^([+−]?)([\d.]*?)(π?)(?:·?10([⁻⁰¹²³⁴⁵⁶⁷⁸⁹]+))?°?(?:\/(\d+))?$/.exec(text);
  const exponent = superscript.replace('⁻', '-').replace(/[^-]/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'.indexOf(digit));
  const magnitude = (Number(`${digits || 1}e${exponent}`) * (pi ? Math.PI : 1)) / Number(denominator);
  return sign === '−' ? -magnitude : magnitude;
}

import { movePoint, type Point, type Rect } from '@/math/plot/geometry';
import { formatArrowhead, formatCircles, formatPolylines } from '@/math/plot/svg-path';
import { BRAND_ACCENT, THEME_COLORS } from '@/ui/theme/colors';

// Every `draw` function returns SVG markup. Lengths are in pixels of the video frame.

export const FRAME_SIZE = { width: 1280, height: 720 };
export const FRAME_CENTER_X = FRAME_SIZE.width / 2;

/** The dark scheme. The accent differs between tutorials, so the root element sets it as `color`. */
export const COLORS = { ...THEME_COLORS.dark[BRAND_ACCENT], accent: 'currentColor' };

export const TINT_OPACITY = 0.16;

interface Stroke {
  color: string;
  width: number;
  dashArray?: string;
}

export const STROKES = {
  grid: { color: COLORS.border, width: 2 },
  axis: { color: COLORS.axis, width: 3 },
  outline: { color: COLORS.textMuted, width: 4 },
  dotted: { color: COLORS.textMuted, width: 4, dashArray: '1 11' },
  dashed: { color: COLORS.text, width: 4, dashArray: '14 16' },
  pointer: { color: COLORS.text, width: 5 },
  curve: { color: COLORS.accent, width: 8 },
  segment: { color: COLORS.accent, width: 11 },
  track: { color: COLORS.border, width: 14 },
} satisfies Record<string, Stroke>;

const ARROWHEAD_LENGTH = 22;

export function drawPath(pathData: string, { color, width, dashArray = 'none' }: Stroke): string {
  const stroke = `stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashArray}"`;
  return `<path d="${pathData}" fill="none" ${stroke} stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function drawFill(pathData: string, color: string, opacity = 1): string {
  return `<path d="${pathData}" fill="${color}" fill-opacity="${opacity}"/>`;
}

export function drawRect({ x, y, width, height }: Rect, color: string, opacity = 1): string {
  return drawFill(`M${x} ${y}h${width}v${height}h${-width}Z`, color, opacity);
}

export function drawLine(start: Point, end: Point, stroke: Stroke): string {
  return drawPath(formatPolylines([[start, end]]), stroke);
}

export function drawDisc(center: Point, radius: number, color: string, opacity = 1): string {
  return drawFill(formatCircles([center], radius), color, opacity);
}

export function drawMarker(center: Point, radius = 13): string {
  return drawDisc(center, radius + 4, COLORS.surface) + drawDisc(center, radius, COLORS.text);
}

/** Draws a line with an arrowhead at each end. */
export function drawDimensionLine(start: Point, end: Point): string {
  const direction = Math.atan2(start.y - end.y, end.x - start.x);
  const inset = ARROWHEAD_LENGTH / 2;
  return [
    drawLine(movePoint(start, direction, inset), movePoint(end, direction, -inset), STROKES.pointer),
    drawFill(formatArrowhead(start, direction + Math.PI, ARROWHEAD_LENGTH), COLORS.text),
    drawFill(formatArrowhead(end, direction, ARROWHEAD_LENGTH), COLORS.text),
  ].join('');
}

/** Scales `markup` about its origin and moves that origin to `origin`. */
export function transformMarkup(markup: string, origin: Point, scale = 1): string {
  return `<g transform="translate(${origin.x} ${origin.y}) scale(${scale})">${markup}</g>`;
}

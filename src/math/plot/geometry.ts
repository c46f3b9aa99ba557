/** In pixels, with y increasing downward. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export interface Rect extends Point, Size {}

export type Polyline = Point[];

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** `radians` is counterclockwise from the positive x-axis, as it appears on the screen. */
export function movePoint(start: Point, radians: number, distance: number): Point {
  return { x: start.x + distance * Math.cos(radians), y: start.y - distance * Math.sin(radians) };
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function createCenteredRect(center: Point, { width, height }: Size): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function createBoundingSquare(center: Point, radius: number): Rect {
  return createCenteredRect(center, { width: 2 * radius, height: 2 * radius });
}

/** Returns the area of a canvas of the given size without a margin on every side. */
export function createInsetRect({ width, height }: Size, margin: number): Rect {
  return { x: margin, y: margin, width: width - 2 * margin, height: height - 2 * margin };
}

/** Returns the point of `rect` that is nearest to `point`. */
export function clampPoint(point: Point, rect: Rect): Point {
  return {
    x: clampValue(point.x, rect.x, rect.x + rect.width),
    y: clampValue(point.y, rect.y, rect.y + rect.height),
  };
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function containsRect(outer: Rect, inner: Rect): boolean {
  const bottomRight = { x: inner.x + inner.width, y: inner.y + inner.height };
  return containsPoint(outer, inner) && containsPoint(outer, bottomRight);
}

export function intersectsRect(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Applies the separating axis test to the two axes of `rect` and the normal of the segment. */
function intersectsSegment(rect: Rect, start: Point, end: Point): boolean {
  if (Math.max(start.x, end.x) < rect.x || Math.min(start.x, end.x) > rect.x + rect.width) return false;
  if (Math.max(start.y, end.y) < rect.y || Math.min(start.y, end.y) > rect.y + rect.height) return false;
  const center = getRectCenter(rect);
  const normal = { x: start.y - end.y, y: end.x - start.x };
  const centerProjection = normal.x * (center.x - start.x) + normal.y * (center.y - start.y);
  const rectProjection = Math.abs(normal.x) * rect.width + Math.abs(normal.y) * rect.height;
  return Math.abs(centerProjection) <= rectProjection / 2;
}

export function intersectsPolyline(rect: Rect, polyline: Polyline): boolean {
  return polyline.some((point, index) => intersectsSegment(rect, polyline[index - 1] ?? point, point));
}

/** Returns the end of the part of a segment that lies in `rect`. `start` must be in `rect`. */
export function clipSegmentEnd(start: Point, end: Point, rect: Rect): Point {
  const clampedEnd = clampPoint(end, rect);
  const xFraction = clampedEnd.x === end.x ? 1 : (clampedEnd.x - start.x) / (end.x - start.x);
  const yFraction = clampedEnd.y === end.y ? 1 : (clampedEnd.y - start.y) / (end.y - start.y);
  const fraction = Math.min(xFraction, yFraction);
  return { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) };
}

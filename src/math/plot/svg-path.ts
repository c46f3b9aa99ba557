import { movePoint, type Point, type Polyline } from './geometry';

const ARROWHEAD_HALF_ANGLE = 0.5;

function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

/** Returns SVG path data with one subpath for each polyline. */
export function formatPolylines(polylines: Polyline[]): string {
  return polylines.map((polyline) => `M${polyline.map(formatPoint).join('L')}`).join('');
}

/** Returns SVG path data with one circle around each center. */
export function formatCircles(centers: Point[], radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return centers
    .map(({ x, y }) => `M${formatPoint({ x: x - radius, y })}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`)
    .join('');
}

/** Returns SVG path data of a triangle that points in the direction `radians`. */
export function formatArrowhead(tip: Point, radians: number, sideLength: number): string {
  const firstCorner = movePoint(tip, radians - ARROWHEAD_HALF_ANGLE, -sideLength);
  const secondCorner = movePoint(tip, radians + ARROWHEAD_HALF_ANGLE, -sideLength);
  return `${formatPolylines([[firstCorner, tip, secondCorner]])}Z`;
}

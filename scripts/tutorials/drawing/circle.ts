import { buildCall, buildHighlight } from '@/math/expression/builders';
import { type Expression } from '@/math/expression/expression';
import { SYMBOLS } from '@/math/expression/symbols';
import { movePoint, type Point } from '@/math/plot/geometry';
import { formatCircles, formatPolylines } from '@/math/plot/svg-path';

import { drawFormula, drawLabel } from './formula';
import {
  COLORS,
  drawFill,
  drawLine,
  drawMarker,
  drawPath,
  FRAME_CENTER_X,
  STROKES,
  TINT_OPACITY,
} from './shapes';

/** The unit circle in pixels, and the angle of its point in radians. */
export type CircleState = Record<'centerX' | 'centerY' | 'radius' | 'angle', number>;

export const CIRCLE_LAYOUTS = {
  centered: { centerX: FRAME_CENTER_X, centerY: 415, radius: 245 },
  besideExample: { centerX: 320, centerY: 415, radius: 245 },
};

const AXIS_OVERHANG = 24;

export function getCenter({ centerX, centerY }: CircleState): Point {
  return { x: centerX, y: centerY };
}

/** Converts a point of the plane in which the circle has radius 1 to pixels. */
export function projectCirclePoint({ centerX, centerY, radius }: CircleState, x: number, y: number): Point {
  return { x: centerX + x * radius, y: centerY - y * radius };
}

export function getPointOnCircle(state: CircleState): Point {
  return movePoint(getCenter(state), state.angle, state.radius);
}

/** Returns the projection of the point on the circle onto the horizontal axis. */
export function getAxisPoint(state: CircleState): Point {
  return { x: getPointOnCircle(state).x, y: state.centerY };
}

export function drawCircleOutline(state: CircleState): string {
  return drawPath(formatCircles([getCenter(state)], state.radius), STROKES.outline);
}

export function drawCircle(state: CircleState): string {
  const center = getCenter(state);
  const axisLength = state.radius + AXIS_OVERHANG;
  const axes = [0, Math.PI / 2].map((direction) =>
    drawLine(
      movePoint(center, direction, -axisLength),
      movePoint(center, direction, axisLength),
      STROKES.axis,
    ),
  );
  return axes.join('') + drawCircleOutline(state);
}

export function drawRadius(state: CircleState): string {
  const point = getPointOnCircle(state);
  return drawLine(getCenter(state), point, STROKES.pointer) + drawMarker(point);
}

/** Returns path data in two halves, because one SVG arc cannot span a full turn. */
function formatArc(center: Point, radius: number, startAngle: number, endAngle: number): string {
  const start = movePoint(center, startAngle, radius);
  const halves = [(startAngle + endAngle) / 2, endAngle].map((angle) => {
    const { x, y } = movePoint(center, angle, radius);
    return `A${radius} ${radius} 0 0 0 ${x} ${y}`;
  });
  return `M${start.x} ${start.y}${halves.join('')}`;
}

export function drawAngleArc(state: CircleState): string {
  return drawPath(formatArc(getCenter(state), 0.2 * state.radius, 0, state.angle), STROKES.outline);
}

/** Draws the arc between the radius and the nearer half of the horizontal axis. */
export function drawReferenceArc(state: CircleState): string {
  const angles = [state.angle, Math.round(state.angle / Math.PI) * Math.PI];
  const arc = formatArc(getCenter(state), 0.26 * state.radius, Math.min(...angles), Math.max(...angles));
  return drawPath(arc, { ...STROKES.pointer, color: COLORS.accent });
}

function drawReferenceTriangle(state: CircleState): string {
  const corners = [getCenter(state), getAxisPoint(state), getPointOnCircle(state)];
  return drawFill(formatPolylines([corners]), COLORS.accent, TINT_OPACITY);
}

export function drawSineSegment(state: CircleState): string {
  return (
    drawReferenceTriangle(state) + drawLine(getAxisPoint(state), getPointOnCircle(state), STROKES.segment)
  );
}

export function drawCosineSegment(state: CircleState): string {
  return [
    drawReferenceTriangle(state),
    drawLine(getAxisPoint(state), getPointOnCircle(state), STROKES.dotted),
    drawLine(getCenter(state), getAxisPoint(state), STROKES.segment),
  ].join('');
}

/** Returns a layer that draws `expression` at (`x`, `y`), in units of the radius. */
export function createCircleLabel(
  expression: Expression,
  x: number,
  y: number,
): (state: CircleState) => string {
  return (state) => drawLabel(expression, projectCirclePoint(state, x, y));
}

/** Returns a layer that names the segment of `fn` at (`x`, `y`), in units of the radius. */
export function createSegmentLabel(
  fn: 'sin' | 'cos' | 'tan',
  x: number,
  y: number,
): (state: CircleState) => string {
  return (state) =>
    drawFormula(buildHighlight(buildCall(fn, SYMBOLS.theta)), projectCirclePoint(state, x, y));
}

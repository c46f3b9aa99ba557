import { clampValue, type Point, type Polyline, type Rect } from './geometry';
import { getCenterOffset, projectX, projectY, type Viewport } from './viewport';
import { reduceAngle } from '../functions/angle-reduction';
import { computeRatio, type FunctionName } from '../functions/function-table';
import { getAngleAtX, type TrigFunction } from '../functions/trig-function';
import { QUARTER_TURN } from '../numbers/angle-unit';

const QUARTER_TURN_RADIANS = Math.PI / 2;
const MAX_QUADRANT_COUNT = 2000;
/** In pixels. */
const MAX_CHORD_ERROR = 0.05;
const MAX_SUBDIVISION_DEPTH = 10;
const BISECTION_STEP_COUNT = 24;

/**
 * Maps a fraction of one quadrant, from 0 to 1, to a pixel. Within a quadrant each of the six functions is
 * monotonic and has no inflection, and a pole can only be at an end.
 */
type QuadrantCurve = (fraction: number) => Point;

/** Returns fn at `quadrantIndex` + `fraction` quarter turns. At a pole it is the one-sided limit, ±Infinity. */
function evaluateInQuadrant(fn: FunctionName, quadrantIndex: number, fraction: number): number {
  const sine = Math.sin(fraction * QUARTER_TURN_RADIANS);
  const cosine = Math.sin((1 - fraction) * QUARTER_TURN_RADIANS);
  const sign = Math.floor(quadrantIndex / 2) % 2 === 0 ? 1 : -1;
  if (quadrantIndex % 2 === 0) return computeRatio(fn, sign * sine, sign * cosine);
  return computeRatio(fn, sign * cosine, -sign * sine);
}

/** Returns the fraction nearest to `from`, in the direction of `to`, at which `curve` reaches `rect`. */
function findVisibleFraction(curve: QuadrantCurve, rect: Rect, from: number, to: number): number {
  const { y } = curve(from);
  const edgeY = clampValue(y, rect.y, rect.y + rect.height);
  if (edgeY === y) return from;
  let outside = from;
  let inside = to;
  for (let step = 0; step < BISECTION_STEP_COUNT; step += 1) {
    const middle = (outside + inside) / 2;
    if (Math.sign(curve(middle).y - edgeY) === Math.sign(y - edgeY)) outside = middle;
    else inside = middle;
  }
  return outside;
}

function isNearChord(start: Point, end: Point, point: Point): boolean {
  const crossProduct = (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return Math.abs(crossProduct) <= MAX_CHORD_ERROR * Math.hypot(end.x - start.x, end.y - start.y);
}

/** Returns the part of `curve` between the fractions `from` and `to` that lies in `rect`. */
function sampleQuadrant(curve: QuadrantCurve, rect: Rect, from: number, to: number): Polyline {
  const bottom = rect.y + rect.height;
  const endYs = [curve(from).y, curve(to).y];
  if (Math.max(...endYs) < rect.y || Math.min(...endYs) > bottom) return [];

  function getClampedPoint(fraction: number): Point {
    const { x, y } = curve(fraction);
    return { x, y: clampValue(y, rect.y, bottom) };
  }

  const first = findVisibleFraction(curve, rect, from, to);
  const last = findVisibleFraction(curve, rect, to, from);
  const firstPoint = getClampedPoint(first);
  const points = [firstPoint];

  function appendArc(start: number, startPoint: Point, end: number, endPoint: Point, depth: number): void {
    const middle = (start + end) / 2;
    const middlePoint = getClampedPoint(middle);
    if (depth === MAX_SUBDIVISION_DEPTH || isNearChord(startPoint, endPoint, middlePoint)) {
      points.push(endPoint);
      return;
    }
    appendArc(start, startPoint, middle, middlePoint, depth + 1);
    appendArc(middle, middlePoint, end, endPoint, depth + 1);
  }

  appendArc(first, firstPoint, last, getClampedPoint(last), 0);
  return points;
}

/** Returns the branches of the graph in pixels, clipped to `rect`. No branch crosses a pole. */
export function sampleCurve(trigFunction: TrigFunction, viewport: Viewport, rect: Rect): Polyline[] {
  const { fn, a, b, d, angleUnit } = trigFunction;
  const quadrantsPerUnit = b.divide(QUARTER_TURN[angleUnit]).toNumber();
  const quadrantCount = Math.abs(quadrantsPerUnit) * viewport.x.span;
  if (quadrantCount > MAX_QUADRANT_COUNT) {
    throw new RangeError(
      `viewport must span at most ${MAX_QUADRANT_COUNT} quadrants, received ${quadrantCount}`,
    );
  }
  const centerAngle = reduceAngle(getAngleAtX(trigFunction, viewport.x.center), angleUnit);
  const center = centerAngle.reducedRadians / QUARTER_TURN_RADIANS;
  const start = center - quadrantCount / 2;
  const end = center + quadrantCount / 2;
  const factor = a.toNumber();
  const midlineOffset = getCenterOffset(viewport.y, d);

  const branches: Polyline[] = [];
  for (let index = Math.floor(start); index < end; index += 1) {
    const curve: QuadrantCurve = (fraction) => ({
      x: projectX(viewport, rect, (index + fraction - center) / quadrantsPerUnit),
      y: projectY(viewport, rect, factor * evaluateInQuadrant(fn, index, fraction) + midlineOffset),
    });
    const points = sampleQuadrant(curve, rect, Math.max(start - index, 0), Math.min(end - index, 1));
    const boundaryY = curve(0).y;
    const isBoundaryVisible = boundaryY >= rect.y && boundaryY <= rect.y + rect.height;
    const previousBranch = branches.at(-1);
    if (previousBranch && isBoundaryVisible) previousBranch.push(...points.slice(1));
    else if (points.length > 0) branches.push(points);
  }
  return quadrantsPerUnit > 0 ? branches : branches.map((branch) => branch.reverse()).reverse();
}

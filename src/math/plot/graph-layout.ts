import type { AxesLayout } from './axes-layout';
import { countPeriods, isBounded, isShapeVisible } from './fit-viewport';
import { clampPoint, containsPoint, type Point, type Polyline, type Rect } from './geometry';
import type { Label } from './label';
import { sampleCurve } from './sample-curve';
import { getCenterOffset, getValueAtOffset, projectX, projectY } from './viewport';
import type { Evaluation } from '../functions/evaluate-function';
import { computeRatio } from '../functions/function-table';
import type { TrigFunction } from '../functions/trig-function';
import { PiPolynomial } from '../numbers/pi-polynomial';
import { getPositionOffset } from '../numbers/position';
import { listNotablePoints } from '../solution/notable-points';
import type { Interval } from '../solution/solution';

/** Outer radii in pixels. */
export const DOT_RADIUS = 5;
export const MARKER_RADIUS = 8;

/** With a narrower period in pixels, dots, poles and a dotted curve would overlap. */
const MIN_DETAILED_PERIOD_WIDTH = 20;

export interface Marker {
  /** `above` and `below`: the value is outside the viewport, and `point` is on its edge. */
  kind: 'point' | 'above' | 'below' | 'pole';
  point: Point;
}

/** Everything that a graph shows, in pixels. A line that is outside the viewport is null. */
export interface GraphLayout {
  axes: AxesLayout;
  xAxisY: number | null;
  yAxisX: number | null;
  /** Null also if d is 0. */
  midlineY: number | null;
  /** Where the tinted area and the stem of the marker end: the x-axis if it is in view, else the midline. */
  baselineY: number;
  branches: Polyline[];
  /** Empty for an unbounded function. */
  area: Polyline;
  /** The dotted curve. */
  guideBranches: Polyline[];
  zeros: Point[];
  extrema: Point[];
  poleXs: number[];
  periodBand: Rect | null;
  marker: Marker | null;
  markerLabel: Label | null;
}

function projectExactPoint({ viewport, plotRect }: AxesLayout, x: PiPolynomial, y: PiPolynomial): Point {
  return {
    x: projectX(viewport, plotRect, getCenterOffset(viewport.x, x)),
    y: projectY(viewport, plotRect, getCenterOffset(viewport.y, y)),
  };
}

function isDetailLegible(trigFunction: TrigFunction, { viewport, plotRect }: AxesLayout): boolean {
  return plotRect.width / countPeriods(trigFunction, viewport.x) >= MIN_DETAILED_PERIOD_WIDTH;
}

function layoutNotablePoints(
  trigFunction: TrigFunction,
  axes: AxesLayout,
): Pick<GraphLayout, 'zeros' | 'extrema' | 'poleXs'> {
  const { viewport, plotRect } = axes;
  const interval = {
    start: getValueAtOffset(viewport.x, -viewport.x.span / 2),
    end: getValueAtOffset(viewport.x, viewport.x.span / 2),
  };
  const notablePoints = isDetailLegible(trigFunction, axes) ? listNotablePoints(trigFunction, interval) : [];
  const points = notablePoints.map(({ kind, position, y }) => ({
    kind,
    x: projectX(viewport, plotRect, getPositionOffset(position, viewport.x.center)),
    y: projectY(viewport, plotRect, y ? getCenterOffset(viewport.y, y) : 0),
  }));
  const visiblePoints = points.filter((point) => containsPoint(plotRect, point));
  return {
    zeros: visiblePoints.filter(({ kind }) => kind === 'zero'),
    extrema: visiblePoints.filter(({ kind }) => kind === 'maximum' || kind === 'minimum'),
    poleXs: visiblePoints.filter(({ kind }) => kind === 'pole').map(({ x }) => x),
  };
}

/** Returns the outline of the area between a bounded curve and the baseline. Clipped parts follow the edge. */
function createAreaOutline(branches: Polyline[], baselineY: number, { x: left, width }: Rect): Polyline {
  const points = branches.flat();
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return [];
  const right = left + width;
  return [
    { x: left, y: baselineY },
    { x: left, y: first.y },
    ...points,
    { x: right, y: last.y },
    { x: right, y: baselineY },
  ];
}

/** Lays out a function without a marker or a period band. `guideFunction` is drawn dotted behind it. */
export function layoutGraph(
  axes: AxesLayout,
  trigFunction: TrigFunction,
  guideFunction: TrigFunction | null,
): GraphLayout {
  const { viewport, plotRect } = axes;
  const origin = projectExactPoint(axes, PiPolynomial.ZERO, PiPolynomial.ZERO);
  const clampedOrigin = clampPoint(origin, plotRect);
  const midlinePoint = projectExactPoint(axes, viewport.x.center, trigFunction.d);
  const xAxisY = clampedOrigin.y === origin.y ? origin.y : null;
  const baselineY = xAxisY ?? clampPoint(midlinePoint, plotRect).y;
  const branches = sampleCurve(trigFunction, viewport, plotRect);
  const hasGuide =
    guideFunction !== null && isShapeVisible(guideFunction, viewport) && isDetailLegible(guideFunction, axes);
  return {
    axes,
    xAxisY,
    yAxisX: clampedOrigin.x === origin.x ? origin.x : null,
    midlineY: !trigFunction.d.isZero() && containsPoint(plotRect, midlinePoint) ? midlinePoint.y : null,
    baselineY,
    branches,
    area: isBounded(trigFunction) ? createAreaOutline(branches, baselineY, plotRect) : [],
    guideBranches: hasGuide ? sampleCurve(guideFunction, viewport, plotRect) : [],
    ...layoutNotablePoints(trigFunction, axes),
    periodBand: null,
    marker: null,
    markerLabel: null,
  };
}

/** `evaluation` is that of `trigFunction` at `x`. The point of a pole is on the midline. */
export function layoutMarker(
  axes: AxesLayout,
  { fn, a, d }: TrigFunction,
  x: PiPolynomial,
  { kind, reduction }: Evaluation,
): Marker {
  const { viewport, plotRect } = axes;
  const midlinePoint = projectExactPoint(axes, x, d);
  if (kind === 'pole') return { kind, point: { x: midlinePoint.x, y: clampPoint(midlinePoint, plotRect).y } };
  // The value as a double would lose a·fn(θ) beside a much larger d.
  const offset =
    a.toNumber() * computeRatio(fn, reduction.sine, reduction.cosine) + getCenterOffset(viewport.y, d);
  const y = projectY(viewport, plotRect, offset);
  const point = { x: midlinePoint.x, y: clampPoint({ x: midlinePoint.x, y }, plotRect).y };
  if (point.y === y) return { kind: 'point', point };
  return { kind: y < point.y ? 'above' : 'below', point };
}

export function layoutPeriodBand(axes: AxesLayout, { start, end }: Interval): Rect {
  const { viewport, plotRect } = axes;
  const left = clampPoint(projectExactPoint(axes, start, viewport.y.center), plotRect).x;
  const right = clampPoint(projectExactPoint(axes, end, viewport.y.center), plotRect).x;
  return { ...plotRect, x: left, width: right - left };
}

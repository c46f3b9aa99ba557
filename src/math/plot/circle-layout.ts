import {
  clampPoint,
  clipSegmentEnd,
  containsPoint,
  createInsetRect,
  movePoint,
  type Point,
  type Polyline,
  type Rect,
  type Size,
} from './geometry';
import type { Evaluation } from '../functions/evaluate-function';
import { computeRatio, FUNCTION_TABLE, type FunctionName } from '../functions/function-table';

interface SegmentDefinition {
  /** The axis that the segment is parallel to. Its signed length is the function's value. */
  axis: 'x' | 'y';
  /** Returns its start in circle coordinates, with y upward. */
  getStart: (cosine: number) => Point;
}

const SEGMENT_TABLE: Record<FunctionName, SegmentDefinition> = {
  sin: { axis: 'y', getStart: (cosine) => ({ x: cosine, y: 0 }) },
  cos: { axis: 'x', getStart: () => ({ x: 0, y: 0 }) },
  tan: { axis: 'y', getStart: () => ({ x: 1, y: 0 }) },
  csc: { axis: 'y', getStart: () => ({ x: 0, y: 0 }) },
  sec: { axis: 'x', getStart: () => ({ x: 0, y: 0 }) },
  cot: { axis: 'x', getStart: () => ({ x: 0, y: 1 }) },
};

const AXIS_RADIANS = { x: 0, y: Math.PI / 2 };
const STANDARD_DEGREES = [0, 90, 180, 270].flatMap((axis) => [axis, axis + 30, axis + 45, axis + 60]);
const ARC_STEP_RADIANS = Math.PI / 24;
const ARC_RADIUS_RATIO = 0.2;

// In pixels.
export const STANDARD_POINT_RADIUS = 2;
const EDGE_MARGIN = 4;
const AXIS_OVERHANG = 10;
const SEGMENT_END_MARGIN = 10;
/** Longer than any canvas. */
const UNBOUNDED_LENGTH = 10_000;

export interface CircleSpacing {
  /** The minimum space around the circle, in pixels. */
  margin: Size;
  /** The values from `minValue` ≤ 0 to `maxValue` ≥ 0, in radii, have a segment that is not clipped. */
  minValue: number;
  maxValue: number;
}

/** The parts of the figure that do not depend on the angle, in pixels. */
export interface CircleFrame {
  fn: FunctionName;
  size: Size;
  bounds: Rect;
  center: Point;
  radius: number;
  /** The axes, and the tangent that the segment of tan or cot lies on. */
  lines: Polyline[];
  standardPoints: Point[];
  /** The outer edge of the circle and its dots. */
  outline: Polyline;
}

/** The parts of the figure that depend on the angle, in pixels. */
export interface AngleFigure {
  point: Point;
  arc: Polyline;
  arcRadius: number;
  /** The dashed line from the point to the end of the segment. At a pole it has no end. */
  guide: Polyline;
  /** Null at a pole. `radians` is its direction. */
  segment: { start: Point; end: Point; radians: number; isClipped: boolean } | null;
  /** The right triangle that has the segment as a side, clipped to the bounds. Empty at a pole. */
  triangle: Polyline;
}

function sampleArc(center: Point, radius: number, radians: number): Polyline {
  const stepCount = Math.max(1, Math.ceil(Math.abs(radians) / ARC_STEP_RADIANS));
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    movePoint(center, (radians * index) / stepCount, radius),
  );
}

function createLine(point: Point, radians: number, halfLength: number, bounds: Rect): Polyline {
  return [-halfLength, halfLength].map((distance) => clampPoint(movePoint(point, radians, distance), bounds));
}

function getSegmentStart(fn: FunctionName, center: Point, radius: number, cosine: number): Point {
  const { x, y } = SEGMENT_TABLE[fn].getStart(cosine);
  return { x: center.x + radius * x, y: center.y - radius * y };
}

export function hasVerticalSegment(fn: FunctionName): boolean {
  return SEGMENT_TABLE[fn].axis === 'y';
}

/** Returns the largest circle that fits `size` together with its margin and its longest segments. */
function fitCircle(
  size: Size,
  fn: FunctionName,
  { margin, minValue, maxValue }: CircleSpacing,
): Pick<CircleFrame, 'center' | 'radius'> {
  const canvasCenter = { x: size.width / 2, y: size.height / 2 };
  const maxRadius = Math.min(size.width / 2 - margin.width, size.height / 2 - margin.height);
  if (FUNCTION_TABLE[fn].range === 'bounded') return { center: canvasCenter, radius: maxRadius };

  const dimension = hasVerticalSegment(fn) ? 'height' : 'width';
  const oneSidedRadius =
    (size[dimension] - margin[dimension] - SEGMENT_END_MARGIN) / (1 + Math.max(maxValue, -minValue));
  const twoSidedRadius = (size[dimension] - 2 * SEGMENT_END_MARGIN) / (maxValue - minValue);
  const radius = Math.min(maxRadius, oneSidedRadius, twoSidedRadius);
  const getExtent = (value: number): number =>
    Math.max(radius + margin[dimension], radius * Math.abs(value) + SEGMENT_END_MARGIN);
  const centerOffset = (getExtent(minValue) - getExtent(maxValue)) / 2;
  return { center: movePoint(canvasCenter, AXIS_RADIANS[SEGMENT_TABLE[fn].axis], centerOffset), radius };
}

export function layoutCircleFrame(size: Size, fn: FunctionName, spacing: CircleSpacing): CircleFrame {
  const bounds = createInsetRect(size, EDGE_MARGIN);
  const { center, radius } = fitCircle(size, fn, spacing);
  const axisHalfLength = radius + AXIS_OVERHANG;
  const lines = Object.values(AXIS_RADIANS).map((radians) =>
    createLine(center, radians, axisHalfLength, bounds),
  );
  if (FUNCTION_TABLE[fn].range !== 'bounded') {
    const start = getSegmentStart(fn, center, radius, 1);
    const radians = AXIS_RADIANS[SEGMENT_TABLE[fn].axis];
    const endDistances = [
      spacing.minValue < -1 ? -UNBOUNDED_LENGTH : -axisHalfLength,
      spacing.maxValue > 1 ? UNBOUNDED_LENGTH : axisHalfLength,
    ];
    lines.push(endDistances.map((distance) => clampPoint(movePoint(start, radians, distance), bounds)));
  }
  const standardPoints = STANDARD_DEGREES.map((degrees) =>
    movePoint(center, (degrees * Math.PI) / 180, radius),
  );
  const outline = sampleArc(center, radius + STANDARD_POINT_RADIUS, 2 * Math.PI);
  return { fn, size, bounds, center, radius, lines, standardPoints, outline };
}

export function layoutAngleFigure(frame: CircleFrame, { kind, reduction }: Evaluation): AngleFigure {
  const { fn, bounds, center, radius } = frame;
  const { reducedRadians, sine, cosine } = reduction;
  const axisRadians = AXIS_RADIANS[SEGMENT_TABLE[fn].axis];
  const point = movePoint(center, reducedRadians, radius);
  const arcRadius = ARC_RADIUS_RATIO * radius;
  const arc = sampleArc(center, arcRadius, reducedRadians);
  if (kind === 'pole') {
    const guide = createLine(point, axisRadians, UNBOUNDED_LENGTH, bounds);
    return { point, arc, arcRadius, guide, segment: null, triangle: [] };
  }

  const length = radius * computeRatio(fn, sine, cosine);
  const start = getSegmentStart(fn, center, radius, cosine);
  const fullEnd = movePoint(start, axisRadians, length);
  const end = clampPoint(fullEnd, bounds);
  const guideEnd = clipSegmentEnd(point, fullEnd, bounds);
  const radians = length < 0 ? axisRadians + Math.PI : axisRadians;
  return {
    point,
    arc,
    arcRadius,
    guide: [point, guideEnd],
    segment: { start, end, radians, isClipped: !containsPoint(bounds, fullEnd) },
    triangle: [center, start, end, guideEnd, point],
  };
}

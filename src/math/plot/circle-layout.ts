import {
  clampPoint,
  clipSegmentEnd,
  containsPoint,
  createInsetRect,
  getRectCenter,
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
const ARC_RADIUS_RATIO = 0.28;

// In pixels.
export const STANDARD_POINT_RADIUS = 2;
const EDGE_MARGIN = 4;
const AXIS_OVERHANG = 10;
/** Longer than any canvas. */
const UNBOUNDED_LENGTH = 10_000;

export interface CircleSpacing {
  /** The least space around the circle, in pixels. */
  margin: Size;
  /** The largest value, in radii, whose segment is drawn in full. */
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

export function needsTallFrame(fn: FunctionName): boolean {
  return FUNCTION_TABLE[fn].range !== 'bounded' && SEGMENT_TABLE[fn].axis === 'y';
}

export function layoutCircleFrame(
  size: Size,
  fn: FunctionName,
  { margin, maxValue }: CircleSpacing,
): CircleFrame {
  const bounds = createInsetRect(size, EDGE_MARGIN);
  const center = getRectCenter(bounds);
  const { axis } = SEGMENT_TABLE[fn];
  const isUnbounded = FUNCTION_TABLE[fn].range !== 'bounded';
  const segmentSpace = (axis === 'x' ? bounds.width : bounds.height) / 2;
  const radius = Math.min(
    size.width / 2 - margin.width,
    size.height / 2 - margin.height,
    isUnbounded ? segmentSpace / maxValue : Infinity,
  );
  const lines = Object.values(AXIS_RADIANS).map((radians) =>
    createLine(center, radians, radius + AXIS_OVERHANG, bounds),
  );
  if (isUnbounded) {
    lines.push(
      createLine(getSegmentStart(fn, center, radius, 1), AXIS_RADIANS[axis], UNBOUNDED_LENGTH, bounds),
    );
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

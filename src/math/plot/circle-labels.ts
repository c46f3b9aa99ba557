import { type AngleFigure, type CircleFrame } from './circle-layout';
import {
  containsRect,
  createBoundingSquare,
  createCenteredRect,
  intersectsPolyline,
  intersectsRect,
  movePoint,
  type Point,
  type Rect,
} from './geometry';
import {
  type Canvas,
  formatCoordinates,
  formatShortNumber,
  formatShortRelation,
  type Label,
  type LabelConstraints,
  type LabelRequest,
  findLabelRect,
} from './label';
import { createDisplayNumber, type DisplayNumber } from '../expression/display-number';
import { formatPlainText } from '../expression/format-plain-text';
import { buildAngle } from '../expression/number-builders';
import type { AngleReduction } from '../functions/angle-reduction';
import { computeValueAtAngle } from '../functions/evaluate-function';
import { createBaseFunction } from '../functions/trig-function';
import { type AngleUnit, QUARTER_TURN } from '../numbers/angle-unit';

// In pixels.
const LABEL_PADDING = 2;
const AXIS_LABEL_GAP = 14;
const COORDINATE_GAPS = [12, 20, 30, 44];
const ANGLE_GAPS = [3, 8, 14, 22, 30];
const SEGMENT_GAPS = [4, 9, 14];
const CORNER_GAPS = [6, 30, 54];

const QUARTER_TURN_INDICES = [0, 1, 2, 3];

/** A label that does not fit is null or absent. */
export interface CircleLabels {
  coordinates: Label | null;
  angle: Label | null;
  segment: Label | null;
  axes: Label[];
}

interface CircleLabelOptions {
  reduction: AngleReduction;
  angleUnit: AngleUnit;
  showsCoordinates: boolean;
  /** The distance in pixels that labels keep from the point. */
  pointClearance: number;
  measureText: Canvas['measureText'];
}

/** Returns the angle without its full turns. A sum such as 7 − 2π is given only as a decimal. */
export function createDisplayAngle({ reducedAngle }: AngleReduction, angleUnit: AngleUnit): DisplayNumber {
  const angle = createDisplayNumber(
    reducedAngle,
    angleUnit,
    reducedAngle.isRational() ? 'decimal' : 'fraction',
  );
  return reducedAngle.terms.length > 1 ? { ...angle, exact: null } : angle;
}

function formatPointLabel(reduction: AngleReduction, angleUnit: AngleUnit): string {
  return formatCoordinates(
    computeValueAtAngle(createBaseFunction('cos', angleUnit), reduction),
    computeValueAtAngle(createBaseFunction('sin', angleUnit), reduction),
  );
}

/** Returns the direction perpendicular to a segment through `anchor` that leads away from `triangle`. */
function getOutwardRadians(anchor: Point, segmentRadians: number, triangle: Point[]): number {
  const normalRadians = segmentRadians + Math.PI / 2;
  const normal = movePoint({ x: 0, y: 0 }, normalRadians, 1);
  const side = triangle.reduce(
    (sum, { x, y }) => sum + normal.x * (x - anchor.x) + normal.y * (y - anchor.y),
    0,
  );
  return side > 0 ? normalRadians + Math.PI : normalRadians;
}

/** Returns the part of the frame's bounds on one side of the x-axis. */
function getHalfBounds({ bounds, center }: CircleFrame, half: 'upper' | 'lower'): Rect {
  const top = half === 'upper' ? bounds.y : center.y + LABEL_PADDING;
  const bottom = half === 'upper' ? center.y - LABEL_PADDING : bounds.y + bounds.height;
  return { ...bounds, y: top, height: bottom - top };
}

function listAxisLabels(
  { center, radius }: CircleFrame,
  { angleUnit, measureText }: CircleLabelOptions,
): Label[] {
  return QUARTER_TURN_INDICES.map((index) => {
    const text = formatPlainText(buildAngle(QUARTER_TURN[angleUnit].scale(index), angleUnit));
    const size = measureText(text);
    const distance = radius + AXIS_LABEL_GAP + (index % 2 === 0 ? size.width : size.height) / 2;
    return { text, rect: createCenteredRect(movePoint(center, (index * Math.PI) / 2, distance), size) };
  });
}

/** Positions the labels in the order of their importance, so that none covers another or the point. */
export function layoutCircleLabels(
  frame: CircleFrame,
  figure: AngleFigure,
  options: CircleLabelOptions,
): CircleLabels {
  const { fn, bounds, center } = frame;
  const { point, segment } = figure;
  const { reduction, angleUnit, showsCoordinates, pointClearance, measureText } = options;
  const { reducedAngle, reducedRadians } = reduction;
  const obstacles = [createBoundingSquare(point, pointClearance)];
  const innerStrokes = [
    ...frame.lines,
    [center, point],
    figure.arc,
    figure.guide,
    segment ? [segment.start, segment.end] : [],
  ];
  const allStrokes = [...innerStrokes, frame.outline];

  /** By default a label may cross the circle, which keeps it beside the part that it names. */
  function addLabel(
    text: string,
    request: Omit<LabelRequest, 'size'>,
    overrides?: Partial<LabelConstraints>,
  ): Label | null {
    const { width, height } = measureText(text);
    const rect = findLabelRect(
      { ...request, size: { width: width + 2 * LABEL_PADDING, height } },
      { bounds, obstacles, strokes: innerStrokes, ...overrides },
    );
    if (rect) obstacles.push(rect);
    return rect && { text, rect };
  }

  function addCoordinatesLabel(): Label | null {
    const request = { anchor: point, radians: reducedRadians, gaps: COORDINATE_GAPS };
    return addLabel(formatPointLabel(reduction, angleUnit), request, { strokes: allStrokes });
  }

  /** A short angle with π or ° is beside its arc. Any other is named in a corner, as `θ = 2.5`. */
  function addAngleLabel(): Label | null {
    const angle = createDisplayAngle(reduction, angleUnit);
    const { text, isExact } = formatShortNumber(angle);
    if (isExact && (angleUnit === 'degrees' || reducedAngle.isPiMultiple())) {
      const radians = reducedRadians / 2;
      const request = { anchor: movePoint(center, radians, figure.arcRadius), radians, gaps: ANGLE_GAPS };
      const arcLabel = addLabel(text, request, {
        bounds: getHalfBounds(frame, radians < 0 ? 'lower' : 'upper'),
      });
      if (arcLabel) return arcLabel;
    }
    const cornerRequest = { anchor: bounds, radians: -Math.PI / 12, gaps: CORNER_GAPS };
    return addLabel(formatShortRelation('θ', angle), cornerRequest, { strokes: allStrokes });
  }

  function addSegmentLabel({ start, end, radians }: NonNullable<AngleFigure['segment']>): Label | null {
    const anchor = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    return addLabel(`${fn} θ`, {
      anchor,
      radians: getOutwardRadians(anchor, radians, figure.triangle),
      gaps: SEGMENT_GAPS,
    });
  }

  const segmentLabel = segment && addSegmentLabel(segment);
  const coordinates = showsCoordinates ? addCoordinatesLabel() : null;
  const angle = addAngleLabel();
  const axes = listAxisLabels(frame, options).filter(
    ({ rect }) =>
      containsRect(bounds, rect) &&
      !obstacles.some((obstacle) => intersectsRect(rect, obstacle)) &&
      !allStrokes.some((stroke) => intersectsPolyline(rect, stroke)),
  );
  return { coordinates, angle, segment: segmentLabel, axes };
}

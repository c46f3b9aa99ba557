import {
  clampValue,
  createCenteredRect,
  intersectsPolyline,
  intersectsRect,
  movePoint,
  type Point,
  type Polyline,
  type Rect,
  type Size,
} from './geometry';
import type { DisplayNumber } from '../expression/display-number';
import type { RelationLink, VariableName } from '../expression/expression';
import { formatPlainText } from '../expression/format-plain-text';

export interface Label {
  text: string;
  rect: Rect;
}

/** The surface that a plot is laid out for. */
export interface Canvas {
  size: Size;
  measureText: (text: string) => Size;
}

export interface LabelConstraints {
  bounds: Rect;
  /** Labels and markers, which a label never covers. */
  obstacles: Rect[];
  /** Lines, of which a label covers as few as possible. */
  strokes: Polyline[];
}

export interface LabelRequest {
  size: Size;
  anchor: Point;
  /** The preferred direction from the anchor, counterclockwise from the right. */
  radians: number;
  /** The distances in pixels between the anchor and the label to try, the preferred one first. */
  gaps: number[];
}

const DIRECTION_DEVIATIONS = [0, 1, -1, 2, -2, 3, -3, 4, -4, 5, -5, 6].map((index) => (index * Math.PI) / 6);
/** A longer exact form is replaced by its decimal. */
const MAX_EXACT_LENGTH = 9;

function createCandidateRect(
  { size, anchor }: LabelRequest,
  radians: number,
  gap: number,
  bounds: Rect,
): Rect {
  const edgeDistance = Math.min(
    (size.width / 2 + gap) / Math.abs(Math.cos(radians)),
    (size.height / 2 + gap) / Math.abs(Math.sin(radians)),
  );
  const { x, y } = createCenteredRect(movePoint(anchor, radians, edgeDistance), size);
  return {
    x: clampValue(x, bounds.x, bounds.x + bounds.width - size.width),
    y: clampValue(y, bounds.y, bounds.y + bounds.height - size.height),
    ...size,
  };
}

/** Returns the best position within the bounds that covers no obstacle, or null if there is none. */
export function findLabelRect(
  request: LabelRequest,
  { bounds, obstacles, strokes }: LabelConstraints,
): Rect | null {
  if (request.size.width > bounds.width || request.size.height > bounds.height) return null;
  let bestRect: Rect | null = null;
  let minCrossingCount = Infinity;
  for (const deviation of DIRECTION_DEVIATIONS) {
    for (const gap of request.gaps) {
      const rect = createCandidateRect(request, request.radians + deviation, gap, bounds);
      if (obstacles.some((obstacle) => intersectsRect(rect, obstacle))) continue;
      const crossingCount = strokes.filter((stroke) => intersectsPolyline(rect, stroke)).length;
      if (crossingCount === 0) return rect;
      if (crossingCount < minCrossingCount) {
        bestRect = rect;
        minCrossingCount = crossingCount;
      }
    }
  }
  return bestRect;
}

/** Returns the exact form if it is short, and otherwise the decimal. */
export function getShortForm({ exact, decimal, isDecimalExact }: DisplayNumber): RelationLink {
  if (exact && formatPlainText(exact).length <= MAX_EXACT_LENGTH) return { operator: '=', operand: exact };
  return { operator: isDecimalExact ? '=' : '≈', operand: decimal };
}

export function formatShortNumber(number: DisplayNumber): { text: string; isExact: boolean } {
  const { operator, operand } = getShortForm(number);
  return { text: formatPlainText(operand), isExact: operator === '=' };
}

/** Formats `(π/3, √3)`, or `≈ (1, 0.841471)` if a coordinate is rounded. */
export function formatCoordinates(x: DisplayNumber, y: DisplayNumber): string {
  const coordinates = [x, y].map(formatShortNumber);
  const text = `(${coordinates.map((coordinate) => coordinate.text).join(', ')})`;
  return coordinates.every((coordinate) => coordinate.isExact) ? text : `≈ ${text}`;
}

/** Formats `x = π/2`, or `x ≈ 1.570796` if the number is rounded. */
export function formatShortRelation(variable: VariableName, number: DisplayNumber): string {
  const { operator, operand } = getShortForm(number);
  return `${variable} ${operator} ${formatPlainText(operand)}`;
}

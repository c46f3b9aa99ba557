import { buildCall, buildHighlight, buildRelation } from '@/math/expression/builders';
import { buildDecimal } from '@/math/expression/number-builders';
import { SYMBOLS } from '@/math/expression/symbols';
import { POLE_TOLERANCE_EXPONENT } from '@/math/functions/evaluate-function';
import { clampPoint, clipSegmentEnd, type Point, type Rect } from '@/math/plot/geometry';

import { type CircleState, getCenter, projectCirclePoint } from './circle';
import { computeValue, GRAPH_RECT, NOTE_POSITION } from './circle-graph';
import { drawFormula } from './formula';
import { drawLine, FRAME_SIZE, STROKES } from './shapes';

// The construction of tan θ on the line x = 1.

/** Returns the area from the top of the graph to the bottom of the graph or circle, whichever is lower. */
function getClipRect({ centerY, radius }: CircleState): Rect {
  const height = Math.max(GRAPH_RECT.height, centerY + radius - GRAPH_RECT.y);
  return { x: 0, y: GRAPH_RECT.y, width: FRAME_SIZE.width, height };
}

function getIntersection(state: CircleState): Point {
  return projectCirclePoint(state, 1, computeValue('tan', state));
}

/** Draws the line x = 1, and the extension of the radius toward it. */
export function drawTangentLine(state: CircleState): string {
  const clipRect = getClipRect(state);
  const center = getCenter(state);
  const { x } = projectCirclePoint(state, 1, 0);
  return [
    drawLine({ x, y: clipRect.y }, { x, y: clipRect.y + clipRect.height }, STROKES.outline),
    drawLine(center, clipSegmentEnd(center, getIntersection(state), clipRect), {
      ...STROKES.pointer,
      width: 3,
    }),
  ].join('');
}

export function drawTangentSegment(state: CircleState): string {
  const isPole = Math.abs(computeValue('cos', state)) <= 10 ** POLE_TOLERANCE_EXPONENT;
  if (isPole) return '';
  const end = clampPoint(getIntersection(state), getClipRect(state));
  return drawLine(projectCirclePoint(state, 1, 0), end, STROKES.segment);
}

/** The readout is anchored at its start, so that it does not shift when the digit count changes. */
export function drawTangentReadout(state: CircleState): string {
  const value = buildDecimal(Number(computeValue('tan', state).toFixed(1)));
  const readout = buildRelation(buildCall('tan', SYMBOLS.theta), '≈', buildHighlight(value));
  return drawFormula(readout, { x: NOTE_POSITION.x - 160, y: NOTE_POSITION.y }, { anchor: 'start' });
}

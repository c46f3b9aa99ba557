import { type Expression } from '@/math/expression/expression';
import { SYMBOLS } from '@/math/expression/symbols';
import { computeRatio, type FunctionName } from '@/math/functions/function-table';
import { createBaseFunction } from '@/math/functions/trig-function';
import { FULL_TURN } from '@/math/numbers/angle-unit';
import { containsPoint, getRectCenter, movePoint, type Point } from '@/math/plot/geometry';

import { type CircleState, getAxisPoint, getCenter } from './circle';
import { drawFormula } from './formula';
import { drawAxes, drawCurve, type Graph, projectPoint } from './graph';
import { drawLine, drawMarker, STROKES } from './shapes';
import { interpolateNumber } from '../interpolation';
import { type Layer } from '../storyboard';

// The graph of one turn, drawn to the right of the unit circle and at its scale.

/** `transferRatio` interpolates the copy of the segment between the circle (0) and the graph (1). */
export type TransferState = CircleState & Record<'transferRatio', number>;

export const GRAPH_RECT = { x: 620, y: 140, width: 570, height: 440 };

export const BESIDE_GRAPH_LAYOUT = { centerX: 280, centerY: getRectCenter(GRAPH_RECT).y, radius: 180 };

export const NOTE_POSITION = { x: BESIDE_GRAPH_LAYOUT.centerX, y: 642 };

/** The start and the direction of the segment whose signed length is the function's value. */
const SEGMENTS = {
  sin: { getStart: getAxisPoint, direction: Math.PI / 2 },
  cos: { getStart: getCenter, direction: 0 },
};

export function getCircleGraph({ radius }: CircleState): Graph {
  return { rect: GRAPH_RECT, xEnd: FULL_TURN.radians, unitHeight: radius };
}

export function computeValue(fn: FunctionName, { angle }: CircleState): number {
  return computeRatio(fn, Math.sin(angle), Math.cos(angle));
}

function getGraphPoint(fn: FunctionName, state: CircleState): Point {
  return projectPoint(getCircleGraph(state), state.angle, computeValue(fn, state));
}

export function drawAngleAxes(state: CircleState): string {
  return drawAxes(getCircleGraph(state), SYMBOLS.theta);
}

/** Returns a layer that draws the curve of `fn` up to the current angle. */
export function createTrace(fn: FunctionName): Layer<CircleState> {
  return (state) => {
    const curve = drawCurve(getCircleGraph(state), createBaseFunction(fn, 'radians'), 'curve', state.angle);
    const point = getGraphPoint(fn, state);
    return containsPoint(GRAPH_RECT, point) ? curve + drawMarker(point) : curve;
  };
}

/** Returns a layer that draws a copy of the segment of `fn` at the current `transferRatio`. */
export function createSegmentCopy(fn: keyof typeof SEGMENTS): Layer<TransferState> {
  return (state) => {
    const circleStart = SEGMENTS[fn].getStart(state);
    const graphStart = projectPoint(getCircleGraph(state), state.angle, 0);
    const start = { x: interpolateNumber(circleStart.x, graphStart.x, state.transferRatio), y: graphStart.y };
    const direction = interpolateNumber(SEGMENTS[fn].direction, Math.PI / 2, state.transferRatio);
    return drawLine(
      start,
      movePoint(start, direction, computeValue(fn, state) * state.radius),
      STROKES.segment,
    );
  };
}

/** Returns a layer that draws `expression` below the circle. */
export function createNote(expression: Expression): Layer {
  return () => drawFormula(expression, NOTE_POSITION);
}

import { PiPolynomial } from '@/math/numbers/pi-polynomial';
import { clampValue } from '@/math/plot/geometry';
import {
  createRoundedTrace,
  createSnappedTrace,
  createTrace,
  getTurnLength,
  type Trace,
  traceAdjacentPoint,
} from '@/math/plot/trace';
import { getCenterOffset, getValueAtOffset, isInRange } from '@/math/plot/viewport';

import { type ExploreState, stopPlayback } from './explore-state';

const FULL_TURN_RADIANS = 2 * Math.PI;
const PLAYBACK_TURN_DURATION_MS = 6000;
/** Playback rounds x to at most the distance that it covers in this time. */
const PLAYBACK_RESOLUTION_MS = 2;
/** A drag stops this many pixels from the edge, so that snapping cannot move the point out of view. */
const DRAG_EDGE_MARGIN = 10;

/** Centers the view on `trace` if it would be outside. */
function setTrace(state: ExploreState, trace: Trace, traceSource: ExploreState['traceSource']): ExploreState {
  if (trace.x.equals(state.trace.x)) return state;
  const { x, y } = state.viewport;
  const viewport = isInRange(x, trace.x) ? state.viewport : { x: { center: trace.x, span: x.span }, y };
  return { ...state, viewport, trace, traceSource };
}

/** Moves an `x` that is outside the view to its other side by full turns, if the view spans a turn. */
function wrapIntoView({ trigFunction, viewport }: ExploreState, x: PiPolynomial): PiPolynomial {
  const turnLength = getTurnLength(trigFunction);
  if (isInRange(viewport.x, x) || viewport.x.span < turnLength.toNumber()) return x;
  const offset = getCenterOffset(viewport.x, x);
  const turnCount = Math.floor((Math.abs(offset) + viewport.x.span / 2) / turnLength.toNumber());
  return x.subtract(turnLength.scale(Math.sign(offset) * turnCount));
}

/** `pointerX` is in pixels from the left edge of the plot. */
export function dragOnGraph(state: ExploreState, pointerX: number, plotWidth: number): ExploreState {
  const unitsPerPixel = state.viewport.x.span / plotWidth;
  const clampedX = clampValue(pointerX, DRAG_EDGE_MARGIN, plotWidth - DRAG_EDGE_MARGIN);
  const x = getValueAtOffset(state.viewport.x, (clampedX - plotWidth / 2) * unitsPerPixel);
  return setTrace(stopPlayback(state), createSnappedTrace(state, x, unitsPerPixel), 'drag');
}

/** Turns the angle the shorter way to `pointerRadians`. `radius` is that of the circle, in pixels. */
export function dragOnCircle(state: ExploreState, pointerRadians: number, radius: number): ExploreState {
  const { trigFunction, trace } = state;
  const turns = (pointerRadians - trace.evaluation.reduction.reducedRadians) / FULL_TURN_RADIANS;
  const turnLength = getTurnLength(trigFunction).toNumber();
  const distance = trigFunction.b.getSign() * (turns - Math.round(turns)) * turnLength;
  const x = wrapIntoView(state, trace.x.add(PiPolynomial.fromNumber(distance)));
  const unitsPerPixel = turnLength / (FULL_TURN_RADIANS * radius);
  return setTrace(stopPlayback(state), createSnappedTrace(state, x, unitsPerPixel), 'drag');
}

export function stepToNotablePoint(state: ExploreState, direction: 1 | -1): ExploreState {
  return setTrace(stopPlayback(state), traceAdjacentPoint(state, state.trace, direction), 'screenReader');
}

/** Moves x to the right at a constant speed: a turn, or the view if that is narrower, in a fixed time. */
export function advancePlayback(state: ExploreState, elapsedMs: number): ExploreState {
  if (!state.isPlaying) return state;
  const cycleLength = Math.min(getTurnLength(state.trigFunction).toNumber(), state.viewport.x.span);
  const unitsPerMs = cycleLength / PLAYBACK_TURN_DURATION_MS;
  const x = wrapIntoView(state, state.trace.x.add(PiPolynomial.fromNumber(unitsPerMs * elapsedMs)));
  return setTrace(state, createRoundedTrace(state, x, unitsPerMs * PLAYBACK_RESOLUTION_MS), 'playback');
}

export function returnToStart(state: ExploreState): ExploreState {
  return setTrace(stopPlayback(state), createTrace(state, state.start.x, state.start.notation), 'inputs');
}

import { type ParameterName, type TrigFunction } from '@/math/functions/trig-function';
import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { type ValidatedInputs, validateParameters } from '@/math/input/validate-inputs';
import { type PiPolynomial } from '@/math/numbers/pi-polynomial';
import {
  countPeriods,
  fitYRange,
  getCycleCount,
  getRelativeHeight,
  isShapeVisible,
} from '@/math/plot/fit-viewport';
import { clampValue, type Point } from '@/math/plot/geometry';
import {
  type AnalyzedFunction,
  createRoundedTrace,
  createTrace,
  findInverseZero,
  getTurnLength,
  type Trace,
} from '@/math/plot/trace';
import { getCenterOffset, isInRange, panRange, type Viewport, zoomRange } from '@/math/plot/viewport';
import { analyzeFunction } from '@/math/solution/function-analysis';
import { getPeriodInterval } from '@/math/solution/main-result';

import { MAX_SLIDER_AMPLITUDE } from './slider-stops';

const BASE_TURN_COUNT = 1.4;
const Y_PADDING = 0.12;
/** The limits of zooming, as the number of periods in view. */
const MIN_PERIOD_COUNT = 1 / 20;
const MAX_PERIOD_COUNT = 12;
/** A slider that puts the midline further than this many spans from the center resets the view. */
const MAX_MIDLINE_DISTANCE = 100;
/** The fraction of the x span to which x is rounded when it ceases to be a zero. */
const ROUNDING_SPAN_FRACTION = 1e-3;

export interface ExploreState extends AnalyzedFunction {
  /** The form that opened the screen, with the texts of the sliders. */
  inputs: CalculatorInputs;
  /** The entered x, or the start of the period in step mode. */
  start: Pick<Trace, 'x' | 'notation'>;
  viewport: Viewport;
  /** The function that the view was last fitted to. It determines the ticks, so no slider changes them. */
  tickFunction: TrigFunction;
  trace: Trace;
  /** What produced `trace`. */
  traceSource: 'inputs' | 'drag' | 'playback' | 'screenReader';
  isPlaying: boolean;
}

/** Centers `x`, and leaves room for the largest amplitude of the slider. */
function fitViewport(trigFunction: TrigFunction, x: PiPolynomial): Viewport {
  const span = getCycleCount(trigFunction, BASE_TURN_COUNT) * getTurnLength(trigFunction).toNumber();
  const sliderHeight = MAX_SLIDER_AMPLITUDE / Math.abs(trigFunction.a.toNumber());
  const unscaledHeights = [-1, 1].map((y) => getRelativeHeight(trigFunction, y));
  return {
    x: { center: x, span },
    y: fitYRange(trigFunction, [-sliderHeight, sliderHeight, ...unscaledHeights], Y_PADDING),
  };
}

export function createExploreState(inputs: CalculatorInputs, validated: ValidatedInputs): ExploreState {
  const { trigFunction } = validated;
  const analyzed = { trigFunction, analysis: analyzeFunction(trigFunction) };
  const start: ExploreState['start'] =
    validated.mode === 'x'
      ? { x: validated.x, notation: validated.xNotation }
      : { x: getPeriodInterval(trigFunction, validated.n).start, notation: 'fraction' };
  return {
    ...analyzed,
    inputs,
    start,
    viewport: fitViewport(trigFunction, start.x),
    tickFunction: trigFunction,
    trace: createTrace(analyzed, start.x, start.notation),
    traceSource: 'inputs',
    isPlaying: false,
  };
}

export function stopPlayback(state: ExploreState): ExploreState {
  return state.isPlaying ? { ...state, isPlaying: false } : state;
}

/** Fits the view to the current function around the starting x, and returns the point there if it is outside. */
export function resetView(state: ExploreState): ExploreState {
  const { trigFunction, start } = state;
  const viewport = fitViewport(trigFunction, start.x);
  const trace = isInRange(viewport.x, state.trace.x)
    ? state.trace
    : createTrace(state, start.x, start.notation);
  return { ...state, viewport, tickFunction: trigFunction, trace, traceSource: 'inputs', isPlaying: false };
}

/** Keeps x and the axes, unless the new function has a scale at which the axes cannot show it. */
export function setParameter(state: ExploreState, name: ParameterName, text: string): ExploreState {
  if (text === state.inputs[`${name}Text`]) return state;
  const inputs = { ...state.inputs, [`${name}Text`]: text };
  const validation = validateParameters(inputs);
  if (!validation.isValid) throw new RangeError(`text must be a valid value of ${name}, received "${text}"`);

  const { trigFunction } = validation;
  const { viewport } = state;
  const analyzed = { trigFunction, analysis: analyzeFunction(trigFunction) };
  const trace = findInverseZero(state.trace)
    ? createRoundedTrace(analyzed, state.trace.x, ROUNDING_SPAN_FRACTION * viewport.x.span)
    : createTrace(analyzed, state.trace.x, state.trace.notation);
  const nextState: ExploreState = {
    ...state,
    ...analyzed,
    inputs,
    trace,
    traceSource: 'inputs',
    isPlaying: false,
  };
  const isMidlineNear =
    Math.abs(getCenterOffset(viewport.y, trigFunction.d)) <= MAX_MIDLINE_DISTANCE * viewport.y.span;
  return isMidlineNear && isShapeVisible(trigFunction, viewport) ? nextState : resetView(nextState);
}

/** `focus` is measured from the center of the plot in fractions of its size, with y upward. */
export function zoomView(state: ExploreState, scale: number, focus: Point = { x: 0, y: 0 }): ExploreState {
  const { x, y } = state.viewport;
  const periodCount = countPeriods(state.trigFunction, x);
  // A slider can leave the view beyond a limit. Zooming is then possible only toward the limit.
  const minScale = Math.min(1, periodCount / MAX_PERIOD_COUNT);
  const maxScale = Math.max(1, periodCount / MIN_PERIOD_COUNT);
  const clampedScale = clampValue(scale, minScale, maxScale);
  const viewport = { x: zoomRange(x, clampedScale, focus.x), y: zoomRange(y, clampedScale, focus.y) };
  return { ...state, viewport, isPlaying: false };
}

/** `movement` is that of the content, in fractions of the plot's size, with y upward. */
export function panView(state: ExploreState, movement: Point): ExploreState {
  const { x, y } = state.viewport;
  return {
    ...state,
    viewport: { x: panRange(x, -movement.x), y: panRange(y, -movement.y) },
    isPlaying: false,
  };
}

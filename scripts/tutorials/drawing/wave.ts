import { buildEquation, buildHighlight } from '@/math/expression/builders';
import { buildDecimal } from '@/math/expression/number-builders';
import { SYMBOLS } from '@/math/expression/symbols';
import {
  buildArgument,
  buildOutputAtAngle,
  createPrintedFunction,
  F_OF_X,
} from '@/math/functions/function-expression';
import { createBaseFunction, type TrigFunction } from '@/math/functions/trig-function';
import { PiPolynomial } from '@/math/numbers/pi-polynomial';

import { drawFormula } from './formula';
import { drawAxes, drawCurve, type Graph } from './graph';
import { drawLine, drawMarker, STROKES } from './shapes';
import { interpolateNumber } from '../interpolation';
import { type Layer } from '../storyboard';

/** The curve a·sin(b·x), drawn across `traceRatio` of the graph's width. */
export type WaveState = Record<'a' | 'b' | 'traceRatio', number>;

const BASE_SINE = createBaseFunction('sin', 'radians');

const CONTROL_Y = 178;
const SLIDER_START = { x: 620, y: CONTROL_Y };
const SLIDER_END = { x: 940, y: CONTROL_Y };

export function createSine(a: number, b: number): TrigFunction {
  return { ...BASE_SINE, a: PiPolynomial.fromNumber(a), b: PiPolynomial.fromNumber(b) };
}

/** `baseCurve` is sin(x), dotted. */
export function createWaveLayers(graph: Graph): Record<'axes' | 'baseCurve' | 'curve', Layer<WaveState>> {
  return {
    axes: () => drawAxes(graph, SYMBOLS.x),
    baseCurve: () => drawCurve(graph, BASE_SINE, 'dotted'),
    curve: ({ a, b, traceRatio }) =>
      drawCurve(graph, createSine(a, b), 'curve', traceRatio * graph.xEnd.toNumber()),
  };
}

/** Returns a layer that draws the function with `parameter` as a letter, and a slider with its value. */
export function createSlider(parameter: 'a' | 'b', minimum: number, maximum: number): Layer<WaveState> {
  const printed = { ...createPrintedFunction(BASE_SINE), [parameter]: buildHighlight(SYMBOLS[parameter]) };
  const template = buildEquation(F_OF_X, buildOutputAtAngle(printed, buildArgument(printed, SYMBOLS.x)));

  return (state) => {
    const ratio = (state[parameter] - minimum) / (maximum - minimum);
    const thumb = { x: interpolateNumber(SLIDER_START.x, SLIDER_END.x, ratio), y: CONTROL_Y };
    const readout = buildEquation(SYMBOLS[parameter], buildDecimal(Number(state[parameter].toFixed(1))));
    return [
      drawFormula(template, { x: 120, y: CONTROL_Y }, { anchor: 'start' }),
      drawLine(SLIDER_START, SLIDER_END, STROKES.track),
      drawLine(SLIDER_START, thumb, STROKES.segment),
      drawMarker(thumb, 20),
      drawFormula(buildHighlight(readout), { x: 985, y: CONTROL_Y }, { anchor: 'start' }),
    ].join('');
  };
}

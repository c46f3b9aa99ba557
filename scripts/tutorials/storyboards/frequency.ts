import {
  buildAbsolute,
  buildEquation,
  buildFraction,
  buildHighlight,
  buildProduct,
} from '@/math/expression/builders';
import { type Expression } from '@/math/expression/expression';
import { buildExact } from '@/math/expression/number-builders';
import { SYMBOLS } from '@/math/expression/symbols';
import { buildFunctionEquation } from '@/math/functions/function-expression';
import { type FunctionName } from '@/math/functions/function-table';
import { createBaseFunction, getPeriod } from '@/math/functions/trig-function';
import { FULL_TURN } from '@/math/numbers/angle-unit';

import { createProblem, createStep, EXAMPLE_GRAPH_RECT } from '../drawing/example';
import { drawFormula, drawLabel } from '../drawing/formula';
import { drawVerticalLine, type Graph, projectPoint } from '../drawing/graph';
import { drawWaveIllustration } from '../drawing/illustrations';
import { COLORS, drawDimensionLine, drawRect, TINT_OPACITY } from '../drawing/shapes';
import { drawText } from '../drawing/text';
import { createSine, createSlider, createWaveLayers, type WaveState } from '../drawing/wave';
import { type Layer, type Scene, type Storyboard } from '../storyboard';

const MAIN_GRAPH: Graph = {
  rect: { x: 125, y: 345, width: 1060, height: 270 },
  xEnd: FULL_TURN.radians.scale(2),
  unitHeight: 112,
};
const EXAMPLE_GRAPH: Graph = {
  rect: { ...EXAMPLE_GRAPH_RECT, y: 255, height: 335 },
  xEnd: FULL_TURN.radians,
  unitHeight: 135,
};
const EXAMPLE_FREQUENCY = 3;

/** Builds `2π/|b|` or `π/|b|`. */
function buildPeriodRule(fn: FunctionName): Expression {
  return buildFraction(buildExact(getPeriod(createBaseFunction(fn, 'radians'))), buildAbsolute(SYMBOLS.b));
}

/** Measures the period with the index `periodIndex` along the top of `graph`, and shades it if the index is even. */
function drawPeriod(graph: Graph, b: number, periodIndex: number, label: Expression): string {
  const { x, y, height } = graph.rect;
  const width = projectPoint(graph, getPeriod(createSine(1, b)).toNumber(), 0).x - x;
  const start = { x: x + periodIndex * width, y };
  return [
    periodIndex % 2 === 0 ? drawRect({ ...start, width, height }, COLORS.accent, TINT_OPACITY) : '',
    drawDimensionLine(start, { x: start.x + width, y }),
    drawLabel(label, { x: start.x + width / 2, y: y - 58 }),
  ].join('');
}

/** Returns a layer that measures the first period and states its length. */
function createPeriodMeasure(graph: Graph): Layer<WaveState> {
  return ({ b }) =>
    drawPeriod(graph, b, 0, buildEquation(SYMBOLS.period, buildExact(getPeriod(createSine(1, b)))));
}

function createRuleCard(heading: string, fn: FunctionName, x: number): Layer {
  const rule = buildEquation(SYMBOLS.period, buildHighlight(buildPeriodRule(fn)));
  return () =>
    drawText(heading, { x, y: 270 }, 52, COLORS.textMuted) +
    drawFormula(rule, { x, y: 450 }, { fontSize: 120 });
}

function listExplanationScenes(): Scene<WaveState>[] {
  const { axes, baseCurve, curve } = createWaveLayers(MAIN_GRAPH);
  const drawFullTurnLine: Layer = () => drawVerticalLine(MAIN_GRAPH, FULL_TURN.radians, 'dashed');
  const figure = [axes, baseCurve, curve, createSlider('b', 0, 4)];
  const periodMeasure = createPeriodMeasure(MAIN_GRAPH);

  return [
    {
      durationSec: 5,
      caption: '$sin(x)$ repeats the same wave forever.',
      layers: [axes, curve],
      motion: { to: { traceRatio: 1 }, durationSec: 2.5 },
    },
    {
      durationSec: 4,
      caption: 'The length of one wave is the period $T$.',
      layers: [axes, curve, periodMeasure],
    },
    { durationSec: 4, caption: 'Now multiply $x$ by a frequency $b$.', layers: [...figure, periodMeasure] },
    {
      durationSec: 6,
      caption: 'With $b = 2$, two waves fit into $2π$.',
      layers: [...figure, drawFullTurnLine],
      motion: { to: { b: 2 }, durationSec: 2.5 },
    },
    { durationSec: 4, caption: 'So each wave is half as long.', layers: [...figure, periodMeasure] },
    {
      durationSec: 6,
      caption: 'A higher frequency gives a shorter period.',
      layers: figure,
      motion: { to: { b: 4 }, durationSec: 2, endLayers: [periodMeasure] },
    },
    {
      durationSec: 7,
      caption: 'A lower frequency gives a longer period.',
      layers: figure,
      motion: { to: { b: 0.5 }, durationSec: 3, endLayers: [periodMeasure] },
    },
    {
      durationSec: 7,
      caption: 'The rule: divide the basic period by $|b|$.',
      layers: [createRuleCard('Sine and cosine', 'sin', 360), createRuleCard('Tangent', 'tan', 920)],
    },
  ];
}

function listExampleScenes(): Scene<WaveState>[] {
  const { axes, baseCurve, curve } = createWaveLayers(EXAMPLE_GRAPH);
  const trigFunction = createSine(1, EXAMPLE_FREQUENCY);
  const frequency = buildExact(trigFunction.b);
  const period = buildExact(getPeriod(trigFunction));
  const totalLength = buildExact(getPeriod(trigFunction).multiply(trigFunction.b));
  const drawAllPeriods: Layer<WaveState> = ({ b }) =>
    Array.from({ length: b }, (_value, periodIndex) =>
      drawPeriod(EXAMPLE_GRAPH, b, periodIndex, period),
    ).join('');

  const problem = [axes, baseCurve, createProblem(buildFunctionEquation(trigFunction))];
  const firstStep = [...problem, curve, createStep(1, buildEquation(SYMBOLS.b, buildHighlight(frequency)))];
  const secondStep = [
    ...firstStep,
    createStep(2, buildEquation(SYMBOLS.period, buildPeriodRule('sin'), buildHighlight(period))),
  ];
  const thirdStep = [
    ...secondStep,
    createStep(3, buildEquation(buildProduct(frequency, period), totalLength)),
  ];

  return [
    {
      durationSec: 4,
      caption: 'Example: find the period.',
      layers: problem,
      motion: { to: { b: 1 }, durationSec: 1 },
    },
    {
      durationSec: 5,
      caption: 'Read the factor in front of $x$.',
      layers: firstStep,
      motion: { to: { b: EXAMPLE_FREQUENCY }, durationSec: 2.5 },
    },
    {
      durationSec: 5,
      caption: 'Divide $2π$ by it to get the period.',
      layers: [...secondStep, createPeriodMeasure(EXAMPLE_GRAPH)],
    },
    {
      durationSec: 7,
      caption: 'Check: three waves fill exactly $2π$.',
      layers: [...thirdStep, drawAllPeriods],
    },
  ];
}

export const FREQUENCY_STORYBOARD: Storyboard<WaveState> = {
  illustration: drawWaveIllustration(1, 3),
  initialState: { a: 1, b: 1, traceRatio: 0 },
  scenes: [...listExplanationScenes(), ...listExampleScenes()],
};

import { buildAbsolute, buildEquation, buildHighlight, buildRelation } from '@/math/expression/builders';
import { getPrimaryForm } from '@/math/expression/display-number';
import { type Expression } from '@/math/expression/expression';
import { buildExact } from '@/math/expression/number-builders';
import { SYMBOLS } from '@/math/expression/symbols';
import { buildFunctionEquation, F_OF_X } from '@/math/functions/function-expression';
import { FULL_TURN } from '@/math/numbers/angle-unit';
import { PiPolynomial } from '@/math/numbers/pi-polynomial';

import { createProblem, createStep, EXAMPLE_GRAPH_RECT } from '../drawing/example';
import { drawLabel } from '../drawing/formula';
import { drawHorizontalLine, type Graph, projectPoint } from '../drawing/graph';
import { drawWaveIllustration } from '../drawing/illustrations';
import { drawDimensionLine, drawMarker } from '../drawing/shapes';
import { createSine, createSlider, createWaveLayers, type WaveState } from '../drawing/wave';
import { getQuantities, listNotableAngles } from '../equations';
import { type Layer, type Scene, type Storyboard } from '../storyboard';

const MAIN_GRAPH: Graph = {
  rect: { x: 125, y: 245, width: 1060, height: 370 },
  xEnd: FULL_TURN.radians.scale(2),
  unitHeight: 86,
};
const EXAMPLE_GRAPH: Graph = { rect: EXAMPLE_GRAPH_RECT, xEnd: FULL_TURN.radians, unitHeight: 68 };
const EXAMPLE_FACTOR = -3;

function buildAmplitude(a: number): Expression {
  return getPrimaryForm(getQuantities(createSine(a, 1)).amplitude.value);
}

/** Returns a layer that measures the distance from the x-axis to the first maximum. */
function createAmplitudeMeasure(graph: Graph): Layer<WaveState> {
  return ({ a }) => {
    const maximumX = a > 0 ? Math.PI / 2 : (3 * Math.PI) / 2;
    const start = projectPoint(graph, maximumX, 0);
    const label = drawLabel(buildAmplitude(a), { x: start.x + 32, y: start.y - 36 });
    return drawDimensionLine(start, projectPoint(graph, maximumX, Math.abs(a))) + label;
  };
}

function drawZeros(): string {
  // The interval is half-open, so it must extend past the zero at the right edge.
  const zeros = listNotableAngles('sin', 'zero', MAIN_GRAPH.xEnd.add(PiPolynomial.ONE));
  return zeros.map((x) => drawMarker(projectPoint(MAIN_GRAPH, x.toNumber(), 0))).join('');
}

function listExplanationScenes(): Scene<WaveState>[] {
  const { axes, baseCurve, curve } = createWaveLayers(MAIN_GRAPH);
  const figure = [axes, baseCurve, curve, createSlider('a', -3, 3)];
  const measuredFigure = [...figure, createAmplitudeMeasure(MAIN_GRAPH)];

  return [
    {
      durationSec: 5,
      caption: '$sin(x)$ swings between $−1$ and $1$.',
      layers: [axes, curve],
      motion: { to: { traceRatio: 1 }, durationSec: 2.5 },
    },
    { durationSec: 4, caption: 'Now put a factor $a$ in front.', layers: figure },
    {
      durationSec: 5,
      caption: 'With $a = 2$, every height doubles.',
      layers: figure,
      motion: { to: { a: 2 }, durationSec: 2 },
    },
    { durationSec: 4, caption: 'The zeros stay where they are.', layers: [...figure, drawZeros] },
    { durationSec: 5, caption: 'From the middle to a peak is the amplitude.', layers: measuredFigure },
    {
      durationSec: 5,
      caption: 'A factor between $0$ and $1$ flattens the wave.',
      layers: figure,
      motion: { to: { a: 0.5 }, durationSec: 2 },
    },
    {
      durationSec: 6,
      caption: 'A negative factor flips it upside down.',
      layers: figure,
      motion: { to: { a: -2 }, durationSec: 3 },
    },
    { durationSec: 5, caption: 'The amplitude is $|a|$. It is never negative.', layers: measuredFigure },
  ];
}

function listExampleScenes(): Scene<WaveState>[] {
  const { axes, baseCurve, curve } = createWaveLayers(EXAMPLE_GRAPH);
  const trigFunction = createSine(EXAMPLE_FACTOR, 1);
  const factor = buildExact(trigFunction.a);
  const amplitudeEquation = buildEquation(
    buildAbsolute(factor),
    buildHighlight(buildAmplitude(EXAMPLE_FACTOR)),
  );
  const rangeRelation = buildRelation(F_OF_X, '∈', buildHighlight(getQuantities(trigFunction).range.exact));
  const drawRangeBounds: Layer<WaveState> = ({ a }) =>
    drawHorizontalLine(EXAMPLE_GRAPH, a, 'dashed') + drawHorizontalLine(EXAMPLE_GRAPH, -a, 'dashed');

  const problem = [axes, baseCurve, createProblem(buildFunctionEquation(trigFunction))];
  const firstStep = [...problem, curve, createStep(1, buildEquation(SYMBOLS.a, buildHighlight(factor)))];
  const secondStep = [...firstStep, createAmplitudeMeasure(EXAMPLE_GRAPH), createStep(2, amplitudeEquation)];
  const thirdStep = [...secondStep, drawRangeBounds, createStep(3, rangeRelation)];

  return [
    {
      durationSec: 4,
      caption: 'Example: find the amplitude and the range.',
      layers: problem,
      motion: { to: { a: 1 }, durationSec: 1 },
    },
    {
      durationSec: 6,
      caption: 'Read the factor in front of the sine.',
      layers: firstStep,
      motion: { to: { a: EXAMPLE_FACTOR }, durationSec: 3 },
    },
    { durationSec: 5, caption: 'Drop its sign to get the amplitude.', layers: secondStep },
    { durationSec: 7, caption: 'The range reaches that far up and down.', layers: thirdStep },
  ];
}

export const AMPLITUDE_STORYBOARD: Storyboard<WaveState> = {
  illustration: drawWaveIllustration(3, 1),
  initialState: { a: 1, b: 1, traceRatio: 0 },
  scenes: [...listExplanationScenes(), ...listExampleScenes()],
};

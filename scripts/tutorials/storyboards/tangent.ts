import {
  buildCall,
  buildEquation,
  buildFraction,
  buildHighlight,
  buildProduct,
} from '@/math/expression/builders';
import { buildExact } from '@/math/expression/number-builders';
import { SYMBOLS } from '@/math/expression/symbols';
import { createBaseFunction, getPeriod } from '@/math/functions/trig-function';
import { convertDegrees, FULL_TURN, HALF_TURN, QUARTER_TURN } from '@/math/numbers/angle-unit';
import { PiPolynomial } from '@/math/numbers/pi-polynomial';

import {
  CIRCLE_LAYOUTS,
  type CircleState,
  createCircleLabel,
  createSegmentLabel,
  drawAngleArc,
  drawCircle,
  drawCosineSegment,
  drawRadius,
  drawSineSegment,
} from '../drawing/circle';
import {
  BESIDE_GRAPH_LAYOUT,
  createNote,
  createTrace,
  drawAngleAxes,
  getCircleGraph,
} from '../drawing/circle-graph';
import { createProblem, createStep } from '../drawing/example';
import { drawFormula } from '../drawing/formula';
import { drawVerticalLine } from '../drawing/graph';
import { drawTangentIllustration } from '../drawing/illustrations';
import { drawTangentLine, drawTangentReadout, drawTangentSegment } from '../drawing/tangent';
import { buildValue, buildValueEquation, formatInlineMath, listNotableAngles } from '../equations';
import { type Layer, type Scene, type Storyboard } from '../storyboard';

const circle = [drawCircle, drawAngleArc, drawRadius];
const construction = [drawCircle, drawTangentLine, drawTangentSegment, drawAngleArc, drawRadius];

function listDefinitionScenes(): Scene<CircleState>[] {
  const { theta } = SYMBOLS;
  const thetaLabel = createCircleLabel(theta, 0.33, 0.11);
  const labeledConstruction = [...construction, thetaLabel, createSegmentLabel('tan', 1.42, 0.42)];
  const quotient = buildFraction(buildCall('sin', theta), buildCall('cos', theta));
  const drawDefinition: Layer = () =>
    drawFormula(
      buildEquation(buildHighlight(buildCall('tan', theta)), quotient),
      { x: 960, y: 500 },
      { fontSize: 80 },
    );

  return [
    {
      durationSec: 4,
      caption: 'Turn the unit circle’s radius by an angle $θ$.',
      layers: circle,
      motion: {
        to: { angle: convertDegrees(40, 'radians').toNumber() },
        durationSec: 1.4,
        endLayers: [thetaLabel],
      },
    },
    {
      durationSec: 4,
      caption: 'Extend it to the vertical line $x = 1$.',
      layers: [drawTangentLine, ...circle, thetaLabel],
    },
    { durationSec: 4, caption: 'It meets the line at the height $tan(θ)$.', layers: labeledConstruction },
    {
      durationSec: 6,
      caption: 'That height is sine divided by cosine.',
      layers: labeledConstruction,
      motion: { to: CIRCLE_LAYOUTS.besideExample, durationSec: 1, endLayers: [drawDefinition] },
    },
  ];
}

function listPoleScenes(): Scene<CircleState>[] {
  const graph = [drawAngleAxes, createTrace('tan')];
  const figure = [...construction, ...graph];
  const poleLines = listNotableAngles('tan', 'pole', FULL_TURN.radians).map(
    (x): Layer<CircleState> =>
      (state) =>
        drawVerticalLine(getCircleGraph(state), x, 'dashed'),
  );
  const figureWithFirstPole = [...figure, ...poleLines.slice(0, 1)];
  const zeroCosineNote = createNote(buildValueEquation('cos', QUARTER_TURN.radians));
  const period = buildExact(getPeriod(createBaseFunction('tan', 'radians')));

  return [
    {
      durationSec: 4,
      caption: 'Plot the height for every angle.',
      layers: construction,
      motion: { to: { ...BESIDE_GRAPH_LAYOUT, radius: 95 }, durationSec: 1, endLayers: graph },
    },
    {
      durationSec: 7,
      caption: 'Near a quarter turn, it grows without limit.',
      layers: [...figure, drawTangentReadout],
      motion: { to: { angle: convertDegrees(88, 'radians').toNumber() }, durationSec: 4.5 },
    },
    {
      durationSec: 5,
      caption: 'Straight up, the radius never meets the line.',
      layers: figure,
      motion: {
        to: { angle: QUARTER_TURN.radians.toNumber() },
        durationSec: 0.4,
        endLayers: [zeroCosineNote],
      },
    },
    {
      durationSec: 5,
      caption: 'You can’t divide by $0$. This gap is a pole.',
      layers: [...figureWithFirstPole, zeroCosineNote],
    },
    { durationSec: 4, caption: 'The dashed line is a vertical asymptote.', layers: figureWithFirstPole },
    {
      durationSec: 6,
      caption: 'Past the pole, the curve rises from below.',
      layers: figureWithFirstPole,
      motion: {
        to: { angle: HALF_TURN.radians.toNumber() },
        durationSec: 3,
        endLayers: [createNote(buildValueEquation('tan', HALF_TURN.radians))],
      },
    },
    {
      durationSec: 8,
      caption: `The curve and its poles repeat every ${formatInlineMath(period)}.`,
      layers: [...figure, ...poleLines],
      motion: { to: { angle: FULL_TURN.radians.toNumber() }, durationSec: 5 },
    },
  ];
}

function listExampleScenes(): Scene<CircleState>[] {
  const angle = PiPolynomial.fromPiRatio(1, 3);
  const call = buildCall('tan', buildExact(angle));
  const problem = createProblem(call);
  const sineStep = createStep(1, buildValueEquation('sin', angle));
  const cosineStep = createStep(2, buildValueEquation('cos', angle));
  const cosineReciprocal = buildValue('sec', angle);
  const product = buildProduct(buildValue('sin', angle), cosineReciprocal);
  const divisionStep = createStep(3, buildEquation(call, product, buildHighlight(buildValue('tan', angle))));

  return [
    {
      durationSec: 4,
      caption: 'Example: find this exact value.',
      layers: [drawCircle, problem],
      motion: { to: { centerX: 310, centerY: 480, radius: 180, angle: 0 }, durationSec: 1 },
    },
    {
      durationSec: 6,
      caption: 'The sine is the height of the point.',
      layers: [drawCircle, drawSineSegment, drawAngleArc, drawRadius, problem],
      motion: { to: { angle: angle.toNumber() }, durationSec: 1.5, endLayers: [sineStep] },
    },
    {
      durationSec: 4,
      caption: 'The cosine is how far right it lies.',
      layers: [drawCircle, drawCosineSegment, drawAngleArc, drawRadius, problem, sineStep, cosineStep],
    },
    {
      durationSec: 3,
      caption: 'Now divide the sine by the cosine.',
      layers: [...construction, problem, sineStep, cosineStep],
    },
    {
      durationSec: 7,
      caption: `To divide by a half, multiply by ${formatInlineMath(cosineReciprocal)}.`,
      layers: [...construction, problem, sineStep, cosineStep, divisionStep],
    },
  ];
}

export const TANGENT_STORYBOARD: Storyboard<CircleState> = {
  illustration: drawTangentIllustration(),
  initialState: { ...CIRCLE_LAYOUTS.centered, angle: 0 },
  scenes: [...listDefinitionScenes(), ...listPoleScenes(), ...listExampleScenes()],
};

import { buildCall } from '@/math/expression/builders';
import { type Expression } from '@/math/expression/expression';
import { buildExact } from '@/math/expression/number-builders';
import { SYMBOLS } from '@/math/expression/symbols';
import { QUARTER_TURN } from '@/math/numbers/angle-unit';
import { type PiPolynomial } from '@/math/numbers/pi-polynomial';

import {
  CIRCLE_LAYOUTS,
  type CircleState,
  createCircleLabel,
  drawAngleArc,
  drawCircle,
  drawRadius,
  drawReferenceArc,
} from '../drawing/circle';
import {
  BESIDE_GRAPH_LAYOUT,
  createNote,
  createSegmentCopy,
  createTrace,
  drawAngleAxes,
  type TransferState,
} from '../drawing/circle-graph';
import { createProblem, createStep } from '../drawing/example';
import { drawCircleIllustration } from '../drawing/illustrations';
import { buildValueEquation } from '../equations';
import { type Layer, type Scene, type Storyboard } from '../storyboard';

/** What differs between the sine tutorial and the cosine tutorial. */
interface UnitCircleLesson {
  fn: 'sin' | 'cos';
  segment: Layer<CircleState>;
  segmentLabel: Layer<CircleState>;
  definitionCaption: string;
  transferCaption: string;
  quarterTurnCaptions: [string, string, string, string];
  example: {
    angle: PiPolynomial;
    angleLabel: Layer<CircleState>;
    angleCaption: string;
    referenceAngle: PiPolynomial;
    referenceAngleLabel: Layer<CircleState>;
    referenceAngleEquation: Expression;
    signCaption: string;
  };
}

const INTRODUCTION_ANGLE = Math.PI / 5;

function listDefinitionScenes(lesson: UnitCircleLesson): Scene<TransferState>[] {
  const thetaLabel = createCircleLabel(SYMBOLS.theta, 0.33, 0.1);
  return [
    {
      durationSec: 4,
      caption: 'The unit circle has a radius of $1$.',
      layers: [drawCircle, drawRadius, createCircleLabel(SYMBOLS.one, 0.5, 0.13)],
    },
    {
      durationSec: 5,
      caption: 'Turn the radius by an angle $θ$.',
      layers: [drawCircle, drawAngleArc, drawRadius],
      motion: { to: { angle: INTRODUCTION_ANGLE }, durationSec: 1.6, endLayers: [thetaLabel] },
    },
    {
      durationSec: 5,
      caption: lesson.definitionCaption,
      layers: [drawCircle, lesson.segment, drawAngleArc, drawRadius, thetaLabel, lesson.segmentLabel],
    },
  ];
}

function listGraphScenes({
  fn,
  segment,
  transferCaption,
  quarterTurnCaptions,
}: UnitCircleLesson): Scene<TransferState>[] {
  const circle = [drawCircle, segment, drawAngleArc, drawRadius];
  const circleAndAxes = [...circle, drawAngleAxes, createSegmentCopy(fn)];
  const trace = createTrace(fn);
  const createValueNote = (quarterCount: number): Layer =>
    createNote(buildValueEquation(fn, QUARTER_TURN.radians.scale(quarterCount)));

  return [
    {
      durationSec: 4,
      caption: 'Lay out the angles along an axis.',
      layers: circle,
      motion: { to: BESIDE_GRAPH_LAYOUT, durationSec: 1, endLayers: [drawAngleAxes] },
    },
    {
      durationSec: 5,
      caption: transferCaption,
      layers: circleAndAxes,
      motion: { to: { transferRatio: 1 }, durationSec: 2 },
    },
    {
      durationSec: 5,
      caption: 'Do that for every angle, starting at $0$.',
      layers: circleAndAxes,
      motion: { to: { angle: 0 }, durationSec: 1.4, endLayers: [trace, createValueNote(0)] },
    },
    ...quarterTurnCaptions.map((caption, index) => ({
      durationSec: 6,
      caption,
      layers: [...circleAndAxes, trace],
      motion: {
        to: { angle: ((index + 1) * Math.PI) / 2 },
        durationSec: 2.4,
        endLayers: [createValueNote(index + 1)],
      },
    })),
  ];
}

function listExampleScenes({ fn, segment, example }: UnitCircleLesson): Scene<TransferState>[] {
  const { angle, angleLabel, referenceAngle, referenceAngleLabel } = example;
  const problem = createProblem(buildCall(fn, buildExact(angle)));
  const figure = [drawCircle, segment, drawAngleArc, drawRadius, problem];
  const firstStep = [
    ...figure,
    angleLabel,
    drawReferenceArc,
    referenceAngleLabel,
    createStep(1, example.referenceAngleEquation),
  ];
  const secondStep = [...firstStep, createStep(2, buildValueEquation(fn, referenceAngle))];
  const thirdStep = [...secondStep, createStep(3, buildValueEquation(fn, angle))];

  return [
    {
      durationSec: 4,
      caption: 'Example: find this exact value.',
      layers: [drawCircle, problem],
      motion: { to: { ...CIRCLE_LAYOUTS.besideExample, angle: 0 }, durationSec: 1 },
    },
    {
      durationSec: 5,
      caption: example.angleCaption,
      layers: figure,
      motion: { to: { angle: angle.toNumber() }, durationSec: 2.4, endLayers: [angleLabel] },
    },
    { durationSec: 5, caption: 'Find its angle to the horizontal axis.', layers: firstStep },
    { durationSec: 5, caption: 'This reference angle has a standard value.', layers: secondStep },
    { durationSec: 7, caption: example.signCaption, layers: thirdStep },
  ];
}

export function createUnitCircleStoryboard(lesson: UnitCircleLesson): Storyboard<TransferState> {
  return {
    illustration: drawCircleIllustration(lesson.fn),
    initialState: { ...CIRCLE_LAYOUTS.centered, angle: 0, transferRatio: 0 },
    scenes: [...listDefinitionScenes(lesson), ...listGraphScenes(lesson), ...listExampleScenes(lesson)],
  };
}

import { buildEquation, buildHighlight, buildNegation, buildSum } from '@/math/expression/builders';
import { buildExact } from '@/math/expression/number-builders';
import { SYMBOLS } from '@/math/expression/symbols';
import { reduceAngle } from '@/math/functions/angle-reduction';
import { PiPolynomial } from '@/math/numbers/pi-polynomial';

import { createUnitCircleStoryboard } from './unit-circle';
import { createCircleLabel, createSegmentLabel, drawSineSegment } from '../drawing/circle';

const angle = PiPolynomial.fromPiRatio(4, 3);
const { referenceAngle } = reduceAngle(angle, 'radians');
const highlightedReferenceAngle = buildHighlight(buildExact(referenceAngle));
const angleMinusPi = buildSum(buildExact(angle), buildNegation(SYMBOLS.pi));

export const SINE_STORYBOARD = createUnitCircleStoryboard({
  fn: 'sin',
  segment: drawSineSegment,
  segmentLabel: createSegmentLabel('sin', 1.35, 0.3),
  definitionCaption: 'The height of the point is $sin(θ)$.',
  transferCaption: 'Copy the height over to its angle.',
  quarterTurnCaptions: [
    'The sine is greatest at the top.',
    'After half a turn, the height is $0$ again.',
    'Below the axis, the sine is negative.',
    'After a full turn, the wave starts over.',
  ],
  example: {
    angle,
    angleLabel: createCircleLabel(buildExact(angle), -0.27, 0.42),
    angleCaption: 'The angle is more than half a turn.',
    referenceAngle,
    referenceAngleLabel: createCircleLabel(highlightedReferenceAngle, -0.36, -0.25),
    referenceAngleEquation: buildEquation(angleMinusPi, highlightedReferenceAngle),
    signCaption: 'Below the axis, that value is negative.',
  },
});

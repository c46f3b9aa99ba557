import { buildEquation, buildHighlight, buildNegation, buildSum } from '@/math/expression/builders';
import { buildExact } from '@/math/expression/number-builders';
import { SYMBOLS } from '@/math/expression/symbols';
import { reduceAngle } from '@/math/functions/angle-reduction';
import { PiPolynomial } from '@/math/numbers/pi-polynomial';

import { createUnitCircleStoryboard } from './unit-circle';
import { createCircleLabel, createSegmentLabel, drawCosineSegment } from '../drawing/circle';

const angle = PiPolynomial.fromPiRatio(3, 4);
const { referenceAngle } = reduceAngle(angle, 'radians');
const highlightedReferenceAngle = buildHighlight(buildExact(referenceAngle));
const piMinusAngle = buildSum(SYMBOLS.pi, buildNegation(buildExact(angle)));

export const COSINE_STORYBOARD = createUnitCircleStoryboard({
  fn: 'cos',
  segment: drawCosineSegment,
  segmentLabel: createSegmentLabel('cos', 0.43, -0.2),
  definitionCaption: '$cos(θ)$ is how far right the point lies.',
  transferCaption: 'Stand that length upright at its angle.',
  quarterTurnCaptions: [
    'At the top, the point is neither left nor right.',
    'Left of the center, the cosine is negative.',
    'At the bottom, it is $0$ again.',
    'After a full turn, the wave starts over.',
  ],
  example: {
    angle,
    angleLabel: createCircleLabel(buildExact(angle), 0.27, 0.4),
    angleCaption: 'The angle is less than half a turn.',
    referenceAngle,
    referenceAngleLabel: createCircleLabel(highlightedReferenceAngle, -0.55, 0.25),
    referenceAngleEquation: buildEquation(piMinusAngle, highlightedReferenceAngle),
    signCaption: 'Left of the center, that value is negative.',
  },
});

import type { StepNoteId, StepRuleId } from '@/math/solution/steps/step';

// U+2011 (hyphen) and U+00A0 (space) prevent a line break inside a term or a relation.
const rules = {
  findAngle: { title: 'Find the angle', explanation: 'Substitute x to get the angle θ.' },
  removeFullTurns: {
    title: 'Remove full turns',
    explanation:
      'Any number k of full turns of {{formula}} brings an angle θ back to the same point on the unit circle. Keep only the remainder φ.',
  },
  useReferenceAnglePositive: {
    title: 'Use the reference angle',
    explanation:
      'The angle {{formula}} ends in quadrant {{quadrant}}, where the {{fn}} is positive. Its reference angle α is the acute angle to the x\u2011axis.',
  },
  useReferenceAngleNegative: {
    title: 'Use the reference angle',
    explanation:
      'The angle {{formula}} ends in quadrant {{quadrant}}, where the {{fn}} is negative. Its reference angle α is the acute angle to the x\u2011axis.',
  },
  readStandardValue: {
    title: 'Read the standard value',
    explanation: 'This is a standard angle, so the unit circle gives its exact value.',
  },
  readReciprocalValue: {
    title: 'Take the reciprocal',
    explanation: 'Read the {{fn}} of this standard angle, then divide 1 by it.',
  },
  readAxisValue: {
    title: 'Read the unit circle',
    explanation: 'The angle lies on an axis. Its point on the unit circle gives the cosine and the sine.',
  },
  approximateValue: {
    title: 'Work out the decimal',
    explanation: 'This is not a standard angle of the unit circle, so its value is a rounded decimal.',
  },
  detectPole: {
    title: 'Check the denominator',
    explanation:
      'The {{fn}} of this angle is 0, and you can’t divide by 0. So f is undefined here: it has a pole (vertical asymptote).',
  },
  detectNearPole: {
    title: 'Check the denominator',
    explanation:
      'The angle is within 10⁻¹² radians of a pole (vertical asymptote), so it counts as one and f is undefined.',
  },
  multiplyByAmplitude: { title: 'Multiply by a', explanation: 'The factor a scales every value.' },
  multiplyByStretchFactor: {
    title: 'Multiply by a',
    explanation: 'The stretch factor a scales every value.',
  },
  addVerticalShift: {
    title: 'Add the vertical shift',
    explanation: 'The shift d moves every value up or down by the same amount.',
  },

  findPeriod: {
    title: 'Find the period',
    explanation: 'The {{fn}} repeats every {{formula}}. Divide that by |b| to get the period T.',
  },
  findAmplitude: {
    title: 'Find the amplitude',
    explanation: 'The amplitude |a| is how far the graph rises and falls from its center line.',
  },
  findStretchFactor: {
    title: 'Find the stretch factor',
    explanation:
      'The {{fn}} grows without bound, so it has no amplitude. The factor |a| scales it vertically.',
  },
  findMidline: { title: 'Find the midline', explanation: 'The graph is centered on this horizontal line.' },
  findPhaseShiftLeft: {
    title: 'Find the phase shift',
    explanation:
      'The phase shift h is the x at which the angle is 0. As h is negative, the graph moves {{formula}} to the left.',
  },
  findPhaseShiftRight: {
    title: 'Find the phase shift',
    explanation:
      'The phase shift h is the x at which the angle is 0. As h is positive, the graph moves {{formula}} to the right.',
  },
  findFullDomain: {
    title: 'Find the domain',
    explanation: 'Every angle θ has a {{fn}}, so x can be any real number and there are no poles.',
  },
  findRestrictedDomain: {
    title: 'Find the domain',
    explanation: 'The function divides by the {{fn}}, so leave out every x whose angle θ makes the {{fn}} 0.',
  },
  findBoundedRange: {
    title: 'Find the range',
    explanation:
      'The {{fn}} takes every value from −1 to 1, so f reaches |a| below and above its center line.',
  },
  findSplitRange: {
    title: 'Find the range',
    explanation:
      'The {{fn}} takes every value up to −1 and from 1 on, so f stays at least |a| away from its center line.',
  },
  findFullRange: {
    title: 'Find the range',
    explanation: 'Between two poles the {{fn}} takes every real value, so there is no maximum or minimum.',
  },
  findMaxima: {
    title: 'Find the maxima',
    explanation: 'f is highest where the {{fn}} of the angle θ is {{formula}}.',
  },
  findMinima: {
    title: 'Find the minima',
    explanation: 'f is lowest where the {{fn}} of the angle θ is {{formula}}.',
  },
  findLocalMaxima: {
    title: 'Find the local maxima',
    explanation: 'Each lower branch is highest where the {{fn}} of the angle θ is {{formula}}.',
  },
  findLocalMinima: {
    title: 'Find the local minima',
    explanation: 'Each upper branch is lowest where the {{fn}} of the angle θ is {{formula}}.',
  },
  findPoles: {
    title: 'Find the poles',
    explanation: 'The graph has a pole (vertical asymptote) at every x left out of the domain.',
  },
  findKeyPoints: {
    title: 'Find the key points',
    explanation:
      'To sketch one cycle, start at x\u00a0=\u00a0{{formula}} and go a quarter period at a time. Work out f at each stop.',
  },

  findZeros: {
    title: 'Find the zeros',
    explanation: 'f is 0 where the {{fn}} of the angle θ is 0.',
  },
  isolateFunction: {
    title: 'Set f(x) to 0',
    explanation: 'To find the zeros, get the {{fn}} of the angle θ alone on one side.',
  },
  findTouchingZeros: {
    title: 'Find the zeros',
    explanation:
      'The {{fn}} is {{formula}} only at turning points, so the graph just touches the x\u2011axis once per period.',
  },
  findZeroReferenceAngle: {
    title: 'Find the reference angle of the zeros',
    explanation: 'Solve for an acute angle α first. The sign of the {{fn}} then picks the quadrant.',
  },
  findQuadrantZeros: {
    title: 'Find the zeros from quadrant {{quadrant}}',
    explanation: 'The {{fn}} is {{formula}} at this angle in quadrant {{quadrant}}, and again every period.',
  },
  excludeBoundedZeros: {
    title: 'Check for zeros',
    explanation: 'The {{fn}} stays between −1 and 1, so it is never {{formula}}. There are no zeros.',
  },
  excludeSplitZeros: {
    title: 'Check for zeros',
    explanation: 'The {{fn}} is at most −1 or at least 1, so it is never {{formula}}. There are no zeros.',
  },

  findInterval: {
    title: 'Find the interval',
    explanation: 'Period {{formula}} includes its start. Its end belongs to the next period.',
  },
  selectZeros: {
    title: 'Pick the zeros in this period',
    explanation: 'Keep each integer k that puts a zero in the interval.',
  },
  selectMaxima: {
    title: 'Pick the maximum in this period',
    explanation: 'Only one integer k puts a maximum in the interval.',
  },
  selectMinima: {
    title: 'Pick the minimum in this period',
    explanation: 'Only one integer k puts a minimum in the interval.',
  },
  selectPoles: {
    title: 'Pick the poles in this period',
    explanation: 'Keep each integer k that puts a pole in the interval.',
  },
} as const satisfies Record<StepRuleId, { title: string; explanation: string }>;

const notes = {
  negativeFactor: 'A negative a flips the graph, so maxima and minima swap.',
  divideByB: 'Divide by b to get x.',
  subtractC: 'Subtract c to get x.',
  subtractThenDivide: 'Subtract c, then divide by b.',
  divideThenSubtract: 'Divide by b, then subtract c.',
  integerIndex: 'Here k is any integer.',
  normalizedFamily:
    'Here k is any integer, so you can rewrite the same values to start at the smallest one that isn’t negative.',
  keyPointPoles: 'At x\u00a0=\u00a0{{poles}} there is no value: draw a vertical asymptote.',
  rationalDenominator: 'Multiply top and bottom by the root to clear it from the denominator.',
  unroundedValues:
    'Keep all digits and round only at the end: the rounded value above would give a different result.',
} as const satisfies Record<StepNoteId, string>;

export const steps = { rules, notes } as const;

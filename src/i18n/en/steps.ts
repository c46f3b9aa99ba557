import type { StepNoteId, StepRuleId } from '@/math/solution/steps/step';

const rules = {
  findAngle: { title: 'Find the angle', explanation: 'Put x into the function and work out the inside.' },
  removeFullTurns: {
    title: 'Remove full turns',
    explanation:
      'A full turn of {{formula}} leads back to the same point on the unit circle, so keep only the remainder φ.',
  },
  useReferenceAnglePositive: {
    title: 'Use the reference angle',
    explanation: 'α is the acute angle to the x-axis. In quadrant {{quadrant}}, {{fn}} is positive.',
  },
  useReferenceAngleNegative: {
    title: 'Use the reference angle',
    explanation: 'α is the acute angle to the x-axis. In quadrant {{quadrant}}, {{fn}} is negative.',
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
    explanation: 'This is not a standard angle, so the value is rounded.',
  },
  detectPole: {
    title: 'Check the denominator',
    explanation:
      'The {{fn}} is 0, and you can’t divide by 0. So f is undefined here: it has a pole (vertical asymptote).',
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
    explanation: 'd moves every value up or down by the same amount.',
  },

  findPeriod: {
    title: 'Find the period',
    explanation: 'The {{fn}} repeats every {{formula}}. Divide that by |b|.',
  },
  findAmplitude: {
    title: 'Find the amplitude',
    explanation: 'The amplitude is how far the graph rises and falls from its middle.',
  },
  findStretchFactor: {
    title: 'Find the stretch factor',
    explanation: 'The {{fn}} grows without bound, so it has no amplitude. |a| scales it vertically.',
  },
  findMidline: { title: 'Find the midline', explanation: 'The graph is centered on this horizontal line.' },
  findPhaseShiftLeft: {
    title: 'Find the phase shift',
    explanation: 'The angle is 0 at x = h. As h is negative, the graph moves {{formula}} to the left.',
  },
  findPhaseShiftRight: {
    title: 'Find the phase shift',
    explanation: 'The angle is 0 at x = h. As h is positive, the graph moves {{formula}} to the right.',
  },
  findFullDomain: {
    title: 'Find the domain',
    explanation: 'Every angle θ has a {{fn}}, so x can be any real number and there are no poles.',
  },
  findRestrictedDomain: {
    title: 'Find the domain',
    explanation:
      'The function divides by the {{fn}}, so leave out every x whose angle θ makes it 0. k is any integer.',
  },
  findBoundedRange: { title: 'Find the range', explanation: 'The {{fn}} takes every value from −1 to 1.' },
  findSplitRange: {
    title: 'Find the range',
    explanation: 'The {{fn}} takes every value except those between −1 and 1.',
  },
  findFullRange: {
    title: 'Find the range',
    explanation: 'Between two poles the {{fn}} takes every real value, so there is no maximum or minimum.',
  },
  findMaxima: { title: 'Find the maxima', explanation: 'f is highest where the {{fn}} is {{formula}}.' },
  findMinima: { title: 'Find the minima', explanation: 'f is lowest where the {{fn}} is {{formula}}.' },
  findLocalMaxima: {
    title: 'Find the local maxima',
    explanation: 'Each lower branch is highest where the {{fn}} is {{formula}}.',
  },
  findLocalMinima: {
    title: 'Find the local minima',
    explanation: 'Each upper branch is lowest where the {{fn}} is {{formula}}.',
  },
  findPoles: {
    title: 'Find the poles',
    explanation: 'The graph has a pole (vertical asymptote) at every x left out of the domain.',
  },
  findKeyPoints: {
    title: 'Find the key points',
    explanation: 'To sketch one cycle, start at {{formula}} and go a quarter period at a time.',
  },

  findZeros: {
    title: 'Find the zeros',
    explanation: 'f is 0 where the {{fn}} of its angle θ is 0. k is any integer.',
  },
  isolateFunction: {
    title: 'Set f(x) to 0',
    explanation: 'To find the zeros, get the {{fn}} alone on one side.',
  },
  findTouchingZeros: {
    title: 'Find the zeros',
    explanation:
      'The {{fn}} is {{formula}} only where it turns, so the graph touches the x-axis once per period.',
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
    explanation: 'The {{fn}} has no values between −1 and 1, so it is never {{formula}}. There are no zeros.',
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
  normalizedFamily:
    'As k is any integer, the last line gives the same values, counted up from the first x ≥ 0.',
  rationalDenominator: 'Multiply top and bottom by the root to clear it from the denominator.',
  unroundedValues: 'The result is worked out with all digits, then rounded.',
} as const satisfies Record<StepNoteId, string>;

export const steps = { rules, notes } as const;

/** In the order of the function selector and of History's sort by function. */
export const FUNCTION_NAMES = ['sin', 'cos', 'tan', 'csc', 'sec', 'cot'] as const;

export type FunctionName = (typeof FUNCTION_NAMES)[number];

/** A side of the reference triangle: a coordinate of the point on the unit circle, or its radius 1. */
export type TriangleSide = 'sine' | 'cosine' | 'radius';

/** The angles offsetDegrees + k·spacingDegrees for every integer k. */
export interface AngleFamily {
  offsetDegrees: number;
  spacingDegrees: number;
}

interface FunctionDefinition {
  /** The function's value is numerator/denominator. */
  numerator: TriangleSide;
  denominator: TriangleSide;
  /** The function of which this one is defined as the reciprocal; null for sin, cos and tan. */
  reciprocalOf: 'sin' | 'cos' | 'tan' | null;
  /** The inverse that solves fn(θ) = v. For a reciprocal function its argument is 1/v. */
  inverse: 'arcsin' | 'arccos' | 'arctan';
  /** fn(θ + 90°) = ±cofunction(θ). */
  cofunction: FunctionName;
  periodDegrees: 180 | 360;
  parity: 'even' | 'odd';
  /** `bounded` is [−1, 1], `split` is (−∞, −1] ∪ [1, ∞), and `reals` is ℝ. */
  range: 'bounded' | 'split' | 'reals';
  zeros: AngleFamily | null;
  /** With a `split` range the extrema are local: the maxima have the value −1 and the minima 1. */
  maxima: AngleFamily | null;
  minima: AngleFamily | null;
  poles: AngleFamily | null;
}

const HORIZONTAL_AXIS: AngleFamily = { offsetDegrees: 0, spacingDegrees: 180 };
const VERTICAL_AXIS: AngleFamily = { offsetDegrees: 90, spacingDegrees: 180 };
const POSITIVE_X_AXIS: AngleFamily = { offsetDegrees: 0, spacingDegrees: 360 };
const POSITIVE_Y_AXIS: AngleFamily = { offsetDegrees: 90, spacingDegrees: 360 };
const NEGATIVE_X_AXIS: AngleFamily = { offsetDegrees: 180, spacingDegrees: 360 };
const NEGATIVE_Y_AXIS: AngleFamily = { offsetDegrees: 270, spacingDegrees: 360 };

export const FUNCTION_TABLE: Record<FunctionName, FunctionDefinition> = {
  sin: {
    numerator: 'sine',
    denominator: 'radius',
    reciprocalOf: null,
    inverse: 'arcsin',
    cofunction: 'cos',
    periodDegrees: 360,
    parity: 'odd',
    range: 'bounded',
    zeros: HORIZONTAL_AXIS,
    maxima: POSITIVE_Y_AXIS,
    minima: NEGATIVE_Y_AXIS,
    poles: null,
  },
  cos: {
    numerator: 'cosine',
    denominator: 'radius',
    reciprocalOf: null,
    inverse: 'arccos',
    cofunction: 'sin',
    periodDegrees: 360,
    parity: 'even',
    range: 'bounded',
    zeros: VERTICAL_AXIS,
    maxima: POSITIVE_X_AXIS,
    minima: NEGATIVE_X_AXIS,
    poles: null,
  },
  tan: {
    numerator: 'sine',
    denominator: 'cosine',
    reciprocalOf: null,
    inverse: 'arctan',
    cofunction: 'cot',
    periodDegrees: 180,
    parity: 'odd',
    range: 'reals',
    zeros: HORIZONTAL_AXIS,
    maxima: null,
    minima: null,
    poles: VERTICAL_AXIS,
  },
  csc: {
    numerator: 'radius',
    denominator: 'sine',
    reciprocalOf: 'sin',
    inverse: 'arcsin',
    cofunction: 'sec',
    periodDegrees: 360,
    parity: 'odd',
    range: 'split',
    zeros: null,
    maxima: NEGATIVE_Y_AXIS,
    minima: POSITIVE_Y_AXIS,
    poles: HORIZONTAL_AXIS,
  },
  sec: {
    numerator: 'radius',
    denominator: 'cosine',
    reciprocalOf: 'cos',
    inverse: 'arccos',
    cofunction: 'csc',
    periodDegrees: 360,
    parity: 'even',
    range: 'split',
    zeros: null,
    maxima: NEGATIVE_X_AXIS,
    minima: POSITIVE_X_AXIS,
    poles: VERTICAL_AXIS,
  },
  cot: {
    numerator: 'cosine',
    denominator: 'sine',
    reciprocalOf: 'tan',
    inverse: 'arctan',
    cofunction: 'tan',
    periodDegrees: 180,
    parity: 'odd',
    range: 'reals',
    zeros: VERTICAL_AXIS,
    maxima: null,
    minima: null,
    poles: HORIZONTAL_AXIS,
  },
};

/** Returns fn(θ) in doubles, given sin θ and cos θ. The result is ±Infinity where the denominator is 0. */
export function computeRatio(fn: FunctionName, sine: number, cosine: number): number {
  const { numerator, denominator } = FUNCTION_TABLE[fn];
  const sides = { sine, cosine, radius: 1 };
  return sides[numerator] / sides[denominator];
}

/** Returns the function whose zeros are the poles of `fn`, which must have poles. */
export function getDenominatorFunction(fn: FunctionName): 'sin' | 'cos' {
  return FUNCTION_TABLE[fn].denominator === 'sine' ? 'sin' : 'cos';
}

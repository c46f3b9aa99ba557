import { computeRatio, type FunctionName } from './function-table';
import { buildInteger, buildRadical } from '../expression/builders';
import {
  createDisplayNumber,
  createIrrationalDisplayNumber,
  type DisplayNumber,
} from '../expression/display-number';
import type { Expression } from '../expression/expression';
import { buildOrderedSum, buildTerm, listTermExpressions } from '../expression/number-builders';
import { approximateSum } from '../numbers/approximation';
import { PiPolynomial } from '../numbers/pi-polynomial';

/** The value coefficient·√radicand. */
interface StandardValue {
  coefficient: PiPolynomial;
  radicand: 1 | 2 | 3;
}

function createStandardValue(numerator: number, radicand: 1 | 2 | 3, denominator: number): StandardValue {
  return { coefficient: PiPolynomial.fromRatio(numerator, denominator), radicand };
}

const ZERO = createStandardValue(0, 1, 1);
const HALF = createStandardValue(1, 1, 2);
const ONE = createStandardValue(1, 1, 1);
const TWO = createStandardValue(2, 1, 1);
const SQRT2 = createStandardValue(1, 2, 1);
const SQRT3 = createStandardValue(1, 3, 1);
const SQRT2_OVER_2 = createStandardValue(1, 2, 2);
const SQRT3_OVER_2 = createStandardValue(1, 3, 2);
const SQRT3_OVER_3 = createStandardValue(1, 3, 3);
const TWO_SQRT3_OVER_3 = createStandardValue(2, 3, 3);

/** The values by reference angle in degrees; null is a pole. */
const FIRST_QUADRANT_VALUES: Record<FunctionName, Partial<Record<number, StandardValue | null>>> = {
  sin: { 0: ZERO, 30: HALF, 45: SQRT2_OVER_2, 60: SQRT3_OVER_2, 90: ONE },
  cos: { 0: ONE, 30: SQRT3_OVER_2, 45: SQRT2_OVER_2, 60: HALF, 90: ZERO },
  tan: { 0: ZERO, 30: SQRT3_OVER_3, 45: ONE, 60: SQRT3, 90: null },
  csc: { 0: null, 30: TWO, 45: SQRT2, 60: TWO_SQRT3_OVER_3, 90: ONE },
  sec: { 0: ONE, 30: TWO_SQRT3_OVER_3, 45: SQRT2, 60: TWO, 90: null },
  cot: { 0: null, 30: SQRT3, 45: ONE, 60: SQRT3_OVER_3, 90: ZERO },
};

export function getReferenceDegrees(degrees: number): number {
  return 90 - Math.abs(90 - (Math.abs(degrees) % 180));
}

/** Returns fn at a multiple of 30° or 45°, or null at a pole. */
export function getStandardValue(fn: FunctionName, degrees: number): StandardValue | null {
  const reducedDegrees = ((degrees % 360) + 360) % 360;
  const value = FIRST_QUADRANT_VALUES[fn][getReferenceDegrees(degrees)];
  if (value === undefined)
    throw new RangeError(`degrees must be a multiple of 30 or 45, received ${degrees}`);
  const sineSign = reducedDegrees > 180 ? -1 : 1;
  const cosineSign = reducedDegrees > 90 && reducedDegrees < 270 ? -1 : 1;
  if (value === null || computeRatio(fn, sineSign, cosineSign) > 0) return value;
  return { coefficient: value.coefficient.negate(), radicand: value.radicand };
}

/** Builds coefficient·√radicand + constant. */
function buildRadicalSum({ coefficient, radicand }: StandardValue, constant: PiPolynomial): Expression {
  const radical = buildRadical(buildInteger(radicand));
  const radicalTerms = coefficient.terms.map((term) => buildTerm(term, { radical }));
  return buildOrderedSum(radicalTerms.concat(listTermExpressions(constant)));
}

/** Returns a·value + d. */
export function transformStandardValue(
  value: StandardValue,
  a: PiPolynomial,
  d: PiPolynomial,
): DisplayNumber {
  const { radicand } = value;
  const coefficient = a.multiply(value.coefficient);
  if (radicand === 1) return createDisplayNumber(coefficient.add(d));
  const approximation = approximateSum(
    [coefficient.toNumber() * Math.sqrt(radicand), d.toNumber()],
    (PreciseDecimal) =>
      PreciseDecimal.sqrt(radicand).times(coefficient.toDecimalString()).plus(d.toDecimalString()),
  );
  return createIrrationalDisplayNumber(buildRadicalSum({ coefficient, radicand }, d), approximation);
}

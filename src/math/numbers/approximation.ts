import { Decimal } from 'decimal.js';

import type { PiPolynomial } from './pi-polynomial';

export interface Approximation {
  /** Within a relative 10⁻¹⁰ of the true value. */
  value: number;
  /** The double whose shortest decimal notation is the correctly rounded true value. */
  rounded: number;
}

/** Evaluates a number with the given decimal.js constructor, which determines the precision. */
export type PreciseEvaluator = (PreciseDecimal: Decimal.Constructor) => Decimal;

/** Bounds the relative error of a term computed in a few double operations (about 22 ulp). */
const DOUBLE_RELATIVE_ERROR = 5e-15;
const MAX_RELATIVE_ERROR = 1e-10;

const MediumPrecisionDecimal = Decimal.clone({ precision: 40 });
const MEDIUM_PRECISION_RELATIVE_ERROR = 1e-36;
/** Resolves cos(θ) − 1 at θ = 10⁻¹⁰⁰, about the smallest angle that the inputs can produce. */
const HighPrecisionDecimal = Decimal.clone({ precision: 230 });

function getSignificantDigitCount(value: number): number {
  return Math.abs(value) < 1 ? 6 : 7;
}

/** Rounds half away from zero to 6 significant digits below 1, and to 7 from 1 upward. */
export function roundDecimal(value: Decimal.Value): number {
  const decimal = new Decimal(value);
  const digitCount = getSignificantDigitCount(decimal.toNumber());
  return decimal.toSignificantDigits(digitCount, Decimal.ROUND_HALF_UP).toNumber();
}

function approximatePrecisely(termMagnitude: number, evaluatePrecisely: PreciseEvaluator): Approximation {
  const estimate = evaluatePrecisely(MediumPrecisionDecimal);
  const errorBound = termMagnitude * MEDIUM_PRECISION_RELATIVE_ERROR;
  const isDecided =
    estimate.abs().times(MAX_RELATIVE_ERROR).gte(errorBound) &&
    roundDecimal(estimate.minus(errorBound)) === roundDecimal(estimate.plus(errorBound));
  const value = isDecided ? estimate : evaluatePrecisely(HighPrecisionDecimal);
  return { value: value.toNumber(), rounded: roundDecimal(value) };
}

function addTerms(terms: number[]): { value: number; termMagnitude: number } {
  let value = 0;
  let termMagnitude = 0;
  for (const term of terms) {
    value += term;
    termMagnitude += Math.abs(term);
  }
  return { value, termMagnitude };
}

/**
 * Approximates a sum of accurate doubles. `evaluatePrecisely` computes the same sum, and is called only if
 * the terms cancel or the sum is within its error bound of a rounding boundary.
 */
export function approximateSum(terms: number[], evaluatePrecisely: PreciseEvaluator): Approximation {
  const { value, termMagnitude } = addTerms(terms);
  const errorBound = termMagnitude * DOUBLE_RELATIVE_ERROR;
  const digitCount = getSignificantDigitCount(value);
  const lowerDigits = (value - errorBound).toPrecision(digitCount);
  const upperDigits = (value + errorBound).toPrecision(digitCount);
  const isDecided = Math.abs(value) * MAX_RELATIVE_ERROR >= errorBound && lowerDigits === upperDigits;
  return isDecided
    ? { value, rounded: Number(lowerDigits) }
    : approximatePrecisely(termMagnitude, evaluatePrecisely);
}

export function approximateExact(value: PiPolynomial): Approximation {
  return approximateSum([value.toNumber()], (PreciseDecimal) => new PreciseDecimal(value.toDecimalString()));
}

/** Returns the sign of a sum. The parameters are those of `approximateSum`. */
export function computeSumSign(terms: number[], evaluatePrecisely: PreciseEvaluator): number {
  const { value, termMagnitude } = addTerms(terms);
  const isDecided = Math.abs(value) >= termMagnitude * DOUBLE_RELATIVE_ERROR;
  return Math.sign(isDecided ? value : approximatePrecisely(termMagnitude, evaluatePrecisely).value);
}

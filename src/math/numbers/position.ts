import { approximateSum, type Approximation, type PreciseEvaluator } from './approximation';
import type { PiPolynomial } from './pi-polynomial';

/** A multiple of an inverse trigonometric value, which no `PiPolynomial` equals. */
export interface InverseTerm {
  value: number;
  evaluatePrecisely: PreciseEvaluator;
}

/** The x coordinate exactPart + inverseTerm. Only a zero at a non-standard angle has an inverse term. */
export interface Position {
  exactPart: PiPolynomial;
  /** At most an eighth of a turn of the angle, so it is smaller than the period. */
  inverseTerm: InverseTerm | null;
}

export function translatePosition({ exactPart, inverseTerm }: Position, distance: PiPolynomial): Position {
  return { exactPart: exactPart.add(distance), inverseTerm };
}

/** Returns position − center for plotting. The error does not depend on the magnitude of `center`. */
export function getPositionOffset({ exactPart, inverseTerm }: Position, center: PiPolynomial): number {
  return exactPart.subtract(center).toNumber() + (inverseTerm?.value ?? 0);
}

export function approximatePosition({ exactPart, inverseTerm }: Position): Approximation {
  return approximateSum(exactPart.toNumber(), inverseTerm?.value ?? 0, (PreciseDecimal) =>
    PreciseDecimal.add(exactPart.toDecimalString(), inverseTerm?.evaluatePrecisely(PreciseDecimal) ?? 0),
  );
}

/**
 * Orders two notable points of one function. Their exact parts are equal or at least an eighth of a turn
 * apart, so the difference of the inverse terms in doubles decides correctly.
 */
export function comparePositions(left: Position, right: Position): number {
  return getPositionOffset(left, right.exactPart) - (right.inverseTerm?.value ?? 0);
}

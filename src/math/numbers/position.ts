import type { Decimal } from 'decimal.js';

import { approximateSum, type Approximation, computeSumSign, type PreciseEvaluator } from './approximation';
import type { PiPolynomial } from './pi-polynomial';
import type { Expression } from '../expression/expression';

/** An acute angle that no `PiPolynomial` equals, such as arcsin(1/3). */
export interface InverseAngle {
  call: Expression;
  value: number;
  evaluatePrecisely: PreciseEvaluator;
}

/** An x coordinate or angle: exactPart + coefficient·angle. Only a non-standard zero has an inverse term. */
export interface Position {
  exactPart: PiPolynomial;
  inverseTerm: { coefficient: PiPolynomial; angle: InverseAngle } | null;
}

function getInverseValue({ inverseTerm }: Position): number {
  return inverseTerm ? inverseTerm.coefficient.toNumber() * inverseTerm.angle.value : 0;
}

function getPreciseInverseValue({ inverseTerm }: Position, PreciseDecimal: Decimal.Constructor): Decimal {
  if (!inverseTerm) return new PreciseDecimal(0);
  return inverseTerm.angle.evaluatePrecisely(PreciseDecimal).times(inverseTerm.coefficient.toDecimalString());
}

export function createExactPosition(exactPart: PiPolynomial): Position {
  return { exactPart, inverseTerm: null };
}

export function translatePosition({ exactPart, inverseTerm }: Position, distance: PiPolynomial): Position {
  return { exactPart: exactPart.add(distance), inverseTerm };
}

/** `divisor` must have exactly one term. */
export function dividePosition({ exactPart, inverseTerm }: Position, divisor: PiPolynomial): Position {
  return {
    exactPart: exactPart.divide(divisor),
    inverseTerm: inverseTerm && {
      coefficient: inverseTerm.coefficient.divide(divisor),
      angle: inverseTerm.angle,
    },
  };
}

/** Returns position − center for plotting. The error does not depend on the magnitude of `center`. */
export function getPositionOffset(position: Position, center: PiPolynomial): number {
  return position.exactPart.subtract(center).toNumber() + getInverseValue(position);
}

export function approximatePosition(position: Position): Approximation {
  return approximateSum([position.exactPart.toNumber(), getInverseValue(position)], (PreciseDecimal) =>
    getPreciseInverseValue(position, PreciseDecimal).plus(position.exactPart.toDecimalString()),
  );
}

/** Returns the sign of left − right. */
export function comparePositions(left: Position, right: Position): number {
  const exactDifference = left.exactPart.subtract(right.exactPart);
  const terms = [exactDifference.toNumber(), getInverseValue(left), -getInverseValue(right)];
  return computeSumSign(terms, (PreciseDecimal) =>
    getPreciseInverseValue(left, PreciseDecimal)
      .minus(getPreciseInverseValue(right, PreciseDecimal))
      .plus(exactDifference.toDecimalString()),
  );
}

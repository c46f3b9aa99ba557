import type { Decimal } from 'decimal.js';

import { FUNCTION_TABLE, type FunctionName } from './function-table';
import { getStandardValue } from './standard-values';
import { buildCall } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { buildExact } from '../expression/number-builders';
import { type AngleUnit, convertDegrees, HALF_TURN } from '../numbers/angle-unit';
import { PiPolynomial } from '../numbers/pi-polynomial';
import { createExactPosition, type InverseAngle, type Position } from '../numbers/position';

const ACUTE_STANDARD_DEGREES = [30, 45, 60];

/** Returns the argument of the inverse function that solves fn(α) = `magnitude`. */
export function getInverseArgument(fn: FunctionName, magnitude: PiPolynomial): PiPolynomial {
  return FUNCTION_TABLE[fn].reciprocalOf ? PiPolynomial.ONE.divide(magnitude) : magnitude;
}

/** Builds the inverse call that gives the acute angle with fn(α) = `magnitude`. */
export function buildInverseCall(fn: FunctionName, magnitude: PiPolynomial): Expression {
  return buildCall(FUNCTION_TABLE[fn].inverse, buildExact(getInverseArgument(fn, magnitude)));
}

/** Returns the squared legs of a right triangle with the angle α. They are exact, so 1 − v² loses no digits. */
function getSquaredLegs(
  fn: FunctionName,
  magnitude: PiPolynomial,
): Record<'opposite' | 'adjacent', PiPolynomial> {
  const argument = getInverseArgument(fn, magnitude);
  const square = argument.multiply(argument);
  switch (FUNCTION_TABLE[fn].inverse) {
    case 'arcsin':
      return { opposite: square, adjacent: PiPolynomial.ONE.subtract(square) };
    case 'arccos':
      return { opposite: PiPolynomial.ONE.subtract(square), adjacent: square };
    case 'arctan':
      return { opposite: square, adjacent: PiPolynomial.ONE };
  }
}

function createInverseAngle(fn: FunctionName, magnitude: PiPolynomial, angleUnit: AngleUnit): InverseAngle {
  const { opposite, adjacent } = getSquaredLegs(fn, magnitude);
  const unitsPerRadian = HALF_TURN[angleUnit].divide(PiPolynomial.PI);
  // A precise arctangent takes milliseconds, and every zero of the function shares it.
  const preciseValues = new Map<number, Decimal>();

  function evaluatePrecisely(PreciseDecimal: Decimal.Constructor): Decimal {
    const cachedValue = preciseValues.get(PreciseDecimal.precision);
    if (cachedValue) return cachedValue;
    const tangent = PreciseDecimal.div(opposite.toDecimalString(), adjacent.toDecimalString()).sqrt();
    const value = tangent.atan().times(unitsPerRadian.toDecimalString());
    preciseValues.set(PreciseDecimal.precision, value);
    return value;
  }

  return {
    call: buildInverseCall(fn, magnitude),
    value: Math.atan(Math.sqrt(opposite.toNumber() / adjacent.toNumber())) * unitsPerRadian.toNumber(),
    evaluatePrecisely,
  };
}

/** Returns the acute angle α with fn(α) = `magnitude`, which must be a single term for which one exists. */
export function findAcuteAngle(fn: FunctionName, magnitude: PiPolynomial, angleUnit: AngleUnit): Position {
  const standardDegrees = ACUTE_STANDARD_DEGREES.find((degrees) => {
    const value = getStandardValue(fn, degrees);
    return value?.radicand === 1 && value.coefficient.equals(magnitude);
  });
  if (standardDegrees !== undefined) return createExactPosition(convertDegrees(standardDegrees, angleUnit));
  return {
    exactPart: PiPolynomial.ZERO,
    inverseTerm: { coefficient: PiPolynomial.ONE, angle: createInverseAngle(fn, magnitude, angleUnit) },
  };
}

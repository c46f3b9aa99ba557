import { FUNCTION_TABLE, type FunctionName } from './function-table';
import type { Notation } from '../expression/number-builders';
import { type AngleUnit, FULL_TURN, HALF_TURN } from '../numbers/angle-unit';
import { PiPolynomial } from '../numbers/pi-polynomial';

export const SHIFT_FORMS = ['expanded', 'factored'] as const;

/** The angle is b·x + c in the expanded form and b·(x + c) in the factored form. */
export type ShiftForm = (typeof SHIFT_FORMS)[number];

export type ParameterName = 'a' | 'b' | 'c' | 'd';

/** f(x) = a·fn(θ) + d. Each parameter has at most one term, a and b are not 0, and x, c and θ are in `angleUnit`. */
export interface TrigFunction {
  fn: FunctionName;
  a: PiPolynomial;
  b: PiPolynomial;
  c: PiPolynomial;
  d: PiPolynomial;
  shiftForm: ShiftForm;
  angleUnit: AngleUnit;
  /** How each parameter was entered, so that 2.5 is not printed as 5/2. */
  notations: Record<ParameterName, Notation>;
}

/** Returns f(x) = fn(x). */
export function createBaseFunction(fn: FunctionName, angleUnit: AngleUnit): TrigFunction {
  return {
    fn,
    a: PiPolynomial.ONE,
    b: PiPolynomial.ONE,
    c: PiPolynomial.ZERO,
    d: PiPolynomial.ZERO,
    shiftForm: 'expanded',
    angleUnit,
    notations: { a: 'fraction', b: 'fraction', c: 'fraction', d: 'fraction' },
  };
}

export function hasShift({ c, d }: TrigFunction): boolean {
  return !c.isZero() || !d.isZero();
}

/** Returns the period of fn itself, in the function's angle unit. */
export function getBasePeriod({ fn, angleUnit }: TrigFunction): PiPolynomial {
  return FUNCTION_TABLE[fn].periodDegrees === 360 ? FULL_TURN[angleUnit] : HALF_TURN[angleUnit];
}

export function getPeriod(trigFunction: TrigFunction): PiPolynomial {
  return getBasePeriod(trigFunction).divide(trigFunction.b.abs());
}

/** Returns the angle at x = 0: c in the expanded form and b·c in the factored form. */
export function getPhaseAngle({ b, c, shiftForm }: TrigFunction): PiPolynomial {
  return shiftForm === 'factored' ? b.multiply(c) : c;
}

export function getAngleAtX(trigFunction: TrigFunction, x: PiPolynomial): PiPolynomial {
  return x.multiply(trigFunction.b).add(getPhaseAngle(trigFunction));
}

export function getXAtAngle(trigFunction: TrigFunction, angle: PiPolynomial): PiPolynomial {
  return angle.subtract(getPhaseAngle(trigFunction)).divide(trigFunction.b);
}

/** Returns the x at which the angle is 0. A positive value is a shift to the right. */
export function getPhaseShift(trigFunction: TrigFunction): PiPolynomial {
  return getXAtAngle(trigFunction, PiPolynomial.ZERO);
}

import { FUNCTION_TABLE } from '../functions/function-table';
import { createBaseFunction, hasShift, type TrigFunction } from '../functions/trig-function';
import { PiPolynomial } from '../numbers/pi-polynomial';

/** Returns fn(x), or null if that is `trigFunction` itself. */
export function getUnscaledFunction(trigFunction: TrigFunction): TrigFunction | null {
  const { fn, a, b, angleUnit } = trigFunction;
  const isUnscaled = a.equals(PiPolynomial.ONE) && b.equals(PiPolynomial.ONE) && !hasShift(trigFunction);
  return isUnscaled ? null : createBaseFunction(fn, angleUnit);
}

/** Returns the sin, cos or tan with the parameters of a csc, sec or cot, and null for other functions. */
export function getReciprocalFunction(trigFunction: TrigFunction): TrigFunction | null {
  const { reciprocalOf } = FUNCTION_TABLE[trigFunction.fn];
  return reciprocalOf && { ...trigFunction, fn: reciprocalOf };
}

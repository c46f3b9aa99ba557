import { createDisplayNumber, type DisplayNumber } from '../expression/display-number';
import { deriveNotation } from '../expression/number-builders';
import type { TrigFunction } from '../functions/trig-function';
import type { PiPolynomial } from '../numbers/pi-polynomial';

/** Creates the display forms of an x coordinate derived from the phase shift, in the notation of c. */
export function createDisplayX({ angleUnit, notations }: TrigFunction, x: PiPolynomial): DisplayNumber {
  return createDisplayNumber(x, angleUnit, deriveNotation(x, [notations.c]));
}

/** Creates the display forms of a y coordinate derived from a and d, in their notation. */
export function createDisplayY({ notations }: TrigFunction, y: PiPolynomial): DisplayNumber {
  return createDisplayNumber(y, 'radians', deriveNotation(y, [notations.a, notations.d]));
}

import { formatPlainText } from '@/math/expression/format-plain-text';
import { buildExact } from '@/math/expression/number-builders';
import { getPeriod } from '@/math/functions/trig-function';
import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { validateField } from '@/math/input/validate-field';
import { PiPolynomial } from '@/math/numbers/pi-polynomial';

import { type ExploreState } from './explore-state';

/** Enough for a rounded pole near the origin to be within the pole tolerance. */
const ROUNDED_DIGIT_COUNT = 15;
/** The largest acceptable rounding error of x, in periods. */
const MAX_ROUNDING_ERROR = 1e-8;

/**
 * Returns the form for the current function and point, or null if the x field cannot hold the point.
 * An x outside the input grammar, such as π/4 − 1/2, is rounded. An unmoved point keeps the mode and its text.
 */
export function createCalculationInputs({
  inputs,
  start,
  trigFunction,
  trace,
}: ExploreState): CalculatorInputs | null {
  if (trace.x.equals(start.x)) return inputs;
  const roundedX = PiPolynomial.fromNumber(Number(trace.x.toNumber().toPrecision(ROUNDED_DIGIT_COUNT)));
  const roundingError = Math.abs(roundedX.subtract(trace.x).divide(getPeriod(trigFunction)).toNumber());
  const candidates = [buildExact(trace.x, trace.notation)];
  if (roundingError <= MAX_ROUNDING_ERROR) candidates.push(buildExact(roundedX, 'decimal'));
  const xText = candidates
    .map(formatPlainText)
    .find((text) => validateField('x', text, inputs.angleUnit).isValid);
  return xText === undefined ? null : { ...inputs, mode: 'x', xText };
}

import type { DisplaySet } from './solution';
import { type DisplayNumber, getPrimaryForm, isDecimalRedundant } from '../expression/display-number';
import type { Expression } from '../expression/expression';

/** Applies `buildSet` to the exact bounds and to the decimal bounds. */
export function createDisplaySet(
  lower: DisplayNumber,
  upper: DisplayNumber,
  buildSet: (lower: Expression, upper: Expression) => Expression,
): DisplaySet {
  const hasDistinctDecimal = !isDecimalRedundant(lower) || !isDecimalRedundant(upper);
  return {
    exact: buildSet(getPrimaryForm(lower), getPrimaryForm(upper)),
    decimal: hasDistinctDecimal ? buildSet(lower.decimal, upper.decimal) : null,
    isDecimalExact: lower.isDecimalExact && upper.isDecimalExact,
  };
}

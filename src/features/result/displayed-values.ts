import { buildRelation } from '@/math/expression/builders';
import { type RelationLink } from '@/math/expression/expression';
import { type DisplaySet, type Solution, type UsedValue } from '@/math/solution/solution';

/** Returns the used values. A decimal x near a multiple of π gains that form: `x = 0.7853981634 ≈ π/4`. */
export function listDisplayedValues({ usedValues, result }: Solution): UsedValue[] {
  const piForm = result.mode === 'x' ? result.displayX.piForm : null;
  if (!piForm || piForm.isExact) return usedValues;
  return usedValues.map((usedValue) =>
    usedValue.field === 'x'
      ? { ...usedValue, equation: buildRelation(usedValue.equation, '≈', piForm.expression) }
      : usedValue,
  );
}

/** Returns the decimal form that follows the exact form of a set, unless it would repeat it. */
export function listSetLinks({ decimal, isDecimalExact }: DisplaySet): RelationLink[] {
  return decimal ? [{ operator: isDecimalExact ? '=' : '≈', operand: decimal }] : [];
}

import { buildCall, buildEquation } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { SYMBOLS } from '../../expression/symbols';
import { FUNCTION_TABLE, type FunctionName, type TriangleSide } from '../../functions/function-table';

/** Builds fn as a quotient of sine, cosine and 1, or returns null for sin and cos themselves. */
export function buildQuotient(
  fn: FunctionName,
  buildCoordinate: (name: 'sin' | 'cos') => Expression,
): Expression | null {
  const { numerator, denominator } = FUNCTION_TABLE[fn];
  if (denominator === 'radius') return null;
  const sides: Record<TriangleSide, Expression> = {
    sine: buildCoordinate('sin'),
    cosine: buildCoordinate('cos'),
    radius: SYMBOLS.one,
  };
  return { kind: 'fraction', numerator: sides[numerator], denominator: sides[denominator] };
}

export function buildQuotientRule(fn: FunctionName): Expression | null {
  const quotient = buildQuotient(fn, (name) => buildCall(name, SYMBOLS.theta));
  return quotient && buildEquation(buildCall(fn, SYMBOLS.theta), quotient);
}

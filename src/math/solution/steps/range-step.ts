import type { Step } from './step';
import {
  buildAbsolute,
  buildCall,
  buildHighlight,
  buildMultiple,
  buildNegation,
  buildRelation,
  buildRelationChain,
  buildSum,
} from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { buildExact } from '../../expression/number-builders';
import { SYMBOLS } from '../../expression/symbols';
import { F_OF_X } from '../../functions/function-expression';
import { FUNCTION_TABLE } from '../../functions/function-table';
import { PiPolynomial } from '../../numbers/pi-polynomial';
import type { SolutionContext } from '../solution-context';

/** Builds center − radius ≤ value ≤ center + radius. */
function buildUpperDistanceBound(value: Expression, center: Expression, radius: Expression): Expression {
  return buildRelationChain(buildSum(center, buildNegation(radius)), [
    { operator: '≤', operand: value },
    { operator: '≤', operand: buildSum(center, radius) },
  ]);
}

/** Builds |value − center| ≥ radius. */
function buildLowerDistanceBound(value: Expression, center: Expression, radius: Expression): Expression {
  const difference = buildSum(value, buildMultiple(buildNegation(SYMBOLS.one), center));
  return buildRelation(buildAbsolute(difference), '≥', radius);
}

export function createRangeStep({ trigFunction, printed, argument, quantities }: SolutionContext): Step {
  const { fn, a, d, notations } = trigFunction;
  const { range } = FUNCTION_TABLE[fn];
  const membership = buildRelation(F_OF_X, '∈', buildHighlight(quantities.range.exact));
  if (range === 'reals')
    return { ruleId: 'findFullRange', rule: null, lines: [membership], textValues: { fn } };

  const buildBound = range === 'bounded' ? buildUpperDistanceBound : buildLowerDistanceBound;
  const call = buildCall(fn, argument);
  const amplitude = buildExact(a.abs(), notations.a);
  const lines = [buildBound(call, SYMBOLS.zero, SYMBOLS.one)];
  if (!a.equals(PiPolynomial.ONE))
    lines.push(buildBound(buildMultiple(printed.a, call), SYMBOLS.zero, amplitude));
  if (!d.isZero()) lines.push(buildBound(F_OF_X, printed.d, amplitude));
  return {
    ruleId: range === 'bounded' ? 'findBoundedRange' : 'findSplitRange',
    rule: buildBound(F_OF_X, d.isZero() ? SYMBOLS.zero : SYMBOLS.d, buildAbsolute(SYMBOLS.a)),
    lines: [...lines, membership],
    textValues: { fn },
  };
}

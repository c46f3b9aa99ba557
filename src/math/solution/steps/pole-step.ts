import { buildExactDerivation } from './derivation';
import type { PointContext } from './point-context';
import { buildQuotientRule } from './quotient-identity';
import type { Step } from './step';
import {
  buildAbsolute,
  buildCall,
  buildHighlight,
  buildInteger,
  buildPower,
  buildRelationChain,
} from '../../expression/builders';
import { SYMBOLS } from '../../expression/symbols';
import { reduceAngle } from '../../functions/angle-reduction';
import { computeBaseValue, POLE_TOLERANCE_EXPONENT } from '../../functions/evaluate-function';
import { getDenominatorFunction } from '../../functions/function-table';

export function createPoleStep(
  { trigFunction, reduction, reducedAngle }: PointContext,
  isExact: boolean,
): Step {
  const denominatorFn = getDenominatorFunction(trigFunction.fn);
  const denominator = buildCall(denominatorFn, reducedAngle.label);
  const rule = buildQuotientRule(trigFunction.fn);
  if (isExact) {
    const lines = [buildExactDerivation(denominator, null, SYMBOLS.zero)];
    return { ruleId: 'detectPole', rule, lines, textValues: { fn: denominatorFn } };
  }
  const magnitude = computeBaseValue(
    trigFunction,
    denominatorFn,
    reduceAngle(reduction.referenceAngle, trigFunction.angleUnit),
  );
  const bound = buildRelationChain(buildAbsolute(denominator), [
    { operator: '≈', operand: buildHighlight(magnitude.decimal) },
    { operator: '≤', operand: buildPower(buildInteger(10), POLE_TOLERANCE_EXPONENT) },
  ]);
  return { ruleId: 'detectNearPole', rule, lines: [bound] };
}

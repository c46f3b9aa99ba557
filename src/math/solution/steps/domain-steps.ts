import { buildCall, buildHighlight, buildRelation } from '../../expression/builders';
import { SYMBOLS } from '../../expression/symbols';
import { getDenominatorFunction } from '../../functions/function-table';
import { buildFamilyTerm } from '../display-family';
import type { SolutionContext } from '../solution-context';
import { buildExactDerivation } from './derivation';
import { deriveFamily } from './family-derivation';
import type { Step } from './step';

export function createDomainStep(context: SolutionContext): Step {
  const { fn } = context.trigFunction;
  const { poles } = context.analysis;
  if (!poles) {
    const membership = buildRelation(SYMBOLS.x, '∈', buildHighlight(SYMBOLS.reals));
    return { ruleId: 'findFullDomain', rule: null, lines: [membership], textValues: { fn } };
  }
  const denominatorFn = getDenominatorFunction(fn);
  const { rule, lines, noteIds } = deriveFamily(context, poles, '≠');
  return {
    ruleId: 'findRestrictedDomain',
    rule,
    lines: [buildRelation(buildCall(denominatorFn, context.argument), '≠', SYMBOLS.zero), ...lines],
    textValues: { fn: denominatorFn },
    noteIds,
  };
}

export function createPoleFamilyStep({ trigFunction, analysis }: SolutionContext): Step | null {
  if (!analysis.poles) return null;
  const family = buildFamilyTerm(analysis.poles.normalized, trigFunction.angleUnit);
  return {
    ruleId: 'findPoles',
    rule: buildRelation(buildCall(getDenominatorFunction(trigFunction.fn), SYMBOLS.theta), '=', SYMBOLS.zero),
    lines: [buildExactDerivation(SYMBOLS.x, null, family)],
  };
}

import { buildCall, buildEquation, buildInteger } from '../../expression/builders';
import { buildOutput, F_OF_X } from '../../functions/function-expression';
import type { ExtremumKind } from '../extrema';
import type { SolutionContext } from '../solution-context';
import { buildValueDerivation } from './derivation';
import { deriveFamily } from './family-derivation';
import type { Step, StepRuleId } from './step';

const RULE_IDS: Record<ExtremumKind, Record<'global' | 'local', StepRuleId>> = {
  maximum: { global: 'findMaxima', local: 'findLocalMaxima' },
  minimum: { global: 'findMinima', local: 'findLocalMinima' },
};

export function createExtremumStep(context: SolutionContext, kind: ExtremumKind): Step | null {
  const { trigFunction, printed, argument } = context;
  const solved = context.analysis[kind];
  const extremum = context.quantities[kind];
  if (!solved || !extremum) return null;
  const baseValue = buildInteger(solved.baseValue);
  const { rule, lines, noteIds } = deriveFamily(context, solved.family);
  return {
    ruleId: RULE_IDS[kind][extremum.isLocal ? 'local' : 'global'],
    rule,
    lines: [
      buildEquation(buildCall(trigFunction.fn, argument), baseValue),
      ...lines,
      buildValueDerivation(F_OF_X, buildOutput(printed, baseValue), extremum.value),
    ],
    textValues: { fn: trigFunction.fn, formula: baseValue },
    noteIds: trigFunction.a.getSign() < 0 ? ['negativeFactor', ...noteIds] : noteIds,
  };
}

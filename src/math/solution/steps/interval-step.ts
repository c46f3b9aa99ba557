import type { Step } from './step';
import {
  buildEquation,
  buildHighlight,
  buildInteger,
  buildInterval,
  buildMultiple,
  buildSum,
} from '../../expression/builders';
import { getPrimaryForm } from '../../expression/display-number';
import type { Expression } from '../../expression/expression';
import { SYMBOLS } from '../../expression/symbols';
import type { PeriodResult } from '../solution';
import type { SolutionContext } from '../solution-context';

function buildPeriodInterval(startIndex: Expression, endIndex: Expression, period: Expression): Expression {
  return buildInterval(buildMultiple(startIndex, period), buildMultiple(endIndex, period), '[)');
}

export function createIntervalStep(
  { quantities }: SolutionContext,
  { n, displayInterval }: PeriodResult,
): Step {
  const substitution = buildPeriodInterval(
    buildInteger(n),
    buildInteger(n + 1),
    getPrimaryForm(quantities.period),
  );
  return {
    ruleId: 'findInterval',
    rule: buildPeriodInterval(SYMBOLS.n, buildSum(SYMBOLS.n, SYMBOLS.one), SYMBOLS.period),
    lines: [buildEquation(substitution, buildHighlight(displayInterval.exact))],
    textValues: { formula: buildEquation(SYMBOLS.n, buildInteger(n)) },
  };
}

import {
  buildEquation,
  buildHighlight,
  buildInteger,
  buildInterval,
  buildList,
  buildMultiple,
  buildRelationChain,
  buildSum,
} from '../../expression/builders';
import { getPrimaryForm } from '../../expression/display-number';
import type { Expression } from '../../expression/expression';
import { buildAngle } from '../../expression/number-builders';
import { SYMBOLS } from '../../expression/symbols';
import type { AngleUnit } from '../../numbers/angle-unit';
import { buildFamilyTerm, buildPosition } from '../display-family';
import { listFamilyMembers, type PeriodicFamily, type SolvedFamily } from '../periodic-family';
import type { Interval, PeriodResult } from '../solution';
import type { SolutionContext } from '../solution-context';
import type { Step, StepRuleId } from './step';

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

function listSelectionLines(family: PeriodicFamily, interval: Interval, angleUnit: AngleUnit): Expression[] {
  const members = listFamilyMembers(family, interval);
  const indices = members.map(({ index }) => buildInteger(index));
  const positions = members.map(({ position }) => buildHighlight(buildPosition(position, angleUnit)));
  return [
    buildRelationChain(buildAngle(interval.start, angleUnit), [
      { operator: '≤', operand: buildFamilyTerm(family, angleUnit) },
      { operator: '<', operand: buildAngle(interval.end, angleUnit) },
    ]),
    buildEquation(SYMBOLS.k, buildList(...indices)),
    buildEquation(SYMBOLS.x, buildList(...positions)),
  ];
}

/** Lists the steps that select the members of each family in period n; null where there is no family. */
export function listSelectionSteps(
  { trigFunction, analysis }: SolutionContext,
  { interval }: PeriodResult,
): (Step | null)[] {
  const { zeros, maximum, minimum, poles } = analysis;

  function createSelectionStep(ruleId: StepRuleId, families: SolvedFamily[]): Step {
    const lines = families.flatMap(({ normalized }) =>
      listSelectionLines(normalized, interval, trigFunction.angleUnit),
    );
    return { ruleId, rule: null, lines };
  }

  return [
    zeros.kind === 'none' ? null : createSelectionStep('selectZeros', zeros.families),
    maximum && createSelectionStep('selectMaxima', [maximum.family]),
    minimum && createSelectionStep('selectMinima', [minimum.family]),
    poles && createSelectionStep('selectPoles', [poles]),
  ];
}

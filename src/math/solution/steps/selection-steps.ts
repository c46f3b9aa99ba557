import type { Step, StepRuleId } from './step';
import {
  buildEquation,
  buildHighlight,
  buildInteger,
  buildList,
  buildRelationChain,
} from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { hasSamePlainText } from '../../expression/format-plain-text';
import { buildAngle, buildExact } from '../../expression/number-builders';
import { SYMBOLS } from '../../expression/symbols';
import type { AngleUnit } from '../../numbers/angle-unit';
import { buildFamilyTerm, buildPosition } from '../display-family';
import { listFamilyMembers, type PeriodicFamily, type SolvedFamily } from '../periodic-family';
import type { Interval, PeriodResult } from '../solution';
import type { SolutionContext } from '../solution-context';

/** Builds start ≤ value < end. */
function buildHalfOpenBounds(start: Expression, value: Expression, end: Expression): Expression {
  return buildRelationChain(start, [
    { operator: '≤', operand: value },
    { operator: '<', operand: end },
  ]);
}

/** Solves start ≤ offset + k·spacing < end for k. Returns null if the bounds of k are irrational. */
function buildIndexBounds({ offset, spacing }: PeriodicFamily, { start, end }: Interval): Expression | null {
  const lowerBound = start.subtract(offset.exactPart).divide(spacing);
  const upperBound = end.subtract(offset.exactPart).divide(spacing);
  if (offset.inverseTerm || !lowerBound.isRational()) return null;
  return buildHalfOpenBounds(buildExact(lowerBound, 'decimal'), SYMBOLS.k, buildExact(upperBound, 'decimal'));
}

function listSelectionLines(family: PeriodicFamily, interval: Interval, angleUnit: AngleUnit): Expression[] {
  const members = listFamilyMembers(family, interval);
  const indices = members.map(({ index }) => buildInteger(index));
  const positions = members.map(({ position }) => buildHighlight(buildPosition(position, angleUnit)));
  const condition = buildHalfOpenBounds(
    buildAngle(interval.start, angleUnit),
    buildFamilyTerm(family, angleUnit),
    buildAngle(interval.end, angleUnit),
  );
  const indexBounds = buildIndexBounds(family, interval);
  return [
    condition,
    ...(indexBounds && !hasSamePlainText(indexBounds, condition) ? [indexBounds] : []),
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

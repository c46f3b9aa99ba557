import type { StepNoteId } from './step';
import { buildHighlight, buildMultiple, buildRelation, buildShiftedValue } from '../../expression/builders';
import type { Expression, RelationOperator } from '../../expression/expression';
import { SYMBOLS } from '../../expression/symbols';
import type { TrigFunction } from '../../functions/trig-function';
import { PiPolynomial } from '../../numbers/pi-polynomial';
import { dividePosition, translatePosition } from '../../numbers/position';
import { buildFamilyTerm } from '../display-family';
import type { PeriodicFamily, SolvedFamily } from '../periodic-family';
import type { SolutionContext } from '../solution-context';

interface FamilyDerivation {
  /** The condition on θ. */
  rule: Expression;
  lines: Expression[];
  noteIds: StepNoteId[];
}

/** Lists the note that names the operations which isolate x; none if the angle is x itself. */
function listOperationNoteIds({ b, c, shiftForm }: TrigFunction): StepNoteId[] {
  const hasFactor = !b.equals(PiPolynomial.ONE);
  if (c.isZero()) return hasFactor ? ['divideByB'] : [];
  if (!hasFactor) return ['subtractC'];
  return shiftForm === 'factored' ? ['divideThenSubtract'] : ['subtractThenDivide'];
}

/** Builds the relation after the first of two operations, or returns null if fewer than two isolate x. */
function buildIntermediateRelation(
  { trigFunction, printed }: SolutionContext,
  { offset, spacing }: PeriodicFamily,
  operator: RelationOperator,
): Expression | null {
  const { b, c, shiftForm, angleUnit } = trigFunction;
  if (c.isZero() || b.equals(PiPolynomial.ONE)) return null;
  if (shiftForm === 'factored') {
    const quotients = { offset: dividePosition(offset, b), spacing: spacing.divide(b) };
    return buildRelation(
      buildShiftedValue(SYMBOLS.x, printed.c),
      operator,
      buildFamilyTerm(quotients, angleUnit),
    );
  }
  const differences = { offset: translatePosition(offset, c.negate()), spacing };
  return buildRelation(
    buildMultiple(printed.b, SYMBOLS.x),
    operator,
    buildFamilyTerm(differences, angleUnit),
  );
}

/** Solves `argument = angles` for x, and normalizes the result in a line of its own if that changes it. */
export function deriveFamily(
  context: SolutionContext,
  { angles, unnormalized, normalized }: SolvedFamily,
  operator: '=' | '≠' = '=',
): FamilyDerivation {
  const { trigFunction, argument } = context;
  const { angleUnit } = trigFunction;
  const angleTerm = buildFamilyTerm(angles, angleUnit);
  const intermediateRelation = buildIntermediateRelation(context, angles, operator);

  const lines: Expression[] = [];
  if (argument.kind !== 'variable') lines.push(buildRelation(argument, operator, angleTerm));
  if (intermediateRelation) lines.push(intermediateRelation);
  if (unnormalized) lines.push(buildRelation(SYMBOLS.x, operator, buildFamilyTerm(unnormalized, angleUnit)));
  lines.push(buildRelation(SYMBOLS.x, operator, buildHighlight(buildFamilyTerm(normalized, angleUnit))));
  return {
    rule: buildRelation(SYMBOLS.theta, operator, angleTerm),
    lines,
    noteIds: [...listOperationNoteIds(trigFunction), unnormalized ? 'normalizedFamily' : 'integerIndex'],
  };
}

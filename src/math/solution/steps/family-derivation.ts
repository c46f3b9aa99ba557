import { buildHighlight, buildRelation } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { SYMBOLS } from '../../expression/symbols';
import { buildFamilyTerm } from '../display-family';
import type { SolvedFamily } from '../periodic-family';
import type { SolutionContext } from '../solution-context';
import type { StepNoteId } from './step';

export interface FamilyDerivation {
  /** The condition on θ. */
  rule: Expression;
  lines: Expression[];
  noteIds: StepNoteId[];
}

/** Solves `argument = angles` for x, and normalizes the result in a line of its own if that changes it. */
export function deriveFamily(
  { trigFunction, argument }: SolutionContext,
  { angles, unnormalized, normalized }: SolvedFamily,
  operator: '=' | '≠' = '=',
): FamilyDerivation {
  const { angleUnit } = trigFunction;
  const angleTerm = buildFamilyTerm(angles, angleUnit);

  const lines: Expression[] = [];
  if (argument.kind !== 'variable') lines.push(buildRelation(argument, operator, angleTerm));
  if (unnormalized) lines.push(buildRelation(SYMBOLS.x, operator, buildFamilyTerm(unnormalized, angleUnit)));
  lines.push(buildRelation(SYMBOLS.x, operator, buildHighlight(buildFamilyTerm(normalized, angleUnit))));
  return {
    rule: buildRelation(SYMBOLS.theta, operator, angleTerm),
    lines,
    noteIds: unnormalized ? ['normalizedFamily'] : [],
  };
}

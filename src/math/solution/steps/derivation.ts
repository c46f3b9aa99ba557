import { buildEquation, buildHighlight, buildRelation, buildRelationChain } from '../../expression/builders';
import { type DisplayNumber, listValueLinks } from '../../expression/display-number';
import type { Expression, RelationLink, RelationOperator } from '../../expression/expression';
import { hasSamePlainText } from '../../expression/format-plain-text';

/** Highlights the operand of the first link, which is the result; later links restate it. */
function highlightFirstLink(links: RelationLink[]): RelationLink[] {
  return links.map((link, index) =>
    index === 0 ? { operator: link.operator, operand: buildHighlight(link.operand) } : link,
  );
}

/** Builds `left = substitution` followed by `resultLinks`. A substitution that repeats a result is omitted. */
export function buildDerivation(
  left: Expression,
  substitution: Expression | null,
  resultLinks: RelationLink[],
  substitutionOperator: RelationOperator = '=',
): Expression {
  const links = highlightFirstLink(resultLinks);
  if (!substitution) return buildRelationChain(left, links);
  const isRepeated = resultLinks.some((link) => hasSamePlainText(link.operand, substitution));
  return buildRelationChain(
    left,
    isRepeated ? links : [{ operator: substitutionOperator, operand: substitution }, ...links],
  );
}

/** Builds `left = substitution = exact ≈ decimal`. */
export function buildValueDerivation(
  left: Expression,
  substitution: Expression | null,
  result: DisplayNumber,
): Expression {
  return buildDerivation(left, substitution, listValueLinks(result));
}

/** Builds `left = substitution = result`. */
export function buildExactDerivation(
  left: Expression,
  substitution: Expression | null,
  result: Expression,
): Expression {
  const highlightedResult = buildHighlight(result);
  if (!substitution || hasSamePlainText(substitution, result))
    return buildRelation(left, '=', highlightedResult);
  return buildEquation(left, substitution, highlightedResult);
}

/** Builds a derivation of an intermediate result, which has a decimal only if it has no exact form. */
export function buildIntermediateDerivation(
  left: Expression,
  substitution: Expression | null,
  result: DisplayNumber,
): Expression {
  return buildDerivation(left, substitution, listValueLinks(result).slice(0, 1));
}

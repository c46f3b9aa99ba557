import type { CallName, Expression, RelationLink, RelationOperator, SumTerm } from './expression';
import { encloseOperand, removeLeadingMinus } from './parentheses';
import { SYMBOLS } from './symbols';

function isNumberLiteral(expression: Expression, digits: string): boolean {
  if (expression.kind === 'highlight') return isNumberLiteral(expression.operand, digits);
  return expression.kind === 'number' && expression.digits === digits;
}

function isNonZeroTerm(term: Expression): boolean {
  if (term.kind === 'highlight' || term.kind === 'degrees') return isNonZeroTerm(term.operand);
  return term.kind !== 'number' || term.digits !== '0';
}

export function buildInteger(value: bigint | number): Expression {
  if (value < 0) return { kind: 'negation', operand: { kind: 'number', digits: String(-value) } };
  return { kind: 'number', digits: String(value) };
}

/** A negative `operand` is not simplified: the result is −(−2). */
export function buildNegation(operand: Expression): Expression {
  return { kind: 'negation', operand: encloseOperand(operand, 'afterSign') };
}

function createSumTerm(term: Expression): SumTerm {
  const unsignedTerm = removeLeadingMinus(term);
  return { operator: unsignedTerm ? '−' : '+', operand: encloseOperand(unsignedTerm ?? term, 'afterSign') };
}

/** Omits terms that are 0, and subtracts a negative term instead of producing `+ −3`. */
export function buildSum(...terms: Expression[]): Expression {
  const nonZeroTerms = terms.filter(isNonZeroTerm);
  const first = nonZeroTerms[0] ?? terms[0] ?? SYMBOLS.zero;
  if (nonZeroTerms.length <= 1) return first;
  return { kind: 'sum', first, rest: nonZeroTerms.slice(1).map(createSumTerm) };
}

/** Builds `value + shift`. A `shift` of 0 is omitted, but a substituted `value` of 0 is kept: 0 − 1. */
export function buildShiftedValue(value: Expression, shift: Expression): Expression {
  return isNonZeroTerm(shift) ? { kind: 'sum', first: value, rest: [createSumTerm(shift)] } : value;
}

/** Builds `left·right` without simplification. */
export function buildProduct(left: Expression, right: Expression): Expression {
  const factors = [encloseOperand(left, 'firstFactor'), encloseOperand(right, 'laterFactor')];
  return { kind: 'product', notation: 'dot', factors };
}

/** Builds `coefficient·operand`, where a coefficient of 1 is omitted and −1 becomes a sign. */
export function buildMultiple(coefficient: Expression, operand: Expression): Expression {
  if (isNumberLiteral(coefficient, '1')) return operand;
  const magnitude = removeLeadingMinus(coefficient);
  if (magnitude && isNumberLiteral(magnitude, '1')) {
    return isNonZeroTerm(operand) ? buildNegation(operand) : operand;
  }
  return buildProduct(coefficient, operand);
}

/** A denominator of 1 is omitted. */
export function buildFraction(numerator: Expression, denominator: Expression): Expression {
  return isNumberLiteral(denominator, '1') ? numerator : { kind: 'fraction', numerator, denominator };
}

export function buildPower(base: Expression, exponent: number): Expression {
  return { kind: 'power', base: encloseOperand(base, 'base'), exponent };
}

export function buildRadical(radicand: Expression): Expression {
  return { kind: 'radical', radicand };
}

export function buildCall(name: CallName, argument: Expression): Expression {
  return { kind: 'call', name, argument };
}

export function buildAbsolute(operand: Expression): Expression {
  return { kind: 'absolute', operand };
}

/** The sign stays outside: −30°. */
export function buildDegrees(operand: Expression): Expression {
  if (operand.kind === 'negation') return buildNegation(buildDegrees(operand.operand));
  return { kind: 'degrees', operand: encloseOperand(operand, 'base') };
}

export function buildRelationChain(first: Expression, rest: RelationLink[]): Expression {
  return rest.length === 0 ? first : { kind: 'relation', first, rest };
}

export function buildRelation(left: Expression, operator: RelationOperator, right: Expression): Expression {
  return { kind: 'relation', first: left, rest: [{ operator, operand: right }] };
}

/** Joins all operands with `=`. */
export function buildEquation(first: Expression, ...operands: Expression[]): Expression {
  return buildRelationChain(
    first,
    operands.map((operand) => ({ operator: '=', operand })),
  );
}

export function buildInterval(
  start: Expression,
  end: Expression,
  brackets: '[]' | '[)' | '(]' | '()',
): Expression {
  return {
    kind: 'interval',
    start,
    end,
    includesStart: brackets[0] === '[',
    includesEnd: brackets[1] === ']',
  };
}

export function buildUnion(...items: Expression[]): Expression {
  return { kind: 'union', items };
}

export function buildTuple(...items: Expression[]): Expression {
  return { kind: 'tuple', items };
}

export function buildList(...items: Expression[]): Expression {
  return { kind: 'list', items };
}

export function buildHighlight(operand: Expression): Expression {
  return { kind: 'highlight', operand };
}

export type VariableName = 'a' | 'b' | 'c' | 'd' | 'h' | 'k' | 'n' | 'x' | 'y' | 'T' | 'θ' | 'φ' | 'α';

export type ConstantName = 'pi' | 'infinity' | 'reals';

export type CallName = 'f' | 'sin' | 'cos' | 'tan' | 'csc' | 'sec' | 'cot' | 'arcsin' | 'arccos' | 'arctan';

export type RelationOperator = '=' | '≈' | '≠' | '<' | '≤' | '>' | '≥' | '∈';

export interface RelationLink {
  operator: RelationOperator;
  operand: Expression;
}

export interface SumTerm {
  operator: '+' | '−';
  operand: Expression;
}

/**
 * A formula as a tree. The builders insert every `parentheses` node that a layout with stacked fractions
 * needs, so a renderer has no precedence logic. Numbers are unsigned: a sign is a `negation` node.
 */
export type Expression =
  | { kind: 'number'; digits: string }
  | { kind: 'scientific'; mantissa: string; exponent: number }
  | { kind: 'constant'; name: ConstantName }
  | { kind: 'variable'; name: VariableName }
  | { kind: 'negation'; operand: Expression }
  | { kind: 'sum'; first: Expression; rest: SumTerm[] }
  | { kind: 'product'; notation: 'dot' | 'juxtaposition'; factors: Expression[] }
  | { kind: 'fraction'; numerator: Expression; denominator: Expression }
  | { kind: 'power'; base: Expression; exponent: number }
  | { kind: 'radical'; radicand: Expression }
  | { kind: 'call'; name: CallName; argument: Expression }
  | { kind: 'absolute'; operand: Expression }
  | { kind: 'degrees'; operand: Expression }
  | { kind: 'parentheses'; operand: Expression }
  | { kind: 'relation'; first: Expression; rest: RelationLink[] }
  | { kind: 'interval'; start: Expression; end: Expression; includesStart: boolean; includesEnd: boolean }
  | { kind: 'union'; items: Expression[] }
  /** Comma-separated items in parentheses, such as the coordinates of a point. */
  | { kind: 'tuple'; items: Expression[] }
  /** Comma-separated items without delimiters. */
  | { kind: 'list'; items: Expression[] }
  /** Has the value of `operand`, and is typeset in the accent color. */
  | { kind: 'highlight'; operand: Expression };

export type ExpressionOf<Kind extends Expression['kind']> = Extract<Expression, { kind: Kind }>;

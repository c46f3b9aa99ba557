import type { Expression } from './expression';

/** The position of an operand in its parent. The inline positions are the sides of a `/` on one line. */
type OperandPosition =
  'afterSign' | 'firstFactor' | 'laterFactor' | 'base' | 'inlineNumerator' | 'inlineDenominator';

interface PositionRule {
  enclosedKinds: readonly Expression['kind'][];
  allowsLeadingMinus: boolean;
}

const POSITION_RULES: Record<OperandPosition, PositionRule> = {
  afterSign: { enclosedKinds: ['sum'], allowsLeadingMinus: false },
  firstFactor: { enclosedKinds: ['sum'], allowsLeadingMinus: true },
  laterFactor: { enclosedKinds: ['sum', 'scientific'], allowsLeadingMinus: false },
  base: {
    enclosedKinds: ['sum', 'product', 'fraction', 'scientific', 'power', 'degrees'],
    allowsLeadingMinus: false,
  },
  inlineNumerator: { enclosedKinds: ['sum', 'fraction'], allowsLeadingMinus: false },
  inlineDenominator: {
    enclosedKinds: ['sum', 'product', 'fraction', 'scientific'],
    allowsLeadingMinus: false,
  },
};

/** Returns `expression` without the minus sign of its first factor, or null if it has none. */
export function removeLeadingMinus(expression: Expression): Expression | null {
  switch (expression.kind) {
    case 'negation':
      return expression.operand;
    case 'highlight': {
      const operand = removeLeadingMinus(expression.operand);
      return operand && { kind: 'highlight', operand };
    }
    case 'product': {
      const firstFactor = expression.factors[0];
      const unsignedFactor = firstFactor && removeLeadingMinus(firstFactor);
      return unsignedFactor
        ? { ...expression, factors: [unsignedFactor, ...expression.factors.slice(1)] }
        : null;
    }
    default:
      return null;
  }
}

function needsParentheses(operand: Expression, position: OperandPosition): boolean {
  if (operand.kind === 'highlight') return needsParentheses(operand.operand, position);
  const rule = POSITION_RULES[position];
  if (rule.enclosedKinds.includes(operand.kind)) return true;
  return !rule.allowsLeadingMinus && removeLeadingMinus(operand) !== null;
}

/** Wraps `operand` in a `parentheses` node if it would be misread at `position`. */
export function encloseOperand(operand: Expression, position: OperandPosition): Expression {
  return needsParentheses(operand, position) ? { kind: 'parentheses', operand } : operand;
}

import type { Expression } from './expression';
import { encloseOperand } from './parentheses';
import { CONSTANT_GLYPHS } from './symbols';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export function formatSuperscript(exponent: number): string {
  return String(exponent)
    .replace('-', '⁻')
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
}

function joinItems(items: Expression[], separator: string): string {
  return items.map(formatPlainText).join(separator);
}

/** Formats `expression` as one line of Unicode text, such as `−3π√2/2`. */
export function formatPlainText(expression: Expression): string {
  switch (expression.kind) {
    case 'number':
      return expression.digits;
    case 'scientific':
      return `${expression.mantissa}·10${formatSuperscript(expression.exponent)}`;
    case 'constant':
      return CONSTANT_GLYPHS[expression.name];
    case 'variable':
      return expression.name;
    case 'negation':
      return `−${formatPlainText(expression.operand)}`;
    case 'sum':
    case 'relation': {
      const links = expression.rest.map((link) => ` ${link.operator} ${formatPlainText(link.operand)}`);
      return formatPlainText(expression.first) + links.join('');
    }
    case 'product':
      return joinItems(expression.factors, expression.notation === 'dot' ? '·' : '');
    case 'fraction': {
      const numerator = encloseOperand(expression.numerator, 'inlineNumerator');
      const denominator = encloseOperand(expression.denominator, 'inlineDenominator');
      return `${formatPlainText(numerator)}/${formatPlainText(denominator)}`;
    }
    case 'power':
      return formatPlainText(expression.base) + formatSuperscript(expression.exponent);
    case 'radical':
      return `√${formatPlainText(encloseOperand(expression.radicand, 'base'))}`;
    case 'call':
      return `${expression.name}(${formatPlainText(expression.argument)})`;
    case 'absolute':
      return `|${formatPlainText(expression.operand)}|`;
    case 'degrees':
      return `${formatPlainText(expression.operand)}°`;
    case 'parentheses':
      return `(${formatPlainText(expression.operand)})`;
    case 'interval': {
      const bounds = joinItems([expression.start, expression.end], ', ');
      return `${expression.includesStart ? '[' : '('}${bounds}${expression.includesEnd ? ']' : ')'}`;
    }
    case 'union':
      return joinItems(expression.items, ' ∪ ');
    case 'tuple':
      return `(${joinItems(expression.items, ', ')})`;
    case 'list':
      return joinItems(expression.items, ', ');
    case 'highlight':
      return formatPlainText(expression.operand);
  }
}

/** True if both expressions are the same kind of node and have the same plain text. */
export function hasSamePlainText(left: Expression, right: Expression): boolean {
  return left.kind === right.kind && formatPlainText(left) === formatPlainText(right);
}

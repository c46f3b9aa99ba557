import { type TFunction } from 'i18next';

import { buildInteger } from '@/math/expression/builders';
import {
  type CallName,
  type Expression,
  type ExpressionOf,
  type RelationOperator,
} from '@/math/expression/expression';

/** True for a phrase whose end a listener cannot mistake, such as "5 pi" or "30 degrees". */
function isAtomic(expression: Expression): boolean {
  switch (expression.kind) {
    case 'number':
    case 'constant':
    case 'variable':
    case 'parentheses':
      return true;
    case 'negation':
    case 'degrees':
    case 'highlight':
      return isAtomic(expression.operand);
    case 'product':
      return expression.notation === 'juxtaposition' && expression.factors.every(isAtomic);
    default:
      return false;
  }
}

function hasInfixOperator(expression: Expression): boolean {
  if (expression.kind === 'highlight' || expression.kind === 'negation') {
    return hasInfixOperator(expression.operand);
  }
  return expression.kind === 'sum' || (expression.kind === 'product' && expression.notation === 'dot');
}

/** Speaks the parentheses where they distinguish sin(x + 1) from sin(x) + 1. */
function formatArgument(t: TFunction, argument: Expression): string {
  return formatNode(t, hasInfixOperator(argument) ? { kind: 'parentheses', operand: argument } : argument);
}

function formatCallName(t: TFunction, name: CallName): string {
  if (name === 'f') return name;
  const isInverse = name === 'arcsin' || name === 'arccos' || name === 'arctan';
  return isInverse ? t(`spokenMath.inverseFunctions.${name}`) : t(`common.functionNames.${name}`);
}

function formatFraction(t: TFunction, { numerator, denominator }: ExpressionOf<'fraction'>): string {
  const sides = { numerator: formatNode(t, numerator), denominator: formatNode(t, denominator) };
  if (hasInfixOperator(numerator) || !isAtomic(denominator)) return t('spokenMath.compoundFraction', sides);
  return isAtomic(numerator) ? t('spokenMath.simpleFraction', sides) : t('spokenMath.pausedFraction', sides);
}

function formatBound(t: TFunction, expression: Expression, isIncluded: boolean): string {
  const bound = formatNode(t, expression);
  return isIncluded ? t('spokenMath.includedBound', { bound }) : t('spokenMath.excludedBound', { bound });
}

function formatItems(t: TFunction, items: Expression[], separator: string): string {
  return items.map((item) => formatNode(t, item)).join(separator);
}

function formatOperation(t: TFunction, operator: RelationOperator | '+' | '−', operand: Expression): string {
  return `${t(`spokenMath.operators.${operator}`)} ${formatNode(t, operand)}`;
}

function formatNode(t: TFunction, expression: Expression): string {
  switch (expression.kind) {
    case 'number':
      return expression.digits;
    case 'scientific': {
      const exponent = formatNode(t, buildInteger(expression.exponent));
      return t('spokenMath.scientific', { mantissa: expression.mantissa, exponent });
    }
    case 'constant':
      return t(`spokenMath.symbols.${expression.name}`);
    case 'variable': {
      const { name } = expression;
      return name === 'θ' || name === 'φ' || name === 'α' ? t(`spokenMath.symbols.${name}`) : name;
    }
    case 'negation':
      return t('spokenMath.negation', { operand: formatNode(t, expression.operand) });
    case 'sum':
    case 'relation': {
      const operations = expression.rest.map((link) => formatOperation(t, link.operator, link.operand));
      return [formatNode(t, expression.first), ...operations].join(' ');
    }
    case 'product': {
      const separator = expression.notation === 'dot' ? ` ${t('spokenMath.operators.·')} ` : ' ';
      return formatItems(t, expression.factors, separator);
    }
    case 'fraction':
      return formatFraction(t, expression);
    case 'power': {
      const base = formatNode(t, expression.base);
      if (expression.exponent === 2) return t('spokenMath.square', { base });
      return t('spokenMath.power', { base, exponent: formatNode(t, buildInteger(expression.exponent)) });
    }
    case 'radical':
      return t('spokenMath.radical', { radicand: formatArgument(t, expression.radicand) });
    case 'call': {
      const name = formatCallName(t, expression.name);
      return t('spokenMath.call', { name, argument: formatArgument(t, expression.argument) });
    }
    case 'absolute':
      return t('spokenMath.absolute', { operand: formatArgument(t, expression.operand) });
    case 'degrees': {
      const operand = formatNode(t, expression.operand);
      return operand === '1' ? t('spokenMath.oneDegree') : t('spokenMath.degrees', { operand });
    }
    case 'parentheses':
      return t('spokenMath.parentheses', { operand: formatNode(t, expression.operand) });
    case 'interval':
      return t('spokenMath.interval', {
        start: formatBound(t, expression.start, expression.includesStart),
        end: formatBound(t, expression.end, expression.includesEnd),
      });
    case 'union':
      return formatItems(t, expression.items, `, ${t('spokenMath.operators.∪')} `);
    case 'tuple':
      return t('spokenMath.tuple', { items: formatItems(t, expression.items, ', ') });
    case 'list':
      return formatItems(t, expression.items, ', ');
    case 'highlight':
      return formatNode(t, expression.operand);
  }
}

/**
 * Formats `expression` for a screen reader, such as "square root of 2, over 2". `leadingOperator` precedes
 * it where it continues a relation.
 */
export function formatSpokenText(
  t: TFunction,
  expression: Expression,
  leadingOperator?: RelationOperator,
): string {
  return leadingOperator ? formatOperation(t, leadingOperator, expression) : formatNode(t, expression);
}

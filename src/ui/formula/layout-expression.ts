import { type Expression, type RelationLink, type SumTerm } from '@/math/expression/expression';
import { formatPlainText, formatSuperscript } from '@/math/expression/format-plain-text';

import {
  type Box,
  type BoxStyle,
  createDelimiterBox,
  createFractionBox,
  createRadicalBox,
  createRow,
  createTextBox,
  type DelimiterGlyph,
  measureExtent,
  type Row,
} from './boxes';

/** A line breaks at the lowest penalty that makes it fit. Each enclosing delimiter adds `nesting`. */
export const BREAK_PENALTIES = { relation: 0, separator: 1, sum: 2, product: 3, nesting: 4 } as const;

const FRACTION_SCALE = 0.85;
const MIN_SCALE = 0.75;
/** Content up to this height in em is enclosed in the font's own delimiters. */
const MAX_FLAT_HEIGHT = 1.2;

/** A line may break before a box that has a `breakPenalty`. An `isSpace` box is dropped at the end of a line. */
export type LineItem = Box & { breakPenalty?: number; isSpace?: boolean };

function allowBreakBefore(items: LineItem[], breakPenalty: number): LineItem[] {
  return items.map((item, index) => (index === 0 ? { ...item, breakPenalty } : item));
}

function createSpace(style: BoxStyle): LineItem {
  return { ...createTextBox(' ', style), isSpace: true };
}

function layoutRow(expression: Expression, style: BoxStyle): Row {
  return createRow(layoutExpression(expression, style));
}

function encloseItems(
  opening: DelimiterGlyph,
  items: LineItem[],
  closing: DelimiterGlyph,
  style: BoxStyle,
): LineItem[] {
  const content = measureExtent(items);
  const isFlat = content.ascent + content.descent <= MAX_FLAT_HEIGHT * style.scale;
  const createDelimiter = (glyph: DelimiterGlyph): Box =>
    isFlat ? createTextBox(glyph, style) : createDelimiterBox(glyph, content, style);
  const nestedItems = items.map((item) =>
    item.breakPenalty === undefined
      ? item
      : { ...item, breakPenalty: item.breakPenalty + BREAK_PENALTIES.nesting },
  );
  return [createDelimiter(opening), ...nestedItems, createDelimiter(closing)];
}

function layoutSeparated(expressions: Expression[], separator: string, style: BoxStyle): LineItem[] {
  return expressions.flatMap((expression, index) => {
    const items = layoutExpression(expression, style);
    if (index === 0) return items;
    const separatorItems = [createTextBox(separator, style), createSpace(style)];
    return [...separatorItems, ...allowBreakBefore(items, BREAK_PENALTIES.separator)];
  });
}

function layoutOperation(link: RelationLink | SumTerm, breakPenalty: number, style: BoxStyle): LineItem[] {
  const operatorItem = { ...createTextBox(`${link.operator} `, style), breakPenalty };
  return [createSpace(style), operatorItem, ...layoutExpression(link.operand, style)];
}

/** The operator of a highlighted term is its sign, so it is highlighted too. */
function layoutSumTerm(term: SumTerm, style: BoxStyle): LineItem[] {
  const isHighlighted = style.isHighlighted || term.operand.kind === 'highlight';
  return layoutOperation(term, BREAK_PENALTIES.sum, { ...style, isHighlighted });
}

/** Aligns the top of `superscript`, which consists of raised glyphs, with the top of `base`. */
function layoutSuperscript(base: Expression, superscript: string, style: BoxStyle): LineItem[] {
  const baseItems = layoutExpression(base, style);
  return [...baseItems, { ...createTextBox(superscript, style), ascent: measureExtent(baseItems).ascent }];
}

/** Converts `expression` to a sequence of boxes on one baseline. */
function layoutExpression(expression: Expression, style: BoxStyle): LineItem[] {
  switch (expression.kind) {
    case 'number':
    case 'scientific':
    case 'constant':
    case 'variable':
      return [createTextBox(formatPlainText(expression), style)];
    case 'negation':
      return [createTextBox('−', style), ...layoutExpression(expression.operand, style)];
    case 'sum':
      return [
        ...layoutExpression(expression.first, style),
        ...expression.rest.flatMap((term) => layoutSumTerm(term, style)),
      ];
    case 'relation':
      return [
        ...layoutExpression(expression.first, style),
        ...expression.rest.flatMap((link) => layoutOperation(link, BREAK_PENALTIES.relation, style)),
      ];
    case 'product':
      return expression.factors.flatMap((factor, index) => {
        const items = layoutExpression(factor, style);
        if (index === 0 || expression.notation === 'juxtaposition') return items;
        return allowBreakBefore([createTextBox('·', style), ...items], BREAK_PENALTIES.product);
      });
    case 'fraction': {
      const sideStyle = { ...style, scale: Math.max(style.scale * FRACTION_SCALE, MIN_SCALE) };
      const numerator = layoutRow(expression.numerator, sideStyle);
      return [createFractionBox(numerator, layoutRow(expression.denominator, sideStyle), style)];
    }
    case 'power':
      return layoutSuperscript(expression.base, formatSuperscript(expression.exponent), style);
    case 'degrees':
      return layoutSuperscript(expression.operand, '°', style);
    case 'radical':
      return [createRadicalBox(layoutRow(expression.radicand, style), style)];
    case 'call':
      return [
        createTextBox(expression.name, style),
        ...encloseItems('(', layoutExpression(expression.argument, style), ')', style),
      ];
    case 'absolute':
      return encloseItems('|', layoutExpression(expression.operand, style), '|', style);
    case 'parentheses':
      return encloseItems('(', layoutExpression(expression.operand, style), ')', style);
    case 'interval': {
      const bounds = layoutSeparated([expression.start, expression.end], ',', style);
      return encloseItems(
        expression.includesStart ? '[' : '(',
        bounds,
        expression.includesEnd ? ']' : ')',
        style,
      );
    }
    case 'union':
      return layoutSeparated(expression.items, ' ∪', style);
    case 'tuple':
      return encloseItems('(', layoutSeparated(expression.items, ',', style), ')', style);
    case 'list':
      return layoutSeparated(expression.items, ',', style);
    case 'highlight':
      return layoutExpression(expression.operand, { ...style, isHighlighted: true });
  }
}

/** Lays out `expression`, preceded by `leadingOperator` where it continues a relation: `≈ 1.732051`. */
export function layoutFormula(
  expression: Expression,
  leadingOperator?: RelationLink['operator'],
): LineItem[] {
  const style = { scale: 1, isHighlighted: false };
  const items = layoutExpression(expression, style);
  return leadingOperator ? [createTextBox(`${leadingOperator} `, style), ...items] : items;
}

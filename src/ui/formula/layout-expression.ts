import {
  type Expression,
  type ExpressionOf,
  type RelationLink,
  type SumTerm,
} from '@/math/expression/expression';
import { formatPlainText, formatSuperscript } from '@/math/expression/format-plain-text';
import { encloseOperand } from '@/math/expression/parentheses';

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
export const BREAK_PENALTIES = {
  relation: 0,
  separator: 1,
  sum: 2,
  product: 3,
  nesting: 4,
  digits: 100,
} as const;

const FRACTION_SCALE = 0.85;
const MIN_SCALE = 0.75;
/** Content up to this height in em is enclosed in the font's own delimiters. */
const MAX_FLAT_HEIGHT = 1.2;
/** With `splitsWideAtoms`, a number or a fraction above this width in em can break across lines. */
const MAX_ATOM_WIDTH = 5;
const DIGIT_GROUP_PATTERN = /.{1,4}/g;

interface LayoutStyle extends BoxStyle {
  splitsWideAtoms: boolean;
}

/** A line may break before a box that has a `breakPenalty`. An `isSpace` box is dropped at the end of a line. */
export type LineItem = Box & { breakPenalty?: number; isSpace?: boolean };

function allowBreakBefore(items: LineItem[], breakPenalty: number): LineItem[] {
  return items.map((item, index) => (index === 0 ? { ...item, breakPenalty } : item));
}

function createSpace(style: LayoutStyle): LineItem {
  return { ...createTextBox(' ', style), isSpace: true };
}

function layoutRow(expression: Expression, style: LayoutStyle): Row {
  return createRow(layoutExpression(expression, { ...style, splitsWideAtoms: false }));
}

function layoutNumber(digits: string, style: LayoutStyle): LineItem[] {
  const box = createTextBox(digits, style);
  if (!style.splitsWideAtoms || box.width <= MAX_ATOM_WIDTH) return [box];
  return [...digits.matchAll(DIGIT_GROUP_PATTERN)].map(([digitGroup], groupIndex) => ({
    ...createTextBox(digitGroup, style),
    breakPenalty: groupIndex === 0 ? undefined : BREAK_PENALTIES.digits,
  }));
}

/** Pads a side that is itself a fraction, so that the outer bar is clearly the longer one. */
function layoutFractionSide(side: Expression, style: LayoutStyle): Row {
  const row = layoutRow(side, style);
  if (row.boxes.at(-1)?.kind !== 'fraction') return row;
  return createRow([createSpace(style), ...row.boxes, createSpace(style)]);
}

/** A stacked fraction cannot break, so a split fraction is written (numerator/denominator). */
function layoutFraction(
  { numerator, denominator }: ExpressionOf<'fraction'>,
  style: LayoutStyle,
): LineItem[] {
  const sideStyle = { ...style, scale: Math.max(style.scale * FRACTION_SCALE, MIN_SCALE) };
  const box = createFractionBox(
    layoutFractionSide(numerator, sideStyle),
    layoutFractionSide(denominator, sideStyle),
    style,
  );
  if (!style.splitsWideAtoms || box.width <= MAX_ATOM_WIDTH) return [box];

  const items = [
    ...layoutExpression(encloseOperand(numerator, 'inlineNumerator'), style),
    { ...createTextBox('/', style), breakPenalty: BREAK_PENALTIES.digits },
    ...layoutExpression(encloseOperand(denominator, 'inlineDenominator'), style),
  ];
  return encloseItems('(', items, ')', style);
}

function encloseItems(
  opening: DelimiterGlyph,
  items: LineItem[],
  closing: DelimiterGlyph,
  style: LayoutStyle,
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

function layoutSeparated(expressions: Expression[], separator: string, style: LayoutStyle): LineItem[] {
  return expressions.flatMap((expression, index) => {
    const items = layoutExpression(expression, style);
    if (index === 0) return items;
    const separatorItems = [createTextBox(separator, style), createSpace(style)];
    return [...separatorItems, ...allowBreakBefore(items, BREAK_PENALTIES.separator)];
  });
}

function layoutOperation(link: RelationLink | SumTerm, breakPenalty: number, style: LayoutStyle): LineItem[] {
  const operatorItem = { ...createTextBox(`${link.operator} `, style), breakPenalty };
  return [createSpace(style), operatorItem, ...layoutExpression(link.operand, style)];
}

/** The operator of a highlighted term is its sign, so it is highlighted too. */
function layoutSumTerm(term: SumTerm, style: LayoutStyle): LineItem[] {
  const isHighlighted = style.isHighlighted || term.operand.kind === 'highlight';
  return layoutOperation(term, BREAK_PENALTIES.sum, { ...style, isHighlighted });
}

/** Aligns the top of `superscript`, which consists of raised glyphs, with the top of `base`. */
function layoutSuperscript(base: Expression, superscript: string, style: LayoutStyle): LineItem[] {
  const baseItems = layoutExpression(base, style);
  return [...baseItems, { ...createTextBox(superscript, style), ascent: measureExtent(baseItems).ascent }];
}

/** Converts `expression` to a sequence of boxes on one baseline. */
function layoutExpression(expression: Expression, style: LayoutStyle): LineItem[] {
  switch (expression.kind) {
    case 'number':
      return layoutNumber(expression.digits, style);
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
    case 'fraction':
      return layoutFraction(expression, style);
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
  { splitsWideAtoms = false } = {},
): LineItem[] {
  const style = { scale: 1, isHighlighted: false, splitsWideAtoms };
  const items = layoutExpression(expression, style);
  return leadingOperator ? [createTextBox(`${leadingOperator} `, style), ...items] : items;
}

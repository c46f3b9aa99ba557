import { type Expression } from '@/math/expression/expression';
import { type Point } from '@/math/plot/geometry';
import {
  type Box,
  type BoxOf,
  createRow,
  FRACTION_MARGIN,
  RADICAL_SIGN_WIDTH,
  type Row,
} from '@/ui/formula/boxes';
import { AXIS_HEIGHT, RULE_THICKNESS } from '@/ui/formula/font-metrics';
import { layoutFormula } from '@/ui/formula/layout-expression';
import { buildDelimiterPath, buildRadicalPath } from '@/ui/formula/symbol-paths';

import { COLORS, drawFill, drawRect, transformMarkup } from './shapes';
import { drawMathSpan } from './text';

// Draws the boxes of the app's typesetter as SVG. A box is drawn in em, from the left end of its baseline.

interface FormulaOptions {
  fontSize?: number;
  color?: string;
  anchor?: keyof typeof ANCHOR_WIDTH_RATIOS;
}

const ANCHOR_WIDTH_RATIOS = { start: 0, middle: 0.5, end: 1 };

/** At a player width of 358 points these are 17.3 and 14.5 points. */
const FORMULA_FONT_SIZES = { body: 62, label: 52 };

/** The box's width is an upper bound, so centering splits the excess between both sides. */
function drawTextBox(box: BoxOf<'text'>, color: string): string {
  const content = box.spans.map(drawMathSpan).join('');
  return `<text x="${box.width / 2}" text-anchor="middle" font-size="${box.scale}" fill="${color}">${content}</text>`;
}

function drawFraction(box: BoxOf<'fraction'>, color: string): string {
  const { numerator, denominator, width } = box;
  const drawSide = (side: Row, baselineY: number): string =>
    transformMarkup(drawRow(side, color), { x: (width - side.width) / 2, y: baselineY });
  const barY = -AXIS_HEIGHT * box.scale - RULE_THICKNESS / 2;
  return [
    drawSide(numerator, numerator.ascent - box.ascent),
    drawRect(
      { x: FRACTION_MARGIN, y: barY, width: width - 2 * FRACTION_MARGIN, height: RULE_THICKNESS },
      color,
    ),
    drawSide(denominator, box.descent - denominator.descent),
  ].join('');
}

function drawSymbol(box: BoxOf<'radical' | 'delimiter'>, color: string): string {
  const width = box.width / box.scale;
  const height = (box.ascent + box.descent) / box.scale;
  const pathData =
    box.kind === 'radical' ? buildRadicalPath(width, height) : buildDelimiterPath(box.glyph, width, height);
  return transformMarkup(drawFill(pathData, color), { x: 0, y: -box.ascent }, box.scale);
}

function drawBox(box: Box, rowColor: string): string {
  const color = box.isHighlighted ? COLORS.accent : rowColor;
  switch (box.kind) {
    case 'text':
      return drawTextBox(box, rowColor);
    case 'fraction':
      return drawFraction(box, color);
    case 'delimiter':
      return drawSymbol(box, color);
    case 'radical': {
      const radicandOrigin = { x: RADICAL_SIGN_WIDTH * box.scale, y: 0 };
      return drawSymbol(box, color) + transformMarkup(drawRow(box.radicand, color), radicandOrigin);
    }
  }
}

function drawRow(row: Row, color: string): string {
  let x = 0;
  let markup = '';
  for (const box of row.boxes) {
    markup += transformMarkup(drawBox(box, color), { x, y: 0 });
    x += box.width;
  }
  return markup;
}

/** `position.y` is the height of the math axis, on which fraction bars lie. */
export function drawFormula(
  expression: Expression,
  position: Point,
  { fontSize = FORMULA_FONT_SIZES.body, color = COLORS.text, anchor = 'middle' }: FormulaOptions = {},
): string {
  const row = createRow(layoutFormula(expression));
  const x = position.x - ANCHOR_WIDTH_RATIOS[anchor] * row.width * fontSize;
  return transformMarkup(drawRow(row, color), { x, y: position.y + AXIS_HEIGHT * fontSize }, fontSize);
}

/** Draws a formula at the smallest size that is readable on a phone. */
export function drawLabel(expression: Expression, position: Point, options: FormulaOptions = {}): string {
  return drawFormula(expression, position, { fontSize: FORMULA_FONT_SIZES.label, ...options });
}

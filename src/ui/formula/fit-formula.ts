import { type Expression, type RelationOperator } from '@/math/expression/expression';

import { createRow, measureExtent, type Row } from './boxes';
import { BREAK_PENALTIES, layoutFormula, type LineItem } from './layout-expression';

/** A formula shrinks to this fraction of its font size before it breaks inside a side of a relation. */
const MIN_UNBROKEN_SCALE = 0.8;
/** A left side up to this width in em stays on the first line, and later lines align under its operator. */
const MAX_HANGING_INDENT = 2.2;
const DEFAULT_INDENT = 0.8;

export interface FitConstraints {
  fontSize: number;
  minFontSize: number;
  maxWidth: number;
  isSingleLine: boolean;
}

export interface FittedFormula {
  fontSize: number;
  lines: Row[];
  /** Left offset of every line after the first, in em. */
  indent: number;
  /** True if a line exceeds `maxWidth` even at `minFontSize`. */
  isOverflowing: boolean;
}

function trimTrailingSpace(items: LineItem[]): LineItem[] {
  return items.at(-1)?.isSpace ? items.slice(0, -1) : items;
}

function measureLineWidth(items: LineItem[]): number {
  return measureExtent(trimTrailingSpace(items)).width;
}

/** Splits `items` before each item whose `breakPenalty` is at most `maxPenalty`. */
function splitAtBreaks(items: LineItem[], maxPenalty: number): LineItem[][] {
  const segments: LineItem[][] = [];
  for (const item of items) {
    const currentSegment = segments.at(-1);
    const startsSegment = item.breakPenalty !== undefined && item.breakPenalty <= maxPenalty;
    if (currentSegment && !startsSegment) currentSegment.push(item);
    else segments.push([item]);
  }
  return segments;
}

/** Returns the width in em of `lines` when all except the first are offset by `indent`. */
function measureBlockWidth(lines: LineItem[][], indent: number): number {
  return Math.max(...lines.map((line, index) => measureLineWidth(line) + (index === 0 ? 0 : indent)));
}

/** Fills lines greedily at the lowest break penalty, and recurses into a segment that is too wide alone. */
function breakLines(items: LineItem[], firstLineWidth: number, laterLineWidth: number): LineItem[][] {
  const penalties = items.slice(1).flatMap((item) => item.breakPenalty ?? []);
  if (penalties.length === 0 || measureLineWidth(items) <= firstLineWidth) return [items];

  const lines: LineItem[][] = [];
  const getLineWidth = (lineIndex: number): number => (lineIndex === 0 ? firstLineWidth : laterLineWidth);
  for (const segment of splitAtBreaks(items, Math.min(...penalties))) {
    const currentLine = lines.at(-1);
    if (currentLine && measureLineWidth([...currentLine, ...segment]) <= getLineWidth(lines.length - 1)) {
      currentLine.push(...segment);
    } else {
      lines.push(...breakLines(segment, getLineWidth(lines.length), laterLineWidth));
    }
  }
  return lines;
}

/** Removes the break after a short left side such as `x`, whose width then becomes the indent. */
function applyHangingIndent(items: LineItem[]): { items: LineItem[]; indent: number } {
  const operatorIndex = items.findIndex((item) => item.breakPenalty === BREAK_PENALTIES.relation);
  const leftWidth = measureExtent(items.slice(0, operatorIndex)).width;
  if (operatorIndex === -1 || leftWidth > MAX_HANGING_INDENT) return { items, indent: DEFAULT_INDENT };
  return {
    items: items.map((item, index) => (index <= operatorIndex ? { ...item, breakPenalty: undefined } : item)),
    indent: leftWidth,
  };
}

/** Rounds down to half a point, so that rounding errors cannot push a line past `maxWidth`. */
function getFittingFontSize(widthInEm: number, maxWidth: number): number {
  return Math.floor((2 * maxWidth) / widthInEm) / 2;
}

function fitItems(formulaItems: LineItem[], constraints: FitConstraints): FittedFormula {
  const { maxWidth, minFontSize, isSingleLine } = constraints;
  const { items, indent } = applyHangingIndent(formulaItems);
  const getMaxFontSize = (maxPenalty: number): number => {
    const segments = isSingleLine ? [items] : splitAtBreaks(items, maxPenalty);
    return getFittingFontSize(measureBlockWidth(segments, indent), maxWidth);
  };

  const unbrokenSize = getMaxFontSize(BREAK_PENALTIES.relation);
  const preferredSize = Math.max(unbrokenSize, constraints.fontSize * MIN_UNBROKEN_SCALE);
  const fittingSize = Math.min(constraints.fontSize, preferredSize, getMaxFontSize(Infinity));
  const fontSize = Math.max(fittingSize, minFontSize);

  const lineWidth = maxWidth / fontSize;
  const lines = isSingleLine ? [items] : breakLines(items, lineWidth, lineWidth - indent);
  return {
    fontSize,
    lines: lines.map((line) => createRow(trimTrailingSpace(line))),
    indent,
    isOverflowing: measureBlockWidth(lines, indent) > lineWidth,
  };
}

/**
 * Fits a formula into `maxWidth` by, in order of preference: breaking before relation operators, shrinking to
 * `MIN_UNBROKEN_SCALE`, breaking before other operators, shrinking to `minFontSize`, and splitting long numbers.
 */
export function fitFormula(
  expression: Expression,
  constraints: FitConstraints,
  leadingOperator?: RelationOperator,
): FittedFormula {
  const fittedFormula = fitItems(layoutFormula(expression, leadingOperator), constraints);
  if (!fittedFormula.isOverflowing || constraints.isSingleLine) return fittedFormula;
  return fitItems(layoutFormula(expression, leadingOperator, { splitsWideAtoms: true }), constraints);
}

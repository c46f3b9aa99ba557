import { type TFunction } from 'i18next';

import { formatSpokenText } from '@/i18n/format-spoken-text';
import { getPointKindName } from '@/i18n/term-names';
import { buildCall, buildInteger, buildList, buildRelationChain } from '@/math/expression/builders';
import { buildValueChain, type DisplayNumber, getPrimaryForm } from '@/math/expression/display-number';
import { type Expression } from '@/math/expression/expression';
import { formatPlainText } from '@/math/expression/format-plain-text';
import { SYMBOLS } from '@/math/expression/symbols';
import {
  type DisplayPoint,
  type KeyPoint,
  type NotablePointKind,
  type Quantities,
  type Solution,
  type UsedValue,
} from '@/math/solution/solution';

import { listDisplayedValues, listSetLinks } from './displayed-values';

type ExpressionFormatter = (expression: Expression) => string;

export function formatPeriodTitle(t: TFunction, n: number): string {
  return t('result.periodNumber', { n: formatPlainText(buildInteger(n)) });
}

export function formatPointKind(t: TFunction, kind: NotablePointKind, quantities: Quantities): string {
  return getPointKindName(t, kind, quantities.maximum?.isLocal ?? false);
}

export function formatUsedValue(
  t: TFunction,
  usedValue: UsedValue,
  formatExpression: ExpressionFormatter,
): string {
  const equation = formatExpression(usedValue.equation);
  return usedValue.isDefault ? t('result.text.defaultValue', { equation }) : equation;
}

/** `value` is null at a pole. */
function formatCallValue(
  t: TFunction,
  call: Expression,
  value: DisplayNumber | null,
  formatExpression: ExpressionFormatter,
): string {
  return value
    ? formatExpression(buildValueChain(call, value))
    : t('result.text.pole', { call: formatExpression(call) });
}

export function formatSpokenKeyPoint(t: TFunction, { x, y }: KeyPoint): string {
  return formatCallValue(t, buildCall('f', getPrimaryForm(x)), y, (expression) =>
    formatSpokenText(t, expression),
  );
}

function buildCoordinates({ kind, x, y }: DisplayPoint): Expression {
  const xChain = buildValueChain(SYMBOLS.x, x);
  return y && kind !== 'zero' ? buildList(xChain, buildValueChain(SYMBOLS.y, y)) : xChain;
}

/** Returns f(x), or the interval of period n and its notable points. */
function listAnswerLines(
  t: TFunction,
  { result, quantities }: Solution,
  formatExpression: ExpressionFormatter,
): string[] {
  if (result.mode === 'x') {
    const { call, evaluation } = result;
    return [formatCallValue(t, call, evaluation.kind === 'pole' ? null : evaluation.value, formatExpression)];
  }

  const formatLine = (label: string, value: Expression): string =>
    t('result.text.labeledValue', { label, value: formatExpression(value) });
  const interval = buildRelationChain(result.displayInterval.exact, listSetLinks(result.displayInterval));
  return [
    formatLine(formatPeriodTitle(t, result.n), interval),
    ...result.points.map((point) =>
      formatLine(formatPointKind(t, point.kind, quantities), buildCoordinates(point)),
    ),
  ];
}

/** Returns what a screen reader says when the result opens. */
export function formatAnnouncement(t: TFunction, solution: Solution): string {
  return listAnswerLines(t, solution, (expression) => formatSpokenText(t, expression)).join('. ');
}

export function formatSharedText(t: TFunction, solution: Solution): string {
  const usedValues = listDisplayedValues(solution).map((value) => formatUsedValue(t, value, formatPlainText));
  const period = formatPlainText(buildValueChain(SYMBOLS.period, solution.quantities.period));
  return [
    formatPlainText(solution.equation),
    usedValues.join(', '),
    t(`result.text.angleUnits.${solution.trigFunction.angleUnit}`),
    '',
    ...listAnswerLines(t, solution, formatPlainText),
    t('result.text.labeledValue', { label: t('result.quantities.period'), value: period }),
  ].join('\n');
}

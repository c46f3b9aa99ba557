import { type TFunction } from 'i18next';

import { formatSpokenText } from '@/i18n/format-spoken-text';
import { buildValueChain, getPrimaryForm } from '@/math/expression/display-number';
import { formatPlainText } from '@/math/expression/format-plain-text';
import { buildAngle, buildExact } from '@/math/expression/number-builders';
import { ORIGIN_SYMBOLS } from '@/math/plot/axes-layout';
import { type GraphLayout } from '@/math/plot/graph-layout';
import { type Solution } from '@/math/solution/solution';

function describeSubject(t: TFunction, result: Solution['result']): string {
  if (result.mode === 'step') {
    return t('graph.description.period', { interval: formatSpokenText(t, result.displayInterval.exact) });
  }
  const { displayX, call, evaluation } = result;
  if (evaluation.kind === 'pole') {
    return t('graph.description.markedPole', { x: formatSpokenText(t, getPrimaryForm(displayX)) });
  }
  return t('graph.description.point', {
    value: formatSpokenText(t, buildValueChain(call, evaluation.value)),
  });
}

export function describeResultGraph(t: TFunction, solution: Solution, layout: GraphLayout): string {
  const sentences = [
    t('graph.description.function', { equation: formatSpokenText(t, solution.equation) }),
    describeSubject(t, solution.result),
  ];
  if (layout.zeros.length > 0) sentences.push(t('graph.description.zeros'));
  if (layout.extrema.length > 0) sentences.push(t('graph.description.extrema'));
  if (layout.poleXs.length > 0) sentences.push(t('graph.description.poles'));
  return sentences.join(' ');
}

/** Returns a note for each axis whose labels are distances from a named origin. */
export function listOriginNotes(
  t: TFunction,
  { trigFunction, result }: Solution,
  { axes }: GraphLayout,
): string[] {
  const { x, y } = axes.origins;
  const xNotation = result.mode === 'x' ? result.xNotation : 'fraction';
  const expressions = {
    x: x && buildAngle(x, trigFunction.angleUnit, xNotation),
    y: y && buildExact(y, trigFunction.notations.d),
  };
  return (['x', 'y'] as const).flatMap((axis) => {
    const expression = expressions[axis];
    if (!expression) return [];
    return t('graph.originNote', { axis, symbol: ORIGIN_SYMBOLS[axis], value: formatPlainText(expression) });
  });
}

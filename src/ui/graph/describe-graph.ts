import { type TFunction } from 'i18next';

import { formatSpokenText } from '@/i18n/format-spoken-text';
import { buildValueChain, getPrimaryForm } from '@/math/expression/display-number';
import { type GraphLayout } from '@/math/plot/graph-layout';
import { type Solution } from '@/math/solution/solution';

function describeMainResult(t: TFunction, result: Solution['result']): string {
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
    describeMainResult(t, solution.result),
  ];
  if (layout.zeros.length > 0) sentences.push(t('graph.description.zeros'));
  if (layout.extrema.length > 0) sentences.push(t('graph.description.extrema'));
  if (layout.poleXs.length > 0) sentences.push(t('graph.description.poles'));
  return sentences.join(' ');
}

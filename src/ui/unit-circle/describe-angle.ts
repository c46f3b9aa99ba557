import { type TFunction } from 'i18next';

import { QUADRANT_NUMERALS } from '@/i18n/solution-text';
import { formatPlainText } from '@/math/expression/format-plain-text';
import { buildAngle, formatDecimal } from '@/math/expression/number-builders';
import { type AngleReduction } from '@/math/functions/angle-reduction';
import { type Evaluation } from '@/math/functions/evaluate-function';
import { computeRatio } from '@/math/functions/function-table';
import { type TrigFunction } from '@/math/functions/trig-function';
import { type AngleUnit, convertDegrees } from '@/math/numbers/angle-unit';
import { createDisplayAngle } from '@/math/plot/circle-labels';
import { formatShortRelation } from '@/math/plot/label';

/** Formats `θ = −π/6 (−30°)`, `θ = 40°` or `θ ≈ 0.716815`. */
function formatAngle(reduction: AngleReduction, angleUnit: AngleUnit): string {
  const text = formatShortRelation('θ', createDisplayAngle(reduction, angleUnit)).replaceAll(' ', '\u00A0');
  if (angleUnit === 'degrees' || !reduction.standardDegrees) return text;
  const degrees = buildAngle(convertDegrees(reduction.standardDegrees, 'degrees'), 'degrees');
  return `${text}\u00A0(${formatPlainText(degrees)})`;
}

/** Returns a sentence on where the angle of `evaluation` is, and what follows for the function. */
export function describeAngle(
  t: TFunction,
  { fn, angleUnit }: TrigFunction,
  { kind, reduction }: Evaluation,
): string {
  const values = { angle: formatAngle(reduction, angleUnit), fn: t(`common.functionNames.${fn}`) };
  if (kind === 'pole') return t('unitCircle.atPole', values);
  const ratio = computeRatio(fn, reduction.sine, reduction.cosine);
  if (reduction.quadrant === null) return t('unitCircle.onAxis', { ...values, value: formatDecimal(ratio) });
  const quadrant = QUADRANT_NUMERALS[reduction.quadrant];
  return t(ratio > 0 ? 'unitCircle.positive' : 'unitCircle.negative', { ...values, quadrant });
}

import { type TFunction } from 'i18next';

import { formatSpokenText } from '@/i18n/format-spoken-text';
import { getPointKindName } from '@/i18n/term-names';
import { buildCall, buildHighlight, buildRelation } from '@/math/expression/builders';
import { getPrimaryForm } from '@/math/expression/display-number';
import { type Expression } from '@/math/expression/expression';
import { buildAngle } from '@/math/expression/number-builders';
import { SYMBOLS } from '@/math/expression/symbols';
import { type TrigFunction } from '@/math/functions/trig-function';
import { isBounded } from '@/math/plot/fit-viewport';
import { findInverseZero, type Trace } from '@/math/plot/trace';
import { buildPosition } from '@/math/solution/display-family';

/** Builds `f(π/3) = √3` or `f(1.2) ≈ 0.932039`. At a pole it builds only the call. */
export function buildReadout({ angleUnit }: TrigFunction, trace: Trace): Expression {
  const zero = findInverseZero(trace);
  if (zero)
    return buildRelation(
      buildCall('f', buildPosition(zero.position, angleUnit)),
      '=',
      buildHighlight(SYMBOLS.zero),
    );
  const call = buildCall('f', buildAngle(trace.x, angleUnit, trace.notation));
  if (trace.evaluation.kind === 'pole') return call;
  const { value } = trace.evaluation;
  return buildRelation(call, value.exact ? '=' : '≈', buildHighlight(getPrimaryForm(value)));
}

/** Returns a name such as "Maximum", or null at an ordinary point. */
export function getPointName(
  t: TFunction,
  trigFunction: TrigFunction,
  { evaluation, notablePoints }: Trace,
): string | null {
  if (evaluation.kind === 'pole') return t('common.pointKinds.pole');
  if (notablePoints.length === 0) return evaluation.kind === 'exact' ? t('explore.standardAngle') : null;
  return notablePoints.map(({ kind }) => getPointKindName(t, kind, !isBounded(trigFunction))).join(', ');
}

export function formatSpokenTrace(t: TFunction, trigFunction: TrigFunction, trace: Trace): string {
  const readout = formatSpokenText(t, buildReadout(trigFunction, trace));
  const statement = trace.evaluation.kind === 'pole' ? `${readout} ${t('explore.isUndefined')}` : readout;
  const name = getPointName(t, trigFunction, trace);
  return name === null ? statement : `${name}: ${statement}`;
}

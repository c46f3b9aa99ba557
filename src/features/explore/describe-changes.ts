import { type TFunction } from 'i18next';

import { capitalizeText } from '@/i18n/capitalize-text';
import { createDisplayNumber, type DisplayNumber } from '@/math/expression/display-number';
import { getBasePeriod, getPeriod, getPhaseShift, type TrigFunction } from '@/math/functions/trig-function';
import { PiPolynomial } from '@/math/numbers/pi-polynomial';
import { isBounded } from '@/math/plot/fit-viewport';
import { formatShortNumber } from '@/math/plot/label';

function formatNumber(t: TFunction, number: DisplayNumber): string {
  const { text, isExact } = formatShortNumber(number);
  return isExact ? text : t('explore.changes.rounded', { value: text });
}

function classifyFactor(factor: PiPolynomial): 'twice' | 'half' | 'multiple' | 'fraction' {
  if (factor.equals(PiPolynomial.fromRatio(2))) return 'twice';
  if (factor.equals(PiPolynomial.fromRatio(1, 2))) return 'half';
  return factor.compare(PiPolynomial.ONE) > 0 ? 'multiple' : 'fraction';
}

function describeStretch(t: TFunction, trigFunction: TrigFunction): string {
  const factor = trigFunction.a.abs();
  return t(`explore.changes.${classifyFactor(factor)}`, {
    factor: formatNumber(t, createDisplayNumber(factor, 'radians', trigFunction.notations.a)),
    quality: t(isBounded(trigFunction) ? 'explore.changes.tall' : 'explore.changes.steep'),
  });
}

/** Says how the curve differs from that of the unscaled function. Returns '' if it does not. */
export function describeChanges(t: TFunction, trigFunction: TrigFunction): string {
  const { a, b, d, angleUnit, notations } = trigFunction;
  const formatAngle = (angle: PiPolynomial): string => formatNumber(t, createDisplayNumber(angle, angleUnit));
  const phaseShift = getPhaseShift(trigFunction);
  const sentences: string[] = [];

  if (!a.abs().equals(PiPolynomial.ONE)) sentences.push(describeStretch(t, trigFunction));
  if (a.getSign() < 0) sentences.push(t('explore.changes.flipped'));
  if (!b.abs().equals(PiPolynomial.ONE)) {
    const period = formatAngle(getPeriod(trigFunction));
    sentences.push(
      t('explore.changes.period', { period, basePeriod: formatAngle(getBasePeriod(trigFunction)) }),
    );
  }
  if (b.getSign() < 0) sentences.push(t('explore.changes.mirrored'));
  if (!phaseShift.isZero()) {
    const distance = formatAngle(phaseShift.abs());
    sentences.push(
      t(phaseShift.getSign() > 0 ? 'explore.changes.right' : 'explore.changes.left', { distance }),
    );
  }
  if (!d.isZero()) {
    const distance = formatNumber(t, createDisplayNumber(d.abs(), 'radians', notations.d));
    sentences.push(t(d.getSign() > 0 ? 'explore.changes.up' : 'explore.changes.down', { distance }));
  }
  return sentences.map(capitalizeText).join(' ');
}

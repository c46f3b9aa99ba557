import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SYMBOLS } from '@/math/expression/symbols';
import {
  type DisplayFamily,
  type Extremum,
  type Quantities,
  type Shifts,
  type Zeros,
} from '@/math/solution/solution';
import { AppText } from '@/ui/app-text';
import { ListCard } from '@/ui/card';
import { Formula } from '@/ui/formula/formula';
import { InlineFormula } from '@/ui/formula/inline-formula';

import { listSetLinks } from './displayed-values';
import { formatPointKind } from './result-text';
import { LinkFormulas, NumberValue, ValueLine } from './value-lines';
import { Footnote, ValueRow } from './value-row';

function NoValue(): ReactElement {
  const { t } = useTranslation();
  return <AppText color="textMuted">{t('result.none')}</AppText>;
}

function FamilyDecimal({ family }: { family: DisplayFamily }): ReactElement | null {
  return family.decimal && <Formula expression={family.decimal} size="caption" color="textMuted" />;
}

function FamilyValue({ family }: { family: DisplayFamily | null }): ReactElement {
  if (!family) return <NoValue />;
  return (
    <>
      <Formula expression={family.exact} isAxisCentered={false} />
      <FamilyDecimal family={family} />
    </>
  );
}

function DomainValue({ poles }: { poles: DisplayFamily | null }): ReactElement {
  const { t } = useTranslation();
  if (!poles) return <Formula expression={SYMBOLS.reals} />;
  return (
    <>
      <ValueLine>
        <Formula expression={SYMBOLS.reals} />
        <AppText variant="bodySmall" color="textMuted">
          {t('result.except')}
        </AppText>
        <Formula expression={poles.exact} />
      </ValueLine>
      <FamilyDecimal family={poles} />
    </>
  );
}

function ExtremumValue({ extremum }: { extremum: Extremum | null }): ReactElement {
  const { t } = useTranslation();
  if (!extremum) return <NoValue />;
  return (
    <>
      <NumberValue value={extremum.value}>
        <AppText variant="bodySmall" color="textMuted">
          {t('result.at')}
        </AppText>
        <Formula expression={extremum.family.exact} />
      </NumberValue>
      <FamilyDecimal family={extremum.family} />
    </>
  );
}

function PhaseShiftValue({ distance, direction }: Shifts['phaseShift']): ReactElement {
  const { t } = useTranslation();
  if (direction === 'none') return <NoValue />;
  return (
    <NumberValue value={distance}>
      <AppText>{t(`result.directions.${direction}`)}</AppText>
    </NumberValue>
  );
}

function ZerosValue({ zeros }: { zeros: Zeros }): ReactElement {
  const { t } = useTranslation();
  if (zeros.kind === 'none') {
    return (
      <>
        <NoValue />
        <AppText variant="caption" color="textMuted">
          {t(`result.zeroNotes.${zeros.reason}`)}
        </AppText>
      </>
    );
  }
  return (
    <>
      {zeros.families.map((family, familyIndex) => (
        <FamilyValue key={familyIndex} family={family} />
      ))}
      {zeros.kind === 'touching' && (
        <AppText variant="caption" color="textMuted">
          {t('result.zeroNotes.touching')}
        </AppText>
      )}
    </>
  );
}

export function QuantitiesCard({ quantities }: { quantities: Quantities }): ReactElement {
  const { t } = useTranslation();
  const { range, period, amplitude, shifts, maximum, minimum, zeros, poles, parity } = quantities;
  return (
    <>
      <ListCard>
        <ValueRow label={t('result.quantities.domain')}>
          <DomainValue poles={poles} />
        </ValueRow>
        <ValueRow label={t('result.quantities.range')}>
          <Formula expression={range.exact} />
          <LinkFormulas links={listSetLinks(range)} />
        </ValueRow>
        <ValueRow label={t('result.quantities.period')}>
          <NumberValue value={period} />
        </ValueRow>
        <ValueRow label={t(`result.quantities.${amplitude.kind}`)}>
          <NumberValue value={amplitude.value} />
        </ValueRow>
        {shifts && (
          <ValueRow label={t('result.quantities.midline')}>
            <NumberValue variable={SYMBOLS.y} value={shifts.midline} />
          </ValueRow>
        )}
        {shifts && (
          <ValueRow label={t('result.quantities.phaseShift')}>
            <PhaseShiftValue {...shifts.phaseShift} />
          </ValueRow>
        )}
        <ValueRow label={formatPointKind(t, 'maximum', quantities)}>
          <ExtremumValue extremum={maximum} />
        </ValueRow>
        <ValueRow label={formatPointKind(t, 'minimum', quantities)}>
          <ExtremumValue extremum={minimum} />
        </ValueRow>
        <ValueRow label={t('result.quantities.zeros')}>
          <ZerosValue zeros={zeros} />
        </ValueRow>
        <ValueRow label={t('result.quantities.poles')}>
          <FamilyValue family={poles} />
        </ValueRow>
        <ValueRow label={t('result.quantities.symmetry')}>
          <AppText>{t(`result.parities.${parity}`)}</AppText>
        </ValueRow>
      </ListCard>
      <Footnote>
        <InlineFormula expression={SYMBOLS.k} size="caption" color="textMuted" /> {t('result.integerNote')}
      </Footnote>
    </>
  );
}

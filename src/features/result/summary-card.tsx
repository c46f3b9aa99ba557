import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatSpokenText } from '@/i18n/format-spoken-text';
import { buildRelationChain } from '@/math/expression/builders';
import { listValueLinks } from '@/math/expression/display-number';
import { type PeriodResult, type PointResult, type Solution, type UsedValue } from '@/math/solution/solution';
import { AppText } from '@/ui/app-text';
import { Card } from '@/ui/card';
import { Formula } from '@/ui/formula/formula';
import { InlineFormula } from '@/ui/formula/inline-formula';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/ui/theme/metrics';

import { listDisplayedValues, listSetLinks } from './displayed-values';
import { formatPeriodTitle, formatUsedValue } from './result-text';
import { LinkFormulas } from './value-lines';

function PointAnswer({ result: { call, evaluation } }: { result: PointResult }): ReactElement {
  const { t } = useTranslation();
  if (evaluation.kind === 'pole') {
    return (
      <>
        <Formula expression={call} size="display" color="onHero" />
        <AppText variant="title" color="onHeroEmphasis">
          {t('common.undefinedAtPole')}
        </AppText>
      </>
    );
  }
  const links = listValueLinks(evaluation.value);
  return (
    <>
      <Formula expression={buildRelationChain(call, links.slice(0, 1))} size="display" color="onHero" />
      <LinkFormulas links={links.slice(1)} size="medium" color="onHeroEmphasis" />
    </>
  );
}

function PeriodAnswer({ result: { n, displayInterval } }: { result: PeriodResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="heading" color="onHeroEmphasis">
        {formatPeriodTitle(t, n)}
      </AppText>
      <Formula expression={displayInterval.exact} size="large" color="onHero" />
      <LinkFormulas links={listSetLinks(displayInterval)} size="small" color="onHero" />
    </>
  );
}

function UsedValueChip({ usedValue }: { usedValue: UsedValue }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = formatUsedValue(t, usedValue, (expression) => formatSpokenText(t, expression));
  return (
    <View accessible role="group" aria-label={label} style={styles.chip}>
      <InlineFormula
        expression={usedValue.equation}
        color="onHero"
        numberOfLines={0}
        style={styles.chipFormula}
      />
      {usedValue.isDefault && (
        <AppText variant="captionMedium" color="onHero">
          {t('result.defaultMark')}
        </AppText>
      )}
    </View>
  );
}

/** The function, the main result and the values that the calculation used. */
export function SummaryCard({ solution }: { solution: Solution }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { equation, result, trigFunction } = solution;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Formula expression={equation} size="medium" color="onHero" />
        <AppText variant="captionMedium" color="onHero">
          {t(`common.angleUnits.${trigFunction.angleUnit}`)}
        </AppText>
      </View>
      <View testID="answer" style={styles.answer}>
        {result.mode === 'x' ? <PointAnswer result={result} /> : <PeriodAnswer result={result} />}
      </View>
      <View style={styles.chips}>
        {listDisplayedValues(solution).map((usedValue) => (
          <UsedValueChip key={usedValue.field} usedValue={usedValue} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: SPACING.lg, paddingTop: SPACING.md, backgroundColor: colors.hero },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  answer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACING.sm },
  chip: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 5,
    borderRadius: RADIUS.card,
    backgroundColor: colors.heroChip,
  },
  chipFormula: { flexShrink: 1 },
}));

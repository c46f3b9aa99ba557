import { useAtomValue } from 'jotai';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPlainText } from '@/math/expression/format-plain-text';
import { buildAngle } from '@/math/expression/number-builders';
import { convertDegrees } from '@/math/numbers/angle-unit';
import { AppText } from '@/ui/app-text';
import { Card } from '@/ui/card';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { SPACING } from '@/ui/theme/metrics';

import { angleUnitAtom, functionNameAtom } from './editing/field-atoms';

/** Describes the selected function, with its angles in the selected unit. */
export function ExplanationCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fn = useAtomValue(functionNameAtom);
  const angleUnit = useAtomValue(angleUnitAtom);

  const formatAngle = (degrees: number): string =>
    formatPlainText(buildAngle(convertDegrees(degrees, angleUnit), angleUnit));
  const angles = { quarterTurn: formatAngle(90), halfTurn: formatAngle(180), fullTurn: formatAngle(360) };

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="label" color="accent">
        {t('calculator.explanationTitle', { functionName: t(`common.functionNames.${fn}`) })}
      </AppText>
      <AppText variant="bodySmall">{t(`calculator.explanations.${fn}`, angles)}</AppText>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.xs,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.accentTint,
  },
}));

import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { describeStep } from '@/i18n/solution-text';
import { type Step } from '@/math/solution/steps/step';
import { AppText } from '@/ui/app-text';
import { Card } from '@/ui/card';
import { Formula } from '@/ui/formula/formula';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/ui/theme/metrics';
import { useCardContentWidth } from '@/ui/use-column-width';

/** At a font scale of 1. */
const BADGE_SIZE = 26;

interface StepRowProps {
  step: Step;
  stepNumber: number;
  isLast: boolean;
}

function StepRow({ step, stepNumber, isLast }: StepRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const badgeSize = BADGE_SIZE * useWindowDimensions().fontScale;
  const bodyWidth = useCardContentWidth() - badgeSize - SPACING.md;
  const { title, explanation } = describeStep(t, step);

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.numberColumn}>
        <View style={[styles.badge, { width: badgeSize, minHeight: badgeSize }]}>
          <AppText variant="label" color="accent">
            {stepNumber}
          </AppText>
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.body, !isLast && styles.bodyBeforeNextStep]}>
        <AppText
          role="heading"
          aria-label={t('result.stepLabel', { number: stepNumber, title })}
          variant="subheading"
        >
          {title}
        </AppText>
        <AppText variant="bodySmall" color="textMuted">
          {explanation}
        </AppText>
        {step.rule && (
          <View style={styles.rule}>
            <Formula
              expression={step.rule}
              size="small"
              color="textMuted"
              maxWidth={bodyWidth - 2 * SPACING.sm}
            />
          </View>
        )}
        {step.lines.map((line, lineIndex) => (
          <Formula key={lineIndex} expression={line} maxWidth={bodyWidth} isAxisCentered={false} />
        ))}
      </View>
    </View>
  );
}

export function StepsCard({ steps }: { steps: Step[] }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {steps.map((step, stepIndex) => (
        <StepRow
          key={stepIndex}
          step={step}
          stepNumber={stepIndex + 1}
          isLast={stepIndex === steps.length - 1}
        />
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md },
  numberColumn: { alignItems: 'center' },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  connector: {
    flex: 1,
    width: 2,
    marginVertical: SPACING.xs,
    borderRadius: 1,
    backgroundColor: colors.accentTint,
  },
  body: { flex: 1, gap: SPACING.xs, paddingTop: 3 },
  bodyBeforeNextStep: { paddingBottom: SPACING.lg },
  rule: {
    alignSelf: 'flex-start',
    marginVertical: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.small,
    backgroundColor: colors.background,
  },
}));

import { type TFunction } from 'i18next';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type PressableProps, useWindowDimensions, View } from 'react-native';

import { formatPlainText } from '@/math/expression/format-plain-text';
import { type Calculation } from '@/storage/calculation-row';
import { AppText } from '@/ui/app-text';
import { InlineFormula } from '@/ui/formula/inline-formula';
import { FunctionGlyph } from '@/ui/function-glyph';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/ui/theme/metrics';
import { Touchable } from '@/ui/touchable';

import { type EntrySummary, type ResultSummary } from './entry-summary';
import { useRowStyles } from './row-styles';
import { type TimestampFormatter } from './timestamp-formatter';

/** Formulas wrap without a line limit, because an ellipsis would cut a number short. */
const WRAPPING_PROPS = { numberOfLines: 0, style: { maxWidth: '100%' } } as const;

const RESULT_FORMULA_PROPS = { ...WRAPPING_PROPS, size: 'caption', color: 'textMuted' } as const;

const TIMESTAMP_PROPS = { variant: 'captionMedium', color: 'textMuted' } as const;

/** A longer formula is set smaller, and the timestamp moves below it to leave it the full width. */
const MAX_SHORT_FORMULA_LENGTH = 32;

/** With larger text, the timestamp is below every formula. */
const MAX_SIDE_TIMESTAMP_FONT_SCALE = 1.3;

function renderResult(t: TFunction, result: ResultSummary): ReactElement {
  switch (result.kind) {
    case 'value':
      return <InlineFormula expression={result.equation} {...RESULT_FORMULA_PROPS} />;
    case 'pole':
      return (
        <>
          <InlineFormula expression={result.call} {...RESULT_FORMULA_PROPS} />
          <AppText variant="caption" color="textMuted">
            {t('common.undefinedAtPole')}
          </AppText>
        </>
      );
    case 'period':
      return (
        <>
          <AppText variant="caption" color="textMuted">
            <InlineFormula expression={result.stepEquation} {...RESULT_FORMULA_PROPS} />:
          </AppText>
          <InlineFormula expression={result.interval} {...RESULT_FORMULA_PROPS} />
        </>
      );
  }
}

interface EntryRowProps extends Omit<PressableProps, 'style'> {
  calculation: Calculation;
  summary: EntrySummary;
  formatTimestamp: TimestampFormatter;
}

export function EntryRow({
  calculation: { inputs, createdAt },
  summary,
  formatTimestamp,
  ...pressableProps
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const rowStyles = useRowStyles();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { date, time } = formatTimestamp(createdAt);
  const isFormulaLong = formatPlainText(summary.formula).length > MAX_SHORT_FORMULA_LENGTH;
  const isTimestampBelow = isFormulaLong || fontScale > MAX_SIDE_TIMESTAMP_FONT_SCALE;

  return (
    <Touchable
      {...pressableProps}
      label={null}
      accessibilityHint={t('history.entryHint')}
      style={rowStyles.row}
    >
      <View style={rowStyles.tile}>
        <FunctionGlyph fn={inputs.fn} size={26} />
      </View>
      <View style={rowStyles.textColumn}>
        <View style={styles.line}>
          <InlineFormula
            expression={summary.formula}
            size={isFormulaLong ? 'caption' : 'body'}
            {...WRAPPING_PROPS}
          />
          {inputs.angleUnit === 'degrees' && (
            <View style={styles.unitChip}>
              <AppText variant="captionMedium" color="accent">
                {t('common.angleUnits.degrees')}
              </AppText>
            </View>
          )}
        </View>
        <View style={styles.line}>{renderResult(t, summary.result)}</View>
        {isTimestampBelow && <AppText {...TIMESTAMP_PROPS}>{`${date}, ${time}`}</AppText>}
      </View>
      {!isTimestampBelow && (
        <AppText {...TIMESTAMP_PROPS} style={styles.timestamp}>{`${date}\n${time}`}</AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  unitChip: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accentTint,
  },
  timestamp: { maxWidth: '30%', textAlign: 'right' },
}));

import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { SYMBOLS } from '@/math/expression/symbols';
import { DEFAULT_TEXTS, type FieldName } from '@/math/input/calculator-inputs';
import { AppText } from '@/ui/app-text';
import { InlineFormula } from '@/ui/formula/inline-formula';
import { type ColorName } from '@/ui/theme/colors';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { SPACING } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme-context';
import { TEXT_VARIANTS } from '@/ui/theme/typography';

import { FieldFrame } from './field-frame';
import { FieldInput } from './field-input';
import { ScrollTargetContext } from './form-scroll-view';
import { useFieldState } from './use-field-state';
import { activateFieldAtom } from '../editing/editing-atoms';
import { ANGLE_FIELDS, angleUnitAtom } from '../editing/field-atoms';
import { describeFieldError, getFieldLabel } from '../field-text';

/** Three fields of this width fit in one row of a 320-point screen. */
const MIN_FIELD_WIDTH = 86;
const UNIT_WIDTH = 24;
const HORIZONTAL_PADDING = 10;

/** Average advance of the keypad's characters in the math font, in em. */
const CHARACTER_WIDTH_EM = 0.48;

/** A longer text takes the small font, in which the longest valid text fits a 320-point screen. */
const MAX_LARGE_TEXT_LENGTH = 20;

function getLabelColor(isActive: boolean, isInvalid: boolean): ColorName {
  if (isInvalid) return 'error';
  return isActive ? 'accent' : 'textMuted';
}

/** A labeled input with its unit and error. It widens with its text, up to a row of its own. */
export function ValueField({ field }: { field: FieldName }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const scrollTargetRef = useContext(ScrollTargetContext);
  const angleUnit = useAtomValue(angleUnitAtom);
  const activateField = useSetAtom(activateFieldAtom);
  const { text, selection, errorCode, isActive, isScrollTarget } = useFieldState(field);

  const isInvalid = errorCode !== undefined;
  const errorMessage = errorCode && describeFieldError(t, errorCode);
  const hasUnit = ANGLE_FIELDS.includes(field);
  const unitName = hasUnit ? t(`calculator.angleUnits.${angleUnit}`) : undefined;
  const labelColor = getLabelColor(isActive, isInvalid);
  const font = TEXT_VARIANTS[text.length > MAX_LARGE_TEXT_LENGTH ? 'fieldValueSmall' : 'fieldValue'];
  const textWidth = text.length * font.fontSize * CHARACTER_WIDTH_EM;
  const contentWidth = textWidth + (hasUnit ? UNIT_WIDTH : 0) + 2 * HORIZONTAL_PADDING;

  return (
    <View
      ref={isScrollTarget ? scrollTargetRef : null}
      testID={`field-${field}`}
      style={[styles.field, { flexBasis: Math.max(MIN_FIELD_WIDTH, contentWidth) * fontScale }]}
    >
      <FieldFrame isActive={isActive} isInvalid={isInvalid} onPress={() => activateField(field)}>
        <AppText aria-hidden variant="captionMedium" color={labelColor} style={styles.label}>
          {t(`calculator.fields.${field}`)}{' '}
          <InlineFormula expression={SYMBOLS[field]} size="caption" color={labelColor} />
        </AppText>
        <View style={styles.valueRow}>
          <FieldInput
            field={field}
            isActive={isActive}
            value={text}
            selection={selection}
            placeholder={DEFAULT_TEXTS[angleUnit][field]}
            placeholderTextColor={colors.placeholder}
            aria-label={getFieldLabel(t, field)}
            aria-invalid={isInvalid}
            accessibilityHint={errorMessage ?? unitName}
            style={[styles.input, font]}
          />
          {hasUnit && (
            <AppText aria-hidden variant="captionMedium" color="textMuted">
              {t(`calculator.angleUnitSymbols.${angleUnit}`)}
            </AppText>
          )}
        </View>
      </FieldFrame>
      {isInvalid && (
        <AppText variant="captionMedium" color="error" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { flexGrow: 1, maxWidth: '100%' },
  label: { paddingTop: SPACING.sm, paddingLeft: HORIZONTAL_PADDING },
  valueRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: HORIZONTAL_PADDING },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 38,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { paddingTop: SPACING.xs, paddingLeft: SPACING.xs },
}));

import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getFieldLabel } from '@/i18n/term-names';
import { SYMBOLS } from '@/math/expression/symbols';
import { DEFAULT_TEXTS, type FieldName } from '@/math/input/calculator-inputs';
import { fieldErrorsAtom } from '@/state/calculator-atoms';
import { AppText } from '@/ui/app-text';
import { InlineFormula } from '@/ui/formula/inline-formula';
import { type ColorName } from '@/ui/theme/colors';
import { SPACING } from '@/ui/theme/metrics';

import { FieldFrame } from './field-frame';
import { FieldInput } from './field-input';
import { FIELD_PADDING } from './field-metrics';
import { activateFieldAtom } from '../editing/editing-atoms';
import { activeFieldAtom, ANGLE_FIELDS, angleUnitAtom } from '../editing/field-atoms';
import { describeFieldError } from '../field-messages';

function getLabelColor(isActive: boolean, isInvalid: boolean): ColorName {
  if (isInvalid) return 'error';
  return isActive ? 'accent' : 'textMuted';
}

/** An input with its label, unit and error. Only the input subscribes to the text. */
export function ValueField({ field }: { field: FieldName }): ReactElement {
  const { t } = useTranslation();
  const angleUnit = useAtomValue(angleUnitAtom);
  const errorCode = useAtomValue(fieldErrorsAtom)[field];
  const isActive = useAtomValue(activeFieldAtom) === field;
  const activateField = useSetAtom(activateFieldAtom);

  const isInvalid = errorCode !== undefined;
  const errorMessage = errorCode && describeFieldError(t, errorCode);
  const hasUnit = ANGLE_FIELDS.includes(field);
  const unitName = hasUnit ? t(`common.angleUnits.${angleUnit}`) : undefined;
  const labelColor = getLabelColor(isActive, isInvalid);

  return (
    <>
      <FieldFrame isActive={isActive} isInvalid={isInvalid} onPress={() => activateField(field)}>
        <AppText aria-hidden variant="captionMedium" color={labelColor} style={styles.label}>
          {t(`common.fields.${field}`)}{' '}
          <InlineFormula expression={SYMBOLS[field]} size="caption" color={labelColor} />
        </AppText>
        <View style={styles.valueRow}>
          <FieldInput
            field={field}
            isActive={isActive}
            placeholder={DEFAULT_TEXTS[angleUnit][field]}
            aria-label={getFieldLabel(t, field)}
            aria-invalid={isInvalid}
            accessibilityHint={errorMessage ?? unitName}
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
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingTop: SPACING.sm, paddingLeft: FIELD_PADDING },
  valueRow: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: FIELD_PADDING },
  error: { paddingTop: SPACING.xs, paddingLeft: SPACING.xs },
});

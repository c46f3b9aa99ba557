import { useAtom, useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CALCULATION_MODES } from '@/math/input/calculator-inputs';
import { areOptionsOpenAtom, editInputsAtom } from '@/state/calculator-atoms';
import { AppText } from '@/ui/app-text';
import { Button } from '@/ui/button';
import { SegmentedControl } from '@/ui/segmented-control';
import { SPACING } from '@/ui/theme/metrics';

import { FieldCell } from './field-cell';
import { FunctionSelector } from './function-selector';
import { OptionSelectors } from './option-selectors';
import { ValueField } from './value-field';
import { closeOptionsAtom, fieldRowsAtom, modeAtom } from '../editing/field-atoms';

export function CalculatorForm(): ReactElement {
  const { t } = useTranslation();
  const selectedMode = useAtomValue(modeAtom);
  const fieldRows = useAtomValue(fieldRowsAtom);
  const [areOptionsOpen, setAreOptionsOpen] = useAtom(areOptionsOpenAtom);
  const editInputs = useSetAtom(editInputsAtom);
  const closeOptions = useSetAtom(closeOptionsAtom);

  return (
    <View>
      <View style={styles.controls}>
        <FunctionSelector />
        <SegmentedControl
          label={t('calculator.selectors.mode')}
          options={CALCULATION_MODES.map((value) => ({ value, label: t(`calculator.modes.${value}`) }))}
          selectedValue={selectedMode}
          onSelect={(mode) => editInputs({ mode })}
        />
        {fieldRows.map((fields, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {fields.map((field) => (
              <FieldCell key={field} field={field}>
                <ValueField field={field} />
              </FieldCell>
            ))}
          </View>
        ))}
        {areOptionsOpen && (
          <View style={styles.row}>
            <OptionSelectors />
          </View>
        )}
      </View>
      <View style={styles.footer}>
        {!areOptionsOpen && (
          <AppText variant="caption" color="textMuted" style={styles.hint}>
            {t('calculator.defaultsHint')}
          </AppText>
        )}
        <Button
          variant="link"
          label={t(areOptionsOpen ? 'calculator.closeOptions' : 'calculator.openOptions')}
          onPress={areOptionsOpen ? closeOptions : () => setAreOptionsOpen(true)}
          style={styles.optionsButton}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  hint: { flexShrink: 1, padding: SPACING.xs },
  optionsButton: { flexShrink: 1 },
});

import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CALCULATION_MODES } from '@/math/input/calculator-inputs';
import { areOptionsOpenAtom, editInputsAtom } from '@/state/calculator-atoms';
import { SegmentedControl } from '@/ui/segmented-control';
import { SPACING } from '@/ui/theme/metrics';

import { FieldCell } from './field-cell';
import { FunctionSelector } from './function-selector';
import { OptionSelectors } from './option-selectors';
import { ValueField } from './value-field';
import { fieldRowsAtom, modeAtom } from '../editing/field-atoms';

interface CalculatorFormProps {
  /** Applies to the last row, which has the selectors of the options. */
  optionRowStyle?: StyleProp<ViewStyle>;
}

export function CalculatorForm({ optionRowStyle }: CalculatorFormProps): ReactElement {
  const { t } = useTranslation();
  const selectedMode = useAtomValue(modeAtom);
  const fieldRows = useAtomValue(fieldRowsAtom);
  const areOptionsOpen = useAtomValue(areOptionsOpenAtom);
  const editInputs = useSetAtom(editInputsAtom);

  return (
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
        <View style={[styles.row, optionRowStyle]}>
          <OptionSelectors />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FUNCTION_NAMES, FUNCTION_TABLE, type FunctionName } from '@/math/functions/function-table';
import { areOptionsOpenAtom, editInputsAtom } from '@/state/calculator-atoms';
import { AppText } from '@/ui/app-text';
import { FunctionGlyph } from '@/ui/function-glyph';
import { SegmentedControl, type SegmentOption } from '@/ui/segmented-control';
import { SPACING } from '@/ui/theme/metrics';

import { functionNameAtom } from '../editing/field-atoms';

function createOption(fn: FunctionName): SegmentOption<FunctionName> {
  return {
    value: fn,
    label: fn,
    renderContent: (color) => (
      <>
        <FunctionGlyph fn={fn} size={22} color={color} />
        <AppText variant="subheading" color={color}>
          {fn}
        </AppText>
      </>
    ),
  };
}

const BASIC_OPTIONS = FUNCTION_NAMES.filter((fn) => !FUNCTION_TABLE[fn].reciprocalOf).map(createOption);
const RECIPROCAL_OPTIONS = FUNCTION_NAMES.filter((fn) => FUNCTION_TABLE[fn].reciprocalOf).map(createOption);

export function FunctionSelector(): ReactElement {
  const { t } = useTranslation();
  const selectedFunction = useAtomValue(functionNameAtom);
  const areOptionsOpen = useAtomValue(areOptionsOpenAtom);
  const editInputs = useSetAtom(editInputsAtom);

  const renderRow = (label: string, options: SegmentOption<FunctionName>[]): ReactElement => (
    <SegmentedControl
      appearance="accent"
      label={label}
      options={options}
      selectedValue={selectedFunction}
      onSelect={(fn) => editInputs({ fn })}
    />
  );

  return (
    <View style={styles.rows}>
      {renderRow(t('calculator.selectors.function'), BASIC_OPTIONS)}
      {areOptionsOpen && renderRow(t('calculator.selectors.reciprocalFunction'), RECIPROCAL_OPTIONS)}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.xs },
});

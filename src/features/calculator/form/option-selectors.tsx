import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { SYMBOLS } from '@/math/expression/symbols';
import { buildArgument } from '@/math/functions/function-expression';
import { SHIFT_FORMS, type ShiftForm } from '@/math/functions/trig-function';
import { ANGLE_UNITS } from '@/math/numbers/angle-unit';
import { editInputsAtom } from '@/state/calculator-atoms';
import { InlineFormula } from '@/ui/formula/inline-formula';
import { SegmentedControl, type SegmentOption } from '@/ui/segmented-control';

import { angleUnitAtom, selectAngleUnitAtom, shiftFormAtom } from '../editing/field-atoms';

const MIN_SELECTOR_WIDTH = 140;

/** The selectors of the shift form and the angle unit, as items of a wrapping row. */
export function OptionSelectors(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const selectedShiftForm = useAtomValue(shiftFormAtom);
  const selectedAngleUnit = useAtomValue(angleUnitAtom);
  const editInputs = useSetAtom(editInputsAtom);
  const selectAngleUnit = useSetAtom(selectAngleUnitAtom);
  const selectorStyle = { flexGrow: 1, flexShrink: 1, width: MIN_SELECTOR_WIDTH * fontScale };

  const createShiftFormOption = (shiftForm: ShiftForm): SegmentOption<ShiftForm> => {
    const argument = buildArgument({ ...SYMBOLS, fn: 'sin', shiftForm }, SYMBOLS.x);
    return {
      value: shiftForm,
      label: t(`calculator.shiftForms.${shiftForm}`),
      renderContent: (color) => <InlineFormula expression={argument} color={color} />,
    };
  };

  return (
    <>
      <SegmentedControl
        label={t('calculator.selectors.shiftForm')}
        options={SHIFT_FORMS.map(createShiftFormOption)}
        selectedValue={selectedShiftForm}
        onSelect={(shiftForm) => editInputs({ shiftForm })}
        style={selectorStyle}
      />
      <SegmentedControl
        label={t('calculator.selectors.angleUnit')}
        options={ANGLE_UNITS.map((value) => ({ value, label: t(`common.angleUnits.${value}`) }))}
        selectedValue={selectedAngleUnit}
        onSelect={selectAngleUnit}
        style={selectorStyle}
      />
    </>
  );
}

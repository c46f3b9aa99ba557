import { atom } from 'jotai';

import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { type FieldErrorCode, validateField } from '@/math/input/validate-field';
import { calculatorInputsAtom, fieldErrorsAtom } from '@/state/calculator-atoms';

import { lastValidTextsAtom } from '../editing/editing-atoms';
import { activeFieldAtom } from '../editing/field-atoms';

/** Errors of a text that further keys can make valid: `−`, `3/`, `0.` or `1/0`. */
const INCOMPLETE_TEXT_ERRORS: readonly FieldErrorCode[] = ['missingNumber', 'zero', 'zeroDenominator'];

/** The form as the preview shows it: a half-typed value is replaced by the field's last valid text. */
export const previewInputsAtom = atom<CalculatorInputs>((get) => {
  const inputs = get(calculatorInputsAtom);
  const field = get(activeFieldAtom);
  if (field === null || get(fieldErrorsAtom)[field] !== undefined) return inputs;

  const result = validateField(field, inputs[`${field}Text`], inputs.angleUnit);
  if (result.isValid || !INCOMPLETE_TEXT_ERRORS.includes(result.error)) return inputs;
  return { ...inputs, [`${field}Text`]: get(lastValidTextsAtom)[field] ?? '' };
});

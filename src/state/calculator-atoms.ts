import { atom } from 'jotai';

import { type CalculatorInputs, EMPTY_INPUTS } from '@/math/input/calculator-inputs';
import { type FieldErrors } from '@/math/input/validate-inputs';

export const calculatorInputsAtom = atom<CalculatorInputs>(EMPTY_INPUTS);

export const fieldErrorsAtom = atom<FieldErrors>({});

/** Replaces the whole form of the Calculator. */
export const loadInputsAtom = atom(null, (_get, set, inputs: CalculatorInputs) => {
  set(calculatorInputsAtom, inputs);
  set(fieldErrorsAtom, {});
});

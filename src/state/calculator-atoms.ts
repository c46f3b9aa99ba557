import { atom } from 'jotai';

import { FUNCTION_TABLE } from '@/math/functions/function-table';
import { type CalculatorInputs, EMPTY_INPUTS } from '@/math/input/calculator-inputs';
import { type FieldErrors } from '@/math/input/validate-inputs';

/** The inputs that only "More options" can change. A reciprocal function in `fn` is an option too. */
const OPTION_KEYS = ['cText', 'dText', 'shiftForm', 'angleUnit'] as const;

export function hasOptionInEffect(inputs: CalculatorInputs): boolean {
  const isReciprocal = FUNCTION_TABLE[inputs.fn].reciprocalOf !== null;
  return isReciprocal || OPTION_KEYS.some((key) => inputs[key] !== EMPTY_INPUTS[key]);
}

function resetOptions(inputs: CalculatorInputs): CalculatorInputs {
  const emptyOptions = Object.fromEntries(OPTION_KEYS.map((key) => [key, EMPTY_INPUTS[key]]));
  return { ...inputs, ...emptyOptions, fn: FUNCTION_TABLE[inputs.fn].reciprocalOf ?? inputs.fn };
}

export const calculatorInputsAtom = atom<CalculatorInputs>(EMPTY_INPUTS);

/** One shared object, so that clearing errors that are already clear renders no field. */
const NO_FIELD_ERRORS: FieldErrors = {};

export const fieldErrorsAtom = atom(NO_FIELD_ERRORS);

/** Keeps the options open while none of them is in effect. */
const shouldKeepOptionsOpenAtom = atom(false);

/** True whenever an option is in effect. Setting it to false resets the options. */
export const areOptionsOpenAtom = atom(
  (get) => get(shouldKeepOptionsOpenAtom) || hasOptionInEffect(get(calculatorInputsAtom)),
  (_get, set, areOpen: boolean) => {
    set(shouldKeepOptionsOpenAtom, areOpen);
    if (!areOpen) set(calculatorInputsAtom, resetOptions);
  },
);

/** Applies the user's `changes` to the form. Open options stay open, also if no option remains in effect. */
export const editInputsAtom = atom(null, (get, set, changes: Partial<CalculatorInputs>) => {
  set(shouldKeepOptionsOpenAtom, get(areOptionsOpenAtom));
  set(calculatorInputsAtom, { ...get(calculatorInputsAtom), ...changes });
});

/** Replaces the whole form of the Calculator. */
export const loadInputsAtom = atom(null, (_get, set, inputs: CalculatorInputs) => {
  set(calculatorInputsAtom, inputs);
  set(fieldErrorsAtom, NO_FIELD_ERRORS);
});

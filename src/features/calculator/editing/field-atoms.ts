import { atom } from 'jotai';

import { type FieldName, FIELD_BY_MODE } from '@/math/input/calculator-inputs';
import { type FieldErrorCode } from '@/math/input/validate-field';
import { type AngleUnit } from '@/math/numbers/angle-unit';
import {
  areOptionsOpenAtom,
  calculatorInputsAtom,
  editInputsAtom,
  fieldErrorsAtom,
} from '@/state/calculator-atoms';

/** The fields that are read in the selected angle unit. */
export const ANGLE_FIELDS: readonly FieldName[] = ['x', 'c'];

// A component that reads one of these atoms does not render when a text changes.
export const functionNameAtom = atom((get) => get(calculatorInputsAtom).fn);
export const modeAtom = atom((get) => get(calculatorInputsAtom).mode);
export const shiftFormAtom = atom((get) => get(calculatorInputsAtom).shiftForm);
export const angleUnitAtom = atom((get) => get(calculatorInputsAtom).angleUnit);

const modeFieldAtom = atom<FieldName>((get) => FIELD_BY_MODE[get(modeAtom)]);

/** The visible fields, in reading order. */
export const fieldRowsAtom = atom<FieldName[][]>((get) => {
  const mainRow: FieldName[] = ['a', 'b', get(modeFieldAtom)];
  return get(areOptionsOpenAtom) ? [mainRow, ['c', 'd']] : [mainRow];
});

const requestedFieldAtom = atom<FieldName | null>(null);

/**
 * The visible field that the keypad edits, or null while the keypad is closed. It is independent of
 * the native focus, which a hardware keyboard can move to a key.
 */
export const activeFieldAtom = atom(
  (get) => {
    const field = get(requestedFieldAtom);
    if (field === 'x' || field === 'n') return get(modeFieldAtom);
    return field;
  },
  (_get, set, field: FieldName | null) => set(requestedFieldAtom, field),
);

export const isKeypadOpenAtom = atom((get) => get(activeFieldAtom) !== null);

export const closeKeypadAtom = atom(null, (_get, set) => set(activeFieldAtom, null));

export interface VisibleError {
  field: FieldName;
  errorCode: FieldErrorCode;
}

/** The errors of the visible fields, in reading order. */
export const visibleErrorsAtom = atom<VisibleError[]>((get) => {
  const fieldErrors = get(fieldErrorsAtom);
  const fields = get(fieldRowsAtom).flat();
  return fields.flatMap((field) => {
    const errorCode = fieldErrors[field];
    return errorCode ? [{ field, errorCode }] : [];
  });
});

/** The field that the form keeps in view. */
export const scrollTargetFieldAtom = atom((get) => get(activeFieldAtom) ?? get(visibleErrorsAtom)[0]?.field);

export const clearFieldErrorAtom = atom(null, (get, set, field: FieldName) => {
  const { [field]: clearedError, ...remainingErrors } = get(fieldErrorsAtom);
  if (clearedError !== undefined) set(fieldErrorsAtom, remainingErrors);
});

export const selectAngleUnitAtom = atom(null, (_get, set, angleUnit: AngleUnit) => {
  set(editInputsAtom, { angleUnit });
  for (const field of ANGLE_FIELDS) set(clearFieldErrorAtom, field);
});

/** Closes and resets the options, and with them the keypad and the errors that the options caused. */
export const closeOptionsAtom = atom(null, (_get, set) => {
  set(areOptionsOpenAtom, false);
  set(closeKeypadAtom);
  for (const field of [...ANGLE_FIELDS, 'd'] as const) set(clearFieldErrorAtom, field);
});

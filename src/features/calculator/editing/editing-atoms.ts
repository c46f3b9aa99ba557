import { atom } from 'jotai';
import { Platform } from 'react-native';

import { type FieldName } from '@/math/input/calculator-inputs';
import { validateField } from '@/math/input/validate-field';
import { type FieldErrors } from '@/math/input/validate-inputs';
import { calculatorInputsAtom, editInputsAtom, fieldErrorsAtom } from '@/state/calculator-atoms';

import { activeFieldAtom, clearFieldErrorAtom, fieldRowsAtom, visibleErrorsAtom } from './field-atoms';
import { createCaret, createEditableText, type TextEdit, type TextSelection } from './text-edits';

/**
 * Android reports a selection that JavaScript has set as if the user had made it. During fast typing
 * that event can arrive after the next key press, where it would move the caret back by one character.
 */
export const SELECTION_EVENT_TIMEOUT_MS = 250;

/**
 * Each field keeps its selection while it is inactive. Setting one on focus would send a native command
 * that overrides the caret position of the user's tap.
 */
export const selectionsAtom = atom<Partial<Record<FieldName, TextSelection>>>({});

/** The most recent text of each field that was valid before an edit replaced it. */
export const lastValidTextsAtom = atom<Partial<Record<FieldName, string>>>({});

const lastKeypadEditTimeAtom = atom(-Infinity);

const setSelectionAtom = atom(null, (get, set, field: FieldName, selection: TextSelection) => {
  set(selectionsAtom, { ...get(selectionsAtom), [field]: selection });
});

export const reportNativeSelectionAtom = atom(
  null,
  (get, set, field: FieldName, selection: TextSelection) => {
    const isAfterKeypadEdit = performance.now() - get(lastKeypadEditTimeAtom) < SELECTION_EVENT_TIMEOUT_MS;
    if (Platform.OS === 'android' && isAfterKeypadEdit) return;
    set(setSelectionAtom, field, selection);
  },
);

export const setFieldTextAtom = atom(null, (get, set, field: FieldName, text: string) => {
  const inputs = get(calculatorInputsAtom);
  const previousText = inputs[`${field}Text`];
  if (text === previousText) return;
  if (validateField(field, previousText, inputs.angleUnit).isValid) {
    set(lastValidTextsAtom, { ...get(lastValidTextsAtom), [field]: previousText });
  }
  set(editInputsAtom, { [`${field}Text`]: text });
  set(clearFieldErrorAtom, field);
});

/** Changes the active field's text and selection in one render, and so in one native command. */
export const applyKeypadEditAtom = atom(null, (get, set, applyEdit: TextEdit) => {
  const field = get(activeFieldAtom);
  if (field === null) return;
  const current = createEditableText(get(calculatorInputsAtom)[`${field}Text`], get(selectionsAtom)[field]);
  const { text, selection } = applyEdit(current);
  set(setFieldTextAtom, field, text);
  set(setSelectionAtom, field, selection);
  set(lastKeypadEditTimeAtom, performance.now());
});

/** Activates `field` with the caret at the end of its text. The active field keeps its selection. */
export const activateFieldAtom = atom(null, (get, set, field: FieldName) => {
  if (field === get(activeFieldAtom)) return;
  set(activeFieldAtom, field);
  set(setSelectionAtom, field, createCaret(get(calculatorInputsAtom)[`${field}Text`].length));
});

/** The first field follows the last one. */
export const activateNextFieldAtom = atom(null, (get, set) => {
  const activeField = get(activeFieldAtom);
  if (activeField === null) return;
  const fields = get(fieldRowsAtom).flat();
  set(activateFieldAtom, fields[fields.indexOf(activeField) + 1] ?? 'a');
});

/**
 * Flags the invalid fields, and moves an open keypad from a valid field to the first invalid one.
 * A closed keypad stays closed: its Clear key would appear under a double tap on the check mark.
 */
export const showFieldErrorsAtom = atom(null, (get, set, fieldErrors: FieldErrors) => {
  set(fieldErrorsAtom, fieldErrors);
  const activeField = get(activeFieldAtom);
  const [firstError] = get(visibleErrorsAtom);
  const isActiveFieldValid = activeField !== null && fieldErrors[activeField] === undefined;
  if (isActiveFieldValid && firstError) set(activateFieldAtom, firstError.field);
});

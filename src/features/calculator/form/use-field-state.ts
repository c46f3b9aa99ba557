import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { type FieldName } from '@/math/input/calculator-inputs';
import { type FieldErrorCode } from '@/math/input/validate-field';
import { calculatorInputsAtom, fieldErrorsAtom } from '@/state/calculator-atoms';

import { selectionsAtom } from '../editing/editing-atoms';
import { activeFieldAtom, scrollTargetFieldAtom } from '../editing/field-atoms';
import { type TextSelection } from '../editing/text-edits';

export interface FieldState {
  text: string;
  selection: TextSelection | undefined;
  errorCode: FieldErrorCode | undefined;
  isActive: boolean;
  isScrollTarget: boolean;
}

/** Subscribes to one field, so that typing in another field does not render the calling component. */
export function useFieldState(field: FieldName): FieldState {
  const textAtom = useMemo(() => atom((get) => get(calculatorInputsAtom)[`${field}Text`]), [field]);
  const selectionAtom = useMemo(() => atom((get) => get(selectionsAtom)[field]), [field]);

  return {
    text: useAtomValue(textAtom),
    selection: useAtomValue(selectionAtom),
    errorCode: useAtomValue(fieldErrorsAtom)[field],
    isActive: useAtomValue(activeFieldAtom) === field,
    isScrollTarget: useAtomValue(scrollTargetFieldAtom) === field,
  };
}

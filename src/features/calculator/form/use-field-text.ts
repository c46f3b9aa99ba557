import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';

import { type FieldName } from '@/math/input/calculator-inputs';
import { calculatorInputsAtom } from '@/state/calculator-atoms';

import { selectionsAtom } from '../editing/editing-atoms';
import { type TextSelection } from '../editing/text-edits';

// Both hooks subscribe to one field, so typing in another field does not render the calling component.

export function useFieldText(field: FieldName): string {
  const textAtom = useMemo(() => atom((get) => get(calculatorInputsAtom)[`${field}Text`]), [field]);
  return useAtomValue(textAtom);
}

export function useFieldSelection(field: FieldName): TextSelection | undefined {
  const selectionAtom = useMemo(() => atom((get) => get(selectionsAtom)[field]), [field]);
  return useAtomValue(selectionAtom);
}

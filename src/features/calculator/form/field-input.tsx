import { useSetAtom } from 'jotai';
import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { type FieldName } from '@/math/input/calculator-inputs';
import { useColors } from '@/ui/theme/theme-context';

import { CalculateContext } from '../calculate-context';
import { reportNativeSelectionAtom, setFieldTextAtom } from '../editing/editing-atoms';
import { activeFieldAtom } from '../editing/field-atoms';

interface FieldInputProps extends TextInputProps {
  field: FieldName;
  isActive: boolean;
}

/** A native input without the system keyboard, which keeps the caret, paste and hardware keys. */
export function FieldInput({ field, isActive, selection, ...inputProps }: FieldInputProps): ReactElement {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const setActiveField = useSetAtom(activeFieldAtom);
  const setFieldText = useSetAtom(setFieldTextAtom);
  const reportNativeSelection = useSetAtom(reportNativeSelectionAtom);
  const calculate = useContext(CalculateContext);

  // Every key press changes `selection`, so the input also regains a focus that has moved to a key.
  useEffect(() => {
    if (isActive) inputRef.current?.focus();
  }, [isActive, selection]);

  useEffect(() => {
    if (!isActive) inputRef.current?.blur();
  }, [isActive]);

  return (
    <TextInput
      {...inputProps}
      ref={inputRef}
      selection={selection}
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS derives the caret and a translucent highlight from this color; Android paints it as given.
      selectionColor={Platform.OS === 'android' ? colors.accentTint : colors.accent}
      disableFullscreenUI
      submitBehavior="submit"
      onFocus={() => setActiveField(field)}
      onChangeText={(text) => setFieldText(field, text)}
      onSelectionChange={({ nativeEvent }) => reportNativeSelection(field, nativeEvent.selection)}
      onSubmitEditing={calculate}
    />
  );
}

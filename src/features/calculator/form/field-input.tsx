import { useSetAtom } from 'jotai';
import { type ReactElement, useContext, useEffect, useRef } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { type FieldName } from '@/math/input/calculator-inputs';
import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { useColors } from '@/ui/theme/theme-context';

import { selectFieldFont } from './field-metrics';
import { useFieldSelection, useFieldText } from './use-field-text';
import { CalculateContext } from '../calculate-context';
import { reportNativeSelectionAtom, setFieldTextAtom } from '../editing/editing-atoms';
import { activeFieldAtom } from '../editing/field-atoms';

interface FieldInputProps extends TextInputProps {
  field: FieldName;
  isActive: boolean;
}

/** A native input without the system keyboard, which keeps the caret, paste and hardware keys. */
export function FieldInput({ field, isActive, ...inputProps }: FieldInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const text = useFieldText(field);
  const selection = useFieldSelection(field);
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
      value={text}
      selection={selection}
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      placeholderTextColor={colors.placeholder}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      // iOS derives the caret and a translucent highlight from this color; Android paints it as given.
      selectionColor={Platform.OS === 'android' ? colors.accentTint : colors.accent}
      disableFullscreenUI
      submitBehavior="submit"
      onFocus={() => setActiveField(field)}
      onChangeText={(changedText) => setFieldText(field, changedText)}
      onSelectionChange={({ nativeEvent }) => reportNativeSelection(field, nativeEvent.selection)}
      onSubmitEditing={calculate}
      style={[styles.input, selectFieldFont(text)]}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 38,
    padding: 0,
    includeFontPadding: false,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

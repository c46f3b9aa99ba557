import { useSetAtom } from 'jotai';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Delete from 'lucide-react-native/icons/delete';
import { type ReactElement, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/ui/theme/create-styles-hook';
import { RADIUS, SPACING } from '@/ui/theme/metrics';

import { Key } from './key';
import { RepeatingKey } from './repeating-key';
import { CalculateContext } from '../calculate-context';
import { activateNextFieldAtom, applyKeypadEditAtom } from '../editing/editing-atoms';
import { closeKeypadAtom } from '../editing/field-atoms';
import {
  clearText,
  deleteBackward,
  moveCaretLeft,
  moveCaretRight,
  replaceSelection,
} from '../editing/text-edits';
import { useCalculatorLayout } from '../use-calculator-layout';

/** It only writes atoms, so a key press does not render it again. */
export function Keypad(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { keyRowHeight } = useCalculatorLayout();
  const applyEdit = useSetAtom(applyKeypadEditAtom);
  const activateNextField = useSetAtom(activateNextFieldAtom);
  const closeKeypad = useSetAtom(closeKeypadAtom);
  const calculate = useContext(CalculateContext);

  const rowStyle = [styles.row, { minHeight: keyRowHeight }];
  const insertText = (text: string): void => applyEdit((current) => replaceSelection(current, text));

  const renderDigitKey = (digit: string, columnSpan = 1): ReactElement => (
    <Key
      variant="digit"
      label={digit}
      content={digit}
      columnSpan={columnSpan}
      onPress={() => insertText(digit)}
    />
  );
  const renderSymbolKey = (symbol: string, label: string): ReactElement => (
    <Key variant="symbol" label={label} content={symbol} onPress={() => insertText(symbol)} />
  );

  return (
    <View
      role="group"
      aria-label={t('calculator.keypad')}
      onAccessibilityEscape={closeKeypad}
      // A pointer's default action would move the focus from the field to the key.
      onPointerDown={(event) => event.preventDefault()}
      style={[styles.keypad, { paddingBottom: Math.max(insets.bottom, SPACING.xs) }]}
    >
      <View style={styles.row}>
        <RepeatingKey
          variant="toolbar"
          label={t('calculator.keys.caretLeft')}
          content={ArrowLeft}
          edit={moveCaretLeft}
        />
        <RepeatingKey
          variant="toolbar"
          label={t('calculator.keys.caretRight')}
          content={ArrowRight}
          edit={moveCaretRight}
        />
        <View style={styles.spacer} />
        <Key
          variant="toolbar"
          label={t('calculator.keys.hide')}
          content={ChevronDown}
          onPress={closeKeypad}
        />
      </View>
      <View style={rowStyle}>
        {renderDigitKey('7')}
        {renderDigitKey('8')}
        {renderDigitKey('9')}
        {renderSymbolKey('/', t('calculator.keys.fractionBar'))}
        <RepeatingKey
          variant="command"
          label={t('calculator.keys.backspace')}
          content={Delete}
          edit={deleteBackward}
        />
      </View>
      <View style={rowStyle}>
        {renderDigitKey('4')}
        {renderDigitKey('5')}
        {renderDigitKey('6')}
        {renderSymbolKey('π', t('calculator.keys.pi'))}
        <Key
          variant="command"
          label={t('calculator.keys.clear')}
          content={t('calculator.keys.clear')}
          onPress={() => applyEdit(clearText)}
        />
      </View>
      <View style={rowStyle}>
        {renderDigitKey('1')}
        {renderDigitKey('2')}
        {renderDigitKey('3')}
        {renderSymbolKey('−', t('calculator.keys.minus'))}
        <Key
          variant="command"
          label={t('calculator.keys.nextField')}
          content={t('calculator.keys.next')}
          onPress={activateNextField}
        />
      </View>
      <View style={rowStyle}>
        {renderDigitKey('0', 2)}
        <Key
          variant="digit"
          label={t('calculator.keys.decimalPoint')}
          content="."
          onPress={() => insertText('.')}
        />
        <Key
          variant="primary"
          label={t('calculator.calculate')}
          content={Check}
          columnSpan={2}
          onPress={calculate}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  keypad: {
    paddingHorizontal: SPACING.sm,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    backgroundColor: colors.surfaceSunken,
  },
  row: { flexDirection: 'row' },
  spacer: { flex: 1 },
}));

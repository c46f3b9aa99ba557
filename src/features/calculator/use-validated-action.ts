import { type TFunction } from 'i18next';
import { useStore } from 'jotai';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getFieldLabel } from '@/i18n/term-names';
import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { validateInputs } from '@/math/input/validate-inputs';
import { calculatorInputsAtom } from '@/state/calculator-atoms';
import { playErrorHaptic } from '@/ui/haptics';

import { showFieldErrorsAtom } from './editing/editing-atoms';
import { type VisibleError, visibleErrorsAtom } from './editing/field-atoms';
import { describeFieldError } from './field-messages';

function announceErrors(t: TFunction, errors: VisibleError[]): void {
  const sentences = errors.map(({ field, errorCode }) =>
    t('calculator.errorAnnouncement', {
      label: getFieldLabel(t, field),
      message: describeFieldError(t, errorCode),
    }),
  );
  AccessibilityInfo.announceForAccessibility(sentences.join(' '));
}

/**
 * Returns a callback that passes a valid form to `onValid`, or flags every invalid field. It reads the form
 * when it runs, so the calling component does not render when a text changes.
 */
export function useValidatedAction(onValid: (inputs: CalculatorInputs) => void): () => void {
  const { t } = useTranslation();
  const store = useStore();

  return useCallback(() => {
    const inputs = store.get(calculatorInputsAtom);
    const validation = validateInputs(inputs);
    if (validation.isValid) {
      onValid(inputs);
      return;
    }
    store.set(showFieldErrorsAtom, validation.errors);
    playErrorHaptic();
    announceErrors(t, store.get(visibleErrorsAtom));
  }, [onValid, store, t]);
}

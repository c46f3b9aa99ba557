import { type TFunction } from 'i18next';
import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { validateInputs } from '@/math/input/validate-inputs';
import { calculatorInputsAtom } from '@/state/calculator-atoms';
import { useSubmitCalculation } from '@/state/use-submit-calculation';
import { playErrorHaptic } from '@/ui/haptics';

import { showFieldErrorsAtom } from './editing/editing-atoms';
import { type VisibleError, visibleErrorsAtom } from './editing/field-atoms';
import { describeFieldError, getFieldLabel } from './field-text';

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
 * Returns the check mark's action, which submits a valid form or flags every invalid field. It reads the
 * form when it runs, so the calling component does not render when a text changes.
 */
export function useCalculate(): () => void {
  const { t } = useTranslation();
  const store = useStore();
  const submitCalculation = useSubmitCalculation();

  return () => {
    const inputs = store.get(calculatorInputsAtom);
    const validation = validateInputs(inputs);
    if (validation.isValid) {
      submitCalculation(inputs);
      return;
    }
    store.set(showFieldErrorsAtom, validation.errors);
    playErrorHaptic();
    announceErrors(t, store.get(visibleErrorsAtom));
  };
}

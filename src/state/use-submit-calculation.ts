import { useFocusEffect } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useCallback, useRef } from 'react';

import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { useServices } from '@/services/services-context';

import { saveCalculationAtom } from './calculation-saving';
import { loadInputsAtom } from './calculator-atoms';
import { openInputRoute } from './input-routes';

/**
 * Returns a stable callback that fills the Calculator with valid `inputs`, opens their Result and saves them in
 * the background. Further calls are ignored until the calling screen is focused again, so a double tap saves once.
 */
export function useSubmitCalculation(): (inputs: CalculatorInputs) => void {
  const { storage } = useServices();
  const loadInputs = useSetAtom(loadInputsAtom);
  const saveCalculation = useSetAtom(saveCalculationAtom);
  const hasSubmittedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      hasSubmittedRef.current = false;
    }, []),
  );

  return useCallback(
    (inputs) => {
      if (hasSubmittedRef.current) return;
      hasSubmittedRef.current = true;

      const createdAt = Date.now();
      loadInputs(inputs);
      openInputRoute('/result', inputs, { createdAt });
      void saveCalculation(storage.calculations, { inputs, createdAt });
    },
    [loadInputs, saveCalculation, storage],
  );
}

import { useSetAtom } from 'jotai';
import { useCallback } from 'react';

import { type CalculatorInputs } from '@/math/input/calculator-inputs';

import { loadInputsAtom } from './calculator-atoms';
import { openInputRoute } from './input-routes';

/** Returns a stable callback that fills the Calculator with valid `inputs` and opens their Result. */
export function useSubmitCalculation(): (inputs: CalculatorInputs) => void {
  const loadInputs = useSetAtom(loadInputsAtom);
  return useCallback(
    (inputs) => {
      loadInputs(inputs);
      openInputRoute('/result', inputs);
    },
    [loadInputs],
  );
}

import { router } from 'expo-router';
import { useSetAtom } from 'jotai';

import { type CalculatorInputs } from '@/math/input/calculator-inputs';

import { loadInputsAtom } from './calculator-atoms';

/** Returns a callback that closes the stacked screens and fills the Calculator. Null keeps its form. */
export function useOpenCalculator(): (inputs: CalculatorInputs | null) => void {
  const loadInputs = useSetAtom(loadInputsAtom);
  return (inputs) => {
    if (inputs) loadInputs(inputs);
    router.dismissTo('/');
  };
}

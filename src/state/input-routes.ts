import { router } from 'expo-router';

import { type CalculatorInputs } from '@/math/input/calculator-inputs';

/** Opens a screen that takes the form as its route parameters and reads them with `decodeInputs`. */
export function openInputRoute(
  pathname: '/result' | '/explore',
  inputs: CalculatorInputs,
  extraParams: { createdAt?: number } = {},
): void {
  router.navigate({ pathname, params: { ...inputs, ...extraParams } });
}

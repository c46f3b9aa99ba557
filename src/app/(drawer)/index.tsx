import { type ReactElement } from 'react';

import { CalculatorScreen } from '@/features/calculator/calculator-screen';

export default function CalculatorRoute(): ReactElement {
  return <CalculatorScreen />;
}

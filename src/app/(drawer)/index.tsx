import { type ReactElement } from 'react';

import { AdBanner } from '@/features/ads/ad-banner';
import { CalculatorScreen } from '@/features/calculator/calculator-screen';

export default function CalculatorRoute(): ReactElement {
  return <CalculatorScreen adBanner={<AdBanner />} />;
}

import { type ReactElement } from 'react';

import { AboutScreen } from '@/features/about/about-screen';
import { useShowPrivacyOptions } from '@/features/ads/ad-consent';

export default function AboutRoute(): ReactElement {
  const showPrivacyOptions = useShowPrivacyOptions();
  return <AboutScreen showAdPrivacyOptions={showPrivacyOptions} />;
}

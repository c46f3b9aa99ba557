import { type AdSlot } from '@/services/ad-slot';

import { showDialog } from './dialog-host';
import { createPlaceholderAdSlot, type PlaceholderAdOptions } from './placeholder-ad-slot';
import { selectScenario } from './select-scenario';

/** Values of the launch URL's `ads` parameter. */
const AD_SCENARIOS: Record<string, PlaceholderAdOptions> = {
  failed: { loadOutcome: 'failed' },
  timeout: { loadOutcome: 'noResponse' },
  'consent-refused': { canRequestAds: false, isPrivacyOptionsRequired: true },
  'privacy-options': { isPrivacyOptionsRequired: true },
};

export function createDevAdSlot(launchUrl: URL): AdSlot {
  const adSlot = createPlaceholderAdSlot(selectScenario(launchUrl, 'ads', AD_SCENARIOS));
  return {
    ...adSlot,
    showPrivacyOptions: async () => {
      await showDialog({
        title: 'Privacy options',
        message: 'On a phone, Google’s form opens here.',
        confirmLabel: 'Close',
      });
      return adSlot.showPrivacyOptions();
    },
  };
}

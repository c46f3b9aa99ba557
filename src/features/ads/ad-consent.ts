import { atom, useAtom, useAtomValue, useStore } from 'jotai';
import { useCallback, useEffect, useRef } from 'react';

import { type AdConsent } from '@/services/ad-slot';
import { useServices } from '@/services/services-context';
import { adsRemovedAtom } from '@/state/ads-removed-atom';
import { useForegroundListener } from '@/state/use-foreground-listener';

const NO_CONSENT: AdConsent = { canRequestAds: false, isPrivacyOptionsRequired: false };

/** Null until the first initialization has settled. */
export const adConsentAtom = atom<AdConsent | null>(null);

/** Initializes the ads SDK once it is known that ads are not removed, and retries on foreground. */
export function useAdsInitialization(): void {
  const { adSlot } = useServices();
  const atomStore = useStore();
  const areAdsEnabled = useAtomValue(adsRemovedAtom) === false;
  const isInitializingRef = useRef(false);

  const initializeAds = useCallback(async () => {
    if (!areAdsEnabled || isInitializingRef.current || atomStore.get(adConsentAtom)?.canRequestAds) return;
    isInitializingRef.current = true;
    atomStore.set(adConsentAtom, await adSlot.initialize().catch(() => NO_CONSENT));
    isInitializingRef.current = false;
  }, [adSlot, areAdsEnabled, atomStore]);

  useEffect(() => {
    void initializeAds();
  }, [initializeAds]);
  useForegroundListener(initializeAds);
}

/** Returns the function that shows the privacy options form, or null where the form is not required. */
export function useShowPrivacyOptions(): (() => Promise<void>) | null {
  const { adSlot } = useServices();
  const [consent, setConsent] = useAtom(adConsentAtom);
  if (!consent?.isPrivacyOptionsRequired) return null;
  return async () => setConsent(await adSlot.showPrivacyOptions());
}

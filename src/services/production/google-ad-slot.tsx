import { type ReactElement } from 'react';
import {
  AdsConsent,
  type AdsConsentInfo,
  AdsConsentPrivacyOptionsRequirementStatus,
  AgeRestrictedTreatment,
  BannerAd,
  BannerAdSize,
  MaxAdContentRating,
  MobileAds,
} from 'react-native-google-mobile-ads';

import { type AdConsent, type AdSlot, type BannerProps } from '../ad-slot';

// The users include children and the app has no age screen, so every user is treated as a child.
const CONSENT_OPTIONS = { tagForUnderAgeOfConsent: true };
const REQUEST_CONFIGURATION = {
  ageRestrictedTreatment: AgeRestrictedTreatment.CHILD,
  maxAdContentRating: MaxAdContentRating.G,
};
const REQUEST_OPTIONS = { requestNonPersonalizedAdsOnly: true };

/** Starts the SDK if `consentInfo` permits ads. The SDK ignores a repeated start. */
async function applyConsent(consentInfo: AdsConsentInfo): Promise<AdConsent> {
  const { canRequestAds, privacyOptionsRequirementStatus } = consentInfo;
  if (canRequestAds) {
    // `initialize` may preload ads, so the configuration precedes it.
    await MobileAds().setRequestConfiguration(REQUEST_CONFIGURATION);
    await MobileAds().initialize();
  }
  return {
    canRequestAds,
    isPrivacyOptionsRequired:
      privacyOptionsRequirementStatus === AdsConsentPrivacyOptionsRequirementStatus.REQUIRED,
  };
}

async function initializeAds(): Promise<AdConsent> {
  // After a failed update, the consent that an earlier launch stored still applies.
  await AdsConsent.gatherConsent(CONSENT_OPTIONS).catch(() => undefined);
  return applyConsent(await AdsConsent.getConsentInfo());
}

async function showPrivacyOptions(): Promise<AdConsent> {
  return applyConsent(await AdsConsent.showPrivacyOptionsForm());
}

/** Returns `AdSlot` on Google Mobile Ads. Nothing reaches the SDK before `initialize` is called. */
export function createGoogleAdSlot(bannerUnitId: string): AdSlot {
  function Banner({ onLoad, onError }: BannerProps): ReactElement {
    return (
      <BannerAd
        unitId={bannerUnitId}
        size={BannerAdSize.BANNER}
        requestOptions={REQUEST_OPTIONS}
        onAdLoaded={onLoad}
        onAdFailedToLoad={onError}
      />
    );
  }

  return { initialize: initializeAds, showPrivacyOptions, Banner };
}

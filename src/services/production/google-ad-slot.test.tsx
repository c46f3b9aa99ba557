import { render } from '@testing-library/react-native';
import { AdsConsent, type AdsConsentInfo, BannerAd, MobileAds } from 'react-native-google-mobile-ads';

import { createGoogleAdSlot } from './google-ad-slot';

jest.mock('react-native-google-mobile-ads', () => {
  const sdk = { setRequestConfiguration: jest.fn(), initialize: jest.fn() };
  return {
    AdsConsentPrivacyOptionsRequirementStatus: { REQUIRED: 'REQUIRED' },
    AgeRestrictedTreatment: { CHILD: 'child' },
    BannerAdSize: { BANNER: 'BANNER' },
    MaxAdContentRating: { G: 'G' },
    AdsConsent: { gatherConsent: jest.fn(), getConsentInfo: jest.fn(), showPrivacyOptionsForm: jest.fn() },
    MobileAds: () => sdk,
    BannerAd: jest.fn(() => null),
  };
});

const consent = jest.mocked(AdsConsent);
const sdk = jest.mocked(MobileAds());

const BANNER_UNIT_ID = 'ca-app-pub-0000000000000000/0000000001';
const GRANTED_CONSENT = {
  canRequestAds: true,
  privacyOptionsRequirementStatus: 'NOT_REQUIRED',
} as AdsConsentInfo;
const REFUSED_CONSENT = {
  canRequestAds: false,
  privacyOptionsRequirementStatus: 'REQUIRED',
} as AdsConsentInfo;

const adSlot = createGoogleAdSlot(BANNER_UNIT_ID);

beforeEach(() => {
  consent.gatherConsent.mockResolvedValue(GRANTED_CONSENT);
  consent.getConsentInfo.mockResolvedValue(GRANTED_CONSENT);
});

test('gathers consent, reads it, configures the SDK and starts it, in that order', async () => {
  await adSlot.initialize();

  const [gatherIndex, readIndex, configureIndex, startIndex] = [
    consent.gatherConsent,
    consent.getConsentInfo,
    sdk.setRequestConfiguration,
    sdk.initialize,
  ].map((step) => step.mock.invocationCallOrder[0]);
  expect(gatherIndex).toBeLessThan(readIndex);
  expect(readIndex).toBeLessThan(configureIndex);
  expect(configureIndex).toBeLessThan(startIndex);
});

test('gathers consent as for a user under the age of consent', async () => {
  await adSlot.initialize();

  expect(consent.gatherConsent).toHaveBeenCalledWith({ tagForUnderAgeOfConsent: true });
});

test('requests only ads that are rated for children', async () => {
  await adSlot.initialize();

  expect(sdk.setRequestConfiguration).toHaveBeenCalledWith({
    ageRestrictedTreatment: 'child',
    maxAdContentRating: 'G',
  });
});

test('uses the stored consent when the update fails', async () => {
  consent.gatherConsent.mockRejectedValue(new Error('The network is unreachable'));

  expect(await adSlot.initialize()).toEqual({ canRequestAds: true, isPrivacyOptionsRequired: false });
});

test('does not start the SDK when consent is refused', async () => {
  consent.getConsentInfo.mockResolvedValue(REFUSED_CONSENT);

  await adSlot.initialize();

  expect(sdk.initialize).not.toHaveBeenCalled();
});

test('reports that the privacy options form is required after a refusal', async () => {
  consent.getConsentInfo.mockResolvedValue(REFUSED_CONSENT);

  expect(await adSlot.initialize()).toEqual({ canRequestAds: false, isPrivacyOptionsRequired: true });
});

test('starts the SDK when consent is given in the privacy options form', async () => {
  consent.showPrivacyOptionsForm.mockResolvedValue(GRANTED_CONSENT);

  await adSlot.showPrivacyOptions();

  expect(sdk.initialize).toHaveBeenCalledTimes(1);
});

test('requests a non-personalized standard banner that reports its outcome', () => {
  const onLoad = jest.fn();
  const onError = jest.fn();

  render(<adSlot.Banner onLoad={onLoad} onError={onError} />);

  expect(jest.mocked(BannerAd).mock.lastCall[0]).toEqual({
    unitId: BANNER_UNIT_ID,
    size: 'BANNER',
    requestOptions: { requestNonPersonalizedAdsOnly: true },
    onAdLoaded: onLoad,
    onAdFailedToLoad: onError,
  });
});

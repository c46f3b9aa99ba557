import { type ComponentType } from 'react';

/** The standard banner format, in points. */
export const BANNER_SIZE = { width: 320, height: 50 } as const;

export interface AdConsent {
  canRequestAds: boolean;
  /** Whether the user's region requires an entry point to the privacy options form. */
  isPrivacyOptionsRequired: boolean;
}

export interface BannerProps {
  onLoad: () => void;
  onError: () => void;
}

export interface AdSlot {
  /** Gathers consent and, if it permits ads, starts the ads SDK. Rejects when the SDK does not start. */
  initialize: () => Promise<AdConsent>;
  /** Resolves to the updated consent when the form closes. Rejects when it cannot be shown. */
  showPrivacyOptions: () => Promise<AdConsent>;
  /** Requests an ad on mount, so it requires `canRequestAds`. It may call neither of its callbacks. */
  Banner: ComponentType<BannerProps>;
}

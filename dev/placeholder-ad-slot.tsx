import { type AdConsent, type AdSlot, BANNER_SIZE, type BannerProps } from '@/services/ad-slot';
import { AppText } from '@/ui/app-text';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

export interface PlaceholderAdOptions extends Partial<AdConsent> {
  loadOutcome?: 'loaded' | 'failed' | 'noResponse';
}

/** Returns an `AdSlot` that draws a placeholder and uses no network. */
export function createPlaceholderAdSlot({
  loadOutcome = 'loaded',
  canRequestAds = true,
  isPrivacyOptionsRequired = false,
}: PlaceholderAdOptions = {}): AdSlot {
  const getConsent = async (): Promise<AdConsent> => ({ canRequestAds, isPrivacyOptionsRequired });

  function Banner({ onLoad, onError }: BannerProps): ReactElement | null {
    useEffect(() => {
      if (loadOutcome === 'loaded') onLoad();
      if (loadOutcome === 'failed') onError();
    }, [onLoad, onError]);

    if (loadOutcome !== 'loaded') return null;
    return (
      <View style={styles.banner}>
        <AppText variant="caption" color="textMuted">
          Banner ad
        </AppText>
      </View>
    );
  }

  return { initialize: getConsent, showPrivacyOptions: getConsent, Banner };
}

const styles = StyleSheet.create({
  banner: { ...BANNER_SIZE, alignItems: 'center', justifyContent: 'center' },
});

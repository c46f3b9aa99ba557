import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement } from 'react';

import { useAdsInitialization } from '@/features/ads/ad-consent';
import { LayoutErrorFallback, ScreenErrorFallback } from '@/features/recovery/error-screen';
import { usePurchaseSync } from '@/features/remove-ads/use-purchase-sync';
import { useLastInputsPersistence } from '@/state/use-last-inputs-persistence';
import { NavigationThemeProvider } from '@/ui/theme/navigation-theme-provider';

export const ErrorBoundary = LayoutErrorFallback;

/** Keeps the Calculator below a screen that a deep link opens, so that going back always has a target. */
export const unstable_settings = { anchor: '(drawer)' };

export default function RootLayout(): ReactElement {
  useLastInputsPersistence();
  usePurchaseSync();
  useAdsInitialization();
  return (
    <NavigationThemeProvider>
      <StatusBar style="auto" />
      <Stack unstable_screenErrorBoundary={ScreenErrorFallback} screenOptions={{ headerShown: false }} />
    </NavigationThemeProvider>
  );
}

// Expo transpiles only this file; the hook lets it import other TypeScript files.
import 'tsx/cjs';

import { type ExpoConfig } from 'expo/config';

import { readBuildVariables } from './config/build-variables';
import { version } from './package.json';
import type { ProductionConfig } from './src/services/production/production-config';
import { BRAND_ACCENT, THEME_COLORS } from './src/ui/theme/colors';
import { LOGO } from './src/ui/theme/logo';

const variables = readBuildVariables(process.env);

const productionConfig: ProductionConfig = {
  appVersion: version,
  communityUrl: variables.COMMUNITY_URL,
  privacyPolicyUrl: variables.PRIVACY_POLICY_URL,
  tutorialBaseUrl: variables.TUTORIAL_BASE_URL,
  removeAdsProductId: variables.REMOVE_ADS_PRODUCT_ID,
  iosBannerId: variables.ADMOB_IOS_BANNER_ID,
  androidBannerId: variables.ADMOB_ANDROID_BANNER_ID,
};

const config: ExpoConfig = {
  name: 'Trig Calculator',
  slug: 'trig-calculator',
  scheme: 'trig-calculator',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: variables.APPLICATION_ID,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png', tinted: './assets/icon-tinted.png' },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: variables.APPLICATION_ID,
    adaptiveIcon: {
      backgroundColor: LOGO.tileColor,
      foregroundImage: './assets/icon-foreground.png',
      // A themed icon uses only the alpha channel, and the foreground has a single color.
      monochromeImage: './assets/icon-foreground.png',
    },
    // Automatic backup would upload the history, which the app promises to keep on the device.
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    blockedPermissions: [
      // Expo's project template requests these.
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      // The ads SDK requests these for identifiers and profiles, which must not be used for children.
      'com.google.android.gms.permission.AD_ID',
      'android.permission.ACCESS_ADSERVICES_AD_ID',
      'android.permission.ACCESS_ADSERVICES_ATTRIBUTION',
      'android.permission.ACCESS_ADSERVICES_TOPICS',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: THEME_COLORS.light[BRAND_ACCENT].background,
        dark: {
          image: './assets/splash-icon.png',
          backgroundColor: THEME_COLORS.dark[BRAND_ACCENT].background,
        },
      },
    ],
    [
      'expo-build-properties',
      {
        // With the iOS 27 SDK, an app without the scene lifecycle terminates at launch.
        ios: { enableSceneSupport: true },
        android: { extraProguardRules: '-keep class com.google.android.gms.internal.consent_sdk.** { *; }' },
      },
    ],
    'expo-iap',
    [
      'react-native-google-mobile-ads',
      {
        iosAppId: variables.ADMOB_IOS_APP_ID,
        androidAppId: variables.ADMOB_ANDROID_APP_ID,
        // Otherwise the SDK sends measurement data at launch, before consent and after ads are removed.
        delayAppMeasurementInit: true,
      },
    ],
  ],
  extra: { productionConfig, eas: { projectId: process.env.EAS_PROJECT_ID || undefined } },
};

export default config;

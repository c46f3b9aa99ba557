import { type ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Trig Calculator',
  slug: 'trig-calculator',
  scheme: 'trig-calculator',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  plugins: [['expo-router', { sitemap: false }]],
  extra: {
    communityUrl: process.env.COMMUNITY_URL ?? 'https://example.com/community',
    tutorialBaseUrl: process.env.TUTORIAL_BASE_URL ?? 'https://example.com/tutorials/',
  },
};

export default config;

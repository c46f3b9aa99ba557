import Constants from 'expo-constants';

import { type AppConfig, type Services } from '../services';
import { shareText, showConfirmDialog } from './system-dialogs';

export function createProductionServices(): Services {
  return {
    config: Constants.expoConfig?.extra as AppConfig,
    shareText,
    showConfirmDialog,
  };
}

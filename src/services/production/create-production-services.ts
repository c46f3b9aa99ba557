import Constants from 'expo-constants';

import { createAppStorage } from '@/storage/app-storage';
import { createSqliteDriver } from '@/storage/sqlite-driver';

import { type AppConfig, type Services } from '../services';
import { shareText, showConfirmDialog } from './system-dialogs';

/** Names the file on the device. Changing it abandons the stored data. */
const DATABASE_NAME = 'trig-calculator';

export function createProductionServices(): Services {
  return {
    config: Constants.expoConfig?.extra as AppConfig,
    storage: createAppStorage(createSqliteDriver(DATABASE_NAME)),
    shareText,
    showConfirmDialog,
  };
}

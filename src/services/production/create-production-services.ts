import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createAppStorage } from '@/storage/app-storage';
import { createSqliteDriver } from '@/storage/sqlite-driver';

import { type Services } from '../services';
import { createGoogleAdSlot } from './google-ad-slot';
import { type ProductionConfig } from './production-config';
import { StorePurchaseService } from './store-purchase-service';
import { shareText, showConfirmDialog } from './system-dialogs';

/** The name of the SQLite file. A different name opens a new, empty database. */
const DATABASE_NAME = 'trig-calculator';

export function createProductionServices(): Services {
  const config: ProductionConfig = Constants.expoConfig?.extra?.productionConfig;
  return {
    config,
    storage: createAppStorage(createSqliteDriver(DATABASE_NAME)),
    purchaseService: new StorePurchaseService(config.removeAdsProductId),
    adSlot: createGoogleAdSlot(Platform.OS === 'ios' ? config.iosBannerId : config.androidBannerId),
    shareText,
    showConfirmDialog,
  };
}

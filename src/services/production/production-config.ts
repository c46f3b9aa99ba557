import { type AppConfig } from '../services';

/** The value that `app.config.ts` embeds as `extra.productionConfig`. */
export interface ProductionConfig extends AppConfig {
  removeAdsProductId: string;
  iosBannerId: string;
  androidBannerId: string;
}

import { type AppStorage } from '@/storage/app-storage';

import { type AdSlot } from './ad-slot';
import { type PurchaseService } from './purchase-service';

/** Values that the app's owner supplies at build time. */
export interface AppConfig {
  appVersion: string;
  communityUrl: string;
  privacyPolicyUrl: string;
  /** Absolute URL of the directory that holds the tutorial videos. Ends with a slash. */
  tutorialBaseUrl: string;
}

export interface ConfirmDialogOptions {
  title: string;
  message: string;
  /** Label of the destructive action. */
  confirmLabel: string;
  cancelLabel: string;
}

/** Everything that cannot run in all environments. Each entry point constructs its own implementation. */
export interface Services {
  config: AppConfig;
  storage: AppStorage;
  purchaseService: PurchaseService;
  adSlot: AdSlot;
  /** Opens the system share sheet. Rejects when it cannot be opened. */
  shareText: (text: string) => Promise<void>;
  /** Resolves to true only when the user confirms. */
  showConfirmDialog: (options: ConfirmDialogOptions) => Promise<boolean>;
}

import { type AppConfig, type Services } from '@/services/services';

import { createDevAdSlot } from './ad-scenarios';
import { showDialog } from './dialog-host';
import { createDevStorage } from './storage-scenarios';
import { createDevPurchaseService } from './store-scenarios';
import { version } from '../package.json';
import { addRenderFault } from '../test/fakes/render-fault';

/** Returns browser stand-ins for the phone's services. Query parameters of `launchUrl` select scenarios. */
export function createDevServices(launchUrl: URL): Services {
  const config: AppConfig = {
    appVersion: version,
    communityUrl: 'https://example.com/community',
    privacyPolicyUrl: 'https://example.com/privacy',
    tutorialBaseUrl: new URL('/tutorials/', launchUrl).href,
  };
  return {
    config: launchUrl.searchParams.has('render-fault') ? addRenderFault(config) : config,
    storage: createDevStorage(launchUrl),
    purchaseService: createDevPurchaseService(launchUrl),
    adSlot: createDevAdSlot(launchUrl),
    shareText: async (text) => {
      await showDialog({ title: 'Shared text', message: text, confirmLabel: 'Close' });
    },
    showConfirmDialog: showDialog,
  };
}

import { type Services } from '@/services/services';

import { createDevStorage } from './create-dev-storage';
import { showDialog } from './dialog-host';

/** Returns browser stand-ins for the phone's services. Query parameters of `launchUrl` select scenarios. */
export function createDevServices(launchUrl: URL): Services {
  return {
    config: {
      communityUrl: 'https://example.com/community',
      tutorialBaseUrl: new URL('/tutorials/', launchUrl).href,
    },
    storage: createDevStorage(launchUrl.searchParams),
    shareText: async (text) => {
      await showDialog({ title: 'Shared text', message: text, confirmLabel: 'Close' });
    },
    showConfirmDialog: showDialog,
  };
}

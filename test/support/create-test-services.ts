import { type Services } from '@/services/services';

import { createTestStorage } from './test-storage';
import { createPlaceholderAdSlot } from '../../dev/placeholder-ad-slot';
import { FakePurchaseService } from '../fakes/fake-purchase-service';

/** Returns services for one app installation. `overrides` replaces individual services. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    config: {
      appVersion: '1.2.3',
      communityUrl: 'https://example.com/community',
      privacyPolicyUrl: 'https://example.com/privacy',
      tutorialBaseUrl: 'https://example.com/tutorials/',
    },
    storage: createTestStorage(),
    purchaseService: new FakePurchaseService(),
    adSlot: createPlaceholderAdSlot(),
    shareText: jest.fn().mockResolvedValue(undefined),
    showConfirmDialog: jest.fn().mockResolvedValue(true),
    ...overrides,
  };
}

import { type Services } from '@/services/services';

import { createTestStorage } from './test-storage';

/** Returns services for one app installation. `overrides` replaces individual services. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    config: {
      communityUrl: 'https://example.com/community',
      tutorialBaseUrl: 'https://example.com/tutorials/',
    },
    storage: createTestStorage(),
    shareText: jest.fn().mockResolvedValue(undefined),
    showConfirmDialog: jest.fn().mockResolvedValue(true),
    ...overrides,
  };
}

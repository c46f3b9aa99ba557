import { type Services } from '@/services/services';

/** Returns services for one app installation. `overrides` replaces individual services. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    config: {
      communityUrl: 'https://example.com/community',
      tutorialBaseUrl: 'https://example.com/tutorials/',
    },
    shareText: jest.fn().mockResolvedValue(undefined),
    showConfirmDialog: jest.fn().mockResolvedValue(true),
    ...overrides,
  };
}

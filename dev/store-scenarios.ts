import { type PurchaseService } from '@/services/purchase-service';

import { selectScenario } from './select-scenario';
import { FakePurchaseService, type FakeStoreState } from '../test/fakes/fake-purchase-service';

const DEFAULT_DELAYS = { queryDelayMs: 300, purchaseDelayMs: 800 };

/** Values of the launch URL's `store` parameter. */
const STORE_SCENARIOS: Record<string, Partial<FakeStoreState>> = {
  unavailable: { isReachable: false },
  owned: { ownership: 'owned' },
  restorable: { ownership: 'owned', isSignInRequired: true },
  pending: { purchaseOutcome: 'pending', confirmationDelayMs: 10_000 },
  cancelled: { purchaseOutcome: 'cancelled' },
  refused: { purchaseOutcome: 'refused' },
  'slow-query': { queryDelayMs: 30_000 },
  'slow-purchase': { purchaseDelayMs: 30_000 },
};

export function createDevPurchaseService(launchUrl: URL): PurchaseService {
  return new FakePurchaseService({
    ...DEFAULT_DELAYS,
    ...selectScenario(launchUrl, 'store', STORE_SCENARIOS),
  });
}

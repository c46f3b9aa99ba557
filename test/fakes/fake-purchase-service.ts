import {
  type PurchaseListener,
  type PurchaseOutcome,
  type PurchaseService,
  type RestoreOptions,
  type RestoreOutcome,
  type StoreProduct,
} from '@/services/purchase-service';

export interface FakeStoreState {
  isReachable: boolean;
  ownership: 'owned' | 'pending' | 'notOwned';
  /** While true, only a restore that allows sign-in finds the purchase, as on a new iPhone. */
  isSignInRequired: boolean;
  /** The outcome of the next purchase request. */
  purchaseOutcome: PurchaseOutcome;
  queryDelayMs: number;
  purchaseDelayMs: number;
  /** Time until a pending purchase is confirmed. Null leaves it pending. */
  confirmationDelayMs: number | null;
}

const DEFAULT_STATE: FakeStoreState = {
  isReachable: true,
  ownership: 'notOwned',
  isSignInRequired: false,
  purchaseOutcome: 'purchased',
  queryDelayMs: 0,
  purchaseDelayMs: 0,
  confirmationDelayMs: null,
};

async function waitForDelay(delayMs: number): Promise<void> {
  if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
}

/** One store account. It outlives an installation of the app, and `state` may be changed at any time. */
export class FakePurchaseService implements PurchaseService {
  readonly state: FakeStoreState;
  private readonly listeners = new Set<PurchaseListener>();

  constructor(initialState: Partial<FakeStoreState> = {}) {
    this.state = { ...DEFAULT_STATE, ...initialState };
  }

  async fetchProduct(): Promise<StoreProduct | null> {
    await waitForDelay(this.state.queryDelayMs);
    return this.state.isReachable ? { displayPrice: '$2.99' } : null;
  }

  async requestPurchase(): Promise<void> {
    const { isReachable, purchaseOutcome, purchaseDelayMs, confirmationDelayMs } = this.state;
    await waitForDelay(purchaseDelayMs);
    this.completePurchase(isReachable ? purchaseOutcome : 'unavailable');

    if (this.state.ownership === 'pending' && confirmationDelayMs !== null) {
      setTimeout(() => this.completePurchase('purchased'), confirmationDelayMs);
    }
  }

  /** The outcome reflects the state at the start of the call, so a delayed outcome can be stale. */
  async restorePurchases({ allowSignIn }: RestoreOptions): Promise<RestoreOutcome> {
    if (allowSignIn) this.state.isSignInRequired = false;
    const { isReachable, isSignInRequired, ownership, queryDelayMs } = this.state;
    await waitForDelay(queryDelayMs);

    if (!isReachable) return 'unavailable';
    return isSignInRequired ? 'notOwned' : ownership;
  }

  addPurchaseListener(listener: PurchaseListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private completePurchase(outcome: PurchaseOutcome): void {
    if (outcome === 'purchased') this.state.ownership = 'owned';
    if (outcome === 'pending') this.state.ownership = 'pending';
    for (const listener of this.listeners) listener(outcome);
  }
}

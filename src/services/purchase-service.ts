export interface StoreProduct {
  /** Localized by the store, with its currency. */
  displayPrice: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'refused' | 'unavailable';

/** `notOwned` is confirmed by a reachable store. Every inconclusive query is `unavailable`. */
export type RestoreOutcome = 'owned' | 'pending' | 'notOwned' | 'cancelled' | 'unavailable';

export interface RestoreOptions {
  /** Whether the store may ask the user to sign in. */
  allowSignIn: boolean;
}

export type PurchaseListener = (outcome: PurchaseOutcome) => void;

/** Billing for the non-consumable product that removes ads. No method rejects. */
export interface PurchaseService {
  /** Resolves to null when the store is unavailable or does not sell the product. */
  fetchProduct: () => Promise<StoreProduct | null>;
  /** Opens the payment sheet and resolves when it closes. The listeners receive the outcome. */
  requestPurchase: () => Promise<void>;
  restorePurchases: (options: RestoreOptions) => Promise<RestoreOutcome>;
  /** `listener` also receives the confirmation of a pending purchase. Returns the unsubscribe function. */
  addPurchaseListener: (listener: PurchaseListener) => () => void;
}

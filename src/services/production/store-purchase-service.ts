import * as Iap from 'expo-iap';
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import {
  type PurchaseListener,
  type PurchaseOutcome,
  type PurchaseService,
  type RestoreOptions,
  type RestoreOutcome,
  type StoreProduct,
} from '../purchase-service';
import { StoreConnection } from './store-connection';
import { classifyStoreError } from './store-errors';

function isPaid(purchase: Iap.Purchase): boolean {
  const isRevoked = 'revocationDateIOS' in purchase && typeof purchase.revocationDateIOS === 'number';
  return purchase.purchaseState === 'purchased' && !isRevoked;
}

function isPending(purchase: Iap.Purchase): boolean {
  return purchase.purchaseState === 'pending';
}

/** iOS has no such flag: StoreKit delivers an unfinished transaction to the listener at each launch. */
function isUnacknowledged(purchase: Iap.Purchase): boolean {
  return 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid === false;
}

/** `PurchaseService` on the App Store and Google Play. The app creates one instance and never disposes of it. */
export class StorePurchaseService implements PurchaseService {
  private readonly productId: string;
  private readonly connection = new StoreConnection();
  private readonly listeners = new Set<PurchaseListener>();
  private readonly grantedPurchaseIds = new Set<string>();
  /** True from a purchase request until its first outcome. The error event also reports failed queries. */
  private isOutcomeExpected = false;

  constructor(productId: string) {
    this.productId = productId;
    // `initConnection` emits the buffered events, so the listeners are registered first.
    Iap.purchaseUpdatedListener((purchase) => this.handlePurchase(purchase));
    Iap.purchaseErrorListener((error) => void this.handlePurchaseError(error));
  }

  addPurchaseListener(listener: PurchaseListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async fetchProduct(): Promise<StoreProduct | null> {
    try {
      const products = await this.connection.runQuery(() =>
        Iap.fetchProducts({ skus: [this.productId], type: 'in-app' }),
      );
      // Google Play returns an empty price for an unknown product id.
      const displayPrice = products?.[0]?.displayPrice;
      return displayPrice ? { displayPrice } : null;
    } catch {
      return null;
    }
  }

  async requestPurchase(): Promise<void> {
    try {
      await this.connection.connect();
    } catch {
      this.emitOutcome('unavailable');
      return;
    }

    // The outcome arrives through this promise, through a listener, or through both.
    this.isOutcomeExpected = true;
    try {
      const result = await Iap.requestPurchase({
        type: 'in-app',
        request: { apple: { sku: this.productId }, google: { skus: [this.productId] } },
      });
      for (const purchase of [result ?? []].flat()) this.handlePurchase(purchase);
    } catch (error) {
      await this.handlePurchaseError(error);
    }
  }

  async restorePurchases({ allowSignIn }: RestoreOptions): Promise<RestoreOutcome> {
    try {
      await this.connection.connect();
      // This call waits for a sign-in dialog on iOS. On Android it only repeats the query below.
      if (allowSignIn && Platform.OS === 'ios') await Iap.restorePurchases();
      return await this.queryOwnership();
    } catch (error) {
      return classifyStoreError(error) === 'cancelled' ? 'cancelled' : 'unavailable';
    }
  }

  private async queryOwnership(): Promise<RestoreOutcome> {
    const allPurchases = await this.connection.runQuery(() => Iap.getAvailablePurchases());
    const purchases = allPurchases.filter(({ productId }) => productId === this.productId);

    const paidPurchases = purchases.filter(isPaid);
    for (const purchase of paidPurchases.filter(isUnacknowledged)) this.finishPurchase(purchase);
    if (paidPurchases.length > 0) return 'owned';
    if (purchases.some(isPending)) return 'pending';

    // Both stores return cached purchases when they are unreachable, so an empty list is inconclusive.
    const { isInternetReachable } = await getNetworkStateAsync();
    const isStoreReachable = isInternetReachable === true && (await this.fetchProduct()) !== null;
    return isStoreReachable ? 'notOwned' : 'unavailable';
  }

  private handlePurchase(purchase: Iap.Purchase): void {
    if (purchase.productId !== this.productId || this.grantedPurchaseIds.has(purchase.id)) return;

    if (isPending(purchase)) {
      this.emitOutcome('pending');
    } else if (isPaid(purchase)) {
      this.grantedPurchaseIds.add(purchase.id);
      this.emitOutcome('purchased');
      this.finishPurchase(purchase);
    }
  }

  private async handlePurchaseError(error: unknown): Promise<void> {
    if (!this.isOutcomeExpected) return;
    this.isOutcomeExpected = false;

    const errorKind = classifyStoreError(error);
    if (errorKind === 'unavailable') this.connection.reset();
    this.emitOutcome(errorKind === 'alreadyOwned' ? await this.recheckOwnedProduct() : errorKind);
  }

  private async recheckOwnedProduct(): Promise<PurchaseOutcome> {
    const outcome = await this.restorePurchases({ allowSignIn: false });
    if (outcome === 'owned') return 'purchased';
    return outcome === 'pending' ? 'pending' : 'unavailable';
  }

  /** Google Play refunds a purchase that is unfinished after 3 days. Each re-check retries a failure. */
  private finishPurchase(purchase: Iap.Purchase): void {
    Iap.finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
  }

  private emitOutcome(outcome: PurchaseOutcome): void {
    this.isOutcomeExpected = false;
    for (const listener of this.listeners) listener(outcome);
  }
}

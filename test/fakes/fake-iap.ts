// The tests of `StorePurchaseService` load this module in place of expo-iap.

export const { ErrorCode } = jest.requireActual('expo-iap');

export const purchaseUpdatedListener = jest.fn();
export const purchaseErrorListener = jest.fn();
export const initConnection = jest.fn();
export const fetchProducts = jest.fn();
export const requestPurchase = jest.fn();
export const finishTransaction = jest.fn();
export const restorePurchases = jest.fn();
export const getAvailablePurchases = jest.fn();

export const PRODUCT_ID = 'remove_ads';
export const PRODUCT = { id: PRODUCT_ID, displayPrice: '2,99 €' };
export const PAID_PURCHASE = { id: 'order-1', productId: PRODUCT_ID, purchaseState: 'purchased' };
export const PENDING_PURCHASE = { ...PAID_PURCHASE, purchaseState: 'pending' };

/** Simulates a reachable store that sells `PRODUCT` to an account without purchases. */
export function resetStore() {
  initConnection.mockResolvedValue(true);
  fetchProducts.mockResolvedValue([PRODUCT]);
  requestPurchase.mockResolvedValue([]);
  finishTransaction.mockResolvedValue(undefined);
  restorePurchases.mockResolvedValue(undefined);
  getAvailablePurchases.mockResolvedValue([]);
}

export function createStoreError(code: string) {
  return Object.assign(new Error(code), { code });
}

export function emitPurchase(purchase: object) {
  const [listener] = purchaseUpdatedListener.mock.lastCall;
  listener(purchase);
}

export function emitError(code: string) {
  const [listener] = purchaseErrorListener.mock.lastCall;
  listener(createStoreError(code));
}

import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import { StorePurchaseService } from './store-purchase-service';
import { OFFLINE_STATE, setNetworkState } from '../../../test/fakes/fake-network';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  restorePurchases: jest.fn(),
  getAvailablePurchases: jest.fn(),
}));

const iap = jest.mocked(Iap);

const PRODUCT_ID = 'remove_ads';
const PRODUCT = { id: PRODUCT_ID, displayPrice: '2,99 €' } as Iap.Product;
const PAID_PURCHASE = { id: 'order-1', productId: PRODUCT_ID, purchaseState: 'purchased' } as Iap.Purchase;
const PENDING_PURCHASE: Iap.Purchase = { ...PAID_PURCHASE, purchaseState: 'pending' };
const UNSETTLED_PROMISE = new Promise<never>(() => undefined);

let service: StorePurchaseService;
let outcomes: string[];

function createStoreError(code: string) {
  return Object.assign(new Error(code), { code: code as Iap.ErrorCode });
}

function emitPurchase(purchase: Iap.Purchase) {
  iap.purchaseUpdatedListener.mock.lastCall[0](purchase);
}

function emitError(code: string) {
  iap.purchaseErrorListener.mock.lastCall[0](createStoreError(code));
}

function recheckOwnership() {
  return service.restorePurchases({ allowSignIn: false });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  iap.initConnection.mockResolvedValue(true);
  iap.fetchProducts.mockResolvedValue([PRODUCT]);
  iap.requestPurchase.mockResolvedValue([]);
  iap.finishTransaction.mockResolvedValue();
  iap.restorePurchases.mockResolvedValue();
  iap.getAvailablePurchases.mockResolvedValue([]);

  outcomes = [];
  service = new StorePurchaseService(PRODUCT_ID);
  service.addPurchaseListener((outcome) => outcomes.push(outcome));
});

describe('the connection', () => {
  test('opens after both listeners are registered', () => {
    expect(iap.purchaseUpdatedListener).toHaveBeenCalledTimes(1);
    expect(iap.purchaseErrorListener).toHaveBeenCalledTimes(1);
    expect(iap.initConnection).not.toHaveBeenCalled();
  });

  test('is shared by concurrent calls', async () => {
    await Promise.all([service.fetchProduct(), recheckOwnership()]);

    expect(iap.initConnection).toHaveBeenCalledTimes(1);
  });

  test.each(['initConnection', 'fetchProducts'] as const)('opens again after %s fails', async (callName) => {
    iap[callName].mockRejectedValueOnce(createStoreError('service-disconnected'));
    await service.fetchProduct();

    await service.fetchProduct();

    expect(iap.initConnection).toHaveBeenCalledTimes(2);
  });
});

describe('fetchProduct', () => {
  test('returns the localized price', async () => {
    expect(await service.fetchProduct()).toEqual({ displayPrice: '2,99 €' });
  });

  test.each([
    ['an empty price', [{ ...PRODUCT, displayPrice: '' }]],
    ['an empty list', []],
  ])('returns null for %s', async (_description, products) => {
    iap.fetchProducts.mockResolvedValue(products);

    expect(await service.fetchProduct()).toBeNull();
  });

  test.each(['initConnection', 'fetchProducts'] as const)(
    'returns null when %s times out',
    async (callName) => {
      iap[callName].mockReturnValue(UNSETTLED_PROMISE);

      const product = service.fetchProduct();
      await jest.advanceTimersByTimeAsync(10_000);

      expect(await product).toBeNull();
    },
  );
});

describe('requestPurchase', () => {
  test('names the product for both stores', async () => {
    await service.requestPurchase();

    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
    });
  });

  test.each([
    ['an object', PAID_PURCHASE],
    ['an array', [PAID_PURCHASE]],
  ])('grants a purchase that only the promise delivers, as %s', async (_description, result) => {
    iap.requestPurchase.mockResolvedValue(result);

    await service.requestPurchase();

    expect(outcomes).toEqual(['purchased']);
  });

  test('grants and finishes a purchase once when it is delivered twice', async () => {
    iap.requestPurchase.mockResolvedValue(PAID_PURCHASE);

    await service.requestPurchase();
    emitPurchase(PAID_PURCHASE);

    expect(outcomes).toEqual(['purchased']);
    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase: PAID_PURCHASE, isConsumable: false }]]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['network-error', 'unavailable'],
    ['billing-unavailable', 'refused'],
  ])('reports the error %s once, as %s, when it is delivered twice', async (code, expectedOutcome) => {
    iap.requestPurchase.mockRejectedValue(createStoreError(code));

    await service.requestPurchase();
    emitError(code);

    expect(outcomes).toEqual([expectedOutcome]);
  });

  test('reports an error that only the listener delivers', async () => {
    await service.requestPurchase();
    emitError('user-cancelled');

    expect(outcomes).toEqual(['cancelled']);
  });

  test('neither grants nor finishes a pending Google Play purchase', async () => {
    iap.requestPurchase.mockResolvedValue([PENDING_PURCHASE]);

    await service.requestPurchase();

    expect(outcomes).toEqual(['pending']);
    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('grants a deferred App Store purchase when it is approved', async () => {
    iap.requestPurchase.mockRejectedValue(createStoreError('deferred-payment'));
    await service.requestPurchase();

    emitPurchase(PAID_PURCHASE);

    expect(outcomes).toEqual(['pending', 'purchased']);
  });

  test.each([
    ['purchased', [PAID_PURCHASE]],
    ['pending', [PENDING_PURCHASE]],
    ['unavailable', []],
  ])('re-checks on already-owned and reports %s', async (expectedOutcome, purchases) => {
    iap.requestPurchase.mockRejectedValue(createStoreError('already-owned'));
    iap.getAvailablePurchases.mockResolvedValue(purchases);

    await service.requestPurchase();

    expect(outcomes).toEqual([expectedOutcome]);
  });

  test('reports restricted payments as unavailable', async () => {
    iap.initConnection.mockResolvedValue(false);

    await service.requestPurchase();

    expect(outcomes).toEqual(['unavailable']);
  });

  test('applies no timeout to the payment sheet', async () => {
    iap.requestPurchase.mockReturnValue(UNSETTLED_PROMISE);

    void service.requestPurchase();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(outcomes).toEqual([]);
  });
});

describe('an event without a request', () => {
  test('grants a pending purchase when it is confirmed', () => {
    emitPurchase(PENDING_PURCHASE);
    emitPurchase(PAID_PURCHASE);

    expect(outcomes).toEqual(['pending', 'purchased']);
  });

  test.each([
    { productId: 'other_product' },
    { purchaseState: 'unknown' },
    { revocationDateIOS: 1 },
  ] as const)('is ignored for a purchase with %j', (fields) => {
    emitPurchase({ ...PAID_PURCHASE, ...fields });

    expect(outcomes).toEqual([]);
  });

  test('is ignored for the error of a query', () => {
    emitError('query-product');

    expect(outcomes).toEqual([]);
  });
});

describe('restorePurchases', () => {
  test.each([
    ['a paid purchase', 'owned', [PAID_PURCHASE]],
    ['a pending purchase', 'pending', [PENDING_PURCHASE]],
    ['a refund', 'notOwned', []],
    ['another product', 'notOwned', [{ ...PAID_PURCHASE, productId: 'other_product' }]],
  ])('reports %s as %s', async (_description, expectedOutcome, purchases) => {
    iap.getAvailablePurchases.mockResolvedValue(purchases);

    expect(await recheckOwnership()).toBe(expectedOutcome);
  });

  test('does not infer a refund while offline', async () => {
    setNetworkState(OFFLINE_STATE);

    expect(await recheckOwnership()).toBe('unavailable');
  });

  test('does not infer a refund without a price', async () => {
    iap.fetchProducts.mockResolvedValue([]);

    expect(await recheckOwnership()).toBe('unavailable');
  });

  test('finishes an unacknowledged purchase on every re-check', async () => {
    iap.getAvailablePurchases.mockResolvedValue([{ ...PAID_PURCHASE, isAcknowledgedAndroid: false }]);
    iap.finishTransaction.mockRejectedValueOnce(createStoreError('service-error'));

    await recheckOwnership();
    await recheckOwnership();

    expect(iap.finishTransaction).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['an acknowledged', { ...PAID_PURCHASE, isAcknowledgedAndroid: true }],
    ['a pending', { ...PENDING_PURCHASE, isAcknowledgedAndroid: false }],
  ])('does not finish %s purchase', async (_description, purchase) => {
    iap.getAvailablePurchases.mockResolvedValue([purchase]);

    await recheckOwnership();

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('shows no sign-in dialog on a re-check', async () => {
    await recheckOwnership();

    expect(iap.restorePurchases).not.toHaveBeenCalled();
  });

  test('reports a cancelled sign-in dialog, which only iOS shows', async () => {
    iap.restorePurchases.mockRejectedValue(createStoreError('user-cancelled'));

    const outcome = await service.restorePurchases({ allowSignIn: true });

    expect(outcome).toBe(Platform.select({ ios: 'cancelled', android: 'notOwned' }));
  });
});

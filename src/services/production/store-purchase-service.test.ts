import { Platform } from 'react-native';

import { StorePurchaseService } from './store-purchase-service';
import * as iap from '../../../test/fakes/fake-iap';
import { OFFLINE_STATE, setNetworkState } from '../../../test/fakes/fake-network';
import { createPendingPromise } from '../../../test/support/pending-promise';

jest.mock('expo-iap', () => jest.requireActual('../../../test/fakes/fake-iap'));

let service: StorePurchaseService;

function recheckOwnership() {
  return service.restorePurchases({ allowSignIn: false });
}

beforeEach(() => {
  jest.useFakeTimers();
  iap.resetStore();
  service = new StorePurchaseService(iap.PRODUCT_ID);
});

describe('the connection', () => {
  test.each(['purchaseUpdatedListener', 'purchaseErrorListener'] as const)(
    'opens after %s is called',
    async (callName) => {
      await service.fetchProduct();

      const [connectionCallIndex] = iap.initConnection.mock.invocationCallOrder;
      expect(iap[callName].mock.invocationCallOrder[0]).toBeLessThan(connectionCallIndex);
    },
  );

  test('is shared by concurrent calls', async () => {
    await Promise.all([service.fetchProduct(), recheckOwnership()]);

    expect(iap.initConnection).toHaveBeenCalledTimes(1);
  });

  test.each(['initConnection', 'fetchProducts'] as const)('opens again after %s fails', async (callName) => {
    iap[callName].mockRejectedValueOnce(iap.createStoreError('service-disconnected'));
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
    ['an empty price', [{ ...iap.PRODUCT, displayPrice: '' }]],
    ['an empty list', []],
  ])('returns null for %s', async (_description, products) => {
    iap.fetchProducts.mockResolvedValue(products);

    expect(await service.fetchProduct()).toBeNull();
  });

  test.each(['initConnection', 'fetchProducts'] as const)(
    'returns null when %s times out',
    async (callName) => {
      iap[callName].mockReturnValue(createPendingPromise());

      const productPromise = service.fetchProduct();
      await jest.advanceTimersByTimeAsync(10_000);

      expect(await productPromise).toBeNull();
    },
  );
});

describe('restorePurchases', () => {
  test.each([
    ['a paid purchase', 'owned', [iap.PAID_PURCHASE]],
    ['a pending purchase', 'pending', [iap.PENDING_PURCHASE]],
    ['a refund', 'notOwned', []],
    ['another product', 'notOwned', [{ ...iap.PAID_PURCHASE, productId: 'other_product' }]],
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
    iap.getAvailablePurchases.mockResolvedValue([{ ...iap.PAID_PURCHASE, isAcknowledgedAndroid: false }]);
    iap.finishTransaction.mockRejectedValueOnce(iap.createStoreError('service-error'));

    await recheckOwnership();
    await recheckOwnership();

    expect(iap.finishTransaction).toHaveBeenCalledTimes(2);
  });

  test.each([
    ['an acknowledged', { ...iap.PAID_PURCHASE, isAcknowledgedAndroid: true }],
    ['a pending', { ...iap.PENDING_PURCHASE, isAcknowledgedAndroid: false }],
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
    iap.restorePurchases.mockRejectedValue(iap.createStoreError('user-cancelled'));

    const outcome = await service.restorePurchases({ allowSignIn: true });

    expect(outcome).toBe(Platform.select({ ios: 'cancelled', android: 'notOwned' }));
  });
});

import { StorePurchaseService } from './store-purchase-service';
import * as iap from '../../../test/fakes/fake-iap';
import { createPendingPromise } from '../../../test/support/pending-promise';

jest.mock('expo-iap', () => jest.requireActual('../../../test/fakes/fake-iap'));

let service: StorePurchaseService;
let outcomes: string[];

beforeEach(() => {
  jest.useFakeTimers();
  iap.resetStore();
  service = new StorePurchaseService(iap.PRODUCT_ID);
  outcomes = [];
  service.addPurchaseListener((outcome) => outcomes.push(outcome));
});

describe('requestPurchase', () => {
  test('passes the product id to both stores', async () => {
    await service.requestPurchase();

    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: { apple: { sku: iap.PRODUCT_ID }, google: { skus: [iap.PRODUCT_ID] } },
    });
  });

  test.each([
    ['an object', iap.PAID_PURCHASE],
    ['an array', [iap.PAID_PURCHASE]],
  ])('grants a purchase that only the promise delivers, as %s', async (_description, result) => {
    iap.requestPurchase.mockResolvedValue(result);

    await service.requestPurchase();

    expect(outcomes).toEqual(['purchased']);
  });

  test('grants a purchase once when it is delivered twice', async () => {
    iap.requestPurchase.mockResolvedValue(iap.PAID_PURCHASE);

    await service.requestPurchase();
    iap.emitPurchase(iap.PAID_PURCHASE);

    expect(outcomes).toEqual(['purchased']);
  });

  test('finishes a purchase once when it is delivered twice', async () => {
    iap.requestPurchase.mockResolvedValue(iap.PAID_PURCHASE);

    await service.requestPurchase();
    iap.emitPurchase(iap.PAID_PURCHASE);

    expect(iap.finishTransaction.mock.calls).toEqual([
      [{ purchase: iap.PAID_PURCHASE, isConsumable: false }],
    ]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['network-error', 'unavailable'],
    ['billing-unavailable', 'refused'],
  ])('reports the error %s once, as %s, when it is delivered twice', async (code, expectedOutcome) => {
    iap.requestPurchase.mockRejectedValue(iap.createStoreError(code));

    await service.requestPurchase();
    iap.emitError(code);

    expect(outcomes).toEqual([expectedOutcome]);
  });

  test('reports an error that only the listener delivers', async () => {
    await service.requestPurchase();
    iap.emitError('user-cancelled');

    expect(outcomes).toEqual(['cancelled']);
  });

  test('reports a pending Google Play purchase as pending', async () => {
    iap.requestPurchase.mockResolvedValue([iap.PENDING_PURCHASE]);

    await service.requestPurchase();

    expect(outcomes).toEqual(['pending']);
  });

  test('does not finish a pending Google Play purchase', async () => {
    iap.requestPurchase.mockResolvedValue([iap.PENDING_PURCHASE]);

    await service.requestPurchase();

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  test('grants a deferred App Store purchase when it is approved', async () => {
    iap.requestPurchase.mockRejectedValue(iap.createStoreError('deferred-payment'));
    await service.requestPurchase();

    iap.emitPurchase(iap.PAID_PURCHASE);

    expect(outcomes).toEqual(['pending', 'purchased']);
  });

  test.each([
    ['purchased', [iap.PAID_PURCHASE]],
    ['pending', [iap.PENDING_PURCHASE]],
    ['unavailable', []],
  ])('re-checks on already-owned and reports %s', async (expectedOutcome, purchases) => {
    iap.requestPurchase.mockRejectedValue(iap.createStoreError('already-owned'));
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
    iap.requestPurchase.mockReturnValue(createPendingPromise());

    void service.requestPurchase();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(outcomes).toEqual([]);
  });
});

describe('an event without a request', () => {
  test('grants a pending purchase when it is confirmed', () => {
    iap.emitPurchase(iap.PENDING_PURCHASE);
    iap.emitPurchase(iap.PAID_PURCHASE);

    expect(outcomes).toEqual(['pending', 'purchased']);
  });

  test.each([
    { productId: 'other_product' },
    { purchaseState: 'unknown' },
    { revocationDateIOS: 1 },
  ] as const)('is ignored for a purchase with %j', (fields) => {
    iap.emitPurchase({ ...iap.PAID_PURCHASE, ...fields });

    expect(outcomes).toEqual([]);
  });

  test('is ignored for the error of a query', () => {
    iap.emitError('query-product');

    expect(outcomes).toEqual([]);
  });
});

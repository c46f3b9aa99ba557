import { screen } from '@testing-library/react-native';

import { createPlaceholderAdSlot } from '../../../dev/placeholder-ad-slot';
import { FakePurchaseService, type FakeStoreState } from '../../../test/fakes/fake-purchase-service';
import { pressButton } from '../../../test/support/calculator-actions';
import { selectMenuItem } from '../../../test/support/menu-actions';
import { createPendingPromise } from '../../../test/support/pending-promise';
import { advanceTime, renderApp, waitForStorage } from '../../../test/support/render-app';
import { returnFromBackground } from '../../../test/support/system-events';
import { createTestStorage } from '../../../test/support/test-storage';

const STORE_DELAY_MS = 3000;

/** Launches an installation whose cached flag says that ads are removed. */
async function renderWithAdsRemoved(storeState: Partial<FakeStoreState>) {
  const storage = createTestStorage();
  await storage.settings.updateSettings({ adsRemoved: true });
  const purchaseService = new FakePurchaseService(storeState);
  const adSlot = createPlaceholderAdSlot();
  jest.spyOn(adSlot, 'initialize');
  await renderApp({ services: { storage, purchaseService, adSlot } });
  return { storage, purchaseService, adSlot };
}

describe('a paying user', () => {
  test('sees no ad slot before the cached flag is read', async () => {
    const storage = createTestStorage();
    jest.spyOn(storage.settings, 'readSettings').mockReturnValue(createPendingPromise());
    const purchaseService = new FakePurchaseService({ ownership: 'owned', queryDelayMs: STORE_DELAY_MS });

    await renderApp({ services: { storage, purchaseService } });

    expect(screen.queryByTestId('ad-slot')).toBeNull();
  });

  test('never initializes the ads SDK', async () => {
    const { adSlot } = await renderWithAdsRemoved({ ownership: 'owned', queryDelayMs: STORE_DELAY_MS });

    await advanceTime(STORE_DELAY_MS);
    await returnFromBackground();

    expect(adSlot.initialize).not.toHaveBeenCalled();
  });

  test('gets no ads at the next launch when the store is unreachable', async () => {
    const { user, services } = await renderApp({ initialUrl: '/remove-ads' });
    await pressButton(user, 'Buy for $2.99');
    await waitForStorage();
    screen.unmount();
    const purchaseService = new FakePurchaseService({ isReachable: false });

    await renderApp({ services: { storage: services.storage, purchaseService } });

    expect(screen.queryByTestId('ad-slot')).toBeNull();
  });

  test('gets no ads when both the database and the store fail', async () => {
    const storage = createTestStorage();
    jest.spyOn(storage.settings, 'readSettings').mockRejectedValue(new Error('The database is locked'));

    await renderApp({
      services: { storage, purchaseService: new FakePurchaseService({ isReachable: false }) },
    });

    expect(screen.queryByTestId('ad-slot')).toBeNull();
  });

  test('is recognized on a new installation without pressing Restore', async () => {
    await renderApp({ services: { purchaseService: new FakePurchaseService({ ownership: 'owned' }) } });

    expect(screen.queryByTestId('ad-slot')).toBeNull();
  });

  test('keeps a purchase that completes while the launch re-check is running', async () => {
    const purchaseService = new FakePurchaseService({ queryDelayMs: STORE_DELAY_MS });
    const { user } = await renderApp({ services: { purchaseService } });
    purchaseService.state.queryDelayMs = 0;
    await selectMenuItem(user, 'Remove ads');
    await pressButton(user, 'Buy for $2.99');
    await pressButton(user, 'Back to Calculator');

    await advanceTime(STORE_DELAY_MS);

    expect(screen.queryByTestId('ad-slot')).toBeNull();
  });
});

describe('a refund', () => {
  test('clears the cached flag at launch', async () => {
    const { storage } = await renderWithAdsRemoved({ ownership: 'notOwned' });

    await waitForStorage();

    expect(await storage.settings.readSettings()).toMatchObject({ adsRemoved: false });
  });

  test('shows the banner again on foreground', async () => {
    const { purchaseService } = await renderWithAdsRemoved({ ownership: 'owned' });
    purchaseService.state.ownership = 'notOwned';

    await returnFromBackground();

    expect(screen.getByText('Banner ad')).toBeVisible();
  });
});

import { screen } from '@testing-library/react-native';

import { createPlaceholderAdSlot, type PlaceholderAdOptions } from '../../dev/placeholder-ad-slot';
import { FakePurchaseService, type FakeStoreState } from '../fakes/fake-purchase-service';
import { emitAppState, returnFromBackground } from '../support/app-state';
import { pressButton } from '../support/calculator-actions';
import { pressLink, selectMenuItem } from '../support/menu-actions';
import { advanceTime, renderApp } from '../support/render-app';
import { createTestStorage } from '../support/test-storage';

const STORE_DELAY_MS = 3000;

function launchWithAds(options: PlaceholderAdOptions) {
  return renderApp({ services: { adSlot: createPlaceholderAdSlot(options) } });
}

/** Launches an installation whose cached flag says that ads are removed. */
async function launchAsPayingUser(storeState: Partial<FakeStoreState>) {
  const storage = createTestStorage();
  await storage.settings.updateSettings({ adsRemoved: true });
  const purchaseService = new FakePurchaseService(storeState);
  const adSlot = createPlaceholderAdSlot();
  jest.spyOn(adSlot, 'initialize');
  await renderApp({ services: { storage, purchaseService, adSlot } });
  return { storage, purchaseService, adSlot };
}

describe('the ad slot', () => {
  test('reserves its space while the ad loads', async () => {
    await launchWithAds({ loadOutcome: 'noResponse' });

    await advanceTime(4900);

    expect(screen.getByTestId('ad-slot')).toBeVisible();
  });

  test('collapses when no ad has arrived after 5 s', async () => {
    await launchWithAds({ loadOutcome: 'noResponse' });

    await advanceTime(5000);

    expect(screen.queryByTestId('ad-slot')).toBeNull();
  });

  test('keeps a loaded ad after the timeout', async () => {
    await launchWithAds({ loadOutcome: 'loaded' });

    await advanceTime(6000);

    expect(screen.getByText('Banner ad')).toBeVisible();
  });

  test.each([{ loadOutcome: 'failed' }, { canRequestAds: false }] as const)(
    'collapses at once for %j',
    async (options) => {
      await launchWithAds(options);

      expect(screen.queryByTestId('ad-slot')).toBeNull();
    },
  );

  test('requests an ad again when the user returns to the Calculator', async () => {
    const { user } = await launchWithAds({ loadOutcome: 'noResponse' });
    await advanceTime(5000);

    await selectMenuItem(user, 'About');
    await selectMenuItem(user, 'Calculator');

    expect(screen.getByTestId('ad-slot')).toBeVisible();
  });

  test('stays collapsed after a system dialog', async () => {
    await launchWithAds({ loadOutcome: 'noResponse' });
    await advanceTime(5000);

    await emitAppState('inactive');
    await emitAppState('active');

    expect(screen.queryByTestId('ad-slot')).toBeNull();
  });

  test('retries a failed start of the SDK on foreground', async () => {
    const adSlot = createPlaceholderAdSlot();
    jest.spyOn(adSlot, 'initialize').mockRejectedValueOnce(new Error('The SDK did not start'));
    await renderApp({ services: { adSlot } });
    expect(screen.queryByTestId('ad-slot')).toBeNull();

    await returnFromBackground();

    expect(screen.getByText('Banner ad')).toBeVisible();
  });

  test('opens no second consent form on foreground', async () => {
    const adSlot = createPlaceholderAdSlot();
    jest.spyOn(adSlot, 'initialize').mockReturnValue(new Promise(() => undefined));
    await renderApp({ services: { adSlot } });

    await returnFromBackground();

    expect(adSlot.initialize).toHaveBeenCalledTimes(1);
  });

  test('collapses when consent is withdrawn in the privacy options form', async () => {
    const { user, services } = await launchWithAds({ isPrivacyOptionsRequired: true });
    jest
      .spyOn(services.adSlot, 'showPrivacyOptions')
      .mockResolvedValue({ canRequestAds: false, isPrivacyOptionsRequired: true });

    await selectMenuItem(user, 'About');
    await pressLink(user, 'Ad privacy choices');
    await selectMenuItem(user, 'Calculator');

    expect(screen.queryByTestId('ad-slot')).toBeNull();
  });
});

describe('a paying user', () => {
  test('sees no ad slot before the cached flag is read', async () => {
    const storage = createTestStorage();
    jest.spyOn(storage.settings, 'readSettings').mockReturnValue(new Promise(() => undefined));
    const purchaseService = new FakePurchaseService({ ownership: 'owned', queryDelayMs: STORE_DELAY_MS });

    await renderApp({ services: { storage, purchaseService } });

    expect(screen.queryByTestId('ad-slot')).toBeNull();
  });

  test('never starts the ads SDK', async () => {
    const { adSlot } = await launchAsPayingUser({ ownership: 'owned', queryDelayMs: STORE_DELAY_MS });

    await advanceTime(STORE_DELAY_MS);
    await returnFromBackground();

    expect(adSlot.initialize).not.toHaveBeenCalled();
  });

  test('gets no ads at the next launch when the store is unreachable', async () => {
    const { user, services } = await renderApp({ initialUrl: '/remove-ads' });
    await pressButton(user, 'Buy for $2.99');
    await advanceTime(10);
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
    const { storage } = await launchAsPayingUser({ ownership: 'notOwned' });

    await advanceTime(10);

    expect(await storage.settings.readSettings()).toMatchObject({ adsRemoved: false });
  });

  test('brings the banner back on foreground', async () => {
    const { purchaseService } = await launchAsPayingUser({ ownership: 'owned' });
    purchaseService.state.ownership = 'notOwned';

    await returnFromBackground();

    expect(screen.getByText('Banner ad')).toBeVisible();
  });
});

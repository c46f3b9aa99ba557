import { screen } from '@testing-library/react-native';

import { FakePurchaseService, type FakeStoreState } from '../fakes/fake-purchase-service';
import { returnFromBackground } from '../support/app-state';
import { pressButton } from '../support/calculator-actions';
import { selectMenuItem } from '../support/menu-actions';
import { advanceTime, renderApp } from '../support/render-app';

const BUY = 'Buy for $2.99';
const RESTORE = 'Restore purchases';
const STORE_UNAVAILABLE = 'Store unavailable, try later';
const STORE_DELAY_MS = 3000;

async function openRemoveAds(storeState: Partial<FakeStoreState> = {}) {
  const purchaseService = new FakePurchaseService(storeState);
  const { user } = await renderApp({ initialUrl: '/remove-ads', services: { purchaseService } });
  return { user, purchaseService };
}

test('check 11: buying removes the banner', async () => {
  const { user } = await renderApp();
  expect(screen.getByText('Banner ad')).toBeVisible();

  await selectMenuItem(user, 'Remove ads');
  await pressButton(user, BUY);
  await pressButton(user, 'Back to Calculator');

  expect(screen.getByRole('heading', { name: 'Calculator' })).toBeVisible();
  expect(screen.queryByText('Banner ad')).toBeNull();
});

test('check 11: Restore removes the banner after a reinstall', async () => {
  const { user: firstUser, purchaseService } = await openRemoveAds();
  await pressButton(firstUser, BUY);
  screen.unmount();
  purchaseService.state.isSignInRequired = true;
  const { user } = await renderApp({ services: { purchaseService } });
  expect(screen.getByText('Banner ad')).toBeVisible();

  await selectMenuItem(user, 'Remove ads');
  await pressButton(user, RESTORE);
  await pressButton(user, 'Back to Calculator');

  expect(screen.getByRole('heading', { name: 'Calculator' })).toBeVisible();
  expect(screen.queryByText('Banner ad')).toBeNull();
});

describe('the price', () => {
  test('must load before buying', async () => {
    await openRemoveAds({ queryDelayMs: STORE_DELAY_MS });

    expect(screen.getByRole('button', { name: 'Loading the price…' })).toBeDisabled();
  });

  test('is replaced by a message when the store is unreachable', async () => {
    await openRemoveAds({ isReachable: false });

    expect(screen.getByText(STORE_UNAVAILABLE)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });

  test('loads on Retry once the store is reachable', async () => {
    const { user, purchaseService } = await openRemoveAds({ isReachable: false });
    purchaseService.state.isReachable = true;

    await pressButton(user, 'Retry');

    expect(screen.getByRole('button', { name: BUY })).toBeEnabled();
  });
});

describe('a purchase', () => {
  test('disables both buttons while the store works', async () => {
    const { user } = await openRemoveAds({ purchaseDelayMs: STORE_DELAY_MS });

    await pressButton(user, BUY);

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: RESTORE })).toBeDisabled();
  });

  test.each([
    ['purchased', 'Thank you! The ads are gone.'],
    ['pending', /waiting for approval/],
    ['cancelled', 'Purchase cancelled. You weren’t charged.'],
    ['refused', 'The store didn’t accept the purchase.'],
    ['unavailable', STORE_UNAVAILABLE],
  ] as const)('reports the outcome %s', async (purchaseOutcome, expectedMessage) => {
    const { user } = await openRemoveAds({ purchaseOutcome });

    await pressButton(user, BUY);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test.each(['pending', 'cancelled', 'refused', 'unavailable'] as const)(
    'keeps the banner after the outcome %s',
    async (purchaseOutcome) => {
      const { user } = await openRemoveAds({ purchaseOutcome });

      await pressButton(user, BUY);
      await selectMenuItem(user, 'Calculator');

      expect(screen.getByText('Banner ad')).toBeVisible();
    },
  );

  test.each(['refused', 'unavailable'] as const)(
    'can be retried after the outcome %s',
    async (purchaseOutcome) => {
      const { user, purchaseService } = await openRemoveAds({ purchaseOutcome });
      await pressButton(user, BUY);
      purchaseService.state.purchaseOutcome = 'purchased';

      await pressButton(user, 'Retry');

      expect(screen.getByText('Thank you! The ads are gone.')).toBeVisible();
    },
  );

  test('can be repeated when the payment sheet closes without an outcome', async () => {
    const { user, purchaseService } = await openRemoveAds();
    jest.spyOn(purchaseService, 'requestPurchase').mockResolvedValue();

    await pressButton(user, BUY);

    expect(screen.getByRole('button', { name: BUY })).toBeEnabled();
  });

  test('loses its message when the user leaves the screen', async () => {
    const { user } = await openRemoveAds({ purchaseOutcome: 'cancelled' });
    await pressButton(user, BUY);

    await selectMenuItem(user, 'About');
    await selectMenuItem(user, 'Remove ads');

    expect(screen.queryByText(/Purchase cancelled/)).toBeNull();
  });
});

describe('a pending purchase', () => {
  test('removes the banner when it is confirmed while the Calculator is open', async () => {
    const { user } = await openRemoveAds({ purchaseOutcome: 'pending', confirmationDelayMs: STORE_DELAY_MS });
    await pressButton(user, BUY);
    await selectMenuItem(user, 'Calculator');

    await advanceTime(STORE_DELAY_MS);

    expect(screen.queryByText('Banner ad')).toBeNull();
  });

  test('from an earlier launch prevents a second purchase', async () => {
    await openRemoveAds({ ownership: 'pending' });

    expect(screen.getByRole('button', { name: BUY })).toBeDisabled();
  });

  test('can be repeated after the store has declined it', async () => {
    const { purchaseService } = await openRemoveAds({ ownership: 'pending' });
    purchaseService.state.ownership = 'notOwned';

    await returnFromBackground();

    expect(screen.getByRole('button', { name: BUY })).toBeEnabled();
  });
});

describe('a restore', () => {
  test.each([
    [{ ownership: 'owned', isSignInRequired: true }, 'Purchase restored. The ads are gone.'],
    [{ ownership: 'notOwned' }, /^Nothing to restore/],
    [{ isReachable: false }, STORE_UNAVAILABLE],
  ] as const)('reports the store state %j', async (storeState, expectedMessage) => {
    const { user } = await openRemoveAds(storeState);

    await pressButton(user, RESTORE);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('reports a cancelled sign-in', async () => {
    const { user, purchaseService } = await openRemoveAds();
    jest.spyOn(purchaseService, 'restorePurchases').mockResolvedValue('cancelled');

    await pressButton(user, RESTORE);

    expect(screen.getByText('Restore cancelled. Nothing has changed.')).toBeVisible();
  });

  test('can be retried after the store was unreachable', async () => {
    const { user, purchaseService } = await openRemoveAds({ ownership: 'owned', isSignInRequired: true });
    purchaseService.state.isReachable = false;
    await pressButton(user, RESTORE);
    purchaseService.state.isReachable = true;

    await pressButton(user, 'Retry');

    expect(screen.getByText('Purchase restored. The ads are gone.')).toBeVisible();
  });
});

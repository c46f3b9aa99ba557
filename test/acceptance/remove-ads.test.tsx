import { screen } from '@testing-library/react-native';

import { FakePurchaseService, type FakeStoreState } from '../fakes/fake-purchase-service';
import { pressButton } from '../support/calculator-actions';
import { selectMenuItem } from '../support/menu-actions';
import { advanceTime, renderApp } from '../support/render-app';
import { returnFromBackground } from '../support/system-events';

const BUY_LABEL = 'Buy for $2.99';
const RESTORE_LABEL = 'Restore purchases';
const UNAVAILABLE_MESSAGE = 'Store unavailable, try later';
const STORE_DELAY_MS = 3000;

async function renderRemoveAds(storeState: Partial<FakeStoreState> = {}) {
  const purchaseService = new FakePurchaseService(storeState);
  const { user } = await renderApp({ initialUrl: '/remove-ads', services: { purchaseService } });
  return { user, purchaseService };
}

test('check 11: buying removes the banner', async () => {
  const { user } = await renderApp();
  expect(screen.getByText('Banner ad')).toBeVisible();

  await selectMenuItem(user, 'Remove ads');
  await pressButton(user, BUY_LABEL);
  await pressButton(user, 'Back to Calculator');

  expect(screen.getByRole('heading', { name: 'Calculator' })).toBeVisible();
  expect(screen.queryByText('Banner ad')).toBeNull();
});

test('check 11: Restore removes the banner after a reinstall', async () => {
  const { user: firstUser, purchaseService } = await renderRemoveAds();
  await pressButton(firstUser, BUY_LABEL);
  screen.unmount();
  purchaseService.state.isSignInRequired = true;
  const { user } = await renderApp({ services: { purchaseService } });
  expect(screen.getByText('Banner ad')).toBeVisible();

  await selectMenuItem(user, 'Remove ads');
  await pressButton(user, RESTORE_LABEL);
  await pressButton(user, 'Back to Calculator');

  expect(screen.getByRole('heading', { name: 'Calculator' })).toBeVisible();
  expect(screen.queryByText('Banner ad')).toBeNull();
});

describe('the price', () => {
  test('disables the buy button while it loads', async () => {
    await renderRemoveAds({ queryDelayMs: STORE_DELAY_MS });

    expect(screen.getByRole('button', { name: 'Loading the price…' })).toBeDisabled();
  });

  test('is replaced by a message when the store is unreachable', async () => {
    await renderRemoveAds({ isReachable: false });

    expect(screen.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
  });

  test('loads on Retry once the store is reachable', async () => {
    const { user, purchaseService } = await renderRemoveAds({ isReachable: false });
    purchaseService.state.isReachable = true;

    await pressButton(user, 'Retry');

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });
});

describe('a purchase', () => {
  test('disables both buttons while its request is in progress', async () => {
    const { user } = await renderRemoveAds({ purchaseDelayMs: STORE_DELAY_MS });

    await pressButton(user, BUY_LABEL);

    expect(screen.getByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
    expect(screen.getByRole('button', { name: RESTORE_LABEL })).toBeDisabled();
  });

  test.each([
    ['purchased', 'Thank you! The ads are gone.'],
    ['pending', /waiting for approval/],
    ['cancelled', 'Purchase cancelled. You weren’t charged.'],
    ['refused', 'The store didn’t accept the purchase.'],
    ['unavailable', UNAVAILABLE_MESSAGE],
  ] as const)('reports the outcome %s', async (purchaseOutcome, expectedMessage) => {
    const { user } = await renderRemoveAds({ purchaseOutcome });

    await pressButton(user, BUY_LABEL);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test.each(['pending', 'cancelled', 'refused', 'unavailable'] as const)(
    'keeps the banner after the outcome %s',
    async (purchaseOutcome) => {
      const { user } = await renderRemoveAds({ purchaseOutcome });

      await pressButton(user, BUY_LABEL);
      await selectMenuItem(user, 'Calculator');

      expect(screen.getByText('Banner ad')).toBeVisible();
    },
  );

  test.each(['refused', 'unavailable'] as const)(
    'can be retried after the outcome %s',
    async (purchaseOutcome) => {
      const { user, purchaseService } = await renderRemoveAds({ purchaseOutcome });
      await pressButton(user, BUY_LABEL);
      purchaseService.state.purchaseOutcome = 'purchased';

      await pressButton(user, 'Retry');

      expect(screen.getByText('Thank you! The ads are gone.')).toBeVisible();
    },
  );

  test('can be repeated when the payment sheet closes without an outcome', async () => {
    const { user, purchaseService } = await renderRemoveAds();
    jest.spyOn(purchaseService, 'requestPurchase').mockResolvedValue();

    await pressButton(user, BUY_LABEL);

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  test('clears its notice when the user leaves the screen', async () => {
    const { user } = await renderRemoveAds({ purchaseOutcome: 'cancelled' });
    await pressButton(user, BUY_LABEL);

    await selectMenuItem(user, 'About');
    await selectMenuItem(user, 'Remove ads');

    expect(screen.queryByText(/Purchase cancelled/)).toBeNull();
  });
});

describe('a pending purchase', () => {
  test('removes the banner when it is confirmed while the Calculator is open', async () => {
    const { user } = await renderRemoveAds({
      purchaseOutcome: 'pending',
      confirmationDelayMs: STORE_DELAY_MS,
    });
    await pressButton(user, BUY_LABEL);
    await selectMenuItem(user, 'Calculator');

    await advanceTime(STORE_DELAY_MS);

    expect(screen.queryByText('Banner ad')).toBeNull();
  });

  test('from an earlier launch prevents a second purchase', async () => {
    await renderRemoveAds({ ownership: 'pending' });

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
  });

  test('can be repeated after the store has declined it', async () => {
    const { purchaseService } = await renderRemoveAds({ ownership: 'pending' });
    purchaseService.state.ownership = 'notOwned';

    await returnFromBackground();

    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });
});

describe('a restore', () => {
  test.each([
    [{ ownership: 'owned', isSignInRequired: true }, 'Purchase restored. The ads are gone.'],
    [{ ownership: 'notOwned' }, /^Nothing to restore/],
    [{ isReachable: false }, UNAVAILABLE_MESSAGE],
  ] as const)('reports the store state %j', async (storeState, expectedMessage) => {
    const { user } = await renderRemoveAds(storeState);

    await pressButton(user, RESTORE_LABEL);

    expect(screen.getByText(expectedMessage)).toBeVisible();
  });

  test('reports a cancelled sign-in', async () => {
    const { user, purchaseService } = await renderRemoveAds();
    jest.spyOn(purchaseService, 'restorePurchases').mockResolvedValue('cancelled');

    await pressButton(user, RESTORE_LABEL);

    expect(screen.getByText('Restore cancelled. Nothing has changed.')).toBeVisible();
  });

  test('can be retried after the store was unreachable', async () => {
    const { user, purchaseService } = await renderRemoveAds({ ownership: 'owned', isSignInRequired: true });
    purchaseService.state.isReachable = false;
    await pressButton(user, RESTORE_LABEL);
    purchaseService.state.isReachable = true;

    await pressButton(user, 'Retry');

    expect(screen.getByText('Purchase restored. The ads are gone.')).toBeVisible();
  });
});

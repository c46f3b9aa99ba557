import { screen } from '@testing-library/react-native';

import { createPlaceholderAdSlot, type PlaceholderAdOptions } from '../../../dev/placeholder-ad-slot';
import { pressLink, selectMenuItem } from '../../../test/support/menu-actions';
import { createPendingPromise } from '../../../test/support/pending-promise';
import { advanceTime, renderApp } from '../../../test/support/render-app';
import { emitAppState, returnFromBackground } from '../../../test/support/system-events';

function renderWithAds(options: PlaceholderAdOptions) {
  return renderApp({ services: { adSlot: createPlaceholderAdSlot(options) } });
}

async function renderWithFailedInitialization() {
  const adSlot = createPlaceholderAdSlot();
  jest.spyOn(adSlot, 'initialize').mockRejectedValueOnce(new Error('The SDK did not initialize'));
  await renderApp({ services: { adSlot } });
}

test('reserves its space while the ad loads', async () => {
  await renderWithAds({ loadOutcome: 'noResponse' });

  await advanceTime(4900);

  expect(screen.getByTestId('ad-slot')).toBeVisible();
});

test('collapses when no ad has arrived after 5 s', async () => {
  await renderWithAds({ loadOutcome: 'noResponse' });

  await advanceTime(5000);

  expect(screen.queryByTestId('ad-slot')).toBeNull();
});

test('keeps a loaded ad after the timeout', async () => {
  await renderWithAds({ loadOutcome: 'loaded' });

  await advanceTime(6000);

  expect(screen.getByText('Banner ad')).toBeVisible();
});

test.each([{ loadOutcome: 'failed' }, { canRequestAds: false }] as const)(
  'collapses before the timeout for %j',
  async (options) => {
    await renderWithAds(options);

    expect(screen.queryByTestId('ad-slot')).toBeNull();
  },
);

test('requests an ad again when the user returns to the Calculator', async () => {
  const { user } = await renderWithAds({ loadOutcome: 'noResponse' });
  await advanceTime(5000);

  await selectMenuItem(user, 'About');
  await selectMenuItem(user, 'Calculator');

  expect(screen.getByTestId('ad-slot')).toBeVisible();
});

test('stays collapsed after a system dialog', async () => {
  await renderWithAds({ loadOutcome: 'noResponse' });
  await advanceTime(5000);

  await emitAppState('inactive');
  await emitAppState('active');

  expect(screen.queryByTestId('ad-slot')).toBeNull();
});

test('collapses when the SDK fails to initialize', async () => {
  await renderWithFailedInitialization();

  expect(screen.queryByTestId('ad-slot')).toBeNull();
});

test('retries a failed initialization on foreground', async () => {
  await renderWithFailedInitialization();

  await returnFromBackground();

  expect(screen.getByText('Banner ad')).toBeVisible();
});

test('opens no second consent form on foreground', async () => {
  const adSlot = createPlaceholderAdSlot();
  jest.spyOn(adSlot, 'initialize').mockReturnValue(createPendingPromise());
  await renderApp({ services: { adSlot } });

  await returnFromBackground();

  expect(adSlot.initialize).toHaveBeenCalledTimes(1);
});

test('collapses when consent is withdrawn in the privacy options form', async () => {
  const { user, services } = await renderWithAds({ isPrivacyOptionsRequired: true });
  jest
    .spyOn(services.adSlot, 'showPrivacyOptions')
    .mockResolvedValue({ canRequestAds: false, isPrivacyOptionsRequired: true });

  await selectMenuItem(user, 'About');
  await pressLink(user, 'Ad privacy choices');
  await selectMenuItem(user, 'Calculator');

  expect(screen.queryByTestId('ad-slot')).toBeNull();
});

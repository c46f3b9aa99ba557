import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createPlaceholderAdSlot } from '../../../dev/placeholder-ad-slot';
import { pressLink } from '../../../test/support/menu-actions';
import { renderApp } from '../../../test/support/render-app';

test.each(['Version 1.2.3', 'Stays on this device', 'Fonts and icons'])('shows "%s"', async (text) => {
  await renderApp({ initialUrl: '/about' });

  expect(screen.getByText(text)).toBeVisible();
});

test('opens the privacy policy in the system browser', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const { user } = await renderApp({ initialUrl: '/about' });

  await pressLink(user, 'Privacy policy');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/privacy');
});

test('offers no ad privacy choices where the form is not required', async () => {
  await renderApp({ initialUrl: '/about' });

  expect(screen.queryByRole('link', { name: 'Ad privacy choices' })).toBeNull();
});

test('reports a privacy options form that cannot be shown', async () => {
  const adSlot = createPlaceholderAdSlot({ isPrivacyOptionsRequired: true });
  jest.spyOn(adSlot, 'showPrivacyOptions').mockRejectedValue(new Error('The form is not loaded'));
  const { user } = await renderApp({ initialUrl: '/about', services: { adSlot } });

  await pressLink(user, 'Ad privacy choices');

  expect(screen.getByText(/^Couldn’t open your ad privacy choices/)).toBeVisible();
});

test.each(['inter', 'libertinus-serif'])('shows the license of the font %s', async (fontName) => {
  const { user } = await renderApp({ initialUrl: '/about' });

  await pressLink(user, 'Licenses');
  await pressLink(user, new RegExp(`^@expo-google-fonts/${fontName},`));

  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1\.1/)).toBeVisible();
});

test('shows the license list for a link to an unknown package', async () => {
  await renderApp({ initialUrl: '/license?name=unknown' });

  expect(screen.getByRole('heading', { name: 'Licenses' })).toBeVisible();
});

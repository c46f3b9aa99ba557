import { screen, within } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { pressButton } from '../support/calculator-actions';
import { pressLink, selectMenuItem } from '../support/menu-actions';
import { renderApp } from '../support/render-app';
import { pressAndroidBackButton } from '../support/system-events';

const LINK_FAILURE_MESSAGE = /^Couldn’t open the link/;

const openUrl = jest.mocked(Linking.openURL);

beforeEach(() => {
  openUrl.mockReset().mockResolvedValue(true);
});

test('check 12: Community opens the community link in the system browser', async () => {
  const { user } = await renderApp();

  await selectMenuItem(user, 'Community');

  expect(openUrl.mock.calls).toEqual([['https://example.com/community']]);
});

test('shows a message when the community link cannot be opened', async () => {
  openUrl.mockRejectedValue(new Error('No activity handles the intent'));
  const { user } = await renderApp();

  await selectMenuItem(user, 'Community');

  expect(screen.getByText(LINK_FAILURE_MESSAGE)).toBeVisible();
});

test('removes the failure message when a second attempt succeeds', async () => {
  openUrl.mockRejectedValueOnce(new Error('No activity handles the intent'));
  const { user } = await renderApp();
  await selectMenuItem(user, 'Community');

  await pressLink(user, 'Community');

  expect(screen.queryByText(LINK_FAILURE_MESSAGE)).toBeNull();
});

test.each(['/', '/history', '/remove-ads', '/about'])('lists every destination on %s', async (initialUrl) => {
  const { user } = await renderApp({ initialUrl });

  await pressButton(user, 'Open menu');

  const links = within(screen.getByLabelText('Main menu')).getAllByRole('link');
  const linkNames = links.map((link) => link.props.accessibilityLabel);
  expect(linkNames).toEqual(['Calculator', 'History', 'Remove ads', 'Community', 'About']);
});

test.each([
  ['Calculator', '/about'],
  ['History', '/about'],
  ['Remove ads', '/about'],
  ['About', '/remove-ads'],
])('opens %s', async (name, initialUrl) => {
  const { user } = await renderApp({ initialUrl });

  await selectMenuItem(user, name);

  expect(screen.getByRole('heading', { name })).toBeVisible();
});

test('marks the current screen', async () => {
  const { user } = await renderApp({ initialUrl: '/about' });

  await pressButton(user, 'Open menu');

  expect(screen.getByRole('link', { selected: true })).toHaveAccessibleName('About');
});

test('closes when the current screen is selected', async () => {
  const { user } = await renderApp({ initialUrl: '/about' });

  await selectMenuItem(user, 'About');

  expect(screen.queryByLabelText('Main menu')).toBeNull();
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    test('closes the menu and stays on the screen', async () => {
      const { user } = await renderApp({ initialUrl: '/about' });
      await pressButton(user, 'Open menu');

      await pressAndroidBackButton();

      expect(screen.queryByLabelText('Main menu')).toBeNull();
      expect(screen.getByRole('heading', { name: 'About' })).toBeVisible();
    });

    test('returns to the Calculator from any other main screen', async () => {
      const { user } = await renderApp();
      await selectMenuItem(user, 'Remove ads');
      await selectMenuItem(user, 'About');

      await pressAndroidBackButton();

      expect(screen.getByRole('heading', { name: 'Calculator' })).toBeVisible();
    });
  });
}

import { screen, within } from '@testing-library/react-native';

import { OFFLINE_STATE, setNetworkState } from '../fakes/fake-network';
import { pressCalculate } from '../support/calculator-actions';
import { renderApp } from '../support/render-app';

beforeEach(() => setNetworkState(OFFLINE_STATE));

test('check 10: calculates without a network connection', async () => {
  const { user } = await renderApp();

  await pressCalculate(user);

  const answer = within(screen.getByTestId('answer'));
  expect(answer.getByRole('math', { name: 'is approximately 0.707107' })).toBeVisible();
});

test('check 10: shows the offline message when a tutorial is opened', async () => {
  const { user } = await renderApp();
  await pressCalculate(user);

  await user.press(screen.getByRole('button', { name: /^Sine on the unit circle/ }));

  expect(screen.getByText('Videos need an internet connection.')).toBeVisible();
});

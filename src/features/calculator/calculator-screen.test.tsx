import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/support/render-app';

test('opens at launch', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Calculator' })).toBeVisible();
});

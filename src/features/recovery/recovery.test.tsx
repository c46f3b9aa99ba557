import { screen } from '@testing-library/react-native';

import { FakePurchaseService } from '../../../test/fakes/fake-purchase-service';
import { addRenderFault } from '../../../test/fakes/render-fault';
import { enterValue, getField, pressButton } from '../../../test/support/calculator-actions';
import { createTestServices } from '../../../test/support/create-test-services';
import { selectMenuItem } from '../../../test/support/menu-actions';
import { renderApp } from '../../../test/support/render-app';

describe('an unknown link', () => {
  test('shows the not-found screen', async () => {
    await renderApp({ initialUrl: '/unknown/path' });

    expect(screen.getByRole('heading', { name: 'Page not found' })).toBeVisible();
  });

  test('navigates to the Calculator', async () => {
    const { user } = await renderApp({ initialUrl: '/unknown/path' });

    await pressButton(user, 'Back to Calculator');

    expect(screen.getByRole('heading', { name: 'Calculator' })).toBeVisible();
  });
});

describe('a rendering error', () => {
  beforeEach(() => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
  });

  function renderWithRenderFault(initialUrl: string) {
    return renderApp({ initialUrl, services: { config: addRenderFault(createTestServices().config) } });
  }

  test('shows the error screen', async () => {
    await renderWithRenderFault('/about');

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  });

  test('navigates to the Calculator after navigation', async () => {
    const { user } = await renderWithRenderFault('/');
    await selectMenuItem(user, 'About');

    await pressButton(user, 'Back to Calculator');

    expect(screen.getByRole('heading', { name: 'Calculator' })).toBeVisible();
  });

  test('navigates to the Calculator after a deep link', async () => {
    const { user } = await renderWithRenderFault('/about');

    await pressButton(user, 'Back to Calculator');

    expect(screen.getByRole('heading', { name: 'Calculator' })).toBeVisible();
  });

  test('on another screen keeps the typed values', async () => {
    const { user } = await renderWithRenderFault('/');
    await enterValue(user, 'Amplitude a', '7');
    await selectMenuItem(user, 'About');

    await pressButton(user, 'Back to Calculator');

    expect(getField('Amplitude a')).toHaveDisplayValue('7');
  });

  test('in the root layout can be retried', async () => {
    const purchaseService = new FakePurchaseService();
    jest.spyOn(purchaseService, 'addPurchaseListener').mockImplementationOnce(() => {
      throw new Error('Simulated subscription error');
    });
    const { user } = await renderApp({ services: { purchaseService } });

    await pressButton(user, 'Try again');

    expect(screen.getByRole('heading', { name: 'Calculator' })).toBeVisible();
  });
});

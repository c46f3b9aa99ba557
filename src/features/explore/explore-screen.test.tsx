import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getField, pressButton } from '../../../test/support/calculator-actions';
import { adjustValue, getAdjustable, renderExplore } from '../../../test/support/explore-actions';
import { renderApp, waitForStorage } from '../../../test/support/render-app';

describe('opening', () => {
  describe.each([
    ['radians', 'π/6', 'pi over 6'],
    ['degrees', '30', '30 degrees'],
  ])('in %s', (angleUnit, xText, spokenX) => {
    test.each([
      ['sin', '1 over 2'],
      ['cos', 'square root of 3, over 2'],
      ['tan', 'square root of 3, over 3'],
      ['csc', '2'],
      ['sec', '2 square root of 3, over 3'],
      ['cot', 'square root of 3'],
    ])('starts with the exact value of %s at the entered x', async (fn, expectedValue) => {
      await renderExplore({ fn, xText, angleUnit });

      expect(screen.getByRole('math', { name: `f of ${spokenX} equals ${expectedValue}` })).toBeVisible();
    });
  });

  test('disables the full-screen back swipe', async () => {
    await renderExplore();

    expect(screen.UNSAFE_queryByProps({ fullScreenSwipeEnabled: false })).not.toBeNull();
  });

  test('shows an error state for a link with an unknown function', async () => {
    await renderExplore({ fn: 'log' });

    expect(screen.getByText(/doesn’t describe a calculation/)).toBeVisible();
  });

  test('passes the values of an invalid link to the Calculator', async () => {
    const { user } = await renderExplore({ bText: '0' });

    await pressButton(user, 'Open the calculator');

    expect(getField('Frequency b')).toHaveDisplayValue('0');
  });

  test('has no shift sliders without options', async () => {
    await renderExplore();

    expect(screen.queryByRole('adjustable', { name: 'Phase c' })).toBeNull();
  });

  test('has shift sliders if the inputs use an option', async () => {
    await renderExplore({ dText: '1' });

    expect(getAdjustable('Phase c')).toBeVisible();
  });

  test('has shift sliders if the options of the Calculator are open', async () => {
    const { user } = await renderApp();

    await pressButton(user, 'More options');
    await pressButton(user, 'Explore');

    expect(getAdjustable('Vertical shift d')).toBeVisible();
  });
});

describe('Calculate with these values', () => {
  async function calculateAtMaximum(inputs = {}) {
    const app = await renderExplore(inputs);
    adjustValue('Amplitude a', 'increment');
    adjustValue('Point on the graph', 'increment');
    await pressButton(app.user, 'Calculate with these values');
    await waitForStorage();
    return app;
  }

  test('opens the Result of the traced point', async () => {
    await calculateAtMaximum();

    expect(screen.getByTestId('answer')).toContainElement(
      screen.getAllByRole('math', { name: 'f of pi over 2 equals 3 over 2' })[0],
    );
  });

  test('saves one entry', async () => {
    const { services } = await calculateAtMaximum();

    expect(await services.storage.calculations.countEntries()).toBe(1);
  });

  test('fills the Calculator', async () => {
    await calculateAtMaximum();

    act(() => router.dismissAll());

    expect(getField('Value x')).toHaveDisplayValue('π/2');
  });

  test('shows a notice for an x that the Calculator does not accept', async () => {
    await calculateAtMaximum({ xText: '1000000' });

    expect(screen.getByText('This x is too large or too long for the calculator.')).toBeVisible();
  });
});

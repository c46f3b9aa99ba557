import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { EMPTY_INPUTS } from '@/math/input/calculator-inputs';
import { openInputRoute } from '@/state/input-routes';

import { ANNOUNCEMENT_DELAY_MS } from './use-answer-announcement';
import {
  getField,
  pressButton,
  pressCalculate,
  selectOption,
} from '../../../test/support/calculator-actions';
import { getSpokenTrace } from '../../../test/support/explore-actions';
import { advanceTime, renderApp, waitForStorage } from '../../../test/support/render-app';
import { rejectNextCall } from '../../../test/support/test-storage';

const COSINE_URL = '/result?fn=cos&aText=2&bText=1/2&xText=-pi/3';

test('announces the answer to screen readers', async () => {
  await renderApp({ initialUrl: '/result?xText=pi/6' });

  await advanceTime(ANNOUNCEMENT_DELAY_MS);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'f of pi over 6 equals 1 over 2 equals 0.5',
  );
});

test('shows no shift, midline or "+ 0" for a function without options', async () => {
  await renderApp({ initialUrl: COSINE_URL });

  expect(screen.queryByText(/shift|midline|\+\s0(?!\.)/i)).toBeNull();
});

test('opens Explore with the same inputs', async () => {
  const { user } = await renderApp({ initialUrl: COSINE_URL });

  await pressButton(user, 'Explore');

  expect(getSpokenTrace()).toBe('Standard angle: f of negative pi over 3 equals square root of 3');
});

describe('Edit', () => {
  test('keeps URL syntax in a field as text', async () => {
    const { user } = await renderApp();
    await act(async () => openInputRoute('/result', { ...EMPTY_INPUTS, nText: '%31&aText=9#x' }));

    await pressButton(user, 'Edit');
    await selectOption(user, 'Periodic step n');

    expect(getField('Step n')).toHaveDisplayValue('%31&aText=9#x');
  });

  test('fills the Calculator with the values of a deep link', async () => {
    const { user } = await renderApp({ initialUrl: COSINE_URL });

    await pressButton(user, 'Edit');

    expect(getField('Frequency b')).toHaveDisplayValue('1/2');
  });

  test.each([
    ['fn=sec', 'sec'],
    ['angleUnit=degrees', 'Degrees'],
    ['shiftForm=factored', 'b times the sum of x and c'],
  ])('keeps the option %s', async (query, optionName) => {
    const { user } = await renderApp({ initialUrl: `/result?${query}` });

    await pressButton(user, 'Edit');

    expect(screen.getByRole('radio', { name: optionName })).toBeChecked();
  });

  test.each(['/history', '/explore'])(
    'returns to the Calculator when Result was opened from %s',
    async (initialUrl) => {
      const { user } = await renderApp({ initialUrl });
      act(() => openInputRoute('/result', EMPTY_INPUTS));

      await pressButton(user, 'Edit');

      expect(screen).toHavePathname('/');
    },
  );
});

describe('notices', () => {
  test('shows a notice when the share sheet does not open', async () => {
    const shareText = jest.fn().mockRejectedValue(new Error('No activity handles the intent'));
    const { user } = await renderApp({ initialUrl: '/result', services: { shareText } });

    await pressButton(user, 'Share');

    expect(screen.getByText('Couldn’t open sharing.')).toBeVisible();
  });

  async function calculateWithFailingSave() {
    const { user, services } = await renderApp();
    rejectNextCall(services.storage, 'saveCalculation');
    await pressCalculate(user);
    return user;
  }

  test('shows a notice when the calculation was not saved', async () => {
    await calculateWithFailingSave();

    expect(screen.getByText('Not saved to History.')).toBeVisible();
  });

  test('removes the notice after a successful retry', async () => {
    const user = await calculateWithFailingSave();

    await pressButton(user, 'Retry');
    await waitForStorage();

    expect(screen.queryByText('Not saved to History.')).toBeNull();
  });
});

describe('invalid link', () => {
  test.each(['/result?fn=log', '/result?bText=0'])('%s shows an error state', async (initialUrl) => {
    await renderApp({ initialUrl });

    expect(screen.getByRole('heading', { name: 'No result for this link' })).toBeVisible();
  });

  test('passes the values to the Calculator for correction', async () => {
    const { user } = await renderApp({ initialUrl: '/result?xText=3//4' });

    await pressButton(user, 'Open the calculator');

    expect(getField('Value x')).toHaveDisplayValue('3//4');
  });
});

import { screen, within } from '@testing-library/react-native';

import {
  enterValue,
  pressCalculate,
  renderAppWithOptionsOpen,
  selectOption,
} from '../support/calculator-actions';
import { getRow, listAnswerFormulas, listRowFormulas } from '../support/result-queries';

describe('3·sin(8·(x + 4)) + 5', () => {
  beforeEach(async () => {
    const { user } = await renderAppWithOptionsOpen();
    await selectOption(user, 'b times the sum of x and c');
    await enterValue(user, 'Amplitude a', '3');
    await enterValue(user, 'Frequency b', '8');
    await enterValue(user, 'Phase c', '4');
    await enterValue(user, 'Vertical shift d', '5');
    await pressCalculate(user);
  });

  test.each([
    ['Amplitude', '3'],
    ['Period', 'pi over 4'],
    ['Midline', 'y equals 5'],
  ])('%s is %s', (label, expectedFormula) => {
    expect(listRowFormulas(label)[0]).toBe(expectedFormula);
  });

  test('is shifted 4 to the left', () => {
    expect(getRow('Phase shift')).toHaveTextContent(/^Phase shift\s*4\s*to the left$/);
  });

  test('has no zeros, with the reason', () => {
    expect(getRow('Zeros')).toHaveTextContent(/None\s*The graph stays above the x‑axis/);
  });
});

test('2·sin(x) − 1 has the zeros π/6 + 2kπ and 5π/6 + 2kπ', async () => {
  const { user } = await renderAppWithOptionsOpen();
  await enterValue(user, 'Amplitude a', '2');
  await enterValue(user, 'Vertical shift d', '−1');

  await pressCalculate(user);

  expect(listRowFormulas('Zeros')).toEqual([
    'x equals pi over 6 plus 2 k pi',
    'x is approximately 0.523599 plus 6.283185 times k',
    'x equals 5 pi over 6 plus 2 k pi',
    'x is approximately 2.617994 plus 6.283185 times k',
  ]);
});

test('sec(7π/6) is −2√3/3', async () => {
  const { user } = await renderAppWithOptionsOpen();
  await selectOption(user, 'sec');
  await enterValue(user, 'Value x', '7π/6');

  await pressCalculate(user);

  expect(listAnswerFormulas()[0]).toBe('f of 7 pi over 6 equals negative 2 square root of 3, over 3');
});

describe('tan(90°)', () => {
  beforeEach(async () => {
    const { user } = await renderAppWithOptionsOpen();
    await selectOption(user, 'tan');
    await selectOption(user, 'Degrees');
    await enterValue(user, 'Value x', '90');
    await pressCalculate(user);
  });

  test('is a pole', () => {
    expect(within(screen.getByTestId('answer')).getByText('undefined (pole)')).toBeVisible();
  });

  test('shows the angle unit', () => {
    expect(screen.getByText('Degrees')).toBeVisible();
  });
});

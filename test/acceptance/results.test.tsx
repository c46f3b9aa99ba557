import { screen, within } from '@testing-library/react-native';

import { enterValue, pressButton, pressCalculate, selectOption } from '../support/calculator-actions';
import { INCLUDE_HIDDEN } from '../support/element-queries';
import { renderApp } from '../support/render-app';
import { listAnswerFormulas, listRowFormulas } from '../support/result-queries';

describe('sin with empty fields', () => {
  beforeEach(async () => {
    const { user } = await renderApp();
    await selectOption(user, 'sin');
    await pressCalculate(user);
  });

  test('check 1: shows f(π/4) = √2/2 ≈ 0.707107', () => {
    expect(listAnswerFormulas()).toEqual([
      'f of pi over 4 equals square root of 2, over 2',
      'is approximately 0.707107',
    ]);
  });

  test('check 1: marks a, b and x as defaults', () => {
    expect(screen.getByLabelText('a equals 1 (default)')).toHaveTextContent(/default$/);
    expect(screen.getByLabelText('b equals 1 (default)')).toHaveTextContent(/default$/);
    expect(screen.getByLabelText('x equals pi over 4 (default)')).toHaveTextContent(/default$/);
  });
});

describe('cos with a = 2, b = 1/2 and x = −π/3', () => {
  beforeEach(async () => {
    const { user } = await renderApp();
    await selectOption(user, 'cos');
    await enterValue(user, 'Amplitude a', '2');
    await enterValue(user, 'Frequency b', '1/2');
    await enterValue(user, 'Value x', '−π/3');
    await pressCalculate(user);
  });

  test('check 2: shows √3 ≈ 1.732051', () => {
    expect(listAnswerFormulas()).toEqual([
      'f of negative pi over 3 equals square root of 3',
      'is approximately 1.732051',
    ]);
  });

  test('check 2: shows the period 4π', () => {
    expect(listRowFormulas('Period')).toEqual(['4 pi', 'is approximately 12.56637']);
  });
});

describe('tan with x = π/2', () => {
  beforeEach(async () => {
    const { user } = await renderApp();
    await selectOption(user, 'tan');
    await enterValue(user, 'Value x', 'π/2');
    await pressCalculate(user);
  });

  test('check 5: shows "undefined (pole)"', () => {
    expect(within(screen.getByTestId('answer')).getByText('undefined (pole)')).toBeVisible();
  });

  test('check 5: draws dashed pole lines', () => {
    const [poleLine] = within(screen.getByTestId('section-answer')).getAllByTestId(
      'pole-line',
      INCLUDE_HIDDEN,
    );

    expect(poleLine).toHaveProp('strokeDasharray', [expect.anything(), expect.anything()]);
  });
});

describe('sin in step mode with a = 1, b = 1 and n = 1', () => {
  beforeEach(async () => {
    const { user } = await renderApp();
    await selectOption(user, 'Periodic step n');
    await enterValue(user, 'Amplitude a', '1');
    await enterValue(user, 'Frequency b', '1');
    await enterValue(user, 'Step n', '1');
    await pressCalculate(user);
  });

  test('check 6: lists the zeros 2π and 3π', () => {
    expect(listRowFormulas('Zero')).toEqual([
      'x equals 2 pi',
      'is approximately 6.283185',
      'x equals 3 pi',
      'is approximately 9.424778',
    ]);
  });

  test('check 6: lists the maximum at 5π/2', () => {
    expect(listRowFormulas('Maximum')).toContain('x equals 5 pi over 2');
  });
});

test('check 9: shares the result as a π-form and as a decimal', async () => {
  const { user, services } = await renderApp();
  await enterValue(user, 'Amplitude a', 'π');
  await enterValue(user, 'Value x', 'π/6');
  await pressCalculate(user);

  await pressButton(user, 'Share');

  expect(services.shareText).toHaveBeenCalledWith(expect.stringContaining('f(π/6) = π/2 ≈ 1.570796'));
});

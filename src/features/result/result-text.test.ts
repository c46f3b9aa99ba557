import { i18n } from '@/i18n/i18n';

import { formatSharedText } from './result-text';
import { solveInputs } from '../../../test/reference/solve';

function listSharedLines(inputs) {
  return formatSharedText(i18n.t, solveInputs(inputs)).split('\n');
}

test('shares the function, the inputs, the angle unit, the result and the period', () => {
  expect(listSharedLines({ fn: 'cos', aText: '2', xText: '−π/6' })).toEqual([
    'f(x) = 2·cos(x)',
    'a = 2, b = 1 (default), x = −π/6',
    'Angles in radians',
    '',
    'f(−π/6) = √3 ≈ 1.732051',
    'Period: T = 2π ≈ 6.283185',
  ]);
});

test('shares the interval and its notable points in step mode', () => {
  expect(listSharedLines({ mode: 'step', nText: '−1' }).slice(4, -1)).toEqual([
    'Period n = −1: [−2π, 0) ≈ [−6.283185, 0)',
    'Zero: x = −2π ≈ −6.283185',
    'Maximum: x = −3π/2 ≈ −4.712389, y = 1',
    'Zero: x = −π ≈ −3.141593',
    'Minimum: x = −π/2 ≈ −1.570796, y = −1',
  ]);
});

test.each([
  ['a pole', { fn: 'tan', xText: 'π/2' }, 'f(π/2) is undefined (pole)'],
  [
    'the factored form',
    { fn: 'sec', bText: '8', cText: '4', shiftForm: 'factored' },
    'f(x) = sec(8·(x + 4))',
  ],
  ['degrees', { angleUnit: 'degrees' }, 'Angles in degrees'],
  [
    'shifts',
    { aText: '3', bText: '8', cText: '4', dText: '5', xText: '0' },
    'a = 3, b = 8, c = 4, d = 5, x = 0',
  ],
  [
    'the π-form of a decimal x',
    { aText: '1', bText: '1', xText: '0.7853981634' },
    'a = 1, b = 1, x = 0.7853981634 ≈ π/4',
  ],
])('shares %s', (_subject, inputs, expectedLine) => {
  expect(listSharedLines(inputs)).toContain(expectedLine);
});

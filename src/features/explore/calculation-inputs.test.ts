import { createCalculationInputs } from './calculation-inputs';
import { setParameter } from './explore-state';
import { stepToNotablePoint } from './move-trace';
import { createState } from '../../../test/support/explore-state';

test('keeps step mode if the point has not moved', () => {
  const state = setParameter(createState({ mode: 'step', nText: '3' }), 'a', '2');

  expect(createCalculationInputs(state)).toMatchObject({ mode: 'step', nText: '3', aText: '2' });
});

test.each([
  [{ mode: 'step', nText: '1' }, '5π/2'],
  [{ bText: '7', xText: '0', angleUnit: 'degrees' }, '90/7'],
  [{ fn: 'tan', cText: '1', xText: '0' }, '0.570796326794897'],
])('formats the next notable point of %j as x = %s', (inputs, xText) => {
  expect(createCalculationInputs(stepToNotablePoint(createState(inputs), 1))).toMatchObject({
    mode: 'x',
    xText,
  });
});

test.each([{ xText: '1000000' }, { xText: '1', bText: '12345678901234567890123456789012' }])(
  'returns null for the next notable point of %j',
  (inputs) => {
    expect(createCalculationInputs(stepToNotablePoint(createState(inputs), 1))).toBeNull();
  },
);

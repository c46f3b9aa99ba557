import { EMPTY_INPUTS } from './calculator-inputs';
import { decodeInputs } from './decode-inputs';

test('fills missing and null properties from the empty form', () => {
  expect(decodeInputs({ fn: 'cos', xText: null })).toEqual({ ...EMPTY_INPUTS, fn: 'cos' });
});

test('drops unknown properties', () => {
  expect(decodeInputs({ source: 'link' })).toEqual(EMPTY_INPUTS);
});

test.each([
  { fn: 'log' },
  { mode: 'y' },
  { shiftForm: '' },
  { angleUnit: 'gon' },
  { aText: ['1', '2'] },
  { xText: 5 },
])('returns null for %j', (record) => {
  expect(decodeInputs(record)).toBeNull();
});

import { evaluateFunction } from './evaluate-function';
import { parseInputs } from '../../../test/reference/solve';
import { buildValueChain } from '../expression/display-number';
import { formatPlainText } from '../expression/format-plain-text';
import { SYMBOLS } from '../expression/symbols';

// The expected decimals are from mpmath at 400 digits.

const SMALLEST_INPUT = `.${'0'.repeat(30)}1`;
const SMALLEST_ANGLE = { bText: SMALLEST_INPUT, xText: SMALLEST_INPUT };

function evaluateFields(fields) {
  const { trigFunction, x } = parseInputs(fields);
  return evaluateFunction(trigFunction, x);
}

function formatValue(fields) {
  return formatPlainText(buildValueChain(SYMBOLS.y, evaluateFields(fields).value));
}

test.each([
  [{ fn: 'sec', xText: '7π/6' }, 'y = −2√3/3 ≈ −1.154701'],
  [{ aText: '−3π', xText: 'π/4' }, 'y = −3π√2/2 ≈ −6.664324'],
  [{ dText: '1', xText: '−π/3' }, 'y = 1 − √3/2 ≈ 0.133975'],
  [{ xText: '30', angleUnit: 'degrees' }, 'y = 1/2 = 0.5'],
  [{ fn: 'cos', bText: '2', cText: '−3', xText: '1.5' }, 'y = 1'],
])('is exact at the standard angle of %j', (fields, expected) => {
  expect(formatValue(fields)).toBe(expected);
});

test('a value that only rounds to an integer is approximate', () => {
  expect(formatValue({ fn: 'cos', xText: '0.0001' })).toBe('y ≈ 1');
});

test.each([
  [{ fn: 'sin', xText: '0.0000001234565' }, 'y ≈ 1.23456·10⁻⁷'],
  [{ fn: 'tan', xText: '0.0000001234565' }, 'y ≈ 1.23457·10⁻⁷'],
  [{ fn: 'cos', aText: '1.0000015', xText: '0.0000000001' }, 'y ≈ 1.000001'],
  [{ fn: 'cos', aText: '1.0000015', ...SMALLEST_ANGLE }, 'y ≈ 1.000001'],
  [{ fn: 'sec', aText: '1.0000015', ...SMALLEST_ANGLE }, 'y ≈ 1.000002'],
])('rounds %j correctly next to a rounding boundary', (fields, expected) => {
  expect(formatValue(fields)).toBe(expected);
});

test.each([
  [SMALLEST_ANGLE, 'y ≈ −5·10⁻¹²⁵'],
  [{ ...SMALLEST_ANGLE, angleUnit: 'degrees' }, 'y ≈ −1.52309·10⁻¹²⁸'],
  [
    { bText: SMALLEST_INPUT, cText: '−π', xText: '3.141592653589793238462643383279', shiftForm: 'factored' },
    'y ≈ −1.26446·10⁻¹²³',
  ],
])('keeps every digit of cos(θ) − 1 for %j', (fields, expected) => {
  expect(formatValue({ fn: 'cos', dText: '−1', ...fields })).toBe(expected);
});

test.each([
  { fn: 'tan', xText: '90', angleUnit: 'degrees' },
  { fn: 'sec', xText: '−5231π/2' },
  { fn: 'csc', xText: '0' },
  { fn: 'cot', bText: 'π', xText: '1000000' },
])('%j is an exact pole', (fields) => {
  expect(evaluateFields(fields)).toMatchObject({ kind: 'pole', isExact: true });
});

test.each([
  { fn: 'tan', xText: '1.570796326795' },
  { fn: 'cot', xText: '0.000000000001' },
  { fn: 'sec', xText: '90.00000000005', angleUnit: 'degrees' },
])('%j is within the pole tolerance', (fields) => {
  expect(evaluateFields(fields)).toMatchObject({ kind: 'pole', isExact: false });
});

test('an angle just outside the pole tolerance has a value', () => {
  expect(formatValue({ fn: 'cot', xText: '0.000000000002' })).toBe('y ≈ 5·10¹¹');
});

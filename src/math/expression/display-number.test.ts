import { buildValueChain, createDisplayNumber } from './display-number';
import { formatPlainText } from './format-plain-text';
import { SYMBOLS } from './symbols';
import { parseValue } from '../input/parse-value';
import { PiPolynomial } from '../numbers/pi-polynomial';

const { PI } = PiPolynomial;

function formatChain(text) {
  const { value, notation } = parseValue(text);
  return formatPlainText(buildValueChain(SYMBOLS.x, createDisplayNumber(value, 'radians', notation)));
}

test.each([
  ['1/2', 'x = 1/2 = 0.5'],
  ['1/3', 'x = 1/3 ≈ 0.333333'],
  ['4π', 'x = 4π ≈ 12.56637'],
  ['1.0000015', 'x = 1.0000015 ≈ 1.000002'],
  ['1.00000000000000000001', 'x = 1.00000000000000000001 ≈ 1'],
  ['12345678', 'x = 12345678 ≈ 1.234568·10⁷'],
])('puts = before an exact decimal and ≈ before a rounded one for %s', (text, expected) => {
  expect(formatChain(text)).toBe(expected);
});

test.each(['0', '−2', '2.5', '10000000'])('shows %s once', (text) => {
  expect(formatChain(text)).toBe(`x = ${text}`);
});

test('marks a π-form found by search with ≈', () => {
  expect(formatChain('0.7853981634')).toBe('x = 0.7853981634 ≈ 0.785398 ≈ π/4');
});

test.each([
  ['outside the tolerance', '0.785398'],
  ['near 0π', '0.0000000001'],
  ['near π/25', '0.12566370614359'],
  ['too large for the tolerance', '100000000000000000'],
])('finds no π-form for a value %s', (_, text) => {
  expect(createDisplayNumber(parseValue(text).value).piForm).toBeNull();
});

test('an exact multiple of π has a π-form at any denominator', () => {
  const { piForm } = createDisplayNumber(PiPolynomial.fromPiRatio(2, 25));

  expect(formatPlainText(piForm.expression)).toBe('2π/25');
});

// The expected decimals are from mpmath at 400 digits.
test.each([
  ['6.76154·10⁻¹⁵', parseValue('3.1415926535898').value.subtract(PI)],
  [
    '0.511353',
    parseValue(`1${'0'.repeat(31)}`)
      .value.multiply(PI)
      .multiply(PI)
      .subtract(parseValue('98696044010893586188344909998761').value),
  ],
])('keeps every digit of %s when the terms cancel', (expected, value) => {
  expect(formatPlainText(createDisplayNumber(value).decimal)).toBe(expected);
});

import { formatPlainText } from './format-plain-text';
import { buildAngle, buildExact, formatDecimal } from './number-builders';
import { PiPolynomial } from '../numbers/pi-polynomial';

const { fromRatio, fromPiRatio, ONE, PI } = PiPolynomial;

test.each([
  [Math.SQRT1_2, '0.707107'],
  [Math.sqrt(3), '1.732051'],
  [1.0000015, '1.000002'],
  [-1.0000015, '−1.000002'],
  [0.9999996, '1'],
  [-0, '0'],
  [0.000001, '0.000001'],
  [0.0000009999996, '0.000001'],
  [0.00000099, '9.9·10⁻⁷'],
  [9999999, '9999999'],
  [9999999.6, '1·10⁷'],
])('formats the decimal %d as %s', (value, expected) => {
  expect(formatDecimal(value)).toBe(expected);
});

test.each([
  ['−π/3', fromPiRatio(-1, 3)],
  ['5π/2', fromPiRatio(5, 2)],
  ['3π²/2', fromPiRatio(3, 2).multiply(PI)],
  ['1/(2π)', ONE.divide(fromPiRatio(2))],
  ['1 − π', ONE.subtract(PI)],
])('spells the exact value %s', (expected, value) => {
  expect(formatPlainText(buildExact(value))).toBe(expected);
});

test.each([
  ['−0.0009765625', fromRatio(-1, 1024)],
  ['100', fromRatio(100)],
  ['1/3', fromRatio(1, 3)],
  ['0.25π', fromPiRatio(1, 4)],
  ['π/4 + 2.5', fromPiRatio(1, 4).add(fromRatio(5, 2))],
])('spells %s in decimal notation', (expected, value) => {
  expect(formatPlainText(buildExact(value, 'decimal'))).toBe(expected);
});

test.each([
  ['−30°', fromRatio(-30)],
  ['22.5°', fromRatio(45, 2)],
  ['−360°/7', fromRatio(-360, 7)],
  ['72°/π', fromRatio(72).divide(PI)],
  ['(5π)°', fromPiRatio(5)],
])('spells the angle %s in degrees', (expected, value) => {
  expect(formatPlainText(buildAngle(value, 'degrees'))).toBe(expected);
});

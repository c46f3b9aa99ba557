import { PiPolynomial } from './pi-polynomial';

const { fromRatio, fromPiRatio, fromNumber, ONE, PI, ZERO } = PiPolynomial;

const TRUNCATED_PI = fromRatio(3141592653589793238462643383279n, BigInt(`1${'0'.repeat(30)}`));

test('a sum drops the terms that cancel', () => {
  expect(PI.add(ONE).subtract(PI)).toEqual(ONE);
});

test('a product of sums collects like powers of π', () => {
  expect(PI.add(ONE).multiply(PI.subtract(ONE))).toEqual(PI.multiply(PI).subtract(ONE));
});

test('equality does not depend on the order of addition', () => {
  expect(ONE.add(PI).equals(PI.add(ONE))).toBe(true);
});

test('terms with the same coefficient and different powers of π are not equal', () => {
  expect(ONE.equals(PI)).toBe(false);
});

test.each([
  ['zero', ZERO],
  ['a sum', PI.add(ONE)],
])('division by %s throws', (_, divisor) => {
  expect(() => ONE.divide(divisor)).toThrow('divisor must have 1 term');
});

test('compares values that are equal as doubles', () => {
  expect(TRUNCATED_PI.compare(PI)).toBe(-1);
});

test.each([
  ['7/2', fromRatio(7, 2), 3],
  ['−7/2', fromRatio(-7, 2), -4],
  ['−3', fromRatio(-3), -3],
  ['−π', fromPiRatio(-1), -4],
  ['−5·10⁻³¹', TRUNCATED_PI.subtract(PI), -1],
])('the floor of %s rounds toward −∞', (_, value, expected) => {
  expect(Number(value.floor())).toBe(expected);
});

test.each([
  [0.1, 1, 10],
  [-2.5e-7, -1, 4_000_000],
  [1200, 1200, 1],
  [0, 0, 1],
])('fromNumber(%d) is %d/%d', (value, numerator, denominator) => {
  expect(fromNumber(value).equals(fromRatio(numerator, denominator))).toBe(true);
});

test('fromNumber throws for NaN', () => {
  expect(() => fromNumber(NaN)).toThrow('value must be finite, received NaN');
});

test('converts a ratio whose numerator and denominator overflow a double', () => {
  const denominator = 1n << 1100n;

  expect(fromRatio(3n * denominator + 1n, denominator).toNumber()).toBeCloseTo(3, 14);
});

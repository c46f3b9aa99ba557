import {
  buildDegrees,
  buildFraction,
  buildHighlight,
  buildInteger,
  buildMultiple,
  buildNegation,
  buildPower,
  buildProduct,
  buildSum,
} from './builders';
import { formatPlainText } from './format-plain-text';
import { SYMBOLS } from './symbols';

const { x, pi, zero, one } = SYMBOLS;
const two = buildInteger(2);
const minusThree = buildInteger(-3);
const xPlusOne = buildSum(x, one);
const half = buildFraction(one, two);

test.each([
  ['2·(x + 1)', buildProduct(two, xPlusOne)],
  ['(x + 1)·2', buildProduct(xPlusOne, two)],
  ['2·(−3)', buildProduct(two, buildHighlight(minusThree))],
  ['−3·x', buildProduct(minusThree, x)],
  ['−(−3·x)', buildNegation(buildProduct(minusThree, x))],
  ['2 − (x + 1)', buildSum(two, buildNegation(xPlusOne))],
  ['(x + 1)/2', buildFraction(xPlusOne, two)],
  ['1/(2·x)', buildFraction(one, buildProduct(two, x))],
  ['(1/2)/(1/2)', buildFraction(half, half)],
  ['−(−3)/2', buildNegation(buildFraction(minusThree, two))],
  ['(−3)²', buildPower(minusThree, 2)],
  ['(π + 1)°', buildDegrees(buildSum(pi, one))],
])('%s has parentheses only where they are needed', (expected, expression) => {
  expect(formatPlainText(expression)).toBe(expected);
});

test.each([
  ['x + 0', 'x', buildSum(x, zero)],
  ['0° + x', 'x', buildSum(buildDegrees(zero), x)],
  ['0 + 0', '0', buildSum(zero, zero)],
  ['x + −3', 'x − 3', buildSum(x, buildHighlight(minusThree))],
  ['1 + −3·x', '1 − 3·x', buildSum(one, buildProduct(minusThree, x))],
  ['1·x', 'x', buildMultiple(one, x)],
  ['−1·x', '−x', buildMultiple(buildInteger(-1), x)],
  ['−1·0', '0', buildMultiple(buildInteger(-1), zero)],
  ['x/1', 'x', buildFraction(x, one)],
])('%s is built as %s', (_, expected, expression) => {
  expect(formatPlainText(expression)).toBe(expected);
});

import {
  buildAbsolute,
  buildCall,
  buildDegrees,
  buildFraction,
  buildInteger,
  buildInterval,
  buildPower,
  buildRadical,
  buildRelation,
  buildSum,
  buildTuple,
} from '@/math/expression/builders';
import { buildDecimal } from '@/math/expression/number-builders';
import { SYMBOLS } from '@/math/expression/symbols';

import { formatSpokenText } from './format-spoken-text';
import { i18n } from './i18n';

const { one, pi, x, zero } = SYMBOLS;
const two = buildInteger(2);

test.each([
  ['pi over 2', buildFraction(pi, two)],
  ['square root of 2, over 2', buildFraction(buildRadical(two), two)],
  ['the fraction x plus 1, over 2, end of fraction', buildFraction(buildSum(x, one), two)],
  ['the fraction 1, over 1 over 2, end of fraction', buildFraction(one, buildFraction(one, two))],
  ['sine of x plus 1', buildSum(buildCall('sin', x), one)],
  ['sine of open parenthesis x plus 1 close parenthesis', buildCall('sin', buildSum(x, one))],
  ['arc tangent of negative 2', buildCall('arctan', buildInteger(-2))],
  [
    'theta is not equal to 2 k pi',
    buildRelation(SYMBOLS.theta, '≠', {
      kind: 'product',
      notation: 'juxtaposition',
      factors: [two, SYMBOLS.k, pi],
    }),
  ],
  ['x is in the real numbers', buildRelation(x, '∈', SYMBOLS.reals)],
  ['pi squared', buildPower(pi, 2)],
  ['2.5 times 10 to the power of negative 7', buildDecimal(2.5e-7)],
  ['absolute value of b', buildAbsolute(SYMBOLS.b)],
  ['1 degree', buildDegrees(one)],
  ['2 degrees', buildDegrees(two)],
  ['the interval from 0 inclusive to pi exclusive', buildInterval(zero, pi, '[)')],
  ['the point 0, 1', buildTuple(zero, one)],
])('speaks "%s"', (expectedText, expression) => {
  expect(formatSpokenText(i18n.t, expression)).toBe(expectedText);
});

test('speaks a leading operator first', () => {
  expect(formatSpokenText(i18n.t, pi, '≈')).toBe('is approximately pi');
});

import { buildEquation, buildFraction, buildInteger, buildSum } from '@/math/expression/builders';
import { SYMBOLS } from '@/math/expression/symbols';

import { fitFormula } from './fit-formula';
import { solveInputs } from '../../../test/reference/solve';

const CONSTRAINTS = { fontSize: 20, minFontSize: 12, maxWidth: 200, isSingleLine: false };
const LONG_DIGITS = '1234567890'.repeat(6);
const LONG_NUMBER = buildInteger(BigInt(LONG_DIGITS));

function buildIntegerSum(...terms) {
  return buildSum(...terms.map(buildInteger));
}

/** Returns the text of each line without spaces. */
function listLineTexts({ lines }) {
  return lines.map(({ boxes }) =>
    boxes
      .flatMap((box) => box.spans)
      .map((span) => span.text.replace(/\s/g, ''))
      .join(''),
  );
}

function listOverflowingLines(steps) {
  return steps.flatMap((step) => step.lines).filter((line) => fitFormula(line, CONSTRAINTS).isOverflowing);
}

test('keeps the font size of a formula that fits', () => {
  expect(fitFormula(buildIntegerSum(1, 2), CONSTRAINTS).fontSize).toBe(20);
});

test('breaks before an equals sign rather than inside a sum', () => {
  const equation = buildEquation(SYMBOLS.x, buildIntegerSum(100, 200), buildIntegerSum(10, 90, 200));

  expect(listLineTexts(fitFormula(equation, CONSTRAINTS))).toEqual(['x=100+200', '=10+90+200']);
});

test('shrinks a side that is slightly too wide instead of breaking it', () => {
  const sum = buildIntegerSum(1000000, 2000000, 3000000);

  expect(fitFormula(sum, CONSTRAINTS)).toMatchObject({ fontSize: 16.5, lines: [expect.anything()] });
});

test('breaks a side that is much too wide before its operators', () => {
  const equation = buildEquation(SYMBOLS.x, buildIntegerSum(100000000, 200000000, -300000000));

  expect(listLineTexts(fitFormula(equation, CONSTRAINTS))).toEqual(['x=100000000+200000000', '−300000000']);
});

test.each([
  ['number', LONG_NUMBER, LONG_DIGITS],
  ['fraction', buildFraction(SYMBOLS.pi, LONG_NUMBER), `(π/${LONG_DIGITS})`],
])('keeps every digit of a %s that is split across lines', (_kind, expression, expectedText) => {
  expect(listLineTexts(fitFormula(expression, CONSTRAINTS)).join('')).toBe(expectedText);
});

test('reports the overflow of a single line at the minimum font size', () => {
  expect(fitFormula(LONG_NUMBER, { ...CONSTRAINTS, isSingleLine: true })).toMatchObject({
    fontSize: 12,
    isOverflowing: true,
  });
});

test('fits every step line for inputs of the maximum length', () => {
  const longestText = `0.${LONG_DIGITS.slice(1, 31)}`;
  const { steps } = solveInputs({
    fn: 'sec',
    aText: longestText,
    bText: LONG_DIGITS.slice(0, 32),
    cText: longestText,
    dText: '7',
    xText: longestText,
  });

  expect(listOverflowingLines(steps)).toEqual([]);
});

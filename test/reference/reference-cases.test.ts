import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { formatPlainText } from '@/math/expression/format-plain-text';

import { solveInputs } from './solve';

// The case files were computed with SymPy 1.11 and mpmath at 200 digits.
const CASES_DIRECTORY = path.join(__dirname, 'cases');
const RELATIVE_TOLERANCE = 1e-10;

/** The case files write an angle in degrees without its unit. */
function formatWithoutUnit(expression) {
  return formatPlainText(expression).replaceAll('°', '');
}

function serializeNumber({ value, decimal, exact }) {
  return { value, decimal: formatWithoutUnit(decimal), exact: exact && formatWithoutUnit(exact) };
}

function serializeSolution({ quantities, result }) {
  const period = serializeNumber(quantities.period);
  if (result.mode === 'step') {
    return { period, points: result.points.map(({ kind, x }) => ({ kind, x: serializeNumber(x) })) };
  }
  return {
    period,
    result: result.evaluation.kind === 'pole' ? null : serializeNumber(result.evaluation.value),
  };
}

/** Replaces each non-zero `value` with a matcher. `closeTo` accepts a difference below 10^−digitCount / 2. */
function reviveValue(key, value) {
  if (key !== 'value' || value === 0) return value;
  const digitCount = -Math.log10(2 * RELATIVE_TOLERANCE * Math.abs(value));
  return expect.closeTo(value, digitCount);
}

function readCases(fileName) {
  const cases = JSON.parse(readFileSync(path.join(CASES_DIRECTORY, fileName), 'utf8'), reviveValue);
  return cases.map(({ inputs, ...expected }) => [inputs, expected]);
}

const fileNames = readdirSync(CASES_DIRECTORY).filter((fileName) => fileName.endsWith('.json'));

describe.each(fileNames)('%s', (fileName) => {
  test.each(readCases(fileName))('%j', (inputs, expected) => {
    expect(serializeSolution(solveInputs(inputs))).toMatchObject(expected);
  });
});

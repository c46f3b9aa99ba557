import * as fc from 'fast-check';

import { parseValue } from './parse-value';
import { assertForAll } from '../../../test/reference/arbitraries';
import { formatPlainText } from '../expression/format-plain-text';
import { buildExact } from '../expression/number-builders';

function formatParsedValue(text) {
  return formatPlainText(buildExact(parseValue(text).value));
}

test.each([
  ['2.5', '5/2'],
  ['.5', '1/2'],
  ['−.5', '−1/2'],
  ['5.', '5'],
  ['007', '7'],
  ['−0', '0'],
  ['4/2', '2'],
  ['1.5/2', '3/4'],
  ['1/.5', '2'],
  ['π', 'π'],
  ['−π/3', '−π/3'],
  ['5π/6', '5π/6'],
  ['−3/4π', '−3π/4'],
  ['0.25π', 'π/4'],
  ['0π', '0'],
  ['9'.repeat(32), '9'.repeat(32)],
])('parses the keypad text %s as %s', (text, expected) => {
  expect(formatParsedValue(text)).toBe(expected);
});

test.each([
  ['-2', '−2'],
  ['–2', '−2'],
  ['+2', '2'],
  ['pi', 'π'],
  ['2PI/3', '2π/3'],
  ['Π', 'π'],
  ['2𝜋', '2π'],
  ['2*pi', '2π'],
  ['2 · π', '2π'],
  [' − 3 π / 4 ', '−3π/4'],
  ['\u00a03\u202f/\u00a04\n', '3/4'],
  ['\u200b3\u2062π', '3π'],
  ['1⁄2', '1/2'],
  ['1,5', '3/2'],
  ['0,125', '1/8'],
  ['3,1416', '3927/1250'],
  ['45°', '45'],
  ['45º', '45'],
  ['45 deg', '45'],
  ['45 Degrees', '45'],
  ['2\\pi/3', '2π/3'],
  ['½', '1/2'],
  ['-¾ π', '−3π/4'],
  ['(-2)', '−2'],
  ['-(pi/3)', '−π/3'],
  ['(5*pi) / 6', '5π/6'],
  ['(3/4)*pi', '3π/4'],
])('parses the pasted text %j as %s', (text, expected) => {
  expect(formatParsedValue(text)).toBe(expected);
});

test.each([
  ['9'.repeat(33), 'tooLong'],
  ['abc', 'invalidCharacter'],
  ['1e5', 'invalidCharacter'],
  ['2*3', 'invalidCharacter'],
  ['2²', 'invalidCharacter'],
  ['1½', 'invalidCharacter'],
  ['1\u20641/2', 'invalidCharacter'],
  ['2\u20623', 'invalidCharacter'],
  ['½2', 'invalidCharacter'],
  ['(2)3', 'invalidCharacter'],
  ['1/(2π)', 'invalidCharacter'],
  ['4°5', 'invalidCharacter'],
  ['1,000', 'ambiguousComma'],
  ['−12,345.6', 'ambiguousComma'],
  ['1/1,000', 'ambiguousComma'],
  ['1 1/2', 'ambiguousSpace'],
  ['1\u00a0000', 'ambiguousSpace'],
  ['3//4', 'multipleSlashes'],
  ['1/2/3', 'multipleSlashes'],
  ['1.2.3', 'multipleDecimalPoints'],
  ['ππ', 'multiplePi'],
  ['π/2π', 'multiplePi'],
  ['2−1', 'misplacedMinus'],
  ['−−1', 'misplacedMinus'],
  ['1/−2', 'misplacedMinus'],
  ['π2', 'misplacedPi'],
  ['1/π', 'piInDenominator'],
  ['−', 'missingNumber'],
  ['.', 'missingNumber'],
  ['.π', 'missingNumber'],
  ['3/', 'missingNumber'],
  ['/3', 'missingNumber'],
  ['1/0', 'zeroDenominator'],
  ['π/0.0', 'zeroDenominator'],
])('rejects %j with the code %s', (text, error) => {
  expect(parseValue(text)).toEqual({ isValid: false, error });
});

test.each([
  ['2.5', 'decimal'],
  ['5/2', 'fraction'],
  ['1.5/2', 'fraction'],
])('records that %s is in %s notation', (text, notation) => {
  expect(parseValue(text).notation).toBe(notation);
});

test('returns a result for every string', () => {
  const grammarText = fc.string({ unit: fc.constantFrom(...'019.,−-+/π°* pi') });

  assertForAll(fc.oneof(fc.string({ unit: 'binary' }), grammarText), 10_000, (text) => {
    expect(parseValue(text)).toHaveProperty('isValid');
  });
});

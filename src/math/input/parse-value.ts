import type { Notation } from '../expression/number-builders';
import { PiPolynomial } from '../numbers/pi-polynomial';

export const MAX_TEXT_LENGTH = 32;

export type ParseErrorCode =
  | 'tooLong'
  | 'invalidCharacter'
  | 'ambiguousComma'
  | 'ambiguousSpace'
  | 'multipleSlashes'
  | 'multipleDecimalPoints'
  | 'multiplePi'
  | 'misplacedMinus'
  | 'misplacedPi'
  | 'piInDenominator'
  | 'missingNumber'
  | 'zeroDenominator';

export interface ParsedValue {
  isValid: true;
  value: PiPolynomial;
  notation: Notation;
  hasPi: boolean;
  hasDegreeSign: boolean;
}

export type ParseResult = ParsedValue | { isValid: false; error: ParseErrorCode };

const KEYPAD_TEXT_PATTERN = /^[\d.−/π]*$/;

/** Captures sign, numerator, π, denominator and trailing π. */
const VALUE_PATTERN = /^(−)?(?=[\d.π])(\d+\.?\d*|\.\d+)?(π)?(?:\/(\d+\.?\d*|\.\d+)(π)?)?°?$/;

/** A number whose comma could separate thousands: 1,000, but not 0,125 or 1,5. */
const THOUSANDS_PATTERN = /(?:^|[^\d.,])[1-9]\d{0,2},\d{3}(?!\d)/;

/** Zero-width characters, and the invisible times sign before π. Removing one between digits would join them. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200b-\u200f\u2060]|\u2062(?=π|𝜋)/g;

/** Matches in ½ and −¾π, but not in 1½ or ½2, where the expanded digits would join their neighbors. */
const LEADING_VULGAR_FRACTION_PATTERN = /^−?[¼-¾⅐-⅞](?![\d.,])/;

/** Captures the sign and the contents in −(π/3), (5π)/6 and (3/4)π, but does not match 1/(2π) or (2)3. */
const REDUNDANT_PARENTHESES_PATTERN = /^(−?)\(([^()]*[\dπ])\)(?=$|[π/°])/;

/** The first pattern that matches a text outside the grammar gives its error code. */
const ERROR_PATTERNS: readonly { pattern: RegExp; error: ParseErrorCode }[] = [
  { pattern: /[^\d.−/π°\s]|°./, error: 'invalidCharacter' },
  { pattern: /\s/, error: 'ambiguousSpace' },
  { pattern: /\/.*\//, error: 'multipleSlashes' },
  { pattern: /.−/, error: 'misplacedMinus' },
  { pattern: /π.*π/, error: 'multiplePi' },
  { pattern: /\.\d*\./, error: 'multipleDecimalPoints' },
  { pattern: /\/π/, error: 'piInDenominator' },
  { pattern: /π[\d.]/, error: 'misplacedPi' },
];

/** Maps pasted and hardware-keyboard spellings to the keypad's characters. Commas are kept. */
function normalizeText(text: string): string {
  if (KEYPAD_TEXT_PATTERN.test(text)) return text;
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, '')
    .replace(/[-\u2010-\u2014]/g, '−')
    .replace(/\\?pi|π|𝜋/gi, 'π')
    .replace(/[º˚]|deg(?:rees?)?$/i, '°')
    .replace(/\s*([−+/⁄∕÷π°*·⋅×()])\s*/g, '$1')
    .replace(LEADING_VULGAR_FRACTION_PATTERN, (fraction) => fraction.normalize('NFKD'))
    .replace(/[⁄∕÷]/g, '/')
    .replace(/([\d.)])[*·⋅×]π/, '$1π')
    .replace(REDUNDANT_PARENTHESES_PATTERN, '$1$2')
    .replace(/^\+(?!−)/, '');
}

/** Converts `digits` with an optional decimal point to an exact rational. */
function parseNumber(digits: string): PiPolynomial {
  const pointIndex = digits.indexOf('.');
  if (pointIndex < 0) return PiPolynomial.fromRatio(BigInt(digits));
  const powerOfTen = BigInt('1'.padEnd(digits.length - pointIndex, '0'));
  return PiPolynomial.fromRatio(BigInt(digits.replace('.', '')), powerOfTen);
}

function findErrorCode(text: string): ParseErrorCode {
  return ERROR_PATTERNS.find(({ pattern }) => pattern.test(text))?.error ?? 'missingNumber';
}

/** Parses `[−] number [/ number] [π]` or `[−] [number] π [/ number]`, with an optional °. Never throws. */
export function parseValue(rawText: string): ParseResult {
  const trimmedText = rawText.trim();
  if (trimmedText.length > MAX_TEXT_LENGTH) return { isValid: false, error: 'tooLong' };
  const normalizedText = normalizeText(trimmedText);
  if (THOUSANDS_PATTERN.test(normalizedText)) return { isValid: false, error: 'ambiguousComma' };

  const text = normalizedText.replace(/,/g, '.');
  const match = VALUE_PATTERN.exec(text);
  if (!match) return { isValid: false, error: findErrorCode(text) };
  const [, minus, numeratorDigits = '1', leadingPi, denominatorDigits, trailingPi] = match;
  if (leadingPi && trailingPi) return { isValid: false, error: 'multiplePi' };
  const denominator = denominatorDigits ? parseNumber(denominatorDigits) : null;
  if (denominator?.isZero()) return { isValid: false, error: 'zeroDenominator' };

  const hasPi = text.includes('π');
  const numerator = parseNumber(minus ? `-${numeratorDigits}` : numeratorDigits);
  const coefficient = denominator ? numerator.divide(denominator) : numerator;
  return {
    isValid: true,
    value: hasPi ? coefficient.multiply(PiPolynomial.PI) : coefficient,
    notation: text.includes('.') && !denominator ? 'decimal' : 'fraction',
    hasPi,
    hasDegreeSign: text.endsWith('°'),
  };
}

import type { Fraction } from 'fraction.js';

import { buildDegrees, buildFraction, buildNegation, buildPower, buildSum } from './builders';
import type { Expression } from './expression';
import { formatPlainText } from './format-plain-text';
import { SYMBOLS } from './symbols';
import { type AngleUnit, convertDegrees } from '../numbers/angle-unit';
import { roundDecimal } from '../numbers/approximation';
import type { PiPolynomial, PiTerm } from '../numbers/pi-polynomial';

/** How an exact rational is written: 5/2 or 2.5. A non-terminating decimal is always a fraction. */
export type Notation = 'fraction' | 'decimal';

const MIN_POSITIONAL = 1e-6;
export const MAX_POSITIONAL = 1e7;
/** An angle in degrees is written as a decimal if its denominator divides this: 22.5°, but 360°/7. */
const DECIMAL_DEGREES_DENOMINATOR = 10000n;

/** Returns the notation of a `value` derived from inputs in `inputNotations`. A multiple of π is a fraction. */
export function deriveNotation(value: PiPolynomial, inputNotations: Notation[]): Notation {
  return inputNotations.includes('decimal') && !value.isPiMultiple() ? 'decimal' : 'fraction';
}

function buildUnsignedDecimal(magnitude: number): Expression {
  const isPositional = magnitude === 0 || (magnitude >= MIN_POSITIONAL && magnitude < MAX_POSITIONAL);
  if (isPositional) return { kind: 'number', digits: String(magnitude) };
  const [mantissa = '', exponent = ''] = magnitude.toExponential().split('e');
  return { kind: 'scientific', mantissa, exponent: Number(exponent) };
}

/** Writes all digits of `rounded`, in scientific notation below 10⁻⁶ and from 10⁷. */
export function buildRoundedDecimal(rounded: number): Expression {
  const magnitude = buildUnsignedDecimal(Math.abs(rounded));
  return rounded < 0 ? buildNegation(magnitude) : magnitude;
}

/** Rounds a double to the displayed digits. For an exact value, use `createDisplayNumber`. */
export function buildDecimal(value: number): Expression {
  return buildRoundedDecimal(roundDecimal(value));
}

export function formatDecimal(value: number): string {
  return formatPlainText(buildDecimal(value));
}

/** Returns all decimal digits of |fraction|, or null if they do not terminate. */
function formatTerminatingDecimal({ n: numerator, d: denominator }: Fraction): string | null {
  // A denominator 2^i·5^j of length L has i, j < 4·L, so it divides 10^(4·L).
  const fractionDigitCount = 4 * String(denominator).length;
  const scaledNumerator = BigInt(String(numerator) + '0'.repeat(fractionDigitCount));
  if (scaledNumerator % denominator !== 0n) return null;
  const digits = String(scaledNumerator / denominator).padStart(fractionDigitCount + 1, '0');
  return `${digits.slice(0, -fractionDigitCount)}.${digits.slice(-fractionDigitCount)}`.replace(/\.?0*$/, '');
}

/** Builds a product without operators, such as 2kπ, from unsigned atoms. The empty product is 1. */
function buildJuxtaposition(factors: Expression[]): Expression {
  if (factors.length <= 1) return factors[0] ?? SYMBOLS.one;
  return { kind: 'product', notation: 'juxtaposition', factors };
}

function buildPiPower(exponent: number): Expression {
  return exponent === 1 ? SYMBOLS.pi : buildPower(SYMBOLS.pi, exponent);
}

interface TermOptions {
  notation?: Notation;
  /** A factor between the coefficient and π, as k is in 2kπ/3. */
  variable?: Expression;
  /** A factor after π, as √2 is in 3π√2/2. */
  radical?: Expression;
}

/** Spells a term in the order sign, integer, variable, π, radical, denominator. */
export function buildTerm({ coefficient, exponent }: PiTerm, options: TermOptions): Expression {
  const isInteger = coefficient.d === 1n;
  const decimalDigits =
    options.notation === 'decimal' && !isInteger ? formatTerminatingDecimal(coefficient) : null;
  const digits = decimalDigits ?? `${coefficient.n}`;

  const numerator: Expression[] = digits === '1' ? [] : [{ kind: 'number', digits }];
  if (options.variable) numerator.push(options.variable);
  if (exponent > 0) numerator.push(buildPiPower(exponent));
  if (options.radical) numerator.push(options.radical);

  const denominator: Expression[] =
    isInteger || decimalDigits ? [] : [{ kind: 'number', digits: `${coefficient.d}` }];
  if (exponent < 0) denominator.push(buildPiPower(-exponent));

  const product = buildJuxtaposition(numerator);
  const magnitude: Expression =
    denominator.length === 0
      ? product
      : { kind: 'fraction', numerator: product, denominator: buildJuxtaposition(denominator) };
  return coefficient.s === 1n ? magnitude : { kind: 'negation', operand: magnitude };
}

/** Builds a sum with the positive terms first: 3 − π, not −π + 3. */
export function buildOrderedSum(terms: Expression[]): Expression {
  const positiveTerms = terms.filter((term) => term.kind !== 'negation');
  const negativeTerms = terms.filter((term) => term.kind === 'negation');
  return buildSum(...positiveTerms, ...negativeTerms);
}

/** Returns one expression per term. In a sum, `notation` applies only to the rational term: 2.5 + π/4. */
export function listTermExpressions(value: PiPolynomial, notation: Notation = 'fraction'): Expression[] {
  return value.terms.map((term) =>
    buildTerm(term, { notation: term.exponent === 0 ? notation : 'fraction' }),
  );
}

export function buildExact(value: PiPolynomial, notation: Notation = 'fraction'): Expression {
  if (value.isZero()) return SYMBOLS.zero;
  const term = value.getSingleTerm();
  return term ? buildTerm(term, { notation }) : buildOrderedSum(listTermExpressions(value, notation));
}

function attachDegreeSign(expression: Expression): Expression {
  if (expression.kind === 'negation') return buildNegation(attachDegreeSign(expression.operand));
  if (expression.kind !== 'fraction') return buildDegrees(expression);
  return buildFraction(buildDegrees(expression.numerator), expression.denominator);
}

/** Builds an exact angle or x coordinate: 5π/6, 22.5° or 360°/7. */
export function buildAngle(
  value: PiPolynomial,
  angleUnit: AngleUnit,
  notation: Notation = 'fraction',
): Expression {
  if (angleUnit === 'radians') return buildExact(value, notation);
  const term = value.getSingleTerm();
  const isShortDecimal = term?.exponent === 0 && DECIMAL_DEGREES_DENOMINATOR % term.coefficient.d === 0n;
  return attachDegreeSign(buildExact(value, isShortDecimal ? 'decimal' : notation));
}

const standardAngleCache: Record<AngleUnit, Map<number, Expression>> = {
  radians: new Map(),
  degrees: new Map(),
};

/** Builds the angle of `degrees`, a multiple of 30 or 45, in `angleUnit`. */
export function buildStandardAngle(degrees: number, angleUnit: AngleUnit): Expression {
  const cachedAngle = standardAngleCache[angleUnit].get(degrees);
  if (cachedAngle) return cachedAngle;
  const angle = buildAngle(convertDegrees(degrees, angleUnit), angleUnit);
  standardAngleCache[angleUnit].set(degrees, angle);
  return angle;
}

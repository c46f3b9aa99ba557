import { DEFAULT_TEXTS, type FieldName } from './calculator-inputs';
import { type ParsedValue, type ParseErrorCode, type ParseResult, parseValue } from './parse-value';
import type { AngleUnit } from '../numbers/angle-unit';
import { PiPolynomial } from '../numbers/pi-polynomial';

export type FieldErrorCode =
  | ParseErrorCode
  | 'zero'
  | 'notInteger'
  | 'nOutOfRange'
  | 'xOutOfRange'
  | 'piInDegrees'
  | 'degreeSignInRadians';

export type FieldResult = ParsedValue | { isValid: false; error: FieldErrorCode };

type FieldRule = (parsed: ParsedValue, angleUnit: AngleUnit) => FieldErrorCode | null;

export const MAX_X_MAGNITUDE = 1_000_000;
export const MAX_N_MAGNITUDE = 1000;

function exceedsMagnitude(value: PiPolynomial, maxMagnitude: number): boolean {
  return value.abs().compare(PiPolynomial.fromRatio(maxMagnitude)) > 0;
}

function checkUnitless({ hasDegreeSign }: ParsedValue): FieldErrorCode | null {
  return hasDegreeSign ? 'invalidCharacter' : null;
}

function checkFactor(parsed: ParsedValue): FieldErrorCode | null {
  return parsed.value.isZero() ? 'zero' : checkUnitless(parsed);
}

function checkAngleUnit({ hasPi, hasDegreeSign }: ParsedValue, angleUnit: AngleUnit): FieldErrorCode | null {
  if (angleUnit === 'degrees') return hasPi ? 'piInDegrees' : null;
  return hasDegreeSign ? 'degreeSignInRadians' : null;
}

function checkX(parsed: ParsedValue, angleUnit: AngleUnit): FieldErrorCode | null {
  return (
    checkAngleUnit(parsed, angleUnit) ??
    (exceedsMagnitude(parsed.value, MAX_X_MAGNITUDE) ? 'xOutOfRange' : null)
  );
}

function checkN(parsed: ParsedValue): FieldErrorCode | null {
  if (!parsed.value.isInteger()) return 'notInteger';
  return exceedsMagnitude(parsed.value, MAX_N_MAGNITUDE) ? 'nOutOfRange' : checkUnitless(parsed);
}

const FIELD_RULES: Record<FieldName, FieldRule> = {
  a: checkFactor,
  b: checkFactor,
  c: checkAngleUnit,
  d: checkUnitless,
  x: checkX,
  n: checkN,
};

const parsedDefaults = new Map<string, ParseResult>();

function parseDefaultText(text: string): ParseResult {
  const parsed = parsedDefaults.get(text) ?? parseValue(text);
  parsedDefaults.set(text, parsed);
  return parsed;
}

export function isBlankText(text: string): boolean {
  return text.trim() === '';
}

/** Parses `text`, or the field's default if it is blank, and applies the field's rule. */
export function validateField(field: FieldName, text: string, angleUnit: AngleUnit): FieldResult {
  const parsed = isBlankText(text) ? parseDefaultText(DEFAULT_TEXTS[angleUnit][field]) : parseValue(text);
  if (!parsed.isValid) return parsed;
  const error = FIELD_RULES[field](parsed, angleUnit);
  return error ? { isValid: false, error } : parsed;
}

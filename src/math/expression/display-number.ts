import { buildDegrees, buildInteger, buildRelationChain } from './builders';
import type { Expression, RelationLink } from './expression';
import {
  buildAngle,
  buildExact,
  buildRoundedDecimal,
  MAX_POSITIONAL,
  type Notation,
} from './number-builders';
import { removeLeadingMinus } from './parentheses';
import type { AngleUnit } from '../numbers/angle-unit';
import { approximateExact, type Approximation } from '../numbers/approximation';
import { findNearbyPiMultiple } from '../numbers/pi-form';
import { PiPolynomial } from '../numbers/pi-polynomial';

/** A number in every form in which it is shown. The expressions of an angle in degrees include the ° sign. */
export interface DisplayNumber {
  /** Null where no exact form is claimed, as for sin(1). */
  exact: Expression | null;
  /** Correctly rounded to 6 significant digits below 1, and to 7 from 1 upward. */
  decimal: Expression;
  isDecimalExact: boolean;
  /** The value as a rational multiple of π. If `isExact`, its expression is `exact`. */
  piForm: { expression: Expression; isExact: boolean } | null;
  value: number;
  /** The value of `decimal`. */
  rounded: number;
}

function findApproximatePiForm(value: number): DisplayNumber['piForm'] {
  const piMultiple = findNearbyPiMultiple(value);
  return piMultiple && { expression: buildExact(piMultiple), isExact: false };
}

/** Creates the display forms of a number that is neither rational nor a rational multiple of π. */
export function createIrrationalDisplayNumber(
  exact: Expression | null,
  { value, rounded }: Approximation,
  angleUnit: AngleUnit = 'radians',
): DisplayNumber {
  const decimal = buildRoundedDecimal(rounded);
  if (angleUnit === 'degrees') {
    return { exact, decimal: buildDegrees(decimal), isDecimalExact: false, piForm: null, value, rounded };
  }
  return { exact, decimal, isDecimalExact: false, piForm: findApproximatePiForm(value), value, rounded };
}

function createIntegerDisplayNumber(value: number, angleUnit: AngleUnit): DisplayNumber {
  const integer = buildInteger(value);
  const exact = angleUnit === 'degrees' ? buildDegrees(integer) : integer;
  return { exact, decimal: exact, isDecimalExact: true, piForm: null, value, rounded: value };
}

/** Creates the display forms of an exact number. Pass `angleUnit` for an angle or an x coordinate. */
export function createDisplayNumber(
  exactValue: PiPolynomial,
  angleUnit: AngleUnit = 'radians',
  notation: Notation = 'fraction',
): DisplayNumber {
  if (exactValue.isInteger()) {
    const integer = exactValue.toNumber();
    if (Math.abs(integer) < MAX_POSITIONAL) return createIntegerDisplayNumber(integer, angleUnit);
  }
  const { value, rounded } = approximateExact(exactValue);
  const exact = buildAngle(exactValue, angleUnit, notation);
  const decimal = buildRoundedDecimal(rounded);
  const isDecimalExact = exactValue.isRational() && exactValue.equals(PiPolynomial.fromNumber(rounded));
  if (angleUnit === 'degrees') {
    return { exact, decimal: buildDegrees(decimal), isDecimalExact, piForm: null, value, rounded };
  }
  const piForm = exactValue.isPiMultiple()
    ? { expression: exact, isExact: true }
    : findApproximatePiForm(value);
  return { exact, decimal, isDecimalExact, piForm, value, rounded };
}

function isNumeral(expression: Expression): boolean {
  if (expression.kind === 'negation' || expression.kind === 'degrees') return isNumeral(expression.operand);
  return expression.kind === 'number';
}

/** True if the decimal would repeat the exact form, as it does for an integer. */
export function isDecimalRedundant({ exact, isDecimalExact }: DisplayNumber): boolean {
  return isDecimalExact && exact !== null && isNumeral(exact);
}

/** Returns the exact form, or the decimal where there is none. */
export function getPrimaryForm({ exact, decimal }: DisplayNumber): Expression {
  return exact ?? decimal;
}

/** Builds the primary form of |value|. `value` must be a single term. */
export function buildMagnitude(value: DisplayNumber): Expression {
  const expression = getPrimaryForm(value);
  return removeLeadingMinus(expression) ?? expression;
}

/** Returns the distinct forms in order, at least one: `= √3`, `≈ 1.732051`, then an approximate π-form. */
export function listValueLinks(displayNumber: DisplayNumber): RelationLink[] {
  const { exact, decimal, isDecimalExact, piForm } = displayNumber;
  const links: RelationLink[] = [];
  if (exact) links.push({ operator: '=', operand: exact });
  if (!isDecimalRedundant(displayNumber))
    links.push({ operator: isDecimalExact ? '=' : '≈', operand: decimal });
  if (piForm && !piForm.isExact) links.push({ operator: '≈', operand: piForm.expression });
  return links;
}

/** Builds `left = √3 ≈ 1.732051`. */
export function buildValueChain(left: Expression, displayNumber: DisplayNumber): Expression {
  return buildRelationChain(left, listValueLinks(displayNumber));
}

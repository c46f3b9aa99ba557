import type { PeriodicFamily } from './periodic-family';
import type { DisplayFamily } from './solution';
import {
  buildEquation,
  buildFraction,
  buildMultiple,
  buildNegation,
  buildProduct,
  buildRelation,
  buildSum,
} from '../expression/builders';
import {
  createDisplayNumber,
  createIrrationalDisplayNumber,
  type DisplayNumber,
  getPrimaryForm,
  isDecimalRedundant,
} from '../expression/display-number';
import type { Expression } from '../expression/expression';
import {
  buildAngle,
  buildExact,
  buildOrderedSum,
  buildTerm,
  listTermExpressions,
} from '../expression/number-builders';
import { SYMBOLS } from '../expression/symbols';
import type { AngleUnit } from '../numbers/angle-unit';
import { PiPolynomial } from '../numbers/pi-polynomial';
import { approximatePosition, type Position } from '../numbers/position';

/** Builds arcsin(1/3)/2 where the numerator of `coefficient` is 1, and otherwise 3/2·arcsin(1/3). */
function buildInverseTerm(coefficient: PiPolynomial, call: Expression): Expression {
  if (coefficient.getSign() < 0) return buildNegation(buildInverseTerm(coefficient.negate(), call));
  if (coefficient.getSingleTerm()?.coefficient.n !== 1n) return buildProduct(buildExact(coefficient), call);
  return buildFraction(call, buildExact(PiPolynomial.ONE.divide(coefficient)));
}

export function buildPosition({ exactPart, inverseTerm }: Position, angleUnit: AngleUnit): Expression {
  if (!inverseTerm) return buildAngle(exactPart, angleUnit);
  const exactTerms =
    angleUnit === 'radians' ? listTermExpressions(exactPart) : [buildAngle(exactPart, angleUnit)];
  return buildOrderedSum([...exactTerms, buildInverseTerm(inverseTerm.coefficient, inverseTerm.angle.call)]);
}

export function createDisplayPosition(position: Position, angleUnit: AngleUnit): DisplayNumber {
  if (!position.inverseTerm) return createDisplayNumber(position.exactPart, angleUnit);
  return createIrrationalDisplayNumber(
    buildPosition(position, angleUnit),
    approximatePosition(position),
    angleUnit,
  );
}

/** Builds k·spacing as textbooks write it: 2kπ/3 or k·120°. */
export function buildSpacingTerm(spacing: PiPolynomial, angleUnit: AngleUnit): Expression {
  const term = spacing.getSingleTerm();
  if (term && angleUnit === 'radians') return buildTerm(term, { variable: SYMBOLS.k });
  const product = buildProduct(SYMBOLS.k, buildAngle(spacing.abs(), angleUnit));
  return spacing.getSign() < 0 ? buildNegation(product) : product;
}

/** Builds offset + k·spacing. */
export function buildFamilyTerm({ offset, spacing }: PeriodicFamily, angleUnit: AngleUnit): Expression {
  return buildSum(buildPosition(offset, angleUnit), buildSpacingTerm(spacing, angleUnit));
}

/** Pass `spacing` if the display forms of `family.spacing` already exist. */
export function createDisplayFamily(
  family: PeriodicFamily,
  angleUnit: AngleUnit,
  spacing: DisplayNumber = createDisplayNumber(family.spacing, angleUnit),
): DisplayFamily {
  const offset = createDisplayPosition(family.offset, angleUnit);
  const exact = buildEquation(
    SYMBOLS.x,
    buildSum(getPrimaryForm(offset), buildSpacingTerm(family.spacing, angleUnit)),
  );
  if (isDecimalRedundant(offset) && isDecimalRedundant(spacing)) return { exact, decimal: null };
  const spacingTerm =
    angleUnit === 'radians'
      ? buildMultiple(spacing.decimal, SYMBOLS.k)
      : buildProduct(SYMBOLS.k, spacing.decimal);
  const operator = offset.isDecimalExact && spacing.isDecimalExact ? '=' : '≈';
  return { exact, decimal: buildRelation(SYMBOLS.x, operator, buildSum(offset.decimal, spacingTerm)) };
}

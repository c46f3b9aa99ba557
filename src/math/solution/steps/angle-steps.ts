import {
  buildAbsolute,
  buildCall,
  buildEquation,
  buildInteger,
  buildMultiple,
  buildNegation,
  buildSum,
} from '../../expression/builders';
import { createDisplayNumber, getPrimaryForm } from '../../expression/display-number';
import type { Expression } from '../../expression/expression';
import { buildAngle, type Notation } from '../../expression/number-builders';
import { SYMBOLS } from '../../expression/symbols';
import { buildArgument } from '../../functions/function-expression';
import { getQuadrantSign } from '../../functions/quadrants';
import { FULL_TURN, HALF_TURN } from '../../numbers/angle-unit';
import { PiPolynomial } from '../../numbers/pi-polynomial';
import { buildSpacingTerm } from '../display-family';
import type { PointResult } from '../solution';
import type { SolutionContext } from '../solution-context';
import { buildExactDerivation, buildValueDerivation, isPrintedAlike } from './derivation';
import type { Step } from './step';

const ONE_HALF = PiPolynomial.fromRatio(1, 2);

/** An angle computed from a decimal stays a decimal, unless it is a multiple of π. */
function getAngleNotation(
  { trigFunction }: SolutionContext,
  result: PointResult,
  angle: PiPolynomial,
): Notation {
  const { b, c } = trigFunction.notations;
  return [b, c, result.xNotation].includes('decimal') && !angle.isPiMultiple() ? 'decimal' : 'fraction';
}

export function buildStepAngle(
  context: SolutionContext,
  result: PointResult,
  angle: PiPolynomial,
): Expression {
  return buildAngle(angle, context.trigFunction.angleUnit, getAngleNotation(context, result, angle));
}

/** True if the exact form shows the size of the angle, which 100 − 30π does not. */
function isSimpleAngle(angle: PiPolynomial): boolean {
  return angle.isRational() || angle.isPiMultiple();
}

function buildAngleDerivation(
  context: SolutionContext,
  result: PointResult,
  { left, substitution, angle }: { left: Expression; substitution: Expression; angle: PiPolynomial },
): Expression {
  const { angleUnit } = context.trigFunction;
  const needsDecimal = angleUnit === 'degrees' ? !angle.isRational() : !isSimpleAngle(angle);
  if (!needsDecimal) return buildExactDerivation(left, substitution, buildStepAngle(context, result, angle));
  return buildValueDerivation(
    left,
    substitution,
    createDisplayNumber(angle, angleUnit, getAngleNotation(context, result, angle)),
  );
}

export function createAngleStep(context: SolutionContext, result: PointResult): Step | null {
  const { trigFunction, printed, argument } = context;
  const { angle } = result.evaluation.reduction;
  const substitution = buildArgument(printed, getPrimaryForm(result.displayX));
  if (argument.kind === 'variable' && isPrintedAlike(substitution, buildStepAngle(context, result, angle)))
    return null;
  const letters = { ...printed, b: SYMBOLS.b, c: trigFunction.c.isZero() ? SYMBOLS.zero : SYMBOLS.c };
  return {
    ruleId: 'findAngle',
    rule: buildEquation(SYMBOLS.theta, buildArgument(letters, SYMBOLS.x)),
    lines: [buildAngleDerivation(context, result, { left: SYMBOLS.theta, substitution, angle })],
  };
}

export function createFullTurnStep(context: SolutionContext, result: PointResult): Step | null {
  const { fn, angleUnit } = context.trigFunction;
  const { angle, turnCount, reducedAngle } = result.evaluation.reduction;
  if (turnCount === 0n) return null;
  const fullTurn = buildAngle(FULL_TURN[angleUnit], angleUnit);
  const printedAngle = buildStepAngle(context, result, angle);
  const substitution = buildSum(printedAngle, buildMultiple(buildInteger(-turnCount), fullTurn));
  const coterminalAngle = buildSum(SYMBOLS.theta, buildSpacingTerm(FULL_TURN[angleUnit], angleUnit));
  return {
    ruleId: 'removeFullTurns',
    rule: buildEquation(buildCall(fn, coterminalAngle), buildCall(fn, SYMBOLS.theta)),
    lines: [
      buildAngleDerivation(context, result, { left: SYMBOLS.phi, substitution, angle: reducedAngle }),
      buildEquation(buildCall(fn, printedAngle), buildCall(fn, buildReducedAngle(context, result))),
    ],
    textValues: { formula: fullTurn },
  };
}

/** Returns the reduced angle, or its letter where a step defines one for a long exact form. */
export function buildReducedAngle(context: SolutionContext, result: PointResult): Expression {
  const { turnCount, reducedAngle } = result.evaluation.reduction;
  return turnCount === 0n || isSimpleAngle(reducedAngle)
    ? buildStepAngle(context, result, reducedAngle)
    : SYMBOLS.phi;
}

/** Returns the reference angle, or its letter where a step defines one for a long exact form. */
export function buildReferenceAngle(context: SolutionContext, result: PointResult): Expression {
  const { reducedAngle, referenceAngle } = result.evaluation.reduction;
  if (referenceAngle.equals(reducedAngle)) return buildReducedAngle(context, result);
  return isSimpleAngle(referenceAngle) ? buildStepAngle(context, result, referenceAngle) : SYMBOLS.alpha;
}

/** Builds the distance from the reduced angle to the nearest horizontal axis, such as π − 5π/6. */
function buildAxisDistance(context: SolutionContext, result: PointResult): Expression {
  const { angleUnit } = context.trigFunction;
  const { reducedAngle } = result.evaluation.reduction;
  const magnitude = reducedAngle.abs();
  const halfTurnCount = magnitude.divide(HALF_TURN[angleUnit]).add(ONE_HALF).floor();
  if (halfTurnCount === 0n) return buildAbsolute(buildStepAngle(context, result, reducedAngle));
  const axis = HALF_TURN[angleUnit].scale(halfTurnCount);
  const printedAxis = buildAngle(axis, angleUnit);
  const printedMagnitude = buildStepAngle(context, result, magnitude);
  if (magnitude.compare(axis) < 0) return buildSum(printedAxis, buildNegation(printedMagnitude));
  return buildSum(printedMagnitude, buildNegation(printedAxis));
}

export function createReferenceAngleStep(context: SolutionContext, result: PointResult): Step | null {
  const { fn } = context.trigFunction;
  const { quadrant, reducedAngle, referenceAngle } = result.evaluation.reduction;
  if (quadrant === null || referenceAngle.equals(reducedAngle)) return null;
  const isPositive = getQuadrantSign(fn, quadrant) > 0;
  const substitution = buildAxisDistance(context, result);
  const referenceCall = buildCall(fn, buildReferenceAngle(context, result));
  const reducedCall = buildCall(fn, buildReducedAngle(context, result));
  return {
    ruleId: isPositive ? 'useReferenceAnglePositive' : 'useReferenceAngleNegative',
    rule: null,
    lines: [
      buildAngleDerivation(context, result, { left: SYMBOLS.alpha, substitution, angle: referenceAngle }),
      buildExactDerivation(reducedCall, null, isPositive ? referenceCall : buildNegation(referenceCall)),
    ],
    textValues: { fn, quadrant },
  };
}

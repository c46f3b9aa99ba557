import { buildExactDerivation, buildValueDerivation } from './derivation';
import type { PointContext, PrintedAngle } from './point-context';
import type { Step } from './step';
import {
  buildAbsolute,
  buildCall,
  buildEquation,
  buildInteger,
  buildMultiple,
  buildNegation,
  buildShiftedValue,
  buildSum,
} from '../../expression/builders';
import { createDisplayNumber, getPrimaryForm } from '../../expression/display-number';
import type { Expression } from '../../expression/expression';
import { hasSamePlainText } from '../../expression/format-plain-text';
import { buildStandardAngle } from '../../expression/number-builders';
import { SYMBOLS } from '../../expression/symbols';
import type { Quadrant } from '../../functions/angle-reduction';
import { buildArgument } from '../../functions/function-expression';
import type { FunctionName } from '../../functions/function-table';
import { getQuadrantSign, QUADRANT_TABLE } from '../../functions/quadrants';
import { FULL_TURN } from '../../numbers/angle-unit';
import { PiPolynomial } from '../../numbers/pi-polynomial';
import { buildSpacingTerm } from '../display-family';

function buildAngleDerivation(
  { trigFunction }: PointContext,
  left: Expression,
  substitution: Expression,
  angle: PrintedAngle,
): Expression {
  if (angle.isSimple) return buildExactDerivation(left, substitution, angle.exact);
  return buildValueDerivation(
    left,
    substitution,
    createDisplayNumber(angle.value, trigFunction.angleUnit, angle.notation),
  );
}

export function createAngleStep(context: PointContext): Step | null {
  const { trigFunction, printed, result, angle } = context;
  const { b, c } = trigFunction;
  const substitution = buildArgument(printed, getPrimaryForm(result.displayX));
  if (c.isZero() && b.equals(PiPolynomial.ONE) && hasSamePlainText(substitution, angle.exact)) return null;
  const letters = { ...printed, b: SYMBOLS.b, c: c.isZero() ? SYMBOLS.zero : SYMBOLS.c };
  return {
    ruleId: 'findAngle',
    rule: buildEquation(SYMBOLS.theta, buildArgument(letters, SYMBOLS.x)),
    lines: [buildAngleDerivation(context, SYMBOLS.theta, substitution, angle)],
  };
}

/** States the reduction for `fn`, which must be defined at the angle. */
export function createFullTurnStep(context: PointContext, fn: FunctionName): Step | null {
  const { trigFunction, reduction, angle, reducedAngle } = context;
  const { angleUnit } = trigFunction;
  if (reducedAngle === angle) return null;
  const fullTurn = buildStandardAngle(360, angleUnit);
  const substitution = buildSum(angle.exact, buildMultiple(buildInteger(-reduction.turnCount), fullTurn));
  const coterminalAngle = buildSum(SYMBOLS.theta, buildSpacingTerm(FULL_TURN[angleUnit], angleUnit));
  return {
    ruleId: 'removeFullTurns',
    rule: buildEquation(buildCall(fn, coterminalAngle), buildCall(fn, SYMBOLS.theta)),
    lines: [
      buildAngleDerivation(context, SYMBOLS.phi, substitution, reducedAngle),
      buildEquation(buildCall(fn, angle.label), buildCall(fn, reducedAngle.label)),
    ],
    textValues: { formula: fullTurn },
  };
}

/** Builds the distance from `angle`, which denotes the reduced angle, to the x-axis, such as π − 5π/6. */
function buildAxisDistance(
  { trigFunction, reduction }: PointContext,
  quadrant: Quadrant,
  angle: Expression,
): Expression {
  const { angleUnit } = trigFunction;
  const { axisDegrees, direction } = QUADRANT_TABLE[quadrant];
  const nearestAxisDegrees = reduction.reducedRadians < 0 ? axisDegrees - 360 : axisDegrees;
  if (direction < 0 && nearestAxisDegrees > 0) {
    return buildSum(buildStandardAngle(nearestAxisDegrees, angleUnit), buildNegation(angle));
  }
  const axisOffset = buildShiftedValue(angle, buildStandardAngle(-nearestAxisDegrees, angleUnit));
  return direction < 0 ? buildAbsolute(axisOffset) : axisOffset;
}

export function createReferenceAngleStep(context: PointContext): Step | null {
  const { trigFunction, reduction, angle, reducedAngle, referenceAngle } = context;
  const { fn } = trigFunction;
  const { quadrant } = reduction;
  if (quadrant === null || referenceAngle === reducedAngle) return null;
  const isPositive = getQuadrantSign(fn, quadrant) > 0;
  const referenceCall = buildCall(fn, referenceAngle.label);
  const signedCall = isPositive ? referenceCall : buildNegation(referenceCall);
  const angleSymbol = reducedAngle === angle ? SYMBOLS.theta : SYMBOLS.phi;
  const substitution = buildAxisDistance(context, quadrant, reducedAngle.exact);
  return {
    ruleId: isPositive ? 'useReferenceAnglePositive' : 'useReferenceAngleNegative',
    rule: buildEquation(SYMBOLS.alpha, buildAxisDistance(context, quadrant, angleSymbol)),
    lines: [
      buildAngleDerivation(context, SYMBOLS.alpha, substitution, referenceAngle),
      buildExactDerivation(buildCall(fn, reducedAngle.label), null, signedCall),
    ],
    textValues: { fn, quadrant, formula: angleSymbol },
  };
}

import { type AngleReduction, computePreciseSide, reduceAngle } from './angle-reduction';
import { computeRatio, FUNCTION_TABLE, type FunctionName } from './function-table';
import { getStandardValue, transformStandardValue } from './standard-values';
import { createBaseFunction, getAngleAtX, type TrigFunction } from './trig-function';
import { createIrrationalDisplayNumber, type DisplayNumber } from '../expression/display-number';
import { approximateSum, computeSumSign } from '../numbers/approximation';
import type { PiPolynomial } from '../numbers/pi-polynomial';

/** A denominator within 10 to this power of 0 counts as a pole. */
export const POLE_TOLERANCE_EXPONENT = -12;
const POLE_TOLERANCE = Number(`1e${POLE_TOLERANCE_EXPONENT}`);

export type Evaluation =
  /** `isExact` is false if the angle is only within the pole tolerance. */
  | { kind: 'pole'; isExact: boolean; reduction: AngleReduction }
  /** `exact` at a standard angle; otherwise `decimal`, and `value.exact` is null. */
  | { kind: 'exact' | 'decimal'; value: DisplayNumber; reduction: AngleReduction };

function isWithinPoleTolerance({ fn, angleUnit }: TrigFunction, reduction: AngleReduction): boolean {
  const { denominator } = FUNCTION_TABLE[fn];
  if (denominator === 'radius') return false;
  const excessSign = computeSumSign([Math.abs(reduction[denominator]), -POLE_TOLERANCE], (PreciseDecimal) =>
    computePreciseSide(denominator, reduction, angleUnit, PreciseDecimal).abs().minus(POLE_TOLERANCE),
  );
  return excessSign <= 0;
}

function approximateValue({ fn, a, d, angleUnit }: TrigFunction, reduction: AngleReduction): DisplayNumber {
  const { numerator, denominator } = FUNCTION_TABLE[fn];
  const scaledValue = a.toNumber() * computeRatio(fn, reduction.sine, reduction.cosine);
  const approximation = approximateSum([scaledValue, d.toNumber()], (PreciseDecimal) =>
    computePreciseSide(numerator, reduction, angleUnit, PreciseDecimal)
      .dividedBy(computePreciseSide(denominator, reduction, angleUnit, PreciseDecimal))
      .times(a.toDecimalString())
      .plus(d.toDecimalString()),
  );
  return createIrrationalDisplayNumber(null, approximation);
}

/** Evaluates a·fn(θ) + d at an angle that is already reduced; b and c are not used. */
export function evaluateAtAngle(trigFunction: TrigFunction, reduction: AngleReduction): Evaluation {
  const { fn, a, d } = trigFunction;
  if (reduction.standardDegrees !== null) {
    const standardValue = getStandardValue(fn, reduction.standardDegrees);
    if (!standardValue) return { kind: 'pole', isExact: true, reduction };
    return { kind: 'exact', value: transformStandardValue(standardValue, a, d), reduction };
  }
  if (isWithinPoleTolerance(trigFunction, reduction)) return { kind: 'pole', isExact: false, reduction };
  return { kind: 'decimal', value: approximateValue(trigFunction, reduction), reduction };
}

/** Like `evaluateAtAngle`, for an angle that is known not to be a pole. */
export function computeValueAtAngle(trigFunction: TrigFunction, reduction: AngleReduction): DisplayNumber {
  const evaluation = evaluateAtAngle(trigFunction, reduction);
  if (evaluation.kind === 'pole') {
    throw new RangeError(
      `reduction must not be a pole of ${trigFunction.fn}, received ${reduction.reducedRadians} radians`,
    );
  }
  return evaluation.value;
}

/** Returns `fn` itself at an angle in the unit of `trigFunction`. The angle must not be a pole of `fn`. */
export function computeBaseValue(
  trigFunction: TrigFunction,
  fn: FunctionName,
  reduction: AngleReduction,
): DisplayNumber {
  return computeValueAtAngle(createBaseFunction(fn, trigFunction.angleUnit), reduction);
}

export function evaluateFunction(trigFunction: TrigFunction, x: PiPolynomial): Evaluation {
  return evaluateAtAngle(trigFunction, reduceAngle(getAngleAtX(trigFunction, x), trigFunction.angleUnit));
}

import type { Decimal } from 'decimal.js';

import type { TriangleSide } from './function-table';
import { type AngleUnit, FULL_TURN, HALF_TURN, QUARTER_TURN } from '../numbers/angle-unit';
import {
  convertFixedPointToNumber,
  divideFloor,
  FIXED_POINT_ONE,
  type FixedPoint,
  formatFixedPoint,
} from '../numbers/fixed-point';
import type { PiPolynomial } from '../numbers/pi-polynomial';

export type Quadrant = 1 | 2 | 3 | 4;

/** An angle located on the unit circle. The exact angles are in the unit passed to `reduceAngle`. */
export interface AngleReduction {
  angle: PiPolynomial;
  /** angle = reducedAngle + turnCount full turns. */
  turnCount: bigint;
  /** Less than a full turn in magnitude, with the sign of `angle`: −13π/6 reduces to −π/6. */
  reducedAngle: PiPolynomial;
  /** `reducedAngle` in radians, for drawing. */
  reducedRadians: number;
  /** Null on an axis. */
  quadrant: Quadrant | null;
  /** The angle to the horizontal axis, from 0 to a quarter turn. */
  referenceAngle: PiPolynomial;
  /** `reducedAngle` in degrees if it is a multiple of 30° or 45°, otherwise null. */
  standardDegrees: number | null;
  /** Both coordinates keep their relative accuracy near 0. */
  sine: number;
  cosine: number;
}

const HALF_TURN_IN_QUARTERS = 2n * FIXED_POINT_ONE;
const FULL_TURN_IN_QUARTERS = 4n * FIXED_POINT_ONE;

function convertQuarterTurnsToRadians(quarterTurns: FixedPoint): number {
  return convertFixedPointToNumber(quarterTurns) * (Math.PI / 2);
}

function findStandardDegrees(quarterTurns: PiPolynomial): number | null {
  if (quarterTurns.isZero()) return 0;
  const term = quarterTurns.getSingleTerm();
  // Multiples of 45° and 30° are halves and thirds of a quarter turn.
  if (term?.exponent !== 0 || term.coefficient.d > 3n) return null;
  const { s: sign, n: numerator, d: denominator } = term.coefficient;
  return Number(((sign * numerator * 90n) / denominator) % 360n);
}

function getQuadrant(sine: number, cosine: number): Quadrant | null {
  if (sine === 0 || cosine === 0) return null;
  if (sine > 0) return cosine > 0 ? 1 : 2;
  return cosine < 0 ? 3 : 4;
}

/** Locates `angle` in BigInt arithmetic, so the accuracy does not depend on its magnitude. */
export function reduceAngle(angle: PiPolynomial, angleUnit: AngleUnit): AngleReduction {
  const exactQuarterTurns = angle.divide(QUARTER_TURN[angleUnit]);
  const quarterTurns = exactQuarterTurns.toFixedPoint();
  const turnCount = quarterTurns / FULL_TURN_IN_QUARTERS;
  const reducedQuarterTurns = quarterTurns - turnCount * FULL_TURN_IN_QUARTERS;
  const reducedAngle = angle.add(FULL_TURN[angleUnit].scale(-turnCount));

  const nearestHalfTurn = divideFloor(reducedQuarterTurns + FIXED_POINT_ONE, HALF_TURN_IN_QUARTERS);
  const axisOffset = reducedQuarterTurns - nearestHalfTurn * HALF_TURN_IN_QUARTERS;
  const complement = FIXED_POINT_ONE - (axisOffset < 0n ? -axisOffset : axisOffset);
  const direction = nearestHalfTurn % 2n === 0n ? 1n : -1n;
  // Math.cos loses its relative accuracy near π/2, so the cosine is the sine of the exact complement.
  const sine = Math.sin(convertQuarterTurnsToRadians(direction * axisOffset));
  const cosine = Math.sin(convertQuarterTurnsToRadians(direction * complement));

  return {
    angle,
    turnCount,
    reducedAngle,
    reducedRadians: convertQuarterTurnsToRadians(reducedQuarterTurns),
    quadrant: getQuadrant(sine, cosine),
    referenceAngle: reducedAngle.add(HALF_TURN[angleUnit].scale(-nearestHalfTurn)).abs(),
    standardDegrees: findStandardDegrees(exactQuarterTurns),
    sine,
    cosine,
  };
}

/** Returns a signed side of the reference triangle at the precision of `PreciseDecimal`. */
export function computePreciseSide(
  side: TriangleSide,
  reduction: AngleReduction,
  angleUnit: AngleUnit,
  PreciseDecimal: Decimal.Constructor,
): Decimal {
  if (side === 'radius') return new PreciseDecimal(1);
  const reference = reduction.referenceAngle.divide(QUARTER_TURN[angleUnit]).toFixedPoint();
  const quarterTurns = side === 'sine' ? reference : FIXED_POINT_ONE - reference;
  const magnitude = PreciseDecimal.acos(0).times(formatFixedPoint(quarterTurns)).sin();
  return magnitude.times(Math.sign(reduction[side]));
}

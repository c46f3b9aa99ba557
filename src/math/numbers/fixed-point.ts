import { Decimal } from 'decimal.js';

/**
 * An angle reaches 10⁶⁵ (b·c with 32 digits each), and three 32-character inputs can cancel to about
 * 10⁻¹⁰⁰. This many fraction digits leave more than 60 significant digits in either case.
 */
const FRACTION_DIGIT_COUNT = 240;

/** A real number times 10²⁴⁰, truncated to an integer. */
export type FixedPoint = bigint;

export const FIXED_POINT_ONE: FixedPoint = BigInt(`1${'0'.repeat(FRACTION_DIGIT_COUNT)}`);

const SCALE_AS_DOUBLE = Number(`1e${FRACTION_DIGIT_COUNT}`);
const MAX_CONVERTIBLE = FIXED_POINT_ONE << 128n;

const PI: FixedPoint = BigInt(
  Decimal.clone({ precision: FRACTION_DIGIT_COUNT + 1 })
    .acos(-1)
    .toFixed(FRACTION_DIGIT_COUNT)
    .replace('.', ''),
);

const piPowerCache = new Map<number, FixedPoint>([[0, FIXED_POINT_ONE]]);

export function getPiPower(exponent: number): FixedPoint {
  const cachedPower = piPowerCache.get(exponent);
  if (cachedPower !== undefined) return cachedPower;
  const power =
    exponent > 0
      ? (getPiPower(exponent - 1) * PI) / FIXED_POINT_ONE
      : (getPiPower(exponent + 1) * FIXED_POINT_ONE) / PI;
  piPowerCache.set(exponent, power);
  return power;
}

/** Rounds the quotient toward −∞, whereas BigInt division truncates. `divisor` must be positive. */
export function divideFloor(dividend: bigint, divisor: bigint): bigint {
  return dividend >= 0n ? dividend / divisor : (dividend + 1n) / divisor - 1n;
}

export function convertFixedPointToNumber(value: FixedPoint): number {
  const mayOverflow = value > MAX_CONVERTIBLE || -value > MAX_CONVERTIBLE;
  return mayOverflow ? Number(value / FIXED_POINT_ONE) : Number(value) / SCALE_AS_DOUBLE;
}

/** Returns all digits of `value` in a notation that decimal.js parses. */
export function formatFixedPoint(value: FixedPoint): string {
  return `${value}e-${FRACTION_DIGIT_COUNT}`;
}

import { clampValue } from './geometry';
import type { AxisRange } from './viewport';
import { FUNCTION_TABLE } from '../functions/function-table';
import { getPeriod, type TrigFunction } from '../functions/trig-function';
import { PiPolynomial } from '../numbers/pi-polynomial';

/** An unbounded function is shown at least this many multiples of |a| above and below its midline. */
const UNBOUNDED_HALF_HEIGHT = 4;
const UNBOUNDED_PADDING = 0.1;
/** A value that is more multiples of |a| from the midline would flatten the curve if it were in view. */
const MAX_INCLUDED_DISTANCE = { bounded: 6, unbounded: 12 };
const MIN_CYCLE_COUNT = 1.25;

export function isBounded({ fn }: TrigFunction): boolean {
  return FUNCTION_TABLE[fn].range === 'bounded';
}

/** Returns the distance of `y` from the midline in multiples of |a|. */
export function getRelativeHeight({ a, d }: TrigFunction, y: number): number {
  return (y - d.toNumber()) / Math.abs(a.toNumber());
}

/**
 * Returns a y range for the curve and those `relativeHeights` that are near it. `boundedPadding` is the
 * space above and below a bounded curve, as a fraction of the content's height.
 */
export function fitYRange(
  trigFunction: TrigFunction,
  relativeHeights: number[],
  boundedPadding: number,
): AxisRange {
  const { halfHeight, maxDistance, padding } = isBounded(trigFunction)
    ? { halfHeight: 1, maxDistance: MAX_INCLUDED_DISTANCE.bounded, padding: boundedPadding }
    : {
        halfHeight: UNBOUNDED_HALF_HEIGHT,
        maxDistance: MAX_INCLUDED_DISTANCE.unbounded,
        padding: UNBOUNDED_PADDING,
      };
  const nearHeights = relativeHeights.filter((height) => Math.abs(height) <= maxDistance);
  const top = Math.max(halfHeight, ...nearHeights);
  const bottom = Math.min(-halfHeight, ...nearHeights);
  const amplitude = Math.abs(trigFunction.a.toNumber());
  return {
    center: trigFunction.d.add(PiPolynomial.fromNumber((amplitude * (top + bottom)) / 2)),
    span: amplitude * (top - bottom) * (1 + 2 * padding),
  };
}

/**
 * Returns how many cycles to show, given their count at |b| = 1. The count grows with √|b|, so that a
 * higher frequency looks denser although the axis is scaled to fit.
 */
export function getCycleCount({ b }: TrigFunction, baseCycleCount: number): number {
  return clampValue(baseCycleCount * Math.sqrt(Math.abs(b.toNumber())), MIN_CYCLE_COUNT, 2 * baseCycleCount);
}

export function countPeriods(trigFunction: TrigFunction, xRange: AxisRange): number {
  return xRange.span / getPeriod(trigFunction).toNumber();
}

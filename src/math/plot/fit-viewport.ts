import { clampValue } from './geometry';
import type { AxisRange, Viewport } from './viewport';
import { FUNCTION_TABLE } from '../functions/function-table';
import { getPeriod, type TrigFunction } from '../functions/trig-function';
import { PiPolynomial } from '../numbers/pi-polynomial';

/** An unbounded function is shown at least this many multiples of |a| above and below its midline. */
const UNBOUNDED_HALF_HEIGHT = 4;
const UNBOUNDED_PADDING = 0.1;
const MIN_PADDING = 0.06;
/** A value that is more multiples of |a| from the midline would flatten the curve if it were in view. */
const MAX_INCLUDED_DISTANCE = 12;
const MIN_CYCLE_COUNT = 1.25;
const MAX_PERIOD_COUNT = 50;
/** A curve that is this many times larger or smaller than the viewport looks like straight lines. */
const MAX_SCALE_RATIO = 1000;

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
  const halfHeight = isBounded(trigFunction) ? 1 : UNBOUNDED_HALF_HEIGHT;
  const padding = isBounded(trigFunction) ? boundedPadding : UNBOUNDED_PADDING;
  const nearHeights = relativeHeights.filter((height) => Math.abs(height) <= MAX_INCLUDED_DISTANCE);
  const contentTop = Math.max(halfHeight, ...nearHeights);
  const contentBottom = Math.min(-halfHeight, ...nearHeights);
  const contentHeight = contentTop - contentBottom;
  const paddedHalfHeight = halfHeight + padding * contentHeight;
  const top = Math.max(paddedHalfHeight, contentTop + MIN_PADDING * contentHeight);
  const bottom = Math.min(-paddedHalfHeight, contentBottom - MIN_PADDING * contentHeight);
  const amplitude = Math.abs(trigFunction.a.toNumber());
  return {
    center: trigFunction.d.add(PiPolynomial.fromNumber((amplitude * (top + bottom)) / 2)),
    span: amplitude * (top - bottom),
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

/** True if the scales of `viewport` are close enough to the period and amplitude to show the curve's shape. */
export function isShapeVisible(trigFunction: TrigFunction, viewport: Viewport): boolean {
  const periodCount = countPeriods(trigFunction, viewport.x);
  const amplitudeCount = viewport.y.span / Math.abs(trigFunction.a.toNumber());
  return (
    Math.min(periodCount, amplitudeCount) >= 1 / MAX_SCALE_RATIO &&
    periodCount <= MAX_PERIOD_COUNT &&
    amplitudeCount <= MAX_SCALE_RATIO
  );
}

import type { Rect } from './geometry';
import { PiPolynomial } from '../numbers/pi-polynomial';

/**
 * The values within span/2 of `center`. Plot code works on offsets from the exact center, so doubles are
 * as accurate at x = 10⁶ with a period of 10⁻³⁰ as they are at the origin.
 */
export interface AxisRange {
  center: PiPolynomial;
  span: number;
}

export interface Viewport {
  x: AxisRange;
  y: AxisRange;
}

export function getCenterOffset(range: AxisRange, value: PiPolynomial): number {
  return value.subtract(range.center).toNumber();
}

export function getValueAtOffset(range: AxisRange, offset: number): PiPolynomial {
  return range.center.add(PiPolynomial.fromNumber(offset));
}

/** Converts an offset from the center of the x range to a pixel coordinate. */
export function projectX(viewport: Viewport, rect: Rect, offset: number): number {
  return rect.x + rect.width * (0.5 + offset / viewport.x.span);
}

/** Converts an offset from the center of the y range to a pixel coordinate. */
export function projectY(viewport: Viewport, rect: Rect, offset: number): number {
  return rect.y + rect.height * (0.5 - offset / viewport.y.span);
}

/** Moves the center by `spanFraction` of the span. */
export function panRange(range: AxisRange, spanFraction: number): AxisRange {
  return { center: getValueAtOffset(range, spanFraction * range.span), span: range.span };
}

/** Divides the span by `scale`. The value at `focusFraction` of the span from the center keeps its position. */
export function zoomRange(range: AxisRange, scale: number, focusFraction: number): AxisRange {
  const span = range.span / scale;
  return { center: getValueAtOffset(range, focusFraction * (range.span - span)), span };
}

export function isInRange(range: AxisRange, value: PiPolynomial): boolean {
  return Math.abs(getCenterOffset(range, value)) <= range.span / 2;
}

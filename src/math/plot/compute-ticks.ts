import { formatTick, listTickSteps, type TickScale } from './tick-scale';
import { type AxisRange, getCenterOffset } from './viewport';
import { PiPolynomial } from '../numbers/pi-polynomial';

/** From this many spans away from 0, a label would need more than about 7 digits. */
const MAX_ABSOLUTE_DISTANCE = 2e5;
/** Adjacent steps differ by a factor of up to 2.5, so this leaves a short axis at least two ticks. */
const SHORT_AXIS_DIVISION_COUNT = 5;

export interface Tick {
  /** From the center of the range. */
  offset: number;
  text: string;
}

export interface AxisTicks {
  ticks: Tick[];
  /** The value that the labels are distances from, or null if they are absolute. */
  origin: PiPolynomial | null;
}

interface TickOptions {
  range: AxisRange;
  scale: TickScale;
  /** A value near the range and its symbol. It is used if absolute labels would be too long. */
  namedOrigin: { value: PiPolynomial; symbol: string };
  /** The length of the axis and the least distance between ticks on a long axis, in pixels. */
  axisLength: number;
  minSpacing: number;
  /** Returns the distance between ticks, in pixels, that a label needs. */
  getLabelSpacing: (text: string) => number;
}

/** Returns the densest ticks on simple values whose labels have enough space. */
export function computeTicks(options: TickOptions): AxisTicks {
  const { range, scale, namedOrigin, axisLength, minSpacing, getLabelSpacing } = options;
  const isRelative = Math.abs(range.center.toNumber()) > MAX_ABSOLUTE_DISTANCE * range.span;
  const origin = isRelative ? namedOrigin.value : null;
  const originOffset = getCenterOffset(range, origin ?? PiPolynomial.ZERO);
  const unitsPerPixel = range.span / axisLength;

  function formatLabel(step: PiPolynomial, index: number): string {
    const text = formatTick(step.scale(index), step, scale.unit);
    if (!isRelative || index < 0) return text;
    return index === 0 ? namedOrigin.symbol : `+${text}`;
  }

  const steps = listTickSteps(
    scale,
    Math.min(minSpacing * unitsPerPixel, range.span / SHORT_AXIS_DIVISION_COUNT),
  );
  // A scale cannot be read from one tick, so a doubled dense step is preferred to a sparse round one.
  const denseSteps = steps.filter((step) => step.toNumber() <= range.span / 2);
  for (const step of [...denseSteps, ...denseSteps.map((denseStep) => denseStep.scale(2)), ...steps]) {
    const stepSize = step.toNumber();
    const firstIndex = Math.ceil((-range.span / 2 - originOffset) / stepSize);
    const lastIndex = Math.floor((range.span / 2 - originOffset) / stepSize);
    const indices = Array.from(
      { length: lastIndex - firstIndex + 1 },
      (_, position) => firstIndex + position,
    );
    const ticks = indices.map((index) => ({
      offset: originOffset + index * stepSize,
      text: formatLabel(step, index),
    }));
    if (ticks.every(({ text }) => getLabelSpacing(text) * unitsPerPixel <= stepSize))
      return { ticks, origin };
  }
  return { ticks: [], origin: null };
}

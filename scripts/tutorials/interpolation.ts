import { clampValue } from '@/math/plot/geometry';

/** Returns exactly `end` at a `ratio` of 1, so that a motion can stop on a pole. */
export function interpolateNumber(start: number, end: number, ratio: number): number {
  return ratio === 1 ? end : start + (end - start) * ratio;
}

/** Moves the properties of `start` that `end` has toward their values in `end`. */
export function interpolateState<State extends Record<string, number>>(
  start: State,
  end: Partial<State>,
  ratio: number,
): State {
  const entries = Object.entries(start).map(([key, value]) => [
    key,
    interpolateNumber(value, end[key] ?? value, ratio),
  ]);
  return Object.fromEntries(entries);
}

/** Returns 0 until `startSec`, then rises to 1 within `durationSec`, with sinusoidal easing at both ends. */
export function computeProgress(timeSec: number, startSec: number, durationSec: number): number {
  const linearProgress = clampValue((timeSec - startSec) / durationSec, 0, 1);
  return (1 - Math.cos(Math.PI * linearProgress)) / 2;
}

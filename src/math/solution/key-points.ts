import { createDisplayX, createDisplayY } from './display-coordinates';
import type { KeyPoint } from './solution';
import { FUNCTION_TABLE } from '../functions/function-table';
import { getStandardValue } from '../functions/standard-values';
import { getPeriod, getPhaseShift, type TrigFunction } from '../functions/trig-function';

const QUARTER_INDICES = [0, 1, 2, 3, 4];

/** Returns the five quarter-period points of the cycle that starts at the phase shift, by ascending x. */
export function listKeyPoints(trigFunction: TrigFunction): KeyPoint[] {
  const { fn, a, b, d } = trigFunction;
  const start = getPhaseShift(trigFunction);
  const period = getPeriod(trigFunction);
  const degreesPerQuarter = (b.getSign() * FUNCTION_TABLE[fn].periodDegrees) / 4;
  return QUARTER_INDICES.map((index) => {
    const angleDegrees = index * degreesPerQuarter;
    // fn is 0, 1 or −1 at a quarter period, so the coefficient is its whole value.
    const baseValue = getStandardValue(fn, angleDegrees)?.coefficient;
    return {
      angleDegrees,
      x: createDisplayX(trigFunction, start.add(period.scale(index, 4))),
      y: baseValue ? createDisplayY(trigFunction, a.multiply(baseValue).add(d)) : null,
    };
  });
}

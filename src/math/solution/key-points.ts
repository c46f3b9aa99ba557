import { createDisplayX, createDisplayY } from './display-coordinates';
import type { KeyPoint } from './solution';
import type { DisplayNumber } from '../expression/display-number';
import { FUNCTION_TABLE } from '../functions/function-table';
import { getStandardValue } from '../functions/standard-values';
import { getPeriod, getPhaseShift, type TrigFunction } from '../functions/trig-function';
import type { Sign } from '../numbers/pi-polynomial';

const QUARTER_INDICES = [0, 1, 2, 3, 4];

/** Returns the five quarter-period points of the cycle that starts at the phase shift, by ascending x. */
export function listKeyPoints(trigFunction: TrigFunction): KeyPoint[] {
  const { fn, a, b, d } = trigFunction;
  const start = getPhaseShift(trigFunction);
  const period = getPeriod(trigFunction);
  const degreesPerQuarter = (b.getSign() * FUNCTION_TABLE[fn].periodDegrees) / 4;
  // fn is 0, 1 or −1 at a quarter period, so its sign determines y.
  const yBySign: Record<Sign, DisplayNumber> = {
    '-1': createDisplayY(trigFunction, d.subtract(a)),
    0: createDisplayY(trigFunction, d),
    1: createDisplayY(trigFunction, d.add(a)),
  };
  return QUARTER_INDICES.map((index) => {
    const angleDegrees = index * degreesPerQuarter;
    const baseValue = getStandardValue(fn, angleDegrees);
    return {
      angleDegrees,
      x: createDisplayX(trigFunction, start.add(period.scale(index, 4))),
      y: baseValue && yBySign[baseValue.coefficient.getSign()],
    };
  });
}

import type { KeyPoint } from './solution';
import { createDisplayNumber } from '../expression/display-number';
import { FUNCTION_TABLE } from '../functions/function-table';
import { getStandardValue, transformStandardValue } from '../functions/standard-values';
import { getPeriod, getPhaseShift, type TrigFunction } from '../functions/trig-function';

const QUARTER_INDICES = [0, 1, 2, 3, 4];

/** Returns the five quarter-period points of the cycle that starts at the phase shift, by ascending x. */
export function listKeyPoints(trigFunction: TrigFunction): KeyPoint[] {
  const { fn, a, b, d, angleUnit } = trigFunction;
  const start = getPhaseShift(trigFunction);
  const period = getPeriod(trigFunction);
  const degreesPerQuarter = (b.getSign() * FUNCTION_TABLE[fn].periodDegrees) / 4;
  return QUARTER_INDICES.map((index) => {
    const baseValue = getStandardValue(fn, index * degreesPerQuarter);
    return {
      x: createDisplayNumber(start.add(period.scale(index, 4)), angleUnit),
      y: baseValue && transformStandardValue(baseValue, a, d),
    };
  });
}

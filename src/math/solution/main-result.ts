import { createDisplaySet } from './display-set';
import type { FunctionAnalysis } from './function-analysis';
import { createDisplayPoint, selectNotablePoints } from './notable-points';
import type { DisplaySet, Interval, PeriodResult, PointResult } from './solution';
import { buildCall, buildInterval } from '../expression/builders';
import { createDisplayNumber, getPrimaryForm } from '../expression/display-number';
import { evaluateFunction } from '../functions/evaluate-function';
import { getPeriod, type TrigFunction } from '../functions/trig-function';
import type { StepModeInputs, XModeInputs } from '../input/validate-inputs';
import type { AngleUnit } from '../numbers/angle-unit';

export function computePointResult({ trigFunction, x, xNotation }: XModeInputs): PointResult {
  const displayX = createDisplayNumber(x, trigFunction.angleUnit, xNotation);
  const call = buildCall('f', getPrimaryForm(displayX));
  return { mode: 'x', x, xNotation, displayX, call, evaluation: evaluateFunction(trigFunction, x) };
}

/** Returns [n·T, (n + 1)·T). */
export function getPeriodInterval(trigFunction: TrigFunction, n: number): Interval {
  const period = getPeriod(trigFunction);
  return { start: period.scale(n), end: period.scale(n + 1) };
}

export function createDisplayInterval({ start, end }: Interval, angleUnit: AngleUnit): DisplaySet {
  return createDisplaySet(
    createDisplayNumber(start, angleUnit),
    createDisplayNumber(end, angleUnit),
    (lower, upper) => buildInterval(lower, upper, '[)'),
  );
}

export function computePeriodResult(
  { trigFunction, n }: StepModeInputs,
  analysis: FunctionAnalysis,
): PeriodResult {
  const interval = getPeriodInterval(trigFunction, n);
  return {
    mode: 'step',
    n,
    interval,
    displayInterval: createDisplayInterval(interval, trigFunction.angleUnit),
    points: selectNotablePoints(analysis, interval).map((point) => createDisplayPoint(trigFunction, point)),
  };
}

import { createDisplayY } from './display-coordinates';
import { createDisplayPosition } from './display-family';
import { analyzeFunction, type FunctionAnalysis } from './function-analysis';
import { listFamilyMembers, type SolvedFamily } from './periodic-family';
import type { DisplayPoint, Interval, NotablePoint, NotablePointKind } from './solution';
import type { TrigFunction } from '../functions/trig-function';
import { PiPolynomial } from '../numbers/pi-polynomial';
import { comparePositions } from '../numbers/position';

/** Like `listNotablePoints`, for a function that is already analyzed. */
export function selectNotablePoints(analysis: FunctionAnalysis, interval: Interval): NotablePoint[] {
  const { zeros, maximum, minimum, poles } = analysis;
  const points: NotablePoint[] = [];

  function addPoints(kind: NotablePointKind, family: SolvedFamily, y: PiPolynomial | null): void {
    for (const { position } of listFamilyMembers(family.normalized, interval))
      points.push({ kind, position, y });
  }

  for (const family of zeros.families) addPoints('zero', family, PiPolynomial.ZERO);
  if (maximum) addPoints('maximum', maximum.family, maximum.value);
  if (minimum) addPoints('minimum', minimum.family, minimum.value);
  if (poles) addPoints('pole', poles, null);
  return points.sort(comparePoints);
}

function comparePoints(left: NotablePoint, right: NotablePoint): number {
  const zeroFirstOrder = Number(right.kind === 'zero') - Number(left.kind === 'zero');
  return comparePositions(left.position, right.position) || zeroFirstOrder;
}

/**
 * Returns the zeros, extrema and poles in [start, end) in ascending order, up to six per period.
 * A zero that is also an extremum appears twice, the zero first.
 */
export function listNotablePoints(trigFunction: TrigFunction, interval: Interval): NotablePoint[] {
  return selectNotablePoints(analyzeFunction(trigFunction), interval);
}

export function createDisplayPoint(
  trigFunction: TrigFunction,
  { kind, position, y }: NotablePoint,
): DisplayPoint {
  return {
    kind,
    x: createDisplayPosition(position, trigFunction.angleUnit),
    y: y && createDisplayY(trigFunction, y),
  };
}

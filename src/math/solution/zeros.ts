import type { SolvedExtremum } from './extrema';
import { type SolvedFamily, solveFamily, solveTableFamily } from './periodic-family';
import type { NoZerosReason } from './solution';
import type { Quadrant } from '../functions/angle-reduction';
import { FUNCTION_TABLE } from '../functions/function-table';
import { findAcuteAngle } from '../functions/inverse-angle';
import { getQuadrantSign, QUADRANT_TABLE } from '../functions/quadrants';
import { getBasePeriod, type TrigFunction } from '../functions/trig-function';
import { convertDegrees } from '../numbers/angle-unit';
import { PiPolynomial } from '../numbers/pi-polynomial';
import { dividePosition, type Position, translatePosition } from '../numbers/position';

export interface QuadrantFamily extends SolvedFamily {
  quadrant: Quadrant;
}

export type SolvedZeros =
  | { kind: 'none'; reason: NoZerosReason; families: [] }
  /** `unshifted`: d is 0, so they are the zeros of fn. `touching`: they are extrema. */
  | { kind: 'unshifted' | 'touching'; families: [SolvedFamily] }
  /** One family for each quadrant of a period in which fn has the sign of −d/a. */
  | { kind: 'quadrants'; referenceAngle: Position; families: QuadrantFamily[] };

/** Returns −d/a, the value that fn(θ) has at a zero of f. */
export function getZeroTarget({ a, d }: TrigFunction): PiPolynomial {
  return d.negate().divide(a);
}

function findNoZerosReason({ fn, a, d }: TrigFunction): NoZerosReason | null {
  const { range } = FUNCTION_TABLE[fn];
  const comparison = d.abs().compare(a.abs());
  if (range === 'split' && comparison < 0) return 'betweenBranches';
  if (range === 'bounded' && comparison > 0) return d.getSign() > 0 ? 'aboveAxis' : 'belowAxis';
  return null;
}

function solveQuadrantZeros(trigFunction: TrigFunction): SolvedZeros {
  const { fn, angleUnit } = trigFunction;
  const target = getZeroTarget(trigFunction);
  const referenceAngle = findAcuteAngle(fn, target.abs(), angleUnit);
  const periodQuadrants: Quadrant[] = FUNCTION_TABLE[fn].periodDegrees === 360 ? [1, 2, 3, 4] : [1, 2];
  const families = periodQuadrants
    .filter((quadrant) => getQuadrantSign(fn, quadrant) === target.getSign())
    .map((quadrant) => {
      const { axisDegrees, direction } = QUADRANT_TABLE[quadrant];
      const signedAngle = dividePosition(referenceAngle, PiPolynomial.fromRatio(direction));
      const offset = translatePosition(signedAngle, convertDegrees(axisDegrees, angleUnit));
      return { quadrant, ...solveFamily(trigFunction, { offset, spacing: getBasePeriod(trigFunction) }) };
    });
  return { kind: 'quadrants', referenceAngle, families };
}

/** Solves f(x) = 0, given the maximum and minimum of f. */
export function solveZeros(trigFunction: TrigFunction, extrema: (SolvedExtremum | null)[]): SolvedZeros {
  const baseZeros = FUNCTION_TABLE[trigFunction.fn].zeros;
  if (baseZeros && trigFunction.d.isZero()) {
    return { kind: 'unshifted', families: [solveTableFamily(trigFunction, baseZeros)] };
  }
  const reason = findNoZerosReason(trigFunction);
  if (reason) return { kind: 'none', reason, families: [] };
  const touchingExtremum = extrema.find((extremum) => extremum?.value.isZero());
  if (touchingExtremum) return { kind: 'touching', families: [touchingExtremum.family] };
  return solveQuadrantZeros(trigFunction);
}

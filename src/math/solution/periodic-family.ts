import type { Interval } from './solution';
import type { AngleFamily } from '../functions/function-table';
import { getPhaseAngle, type TrigFunction } from '../functions/trig-function';
import { convertDegrees } from '../numbers/angle-unit';
import { PiPolynomial } from '../numbers/pi-polynomial';
import {
  comparePositions,
  createExactPosition,
  dividePosition,
  type Position,
  translatePosition,
} from '../numbers/position';

/** The values offset + k·spacing for every integer k. */
export interface PeriodicFamily {
  offset: Position;
  spacing: PiPolynomial;
}

/** A family of angles, and the x values at which a function's angle is one of them. */
export interface SolvedFamily {
  angles: PeriodicFamily;
  /** The direct result of solving for x, whose spacing has the sign of b; null if it is normalized. */
  unnormalized: PeriodicFamily | null;
  /** The x values, with 0 ≤ offset < spacing. */
  normalized: PeriodicFamily;
}

interface FamilyMember {
  index: bigint;
  position: Position;
}

function getMemberPosition({ offset, spacing }: PeriodicFamily, index: bigint): Position {
  return translatePosition(offset, spacing.scale(index));
}

/** Returns the least k whose member is at least `bound`. The spacing must be positive. */
function findFirstIndex(family: PeriodicFamily, bound: PiPolynomial): bigint {
  const exactIndex = bound.subtract(family.offset.exactPart).divide(family.spacing).ceil();
  if (!family.offset.inverseTerm) return exactIndex;
  // An inverse term is smaller than the spacing, so it changes the index by at most 1.
  let index = exactIndex - 1n;
  while (comparePositions(getMemberPosition(family, index), createExactPosition(bound)) < 0) index += 1n;
  return index;
}

/** Returns the members of a normalized `family` in [start, end), in ascending order. */
export function listFamilyMembers(family: PeriodicFamily, { start, end }: Interval): FamilyMember[] {
  const endIndex = findFirstIndex(family, end);
  const members: FamilyMember[] = [];
  for (let index = findFirstIndex(family, start); index < endIndex; index += 1n) {
    members.push({ index, position: getMemberPosition(family, index) });
  }
  return members;
}

export function solveFamily(trigFunction: TrigFunction, angles: PeriodicFamily): SolvedFamily {
  const { b } = trigFunction;
  const offset = dividePosition(translatePosition(angles.offset, getPhaseAngle(trigFunction).negate()), b);
  const unnormalized = { offset, spacing: angles.spacing.divide(b) };
  const ascending = { offset, spacing: unnormalized.spacing.abs() };
  const firstIndex = findFirstIndex(ascending, PiPolynomial.ZERO);
  if (firstIndex === 0n && b.getSign() > 0) return { angles, unnormalized: null, normalized: ascending };
  return {
    angles,
    unnormalized,
    normalized: { ...ascending, offset: getMemberPosition(ascending, firstIndex) },
  };
}

/** Solves a family of the function table. */
export function solveTableFamily(trigFunction: TrigFunction, family: AngleFamily): SolvedFamily {
  const { angleUnit } = trigFunction;
  return solveFamily(trigFunction, {
    offset: createExactPosition(convertDegrees(family.offsetDegrees, angleUnit)),
    spacing: convertDegrees(family.spacingDegrees, angleUnit),
  });
}

import type { Quadrant } from './angle-reduction';
import { computeRatio, type FunctionName } from './function-table';

interface QuadrantDefinition {
  sineSign: 1 | -1;
  cosineSign: 1 | -1;
  /** The angle in the quadrant with the reference angle α is axisDegrees + direction·α. */
  axisDegrees: number;
  direction: 1 | -1;
}

export const QUADRANT_TABLE: Record<Quadrant, QuadrantDefinition> = {
  1: { sineSign: 1, cosineSign: 1, axisDegrees: 0, direction: 1 },
  2: { sineSign: 1, cosineSign: -1, axisDegrees: 180, direction: -1 },
  3: { sineSign: -1, cosineSign: -1, axisDegrees: 180, direction: 1 },
  4: { sineSign: -1, cosineSign: 1, axisDegrees: 360, direction: -1 },
};

/** Returns 1 or −1. */
export function getQuadrantSign(fn: FunctionName, quadrant: Quadrant): number {
  const { sineSign, cosineSign } = QUADRANT_TABLE[quadrant];
  return computeRatio(fn, sineSign, cosineSign);
}

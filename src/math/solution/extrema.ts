import { type SolvedFamily, solveTableFamily } from './periodic-family';
import { FUNCTION_TABLE } from '../functions/function-table';
import type { TrigFunction } from '../functions/trig-function';
import type { PiPolynomial } from '../numbers/pi-polynomial';

export type ExtremumKind = 'maximum' | 'minimum';

export interface SolvedExtremum {
  /** The value of fn(θ) at the extremum. */
  baseValue: 1 | -1;
  value: PiPolynomial;
  family: SolvedFamily;
}

/** Returns null for tan and cot. */
export function solveExtremum(trigFunction: TrigFunction, kind: ExtremumKind): SolvedExtremum | null {
  const { fn, a, d } = trigFunction;
  const { maxima, minima, range } = FUNCTION_TABLE[fn];
  // A negative a reflects the graph, which swaps maxima and minima.
  const isBaseMaximum = a.getSign() > 0 ? kind === 'maximum' : kind === 'minimum';
  const angles = isBaseMaximum ? maxima : minima;
  if (!angles) return null;
  const isBaseValuePositive = range === 'bounded' ? isBaseMaximum : !isBaseMaximum;
  return {
    baseValue: isBaseValuePositive ? 1 : -1,
    value: isBaseValuePositive ? d.add(a) : d.subtract(a),
    family: solveTableFamily(trigFunction, angles),
  };
}

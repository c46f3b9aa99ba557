import { type SolvedExtremum, solveExtremum } from './extrema';
import { type SolvedFamily, solveTableFamily } from './periodic-family';
import { type SolvedZeros, solveZeros } from './zeros';
import { FUNCTION_TABLE } from '../functions/function-table';
import type { TrigFunction } from '../functions/trig-function';

/** The exact zeros, extrema and poles of a function, from which quantities, points and steps are derived. */
export interface FunctionAnalysis {
  zeros: SolvedZeros;
  maximum: SolvedExtremum | null;
  minimum: SolvedExtremum | null;
  poles: SolvedFamily | null;
}

export function analyzeFunction(trigFunction: TrigFunction): FunctionAnalysis {
  const { poles } = FUNCTION_TABLE[trigFunction.fn];
  const maximum = solveExtremum(trigFunction, 'maximum');
  const minimum = solveExtremum(trigFunction, 'minimum');
  return {
    zeros: solveZeros(trigFunction, [maximum, minimum]),
    maximum,
    minimum,
    poles: poles && solveTableFamily(trigFunction, poles),
  };
}

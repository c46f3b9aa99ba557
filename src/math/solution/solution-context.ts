import type { FunctionAnalysis } from './function-analysis';
import type { KeyPoint, Quantities } from './solution';
import type { Expression } from '../expression/expression';
import type { PrintedFunction } from '../functions/function-expression';
import type { TrigFunction } from '../functions/trig-function';

/** The computed facts that steps and proofs explain. */
export interface SolutionContext {
  trigFunction: TrigFunction;
  printed: PrintedFunction;
  /** The angle in terms of x, such as `2·x + π/3`. */
  argument: Expression;
  analysis: FunctionAnalysis;
  quantities: Quantities;
  keyPoints: KeyPoint[];
}

import type { Expression } from '../expression/expression';
import type { Quadrant } from '../functions/angle-reduction';
import type { FunctionName } from '../functions/function-table';

/** The values that the sentence of a step or proof interpolates. */
export interface TextValues {
  fn?: FunctionName;
  quadrant?: Quadrant;
  formula?: Expression;
  /** The x coordinates of the key points that are poles. */
  poles?: Expression;
}

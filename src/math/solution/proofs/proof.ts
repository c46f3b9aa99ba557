import type { Expression } from '../../expression/expression';
import type { TextValues } from '../text-values';

export type ProofClaimId = 'even' | 'odd' | 'axisSymmetric' | 'pointSymmetric' | 'periodic';

export type ProofReasonId =
  | 'substitute'
  | 'multiplyOut'
  | 'reorder'
  | 'simplify'
  | 'factorOutMinus'
  | 'shiftIdentity'
  | 'evenFunction'
  | 'oddFunction'
  | 'regroup'
  | 'basePeriod'
  | 'proved';

export interface ProofLine {
  /** Equal to the previous line, or to `Proof.left` in the first line. */
  expression: Expression;
  reasonId: ProofReasonId;
  textValues?: TextValues;
}

/** The chain left = lines[0] = lines[1] = … */
export interface Proof {
  claimId: ProofClaimId;
  textValues?: TextValues;
  left: Expression;
  lines: ProofLine[];
}

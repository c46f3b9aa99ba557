import type { Expression } from '../../expression/expression';
import type { TextValues } from '../text-values';

export type ProofClaimId = 'even' | 'odd' | 'axisSymmetric' | 'pointSymmetric' | 'periodic';

export type ProofReasonId =
  | 'substitute'
  | 'substituteReflection'
  | 'multiplyOut'
  | 'reorder'
  | 'simplify'
  | 'factorOutMinus'
  | 'shiftIdentity'
  | 'evenFunction'
  | 'oddFunction'
  | 'regroup'
  | 'basePeriod'
  | 'definition';

export interface ProofLine {
  /** Equal to the previous line, or to `Proof.left` in the first line. */
  expression: Expression;
  reasonId: ProofReasonId;
  textValues?: TextValues;
}

/** Why f is neither even nor odd: its angle at x = 0, or the vertical shift of an odd function. */
export interface ParityExclusion {
  causeId: 'phaseAngle' | 'verticalShift';
  textValues: TextValues;
}

/** The chain left = lines[0] = lines[1] = … */
export interface Proof {
  claimId: ProofClaimId;
  textValues?: TextValues;
  parityExclusion?: ParityExclusion;
  left: Expression;
  lines: ProofLine[];
}

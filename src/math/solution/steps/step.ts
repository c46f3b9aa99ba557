import type { Expression } from '../../expression/expression';
import type { TextValues } from '../text-values';

type ValueRuleId =
  | 'findAngle'
  | 'removeFullTurns'
  | 'useReferenceAnglePositive'
  | 'useReferenceAngleNegative'
  | 'readStandardValue'
  | 'readReciprocalValue'
  | 'readAxisValue'
  | 'approximateValue'
  | 'detectPole'
  | 'detectNearPole'
  | 'multiplyByAmplitude'
  | 'multiplyByStretchFactor'
  | 'addVerticalShift';

type QuantityRuleId =
  | 'findPeriod'
  | 'findAmplitude'
  | 'findStretchFactor'
  | 'findMidline'
  | 'findPhaseShiftLeft'
  | 'findPhaseShiftRight'
  | 'findFullDomain'
  | 'findRestrictedDomain'
  | 'findBoundedRange'
  | 'findSplitRange'
  | 'findFullRange'
  | 'findMaxima'
  | 'findMinima'
  | 'findLocalMaxima'
  | 'findLocalMinima'
  | 'findPoles'
  | 'findKeyPoints';

type ZeroRuleId =
  | 'findZeros'
  | 'isolateFunction'
  | 'findTouchingZeros'
  | 'findZeroReferenceAngle'
  | 'findQuadrantZeros'
  | 'excludeBoundedZeros'
  | 'excludeSplitZeros';

type PeriodRuleId = 'findInterval' | 'selectZeros' | 'selectMaxima' | 'selectMinima' | 'selectPoles';

export type StepRuleId = ValueRuleId | QuantityRuleId | ZeroRuleId | PeriodRuleId;

/** A sentence that follows the rule's explanation in special cases. */
export type StepNoteId =
  | 'negativeFactor'
  | 'divideByB'
  | 'subtractC'
  | 'subtractThenDivide'
  | 'divideThenSubtract'
  | 'integerIndex'
  | 'normalizedFamily'
  | 'keyPointPoles'
  | 'rationalDenominator'
  | 'unroundedValues';

export interface Step {
  /** Selects the title and the explanation. It can occur twice in one solution. */
  ruleId: StepRuleId;
  /** The general rule, such as `θ = b·x`; null where the explanation alone states it. */
  rule: Expression | null;
  /** The substitution, one statement per line. The result is a `highlight` node. */
  lines: Expression[];
  textValues?: TextValues;
  noteIds?: StepNoteId[];
}

import type { Parity } from './solution';
import { FUNCTION_TABLE, type FunctionName } from '../functions/function-table';
import { getStandardValue } from '../functions/standard-values';
import { getPhaseAngle, type TrigFunction } from '../functions/trig-function';
import { QUARTER_TURN } from '../numbers/angle-unit';

/** The right side of fn(θ + φ) = ±fn′(θ). */
export interface ShiftIdentity {
  fn: FunctionName;
  isNegated: boolean;
}

/** Returns the identity that removes the phase angle φ, or null unless φ is a multiple of a quarter turn. */
export function findShiftIdentity(trigFunction: TrigFunction): ShiftIdentity | null {
  const { fn, angleUnit } = trigFunction;
  const quarterTurns = getPhaseAngle(trigFunction).divide(QUARTER_TURN[angleUnit]);
  if (!quarterTurns.isInteger()) return null;
  const phaseDegrees = Number(quarterTurns.floor() % 4n) * 90;
  return {
    fn: phaseDegrees % 180 === 0 ? fn : FUNCTION_TABLE[fn].cofunction,
    // Every function is positive at θ = 45°, so the left side has the sign of the identity there.
    isNegated: getStandardValue(fn, phaseDegrees + 45)?.coefficient.getSign() === -1,
  };
}

export function getParity(trigFunction: TrigFunction): Parity {
  const identity = findShiftIdentity(trigFunction);
  if (!identity) return 'neither';
  const { parity } = FUNCTION_TABLE[identity.fn];
  return parity === 'odd' && !trigFunction.d.isZero() ? 'neither' : parity;
}

import type { Expression } from '../../expression/expression';
import { buildAngle, deriveNotation, type Notation } from '../../expression/number-builders';
import { SYMBOLS } from '../../expression/symbols';
import type { AngleReduction } from '../../functions/angle-reduction';
import type { PrintedFunction } from '../../functions/function-expression';
import type { TrigFunction } from '../../functions/trig-function';
import type { PiPolynomial } from '../../numbers/pi-polynomial';
import type { PointResult } from '../solution';
import type { SolutionContext } from '../solution-context';

export interface PrintedAngle {
  value: PiPolynomial;
  notation: Notation;
  exact: Expression;
  /** True if `exact` shows the size of the angle, which 100 − 30π does not. */
  isSimple: boolean;
  /** How later lines refer to the angle: `exact`, or a letter that an earlier line defined. */
  label: Expression;
}

/** The facts that the steps from x to f(x) explain. An angle that equals the one before it is the same object. */
export interface PointContext {
  trigFunction: TrigFunction;
  printed: PrintedFunction;
  result: PointResult;
  reduction: AngleReduction;
  angle: PrintedAngle;
  reducedAngle: PrintedAngle;
  referenceAngle: PrintedAngle;
}

export function createPointContext(
  { trigFunction, printed }: SolutionContext,
  result: PointResult,
): PointContext {
  const { angleUnit, notations } = trigFunction;
  const { reduction } = result.evaluation;

  function createPrintedAngle(value: PiPolynomial, letter: Expression | null): PrintedAngle {
    const notation = deriveNotation(value, [notations.b, notations.c, result.xNotation]);
    const exact = buildAngle(value, angleUnit, notation);
    const isSimple = value.isPiMultiple() ? angleUnit === 'radians' : value.isRational();
    return { value, notation, exact, isSimple, label: letter && !isSimple ? letter : exact };
  }

  const angle = createPrintedAngle(reduction.angle, null);
  const reducedAngle =
    reduction.turnCount === 0n ? angle : createPrintedAngle(reduction.reducedAngle, SYMBOLS.phi);
  const referenceAngle = reduction.referenceAngle.equals(reduction.reducedAngle)
    ? reducedAngle
    : createPrintedAngle(reduction.referenceAngle, SYMBOLS.alpha);
  return { trigFunction, printed, result, reduction, angle, reducedAngle, referenceAngle };
}

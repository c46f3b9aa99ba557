import {
  buildCall,
  buildEquation,
  buildMultiple,
  
  buildRelationChain,
  buildSum,
} from '../../expression/builders';
import { type DisplayNumber, getPrimaryForm, listValueLinks } from '../../expression/display-number';
import type { Expression, RelationLink } from '../../expression/expression';
import { SYMBOLS } from '../../expression/symbols';
import { computeValueAtAngle } from '../../functions/evaluate-function';
import { buildOutputAtAngle, F_OF_X } from '../../functions/function-expression';
import { createBaseFunction } from '../../functions/trig-function';
import { PiPolynomial } from '../../numbers/pi-polynomial';
import type { PointResult } from '../solution';
import type { SolutionContext } from '../solution-context';
import { buildStepAngle, createAngleStep, createFullTurnStep, createReferenceAngleStep } from './angle-steps';
import { createBaseValueStep, createPoleStep } from './base-value-step';
import { buildDerivation, buildValueDerivation, highlightFirstLink, isPrintedAlike } from './derivation';
import type { Step } from './step';

/** Below this fraction of |d|, a sum of rounded terms no longer resembles the result: 1 − 1 ≈ −5·10⁻¹³. */
const CANCELLATION_RATIO = 0.01;

/** The partial results of a·fn(θ) + d. */
interface PartialValues {
  base: DisplayNumber;
  scaled: DisplayNumber;
  final: DisplayNumber;
}

/** Builds f(x) = a·fn(θ) + d, without d if it is 0. */
function buildValueRule({ trigFunction, printed }: SolutionContext): Expression {
  const letters = { ...printed, a: SYMBOLS.a, d: trigFunction.d.isZero() ? SYMBOLS.zero : SYMBOLS.d };
  return buildEquation(F_OF_X, buildOutputAtAngle(letters, SYMBOLS.theta));
}

/** Without an exact `result`, `substitution` holds a rounded operand and follows `≈`. */
function createArithmeticLines(
  left: Expression,
  substitution: Expression,
  result: DisplayNumber,
  links: RelationLink[],
): Pick<Step, 'lines' | 'noteIds'> {
  if (result.exact || isPrintedAlike(substitution, result.decimal))
    return { lines: [buildDerivation(left, substitution, links)] };
  return {
    lines: [
      buildRelationChain(left, [{ operator: '≈', operand: substitution }, ...highlightFirstLink(links)]),
    ],
    noteIds: ['unroundedValues'],
  };
}

function createFactorStep(
  context: SolutionContext,
  result: PointResult,
  { base, scaled }: PartialValues,
): Step | null {
  const { trigFunction, printed, quantities } = context;
  const { fn, a, d } = trigFunction;
  if (a.equals(PiPolynomial.ONE)) return null;
  const ruleId =
    quantities.amplitude.kind === 'amplitude' ? 'multiplyByAmplitude' : 'multiplyByStretchFactor';
  const rule = buildValueRule(context);
  const substitution = buildMultiple(printed.a, getPrimaryForm(base));
  const links = listValueLinks(scaled);
  if (d.isZero()) {
    return {
      ruleId,
      rule,
      ...createArithmeticLines(result.call, substitution, scaled, links),
    };
  }
  const angle = buildStepAngle(context, result, result.evaluation.reduction.angle);
  const left = buildMultiple(printed.a, buildCall(fn, angle));
  return { ruleId, rule, ...createArithmeticLines(left, substitution, scaled, links.slice(0, 1)) };
}

function createVerticalShiftStep(
  context: SolutionContext,
  result: PointResult,
  { scaled, final }: PartialValues,
): Step | null {
  const { trigFunction, printed } = context;
  if (trigFunction.d.isZero()) return null;
  const ruleId = 'addVerticalShift';
  const rule = buildValueRule(context);
  if (!final.exact && Math.abs(final.value) < CANCELLATION_RATIO * Math.abs(trigFunction.d.toNumber())) {
    const angle = buildStepAngle(context, result, result.evaluation.reduction.angle);
    return {
      ruleId,
      rule,
      lines: [buildValueDerivation(result.call, buildOutputAtAngle(printed, angle), final)],
      noteIds: ['unroundedValues'],
    };
  }
  const substitution = buildSum(getPrimaryForm(scaled), printed.d);
  return { ruleId, rule, ...createArithmeticLines(result.call, substitution, final, listValueLinks(final)) };
}

/** Lists the steps from x to f(x). A step that would change nothing is null. */
export function listValueSteps(context: SolutionContext, result: PointResult): (Step | null)[] {
  const { trigFunction } = context;
  const { evaluation } = result;
  const angleSteps = [createAngleStep(context, result), createFullTurnStep(context, result)];
  if (evaluation.kind === 'pole') return [...angleSteps, createPoleStep(context, result, evaluation.isExact)];

  const { reduction, value } = evaluation;
  const values: PartialValues = {
    base: computeValueAtAngle(createBaseFunction(trigFunction.fn, trigFunction.angleUnit), reduction),
    scaled: trigFunction.d.isZero()
      ? value
      : computeValueAtAngle({ ...trigFunction, d: PiPolynomial.ZERO }, reduction),
    final: value,
  };
  return [
    ...angleSteps,
    createReferenceAngleStep(context, result),
    createBaseValueStep(context, result, values.base),
    createFactorStep(context, result, values),
    createVerticalShiftStep(context, result, values),
  ];
}

import { createAngleStep, createFullTurnStep, createReferenceAngleStep } from './angle-steps';
import { createBaseValueStep, createPoleStep } from './base-value-step';
import { buildDerivation, buildValueDerivation, highlightFirstLink, isPrintedAlike } from './derivation';
import type { PointContext } from './point-context';
import type { Step } from './step';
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
import { FUNCTION_TABLE, getDenominatorFunction } from '../../functions/function-table';
import { createBaseFunction } from '../../functions/trig-function';
import { PiPolynomial } from '../../numbers/pi-polynomial';

/** Below this fraction of |d|, a sum of rounded terms no longer resembles the result: 1 − 1 ≈ −5·10⁻¹³. */
const CANCELLATION_RATIO = 0.01;

/** The partial results of a·fn(θ) + d. */
interface PartialValues {
  base: DisplayNumber;
  scaled: DisplayNumber;
  final: DisplayNumber;
}

/** Builds f(x) = a·fn(θ) + d, without d if it is 0. */
function buildValueRule({ trigFunction, printed }: PointContext): Expression {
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

function createFactorStep(context: PointContext, { base, scaled }: PartialValues): Step | null {
  const { trigFunction, printed, result, angle } = context;
  const { fn, a, d } = trigFunction;
  if (a.equals(PiPolynomial.ONE)) return null;
  const ruleId = FUNCTION_TABLE[fn].range === 'bounded' ? 'multiplyByAmplitude' : 'multiplyByStretchFactor';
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
  const left = buildMultiple(printed.a, buildCall(fn, angle.label));
  return { ruleId, rule, ...createArithmeticLines(left, substitution, scaled, links.slice(0, 1)) };
}

function createVerticalShiftStep(context: PointContext, { scaled, final }: PartialValues): Step | null {
  const { trigFunction, printed, result, angle } = context;
  if (trigFunction.d.isZero()) return null;
  const ruleId = 'addVerticalShift';
  const rule = buildValueRule(context);
  if (!final.exact && Math.abs(final.value) < CANCELLATION_RATIO * Math.abs(trigFunction.d.toNumber())) {
    return {
      ruleId,
      rule,
      lines: [buildValueDerivation(result.call, buildOutputAtAngle(printed, angle.label), final)],
      noteIds: ['unroundedValues'],
    };
  }
  const substitution = buildSum(getPrimaryForm(scaled), printed.d);
  return { ruleId, rule, ...createArithmeticLines(result.call, substitution, final, listValueLinks(final)) };
}

/** Lists the steps from x to f(x). A step that would change nothing is null. */
export function listValueSteps(context: PointContext): (Step | null)[] {
  const { trigFunction, result } = context;
  const { evaluation } = result;
  const { fn, a, d, angleUnit } = trigFunction;
  if (evaluation.kind === 'pole') {
    return [
      createAngleStep(context),
      createFullTurnStep(context, getDenominatorFunction(fn)),
      createPoleStep(context, evaluation.isExact),
    ];
  }

  const { reduction, value } = evaluation;

  const scaled = d.isZero()
    ? value
    : computeValueAtAngle({ ...trigFunction, d: PiPolynomial.ZERO }, reduction);
  const base = a.equals(PiPolynomial.ONE)
    ? scaled
    : computeValueAtAngle(createBaseFunction(fn, angleUnit), reduction);
  const values: PartialValues = { base, scaled, final: value };
  return [
    createAngleStep(context),
    createFullTurnStep(context, fn),
    createReferenceAngleStep(context),
    createBaseValueStep(context, values.base),
    createFactorStep(context, values),
    createVerticalShiftStep(context, values),
  ];
}

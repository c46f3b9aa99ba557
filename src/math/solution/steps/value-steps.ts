import { createAngleStep, createFullTurnStep, createReferenceAngleStep } from './angle-steps';
import { createBaseValueStep } from './base-value-step';
import { buildDerivation, buildValueDerivation } from './derivation';
import type { PointContext } from './point-context';
import { createPoleStep } from './pole-step';
import type { Step } from './step';
import { buildCall, buildMultiple, buildProduct, buildShiftedValue } from '../../expression/builders';
import { type DisplayNumber, getPrimaryForm, listValueLinks } from '../../expression/display-number';
import type { Expression, RelationLink } from '../../expression/expression';
import { SYMBOLS } from '../../expression/symbols';
import { computeBaseValue, computeValueAtAngle } from '../../functions/evaluate-function';
import { buildOutputAtAngle, buildOutputRule } from '../../functions/function-expression';
import { FUNCTION_TABLE, getDenominatorFunction } from '../../functions/function-table';
import { approximateExact } from '../../numbers/approximation';
import { PiPolynomial } from '../../numbers/pi-polynomial';

/** The partial results of a·fn(θ) + d. */
interface PartialValues {
  base: DisplayNumber;
  scaled: DisplayNumber;
  final: DisplayNumber;
}

/** An operation on the previous partial result. */
interface Operation {
  operand: DisplayNumber;
  result: DisplayNumber;
  applyTo: (operand: PiPolynomial) => PiPolynomial;
}

/** False if the operand as printed gives other digits than the printed result: 1 − 1 is not −5·10⁻¹³. */
function isReproducible({ operand, result, applyTo }: Operation): boolean {
  if (result.exact) return true;
  return approximateExact(applyTo(PiPolynomial.fromNumber(operand.rounded))).rounded === result.rounded;
}

/** Without an exact result, `substitution` holds a rounded operand and follows `≈`. */
function buildArithmeticLine(
  left: Expression,
  substitution: Expression,
  resultLinks: RelationLink[],
): Expression {
  return buildDerivation(left, substitution, resultLinks, resultLinks[0]?.operator);
}

function createFactorStep(context: PointContext, { base, scaled }: PartialValues): Step | null {
  const { trigFunction, printed, result, angle } = context;
  const { fn, a, d } = trigFunction;
  if (a.equals(PiPolynomial.ONE)) return null;
  const isLastStep = d.isZero();
  const ruleId = FUNCTION_TABLE[fn].range === 'bounded' ? 'multiplyByAmplitude' : 'multiplyByStretchFactor';
  const rule = isLastStep
    ? buildOutputRule(trigFunction)
    : buildProduct(SYMBOLS.a, buildCall(fn, SYMBOLS.theta));
  const scaledCall = buildMultiple(printed.a, buildCall(fn, angle.label));
  const left = isLastStep ? result.call : scaledCall;
  const links = isLastStep ? listValueLinks(scaled) : listValueLinks(scaled).slice(0, 1);
  if (!isReproducible({ operand: base, result: scaled, applyTo: (operand) => operand.multiply(a) })) {
    const line = buildDerivation(left, isLastStep ? scaledCall : null, links);
    return { ruleId, rule, lines: [line], noteIds: ['unroundedValues'] };
  }
  const substitution = buildMultiple(printed.a, getPrimaryForm(base));
  return { ruleId, rule, lines: [buildArithmeticLine(left, substitution, links)] };
}

function createVerticalShiftStep(context: PointContext, { scaled, final }: PartialValues): Step | null {
  const { trigFunction, printed, result, angle } = context;
  const { d } = trigFunction;
  if (d.isZero()) return null;
  const ruleId = 'addVerticalShift';
  const rule = buildOutputRule(trigFunction);
  if (!isReproducible({ operand: scaled, result: final, applyTo: (operand) => operand.add(d) })) {
    const line = buildValueDerivation(result.call, buildOutputAtAngle(printed, angle.label), final);
    return { ruleId, rule, lines: [line], noteIds: ['unroundedValues'] };
  }
  const substitution = buildShiftedValue(getPrimaryForm(scaled), printed.d);
  return { ruleId, rule, lines: [buildArithmeticLine(result.call, substitution, listValueLinks(final))] };
}

/** Lists the steps from x to f(x). A step that would change nothing is null. */
export function listValueSteps(context: PointContext): (Step | null)[] {
  const { trigFunction, result } = context;
  const { evaluation } = result;
  const { fn, a, d } = trigFunction;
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
  const base = a.equals(PiPolynomial.ONE) ? scaled : computeBaseValue(trigFunction, fn, reduction);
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

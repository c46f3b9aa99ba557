import {
  buildDerivation,
  buildExactDerivation,
  buildIntermediateDerivation,
  buildValueDerivation,
} from './derivation';
import type { PointContext } from './point-context';
import { buildQuotient, buildQuotientRule } from './quotient-identity';
import type { Step } from './step';
import {
  buildCall,
  buildDegrees,
  buildEquation,
  buildFraction,
  buildHighlight,
  buildInteger,
  buildNegation,
  buildTuple,
} from '../../expression/builders';
import { buildMagnitude, type DisplayNumber, getPrimaryForm } from '../../expression/display-number';
import type { Expression } from '../../expression/expression';
import { hasSamePlainText } from '../../expression/format-plain-text';
import { SYMBOLS } from '../../expression/symbols';
import { computeBaseValue } from '../../functions/evaluate-function';
import { FUNCTION_TABLE } from '../../functions/function-table';
import { getReferenceDegrees, getStandardValue } from '../../functions/standard-values';
import { PiPolynomial } from '../../numbers/pi-polynomial';

function createAxisValueStep(
  { trigFunction, reduction, reducedAngle }: PointContext,
  baseValue: DisplayNumber,
): Step {
  const { fn } = trigFunction;
  const coordinates = {
    cos: getPrimaryForm(computeBaseValue(trigFunction, 'cos', reduction)),
    sin: getPrimaryForm(computeBaseValue(trigFunction, 'sin', reduction)),
  };
  const point = buildTuple(buildCall('cos', reducedAngle.label), buildCall('sin', reducedAngle.label));
  const quotient = buildQuotient(fn, (name) => coordinates[name]);
  return {
    ruleId: 'readAxisValue',
    rule: buildQuotientRule(fn),
    lines: [
      buildEquation(point, buildTuple(coordinates.cos, coordinates.sin)),
      buildIntermediateDerivation(buildCall(fn, reducedAngle.label), quotient, baseValue),
    ],
  };
}

/** Lists the forms of 1/`value` that precede its simplest form: 1/(√3/2), then 2/√3. */
function listReciprocalForms(value: Expression): Expression[] {
  if (hasSamePlainText(value, SYMBOLS.one)) return [];
  const reciprocal = buildFraction(SYMBOLS.one, value);
  if (value.kind !== 'fraction' || value.numerator.kind !== 'radical') return [reciprocal];
  return [reciprocal, buildFraction(value.denominator, value.numerator)];
}

/** Derives fn at the reference angle, which is |baseValue|. */
function createReferenceValueStep(
  { trigFunction, reduction, referenceAngle }: PointContext,
  baseValue: DisplayNumber,
): Step {
  const { fn, angleUnit } = trigFunction;
  const { standardDegrees } = reduction;
  const { reciprocalOf } = FUNCTION_TABLE[fn];
  const call = buildCall(fn, referenceAngle.label);
  const value = buildMagnitude(baseValue);
  if (standardDegrees === null) {
    const quotient = reciprocalOf && buildQuotient(fn, (name) => buildCall(name, referenceAngle.label));
    return {
      ruleId: 'approximateValue',
      rule: reciprocalOf && buildQuotientRule(fn),
      lines: [buildDerivation(call, quotient, [{ operator: '≈', operand: value }])],
    };
  }
  if (reciprocalOf) {
    const reciprocal = buildMagnitude(computeBaseValue(trigFunction, reciprocalOf, reduction));
    return {
      ruleId: 'readReciprocalValue',
      rule: buildEquation(
        buildCall(fn, SYMBOLS.theta),
        buildFraction(SYMBOLS.one, buildCall(reciprocalOf, SYMBOLS.theta)),
      ),
      lines: [
        buildEquation(buildCall(reciprocalOf, referenceAngle.label), reciprocal),
        buildEquation(call, ...listReciprocalForms(reciprocal), buildHighlight(value)),
      ],
      textValues: { fn: reciprocalOf },
      noteIds: getStandardValue(fn, standardDegrees)?.radicand === 1 ? [] : ['rationalDenominator'],
    };
  }
  const callInDegrees = buildCall(fn, buildDegrees(buildInteger(getReferenceDegrees(standardDegrees))));
  return {
    ruleId: 'readStandardValue',
    rule: angleUnit === 'radians' ? buildEquation(call, callInDegrees) : null,
    lines: [buildExactDerivation(call, null, value)],
  };
}

/** Derives `baseValue`, which is fn(θ). If a is 1 and d is 0, the step ends with the value of f. */
export function createBaseValueStep(context: PointContext, baseValue: DisplayNumber): Step {
  const { trigFunction, result, reduction, angle, referenceAngle } = context;
  const { fn, a, d } = trigFunction;
  const isOnAxis = reduction.quadrant === null;
  const step = isOnAxis
    ? createAxisValueStep(context, baseValue)
    : createReferenceValueStep(context, baseValue);

  const negatedCall =
    !isOnAxis && baseValue.value < 0 ? buildNegation(buildCall(fn, referenceAngle.label)) : null;
  if (d.isZero() && a.equals(PiPolynomial.ONE)) {
    step.lines.push(buildValueDerivation(result.call, negatedCall, baseValue));
  } else if (negatedCall) {
    step.lines.push(buildIntermediateDerivation(buildCall(fn, angle.label), negatedCall, baseValue));
  }
  return step;
}

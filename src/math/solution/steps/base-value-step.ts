import { buildExactDerivation, buildIntermediateDerivation, buildValueDerivation } from './derivation';
import type { PointContext } from './point-context';
import type { Step } from './step';
import {
  buildAbsolute,
  buildCall,
  buildDegrees,
  buildEquation,
  buildFraction,
  buildHighlight,
  buildInteger,
  buildNegation,
  buildPower,
  buildRelation,
  buildRelationChain,
  buildTuple,
} from '../../expression/builders';
import { type DisplayNumber, getPrimaryForm } from '../../expression/display-number';
import type { Expression } from '../../expression/expression';
import { removeLeadingMinus } from '../../expression/parentheses';
import { SYMBOLS } from '../../expression/symbols';
import { type AngleReduction, reduceAngle } from '../../functions/angle-reduction';
import { computeValueAtAngle, POLE_TOLERANCE_EXPONENT } from '../../functions/evaluate-function';
import {
  FUNCTION_TABLE,
  type FunctionName,
  getDenominatorFunction,
  type TriangleSide,
} from '../../functions/function-table';
import { getReferenceDegrees, getStandardValue } from '../../functions/standard-values';
import { createBaseFunction, type TrigFunction } from '../../functions/trig-function';
import { PiPolynomial } from '../../numbers/pi-polynomial';

function computeBaseValue(
  { angleUnit }: TrigFunction,
  fn: FunctionName,
  reduction: AngleReduction,
): DisplayNumber {
  return computeValueAtAngle(createBaseFunction(fn, angleUnit), reduction);
}

/** Builds fn as a quotient of sine, cosine and 1, or returns null for sin and cos themselves. */
function buildQuotient(
  fn: FunctionName,
  buildCoordinate: (name: 'sin' | 'cos') => Expression,
): Expression | null {
  const { numerator, denominator } = FUNCTION_TABLE[fn];
  if (denominator === 'radius') return null;
  const sides: Record<TriangleSide, Expression> = {
    sine: buildCoordinate('sin'),
    cosine: buildCoordinate('cos'),
    radius: SYMBOLS.one,
  };
  return { kind: 'fraction', numerator: sides[numerator], denominator: sides[denominator] };
}

function buildQuotientRule(fn: FunctionName): Expression | null {
  const quotient = buildQuotient(fn, (name) => buildCall(name, SYMBOLS.theta));
  return quotient && buildEquation(buildCall(fn, SYMBOLS.theta), quotient);
}

export function createPoleStep(
  { trigFunction, reduction, reducedAngle }: PointContext,
  isExact: boolean,
): Step {
  const denominatorFn = getDenominatorFunction(trigFunction.fn);
  const denominator = buildCall(denominatorFn, reducedAngle.label);
  const rule = buildQuotientRule(trigFunction.fn);
  if (isExact) {
    const lines = [buildExactDerivation(denominator, null, SYMBOLS.zero)];
    return { ruleId: 'detectPole', rule, lines, textValues: { fn: denominatorFn } };
  }
  const magnitude = computeBaseValue(
    trigFunction,
    denominatorFn,
    reduceAngle(reduction.referenceAngle, trigFunction.angleUnit),
  );
  const bound = buildRelationChain(buildAbsolute(denominator), [
    { operator: '≈', operand: buildHighlight(magnitude.decimal) },
    { operator: '≤', operand: buildPower(buildInteger(10), POLE_TOLERANCE_EXPONENT) },
  ]);
  return { ruleId: 'detectNearPole', rule, lines: [bound] };
}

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

function buildMagnitude(value: DisplayNumber): Expression {
  const expression = getPrimaryForm(value);
  return removeLeadingMinus(expression) ?? expression;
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
    return {
      ruleId: 'approximateValue',
      rule: reciprocalOf && buildQuotientRule(fn),
      lines: [buildRelation(call, '≈', buildHighlight(value))],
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
        buildExactDerivation(call, buildFraction(SYMBOLS.one, reciprocal), value),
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

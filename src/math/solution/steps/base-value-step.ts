import {
  buildAbsolute,
  buildCall,
  buildEquation,
  buildFraction,
  buildHighlight,
  buildInteger,
  buildNegation,
  buildPower,
  buildRelationChain,
  buildTuple,
} from '../../expression/builders';
import { type DisplayNumber, getPrimaryForm } from '../../expression/display-number';
import type { Expression } from '../../expression/expression';
import { buildAngle } from '../../expression/number-builders';
import { SYMBOLS } from '../../expression/symbols';
import { type AngleReduction, reduceAngle } from '../../functions/angle-reduction';
import { computeValueAtAngle, POLE_TOLERANCE_EXPONENT } from '../../functions/evaluate-function';
import {
  FUNCTION_TABLE,
  type FunctionName,
  getDenominatorFunction,
  type TriangleSide,
} from '../../functions/function-table';
import { getStandardValue } from '../../functions/standard-values';
import { createBaseFunction, type TrigFunction } from '../../functions/trig-function';
import { PiPolynomial } from '../../numbers/pi-polynomial';
import type { PointResult } from '../solution';
import type { SolutionContext } from '../solution-context';
import { buildReducedAngle, buildReferenceAngle, buildStepAngle } from './angle-steps';
import { buildExactDerivation, buildIntermediateDerivation, buildValueDerivation } from './derivation';
import type { Step } from './step';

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

export function createPoleStep(context: SolutionContext, result: PointResult, isExact: boolean): Step {
  const { fn } = context.trigFunction;
  const denominatorFn = getDenominatorFunction(fn);
  const denominator = buildCall(denominatorFn, buildReducedAngle(context, result));
  const shared = { rule: buildQuotientRule(fn), textValues: { fn: denominatorFn } };
  if (isExact)
    return {
      ...shared,
      ruleId: 'detectPole',
      lines: [buildExactDerivation(denominator, null, SYMBOLS.zero)],
    };
  const reference = reduceAngle(result.evaluation.reduction.referenceAngle, context.trigFunction.angleUnit);
  const bound = buildRelationChain(buildAbsolute(denominator), [
    {
      operator: '≈',
      operand: buildHighlight(computeBaseValue(context.trigFunction, denominatorFn, reference).decimal),
    },
    { operator: '≤', operand: buildPower(buildInteger(10), POLE_TOLERANCE_EXPONENT) },
  ]);
  return { ...shared, ruleId: 'detectNearPole', lines: [bound] };
}

function createAxisValueStep(context: SolutionContext, result: PointResult, baseValue: DisplayNumber): Step {
  const { trigFunction } = context;
  const { fn } = trigFunction;
  const angle = buildReducedAngle(context, result);
  const coordinates = {
    cos: getPrimaryForm(computeBaseValue(trigFunction, 'cos', result.evaluation.reduction)),
    sin: getPrimaryForm(computeBaseValue(trigFunction, 'sin', result.evaluation.reduction)),
  };
  const point = buildTuple(buildCall('cos', angle), buildCall('sin', angle));
  const quotient = buildQuotient(fn, (name) => coordinates[name]);
  return {
    ruleId: 'readAxisValue',
    rule: buildQuotientRule(fn),
    lines: [
      buildEquation(point, buildTuple(coordinates.cos, coordinates.sin)),
      buildIntermediateDerivation(buildCall(fn, angle), quotient, baseValue),
    ],
  };
}

function createReferenceValueStep(
  { trigFunction }: SolutionContext,
  result: PointResult,
  call: Expression,
): Step {
  const { fn, angleUnit } = trigFunction;
  const { reciprocalOf } = FUNCTION_TABLE[fn];
  const reference = reduceAngle(result.evaluation.reduction.referenceAngle, angleUnit);
  const value = computeBaseValue(trigFunction, fn, reference);
  if (reference.standardDegrees === null) {
    return {
      ruleId: 'approximateValue',
      rule: reciprocalOf && buildQuotientRule(fn),
      lines: [buildIntermediateDerivation(call, null, value)],
    };
  }
  if (reciprocalOf) {
    const reciprocal = getPrimaryForm(computeBaseValue(trigFunction, reciprocalOf, reference));
    return {
      ruleId: 'readReciprocalValue',
      rule: buildEquation(
        buildCall(fn, SYMBOLS.theta),
        buildFraction(SYMBOLS.one, buildCall(reciprocalOf, SYMBOLS.theta)),
      ),
      lines: [
        buildEquation(buildCall(reciprocalOf, buildAngle(reference.angle, angleUnit)), reciprocal),
        buildIntermediateDerivation(call, buildFraction(SYMBOLS.one, reciprocal), value),
      ],
      textValues: { fn: reciprocalOf },
      noteIds: getStandardValue(fn, reference.standardDegrees)?.radicand === 1 ? [] : ['rationalDenominator'],
    };
  }
  const callInDegrees = buildCall(
    fn,
    buildAngle(PiPolynomial.fromRatio(reference.standardDegrees), 'degrees'),
  );
  return {
    ruleId: 'readStandardValue',
    rule: angleUnit === 'radians' ? buildEquation(call, callInDegrees) : null,
    lines: [buildIntermediateDerivation(call, null, value)],
  };
}

/** Derives `baseValue`, which is fn(θ). If a is 1 and d is 0, the step ends with the value of f. */
export function createBaseValueStep(
  context: SolutionContext,
  result: PointResult,
  baseValue: DisplayNumber,
): Step {
  const { fn, a, d } = context.trigFunction;
  const { angle, quadrant } = result.evaluation.reduction;
  const referenceCall = buildCall(fn, buildReferenceAngle(context, result));
  const step =
    quadrant === null
      ? createAxisValueStep(context, result, baseValue)
      : createReferenceValueStep(context, result, referenceCall);

  const negatedCall = quadrant !== null && baseValue.value < 0 ? buildNegation(referenceCall) : null;
  if (d.isZero() && a.equals(PiPolynomial.ONE)) {
    step.lines.push(buildValueDerivation(result.call, negatedCall, baseValue));
  } else if (negatedCall) {
    step.lines.push(
      buildIntermediateDerivation(
        buildCall(fn, buildStepAngle(context, result, angle)),
        negatedCall,
        baseValue,
      ),
    );
  }
  return step;
}

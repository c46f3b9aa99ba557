import {
  buildAbsolute,
  buildCall,
  buildEquation,
  buildHighlight,
  buildInteger,
  buildMultiple,
  buildNegation,
  buildFraction,
  buildRelation,
  buildSum,
} from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { buildAngle, buildExact } from '../../expression/number-builders';
import { SYMBOLS } from '../../expression/symbols';
import { buildOutputAtAngle } from '../../functions/function-expression';
import { FUNCTION_TABLE } from '../../functions/function-table';
import { buildInverseCall } from '../../functions/inverse-angle';
import { QUADRANT_TABLE } from '../../functions/quadrants';
import { convertDegrees } from '../../numbers/angle-unit';
import type { Position } from '../../numbers/position';
import { buildSpacingTerm, createDisplayPosition } from '../display-family';
import type { SolvedFamily } from '../periodic-family';
import type { SolutionContext } from '../solution-context';
import { getZeroTarget, type QuadrantFamily } from '../zeros';
import { buildExactDerivation, buildValueDerivation } from './derivation';
import { deriveFamily } from './family-derivation';
import type { Step } from './step';

function buildTarget({ trigFunction }: SolutionContext): Expression {
  return buildExact(getZeroTarget(trigFunction));
}

function createUnshiftedStep(context: SolutionContext, family: SolvedFamily): Step {
  const { fn } = context.trigFunction;
  const { rule, lines, noteIds } = deriveFamily(context, family);
  const condition = buildEquation(buildCall(fn, context.argument), SYMBOLS.zero);
  return { ruleId: 'findZeros', rule, lines: [condition, ...lines], textValues: { fn }, noteIds };
}

function createIsolationStep(context: SolutionContext): Step | null {
  const { trigFunction, printed, argument } = context;
  const { fn, d } = trigFunction;
  if (d.isZero()) return null;
  return {
    ruleId: 'isolateFunction',
    rule: buildEquation(buildCall(fn, SYMBOLS.theta), buildNegation(buildFraction(SYMBOLS.d, SYMBOLS.a))),
    lines: [
      buildEquation(buildOutputAtAngle(printed, argument), SYMBOLS.zero),
      buildExactDerivation(buildCall(fn, argument), null, buildTarget(context)),
    ],
    textValues: { fn },
  };
}

function createExclusionStep(context: SolutionContext): Step {
  const { fn } = context.trigFunction;
  const isBounded = FUNCTION_TABLE[fn].range === 'bounded';
  const target = buildTarget(context);
  return {
    ruleId: isBounded ? 'excludeBoundedZeros' : 'excludeSplitZeros',
    rule: buildRelation(buildAbsolute(buildCall(fn, SYMBOLS.theta)), isBounded ? '≤' : '≥', SYMBOLS.one),
    lines: [buildRelation(buildCall(fn, context.argument), '≠', buildHighlight(target))],
    textValues: { fn, formula: target },
  };
}

function createReferenceAngleStep({ trigFunction }: SolutionContext, referenceAngle: Position): Step {
  const { fn, angleUnit } = trigFunction;
  const { reciprocalOf } = FUNCTION_TABLE[fn];
  const magnitude = getZeroTarget(trigFunction).abs();
  const call = buildCall(fn, SYMBOLS.alpha);
  return {
    ruleId: 'findZeroReferenceAngle',
    rule:
      reciprocalOf && buildEquation(buildCall(reciprocalOf, SYMBOLS.alpha), buildFraction(SYMBOLS.one, call)),
    lines: [
      buildEquation(call, buildExact(magnitude)),
      buildValueDerivation(
        SYMBOLS.alpha,
        buildInverseCall(fn, magnitude),
        createDisplayPosition(referenceAngle, angleUnit),
      ),
    ],
    textValues: { fn },
  };
}

function createQuadrantStep(context: SolutionContext, family: QuadrantFamily): Step {
  const { fn, angleUnit } = context.trigFunction;
  const { axisDegrees, direction } = QUADRANT_TABLE[family.quadrant];
  const angles = buildSum(
    buildAngle(convertDegrees(axisDegrees, angleUnit), angleUnit),
    buildMultiple(buildInteger(direction), SYMBOLS.alpha),
    buildSpacingTerm(family.angles.spacing, angleUnit),
  );
  return {
    ...deriveFamily(context, family),
    ruleId: 'findQuadrantZeros',
    rule: buildEquation(SYMBOLS.theta, angles),
    textValues: { fn, quadrant: family.quadrant, formula: buildTarget(context) },
  };
}

/** Lists the steps that solve f(x) = 0. A step that would change nothing is null. */
export function listZeroSteps(context: SolutionContext): (Step | null)[] {
  const { zeros } = context.analysis;
  switch (zeros.kind) {
    case 'unshifted':
      return [createUnshiftedStep(context, zeros.families[0])];
    case 'none':
      return [createIsolationStep(context), createExclusionStep(context)];
    case 'touching': {
      const textValues = { fn: context.trigFunction.fn, formula: buildTarget(context) };
      return [
        createIsolationStep(context),
        { ruleId: 'findTouchingZeros', textValues, ...deriveFamily(context, zeros.families[0]) },
      ];
    }
    case 'quadrants':
      return [
        createIsolationStep(context),
        createReferenceAngleStep(context, zeros.referenceAngle),
        ...zeros.families.map((family) => createQuadrantStep(context, family)),
      ];
  }
}

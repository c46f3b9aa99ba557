import { buildValueDerivation } from './derivation';
import { deriveFamily } from './family-derivation';
import type { Step } from './step';
import {
  buildAbsolute,
  buildCall,
  buildEquation,
  buildFraction,
  buildHighlight,
  buildInteger,
  buildMultiple,
  buildNegation,
  buildRelation,
  buildSum,
} from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { buildExact, buildStandardAngle } from '../../expression/number-builders';
import { SYMBOLS } from '../../expression/symbols';
import type { Quadrant } from '../../functions/angle-reduction';
import { buildOutput } from '../../functions/function-expression';
import { FUNCTION_TABLE } from '../../functions/function-table';
import { buildInverseCall, getInverseArgument } from '../../functions/inverse-angle';
import { QUADRANT_TABLE } from '../../functions/quadrants';
import type { AngleUnit } from '../../numbers/angle-unit';
import { PiPolynomial } from '../../numbers/pi-polynomial';
import type { Position } from '../../numbers/position';
import { buildPosition, buildSpacingTerm, createDisplayPosition } from '../display-family';
import type { SolvedFamily } from '../periodic-family';
import type { SolutionContext } from '../solution-context';
import { getZeroTarget, type QuadrantFamily } from '../zeros';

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
  const { fn, a, d, notations } = trigFunction;
  if (d.isZero()) return null;
  const call = buildCall(fn, argument);
  const lines = [buildEquation(buildOutput(printed, call), SYMBOLS.zero)];
  if (!a.equals(PiPolynomial.ONE)) {
    lines.push(buildEquation(buildMultiple(printed.a, call), buildExact(d.negate(), notations.d)));
  }
  lines.push(buildEquation(call, buildHighlight(buildTarget(context))));
  return {
    ruleId: 'isolateFunction',
    rule: buildEquation(buildCall(fn, SYMBOLS.theta), buildNegation(buildFraction(SYMBOLS.d, SYMBOLS.a))),
    lines,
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

function createZeroReferenceAngleStep({ trigFunction }: SolutionContext, referenceAngle: Position): Step {
  const { fn, angleUnit } = trigFunction;
  const { reciprocalOf } = FUNCTION_TABLE[fn];
  const magnitude = getZeroTarget(trigFunction).abs();
  const call = buildCall(fn, SYMBOLS.alpha);
  const reciprocalCall = reciprocalOf && buildCall(reciprocalOf, SYMBOLS.alpha);
  const angle = createDisplayPosition(referenceAngle, angleUnit);

  const lines = [buildEquation(call, buildExact(magnitude))];
  if (reciprocalCall)
    lines.push(buildEquation(reciprocalCall, buildExact(getInverseArgument(fn, magnitude))));
  lines.push(buildValueDerivation(SYMBOLS.alpha, buildInverseCall(fn, magnitude), angle));
  return {
    ruleId: 'findZeroReferenceAngle',
    rule: reciprocalCall && buildEquation(reciprocalCall, buildFraction(SYMBOLS.one, call)),
    lines,
    textValues: { fn },
  };
}

/** Builds the angle in `quadrant` that has `referenceAngle`, such as π − α. */
function buildQuadrantAngle(
  quadrant: Quadrant,
  referenceAngle: Expression,
  angleUnit: AngleUnit,
): Expression {
  const { axisDegrees, direction } = QUADRANT_TABLE[quadrant];
  return buildSum(
    buildStandardAngle(axisDegrees, angleUnit),
    buildMultiple(buildInteger(direction), referenceAngle),
  );
}

function createQuadrantStep(
  context: SolutionContext,
  family: QuadrantFamily,
  referenceAngle: Position,
): Step {
  const { fn, angleUnit } = context.trigFunction;
  const { quadrant, angles } = family;
  const angle = buildQuadrantAngle(quadrant, SYMBOLS.alpha, angleUnit);
  const { lines, noteIds } = deriveFamily(context, family);
  // In quadrant I the angle is α itself, and an inverse call does not combine with the axis angle.
  if (quadrant !== 1 && !referenceAngle.inverseTerm) {
    const substitution = buildQuadrantAngle(quadrant, buildPosition(referenceAngle, angleUnit), angleUnit);
    lines.unshift(buildEquation(angle, substitution, buildPosition(angles.offset, angleUnit)));
  }
  return {
    ruleId: 'findQuadrantZeros',
    rule: buildEquation(SYMBOLS.theta, buildSum(angle, buildSpacingTerm(angles.spacing, angleUnit))),
    lines,
    textValues: { fn, quadrant, formula: buildTarget(context) },
    noteIds,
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
        createZeroReferenceAngleStep(context, zeros.referenceAngle),
        ...zeros.families.map((family) => createQuadrantStep(context, family, zeros.referenceAngle)),
      ];
  }
}

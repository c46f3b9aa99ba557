import type { ParityExclusion, Proof, ProofLine } from './proof';
import {
  buildCall,
  buildEquation,
  buildHighlight,
  buildMultiple,
  buildNegation,
  buildSum,
  buildTuple,
} from '../../expression/builders';
import { getPrimaryForm } from '../../expression/display-number';
import type { Expression } from '../../expression/expression';
import { hasSamePlainText } from '../../expression/format-plain-text';
import { buildAngle, buildExact } from '../../expression/number-builders';
import { removeLeadingMinus } from '../../expression/parentheses';
import { SYMBOLS } from '../../expression/symbols';
import {
  buildArgument,
  buildOutputAtAngle,
  F_OF_X,
  type PrintedFunction,
} from '../../functions/function-expression';
import { FUNCTION_TABLE } from '../../functions/function-table';
import { getPhaseAngle, getPhaseShift } from '../../functions/trig-function';
import { PiPolynomial } from '../../numbers/pi-polynomial';
import { createDisplayX } from '../display-coordinates';
import { findShiftIdentity, type ShiftIdentity } from '../parity';
import type { SolutionContext } from '../solution-context';

const NEGATIVE_X = buildNegation(SYMBOLS.x);

function invertSign(expression: Expression): Expression {
  return removeLeadingMinus(expression) ?? buildNegation(expression);
}

function negateFactor(printed: PrintedFunction): PrintedFunction {
  return { ...printed, a: invertSign(printed.a) };
}

/** Builds the negative of the angle with the sign distributed: −b·x − c or b·(−x − c). */
function buildOppositeArgument(printed: PrintedFunction): Expression {
  const c = invertSign(printed.c);
  if (printed.shiftForm === 'factored') return buildArgument({ ...printed, c }, NEGATIVE_X);
  return buildArgument({ ...printed, b: invertSign(printed.b), c }, SYMBOLS.x);
}

/** Lists the lines that follow a·fn(oppositeAngle) + d, where `oppositeAngle` equals −`angle`. */
function listParityLines(
  printed: PrintedFunction,
  oppositeAngle: Expression,
  angle: Expression,
): ProofLine[] {
  const isEven = FUNCTION_TABLE[printed.fn].parity === 'even';
  const negatedAngle = buildNegation(angle);
  const parityLine: ProofLine = {
    expression: buildOutputAtAngle(isEven ? printed : negateFactor(printed), angle),
    reasonId: isEven ? 'evenFunction' : 'oddFunction',
    textValues: { fn: printed.fn },
  };
  if (hasSamePlainText(oppositeAngle, negatedAngle)) return [parityLine];
  return [{ expression: buildOutputAtAngle(printed, negatedAngle), reasonId: 'factorOutMinus' }, parityLine];
}

function createConclusionLine(expression: Expression): ProofLine {
  return { expression: buildHighlight(expression), reasonId: 'definition' };
}

/** Lists the lines that remove the phase angle by `identity`, apply the parity and restore the phase angle. */
function listShiftedParityLines(context: SolutionContext, identity: ShiftIdentity): ProofLine[] {
  const { trigFunction, printed, argument, quantities } = context;
  const phaseAngle = buildAngle(getPhaseAngle(trigFunction), trigFunction.angleUnit);
  const unshifted = { ...(identity.isNegated ? negateFactor(printed) : printed), fn: identity.fn };
  const unshiftedCall = buildCall(identity.fn, SYMBOLS.theta);
  const formula = buildEquation(
    buildCall(printed.fn, buildSum(SYMBOLS.theta, phaseAngle)),
    identity.isNegated ? buildNegation(unshiftedCall) : unshiftedCall,
  );
  const negativeAngle = buildMultiple(printed.b, NEGATIVE_X);
  const restored = quantities.parity === 'even' ? printed : negateFactor(printed);

  const lines: ProofLine[] = [
    {
      expression: buildOutputAtAngle(unshifted, negativeAngle),
      reasonId: 'shiftIdentity',
      textValues: { formula },
    },
    ...listParityLines(unshifted, negativeAngle, buildMultiple(printed.b, SYMBOLS.x)),
    {
      expression: buildOutputAtAngle(restored, argument),
      reasonId: 'shiftIdentity',
      textValues: { formula },
    },
  ];
  if (printed.shiftForm === 'expanded' || trigFunction.b.equals(PiPolynomial.ONE)) return lines;
  const expanded = buildOutputAtAngle(printed, buildSum(negativeAngle, phaseAngle));
  return [{ expression: expanded, reasonId: 'multiplyOut' }, ...lines];
}

/** Proves f(−x) = ±f(x). */
function proveParity(context: SolutionContext, parity: 'even' | 'odd'): Proof {
  const { trigFunction, printed, argument } = context;
  const identity = trigFunction.c.isZero() ? null : findShiftIdentity(trigFunction);
  const oppositeArgument = buildArgument(printed, NEGATIVE_X);
  const parityLines = identity
    ? listShiftedParityLines(context, identity)
    : listParityLines(printed, oppositeArgument, argument);
  return {
    claimId: parity,
    left: buildCall('f', NEGATIVE_X),
    lines: [
      {
        expression: buildOutputAtAngle(printed, oppositeArgument),
        reasonId: 'substitute',
        textValues: { formula: NEGATIVE_X },
      },
      ...parityLines,
      createConclusionLine(parity === 'even' ? F_OF_X : buildNegation(F_OF_X)),
    ],
  };
}

function createParityExclusion({ trigFunction, printed }: SolutionContext): ParityExclusion {
  if (findShiftIdentity(trigFunction))
    return { causeId: 'verticalShift', textValues: { formula: printed.d } };
  const phaseAngle = getPrimaryForm(createDisplayX(trigFunction, getPhaseAngle(trigFunction)));
  return { causeId: 'phaseAngle', textValues: { fn: trigFunction.fn, formula: phaseAngle } };
}

/** With h the phase shift, proves f(2h − x) = f(x) for an even fn and f(2h − x) = 2d − f(x) for an odd fn. */
function proveShiftedSymmetry(context: SolutionContext): Proof {
  const { trigFunction, printed, argument } = context;
  const { fn, d, notations } = trigFunction;
  const phaseShift = getPhaseShift(trigFunction);
  const centerX = getPrimaryForm(createDisplayX(trigFunction, phaseShift));
  const reflectedX = buildSum(getPrimaryForm(createDisplayX(trigFunction, phaseShift.scale(2))), NEGATIVE_X);
  const reflectedArgument = buildArgument(printed, reflectedX);
  const oppositeArgument = phaseShift.isZero() ? reflectedArgument : buildOppositeArgument(printed);
  const left = buildCall('f', reflectedX);
  const parityExclusion = createParityExclusion(context);

  const lines: ProofLine[] = [
    { expression: buildOutputAtAngle(printed, reflectedArgument), reasonId: 'substituteReflection' },
  ];
  if (!phaseShift.isZero()) {
    lines.push({ expression: buildOutputAtAngle(printed, oppositeArgument), reasonId: 'simplify' });
  }
  lines.push(...listParityLines(printed, oppositeArgument, argument));
  if (FUNCTION_TABLE[fn].parity === 'even') {
    lines.push(createConclusionLine(F_OF_X));
    const axis = buildEquation(SYMBOLS.x, centerX);
    return { claimId: 'axisSymmetric', textValues: { formula: axis }, parityExclusion, left, lines };
  }

  const doubledShift = buildExact(d.scale(2), notations.d);
  if (!d.isZero()) {
    const difference = buildSum(doubledShift, buildNegation(buildOutputAtAngle(printed, argument)));
    lines.push({ expression: difference, reasonId: 'regroup' });
  }
  lines.push(createConclusionLine(buildSum(doubledShift, buildNegation(F_OF_X))));
  const center = buildTuple(centerX, printed.d);
  return { claimId: 'pointSymmetric', textValues: { formula: center }, parityExclusion, left, lines };
}

export function proveSymmetry(context: SolutionContext): Proof {
  const { parity } = context.quantities;
  return parity === 'neither' ? proveShiftedSymmetry(context) : proveParity(context, parity);
}

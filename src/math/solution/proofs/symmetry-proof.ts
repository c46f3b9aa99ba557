import {
  buildCall,
  buildEquation,
  buildHighlight,
  buildMultiple,
  buildNegation,
  buildSum,
  buildTuple,
} from '../../expression/builders';
import type { Expression } from '../../expression/expression';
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
import { findShiftIdentity, type ShiftIdentity } from '../parity';
import type { SolutionContext } from '../solution-context';
import type { Proof, ProofLine } from './proof';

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

function createSubstitutionLine(printed: PrintedFunction, x: Expression): ProofLine {
  return {
    expression: buildOutputAtAngle(printed, buildArgument(printed, x)),
    reasonId: 'substitute',
    textValues: { formula: x },
  };
}

/** Creates the line that follows a·fn(−angle) + d. */
function createParityLine(printed: PrintedFunction, angle: Expression): ProofLine {
  const isEven = FUNCTION_TABLE[printed.fn].parity === 'even';
  return {
    expression: buildOutputAtAngle(isEven ? printed : negateFactor(printed), angle),
    reasonId: isEven ? 'evenFunction' : 'oddFunction',
    textValues: { fn: printed.fn },
  };
}

function createConclusionLine(expression: Expression): ProofLine {
  return { expression: buildHighlight(expression), reasonId: 'proved' };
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
    createParityLine(unshifted, buildMultiple(printed.b, SYMBOLS.x)),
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
  return {
    claimId: parity,
    left: buildCall('f', NEGATIVE_X),
    lines: [
      createSubstitutionLine(printed, NEGATIVE_X),
      ...(identity ? listShiftedParityLines(context, identity) : [createParityLine(printed, argument)]),
      createConclusionLine(parity === 'even' ? F_OF_X : buildNegation(F_OF_X)),
    ],
  };
}

/** With h the phase shift, proves f(2h − x) = f(x) for an even fn and f(2h − x) = 2d − f(x) for an odd fn. */
function proveShiftedSymmetry({ trigFunction, printed, argument }: SolutionContext): Proof {
  const { fn, d, angleUnit, notations } = trigFunction;
  const phaseShift = getPhaseShift(trigFunction);
  const centerX = buildAngle(phaseShift, angleUnit, notations.c);
  const reflectedX = buildSum(buildAngle(phaseShift.scale(2), angleUnit, notations.c), NEGATIVE_X);
  const left = buildCall('f', reflectedX);

  const lines = [createSubstitutionLine(printed, reflectedX)];
  if (!phaseShift.isZero()) {
    lines.push(
      { expression: buildOutputAtAngle(printed, buildOppositeArgument(printed)), reasonId: 'simplify' },
      { expression: buildOutputAtAngle(printed, buildNegation(argument)), reasonId: 'factorOutMinus' },
    );
  }
  lines.push(createParityLine(printed, argument));
  if (FUNCTION_TABLE[fn].parity === 'even') {
    lines.push(createConclusionLine(F_OF_X));
    return {
      claimId: 'axisSymmetric',
      textValues: { formula: buildEquation(SYMBOLS.x, centerX) },
      left,
      lines,
    };
  }

  const doubledShift = buildExact(d.scale(2), notations.d);
  if (!d.isZero()) {
    const difference = buildSum(doubledShift, buildNegation(buildOutputAtAngle(printed, argument)));
    lines.push({ expression: difference, reasonId: 'regroup' });
  }
  lines.push(createConclusionLine(buildSum(doubledShift, buildNegation(F_OF_X))));
  return { claimId: 'pointSymmetric', textValues: { formula: buildTuple(centerX, printed.d) }, left, lines };
}

export function proveSymmetry(context: SolutionContext): Proof {
  const { parity } = context.quantities;
  return parity === 'neither' ? proveShiftedSymmetry(context) : proveParity(context, parity);
}

import { buildValueDerivation } from './derivation';
import type { Step } from './step';
import { buildAbsolute, buildEquation, buildFraction, buildNegation } from '../../expression/builders';
import { buildMagnitude } from '../../expression/display-number';
import type { Expression } from '../../expression/expression';
import { buildStandardAngle } from '../../expression/number-builders';
import { SYMBOLS } from '../../expression/symbols';
import { FUNCTION_TABLE } from '../../functions/function-table';
import { getPhaseShift } from '../../functions/trig-function';
import { createDisplayX } from '../display-coordinates';
import type { SolutionContext } from '../solution-context';

export function createPeriodStep({ trigFunction, printed, quantities }: SolutionContext): Step {
  const basePeriod = buildStandardAngle(
    FUNCTION_TABLE[trigFunction.fn].periodDegrees,
    trigFunction.angleUnit,
  );
  return {
    ruleId: 'findPeriod',
    rule: buildEquation(SYMBOLS.period, buildFraction(basePeriod, buildAbsolute(SYMBOLS.b))),
    lines: [
      buildValueDerivation(
        SYMBOLS.period,
        buildFraction(basePeriod, buildAbsolute(printed.b)),
        quantities.period,
      ),
    ],
    textValues: { fn: trigFunction.fn, formula: basePeriod },
  };
}

export function createAmplitudeStep({ printed, quantities }: SolutionContext): Step {
  const { kind, value } = quantities.amplitude;
  return {
    ruleId: kind === 'amplitude' ? 'findAmplitude' : 'findStretchFactor',
    rule: null,
    lines: [buildValueDerivation(buildAbsolute(SYMBOLS.a), buildAbsolute(printed.a), value)],
    textValues: { fn: printed.fn },
  };
}

export function createMidlineStep({ quantities }: SolutionContext): Step | null {
  if (!quantities.shifts) return null;
  return {
    ruleId: 'findMidline',
    rule: buildEquation(SYMBOLS.y, SYMBOLS.d),
    lines: [buildValueDerivation(SYMBOLS.y, null, quantities.shifts.midline)],
  };
}

export function createPhaseShiftStep({ trigFunction, printed }: SolutionContext): Step | null {
  const phaseShift = getPhaseShift(trigFunction);
  if (phaseShift.isZero()) return null;

  function buildShift(b: Expression, c: Expression): Expression {
    return buildNegation(trigFunction.shiftForm === 'factored' ? c : buildFraction(c, b));
  }

  const value = createDisplayX(trigFunction, phaseShift);
  return {
    ruleId: phaseShift.getSign() < 0 ? 'findPhaseShiftLeft' : 'findPhaseShiftRight',
    rule: buildEquation(SYMBOLS.h, buildShift(SYMBOLS.b, SYMBOLS.c)),
    lines: [buildValueDerivation(SYMBOLS.h, buildShift(printed.b, printed.c), value)],
    textValues: { formula: buildMagnitude(value) },
  };
}

import {
  buildAbsolute,
  buildEquation,
  buildFraction,
  buildInteger,
  buildNegation,
} from '../../expression/builders';
import { createDisplayNumber, getPrimaryForm } from '../../expression/display-number';
import type { Expression } from '../../expression/expression';
import { buildAngle } from '../../expression/number-builders';
import { SYMBOLS } from '../../expression/symbols';
import { getBasePeriod, getPeriod, getPhaseShift } from '../../functions/trig-function';
import type { SolutionContext } from '../solution-context';
import { buildExactDerivation, buildValueDerivation } from './derivation';
import type { Step } from './step';

export function createPeriodStep({ trigFunction, printed, quantities }: SolutionContext): Step {
  const basePeriod = buildAngle(getBasePeriod(trigFunction), trigFunction.angleUnit);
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

  const value = createDisplayNumber(phaseShift, trigFunction.angleUnit);
  return {
    ruleId: phaseShift.getSign() < 0 ? 'findPhaseShiftLeft' : 'findPhaseShiftRight',
    rule: buildEquation(SYMBOLS.h, buildShift(SYMBOLS.b, SYMBOLS.c)),
    lines: [buildValueDerivation(SYMBOLS.h, buildShift(printed.b, printed.c), value)],
    textValues: { formula: buildAngle(phaseShift.abs(), trigFunction.angleUnit) },
  };
}

export function createKeyPointStep({ trigFunction, quantities }: SolutionContext): Step {
  const { angleUnit } = trigFunction;
  const four = buildInteger(4);
  const quarterPeriod = buildAngle(getPeriod(trigFunction).scale(1, 4), angleUnit);
  const substitution = buildFraction(getPrimaryForm(quantities.period), four);
  return {
    ruleId: 'findKeyPoints',
    rule: null,
    lines: [buildExactDerivation(buildFraction(SYMBOLS.period, four), substitution, quarterPeriod)],
    textValues: { formula: buildEquation(SYMBOLS.x, buildAngle(getPhaseShift(trigFunction), angleUnit)) },
  };
}

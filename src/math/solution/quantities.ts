import { createDisplayX, createDisplayY } from './display-coordinates';
import { createDisplayFamily } from './display-family';
import { createDisplaySet } from './display-set';
import type { SolvedExtremum } from './extrema';
import type { FunctionAnalysis } from './function-analysis';
import { getParity } from './parity';
import type { DisplaySet, Extremum, Quantities, Shifts, Zeros } from './solution';
import type { SolvedZeros } from './zeros';
import { buildInterval, buildNegation, buildUnion } from '../expression/builders';
import { createDisplayNumber, type DisplayNumber } from '../expression/display-number';
import type { Expression } from '../expression/expression';
import { SYMBOLS } from '../expression/symbols';
import { FUNCTION_TABLE } from '../functions/function-table';
import { getPeriod, getPhaseShift, hasShift, type TrigFunction } from '../functions/trig-function';
import type { Sign } from '../numbers/pi-polynomial';
import { comparePositions } from '../numbers/position';

const SHIFT_DIRECTIONS: Record<Sign, Shifts['phaseShift']['direction']> = {
  '-1': 'left',
  0: 'none',
  1: 'right',
};

function createExtremum(
  trigFunction: TrigFunction,
  { value, family }: SolvedExtremum,
  period: DisplayNumber,
): Extremum {
  const { fn, angleUnit } = trigFunction;
  return {
    value: createDisplayY(trigFunction, value),
    isLocal: FUNCTION_TABLE[fn].range === 'split',
    family: createDisplayFamily(family.normalized, angleUnit, period),
  };
}

function buildSplitRange(lower: Expression, upper: Expression): Expression {
  return buildUnion(
    buildInterval(buildNegation(SYMBOLS.infinity), lower, '(]'),
    buildInterval(upper, SYMBOLS.infinity, '[)'),
  );
}

function createRange(maximum: Extremum | null, minimum: Extremum | null): DisplaySet {
  if (!maximum || !minimum) return { exact: SYMBOLS.reals, decimal: null, isDecimalExact: true };
  if (maximum.isLocal) return createDisplaySet(maximum.value, minimum.value, buildSplitRange);
  return createDisplaySet(minimum.value, maximum.value, (lower, upper) => buildInterval(lower, upper, '[]'));
}

function createShifts(trigFunction: TrigFunction): Shifts {
  const phaseShift = getPhaseShift(trigFunction);
  return {
    midline: createDisplayY(trigFunction, trigFunction.d),
    phaseShift: {
      distance: createDisplayX(trigFunction, phaseShift.abs()),
      direction: SHIFT_DIRECTIONS[phaseShift.getSign()],
    },
  };
}

function createZeros({ angleUnit }: TrigFunction, zeros: SolvedZeros): Zeros {
  if (zeros.kind === 'none') return { kind: 'none', reason: zeros.reason };
  const families = zeros.families
    .map(({ normalized }) => normalized)
    .sort((left, right) => comparePositions(left.offset, right.offset));
  return {
    kind: zeros.kind === 'touching' ? 'touching' : 'crossing',
    families: families.map((family) => createDisplayFamily(family, angleUnit)),
  };
}

export function computeQuantities(trigFunction: TrigFunction, analysis: FunctionAnalysis): Quantities {
  const { fn, a, angleUnit } = trigFunction;
  const period = createDisplayNumber(getPeriod(trigFunction), angleUnit);
  const maximum = analysis.maximum && createExtremum(trigFunction, analysis.maximum, period);
  const minimum = analysis.minimum && createExtremum(trigFunction, analysis.minimum, period);
  return {
    range: createRange(maximum, minimum),
    period,
    amplitude: {
      kind: FUNCTION_TABLE[fn].range === 'bounded' ? 'amplitude' : 'stretchFactor',
      value: createDisplayY(trigFunction, a.abs()),
    },
    shifts: hasShift(trigFunction) ? createShifts(trigFunction) : null,
    maximum,
    minimum,
    zeros: createZeros(trigFunction, analysis.zeros),
    poles: analysis.poles && createDisplayFamily(analysis.poles.normalized, angleUnit),
    parity: getParity(trigFunction),
  };
}

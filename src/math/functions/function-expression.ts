import type { FunctionName } from './function-table';
import type { ParameterName, ShiftForm, TrigFunction } from './trig-function';
import {
  buildCall,
  buildEquation,
  buildHighlight,
  buildMultiple,
  buildProduct,
  buildShiftedValue,
} from '../expression/builders';
import type { Expression } from '../expression/expression';
import { buildAngle, buildExact } from '../expression/number-builders';
import { SYMBOLS } from '../expression/symbols';

/** A function whose parameters are expressions: either their values or their letters. */
export interface PrintedFunction extends Record<ParameterName, Expression> {
  fn: FunctionName;
  shiftForm: ShiftForm;
}

export const F_OF_X = buildCall('f', SYMBOLS.x);

export function createPrintedFunction(trigFunction: TrigFunction): PrintedFunction {
  const { fn, a, b, c, d, shiftForm, angleUnit, notations } = trigFunction;
  return {
    fn,
    shiftForm,
    a: buildExact(a, notations.a),
    b: buildExact(b, notations.b),
    c: buildAngle(c, angleUnit, notations.c),
    d: buildExact(d, notations.d),
  };
}

/** Builds b·x + c or b·(x + c) for the given `x`. */
export function buildArgument({ b, c, shiftForm }: PrintedFunction, x: Expression): Expression {
  return shiftForm === 'factored'
    ? buildMultiple(b, buildShiftedValue(x, c))
    : buildShiftedValue(buildMultiple(b, x), c);
}

/** Builds a·baseValue + d. */
export function buildOutput({ a, d }: PrintedFunction, baseValue: Expression): Expression {
  return buildShiftedValue(buildMultiple(a, baseValue), d);
}

/** Builds a·fn(angle) + d. */
export function buildOutputAtAngle(printed: PrintedFunction, angle: Expression): Expression {
  return buildOutput(printed, buildCall(printed.fn, angle));
}

/** Builds f(x) = a·fn(θ) + d, without d if it is 0. */
export function buildOutputRule({ fn, d }: TrigFunction): Expression {
  const scaledCall = buildProduct(SYMBOLS.a, buildCall(fn, SYMBOLS.theta));
  return buildEquation(F_OF_X, d.isZero() ? scaledCall : buildShiftedValue(scaledCall, SYMBOLS.d));
}

function highlightParameters({ fn, shiftForm, a, b, c, d }: PrintedFunction): PrintedFunction {
  return {
    fn,
    shiftForm,
    a: buildHighlight(a),
    b: buildHighlight(b),
    c: buildHighlight(c),
    d: buildHighlight(d),
  };
}

/** Builds the right side with the values substituted, such as `2·cos(1/2·x)`. */
export function buildFunctionBody(
  trigFunction: TrigFunction,
  { highlightsValues = false }: { highlightsValues?: boolean } = {},
): Expression {
  const plain = createPrintedFunction(trigFunction);
  const printed = highlightsValues ? highlightParameters(plain) : plain;
  return buildOutputAtAngle(printed, buildArgument(printed, SYMBOLS.x));
}

/** Builds `f(x) = 2·cos(1/2·x)`. */
export function buildFunctionEquation(trigFunction: TrigFunction): Expression {
  return buildEquation(F_OF_X, buildFunctionBody(trigFunction));
}

/** Builds `f(x) = a·sin(b·x)`, with c and d if `shiftForm` is given. */
export function buildFunctionTemplate(fn: FunctionName, shiftForm: ShiftForm | null = null): Expression {
  const { a, b, c, d, x, zero } = SYMBOLS;
  const printed: PrintedFunction = shiftForm
    ? { fn, shiftForm, a, b, c, d }
    : { fn, shiftForm: 'expanded', a, b, c: zero, d: zero };
  return buildEquation(F_OF_X, buildOutputAtAngle(printed, buildArgument(printed, x)));
}

import { analyzeFunction } from './function-analysis';
import { listKeyPoints } from './key-points';
import { computePeriodResult, computePointResult } from './main-result';
import { provePeriodicity } from './proofs/periodicity-proof';
import { proveSymmetry } from './proofs/symmetry-proof';
import { computeQuantities } from './quantities';
import type { Solution, UsedValue } from './solution';
import type { SolutionContext } from './solution-context';
import { listSteps } from './steps/list-steps';
import { buildEquation, buildInteger } from '../expression/builders';
import { getPrimaryForm } from '../expression/display-number';
import type { Expression } from '../expression/expression';
import { SYMBOLS } from '../expression/symbols';
import {
  buildArgument,
  buildOutputAtAngle,
  createPrintedFunction,
  F_OF_X,
} from '../functions/function-expression';
import type { FieldName } from '../input/calculator-inputs';
import type { ValidatedInputs } from '../input/validate-inputs';

function listUsedValues(
  { trigFunction, printed }: SolutionContext,
  result: Solution['result'],
  usedDefaults: FieldName[],
): UsedValue[] {
  function createUsedValue(field: FieldName, value: Expression): UsedValue {
    return { field, equation: buildEquation(SYMBOLS[field], value), isDefault: usedDefaults.includes(field) };
  }

  const parameterValues = (['a', 'b', 'c', 'd'] as const)
    .filter((field) => !trigFunction[field].isZero())
    .map((field) => createUsedValue(field, printed[field]));
  const modeValue =
    result.mode === 'x'
      ? createUsedValue('x', getPrimaryForm(result.displayX))
      : createUsedValue('n', buildInteger(result.n));
  return [...parameterValues, modeValue];
}

export function computeSolution(inputs: ValidatedInputs): Solution {
  const { trigFunction } = inputs;
  const analysis = analyzeFunction(trigFunction);
  const quantities = computeQuantities(trigFunction, analysis);
  const result = inputs.mode === 'x' ? computePointResult(inputs) : computePeriodResult(inputs, analysis);
  const keyPoints = listKeyPoints(trigFunction);
  const printed = createPrintedFunction(trigFunction);
  const argument = buildArgument(printed, SYMBOLS.x);
  const context: SolutionContext = { trigFunction, printed, argument, analysis, quantities, keyPoints };
  return {
    trigFunction,
    equation: buildEquation(F_OF_X, buildOutputAtAngle(printed, argument)),
    usedValues: listUsedValues(context, result, inputs.usedDefaults),
    result,
    quantities,
    keyPoints,
    steps: listSteps(context, result),
    proofs: [proveSymmetry(context), provePeriodicity(context)],
  };
}

import { buildEquation, buildInteger } from '@/math/expression/builders';
import { buildValueChain } from '@/math/expression/display-number';
import { type Expression } from '@/math/expression/expression';
import { SYMBOLS } from '@/math/expression/symbols';
import { buildFunctionBody } from '@/math/functions/function-expression';
import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { type ValidatedInputs, validateInputs } from '@/math/input/validate-inputs';
import { computePointResult, createDisplayInterval, getPeriodInterval } from '@/math/solution/main-result';

export type ResultSummary =
  | { kind: 'value'; equation: Expression }
  | { kind: 'pole'; call: Expression }
  | { kind: 'period'; stepEquation: Expression; interval: Expression };

export interface EntrySummary {
  formula: Expression;
  result: ResultSummary;
}

function summarizeResult(inputs: ValidatedInputs): ResultSummary {
  if (inputs.mode === 'step') {
    const { trigFunction, n } = inputs;
    const interval = createDisplayInterval(getPeriodInterval(trigFunction, n), trigFunction.angleUnit);
    return {
      kind: 'period',
      stepEquation: buildEquation(SYMBOLS.n, buildInteger(n)),
      interval: interval.exact,
    };
  }
  const { call, evaluation } = computePointResult(inputs);
  if (evaluation.kind === 'pole') return { kind: 'pole', call };
  return { kind: 'value', equation: buildValueChain(call, evaluation.value) };
}

/** Recomputes the main result from the stored text. Returns null if that text is invalid. */
export function summarizeEntry(inputs: CalculatorInputs): EntrySummary | null {
  const validation = validateInputs(inputs);
  if (!validation.isValid) return null;
  return {
    formula: buildFunctionBody(validation.inputs.trigFunction),
    result: summarizeResult(validation.inputs),
  };
}

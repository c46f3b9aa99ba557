import { type CalculatorInputs, EMPTY_INPUTS } from '@/math/input/calculator-inputs';
import { validateInputs } from '@/math/input/validate-inputs';
import { computeSolution } from '@/math/solution/compute-solution';

/** Validates `inputs`, with every absent field empty, and throws if one is invalid. */
export function parseInputs(inputs: Partial<CalculatorInputs>) {
  const validation = validateInputs({ ...EMPTY_INPUTS, ...inputs });
  if (!validation.isValid)
    throw new Error(`inputs must be valid, received ${JSON.stringify(validation.errors)}`);
  return validation.inputs;
}

export function solveInputs(inputs: Partial<CalculatorInputs>) {
  return computeSolution(parseInputs(inputs));
}

export function findStep(inputs: Partial<CalculatorInputs>, ruleId: string) {
  return solveInputs(inputs).steps.find((step) => step.ruleId === ruleId);
}

import { buildEquation, buildHighlight } from '@/math/expression/builders';
import { type Expression } from '@/math/expression/expression';
import { buildAngle, buildExact } from '@/math/expression/number-builders';
import { SYMBOLS } from '@/math/expression/symbols';
import { buildFunctionBody, buildFunctionTemplate, F_OF_X } from '@/math/functions/function-expression';
import { type CalculatorInputs, FIELD_BY_MODE } from '@/math/input/calculator-inputs';
import { isBlankText, validateField } from '@/math/input/validate-field';
import { validateParameters } from '@/math/input/validate-inputs';

/** Builds f(x) with the entered values, or with letters while all parameters are blank or one is invalid. */
export function buildFunctionPreview(inputs: CalculatorInputs, areOptionsOpen: boolean): Expression {
  const parameters = validateParameters(inputs);
  const areParametersBlank = [inputs.aText, inputs.bText, inputs.cText, inputs.dText].every(isBlankText);
  if (areParametersBlank || !parameters.isValid) {
    return buildFunctionTemplate(inputs.fn, areOptionsOpen ? inputs.shiftForm : null);
  }
  return buildEquation(F_OF_X, buildFunctionBody(parameters.trigFunction, { highlightsValues: true }));
}

/** Builds `x = …` or `n = …`. Returns null while that field is blank or invalid. */
export function buildModeValuePreview(inputs: CalculatorInputs): Expression | null {
  const field = FIELD_BY_MODE[inputs.mode];
  const text = inputs[`${field}Text`];
  const result = validateField(field, text, inputs.angleUnit);
  if (isBlankText(text) || !result.isValid) return null;

  const value =
    field === 'x' ? buildAngle(result.value, inputs.angleUnit, result.notation) : buildExact(result.value);
  return buildEquation(SYMBOLS[field], buildHighlight(value));
}

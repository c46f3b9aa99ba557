import { type CalculatorInputs, type FieldName, FIELD_BY_MODE } from './calculator-inputs';
import { type FieldErrorCode, type FieldResult, isBlankText, validateField } from './validate-field';
import type { Notation } from '../expression/number-builders';
import type { TrigFunction } from '../functions/trig-function';
import type { PiPolynomial } from '../numbers/pi-polynomial';

export type FieldErrors = Partial<Record<FieldName, FieldErrorCode>>;

interface CommonInputs {
  trigFunction: TrigFunction;
  /** The blank fields among a, b, and x or n. A blank c or d means no shift and is not listed. */
  usedDefaults: FieldName[];
}

export interface XModeInputs extends CommonInputs {
  mode: 'x';
  x: PiPolynomial;
  xNotation: Notation;
}

export interface StepModeInputs extends CommonInputs {
  mode: 'step';
  n: number;
}

export type ValidatedInputs = XModeInputs | StepModeInputs;

interface ValidationFailure {
  isValid: false;
  errors: FieldErrors;
}

type ParameterValidation = { isValid: true; trigFunction: TrigFunction } | ValidationFailure;

type InputValidation = { isValid: true; inputs: ValidatedInputs } | ValidationFailure;

function collectErrors(results: Partial<Record<FieldName, FieldResult>>): FieldErrors {
  return Object.fromEntries(
    Object.entries(results).flatMap(([field, result]) => (result.isValid ? [] : [[field, result.error]])),
  );
}

/** Validates a, b, c and d only, which is all that a curve needs. */
export function validateParameters(
  inputs: Omit<CalculatorInputs, 'mode' | 'xText' | 'nText'>,
): ParameterValidation {
  const { fn, shiftForm, angleUnit } = inputs;
  const a = validateField('a', inputs.aText, angleUnit);
  const b = validateField('b', inputs.bText, angleUnit);
  const c = validateField('c', inputs.cText, angleUnit);
  const d = validateField('d', inputs.dText, angleUnit);
  if (!a.isValid || !b.isValid || !c.isValid || !d.isValid) {
    return { isValid: false, errors: collectErrors({ a, b, c, d }) };
  }
  const notations = { a: a.notation, b: b.notation, c: c.notation, d: d.notation };
  return {
    isValid: true,
    trigFunction: { fn, a: a.value, b: b.value, c: c.value, d: d.value, shiftForm, angleUnit, notations },
  };
}

/** Validates the fields of the current mode, and reports every invalid one. */
export function validateInputs(inputs: CalculatorInputs): InputValidation {
  const modeField = FIELD_BY_MODE[inputs.mode];
  const parameters = validateParameters(inputs);
  const modeValue = validateField(modeField, inputs[`${modeField}Text`], inputs.angleUnit);
  if (!parameters.isValid || !modeValue.isValid) {
    const parameterErrors = parameters.isValid ? {} : parameters.errors;
    return { isValid: false, errors: { ...parameterErrors, ...collectErrors({ [modeField]: modeValue }) } };
  }

  const { trigFunction } = parameters;
  const { value, notation } = modeValue;
  const usedDefaults = (['a', 'b', modeField] as const).filter((field) =>
    isBlankText(inputs[`${field}Text`]),
  );
  if (inputs.mode === 'step') {
    return { isValid: true, inputs: { mode: 'step', trigFunction, usedDefaults, n: value.toNumber() } };
  }
  return { isValid: true, inputs: { mode: 'x', trigFunction, usedDefaults, x: value, xNotation: notation } };
}

import { type DirtyRaw } from '@nozbe/watermelondb';

import { type DisplayNumber } from '@/math/expression/display-number';
import { formatPlainText } from '@/math/expression/format-plain-text';
import { evaluateFunction } from '@/math/functions/evaluate-function';
import { FUNCTION_NAMES } from '@/math/functions/function-table';
import { type CalculatorInputs } from '@/math/input/calculator-inputs';
import { decodeInputs } from '@/math/input/decode-inputs';
import { type ValidatedInputs, validateInputs } from '@/math/input/validate-inputs';

export interface Calculation {
  inputs: CalculatorInputs;
  /** Milliseconds since the epoch. */
  createdAt: number;
}

/** Returns null at a pole and in step mode. */
function computeResultValue(validatedInputs: ValidatedInputs): DisplayNumber | null {
  if (validatedInputs.mode === 'step') return null;
  const evaluation = evaluateFunction(validatedInputs.trigFunction, validatedInputs.x);
  return evaluation.kind === 'pole' ? null : evaluation.value;
}

/** Returns the columns of the calculations table. Throws if `inputs` is invalid. */
export function encodeCalculationRow({ inputs, createdAt }: Calculation): DirtyRaw {
  const validation = validateInputs(inputs);
  if (!validation.isValid) {
    throw new RangeError(`inputs must be valid, received the errors ${JSON.stringify(validation.errors)}`);
  }
  const validatedInputs = validation.inputs;
  const { a, b, c, d } = validatedInputs.trigFunction;
  const result = computeResultValue(validatedInputs);
  const modeColumns =
    validatedInputs.mode === 'x'
      ? { x_text: inputs.xText, x: validatedInputs.x.toNumber(), n_text: null, n: null }
      : { x_text: null, x: null, n_text: inputs.nText, n: validatedInputs.n };

  return {
    fn: inputs.fn,
    function_sort_index: FUNCTION_NAMES.indexOf(inputs.fn),
    mode: inputs.mode,
    shift_form: inputs.shiftForm,
    angle_unit: inputs.angleUnit,
    a_text: inputs.aText,
    b_text: inputs.bText,
    c_text: inputs.cText,
    d_text: inputs.dText,
    a: a.toNumber(),
    b: b.toNumber(),
    c: c.toNumber(),
    d: d.toNumber(),
    ...modeColumns,
    used_defaults: JSON.stringify(validatedInputs.usedDefaults),
    result_value: result?.value ?? null,
    result_pi_form: result?.piForm ? formatPlainText(result.piForm.expression) : null,
    created_at: createdAt,
  };
}

function isTimestamp(value: unknown): value is number {
  return typeof value === 'number' && !Number.isNaN(new Date(value).getTime());
}

/** Returns null if a column has a value outside its type. The input text is not validated. */
export function decodeCalculationRow(row: DirtyRaw): Calculation | null {
  const inputs = decodeInputs({
    fn: row.fn,
    mode: row.mode,
    shiftForm: row.shift_form,
    angleUnit: row.angle_unit,
    aText: row.a_text,
    bText: row.b_text,
    cText: row.c_text,
    dText: row.d_text,
    xText: row.x_text,
    nText: row.n_text,
  });
  return inputs !== null && isTimestamp(row.created_at) ? { inputs, createdAt: row.created_at } : null;
}

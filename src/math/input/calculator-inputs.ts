import type { FunctionName } from '../functions/function-table';
import type { ParameterName, ShiftForm } from '../functions/trig-function';
import type { AngleUnit } from '../numbers/angle-unit';

export const CALCULATION_MODES = ['x', 'step'] as const;

export type CalculationMode = (typeof CALCULATION_MODES)[number];

/** The text of field `name` is the property `${name}Text` of `CalculatorInputs`. */
export type FieldName = ParameterName | 'x' | 'n';

export const FIELD_BY_MODE = { x: 'x', step: 'n' } as const satisfies Record<CalculationMode, FieldName>;

/** The state of the calculator form. An empty text selects the field's default. */
export interface CalculatorInputs {
  fn: FunctionName;
  mode: CalculationMode;
  aText: string;
  bText: string;
  cText: string;
  dText: string;
  xText: string;
  nText: string;
  shiftForm: ShiftForm;
  angleUnit: AngleUnit;
}

export const EMPTY_INPUTS: CalculatorInputs = {
  fn: 'sin',
  mode: 'x',
  aText: '',
  bText: '',
  cText: '',
  dText: '',
  xText: '',
  nText: '',
  shiftForm: 'expanded',
  angleUnit: 'radians',
};

export const DEFAULT_TEXTS: Record<AngleUnit, Record<FieldName, string>> = {
  radians: { a: '1', b: '1', c: '0', d: '0', x: 'π/4', n: '0' },
  degrees: { a: '1', b: '1', c: '0', d: '0', x: '45', n: '0' },
};

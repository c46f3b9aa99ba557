import { CALCULATION_MODES, type CalculatorInputs, EMPTY_INPUTS } from './calculator-inputs';
import { FUNCTION_NAMES } from '../functions/function-table';
import { SHIFT_FORMS } from '../functions/trig-function';
import { ANGLE_UNITS } from '../numbers/angle-unit';

/** The properties that are not listed accept any string. */
const ALLOWED_VALUES: Record<string, readonly string[]> = {
  fn: FUNCTION_NAMES,
  mode: CALCULATION_MODES,
  shiftForm: SHIFT_FORMS,
  angleUnit: ANGLE_UNITS,
};

function isAllowedValue(key: string, value: unknown): boolean {
  return typeof value === 'string' && (ALLOWED_VALUES[key]?.includes(value) ?? true);
}

/**
 * Reads the form from an untyped record, such as route parameters or a stored row. A missing or null
 * property takes its value from `EMPTY_INPUTS`. Returns null if a property has a value outside its type.
 */
export function decodeInputs(record: Record<string, unknown>): CalculatorInputs | null {
  const entries = Object.entries(EMPTY_INPUTS).map(([key, emptyValue]) => [key, record[key] ?? emptyValue]);
  return entries.every(([key, value]) => isAllowedValue(key, value)) ? Object.fromEntries(entries) : null;
}

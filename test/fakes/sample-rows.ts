import { type DirtyRaw } from '@nozbe/watermelondb';

import { type CalculatorInputs, EMPTY_INPUTS } from '@/math/input/calculator-inputs';
import { encodeCalculationRow } from '@/storage/calculation-row';

const ROW_INTERVAL_MS = 317 * 60 * 1000;

/** Covers the six functions, both modes, both angle units, both shift forms and a pole. */
const SAMPLE_INPUTS: Partial<CalculatorInputs>[] = [
  { fn: 'cos', aText: '2', bText: '1/2', xText: '−π/3' },
  { fn: 'tan', xText: 'π/2' },
  { fn: 'sin', aText: '−3', bText: '2', xText: '2.5' },
  { fn: 'sin', mode: 'step', nText: '1' },
  { fn: 'tan', aText: '4', bText: 'π', xText: '1/4' },
  { fn: 'sin' },
  { fn: 'sec', xText: '7π/6' },
  { fn: 'cos', cText: '−30', xText: '90', angleUnit: 'degrees' },
  { fn: 'sin', aText: '3', bText: '8', cText: '4', dText: '5', xText: '1', shiftForm: 'factored' },
  { fn: 'csc', bText: '2', mode: 'step', nText: '−2', angleUnit: 'degrees' },
  { fn: 'cot', aText: '0.5', dText: '−1', xText: 'π/6' },
];

/** Returns `rowCount` rows of the calculations table that cycle through `samples`, newest first from now. */
export function createSampleRows(rowCount: number, samples = SAMPLE_INPUTS): DirtyRaw[] {
  const now = Date.now();
  const templates = samples.map((sample) =>
    encodeCalculationRow({ inputs: { ...EMPTY_INPUTS, ...sample }, createdAt: now }),
  );
  return Array.from({ length: rowCount }, (_, rowIndex) => ({
    ...templates[rowIndex % templates.length],
    id: `sample${rowIndex}`,
    created_at: now - rowIndex * ROW_INTERVAL_MS,
  }));
}

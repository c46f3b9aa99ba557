import { decodeCalculationRow, encodeCalculationRow } from './calculation-row';
import { createCalculation } from '../../test/support/test-storage';

describe('encodeCalculationRow', () => {
  test('stores the values of the defaults and their field names', () => {
    const row = encodeCalculationRow(createCalculation({ bText: '2' }));

    expect(row).toMatchObject({ a: 1, b: 2, x: expect.closeTo(Math.PI / 4, 12), used_defaults: '["a","x"]' });
  });

  test('stores the result and its π-form', () => {
    const row = encodeCalculationRow(createCalculation({ aText: 'π', xText: 'π/6' }));

    expect(row).toMatchObject({ result_value: expect.closeTo(Math.PI / 2, 12), result_pi_form: 'π/2' });
  });

  test('stores no result at a pole', () => {
    const row = encodeCalculationRow(createCalculation({ fn: 'tan', xText: 'π/2' }));

    expect(row).toMatchObject({ mode: 'x', result_value: null, result_pi_form: null });
  });

  test.each([
    ['x', { x_text: '3', x: 3, n_text: null, n: null }],
    ['step', { x_text: null, x: null, n_text: '4', n: 4 }],
  ])('stores only the field of the mode %s', (mode, expectedColumns) => {
    const row = encodeCalculationRow(createCalculation({ mode, xText: '3', nText: '4' }));

    expect(row).toMatchObject(expectedColumns);
  });

  test('throws for invalid inputs', () => {
    expect(() => encodeCalculationRow(createCalculation({ bText: '0' }))).toThrow('inputs must be valid');
  });
});

describe('decodeCalculationRow', () => {
  test.each([
    { fn: 'log' },
    { a_text: 5 },
    { created_at: null },
    { created_at: 'today' },
    { created_at: 1e300 },
  ])('returns null for a row with %j', (corruptColumns) => {
    const row = { ...encodeCalculationRow(createCalculation()), ...corruptColumns };

    expect(decodeCalculationRow(row)).toBeNull();
  });
});

import { solveInputs } from '../../../test/reference/solve';
import { formatPlainText } from '../expression/format-plain-text';

test.each([
  [{}, ['a = 1', 'b = 1', 'x = π/4']],
  [{ aText: '2.5', mode: 'step', nText: '−4/2' }, ['a = 2.5', 'b = 1', 'n = −2']],
  [{ cText: '30', dText: '−1', angleUnit: 'degrees' }, ['a = 1', 'b = 1', 'c = 30°', 'd = −1', 'x = 45°']],
])('the values used for %j are %j', (fields, expected) => {
  expect(solveInputs(fields).usedValues.map(({ equation }) => formatPlainText(equation))).toEqual(expected);
});

test('marks only the values of blank fields as defaults', () => {
  expect(solveInputs({ aText: '1' }).usedValues).toMatchObject([
    { field: 'a', isDefault: false },
    { field: 'b', isDefault: true },
    { field: 'x', isDefault: true },
  ]);
});

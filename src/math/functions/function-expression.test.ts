import { buildFunctionBody, buildFunctionTemplate } from './function-expression';
import { parseInputs } from '../../../test/reference/solve';
import { formatPlainText } from '../expression/format-plain-text';

test.each([
  [{}, 'sin(x)'],
  [{ aText: '−1', bText: '−2/2' }, '−sin(−x)'],
  [{ fn: 'cos', aText: '2', bText: '1/2' }, '2·cos(1/2·x)'],
  [{ aText: '02.50', bText: '3/4π' }, '2.5·sin(3π/4·x)'],
  [{ bText: '2', cText: '−π/3', dText: '−1' }, 'sin(2·x − π/3) − 1'],
  [{ bText: '8', cText: '4', shiftForm: 'factored' }, 'sin(8·(x + 4))'],
  [{ bText: '8', cText: '0', dText: '0', shiftForm: 'factored' }, 'sin(8·x)'],
  [{ cText: '30', angleUnit: 'degrees' }, 'sin(x + 30°)'],
])('prints %j as %s', (fields, expected) => {
  expect(formatPlainText(buildFunctionBody(parseInputs(fields).trigFunction))).toBe(expected);
});

test('highlights an entered value on request', () => {
  const body = buildFunctionBody(parseInputs({ aText: '2' }).trigFunction, { highlightsValues: true });

  expect(body.factors[0]).toEqual({ kind: 'highlight', operand: { kind: 'number', digits: '2' } });
});

test.each([
  [null, 'f(x) = a·tan(b·x)'],
  ['expanded', 'f(x) = a·tan(b·x + c) + d'],
  ['factored', 'f(x) = a·tan(b·(x + c)) + d'],
])('the template for the shift form %s is %s', (shiftForm, expected) => {
  expect(formatPlainText(buildFunctionTemplate('tan', shiftForm))).toBe(expected);
});

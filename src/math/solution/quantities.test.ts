import { solveInputs } from '../../../test/reference/solve';
import { formatPlainText } from '../expression/format-plain-text';

const SHIFTED_SINE = { aText: '3', bText: '8', cText: '4', dText: '5', shiftForm: 'factored' };

function getQuantities(fields) {
  return solveInputs(fields).quantities;
}

test.each([
  [SHIFTED_SINE, 'π/4'],
  [{ fn: 'cot', bText: '−π' }, '1'],
  [{ bText: '7', angleUnit: 'degrees' }, '360°/7'],
])('the period of %j is %s', (fields, expected) => {
  expect(formatPlainText(getQuantities(fields).period.exact)).toBe(expected);
});

test.each([
  [SHIFTED_SINE, 'amplitude', 3],
  [{ fn: 'tan', aText: '−2' }, 'stretchFactor', 2],
  [{ fn: 'csc' }, 'stretchFactor', 1],
])('%j has the %s %d', (fields, kind, value) => {
  expect(getQuantities(fields).amplitude).toMatchObject({ kind, value: { value } });
});

test.each([
  ['−2.5', '2.5'],
  ['−5/2', '5/2'],
  ['0.5π', 'π/2'],
])('the amplitude for a = %s is written %s', (aText, expected) => {
  expect(formatPlainText(getQuantities({ aText }).amplitude.value.exact)).toBe(expected);
});

test('the midline is y = d', () => {
  expect(getQuantities(SHIFTED_SINE).shifts.midline.value).toBe(5);
});

test.each([
  [SHIFTED_SINE, 4, 'left'],
  [{ bText: '8', cText: '4' }, 0.5, 'left'],
  [{ bText: '−8', cText: '4' }, 0.5, 'right'],
  [{ dText: '1' }, 0, 'none'],
])('the phase shift of %j is %d, direction %s', (fields, value, direction) => {
  expect(getQuantities(fields).shifts.phaseShift).toMatchObject({ distance: { value }, direction });
});

test('a function without c and d has no shifts', () => {
  expect(getQuantities({ aText: '2' }).shifts).toBeNull();
});

test.each([
  [{ aText: '−2' }, '[−2, 2]'],
  [SHIFTED_SINE, '[2, 8]'],
  [{ aText: '1.5', dText: '0.3' }, '[−1.2, 1.8]'],
  [{ fn: 'tan', dText: '1' }, 'ℝ'],
  [{ fn: 'sec', aText: '−2', dText: '1' }, '(−∞, −1] ∪ [3, ∞)'],
])('the range of %j is %s', (fields, expected) => {
  expect(formatPlainText(getQuantities(fields).range.exact)).toBe(expected);
});

test.each([
  [{ fn: 'cos', bText: '1/2' }, ['x = π + 2kπ']],
  [{ aText: '2', dText: '−1' }, ['x = π/6 + 2kπ', 'x = 5π/6 + 2kπ']],
  [{ aText: '2', bText: '−1', dText: '−1' }, ['x = 7π/6 + 2kπ', 'x = 11π/6 + 2kπ']],
  [{ aText: '2π', dText: '−π', angleUnit: 'degrees' }, ['x = 30° + k·360°', 'x = 150° + k·360°']],
  [{ fn: 'tan', dText: '1' }, ['x = 3π/4 + kπ']],
  [{ fn: 'sec', dText: '2' }, ['x = 2π/3 + 2kπ', 'x = 4π/3 + 2kπ']],
  [{ aText: 'π', bText: '2', dText: '−1' }, ['x = arcsin(1/π)/2 + kπ', 'x = π/2 − arcsin(1/π)/2 + kπ']],
  [{ fn: 'cot', dText: '−2' }, ['x = arctan(1/2) + kπ']],
])('the zeros of %j are %j', (fields, expected) => {
  expect(getQuantities(fields).zeros.families.map(({ exact }) => formatPlainText(exact))).toEqual(expected);
});

test.each([{ dText: '1' }, { fn: 'sec', aText: '−π', dText: 'π' }])(
  '%j touches the axis in one family',
  (fields) => {
    expect(getQuantities(fields).zeros).toEqual({ kind: 'touching', families: [expect.anything()] });
  },
);

test.each([
  [SHIFTED_SINE, 'aboveAxis'],
  [{ dText: '−1.00000000000000000001' }, 'belowAxis'],
  [{ aText: '3.14159265358979323846', dText: 'π' }, 'aboveAxis'],
  [{ fn: 'csc' }, 'betweenBranches'],
  [{ fn: 'sec', dText: '0.99999999999999999999' }, 'betweenBranches'],
])('%j has no zeros for the reason %s', (fields, reason) => {
  expect(getQuantities(fields).zeros).toEqual({ kind: 'none', reason });
});

test.each([
  [{}, 'x = π/2 + 2kπ'],
  [{ aText: '−1' }, 'x = 3π/2 + 2kπ'],
  [{ bText: '−1' }, 'x = 3π/2 + 2kπ'],
  [{ aText: '−1', bText: '−1' }, 'x = π/2 + 2kπ'],
  [{ fn: 'sec' }, 'x = π + 2kπ'],
])('the maxima of %j are at %s', (fields, expected) => {
  expect(formatPlainText(getQuantities(fields).maximum.family.exact)).toBe(expected);
});

test.each([
  [{ fn: 'tan', bText: '−2' }, 'x ≈ 0.785398 + 1.570796·k'],
  [{ fn: 'tan', bText: 'π' }, 'x = 0.5 + k'],
])('the poles of %j have the decimal form %s', (fields, expected) => {
  expect(formatPlainText(getQuantities(fields).poles.decimal)).toBe(expected);
});

test('a family of integers has no separate decimal form', () => {
  expect(getQuantities({ fn: 'tan', angleUnit: 'degrees' }).poles.decimal).toBeNull();
});

test.each([
  [{ fn: 'sin' }, 'odd'],
  [{ fn: 'sec' }, 'even'],
  [{ fn: 'sin', cText: 'π/2' }, 'even'],
  [{ fn: 'cos', cText: '−π/2' }, 'odd'],
  [{ fn: 'tan', cText: 'π/2' }, 'odd'],
  [{ fn: 'csc', cText: '270', angleUnit: 'degrees' }, 'even'],
  [{ fn: 'sin', bText: '2', cText: 'π/4', shiftForm: 'factored' }, 'even'],
  [{ fn: 'cot', cText: 'π/4' }, 'neither'],
  [{ fn: 'sin', dText: '1' }, 'neither'],
  [{ fn: 'cos', dText: '1' }, 'even'],
])('the parity of %j is %s', (fields, expected) => {
  expect(getQuantities(fields).parity).toBe(expected);
});

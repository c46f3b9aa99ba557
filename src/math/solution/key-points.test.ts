import { listKeyPoints } from './key-points';
import { parseInputs } from '../../../test/reference/solve';
import { formatPlainText } from '../expression/format-plain-text';

function formatKeyPoint({ x, y }) {
  return `(${formatPlainText(x.exact)}, ${y ? formatPlainText(y.exact) : 'pole'})`;
}

test.each([
  [{}, '(0, 0) (π/2, 1) (π, 0) (3π/2, −1) (2π, 0)'],
  [{ bText: '−1' }, '(0, 0) (π/2, −1) (π, 0) (3π/2, 1) (2π, 0)'],
  [
    { fn: 'cos', aText: '2', bText: '2', cText: '−π', dText: '1' },
    '(π/2, 3) (3π/4, 1) (π, −1) (5π/4, 1) (3π/2, 3)',
  ],
  [{ fn: 'tan', angleUnit: 'degrees' }, '(0°, 0) (45°, 1) (90°, pole) (135°, −1) (180°, 0)'],
  [
    { fn: 'csc', bText: 'π/2', cText: '1', shiftForm: 'factored' },
    '(−1, pole) (0, 1) (1, pole) (2, −1) (3, pole)',
  ],
])('the key points of %j are %s', (fields, expected) => {
  expect(listKeyPoints(parseInputs(fields).trigFunction).map(formatKeyPoint).join(' ')).toBe(expected);
});

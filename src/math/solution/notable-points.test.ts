import { listNotablePoints } from './notable-points';
import { parseInputs, solveInputs } from '../../../test/reference/solve';
import { formatPlainText } from '../expression/format-plain-text';
import { getPeriod } from '../functions/trig-function';
import { getPositionOffset } from '../numbers/position';

// The expected decimals are from mpmath at 400 digits.

function formatPeriodPoints(fields) {
  const { points } = solveInputs({ mode: 'step', ...fields }).result;
  return points.map(({ kind, x }) => `${kind} ${formatPlainText(x.decimal)}`);
}

test('a period includes its start and excludes its end', () => {
  expect(formatPeriodPoints({ nText: '1', angleUnit: 'degrees' })).toEqual([
    'zero 360°',
    'maximum 450°',
    'zero 540°',
    'minimum 630°',
  ]);
});

test('a zero that is also an extremum comes first', () => {
  expect(formatPeriodPoints({ dText: '−1', angleUnit: 'degrees' })).toEqual([
    'zero 90°',
    'maximum 90°',
    'minimum 270°',
  ]);
});

test('two zeros that equal a maximum as doubles are listed on either side of it', () => {
  expect(formatPeriodPoints({ aText: '9'.repeat(31), dText: `−${'9'.repeat(30)}8`, nText: '1000' })).toEqual([
    'zero 6284.756',
    'maximum 6284.756',
    'zero 6284.756',
    'minimum 6287.898',
  ]);
});

test.each([
  [{ dText: '−0.999999999999999999999' }, 'zero 4.47214·10⁻¹¹'],
  [{ aText: 'π', dText: '−3.14159265358979323846' }, 'zero 4.10223·10⁻¹¹'],
])('keeps every digit of a zero of cos where −d/a is within 1e-20 of 1: %j', (fields, expected) => {
  expect(formatPeriodPoints({ fn: 'cos', ...fields })).toContain(expected);
});

describe('where c agrees with arcsin(1/3) to 30 digits', () => {
  test('a zero just after the start of the period is its first point', () => {
    const points = formatPeriodPoints({ aText: '3', dText: '−1', cText: '0.339836909454121937096392513391' });

    expect(points.at(0)).toBe('zero 7.64066·10⁻³¹');
  });

  test('a zero just before the end of the period is its last point', () => {
    const points = formatPeriodPoints({ aText: '3', dText: '−1', cText: '0.339836909454121937096392513392' });

    expect(points.at(-1)).toBe('zero 6.283185');
  });
});

test('offsets from x = 1000000 are accurate with a 31-digit multiple of π as b', () => {
  const { trigFunction, x } = parseInputs({
    fn: 'tan',
    bText: `${'7'.repeat(31)}π`,
    dText: '−2',
    xText: '1000000',
  });
  const period = getPeriod(trigFunction);

  const points = listNotablePoints(trigFunction, { start: x, end: x.add(period) });

  const periodFractions = points.map(({ position }) => getPositionOffset(position, x) / period.toNumber());
  expect(periodFractions).toEqual([expect.closeTo(Math.atan(2) / Math.PI, 14), expect.closeTo(0.5, 14)]);
});

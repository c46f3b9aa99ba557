import * as fc from 'fast-check';

import { computeTicks } from './compute-ticks';
import { getXTickScale } from './tick-scale';
import { anyInputs, assertForAll } from '../../../test/reference/arbitraries';
import { parseNumberLabel } from '../../../test/reference/plot-checks';
import { parseInputs } from '../../../test/reference/solve';
import { getPeriod } from '../functions/trig-function';
import { PiPolynomial } from '../numbers/pi-polynomial';

const LONGEST_B = '12345678901234567890123456789012';

const anyZoomedInputs = fc.tuple(
  anyInputs,
  fc.integer({ min: 5, max: 1200 }).map((percentage) => percentage / 100),
);

function computeXTicks(inputs, periodCount = 2.08) {
  const { trigFunction, x } = parseInputs({ xText: '0', ...inputs, mode: 'x' });
  const range = { center: x, span: periodCount * getPeriod(trigFunction).toNumber() };
  const axisTicks = computeTicks({
    range,
    scale: getXTickScale(trigFunction),
    namedOrigin: { value: x, symbol: 'x₀' },
    axisLength: 300,
    minSpacing: 48,
    getLabelSpacing: (text) => 6 * text.length + 12,
  });
  return { ...axisTicks, range, texts: axisTicks.ticks.map(({ text }) => text) };
}

test.each([
  [{}, ['−2π', '−π', '0', 'π', '2π']],
  [{ bText: '3' }, ['−2π/3', '−π/3', '0', 'π/3', '2π/3']],
  [{ bText: '2π' }, ['−1', '−0.5', '0', '0.5', '1']],
  [{ bText: '3π' }, ['−2/3', '−1/3', '0', '1/3', '2/3']],
  [{ fn: 'tan', angleUnit: 'degrees' }, ['−180°', '−90°', '0°', '90°', '180°']],
  [{ xText: '1000000' }, ['318308π', '318309π', '318310π', '318311π']],
  [{ bText: LONGEST_B }, ['−π·10⁻³¹', '0', 'π·10⁻³¹']],
])('labels two periods of %j', (inputs, expectedTexts) => {
  expect(computeXTicks(inputs).texts).toEqual(expectedTexts);
});

test.each([
  [0.2, ['−π/6', '−π/12', '0', 'π/12', 'π/6']],
  [0.6, ['−π/2', '−π/4', '0', 'π/4', 'π/2']],
  [12, ['−10π', '−5π', '0', '5π', '10π']],
])('stays on simple multiples of π with %d periods in view', (periodCount, expectedTexts) => {
  expect(computeXTicks({}, periodCount).texts).toEqual(expectedTexts);
});

test('labels distances from a named origin where absolute labels would be too long', () => {
  expect(computeXTicks({ bText: LONGEST_B, xText: '1000000' })).toMatchObject({
    texts: ['−π·10⁻³¹', 'x₀', '+π·10⁻³¹'],
    origin: PiPolynomial.fromRatio(1_000_000),
  });
});

test('gives every tick the label of its own position', () => {
  assertForAll(anyZoomedInputs, 1000, ([inputs, periodCount]) => {
    const { ticks, origin, range } = computeXTicks(inputs, periodCount);

    const center = range.center.subtract(origin ?? PiPolynomial.ZERO).toNumber();
    const errors = ticks.map(({ text, offset }) => Math.abs(parseNumberLabel(text) - center - offset));
    expect(Math.max(...errors) / range.span).toBeCloseTo(0, 8);
  });
});

test('finds at least two ticks for every input and zoom', () => {
  assertForAll(anyZoomedInputs, 1000, ([inputs, periodCount]) => {
    expect(computeXTicks(inputs, periodCount).ticks.length).toBeGreaterThanOrEqual(2);
  });
});

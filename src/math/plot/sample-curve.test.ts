import * as fc from 'fast-check';

import { fitYRange } from './fit-viewport';
import { sampleCurve } from './sample-curve';
import { getValueAtOffset, projectX } from './viewport';
import { anyInputs, assertForAll } from '../../../test/reference/arbitraries';
import { parseInputs } from '../../../test/reference/solve';
import { getPeriod } from '../functions/trig-function';
import { PiPolynomial } from '../numbers/pi-polynomial';
import { getPositionOffset } from '../numbers/position';
import { listNotablePoints } from '../solution/notable-points';

const RECT = { x: 0, y: 0, width: 350, height: 200 };
/** 50 pixels per unit of x, and 25 per unit of y. */
const VIEWPORT = { x: { center: PiPolynomial.ZERO, span: 7 }, y: { center: PiPolynomial.ZERO, span: 8 } };

function sampleInputs(inputs, viewport = VIEWPORT) {
  return sampleCurve(parseInputs(inputs).trigFunction, viewport, RECT);
}

function computeMaxPixelError(points, getExpectedValue) {
  return Math.max(...points.map(({ x, y }) => Math.abs(y - (100 - 25 * getExpectedValue((x - 175) / 50)))));
}

test.each([
  [{ fn: 'sin', aText: '2', bText: '3', cText: '1', dText: '−1' }, (x) => 2 * Math.sin(3 * x + 1) - 1],
  [{ fn: 'cos', aText: '5', bText: '−2', cText: '1' }, (x) => 5 * Math.cos(1 - 2 * x)],
  [{ fn: 'tan', bText: '−1' }, (x) => Math.tan(-x)],
  [{ fn: 'csc' }, (x) => 1 / Math.sin(x)],
  [{ fn: 'sec', bText: '90', angleUnit: 'degrees' }, (x) => 1 / Math.cos((x * Math.PI) / 2)],
  [{ fn: 'cot', bText: '2', cText: '1', shiftForm: 'factored' }, (x) => 1 / Math.tan(2 * (x + 1))],
])('puts every sample of %j on the curve', (inputs, getExpectedValue) => {
  const points = sampleInputs(inputs).flat();

  expect(computeMaxPixelError(points, getExpectedValue)).toBeCloseTo(0, 3);
});

test('keeps the chords within a tenth of a pixel of the curve', () => {
  const [branch] = sampleInputs({ aText: '2' });

  const midpoints = branch
    .slice(1)
    .map(({ x, y }, index) => ({ x: (x + branch[index].x) / 2, y: (y + branch[index].y) / 2 }));

  expect(computeMaxPixelError(midpoints, (x) => 2 * Math.sin(x))).toBeLessThan(0.1);
});

test('extends a branch of tan from the bottom edge to the top edge', () => {
  const [, centralBranch] = sampleInputs({ fn: 'tan' });

  expect([centralBranch[0].y, centralBranch.at(-1).y]).toEqual([200, 0]);
});

test('splits at a pole even if the curve is flat at this scale', () => {
  expect(sampleInputs({ fn: 'tan', aText: '0.000000000000000000000000000001' })).toHaveLength(3);
});

test('orders the samples from left to right for a negative b', () => {
  const xs = sampleInputs({ fn: 'tan', bText: '−2' })
    .flat()
    .map(({ x }) => x);

  expect(xs).toEqual([...xs].sort((left, right) => left - right));
});

test('gives the same pixels 10³⁰ periods from the origin', () => {
  const farViewport = {
    ...VIEWPORT,
    x: { center: PiPolynomial.fromPiRatio(BigInt(`2${'0'.repeat(30)}`)), span: 7 },
  };

  expect(sampleInputs({}, farViewport)).toEqual(sampleInputs({}));
});

test('rejects a viewport with too many periods to draw', () => {
  expect(() => sampleInputs({ bText: '1000000' })).toThrow(RangeError);
});

test('never joins samples across a pole, at any zoom', () => {
  assertForAll(fc.tuple(anyInputs, fc.constantFrom(0.05, 0.4, 2, 12)), 400, ([inputs, periodCount]) => {
    const { trigFunction, x } = parseInputs({ ...inputs, mode: 'x' });
    const span = periodCount * getPeriod(trigFunction).toNumber();
    const viewport = { x: { center: x, span }, y: fitYRange(trigFunction, [], 0.1) };
    const interval = {
      start: getValueAtOffset(viewport.x, -span / 2),
      end: getValueAtOffset(viewport.x, span / 2),
    };
    const poleXs = listNotablePoints(trigFunction, interval)
      .filter(({ kind }) => kind === 'pole')
      .map(({ position }) => projectX(viewport, RECT, getPositionOffset(position, x)));

    const branches = sampleCurve(trigFunction, viewport, RECT);

    expect(
      poleXs.filter((poleX) => branches.some((branch) => branch[0].x < poleX && poleX < branch.at(-1).x)),
    ).toEqual([]);
  });
});

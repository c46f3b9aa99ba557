import * as fc from 'fast-check';

import { createBoundingSquare, intersectsPolyline } from './geometry';
import { DOT_RADIUS, MARKER_RADIUS } from './graph-layout';
import { layoutResultGraph } from './result-layout';
import { anyInputs, assertForAll } from '../../../test/reference/arbitraries';
import { createTestCanvas, listLabelCollisions } from '../../../test/reference/plot-checks';
import { solveInputs } from '../../../test/reference/solve';

/** The widths of the card on the smallest phone, a common phone and a tablet. */
const anyWidth = fc.constantFrom(288, 358, 608);

function layoutInputs(inputs, width = 358, fontSize = 14) {
  return layoutResultGraph(createTestCanvas(width, 232, fontSize), solveInputs(inputs));
}

function listCollisions({ axes, zeros, extrema, marker, markerLabel }) {
  const dotRects = [...zeros, ...extrema].map((dot) => createBoundingSquare(dot, DOT_RADIUS));
  const markerRects = marker ? [createBoundingSquare(marker.point, MARKER_RADIUS)] : [];
  return listLabelCollisions(
    [...axes.labels, markerLabel].filter(Boolean),
    [...dotRects, ...markerRects],
    axes.size,
  );
}

function listPointsOffCurve({ branches, zeros, extrema, marker }) {
  const points = [...zeros, ...extrema, ...(marker?.kind === 'point' ? [marker.point] : [])];
  return points.filter(
    (point) => !branches.some((branch) => intersectsPolyline(createBoundingSquare(point, 0.2), branch)),
  );
}

test.each([
  [{ fn: 'cos', aText: '2', bText: '1/2', xText: '−π/3' }, '(−π/3, √3)'],
  [{ xText: '1' }, '≈ (1, 0.841471)'],
  [{ xText: '30', angleUnit: 'degrees' }, '(30°, 1/2)'],
  [{ fn: 'tan', xText: 'π/2' }, 'x = π/2'],
  [{ fn: 'tan', xText: '1.570796326795' }, 'x ≈ 1.570796'],
])('labels the point of %j as %s', (inputs, expectedText) => {
  expect(layoutInputs(inputs).markerLabel.text).toBe(expectedText);
});

test.each([
  ['1.4', 'point'],
  ['1.57', 'above'],
  ['1.571', 'below'],
  ['π/2', 'pole'],
])('marks tan at %s as %s', (xText, expectedKind) => {
  expect(layoutInputs({ fn: 'tan', xText }).marker.kind).toBe(expectedKind);
});

test.each([
  ['sin', { zeroCount: 4, extremumCount: 4, poleCount: 0 }],
  ['tan', { zeroCount: 2, extremumCount: 0, poleCount: 2 }],
  ['sec', { zeroCount: 0, extremumCount: 4, poleCount: 4 }],
])('shows the notable points of two periods of %s', (fn, expectedCounts) => {
  const { zeros, extrema, poleXs } = layoutInputs({ fn });

  expect({ zeroCount: zeros.length, extremumCount: extrema.length, poleCount: poleXs.length }).toEqual(
    expectedCounts,
  );
});

test('shades period n from its first zero to the first zero of the next period', () => {
  const { periodBand, zeros } = layoutInputs({ mode: 'step', nText: '1' });

  expect(periodBand).toMatchObject({
    x: expect.closeTo(zeros[1].x),
    width: expect.closeTo(zeros[3].x - zeros[1].x),
  });
});

test('draws the sine through the extrema of csc', () => {
  const layout = layoutInputs({ fn: 'csc', aText: '2', dText: '1' });

  expect(listPointsOffCurve({ ...layout, branches: layout.guideBranches, marker: null })).toEqual([]);
});

test('draws the midline halfway between the extrema of a shifted function', () => {
  const { midlineY, extrema } = layoutInputs({ aText: '3', dText: '5' });

  expect(midlineY).toBeCloseTo((extrema[0].y + extrema[1].y) / 2);
});

test('draws no midline without a vertical shift', () => {
  expect(layoutInputs({}).midlineY).toBeNull();
});

test('labels y as distances from d if a is far smaller', () => {
  const { labels } = layoutInputs({ aText: '0.00000001', dText: '1000000' }).axes;

  expect(labels.map(({ text }) => text)).toEqual(expect.arrayContaining(['−10⁻⁸', 'y₀', '+10⁻⁸']));
});

test('puts the point and every dot on the curve', () => {
  assertForAll(anyInputs, 400, (inputs) => {
    expect(listPointsOffCurve(layoutInputs(inputs))).toEqual([]);
  });
});

test('lets no label cover another label, a marker or an edge', () => {
  assertForAll(fc.tuple(anyInputs, anyWidth, fc.constantFrom(14, 16.8)), 800, (parameters) => {
    expect(listCollisions(layoutInputs(...parameters))).toEqual([]);
  });
});

test('finds room for the label of every point', () => {
  assertForAll(fc.tuple(anyInputs, anyWidth), 400, ([inputs, width]) => {
    expect(layoutInputs({ ...inputs, mode: 'x' }, width).markerLabel).not.toBeNull();
  });
});

import * as fc from 'fast-check';

import { layoutCircleLabels } from './circle-labels';
import { layoutAngleFigure, layoutCircleFrame } from './circle-layout';
import { createBoundingSquare, getRectCenter } from './geometry';
import { MARKER_RADIUS } from './graph-layout';
import { anyInputs, assertForAll } from '../../../test/reference/arbitraries';
import { createTestCanvas, listLabelCollisions } from '../../../test/reference/plot-checks';
import { parseInputs } from '../../../test/reference/solve';
import { evaluateFunction } from '../functions/evaluate-function';

const SPACING = { margin: { width: 56, height: 38 }, minValue: -2.05, maxValue: 2.05 };
const SQRT3 = Math.sqrt(3);

const anyCircle = fc.tuple(anyInputs, fc.constantFrom(272, 342, 592));

function layoutInputs(inputs, width = 342) {
  const { trigFunction, x } = parseInputs({ ...inputs, mode: 'x' });
  const { size, measureText } = createTestCanvas(width, 300, 15);
  const evaluation = evaluateFunction(trigFunction, x);
  const frame = layoutCircleFrame(size, trigFunction.fn, SPACING);
  const figure = layoutAngleFigure(frame, evaluation);
  const { reduction } = evaluation;
  const { angleUnit } = trigFunction;
  return {
    frame,
    figure,
    labels: layoutCircleLabels(frame, figure, {
      reduction,
      angleUnit,
      showsCoordinates: true,
      pointClearance: MARKER_RADIUS,
      measureText,
    }),
  };
}

test.each([
  ['sin', [-SQRT3 / 2, 0, -SQRT3 / 2, 1 / 2]],
  ['cos', [0, 0, -SQRT3 / 2, 0]],
  ['tan', [1, 0, 1, -1 / SQRT3]],
  ['csc', [0, 0, 0, 2]],
  ['sec', [0, 0, -2 / SQRT3, 0]],
  ['cot', [0, 1, -SQRT3, 1]],
])('draws the segment of %s at 5π/6 between the textbook points', (fn, expectedCoordinates) => {
  const {
    frame: { center, radius },
    figure: { segment },
  } = layoutInputs({ fn, xText: '5π/6' });

  const coordinates = [segment.start, segment.end].flatMap(({ x, y }) => [
    (x - center.x) / radius,
    (center.y - y) / radius,
  ]);

  expect(coordinates).toEqual(expectedCoordinates.map((coordinate) => expect.closeTo(coordinate, 9)));
});

test.each(['tan', 'csc', 'sec', 'cot'])('does not shrink the circle of %s for a short segment', (fn) => {
  const spacing = { ...SPACING, minValue: 0, maxValue: 1.2 };

  expect(layoutCircleFrame({ width: 342, height: 272 }, fn, spacing).radius).toBe(272 / 2 - 38);
});

test('moves the circle down for a long upward segment', () => {
  const spacing = { ...SPACING, minValue: 0, maxValue: 2 };

  const { center, radius } = layoutCircleFrame({ width: 342, height: 328 }, 'csc', spacing);

  expect(center.y + radius).toBeCloseTo(328 - 38);
});

test.each(['π/6', 'π/4', 'π/3', '2π/3', '5π/4'])('labels the sine at %s beside its segment', (xText) => {
  const { figure, labels } = layoutInputs({ xText });

  const { x, width } = labels.segment.rect;
  const gap = Math.abs(x + width / 2 - figure.segment.start.x) - width / 2;

  expect(gap).toBeLessThan(15);
});

test.each([
  ['π/3', 1],
  ['−π/6', -1],
])('labels the angle %s on the side of the x-axis that has its arc', (xText, expectedSign) => {
  const { frame, labels } = layoutInputs({ xText }, 272);

  expect(Math.sign(frame.center.y - getRectCenter(labels.angle.rect).y)).toBe(expectedSign);
});

test('clips a long segment at the edge', () => {
  const { frame, figure } = layoutInputs({ fn: 'tan', xText: '1.5707963' });

  expect(figure.segment).toMatchObject({ isClipped: true, end: { y: frame.bounds.y } });
});

test.each([
  ['tan', 'π/2'],
  ['csc', 'π'],
  ['sec', '−π/2'],
  ['cot', '0'],
])('draws no segment at the pole of %s at %s', (fn, xText) => {
  expect(layoutInputs({ fn, xText }).figure.segment).toBeNull();
});

test.each([
  [{ xText: '−13π/6' }, '−π/6'],
  [{ xText: '400', angleUnit: 'degrees' }, '40°'],
  [{ xText: '2.5' }, 'θ = 2.5'],
  [{ xText: '7' }, 'θ ≈ 0.716815'],
])('labels the angle of %j as %s', (inputs, expectedText) => {
  expect(layoutInputs(inputs).labels.angle.text).toBe(expectedText);
});

test('labels the point with its cosine and sine', () => {
  expect(layoutInputs({ aText: '5', xText: '−π/6' }).labels.coordinates.text).toBe('(√3/2, −1/2)');
});

test('always labels the angle and the coordinates', () => {
  assertForAll(anyCircle, 500, (parameters) => {
    const { angle, coordinates } = layoutInputs(...parameters).labels;

    expect([angle, coordinates]).not.toContain(null);
  });
});

test('lets no label cover another label, the point or an edge', () => {
  assertForAll(anyCircle, 500, (parameters) => {
    const { frame, figure, labels } = layoutInputs(...parameters);

    const shownLabels = Object.values(labels).flat().filter(Boolean);
    expect(
      listLabelCollisions(shownLabels, [createBoundingSquare(figure.point, MARKER_RADIUS)], frame.size),
    ).toEqual([]);
  });
});

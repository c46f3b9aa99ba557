import { containsPoint } from './geometry';
import { layoutPreviewGraph } from './preview-layout';
import { anyInputs, assertForAll } from '../../../test/reference/arbitraries';
import { createTestCanvas } from '../../../test/reference/plot-checks';
import { parseInputs } from '../../../test/reference/solve';

function layoutInputs(inputs, height = 160) {
  return layoutPreviewGraph(createTestCanvas(358, height), parseInputs(inputs));
}

test.each([
  [{ aText: '2' }, 1],
  [{}, 0],
  [{ bText: '0.000000001' }, 0],
])('draws the unscaled function behind %j in %d branches', (inputs, expectedCount) => {
  expect(layoutInputs(inputs).guideBranches).toHaveLength(expectedCount);
});

test('stays centered on 0 while the point is in view', () => {
  expect(layoutInputs({ xText: 'π' }).yAxisX).toBe(179);
});

test('has no labels in a low box', () => {
  expect(layoutInputs({}, 96).axes.labels).toEqual([]);
});

test('has no labels where they would be distances from an origin', () => {
  expect(layoutInputs({ bText: '1000000', xText: '1000000' }).axes.labels).toEqual([]);
});

test('keeps the point in view', () => {
  assertForAll(anyInputs, 500, (inputs) => {
    const { axes, marker } = layoutInputs({ ...inputs, mode: 'x' });

    expect(containsPoint(axes.plotRect, marker.point)).toBe(true);
  });
});

import { createSnappedTrace, createTrace, findInverseZero, traceAdjacentPoint } from './trace';
import { anyInputs, assertForAll } from '../../../test/reference/arbitraries';
import { parseInputs } from '../../../test/reference/solve';
import { formatPlainText } from '../expression/format-plain-text';
import { buildAngle } from '../expression/number-builders';
import { buildPosition } from '../solution/display-family';
import { analyzeFunction } from '../solution/function-analysis';

function analyzeInputs(inputs) {
  const { trigFunction, x } = parseInputs({ ...inputs, mode: 'x' });
  return { analyzed: { trigFunction, analysis: analyzeFunction(trigFunction) }, x };
}

/** Returns the x of `trace`, followed by the kinds of its notable points. */
function summarizeTrace({ trigFunction: { angleUnit } }, trace) {
  const zero = findInverseZero(trace);
  const x = zero ? buildPosition(zero.position, angleUnit) : buildAngle(trace.x, angleUnit, trace.notation);
  return [formatPlainText(x), ...trace.notablePoints.map(({ kind }) => kind)];
}

test.each([
  [{ xText: '1' }, 0.02, ['π/3']],
  [{ xText: '1.4' }, 0.02, ['π/2', 'maximum']],
  [{ xText: '1.4', fn: 'tan' }, 0.02, ['π/2', 'pole']],
  [{ xText: '1.4', dText: '−1' }, 0.02, ['π/2', 'zero', 'maximum']],
  [{ xText: '0.3', aText: '3', dText: '−1' }, 0.02, ['arcsin(1/3)', 'zero']],
  [{ xText: '0.5', aText: '3', dText: '−1' }, 0.02, ['π/6']],
  [{ xText: '−0.3', bText: '−2', cText: '1' }, 0.02, ['1/2 − π/4', 'maximum']],
  [{ xText: '403', angleUnit: 'degrees' }, 1, ['405°']],
])('snaps %j at %d units per pixel to %j', (inputs, unitsPerPixel, expectedSummary) => {
  const { analyzed, x } = analyzeInputs(inputs);

  expect(summarizeTrace(analyzed, createSnappedTrace(analyzed, x, unitsPerPixel))).toEqual(expectedSummary);
});

test.each([
  [0.02, '1.23'],
  [0.002, '1.235'],
])('rounds x between snap points at %d units per pixel to %s', (unitsPerPixel, expectedText) => {
  const { analyzed, x } = analyzeInputs({ xText: '1.234567' });

  expect(summarizeTrace(analyzed, createSnappedTrace(analyzed, x, unitsPerPixel))).toEqual([expectedText]);
});

test.each([
  [{}, 1, ['π/2', 'maximum']],
  [{}, -1, ['0', 'zero']],
  [{ fn: 'tan', xText: 'π/2' }, 1, ['π', 'zero']],
  [{ fn: 'sec', xText: 'π/2' }, 1, ['π', 'maximum']],
])('steps from %j in direction %d to %j', (inputs, direction, expectedSummary) => {
  const { analyzed, x } = analyzeInputs(inputs);

  const trace = traceAdjacentPoint(analyzed, createTrace(analyzed, x, 'fraction'), direction);

  expect(summarizeTrace(analyzed, trace)).toEqual(expectedSummary);
});

test('always finds a further notable point', () => {
  assertForAll(anyInputs, 300, (inputs) => {
    const { analyzed, x } = analyzeInputs(inputs);
    const first = traceAdjacentPoint(analyzed, createTrace(analyzed, x, 'fraction'), 1);

    const second = traceAdjacentPoint(analyzed, first, 1);

    expect(summarizeTrace(analyzed, second)).not.toEqual(summarizeTrace(analyzed, first));
  });
});

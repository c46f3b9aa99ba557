import * as fc from 'fast-check';

import { layoutAxes } from '@/math/plot/axes-layout';
import { countPeriods } from '@/math/plot/fit-viewport';
import { layoutGraph } from '@/math/plot/graph-layout';
import { getUnscaledFunction } from '@/math/plot/guide-function';
import { getValueAtOffset } from '@/math/plot/viewport';

import { panView, resetView, setParameter, zoomView } from './explore-state';
import { dragOnCircle, dragOnGraph, stepToNotablePoint } from './move-trace';
import { anyInputs, assertForAll } from '../../../test/reference/arbitraries';
import { createTestCanvas } from '../../../test/reference/plot-checks';
import { createState, formatReadout, PLOT_WIDTH } from '../../../test/support/explore-state';

/** A state transition followed by its arguments. */
const anyAction = fc.oneof(
  fc.tuple(fc.constant(setParameter), fc.constantFrom(...'abcd'), fc.constantFrom('−3', '1/4', '4')),
  fc.tuple(fc.constant(zoomView), fc.constantFrom(0.01, 0.5, 100)),
  fc.tuple(fc.constant(panView), fc.constantFrom({ x: 3, y: -2 }, { x: -0.3, y: 0.1 })),
  fc.tuple(fc.constantFrom(dragOnGraph, dragOnCircle), fc.nat(PLOT_WIDTH), fc.constant(PLOT_WIDTH)),
  fc.tuple(fc.constant(stepToNotablePoint), fc.constantFrom(1, -1)),
);

function applyAction(state, [transition, ...transitionArguments]) {
  return transition(state, ...transitionArguments);
}

function listNonFinitePoints({ viewport, trigFunction, tickFunction, start }) {
  const axes = layoutAxes(createTestCanvas(354, 200), {
    viewport,
    trigFunction: tickFunction,
    xOrigin: start.x,
    labeledAxes: 'both',
  });
  const { branches, guideBranches } = layoutGraph(axes, trigFunction, getUnscaledFunction(trigFunction));
  return [...branches, ...guideBranches].flat().filter(({ x, y }) => !Number.isFinite(x + y));
}

describe('setParameter', () => {
  test.each(['a', 'b', 'c', 'd'])('keeps the axes when %s changes', (name) => {
    const state = createState({ fn: 'tan', bText: '1/4' });

    expect(setParameter(state, name, '4').viewport).toBe(state.viewport);
  });

  test('fits the view again if the axes cannot show the new function', () => {
    const { trigFunction, viewport } = setParameter(createState({ bText: '0.000001' }), 'b', '1');

    expect(countPeriods(trigFunction, viewport.x)).toBeCloseTo(1.4);
  });

  test('rounds the x of a former zero after the function has changed', () => {
    const atZero = stepToNotablePoint(createState({ aText: '3', dText: '−1', xText: '0' }), 1);

    expect(formatReadout(setParameter(atZero, 'd', '0'))).toBe('f(0.34) ≈ 1.000461');
  });
});

describe('view', () => {
  test('keeps the x at the focal point fixed while zooming', () => {
    const getFocusX = ({ viewport: { x } }) => getValueAtOffset(x, 0.25 * x.span).toNumber();
    const state = createState();

    expect(getFocusX(zoomView(state, 3, { x: 0.25, y: 0 }))).toBeCloseTo(getFocusX(state), 12);
  });

  test.each([
    [1e9, 1 / 20],
    [1e-9, 12],
  ])('clamps a zoom by %d to %d periods', (scale, expectedCount) => {
    const { trigFunction, viewport } = zoomView(createState(), scale);

    expect(countPeriods(trigFunction, viewport.x)).toBeCloseTo(expectedCount);
  });

  test('returns a point outside the initial view to its start on reset', () => {
    const pannedState = dragOnGraph(panView(createState(), { x: 5, y: 0 }), 100, PLOT_WIDTH);

    expect(formatReadout(resetView(pannedState))).toBe('f(π/4) = √2/2');
  });
});

test('has only finite graph coordinates after any sequence of actions', () => {
  assertForAll(fc.tuple(anyInputs, fc.array(anyAction)), 200, ([inputs, actions]) => {
    const state = actions.reduce(applyAction, createState(inputs));

    expect(listNonFinitePoints(state)).toEqual([]);
  });
});

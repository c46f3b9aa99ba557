import * as fc from 'fast-check';

import { i18n } from '@/i18n/i18n';
import { formatPlainText } from '@/math/expression/format-plain-text';
import { EMPTY_INPUTS } from '@/math/input/calculator-inputs';
import { layoutAxes } from '@/math/plot/axes-layout';
import { countPeriods } from '@/math/plot/fit-viewport';
import { layoutGraph } from '@/math/plot/graph-layout';
import { getUnscaledFunction } from '@/math/plot/guide-function';
import { getValueAtOffset, isInRange } from '@/math/plot/viewport';

import { createCalculationInputs } from './calculation-inputs';
import { describeChanges } from './describe-changes';
import { buildReadout } from './describe-trace';
import { createExploreState, panView, resetView, setParameter, zoomView } from './explore-state';
import { advancePlayback, dragOnCircle, dragOnGraph, stepToNotablePoint } from './move-trace';
import { listSliderStops } from './slider-stops';
import { anyInputs, assertForAll } from '../../../test/reference/arbitraries';
import { createOracle, DEGREE, parseReal, roundForDisplay } from '../../../test/reference/oracle';
import { createTestCanvas, parseNumberLabel } from '../../../test/reference/plot-checks';
import { parseInputs } from '../../../test/reference/solve';

const PLOT_WIDTH = 300;
const CIRCLE_RADIUS = 80;

function createState(inputs = {}) {
  return createExploreState({ ...EMPTY_INPUTS, ...inputs }, parseInputs(inputs));
}

function formatReadout({ trigFunction, trace }) {
  return formatPlainText(buildReadout(trigFunction, trace));
}

describe('tracing', () => {
  test('starts at the beginning of period n in step mode', () => {
    expect(formatReadout(createState({ fn: 'cos', mode: 'step', nText: '−2' }))).toBe('f(−4π) = 1');
  });

  test.each([
    [{ bText: '2' }, 2.1, 'f(π/3) = √3/2'],
    [{ bText: '−1', xText: '0' }, 0.5, 'f(−π/6) = 1/2'],
    [{ xText: '350', angleUnit: 'degrees' }, 0.5, 'f(390°) = 1/2'],
  ])('turns the angle of %j the shorter way to %d radians', (inputs, radians, expectedReadout) => {
    expect(formatReadout(dragOnCircle(createState(inputs), radians, CIRCLE_RADIUS))).toBe(expectedReadout);
  });

  test('moves the view along when a screen reader steps out of it', () => {
    const { viewport, trace } = [1, 1, 1, 1, 1, 1].reduce(stepToNotablePoint, createState());

    expect(isInRange(viewport.x, trace.x)).toBe(true);
  });

  test('shows the correctly rounded value at the x that it displays', () => {
    assertForAll(fc.tuple(anyInputs, fc.nat(PLOT_WIDTH)), 60, ([inputs, pointerX]) => {
      const readout = formatReadout(dragOnGraph(createState(inputs), pointerX, PLOT_WIDTH));
      const [, xText, degreeSign, valueText] = /^f\((−?[\d.]+)(°?)\) ≈ (.*)$/.exec(readout) ?? [];
      fc.pre(xText !== undefined);

      const expectedValue = createOracle(inputs).getValue(parseReal(xText).times(degreeSign ? DEGREE : 1));

      expect(parseNumberLabel(valueText)).toBe(roundForDisplay(expectedValue).toNumber());
    });
  });
});

describe('playback', () => {
  test('turns the angle a quarter in 1.5 seconds', () => {
    const state = advancePlayback(
      { ...createState({ xText: '0', angleUnit: 'degrees' }), isPlaying: true },
      1500,
    );

    expect(formatReadout(state)).toBe('f(90°) = 1');
  });

  test('continues a full turn further left when the point leaves the view', () => {
    const state = advancePlayback(
      { ...createState({ xText: '0', angleUnit: 'degrees' }), isPlaying: true },
      4500,
    );

    expect(formatReadout(state)).toBe('f(−90°) = −1');
  });
});

describe('sliders', () => {
  function listStopLabels(name, inputs) {
    const state = createState(inputs);
    const stops = listSliderStops(name, state.trigFunction, state.inputs[`${name}Text`]);
    return stops.map(({ equation }) => formatPlainText(equation)).join('; ');
  }

  test.each([
    ['a', 'a = −1/4; a = 1/4'],
    ['b', 'b = −1/4; b = 1/4'],
  ])('skips 0 for %s', (name, expectedLabels) => {
    expect(listStopLabels(name, {})).toContain(expectedLabels);
  });

  test.each([
    ['a', { aText: '1.7' }, 'a = 3/2; a = 1.7; a = 2'],
    ['a', { aText: '1.5' }, 'a = 1; a = 1.5; a = 2'],
    ['c', { cText: '10', angleUnit: 'degrees' }, 'c = 0°; c = 10°; c = 30°'],
  ])('has one stop of %s for the entered value in %j', (name, inputs, expectedLabels) => {
    expect(listStopLabels(name, inputs)).toContain(expectedLabels);
  });

  test.each(['a', 'b', 'c', 'd'])('keeps the axes when %s changes', (name) => {
    const state = createState({ fn: 'tan', bText: '1/4' });

    expect(setParameter(state, name, '4').viewport).toBe(state.viewport);
  });

  test('fits the view again if the axes cannot show the new function', () => {
    const { trigFunction, viewport } = setParameter(createState({ bText: '0.000001' }), 'b', '1');

    expect(countPeriods(trigFunction, viewport.x)).toBeCloseTo(1.4);
  });

  test('no longer claims a zero after the function has changed', () => {
    const atZero = stepToNotablePoint(createState({ aText: '3', dText: '−1', xText: '0' }), 1);

    expect(formatReadout(setParameter(atZero, 'd', '0'))).toBe('f(0.34) ≈ 1.000461');
  });

  test.each([
    [{ aText: '2', bText: '2' }, 'Twice as tall. Repeats every π instead of 2π.'],
    [{ fn: 'tan', aText: '−1/2' }, 'Half as steep. Flipped upside down.'],
    [{ aText: '1/4', bText: '−1' }, 'Only 1/4 as tall. Mirrored left to right.'],
    [{ aText: '3', dText: '−2' }, '3 times as tall. Moved down by 2.'],
    [
      { bText: '3', cText: '90', angleUnit: 'degrees' },
      'Repeats every 120° instead of 360°. Moved left by 30°.',
    ],
    [{ cText: '−π/3', dText: '1.23456789012' }, 'Moved right by π/3. Moved up by about 1.234568.'],
  ])('describes %j', (inputs, expectedText) => {
    expect(describeChanges(i18n.t, parseInputs(inputs).trigFunction)).toBe(expectedText);
  });
});

describe('view', () => {
  test('keeps the x under the fingers in place while zooming', () => {
    const getFocusX = ({ viewport: { x } }) => getValueAtOffset(x, 0.25 * x.span).toNumber();
    const state = createState();

    expect(getFocusX(zoomView(state, 3, { x: 0.25, y: 0 }))).toBeCloseTo(getFocusX(state), 12);
  });

  test.each([
    [1e9, 1 / 20],
    [1e-9, 12],
  ])('limits a zoom by %d to %d periods', (scale, expectedCount) => {
    const { trigFunction, viewport } = zoomView(createState(), scale);

    expect(countPeriods(trigFunction, viewport.x)).toBeCloseTo(expectedCount);
  });

  test('returns a far point to its start on reset', () => {
    const farState = dragOnGraph(panView(createState(), { x: 5, y: 0 }), 100, PLOT_WIDTH);

    expect(formatReadout(resetView(farState))).toBe('f(π/4) = √2/2');
  });

  test('has a drawable graph after any sequence of actions', () => {
    const anyAction = fc.oneof(
      fc.tuple(fc.constant(setParameter), fc.constantFrom(...'abcd'), fc.constantFrom('−3', '1/4', '4')),
      fc.tuple(fc.constant(zoomView), fc.constantFrom(0.01, 0.5, 100)),
      fc.tuple(fc.constant(panView), fc.constantFrom({ x: 3, y: -2 }, { x: -0.3, y: 0.1 })),
      fc.tuple(fc.constantFrom(dragOnGraph, dragOnCircle), fc.nat(PLOT_WIDTH), fc.constant(PLOT_WIDTH)),
      fc.tuple(fc.constant(stepToNotablePoint), fc.constantFrom(1, -1)),
    );
    assertForAll(fc.tuple(anyInputs, fc.array(anyAction)), 200, ([inputs, actions]) => {
      const state = actions.reduce(
        (current, [apply, ...values]) => apply(current, ...values),
        createState(inputs),
      );

      const { viewport, trigFunction, tickFunction, start } = state;
      const axes = layoutAxes(createTestCanvas(354, 200), {
        viewport,
        trigFunction: tickFunction,
        xOrigin: start.x,
        labeledAxes: 'both',
      });
      const { branches, guideBranches } = layoutGraph(axes, trigFunction, getUnscaledFunction(trigFunction));
      expect([...branches, ...guideBranches].flat().filter(({ x, y }) => !Number.isFinite(x + y))).toEqual(
        [],
      );
    });
  });
});

describe('calculation inputs', () => {
  test('keeps step mode if the point has not moved', () => {
    const state = setParameter(createState({ mode: 'step', nText: '3' }), 'a', '2');

    expect(createCalculationInputs(state)).toMatchObject({ mode: 'step', nText: '3', aText: '2' });
  });

  test.each([
    [{ mode: 'step', nText: '1' }, '5π/2'],
    [{ bText: '7', xText: '0', angleUnit: 'degrees' }, '90/7'],
    [{ fn: 'tan', cText: '1', xText: '0' }, '0.570796326794897'],
  ])('enters the next notable point of %j as x = %s', (inputs, xText) => {
    expect(createCalculationInputs(stepToNotablePoint(createState(inputs), 1))).toMatchObject({
      mode: 'x',
      xText,
    });
  });

  test.each([{ xText: '1000000' }, { xText: '1', bText: '12345678901234567890123456789012' }])(
    'has none for the next notable point of %j',
    (inputs) => {
      expect(createCalculationInputs(stepToNotablePoint(createState(inputs), 1))).toBeNull();
    },
  );
});

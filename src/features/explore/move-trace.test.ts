import * as fc from 'fast-check';

import { isInRange } from '@/math/plot/viewport';

import { zoomView } from './explore-state';
import { advancePlayback, dragOnCircle, dragOnGraph, stepToNotablePoint } from './move-trace';
import { anyInputs, assertForAll } from '../../../test/reference/arbitraries';
import { createOracle, DEGREE, parseReal, roundForDisplay } from '../../../test/reference/oracle';
import { parseNumberLabel } from '../../../test/reference/plot-checks';
import { createState, formatReadout, PLOT_WIDTH } from '../../../test/support/explore-state';

const CIRCLE_RADIUS = 80;

/** Parses a readout such as `f(1.2) ≈ 0.932039`. Returns null for any other form. */
function parseRoundedReadout(readout: string) {
  const match = /^f\((−?[\d.]+)(°?)\) ≈ (.*)$/.exec(readout);
  if (match === null) return null;
  const [, xText, degreeSign, valueText] = match;
  return { xRadians: parseReal(xText).times(degreeSign ? DEGREE : 1), value: parseNumberLabel(valueText) };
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

  test('pans the view to a notable point that is outside it', () => {
    const zoomedState = zoomView(createState(), 20);

    const { viewport, trace } = stepToNotablePoint(zoomedState, 1);

    expect(isInRange(viewport.x, trace.x)).toBe(true);
  });

  test('shows the correctly rounded value at the x that it displays', () => {
    assertForAll(fc.tuple(anyInputs, fc.nat(PLOT_WIDTH)), 60, ([inputs, pointerX]) => {
      const readout = formatReadout(dragOnGraph(createState(inputs), pointerX, PLOT_WIDTH));
      const roundedReadout = parseRoundedReadout(readout);
      fc.pre(roundedReadout !== null);

      const expectedValue = createOracle(inputs).getValue(roundedReadout.xRadians);

      expect(roundedReadout.value).toBe(roundForDisplay(expectedValue).toNumber());
    });
  });
});

describe('playback', () => {
  test('advances the angle by a quarter turn in 1.5 seconds', () => {
    const state = advancePlayback(
      { ...createState({ xText: '0', angleUnit: 'degrees' }), isPlaying: true },
      1500,
    );

    expect(formatReadout(state)).toBe('f(90°) = 1');
  });

  test('wraps the point by a full turn when it leaves the view', () => {
    const state = advancePlayback(
      { ...createState({ xText: '0', angleUnit: 'degrees' }), isPlaying: true },
      4500,
    );

    expect(formatReadout(state)).toBe('f(−90°) = −1');
  });
});

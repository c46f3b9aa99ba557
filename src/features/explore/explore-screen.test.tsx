import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as curveSampling from '@/math/plot/sample-curve';

import { getField, pressButton } from '../../../test/support/calculator-actions';
import { advanceTime, renderApp } from '../../../test/support/render-app';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(() => Promise.resolve()) }));

const HIDDEN = { includeHiddenElements: true };
/** In a view that is centered on x = 0 with b = 1, this pixel is near the angle π/2. */
const QUARTER_TURN_POINTER_X = 380;

afterEach(() => jest.clearAllMocks());

function renderExplore(inputs = {}) {
  return renderApp({ initialUrl: `/explore?${new URLSearchParams(inputs)}` });
}

function getAdjustable(name = 'Point on the graph') {
  return screen.getByRole('adjustable', { name });
}

function getSpokenTrace() {
  return getAdjustable().props['aria-valuetext'];
}

function getCurvePath() {
  return screen.getAllByTestId('curve', HIDDEN).at(-1).props.d;
}

function adjustValue(name: string, actionName: 'increment' | 'decrement') {
  fireEvent(getAdjustable(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Fires a gesture that becomes active without movement and then reports each of `updates`. */
function fireGesture(testId: string, updates: object[]) {
  const activeEvents = [{ scale: 1, translationX: 0 }, ...updates].map((update) => ({
    ...update,
    state: State.ACTIVE,
  }));
  act(() => fireGestureHandler(getByGestureTestId(testId), activeEvents));
}

describe('opening', () => {
  test.each([
    ['sin', '1 over 2'],
    ['cos', 'square root of 3, over 2'],
    ['tan', 'square root of 3, over 3'],
    ['csc', '2'],
    ['sec', '2 square root of 3, over 3'],
    ['cot', 'square root of 3'],
  ])('starts with the exact value of %s at the entered x', async (fn, expectedValue) => {
    await renderExplore({ fn, xText: '30', angleUnit: 'degrees' });

    expect(screen.getByRole('math', { name: `f of 30 degrees equals ${expectedValue}` })).toBeVisible();
  });

  test('explains a link that is not a calculation', async () => {
    await renderExplore({ fn: 'log' });

    expect(screen.getByText(/doesn’t describe a calculation/)).toBeVisible();
  });

  test('offers the values of an invalid link in the Calculator', async () => {
    const { user } = await renderExplore({ bText: '0' });

    await pressButton(user, 'Open the calculator');

    expect(getField('Frequency b')).toHaveDisplayValue('0');
  });

  test('has no shift sliders without options', async () => {
    await renderExplore();

    expect(screen.queryByRole('adjustable', { name: 'Phase c' })).toBeNull();
  });

  test('has shift sliders if the inputs use an option', async () => {
    await renderExplore({ dText: '1' });

    expect(getAdjustable('Phase c')).toBeVisible();
  });

  test('has shift sliders if the options of the Calculator are open', async () => {
    const { user } = await renderApp();

    await pressButton(user, 'More options');
    await pressButton(user, 'Explore');

    expect(getAdjustable('Vertical shift d')).toBeVisible();
  });
});

describe('tracing', () => {
  test('names the point that a drag snaps to', async () => {
    await renderExplore({ xText: '0' });

    fireGesture('graph-drag', [{ x: QUARTER_TURN_POINTER_X }]);

    expect(screen.getByText('Maximum')).toBeVisible();
  });

  test('gives one haptic while a drag stays on a snap point', async () => {
    await renderExplore({ xText: '0' });

    fireGesture('graph-drag', [{ x: QUARTER_TURN_POINTER_X }]);
    fireGesture('graph-drag', [{ x: QUARTER_TURN_POINTER_X + 2 }]);

    expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('does not sample the curve again', async () => {
    await renderExplore({ xText: '0' });
    const sampleCurve = jest.spyOn(curveSampling, 'sampleCurve');

    fireGesture('graph-drag', [{ x: 100 }, { x: 200 }]);

    expect(sampleCurve).not.toHaveBeenCalled();
  });

  test('leaves the point in place when one finger remains after a pan', async () => {
    await renderExplore();
    const initialTrace = getSpokenTrace();

    fireGesture('graph-drag', [
      { x: 100, translationX: 20, numberOfPointers: 2 },
      { x: 50, translationX: 30, numberOfPointers: 1 },
    ]);

    expect(getSpokenTrace()).toBe(initialTrace);
  });

  test.each([
    ['increment', 'Pole: f of pi over 2 is undefined'],
    ['decrement', 'Zero: f of 0 equals 0'],
  ])('speaks the adjacent notable point on %s', async (actionName, expectedAnnouncement) => {
    await renderExplore({ fn: 'tan' });

    adjustValue('Point on the graph', actionName);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedAnnouncement);
  });
});

describe('sliders and view', () => {
  test('says what a slider changed', async () => {
    await renderExplore();

    fireEvent(screen.getByTestId('slider-a', HIDDEN), 'valueChange', 13);

    expect(screen.getByText('Twice as tall.')).toBeVisible();
  });

  test('lets a screen reader step through a slider', async () => {
    await renderExplore();

    adjustValue('Frequency b', 'decrement');

    expect(getAdjustable('Frequency b')).toHaveAccessibilityValue({ text: 'b equals 1 over 2' });
  });

  test('shows more poles after a pinch out', async () => {
    await renderExplore({ fn: 'tan', xText: '0' });

    fireGesture('graph-pinch', [{ scale: 0.5 }]);

    expect(screen.getAllByTestId('pole-line', HIDDEN)).toHaveLength(6);
  });

  test('restores the view on reset', async () => {
    const { user } = await renderExplore();
    const initialPath = getCurvePath();
    fireGesture('graph-pinch', [{ scale: 0.5 }]);

    await pressButton(user, 'Reset view');

    expect(getCurvePath()).toBe(initialPath);
  });
});

describe('playback', () => {
  async function renderPlayingExplore() {
    const { user } = await renderExplore({ xText: '0' });
    await pressButton(user, 'Play');
    await advanceTime(200);
    return { user };
  }

  test('moves the point', async () => {
    await renderPlayingExplore();

    expect(getSpokenTrace()).toMatch(/^f of 0\.[12]\d* is approximately/);
  });

  test('stops on touch', async () => {
    await renderPlayingExplore();

    fireEvent(getAdjustable(), 'touchStart');
    const stoppedTrace = getSpokenTrace();
    await advanceTime(200);

    expect(getSpokenTrace()).toBe(stoppedTrace);
  });

  test('stops when the screen loses focus', async () => {
    const { user } = await renderPlayingExplore();

    act(() => router.push('/result'));
    await pressButton(user, 'Back');

    expect(screen.getByRole('button', { name: 'Play' })).toBeVisible();
  });
});

describe('Calculate with these values', () => {
  async function calculateAtMaximum(inputs = {}) {
    const app = await renderExplore(inputs);
    adjustValue('Amplitude a', 'increment');
    adjustValue('Point on the graph', 'increment');
    await pressButton(app.user, 'Calculate with these values');
    await advanceTime(10);
    return app;
  }

  test('opens the Result of the traced point', async () => {
    await calculateAtMaximum();

    expect(screen.getByTestId('answer')).toContainElement(
      screen.getAllByRole('math', { name: 'f of pi over 2 equals 3 over 2' })[0],
    );
  });

  test('saves one entry', async () => {
    const { services } = await calculateAtMaximum();

    expect(await services.storage.calculations.countEntries()).toBe(1);
  });

  test('fills the Calculator', async () => {
    await calculateAtMaximum();

    act(() => router.dismissAll());

    expect(getField('Value x')).toHaveDisplayValue('π/2');
  });

  test('explains an x that the Calculator does not accept', async () => {
    await calculateAtMaximum({ xText: '1000000' });

    expect(screen.getByText('This x is too large or too long for the calculator.')).toBeVisible();
  });
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import * as curveSampling from '@/math/plot/sample-curve';
import { playSelectionHaptic } from '@/ui/haptics';

import { pressButton } from '../../../test/support/calculator-actions';
import { INCLUDE_HIDDEN } from '../../../test/support/element-queries';
import {
  adjustValue,
  fireGesture,
  fireTap,
  getAdjustable,
  getCurvePath,
  getSpokenTrace,
  renderExplore,
} from '../../../test/support/explore-actions';
import { advanceTime } from '../../../test/support/render-app';

/** In a view that is centered on x = 0 with b = 1, this pixel is near the angle π/2. */
const QUARTER_TURN_POINTER_X = 380;
/** Above the center of the circle at its estimated size, which applies without a layout event. */
const CIRCLE_TOP_POINTER = { x: 135, y: 0 };

describe('tracing', () => {
  test('names the point that a drag snaps to', async () => {
    await renderExplore({ xText: '0' });

    fireGesture('graph-drag', [{ x: QUARTER_TURN_POINTER_X }]);

    expect(screen.getByText('Maximum')).toBeVisible();
  });

  test('plays one haptic while a drag stays on a snap point', async () => {
    await renderExplore({ xText: '0' });

    fireGesture('graph-drag', [{ x: QUARTER_TURN_POINTER_X }]);
    fireGesture('graph-drag', [{ x: QUARTER_TURN_POINTER_X + 2 }]);

    expect(playSelectionHaptic).toHaveBeenCalledTimes(1);
  });

  test('moves the point to a tap', async () => {
    await renderExplore({ xText: '0' });

    fireTap('graph-tap', QUARTER_TURN_POINTER_X);

    expect(getSpokenTrace()).toBe('Maximum: f of pi over 2 equals 1');
  });

  test('moves the point to the angle of a drag on the unit circle', async () => {
    await renderExplore();

    fireGesture('circle-drag', [CIRCLE_TOP_POINTER]);

    expect(getSpokenTrace()).toBe('Maximum: f of pi over 2 equals 1');
  });

  test('does not sample the curve again', async () => {
    await renderExplore({ xText: '0' });
    const sampleCurve = jest.spyOn(curveSampling, 'sampleCurve');

    fireGesture('graph-drag', [{ x: 100 }, { x: 200 }]);

    expect(sampleCurve).not.toHaveBeenCalled();
  });

  test('does not move the point when one pointer remains after a pan', async () => {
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
  ])('announces the adjacent notable point on %s', async (actionName, expectedAnnouncement) => {
    await renderExplore({ fn: 'tan' });

    adjustValue('Point on the graph', actionName);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedAnnouncement);
  });
});

describe('sliders and view', () => {
  test('describes the change that a slider made', async () => {
    await renderExplore();

    fireEvent(screen.getByTestId('slider-a', INCLUDE_HIDDEN), 'valueChange', 13);

    expect(screen.getByText('Twice as tall.')).toBeVisible();
  });

  test('selects the adjacent stop on a screen-reader action', async () => {
    await renderExplore();

    adjustValue('Frequency b', 'decrement');

    expect(getAdjustable('Frequency b')).toHaveAccessibilityValue({ text: 'b equals 1 over 2' });
  });

  test('shows more poles after a pinch that zooms out', async () => {
    await renderExplore({ fn: 'tan', xText: '0' });

    fireGesture('graph-pinch', [{ scale: 0.5 }]);

    expect(screen.getAllByTestId('pole-line', INCLUDE_HIDDEN)).toHaveLength(6);
  });

  test('draws all branches of the curve as one path', async () => {
    await renderExplore({ fn: 'tan' });

    adjustValue('Frequency b', 'increment');

    expect(screen.getAllByTestId('curve', INCLUDE_HIDDEN)).toHaveLength(1);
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

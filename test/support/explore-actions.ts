import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { INCLUDE_HIDDEN } from './element-queries';
import { renderApp } from './render-app';

export function renderExplore(inputs = {}) {
  return renderApp({ initialUrl: `/explore?${new URLSearchParams(inputs)}` });
}

export function getAdjustable(name = 'Point on the graph') {
  return screen.getByRole('adjustable', { name });
}

export function getSpokenTrace() {
  return getAdjustable().props['aria-valuetext'];
}

export function getCurvePath() {
  return screen.getAllByTestId('curve', INCLUDE_HIDDEN).at(-1).props.d;
}

export function adjustValue(name: string, actionName: 'increment' | 'decrement') {
  fireEvent(getAdjustable(name), 'accessibilityAction', { nativeEvent: { actionName } });
}

/** Fires a gesture that becomes active without movement and then reports each of `updates`. */
export function fireGesture(testId: string, updates: object[]) {
  const activeEvents = [{ scale: 1, translationX: 0 }, ...updates].map((update) => ({
    ...update,
    state: State.ACTIVE,
  }));
  act(() => fireGestureHandler(getByGestureTestId(testId), activeEvents));
}

export function fireTap(testId: string, x: number) {
  act(() => fireGestureHandler(getByGestureTestId(testId), [{ x, state: State.ACTIVE }]));
}

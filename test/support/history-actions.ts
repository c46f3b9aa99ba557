import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
// In Jest, `jest-utils` resolves to the compiled library, which rejects gestures created by its source.
import { fireGestureHandler } from 'react-native-gesture-handler/src/jestUtils';

import { pressButton } from './calculator-actions';
import { listSpokenFormulas } from './element-queries';
import { advanceTime, type User, waitForStorage } from './render-app';

function findAncestor(element, predicate) {
  return predicate(element) ? element : findAncestor(element.parent, predicate);
}

function getRowIndex(row): number {
  return findAncestor(row, (element) => element.props.index !== undefined).props.index;
}

export async function openHistory(user: User) {
  await pressButton(user, 'Open history');
  await waitForStorage();
}

/** Returns the mounted rows from top to bottom. FlashList's recycling puts them in the tree in any order. */
export function listRows() {
  const rows = within(screen.getByTestId('history-list'))
    .getAllByRole('button')
    .filter((button) => button.props.accessibilityActions);
  return rows.sort((left, right) => getRowIndex(left) - getRowIndex(right));
}

/** Returns the spoken function of each row, such as "2 times sine of x". */
export function listRowFunctions(): string[] {
  return listRows().map((row) => listSpokenFormulas(row)[0]);
}

export async function swipeRowLeft(row) {
  // Reanimated's mock measures every position as 0, so the swipeable takes this width as that of its action.
  fireEvent(row, 'layout', { nativeEvent: { layout: { width: 88 } } });
  const panDetector = findAncestor(
    row,
    (element) => element.props.gesture?.handlerName === 'PanGestureHandler',
  );
  act(() =>
    fireGestureHandler(panDetector.props.gesture, [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: -20 },
      { translationX: -100 },
      { state: State.END, translationX: -100 },
    ]),
  );
  await advanceTime();
}

export async function deleteRow(user: User, row) {
  await swipeRowLeft(row);
  await pressButton(user, 'Delete');
  await waitForStorage();
}

export async function pressClearAll(user: User) {
  await pressButton(user, 'Clear all');
  await waitForStorage();
}

export async function scrollHistoryTo(offsetY: number) {
  fireEvent.scroll(screen.getByTestId('history-list'), {
    nativeEvent: { contentOffset: { x: 0, y: offsetY } },
  });
  await waitForStorage();
}

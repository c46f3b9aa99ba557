import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from '../../../test/support/calculator-actions';
import {
  deleteRow,
  listRowFunctions,
  listRows,
  pressClearAll,
  swipeRowLeft,
} from '../../../test/support/history-actions';
import { createPendingPromise } from '../../../test/support/pending-promise';
import { waitForStorage } from '../../../test/support/render-app';
import { NEWEST_FIRST_FUNCTIONS, renderNumberedEntries } from '../../../test/support/render-history';
import { rejectNextCall } from '../../../test/support/test-storage';

describe('swiping', () => {
  test('does not delete the entry', async () => {
    await renderNumberedEntries();

    await swipeRowLeft(listRows()[0]);
    await waitForStorage();

    expect(listRowFunctions()).toEqual(NEWEST_FIRST_FUNCTIONS);
  });

  test('ignores a press on the swiped row', async () => {
    const { user } = await renderNumberedEntries();
    await swipeRowLeft(listRows()[0]);

    await user.press(listRows()[0]);

    expect(screen).toHavePathname('/history');
  });

  test('closes the open row when another one is swiped', async () => {
    await renderNumberedEntries();
    await swipeRowLeft(listRows()[0]);

    await swipeRowLeft(listRows()[1]);

    expect(screen.getAllByRole('button', { name: 'Delete' })).toHaveLength(1);
  });
});

describe('deleting an entry', () => {
  test('removes the swiped entry from the database', async () => {
    const { user, storage } = await renderNumberedEntries();

    await deleteRow(user, listRows()[1]);

    const { entries } = await storage.calculations.fetchPage('oldest');
    expect(entries.map((entry) => entry.calculation.inputs.fn)).toEqual(['sin', 'tan']);
  });

  test('leaves no recycled row open', async () => {
    const { user } = await renderNumberedEntries(40);

    await deleteRow(user, listRows()[0]);

    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test('is available as a screen-reader action', async () => {
    await renderNumberedEntries();

    fireEvent(listRows()[0], 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await waitForStorage();

    expect(listRowFunctions()).toEqual(['cosine of x', 'sine of x']);
  });

  test('is announced', async () => {
    const { user } = await renderNumberedEntries();

    await deleteRow(user, listRows()[0]);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Calculation deleted');
  });

  test('shows the empty state after the last entry', async () => {
    const { user } = await renderNumberedEntries(1);

    await deleteRow(user, listRows()[0]);

    expect(screen.getByText('No calculations yet.')).toBeVisible();
  });
});

describe('a failed delete', () => {
  async function renderFailedDelete() {
    const { user, storage } = await renderNumberedEntries();
    rejectNextCall(storage, 'deleteEntry');
    await deleteRow(user, listRows()[0]);
    return user;
  }

  test('shows a message', async () => {
    await renderFailedDelete();

    expect(screen.getByText(/Couldn’t delete that calculation/)).toBeVisible();
  });

  test('keeps the entry', async () => {
    await renderFailedDelete();

    expect(listRowFunctions()).toEqual(NEWEST_FIRST_FUNCTIONS);
  });

  test('can be retried', async () => {
    const user = await renderFailedDelete();

    await pressButton(user, 'Retry');
    await waitForStorage();

    expect(listRowFunctions()).toEqual(['cosine of x', 'sine of x']);
  });
});

describe('"Clear all"', () => {
  test.each([
    [1, 'Delete 1 calculation?'],
    [120, 'Delete all 120 calculations?'],
  ])('states the count of %d in its confirmation', async (entryCount, title) => {
    const { user, services } = await renderNumberedEntries(entryCount);

    await pressClearAll(user);

    expect(services.showConfirmDialog).toHaveBeenCalledWith(expect.objectContaining({ title }));
  });

  test.each([
    [true, 0],
    [false, 120],
  ])('with isConfirmed = %s leaves %d of 120 entries', async (isConfirmed, expectedCount) => {
    const { user, storage } = await renderNumberedEntries(120, {
      showConfirmDialog: async () => isConfirmed,
    });

    await pressClearAll(user);

    expect(await storage.calculations.countEntries()).toBe(expectedCount);
  });

  test('opens one confirmation dialog on a double tap', async () => {
    const showConfirmDialog = jest.fn(createPendingPromise);
    const { user } = await renderNumberedEntries(3, { showConfirmDialog });

    await pressClearAll(user);
    await pressClearAll(user);

    expect(showConfirmDialog).toHaveBeenCalledTimes(1);
  });

  test('shows a message when it fails', async () => {
    const { user, storage } = await renderNumberedEntries();
    rejectNextCall(storage, 'deleteAllEntries');

    await pressClearAll(user);

    expect(screen.getByText(/Couldn’t clear your history/)).toBeVisible();
  });
});

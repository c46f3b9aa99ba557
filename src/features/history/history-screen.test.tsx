import { screen } from '@testing-library/react-native';

import { createAppStorage } from '@/storage/app-storage';
import { PAGE_SIZE } from '@/storage/calculation-repository';
import { createSqliteDriver } from '@/storage/sqlite-driver';

import { pressButton, selectOption } from '../../../test/support/calculator-actions';
import { listSpokenFormulas } from '../../../test/support/element-queries';
import {
  deleteRow,
  listRowFunctions,
  listRows,
  scrollHistoryTo,
} from '../../../test/support/history-actions';
import { createPendingPromise } from '../../../test/support/pending-promise';
import { advanceTime, waitForStorage } from '../../../test/support/render-app';
import {
  NEWEST_FIRST_FUNCTIONS,
  renderHistory,
  renderNumberedEntries,
} from '../../../test/support/render-history';
import { returnFromBackground } from '../../../test/support/system-events';
import {
  createCalculation,
  createStorageWithEntries,
  createTestStorage,
  createUnavailableStorage,
  listNumberedInputs,
  rejectNextCall,
} from '../../../test/support/test-storage';

const UNREADABLE_LABEL = 'This entry can’t be read';

/** Shows the last rows of the first page at the row height of the Jest set-up. */
const FIRST_PAGE_END_OFFSET = (PAGE_SIZE - 5) * 73;

describe('a row', () => {
  const TWO_DAYS_MS = 48 * 60 * 60 * 1000;

  async function renderEntryOfToday() {
    const storage = createTestStorage();
    await storage.calculations.saveCalculation(createCalculation({}, jest.getRealSystemTime()));
    await renderHistory(storage);
  }

  test.each([
    [{ fn: 'cos', aText: '2', bText: '1/2', xText: '−π/3' }, '2·cos(1/2·x) f(−π/3) = √3 ≈ 1.732051'],
    [{ fn: 'sin' }, 'sin(x) f(π/4) = √2/2 ≈ 0.707107'],
    [{ fn: 'tan', xText: 'π/2' }, 'tan(x) f(π/2) undefined (pole)'],
    [{ fn: 'sin', mode: 'step', nText: '−1' }, 'sin(x) n = −1: [−2π, 0)'],
    [{ fn: 'sec', cText: '15', dText: '1', angleUnit: 'degrees' }, 'sec(x + 15°) + 1 Degrees f(45°) = 3'],
  ])('shows the function, the inputs and the result of %j', async (inputs, expectedText) => {
    await renderHistory(await createStorageWithEntries([inputs]));

    expect(listRows()[0]).toHaveTextContent(expectedText, {
      exact: false,
      normalizer: (text) => text.replace(/\s/g, ''),
    });
  });

  test('labels its formulas with spoken math', async () => {
    await renderHistory(await createStorageWithEntries([{ fn: 'cos', xText: '0' }]));

    expect(listSpokenFormulas(listRows()[0])).toEqual(['cosine of x', 'f of 0 equals 1']);
  });

  test('shows "Today" for an entry of the current day', async () => {
    await renderEntryOfToday();

    expect(listRows()[0]).toHaveTextContent(/Today/);
  });

  test('stops showing "Today" when the app returns on a later day', async () => {
    await renderEntryOfToday();

    jest.setSystemTime(Date.now() + TWO_DAYS_MS);
    await returnFromBackground();

    expect(listRows()[0]).not.toHaveTextContent(/Today/);
  });
});

describe('sorting', () => {
  test('lists the newest entry first by default', async () => {
    await renderNumberedEntries();

    expect(listRowFunctions()).toEqual(NEWEST_FIRST_FUNCTIONS);
  });

  test('lists the oldest entry first on request', async () => {
    const { user } = await renderNumberedEntries();

    await selectOption(user, 'Oldest');

    expect(listRowFunctions()).toEqual(['sine of x', 'cosine of x', 'tangent of x']);
  });

  test('keeps the order after a restart', async () => {
    const { user, storage } = await renderNumberedEntries();
    await selectOption(user, 'Oldest');
    await waitForStorage();
    screen.unmount();

    await renderHistory(storage);

    expect(screen.getByRole('radio', { name: 'Oldest' })).toBeChecked();
  });
});

describe('paging', () => {
  const OLDEST_ROW_NAME = /f of 0 equals/;

  test('mounts at most 30 of 500 rows', async () => {
    await renderNumberedEntries(500);

    expect(listRows().length).toBeLessThanOrEqual(30);
  });

  test('appends the next page near the end of the list', async () => {
    await renderNumberedEntries(PAGE_SIZE + 1);

    await scrollHistoryTo(FIRST_PAGE_END_OFFSET);

    expect(screen.getByRole('button', { name: OLDEST_ROW_NAME })).toBeVisible();
  });

  test('appends the next page when its failed query is retried', async () => {
    const { user, storage } = await renderNumberedEntries(PAGE_SIZE + 1);
    rejectNextCall(storage, 'fetchPage');
    await scrollHistoryTo(FIRST_PAGE_END_OFFSET);

    await pressButton(user, 'Retry');

    expect(screen.getByRole('button', { name: OLDEST_ROW_NAME })).toBeVisible();
  });
});

describe('loading', () => {
  test('shows a placeholder while the query of the first page is pending', async () => {
    const storage = createTestStorage();
    jest.spyOn(storage.calculations, 'fetchPage').mockReturnValue(createPendingPromise());

    await renderHistory(storage);
    await advanceTime(1000);

    expect(screen.getByRole('progressbar', { name: 'Loading history' })).toBeVisible();
  });

  test('shows an error when the database does not open', async () => {
    await renderHistory(createUnavailableStorage());

    expect(screen.getByRole('heading', { name: 'Couldn’t open your history' })).toBeVisible();
  });

  test('shows the entries when a failed load is retried', async () => {
    const storage = await createStorageWithEntries(listNumberedInputs(3));
    rejectNextCall(storage, 'fetchPage');
    const { user } = await renderHistory(storage);

    await pressButton(user, 'Try again');

    expect(listRowFunctions()).toEqual(NEWEST_FIRST_FUNCTIONS);
  });
});

describe.each([`fn = 'log'`, `b_text = '3//4'`, `created_at = null`])('an entry with %s', (assignment) => {
  async function renderUnreadableEntry() {
    const driver = createSqliteDriver(':memory:');
    const adapter = await driver.openAdapter();
    const storage = createAppStorage({ ...driver, openAdapter: async () => adapter });
    await storage.calculations.saveCalculation(createCalculation({ fn: 'sin' }, 1));
    adapter.unsafeExecute({ sqls: [[`update calculations set ${assignment}`, []]] }, jest.fn());
    await storage.calculations.saveCalculation(createCalculation({ fn: 'cos' }, 2));
    return renderHistory(storage);
  }

  test('is listed as unreadable beside the other entries', async () => {
    await renderUnreadableEntry();

    expect(screen.getByRole('button', { name: UNREADABLE_LABEL })).toBeVisible();
    expect(screen.getByRole('button', { name: 'cosine of x' })).toBeVisible();
  });

  test('can be deleted', async () => {
    const { user, services } = await renderUnreadableEntry();

    await deleteRow(user, screen.getByRole('button', { name: UNREADABLE_LABEL }));

    expect(await services.storage.calculations.countEntries()).toBe(1);
  });
});

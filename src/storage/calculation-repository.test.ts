import { PAGE_SIZE } from './calculation-repository';
import { HISTORY_SORTS } from './history-sort';
import {
  createCalculation,
  createStorageWithEntries,
  createTestStorage,
  listNumberedInputs,
} from '../../test/support/test-storage';

const MULTI_PAGE_INPUTS = listNumberedInputs(2 * PAGE_SIZE + 20);

function listXTexts(entries) {
  return entries.map((entry) => entry.calculation.inputs.xText);
}

function listInputsNewestFirst(fn) {
  return MULTI_PAGE_INPUTS.filter((inputs) => inputs.fn === fn).reverse();
}

async function fetchRemainingEntries(calculations, sort, cursor?) {
  const { entries, nextCursor } = await calculations.fetchPage(sort, cursor);
  return nextCursor
    ? [...entries, ...(await fetchRemainingEntries(calculations, sort, nextCursor))]
    : entries;
}

test('returns a saved calculation with all of its options', async () => {
  const { calculations } = createTestStorage();
  const calculation = createCalculation({
    fn: 'sec',
    aText: '−3/4π',
    bText: '2.50',
    cText: '30',
    dText: '−1',
    xText: '007',
    shiftForm: 'factored',
    angleUnit: 'degrees',
  });

  await calculations.saveCalculation(calculation);

  expect((await calculations.fetchPage('newest')).entries).toEqual([{ id: expect.any(String), calculation }]);
});

test('counts the entries of all pages', async () => {
  const { calculations } = await createStorageWithEntries(MULTI_PAGE_INPUTS);

  expect(await calculations.countEntries()).toBe(MULTI_PAGE_INPUTS.length);
});

describe('sorting', () => {
  test.each([
    ['newest', ['4', '3', '2', '1', '0']],
    ['oldest', ['0', '1', '2', '3', '4']],
    ['function', ['3', '0', '4', '1', '2']],
  ])('orders by %s', async (sort, expectedXTexts) => {
    const { calculations } = await createStorageWithEntries(listNumberedInputs(5));

    const { entries } = await calculations.fetchPage(sort);

    expect(listXTexts(entries)).toEqual(expectedXTexts);
  });

  test('orders the six functions as the Calculator does', async () => {
    const alphabeticalInputs = ['cos', 'cot', 'csc', 'sec', 'sin', 'tan'].map((fn) => ({ fn }));
    const { calculations } = await createStorageWithEntries(alphabeticalInputs);

    const { entries } = await calculations.fetchPage('function');

    expect(entries.map((entry) => entry.calculation.inputs.fn)).toEqual([
      'sin',
      'cos',
      'tan',
      'csc',
      'sec',
      'cot',
    ]);
  });

  test('keeps the function order across pages', async () => {
    const { calculations } = await createStorageWithEntries(MULTI_PAGE_INPUTS);
    const expectedInputs = ['sin', 'cos', 'tan'].flatMap(listInputsNewestFirst);

    const entries = await fetchRemainingEntries(calculations, 'function');

    expect(entries.map((entry) => entry.calculation.inputs)).toMatchObject(expectedInputs);
  });
});

describe.each(HISTORY_SORTS)('paging by %s', (sort) => {
  const allXTexts = MULTI_PAGE_INPUTS.map((inputs) => inputs.xText).sort();

  test.each([0, 1000])('returns every entry once when timestamps are %d ms apart', async (intervalMs) => {
    const { calculations } = await createStorageWithEntries(MULTI_PAGE_INPUTS, intervalMs);

    const entries = await fetchRemainingEntries(calculations, sort);

    expect(listXTexts(entries).sort()).toEqual(allXTexts);
  });

  test.each([0, PAGE_SIZE - 1])(
    'returns every entry once when row %d is deleted between pages',
    async (rowIndex) => {
      const { calculations } = await createStorageWithEntries(MULTI_PAGE_INPUTS, 0);
      const firstPage = await calculations.fetchPage(sort);

      await calculations.deleteEntry(firstPage.entries[rowIndex].id);
      const laterEntries = await fetchRemainingEntries(calculations, sort, firstPage.nextCursor);

      expect(listXTexts([...firstPage.entries, ...laterEntries]).sort()).toEqual(allXTexts);
    },
  );
});

describe('deleting', () => {
  test('removes only the entry with the given id', async () => {
    const { calculations } = await createStorageWithEntries(listNumberedInputs(3));
    const { entries } = await calculations.fetchPage('oldest');

    await calculations.deleteEntry(entries[1].id);

    expect(listXTexts((await calculations.fetchPage('oldest')).entries)).toEqual(['0', '2']);
  });

  test('treats SQL in an id as text', async () => {
    const { calculations } = await createStorageWithEntries(listNumberedInputs(3));

    await calculations.deleteEntry("' or '1' = '1");

    expect(await calculations.countEntries()).toBe(3);
  });

  test('deleteAllEntries empties the history', async () => {
    const { calculations } = await createStorageWithEntries(MULTI_PAGE_INPUTS);

    await calculations.deleteAllEntries();

    expect(await calculations.countEntries()).toBe(0);
  });

  test('deleteAllEntries leaves the settings', async () => {
    const { calculations, settings } = await createStorageWithEntries(listNumberedInputs(3));
    const storedSettings = {
      adsRemoved: true,
      historySort: 'oldest',
      lastInputs: createCalculation({ aText: '2' }).inputs,
    };
    await settings.updateSettings(storedSettings);

    await calculations.deleteAllEntries();

    expect(await settings.readSettings()).toEqual(storedSettings);
  });
});

import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import SqliteDatabase from 'better-sqlite3';

import { createAppStorage } from './app-storage';
import { HISTORY_SORTS } from './history-sort';
import { MIGRATIONS, SCHEMA } from './schema';
import { DEFAULT_SETTINGS } from './settings-repository';
import { createSqliteDriver } from './sqlite-driver';
import { createCalculation } from '../../test/support/test-storage';

let databasePath;

beforeEach(() => {
  databasePath = path.join(mkdtempSync(path.join(tmpdir(), 'app-storage-')), 'app.db');
});

afterEach(() => {
  jest.restoreAllMocks();
  rmSync(path.dirname(databasePath), { recursive: true });
});

/** Every call makes a new connection to the same file, as a launch of the app does. */
function openStorage() {
  return createAppStorage(createSqliteDriver(databasePath));
}

function executeSql(sql) {
  new SqliteDatabase(databasePath).exec(sql).close();
}

/** Returns the steps of SQLite's plans for the `select` statements that `runQueries` prepares. */
async function listQueryPlanSteps(runQueries) {
  const prepareSpy = jest.spyOn(SqliteDatabase.prototype, 'prepare');
  await runQueries();
  const statements = prepareSpy.mock.calls.map(([sql]) => sql).filter((sql) => sql.startsWith('select'));
  const database = new SqliteDatabase(databasePath);
  const steps = statements.flatMap((sql) => database.prepare(`explain query plan ${sql}`).all());
  database.close();
  return steps.map((step) => step.detail);
}

test('has migrations from version 1 to the version of the schema', () => {
  expect(MIGRATIONS).toMatchObject({ minVersion: 1, maxVersion: SCHEMA.version });
});

describe('reopening the file', () => {
  test('returns the saved entries', async () => {
    const savedCalculations = [
      createCalculation({ fn: 'cos' }, 1),
      createCalculation({ mode: 'step', nText: '2' }, 2),
    ];
    const { calculations } = openStorage();
    await calculations.saveCalculation(savedCalculations[0]);
    await calculations.saveCalculation(savedCalculations[1]);

    const { entries } = await openStorage().calculations.fetchPage('oldest');

    expect(entries.map((entry) => entry.calculation)).toEqual(savedCalculations);
  });

  test('returns the settings of every earlier launch', async () => {
    const lastInputs = createCalculation({
      cText: '30',
      dText: '1',
      shiftForm: 'factored',
      angleUnit: 'degrees',
    }).inputs;
    await openStorage().settings.updateSettings({ adsRemoved: true });
    await openStorage().settings.updateSettings({ historySort: 'function', lastInputs });

    const settings = await openStorage().settings.readSettings();

    expect(settings).toEqual({ adsRemoved: true, historySort: 'function', lastInputs });
  });
});

describe('a failed update of the settings', () => {
  async function openStorageWithFailedUpdate() {
    const storage = openStorage();
    await storage.settings.updateSettings({ adsRemoved: true });
    executeSql(
      `create trigger reject_insert before insert on settings begin select raise(abort, 'full'); end`,
    );
    await Promise.allSettled([storage.settings.updateSettings({ historySort: 'oldest' })]);
    executeSql('drop trigger reject_insert');
    return storage;
  }

  test('keeps the previous settings', async () => {
    const { settings } = await openStorageWithFailedUpdate();

    expect(await settings.readSettings()).toEqual({ ...DEFAULT_SETTINGS, adsRemoved: true });
  });

  test('does not affect the next update', async () => {
    const { settings } = await openStorageWithFailedUpdate();

    await settings.updateSettings({ historySort: 'function' });

    expect(await settings.readSettings()).toMatchObject({ adsRemoved: true, historySort: 'function' });
  });
});

describe('a file that is not a database', () => {
  const fileContent = 'These bytes are not a SQLite header.';

  beforeEach(() => writeFileSync(databasePath, fileContent));

  test('makes a query reject', async () => {
    await expect(openStorage().calculations.countEntries()).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
  });

  test('is left unchanged', async () => {
    await Promise.allSettled([openStorage().calculations.saveCalculation(createCalculation())]);

    expect(readFileSync(databasePath, 'utf8')).toBe(fileContent);
  });

  test('is opened again by the next query', async () => {
    const { calculations } = openStorage();
    await Promise.allSettled([calculations.countEntries()]);

    rmSync(databasePath);

    expect(await calculations.countEntries()).toBe(0);
  });
});

describe('unreadable values', () => {
  test('affect only their own entry', async () => {
    const readableCalculation = createCalculation({ fn: 'cos' }, 2);
    await openStorage().calculations.saveCalculation(createCalculation({ fn: 'sin' }, 1));
    await openStorage().calculations.saveCalculation(readableCalculation);
    executeSql(`update calculations set fn = 'log' where fn = 'sin'`);

    const { entries } = await openStorage().calculations.fetchPage('oldest');

    expect(entries.map((entry) => entry.calculation)).toEqual([null, readableCalculation]);
  });

  test.each([
    `history_sort = 'size'`,
    `last_inputs = '{'`,
    `last_inputs = 'null'`,
    `last_inputs = '{"fn":"log"}'`,
  ])('affect only their own setting: %s', async (assignment) => {
    await openStorage().settings.updateSettings({ adsRemoved: true });
    executeSql(`update settings set ${assignment}`);

    expect(await openStorage().settings.readSettings()).toEqual({ ...DEFAULT_SETTINGS, adsRemoved: true });
  });
});

describe.each(HISTORY_SORTS)('the query plan for the order %s', (sort) => {
  test('reads the first page in index order', async () => {
    const steps = await listQueryPlanSteps(() => openStorage().calculations.fetchPage(sort));

    expect(steps).toEqual([expect.stringMatching(/^SCAN calculations USING INDEX calculations_by_/)]);
  });

  test('only seeks in an index for a later page', async () => {
    const cursor = { id: 'id', created_at: 1, function_sort_index: 0 };

    const steps = await listQueryPlanSteps(() => openStorage().calculations.fetchPage(sort, cursor));

    expect(steps.join('\n')).toMatch(/^(SEARCH calculations USING INDEX calculations_by_.+\n?)+$/);
  });
});

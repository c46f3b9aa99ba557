import { type DirtyRaw } from '@nozbe/watermelondb';

import { type CalculatorInputs, EMPTY_INPUTS } from '@/math/input/calculator-inputs';
import { decodeInputs } from '@/math/input/decode-inputs';

import { type GetDatabase } from './database';
import { HISTORY_SORTS, type HistorySort } from './history-sort';
import { SETTINGS_TABLE } from './schema';

export interface Settings {
  adsRemoved: boolean;
  historySort: HistorySort;
  lastInputs: CalculatorInputs;
}

export const DEFAULT_SETTINGS: Settings = {
  adsRemoved: false,
  historySort: 'newest',
  lastInputs: EMPTY_INPUTS,
};

/** Every method rejects when the database cannot be opened or the statement fails. */
export interface SettingsRepository {
  /** A setting that is absent or unreadable has its value from `DEFAULT_SETTINGS`. */
  readSettings: () => Promise<Settings>;
  /** Writes the settings in `changes` and leaves the others, also when calls overlap. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

function parseLastInputs(json: string | null): CalculatorInputs | null {
  try {
    return json === null ? null : decodeInputs(JSON.parse(json));
  } catch {
    return null;
  }
}

function decodeSettingsRow(row: DirtyRaw): Settings {
  return {
    adsRemoved: Boolean(row.ads_removed),
    historySort: HISTORY_SORTS.find((sort) => sort === row.history_sort) ?? DEFAULT_SETTINGS.historySort,
    lastInputs: parseLastInputs(row.last_inputs) ?? DEFAULT_SETTINGS.lastInputs,
  };
}

function encodeSettingsRow({ adsRemoved, historySort, lastInputs }: Settings): DirtyRaw {
  return { ads_removed: adsRemoved, history_sort: historySort, last_inputs: JSON.stringify(lastInputs) };
}

/** The settings table has at most one row, which an update replaces in a single transaction. */
export function createSettingsRepository(getDatabase: GetDatabase): SettingsRepository {
  async function readSettings(): Promise<Settings> {
    const database = await getDatabase();
    const [row] = await database.get(SETTINGS_TABLE).query().unsafeFetchRaw();
    return row ? decodeSettingsRow(row) : DEFAULT_SETTINGS;
  }

  async function updateSettings(changes: Partial<Settings>): Promise<void> {
    const database = await getDatabase();
    const collection = database.get(SETTINGS_TABLE);
    // Writers are serialized, so no other update runs between this read and its write.
    await database.write(async () => {
      const row = encodeSettingsRow({ ...(await readSettings()), ...changes });
      const [previousRecord] = await collection.query().fetch();
      await database.batch(
        previousRecord?.prepareDestroyPermanently(),
        collection.prepareCreateFromDirtyRaw(row),
      );
    });
  }

  return { readSettings, updateSettings };
}

import { type DatabaseDriver } from '@/storage/database';
import { CALCULATIONS_TABLE, MIGRATIONS, SCHEMA } from '@/storage/schema';
import { Database, type DirtyRaw } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

/** A reload within this time after a write loses that write. */
const AUTOSAVE_INTERVAL_MS = 100;

/** A LokiJS persistence adapter. The default one, on IndexedDB, logs an error on every first launch. */
const LOCAL_STORAGE_ADAPTER = {
  loadDatabase(name: string, callback: (json: string | null) => void): void {
    callback(localStorage.getItem(name));
  },
  saveDatabase(name: string, json: string, callback: () => void): void {
    localStorage.setItem(name, json);
    callback();
  },
  deleteDatabase(name: string, callback: () => void): void {
    localStorage.removeItem(name);
    callback();
  },
};

/**
 * Returns a driver on LokiJS that persists to `localStorage`. With `seedRows` it starts from those rows in a separate
 * database and persists nothing.
 */
export function createLokiDriver(seedRows: DirtyRaw[]): DatabaseDriver {
  const isPersistent = seedRows.length === 0;
  const extraLokiOptions = {
    adapter: LOCAL_STORAGE_ADAPTER,
    autosave: isPersistent,
    autosaveInterval: AUTOSAVE_INTERVAL_MS,
  };
  return {
    async openAdapter() {
      const adapter = new LokiJSAdapter({
        dbName: isPersistent ? 'trig-calculator' : 'trig-calculator-scenario',
        schema: SCHEMA,
        migrations: MIGRATIONS,
        useWebWorker: false,
        useIncrementalIndexedDB: true,
        extraLokiOptions,
      });
      await new Database({ adapter, modelClasses: [] }).adapter.unsafeExecute({
        loki: (loki) => loki.getCollection(CALCULATIONS_TABLE).insert(seedRows),
      });
      return adapter;
    },
    clearTable: (database, tableName) =>
      database.adapter.unsafeExecute({ loki: (loki) => loki.getCollection(tableName).findAndRemove() }),
  };
}

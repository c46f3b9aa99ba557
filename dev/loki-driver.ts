import { type DatabaseDriver } from '@/storage/database';
import { CALCULATIONS_TABLE, MIGRATIONS, SCHEMA } from '@/storage/schema';
import { Database, type DirtyRaw } from '@nozbe/watermelondb';
import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';

/**
 * Returns a driver on LokiJS that persists to IndexedDB. With `seedRows` it starts from those rows in a separate
 * database and persists nothing.
 */
export function createLokiDriver(seedRows: DirtyRaw[]): DatabaseDriver {
  const isPersistent = seedRows.length === 0;
  return {
    async openAdapter() {
      const adapter = new LokiJSAdapter({
        dbName: isPersistent ? 'trig-calculator' : 'trig-calculator-scenario',
        schema: SCHEMA,
        migrations: MIGRATIONS,
        useWebWorker: false,
        useIncrementalIndexedDB: true,
        extraLokiOptions: { autosave: isPersistent },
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

import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import { type DatabaseDriver } from './database';
import { MIGRATIONS, SCHEMA } from './schema';

export function createSqliteDriver(databaseName: string): DatabaseDriver {
  return {
    async openAdapter() {
      const adapter = new SQLiteAdapter({
        dbName: databaseName,
        schema: SCHEMA,
        migrations: MIGRATIONS,
        // Autolinking installs only the asynchronous module, which also keeps queries off the JavaScript thread.
        jsi: false,
      });
      // On iOS, a query that is sent after a failed set-up never settles.
      await adapter.initializingPromise;
      return adapter;
    },
    clearTable: (database, tableName) =>
      database.adapter.unsafeExecute({ sqls: [[`delete from "${tableName}"`, []]] }),
  };
}

import { Database, type DatabaseAdapter, Model } from '@nozbe/watermelondb';

import { CALCULATIONS_TABLE, SETTINGS_TABLE } from './schema';

/** The operations that differ between WatermelonDB's adapters. */
export interface DatabaseDriver {
  /** Resolves when the adapter accepts queries, and rejects when its set-up fails. */
  openAdapter: () => Promise<DatabaseAdapter>;
  /** Deletes every row of `tableName` without loading the rows. */
  clearTable: (database: Database, tableName: string) => Promise<void>;
}

export type GetDatabase = () => Promise<Database>;

class CalculationModel extends Model {
  static table = CALCULATIONS_TABLE;
}

class SettingsModel extends Model {
  static table = SETTINGS_TABLE;
}

export async function openDatabase(driver: DatabaseDriver): Promise<Database> {
  const adapter = await driver.openAdapter();
  return new Database({ adapter, modelClasses: [CalculationModel, SettingsModel] });
}

/** Returns a getter that opens the database on its first call, and again on the call after a failure. */
export function createDatabaseGetter(driver: DatabaseDriver): GetDatabase {
  let databasePromise: Promise<Database> | null = null;

  return function getDatabase() {
    databasePromise ??= openDatabase(driver).catch((error: unknown) => {
      databasePromise = null;
      throw error;
    });
    return databasePromise;
  };
}

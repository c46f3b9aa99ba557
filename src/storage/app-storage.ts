import { type CalculationRepository, createCalculationRepository } from './calculation-repository';
import { createDatabaseGetter, type DatabaseDriver } from './database';
import { createSettingsRepository, type SettingsRepository } from './settings-repository';

export interface AppStorage {
  calculations: CalculationRepository;
  settings: SettingsRepository;
}

/** Returns the repositories of one database, which opens on their first call. */
export function createAppStorage(driver: DatabaseDriver): AppStorage {
  const getDatabase = createDatabaseGetter(driver);
  return {
    calculations: createCalculationRepository(getDatabase, driver.clearTable),
    settings: createSettingsRepository(getDatabase),
  };
}

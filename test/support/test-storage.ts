import { createAppStorage } from '@/storage/app-storage';
import { createSqliteDriver } from '@/storage/sqlite-driver';

/** Returns storage on a new, empty SQLite database in memory. */
export function createTestStorage() {
  return createAppStorage(createSqliteDriver(':memory:'));
}

import { type DirtyRaw, Q } from '@nozbe/watermelondb';

import { type Calculation, decodeCalculationRow, encodeCalculationRow } from './calculation-row';
import { type DatabaseDriver, type GetDatabase } from './database';
import { type HistorySort, listRangesAfter, listSortClauses, type PageCursor } from './history-sort';
import { CALCULATIONS_TABLE } from './schema';

export const PAGE_SIZE = 50;

export interface HistoryEntry {
  id: string;
  /** Null if the row cannot be decoded. */
  calculation: Calculation | null;
}

export interface HistoryPage {
  entries: HistoryEntry[];
  /** Null if the page has fewer than `PAGE_SIZE` entries, which makes it the last one. */
  nextCursor: PageCursor | null;
}

/** Every method rejects when the database cannot be opened or the statement fails. */
export interface CalculationRepository {
  saveCalculation: (calculation: Calculation) => Promise<void>;
  /** Returns the entries after `cursor`, or the first page without one. */
  fetchPage: (sort: HistorySort, cursor?: PageCursor) => Promise<HistoryPage>;
  countEntries: () => Promise<number>;
  /** Does nothing if no entry has this `id`. */
  deleteEntry: (id: string) => Promise<void>;
  deleteAllEntries: () => Promise<void>;
}

export function createCalculationRepository(
  getDatabase: GetDatabase,
  clearTable: DatabaseDriver['clearTable'],
): CalculationRepository {
  return {
    async saveCalculation(calculation) {
      const database = await getDatabase();
      const row = encodeCalculationRow(calculation);
      await database.write(() =>
        database.batch(database.get(CALCULATIONS_TABLE).prepareCreateFromDirtyRaw(row)),
      );
    },

    async fetchPage(sort, cursor) {
      const collection = (await getDatabase()).get(CALCULATIONS_TABLE);
      const ranges = cursor ? listRangesAfter(cursor, sort) : [[]];
      const rows: DirtyRaw[] = [];
      for (const conditions of ranges) {
        const query = collection.query(
          ...conditions,
          ...listSortClauses(sort),
          Q.take(PAGE_SIZE - rows.length),
        );
        // Raw rows bypass the model cache, which Android searches linearly for each row.
        rows.push(...(await query.unsafeFetchRaw()));
        if (rows.length === PAGE_SIZE) break;
      }
      return {
        entries: rows.map((row) => ({ id: row.id, calculation: decodeCalculationRow(row) })),
        nextCursor: rows[PAGE_SIZE - 1] ?? null,
      };
    },

    async countEntries() {
      const database = await getDatabase();
      return database.get(CALCULATIONS_TABLE).query().fetchCount();
    },

    async deleteEntry(id) {
      const database = await getDatabase();
      const query = database.get(CALCULATIONS_TABLE).query(Q.where('id', id));
      await database.write(() => query.destroyAllPermanently());
    },

    async deleteAllEntries() {
      const database = await getDatabase();
      await database.write(() => clearTable(database, CALCULATIONS_TABLE));
    },
  };
}

import { type DirtyRaw, Q } from '@nozbe/watermelondb';

export const HISTORY_SORTS = ['newest', 'oldest', 'function'] as const;

export type HistorySort = (typeof HISTORY_SORTS)[number];

/** The last row of a page. It stays a valid position after that row is deleted. */
export type PageCursor = Readonly<DirtyRaw>;

interface SortKey {
  column: string;
  order: Q.SortOrder;
}

const NEWEST_FIRST: SortKey[] = [
  { column: 'created_at', order: Q.desc },
  { column: 'id', order: Q.desc },
];

/** `id` is the last key, so that rows with equal timestamps have a total order. */
const SORT_KEYS: Record<HistorySort, SortKey[]> = {
  newest: NEWEST_FIRST,
  oldest: [
    { column: 'created_at', order: Q.asc },
    { column: 'id', order: Q.asc },
  ],
  function: [{ column: 'function_sort_index', order: Q.asc }, ...NEWEST_FIRST],
};

export function listSortClauses(sort: HistorySort): Q.SortBy[] {
  return SORT_KEYS[sort].map(({ column, order }) => Q.sortBy(column, order));
}

/**
 * Returns the conditions of the consecutive index ranges that follow `cursor`. For the keys (k1, k2) they are
 * `k1 = cursor.k1 and k2 > cursor.k2`, then `k1 > cursor.k1`. SQLite seeks to the start of each range, whereas
 * one condition that joins them with `or` makes it scan the rows before the cursor.
 */
export function listRangesAfter(cursor: PageCursor, sort: HistorySort): Q.Where[][] {
  const sortKeys = SORT_KEYS[sort];
  const ranges = sortKeys.map(({ column, order }, keyIndex) => {
    const equalPrefix = sortKeys.slice(0, keyIndex).map((key) => Q.where(key.column, cursor[key.column]));
    const comparison = order === Q.asc ? Q.gt(cursor[column]) : Q.lt(cursor[column]);
    return [...equalPrefix, Q.where(column, comparison)];
  });
  return ranges.reverse();
}

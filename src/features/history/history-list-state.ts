import { type HistoryPage } from '@/storage/calculation-repository';
import { type HistorySort } from '@/storage/history-sort';

/** The pages that are loaded so far, joined. */
export interface LoadedList extends HistoryPage {
  status: 'loaded';
  sort: HistorySort;
}

export type ListState = { status: 'loading' } | { status: 'failed' } | LoadedList;

export type ListEvent =
  | { type: 'retryStarted' }
  | { type: 'firstPageFailed' }
  | { type: 'firstPageLoaded'; sort: HistorySort; page: HistoryPage }
  /** `precedingList` is the list at the time of the request. */
  | { type: 'nextPageLoaded'; precedingList: LoadedList; page: HistoryPage }
  | { type: 'entryDeleted'; id: string }
  | { type: 'allEntriesDeleted' };

/** Also true when every loaded entry is deleted and another page follows. */
export function hasEntries(state: ListState): boolean {
  return state.status === 'loaded' && (state.entries.length > 0 || state.nextCursor !== null);
}

export function reduceListState(state: ListState, event: ListEvent): ListState {
  if (event.type === 'retryStarted') return { status: 'loading' };
  if (event.type === 'firstPageFailed') return { status: 'failed' };
  if (event.type === 'firstPageLoaded') return { status: 'loaded', sort: event.sort, ...event.page };
  if (state.status !== 'loaded') return state;

  switch (event.type) {
    case 'nextPageLoaded': {
      const { precedingList, page } = event;
      const isContiguous = precedingList.sort === state.sort && precedingList.nextCursor === state.nextCursor;
      if (!isContiguous) return state;
      return { ...state, entries: state.entries.concat(page.entries), nextCursor: page.nextCursor };
    }
    case 'entryDeleted':
      return { ...state, entries: state.entries.filter((entry) => entry.id !== event.id) };
    case 'allEntriesDeleted':
      return { ...state, entries: [], nextCursor: null };
  }
}

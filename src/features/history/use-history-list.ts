import { atom, useAtom, useAtomValue } from 'jotai';
import { type Dispatch, useEffect, useReducer, useState } from 'react';

import { useServices } from '@/services/services-context';
import { historyRevisionAtom } from '@/state/calculation-saving';
import { type AppStorage } from '@/storage/app-storage';
import { type HistorySort } from '@/storage/history-sort';

import { type ListEvent, type ListState, reduceListState } from './history-list-state';

/** Null until the user selects an order after launch. The stored order applies until then. */
const selectedSortAtom = atom<HistorySort | null>(null);

interface HistoryList {
  state: ListState;
  dispatch: Dispatch<ListEvent>;
  /** Differs from `state.sort` until the first page in this order has loaded. */
  selectedSort: HistorySort | null;
  selectSort: (sort: HistorySort) => void;
  retryLoad: () => void;
}

async function loadFirstPage(storage: AppStorage, selectedSort: HistorySort | null): Promise<ListEvent> {
  try {
    const sort = selectedSort ?? (await storage.settings.readSettings()).historySort;
    return { type: 'firstPageLoaded', sort, page: await storage.calculations.fetchPage(sort) };
  } catch {
    return { type: 'firstPageFailed' };
  }
}

/** Loads the first page on mount, and again when the sort order changes or a calculation is saved. */
export function useHistoryList(): HistoryList {
  const { storage } = useServices();
  const historyRevision = useAtomValue(historyRevisionAtom);
  const [selectedSort, setSelectedSort] = useAtom(selectedSortAtom);
  const [retryCount, setRetryCount] = useState(0);
  const [state, dispatch] = useReducer(reduceListState, { status: 'loading' });

  useEffect(() => {
    let isSuperseded = false;
    void loadFirstPage(storage, selectedSort).then((event) => {
      if (!isSuperseded) dispatch(event);
    });
    return () => {
      isSuperseded = true;
    };
  }, [storage, selectedSort, historyRevision, retryCount]);

  function selectSort(sort: HistorySort): void {
    setSelectedSort(sort);
    // If the write fails, the order still applies until the next launch.
    storage.settings.updateSettings({ historySort: sort }).catch(() => undefined);
  }

  function retryLoad(): void {
    dispatch({ type: 'retryStarted' });
    setRetryCount(retryCount + 1);
  }

  return { state, dispatch, selectedSort, selectSort, retryLoad };
}

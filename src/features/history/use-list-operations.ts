import { type TFunction } from 'i18next';
import { type Dispatch, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { type ConfirmDialogOptions } from '@/services/services';
import { useServices } from '@/services/services-context';
import { playErrorHaptic } from '@/ui/haptics';

import { type ListEvent, type ListState } from './history-list-state';

type FailedOperation = { name: 'nextPage' } | { name: 'delete'; id: string } | { name: 'clear' };

/** No operation rejects. A failure leaves the list unchanged and sets `failedOperation`. */
export interface ListOperations {
  loadNextPage: () => Promise<void>;
  /** A stable callback. */
  deleteEntry: (id: string) => Promise<void>;
  /** Asks for confirmation first. */
  clearHistory: () => Promise<void>;
  isClearing: boolean;
  failedOperation: FailedOperation | null;
  retryOperation: (operation: FailedOperation) => Promise<void>;
}

function createClearDialog(t: TFunction, entryCount: number): ConfirmDialogOptions {
  return {
    title:
      entryCount === 1
        ? t('history.clearDialog.singleEntryTitle')
        : t('history.clearDialog.title', { entryCount }),
    message: t('history.clearDialog.message'),
    confirmLabel: t('history.clearDialog.confirm'),
    cancelLabel: t('history.clearDialog.cancel'),
  };
}

export function useListOperations(list: ListState, dispatch: Dispatch<ListEvent>): ListOperations {
  const { t } = useTranslation();
  const { storage, showConfirmDialog } = useServices();
  const [failedOperation, setFailedOperation] = useState<FailedOperation | null>(null);
  const [isClearing, setIsClearing] = useState(false);

  async function loadNextPage(): Promise<void> {
    if (list.status !== 'loaded' || list.nextCursor === null) return;
    try {
      const page = await storage.calculations.fetchPage(list.sort, list.nextCursor);
      dispatch({ type: 'nextPageLoaded', precedingList: list, page });
      setFailedOperation((operation) => (operation?.name === 'nextPage' ? null : operation));
    } catch {
      setFailedOperation({ name: 'nextPage' });
    }
  }

  const deleteEntry = useCallback(
    async (id: string) => {
      setFailedOperation(null);
      try {
        await storage.calculations.deleteEntry(id);
        dispatch({ type: 'entryDeleted', id });
        AccessibilityInfo.announceForAccessibility(t('history.deleted'));
      } catch {
        playErrorHaptic();
        setFailedOperation({ name: 'delete', id });
      }
    },
    [dispatch, storage, t],
  );

  async function clearHistory(): Promise<void> {
    setFailedOperation(null);
    setIsClearing(true);
    try {
      const entryCount = await storage.calculations.countEntries();
      const isConfirmed = await showConfirmDialog(createClearDialog(t, entryCount));
      if (!isConfirmed) return;
      await storage.calculations.deleteAllEntries();
      dispatch({ type: 'allEntriesDeleted' });
      AccessibilityInfo.announceForAccessibility(t('history.cleared'));
    } catch {
      playErrorHaptic();
      setFailedOperation({ name: 'clear' });
    } finally {
      setIsClearing(false);
    }
  }

  function retryOperation(operation: FailedOperation): Promise<void> {
    setFailedOperation(null);
    switch (operation.name) {
      case 'nextPage':
        return loadNextPage();
      case 'delete':
        return deleteEntry(operation.id);
      case 'clear':
        return clearHistory();
    }
  }

  return { loadNextPage, deleteEntry, clearHistory, isClearing, failedOperation, retryOperation };
}

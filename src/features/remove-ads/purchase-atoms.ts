import { atom } from 'jotai';

/** The progress or the outcome of the latest purchase or restore. */
export type PurchaseStatus =
  | 'idle'
  | 'purchasing'
  | 'pending'
  | 'purchased'
  | 'cancelled'
  | 'refused'
  | 'purchaseUnavailable'
  | 'restoring'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreCancelled'
  | 'restoreUnavailable';

export const purchaseStatusAtom = atom<PurchaseStatus>('idle');

/** Counts the store's confirmations of ownership. A query that overlaps one may be stale. */
export const grantCountAtom = atom(0);

const UNSETTLED_STATUSES: PurchaseStatus[] = ['purchasing', 'restoring', 'pending'];

/** Resets the status unless an operation is still in progress. */
export const dismissOutcomeAtom = atom(null, (get, set) => {
  if (!UNSETTLED_STATUSES.includes(get(purchaseStatusAtom))) set(purchaseStatusAtom, 'idle');
});

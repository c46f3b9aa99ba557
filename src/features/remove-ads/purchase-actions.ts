import { useStore } from 'jotai';
import { useMemo } from 'react';

import { type PurchaseOutcome, type RestoreOptions, type RestoreOutcome } from '@/services/purchase-service';
import { type Services } from '@/services/services';
import { useServices } from '@/services/services-context';
import { adsRemovedAtom } from '@/state/ads-removed-atom';

import { grantCountAtom, type PurchaseStatus, purchaseStatusAtom } from './purchase-atoms';

const STATUS_BY_RESTORE_OUTCOME: Record<RestoreOutcome, PurchaseStatus> = {
  owned: 'restored',
  pending: 'pending',
  notOwned: 'nothingToRestore',
  cancelled: 'restoreCancelled',
  unavailable: 'restoreUnavailable',
};

/** Every change of `adsRemovedAtom` and `purchaseStatusAtom`. No action rejects. */
interface PurchaseActions {
  loadAdsRemoved: () => Promise<void>;
  handlePurchaseOutcome: (outcome: PurchaseOutcome) => void;
  buyProduct: () => Promise<void>;
  restorePurchases: () => Promise<void>;
  /** A restore that shows neither a sign-in dialog nor an error. */
  recheckOwnership: () => Promise<void>;
}

function createPurchaseActions(
  { purchaseService, storage }: Services,
  { get, set }: ReturnType<typeof useStore>,
): PurchaseActions {
  function saveAdsRemoved(adsRemoved: boolean): void {
    if (adsRemoved) set(grantCountAtom, (grantCount) => grantCount + 1);
    if (get(adsRemovedAtom) === adsRemoved) return;
    set(adsRemovedAtom, adsRemoved);
    // The flag only caches the store's record: the next launch repairs a failed write.
    storage.settings.updateSettings({ adsRemoved }).catch(() => undefined);
  }

  async function queryOwnership(options: RestoreOptions): Promise<RestoreOutcome> {
    const initialGrantCount = get(grantCountAtom);
    const outcome = await purchaseService.restorePurchases(options);
    if (get(grantCountAtom) !== initialGrantCount) return 'owned';

    if (outcome === 'owned') saveAdsRemoved(true);
    if (outcome === 'notOwned') saveAdsRemoved(false);
    return outcome;
  }

  return {
    async loadAdsRemoved() {
      // Without a database the flag stays unknown, and ads stay hidden, until the store responds.
      const settings = await storage.settings.readSettings().catch(() => null);
      if (settings !== null && get(adsRemovedAtom) === null) set(adsRemovedAtom, settings.adsRemoved);
    },

    handlePurchaseOutcome(outcome) {
      if (outcome === 'purchased') saveAdsRemoved(true);
      set(purchaseStatusAtom, outcome === 'unavailable' ? 'purchaseUnavailable' : outcome);
    },

    async buyProduct() {
      if (get(purchaseStatusAtom) === 'purchasing') return;
      set(purchaseStatusAtom, 'purchasing');
      await purchaseService.requestPurchase();
      // The payment sheet can close without an outcome.
      if (get(purchaseStatusAtom) === 'purchasing') set(purchaseStatusAtom, 'idle');
    },

    async restorePurchases() {
      set(purchaseStatusAtom, 'restoring');
      const outcome = await queryOwnership({ allowSignIn: true });
      set(purchaseStatusAtom, STATUS_BY_RESTORE_OUTCOME[outcome]);
    },

    async recheckOwnership() {
      const initialStatus = get(purchaseStatusAtom);
      const outcome = await queryOwnership({ allowSignIn: false });
      if (get(purchaseStatusAtom) !== initialStatus) return;

      if (initialStatus === 'idle' && outcome === 'pending') set(purchaseStatusAtom, 'pending');
      if (initialStatus === 'pending' && outcome === 'owned') set(purchaseStatusAtom, 'purchased');
      if (initialStatus === 'pending' && outcome === 'notOwned') set(purchaseStatusAtom, 'idle');
    },
  };
}

export function usePurchaseActions(): PurchaseActions {
  const services = useServices();
  const atomStore = useStore();
  return useMemo(() => createPurchaseActions(services, atomStore), [services, atomStore]);
}

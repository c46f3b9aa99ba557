import { useEffect } from 'react';

import { useServices } from '@/services/services-context';
import { useForegroundListener } from '@/state/use-foreground-listener';

import { usePurchaseActions } from './purchase-actions';

/** Synchronizes `adsRemovedAtom` with the store. The root layout calls it once. */
export function usePurchaseSync(): void {
  const { purchaseService } = useServices();
  const { loadAdsRemoved, handlePurchaseOutcome, recheckOwnership } = usePurchaseActions();

  useEffect(
    () => purchaseService.addPurchaseListener(handlePurchaseOutcome),
    [purchaseService, handlePurchaseOutcome],
  );

  useEffect(() => {
    void loadAdsRemoved();
    void recheckOwnership();
  }, [loadAdsRemoved, recheckOwnership]);
  useForegroundListener(recheckOwnership);
}

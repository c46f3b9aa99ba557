import { useEffect } from 'react';

import { useServices } from '@/services/services-context';
import { useForegroundListener } from '@/state/use-foreground-listener';

import { usePurchaseActions } from './purchase-actions';

/** Keeps `adsRemovedAtom` in agreement with the store. It belongs in the root layout. */
export function usePurchaseSync(): void {
  const { purchaseService } = useServices();
  const { loadCachedFlag, handlePurchaseOutcome, recheckOwnership } = usePurchaseActions();

  useEffect(
    () => purchaseService.addPurchaseListener(handlePurchaseOutcome),
    [purchaseService, handlePurchaseOutcome],
  );

  useEffect(() => {
    void loadCachedFlag();
    void recheckOwnership();
  }, [loadCachedFlag, recheckOwnership]);
  useForegroundListener(recheckOwnership);
}

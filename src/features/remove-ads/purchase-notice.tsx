import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui/notice';

import { usePurchaseActions } from './purchase-actions';
import { type PurchaseStatus } from './purchase-atoms';

export function StoreUnavailableNotice({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      severity="error"
      message={t('removeAds.notices.unavailable')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Explains why the latest purchase or restore did not remove the ads. */
export function PurchaseNotice({ status }: { status: PurchaseStatus }): ReactElement | null {
  const { t } = useTranslation();
  const { buyProduct, restorePurchases } = usePurchaseActions();

  switch (status) {
    case 'pending':
    case 'cancelled':
    case 'nothingToRestore':
    case 'restoreCancelled':
      return <Notice severity="info" message={t(`removeAds.notices.${status}`)} />;
    case 'refused':
      return (
        <Notice
          severity="error"
          message={t('removeAds.notices.refused')}
          action={{ label: t('common.retry'), onPress: buyProduct }}
        />
      );
    case 'purchaseUnavailable':
      return <StoreUnavailableNotice onRetry={buyProduct} />;
    case 'restoreUnavailable':
      return <StoreUnavailableNotice onRetry={restorePurchases} />;
    default:
      return null;
  }
}

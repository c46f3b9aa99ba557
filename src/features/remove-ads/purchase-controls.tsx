import { router, useFocusEffect } from 'expo-router';
import { useAtomValue, useSetAtom } from 'jotai';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { adsRemovedAtom } from '@/state/ads-removed-atom';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { usePurchaseActions } from './purchase-actions';
import { dismissOutcomeAtom, type PurchaseStatus, purchaseStatusAtom } from './purchase-atoms';
import { PurchaseNotice, StoreUnavailableNotice } from './purchase-notice';
import { type ProductQuery, useStoreProduct } from './use-store-product';

interface StatusProps {
  status: PurchaseStatus;
}

function BuyButton({ status, productQuery }: StatusProps & { productQuery: ProductQuery }): ReactElement {
  const { t } = useTranslation();
  const { buyProduct } = usePurchaseActions();

  if (status === 'purchasing') {
    return <Button isBusy label={t('removeAds.purchasing')} onPress={buyProduct} />;
  }
  if (productQuery.status === 'loading') {
    return <Button isBusy isDisabled label={t('removeAds.loadingPrice')} onPress={buyProduct} />;
  }
  if (productQuery.status === 'unavailable') {
    return <Button isDisabled label={t('removeAds.buy')} onPress={buyProduct} />;
  }
  return (
    <Button
      isDisabled={status === 'pending' || status === 'restoring'}
      label={t('removeAds.buyFor', { price: productQuery.product.displayPrice })}
      onPress={buyProduct}
    />
  );
}

function RestoreButton({ status }: StatusProps): ReactElement {
  const { t } = useTranslation();
  const { restorePurchases } = usePurchaseActions();
  return (
    <Button
      variant="secondary"
      isBusy={status === 'restoring'}
      isDisabled={status === 'purchasing'}
      label={t(status === 'restoring' ? 'removeAds.restoring' : 'removeAds.restore')}
      onPress={restorePurchases}
    />
  );
}

function OfferControls({ status }: StatusProps): ReactElement {
  const { productQuery, reloadProduct } = useStoreProduct();
  const dismissOutcome = useSetAtom(dismissOutcomeAtom);
  const isProductUnavailable = productQuery.status === 'unavailable';
  const isNoticeRedundant =
    isProductUnavailable && (status === 'purchaseUnavailable' || status === 'restoreUnavailable');

  const retryProductQuery = (): void => {
    dismissOutcome();
    reloadProduct();
  };

  return (
    <>
      {!isNoticeRedundant && <PurchaseNotice status={status} />}
      {isProductUnavailable && <StoreUnavailableNotice onRetry={retryProductQuery} />}
      <BuyButton status={status} productQuery={productQuery} />
    </>
  );
}

function OwnedControls({ status }: StatusProps): ReactElement {
  const { t } = useTranslation();
  const noticeName = status === 'purchased' || status === 'restored' ? status : 'owned';
  return (
    <>
      <Notice severity="success" message={t(`removeAds.notices.${noticeName}`)} />
      {status === 'restoreUnavailable' && <PurchaseNotice status={status} />}
      <Button label={t('common.backToCalculator')} onPress={() => router.navigate('/')} />
    </>
  );
}

export function PurchaseControls(): ReactElement {
  const adsRemoved = useAtomValue(adsRemovedAtom);
  const status = useAtomValue(purchaseStatusAtom);
  const dismissOutcome = useSetAtom(dismissOutcomeAtom);
  // The effect's cleanup runs when the screen loses focus.
  useFocusEffect(useCallback(() => dismissOutcome, [dismissOutcome]));

  return (
    <>
      {adsRemoved ? <OwnedControls status={status} /> : <OfferControls status={status} />}
      <RestoreButton status={status} />
    </>
  );
}

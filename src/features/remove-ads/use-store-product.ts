import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { type StoreProduct } from '@/services/purchase-service';
import { useServices } from '@/services/services-context';

export type ProductQuery =
  { status: 'loading' } | { status: 'unavailable' } | { status: 'ready'; product: StoreProduct };

/** Queries the product each time the screen gains focus. Only the latest query sets the result. */
export function useStoreProduct(): { productQuery: ProductQuery; reloadProduct: () => void } {
  const { purchaseService } = useServices();
  const [productQuery, setProductQuery] = useState<ProductQuery>({ status: 'loading' });
  const latestRequestRef = useRef<Promise<unknown>>(null);

  const reloadProduct = useCallback(() => {
    const request = purchaseService.fetchProduct();
    latestRequestRef.current = request;
    setProductQuery({ status: 'loading' });

    void request.then((product) => {
      if (latestRequestRef.current !== request) return;
      setProductQuery(product === null ? { status: 'unavailable' } : { status: 'ready', product });
    });
  }, [purchaseService]);
  useFocusEffect(reloadProduct);

  return { productQuery, reloadProduct };
}

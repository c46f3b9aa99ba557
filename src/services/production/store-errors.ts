import { ErrorCode } from 'expo-iap';

type StoreErrorKind = 'cancelled' | 'pending' | 'alreadyOwned' | 'unavailable' | 'refused';

const KIND_BY_ERROR_CODE = new Map<unknown, StoreErrorKind>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'alreadyOwned'],
  [ErrorCode.DuplicatePurchase, 'alreadyOwned'],
  [ErrorCode.ConnectionClosed, 'unavailable'],
  [ErrorCode.IapNotAvailable, 'unavailable'],
  [ErrorCode.InitConnection, 'unavailable'],
  [ErrorCode.ItemUnavailable, 'unavailable'],
  [ErrorCode.NetworkError, 'unavailable'],
  [ErrorCode.NotPrepared, 'unavailable'],
  [ErrorCode.QueryProduct, 'unavailable'],
  [ErrorCode.RemoteError, 'unavailable'],
  [ErrorCode.ServiceDisconnected, 'unavailable'],
  [ErrorCode.ServiceError, 'unavailable'],
  [ErrorCode.ServiceTimeout, 'unavailable'],
  [ErrorCode.SkuNotFound, 'unavailable'],
]);

/** An error without a listed `code`, such as a declined payment, is a refusal. */
export function classifyStoreError(error: unknown): StoreErrorKind {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
  return KIND_BY_ERROR_CODE.get(code) ?? 'refused';
}

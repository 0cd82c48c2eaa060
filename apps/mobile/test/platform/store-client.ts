import { createPurchaseService, type StoreClient } from '../../src/platform/purchase-service';

export const PURCHASE = {
  id: 'transaction-1',
  productId: 'unlock_everything',
  purchaseState: 'purchased',
};
export const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };

export function createStoreError(code) {
  return Object.assign(new Error(code), { code });
}

function createEmitter() {
  const listeners = new Set<(event) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
}

/** Returns a subscribed service on a reachable store whose account owns nothing. */
export function setUpPurchaseService() {
  const purchaseEmitter = createEmitter();
  const errorEmitter = createEmitter();
  const store = {
    initConnection: jest.fn().mockResolvedValue(true),
    purchaseUpdatedListener: purchaseEmitter.addListener,
    purchaseErrorListener: errorEmitter.addListener,
    fetchProducts: jest
      .fn()
      .mockResolvedValue([{ id: 'unlock_everything', displayPrice: '14,99 €' }]),
    requestPurchase: jest.fn().mockResolvedValue(null),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    getAvailablePurchases: jest.fn().mockResolvedValue([]),
    restorePurchases: jest.fn().mockResolvedValue(undefined),
  } satisfies StoreClient;
  const storeEntitlement = jest.fn().mockResolvedValue(undefined);
  const service = createPurchaseService(store);
  const unsubscribe = service.subscribeToPurchases(storeEntitlement);
  return {
    service,
    store,
    storeEntitlement,
    unsubscribe,
    emitPurchase: purchaseEmitter.emit,
    emitError: errorEmitter.emit,
  };
}

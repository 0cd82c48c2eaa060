import type * as ExpoIap from 'expo-iap';
import type {
  PurchaseResult,
  PurchaseService,
  StoreEntitlement,
} from '../services/purchase-service';

/** The id of the non-consumable product in App Store Connect and in the Play Console. */
const PRODUCT_ID = 'unlock_everything';
const UNAVAILABLE = { kind: 'unavailable' } as const;

export type StoreClient = Pick<
  typeof ExpoIap,
  | 'initConnection'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
  | 'fetchProducts'
  | 'requestPurchase'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'restorePurchases'
>;

interface StoreError {
  code?: `${ExpoIap.ErrorCode}`;
}

export function createPurchaseService(store: StoreClient): PurchaseService {
  let connection: Promise<boolean> | null = null;
  let storeEntitlement: StoreEntitlement | null = null;
  let activeRequest: Promise<PurchaseResult> | null = null;
  let resolvePurchase: ((result: Promise<PurchaseResult>) => void) | null = null;

  /** Maps any failure to `unavailable`, after which the next call connects again. */
  async function callStore<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result | typeof UNAVAILABLE> {
    try {
      connection ??= store.initConnection();
      if (!(await connection)) throw new Error('initConnection resolved to false');
      return await operation();
    } catch {
      connection = null;
      return UNAVAILABLE;
    }
  }

  async function deliverPurchase(purchase: ExpoIap.Purchase): Promise<PurchaseResult> {
    if (purchase.purchaseState === 'pending') return { kind: 'pending' };
    if (purchase.purchaseState !== 'purchased' || storeEntitlement === null) return UNAVAILABLE;
    await storeEntitlement(purchase.id);
    // A failure to finish does not undo the unlock: deliverOwnedPurchases finishes it later.
    await callStore(() => store.finishTransaction({ purchase, isConsumable: false }));
    return { kind: 'unlocked' };
  }

  /** Resolves to null if the store account has no purchase of the product. */
  async function deliverAvailablePurchase(): Promise<PurchaseResult | null> {
    const purchases = await store.getAvailablePurchases();
    const purchase = purchases.find(({ productId }) => productId === PRODUCT_ID);
    return purchase === undefined ? null : deliverPurchase(purchase);
  }

  async function restorePurchase(): Promise<PurchaseResult | null> {
    await store.restorePurchases();
    return deliverAvailablePurchase();
  }

  async function getErrorResult({ code }: StoreError): Promise<PurchaseResult> {
    if (code === 'user-cancelled') return { kind: 'cancelled' };
    if (code === 'deferred-payment' || code === 'pending') return { kind: 'pending' };
    if (code === 'already-owned') return (await restorePurchase()) ?? UNAVAILABLE;
    return UNAVAILABLE;
  }

  function handlePurchase(purchase: ExpoIap.Purchase): void {
    if (purchase.productId !== PRODUCT_ID) return;
    const result = deliverPurchase(purchase).catch(() => UNAVAILABLE);
    resolvePurchase?.(result);
    resolvePurchase = null;
  }

  function handleError(error: StoreError): void {
    resolvePurchase?.(getErrorResult(error));
    resolvePurchase = null;
  }

  function requestPurchase(): Promise<PurchaseResult> {
    const request = { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } };
    return new Promise((resolve) => {
      resolvePurchase = resolve;
      // The outcome reaches a listener, this promise, or both. On iOS, the listener is not called
      // for a transaction that it has received before.
      store
        .requestPurchase({ type: 'in-app', request })
        .then((purchases) => [purchases ?? []].flat().forEach(handlePurchase), handleError);
    });
  }

  return {
    subscribeToPurchases(subscriber) {
      storeEntitlement = subscriber;
      const purchaseSubscription = store.purchaseUpdatedListener(handlePurchase);
      const errorSubscription = store.purchaseErrorListener(handleError);
      return () => {
        purchaseSubscription.remove();
        errorSubscription.remove();
        storeEntitlement = null;
      };
    },

    async deliverOwnedPurchases() {
      await callStore(deliverAvailablePurchase);
    },

    getPrice: () =>
      callStore(async () => {
        const products = await store.fetchProducts({ skus: [PRODUCT_ID], type: 'in-app' });
        const displayPrice = products?.[0]?.displayPrice;
        return displayPrice === undefined ? UNAVAILABLE : { kind: 'available', displayPrice };
      }),

    purchaseUnlock() {
      activeRequest ??= callStore(requestPurchase).finally(() => {
        activeRequest = null;
      });
      return activeRequest;
    },

    async restoreUnlock() {
      const result = await callStore(restorePurchase);
      if (result?.kind === 'unavailable') return UNAVAILABLE;
      if (result?.kind === 'pending') return { kind: 'pending' };
      return { kind: result?.kind === 'unlocked' ? 'restored' : 'nothingToRestore' };
    },
  };
}

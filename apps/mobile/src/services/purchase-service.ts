export type PriceResult = { kind: 'available'; displayPrice: string } | { kind: 'unavailable' };

export interface PurchaseResult {
  kind: 'unlocked' | 'cancelled' | 'pending' | 'unavailable';
}

export interface RestoreResult {
  kind: 'restored' | 'pending' | 'nothingToRestore' | 'unavailable';
}

/** Persists the unlock. The store transaction is finished only after this has resolved. */
export type StoreEntitlement = (transactionId: string) => Promise<void>;

/** Store billing for the one non-consumable product. No method rejects. */
export interface PurchaseService {
  /**
   * Passes every completed purchase to `storeEntitlement`, including one that was approved later.
   * Call it before the other methods. Returns a function that unsubscribes.
   */
  subscribeToPurchases(storeEntitlement: StoreEntitlement): () => void;
  /** Delivers a purchase that completed while the app was not running. Shows no store prompt. */
  deliverOwnedPurchases(): Promise<void>;
  getPrice(): Promise<PriceResult>;
  /** `unlocked` means that the entitlement has been stored. */
  purchaseUnlock(): Promise<PurchaseResult>;
  /** `restored` means that the entitlement has been stored. */
  restoreUnlock(): Promise<RestoreResult>;
}

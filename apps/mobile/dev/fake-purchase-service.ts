import type { PurchaseService, StoreEntitlement } from '../src/services/purchase-service';

/** How the store answers. With `noAnswer`, no request settles. */
export type StoreAnswer = 'grant' | 'cancel' | 'pending' | 'unavailable' | 'noAnswer';

/** The store's side of a purchase, which outlives an installation of the app. */
export interface FakeStoreState {
  storeAnswer: StoreAnswer;
  /** `purchased` becomes `finished` once the app has stored the entitlement. */
  transactionState: 'none' | 'pending' | 'purchased' | 'finished';
}

interface FakeStoreStorage {
  getState(): FakeStoreState;
  updateState(changes: Partial<FakeStoreState>): void;
}

export interface FakePurchaseService extends PurchaseService {
  setStoreAnswer(storeAnswer: StoreAnswer): void;
  /** Completes a purchase. Without a subscriber, `deliverOwnedPurchases` delivers it later. */
  approvePurchase(): Promise<void>;
}

export const INITIAL_STORE_STATE: FakeStoreState = {
  storeAnswer: 'grant',
  transactionState: 'none',
};

function createMemoryStorage(): FakeStoreStorage {
  const state = { ...INITIAL_STORE_STATE };
  return { getState: () => state, updateState: (changes) => Object.assign(state, changes) };
}

/** A finished purchase is delivered again by `restoreUnlock` only, so that Restore can be tried. */
export function createFakePurchaseService(
  { getState, updateState }: FakeStoreStorage = createMemoryStorage(),
): FakePurchaseService {
  const subscribers = new Set<StoreEntitlement>();

  async function connectToStore(): Promise<boolean> {
    const { storeAnswer } = getState();
    if (storeAnswer === 'noAnswer') return new Promise(() => undefined);
    return storeAnswer !== 'unavailable';
  }

  async function deliverPurchase(): Promise<void> {
    updateState({ transactionState: 'purchased' });
    for (const storeEntitlement of subscribers) {
      await storeEntitlement('fake-transaction');
      updateState({ transactionState: 'finished' });
    }
  }

  return {
    setStoreAnswer: (storeAnswer) => updateState({ storeAnswer }),
    approvePurchase: deliverPurchase,

    subscribeToPurchases(storeEntitlement) {
      subscribers.add(storeEntitlement);
      return () => subscribers.delete(storeEntitlement);
    },

    async deliverOwnedPurchases() {
      if (!(await connectToStore())) return;
      if (getState().transactionState === 'purchased') await deliverPurchase();
    },

    async getPrice() {
      if (!(await connectToStore())) return { kind: 'unavailable' };
      return { kind: 'available', displayPrice: '€14.99' };
    },

    async purchaseUnlock() {
      if (!(await connectToStore())) return { kind: 'unavailable' };
      const { storeAnswer } = getState();
      if (storeAnswer === 'cancel') return { kind: 'cancelled' };
      if (storeAnswer === 'pending') {
        updateState({ transactionState: 'pending' });
        return { kind: 'pending' };
      }
      await deliverPurchase();
      return { kind: 'unlocked' };
    },

    async restoreUnlock() {
      if (!(await connectToStore())) return { kind: 'unavailable' };
      const { transactionState } = getState();
      if (transactionState === 'none') return { kind: 'nothingToRestore' };
      if (transactionState === 'pending') return { kind: 'pending' };
      await deliverPurchase();
      return { kind: 'restored' };
    },
  };
}

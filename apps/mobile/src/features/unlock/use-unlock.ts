import { useEffect, useState } from 'react';
import type { PriceResult, PurchaseResult, RestoreResult } from '../../services/purchase-service';
import { useServices } from '../../services/services-context';
import { useAction, type Action } from '../shared/use-action';

export type StoreOutcome = PurchaseResult['kind'] | RestoreResult['kind'];

interface Unlock {
  price: PriceResult | { kind: 'loading' };
  /** The store's latest answer, or null before the first and during a request. */
  outcome: StoreOutcome | null;
  /** Buys the unlock, or fetches the price again if it is unavailable. */
  buyAction: Action;
  restoreAction: Action;
}

export function useUnlock(): Unlock {
  const { haptics, purchases } = useServices();
  const [price, setPrice] = useState<Unlock['price']>({ kind: 'loading' });
  const [outcome, setOutcome] = useState<StoreOutcome | null>(null);

  useEffect(() => {
    void purchases.getPrice().then(setPrice);
  }, [purchases]);

  async function awaitOutcome(request: Promise<{ kind: StoreOutcome }>): Promise<void> {
    setOutcome(null);
    const { kind } = await request;
    setOutcome(kind);
    if (kind === 'unlocked' || kind === 'restored') haptics.notifySuccess();
  }

  const buyAction = useAction('The purchase didn’t finish', async () => {
    if (price.kind === 'available') return awaitOutcome(purchases.purchaseUnlock());
    setOutcome(null);
    setPrice(await purchases.getPrice());
  });
  const restoreAction = useAction('The purchase wasn’t restored', () =>
    awaitOutcome(purchases.restoreUnlock()),
  );

  const priceOutcome = price.kind === 'unavailable' ? 'unavailable' : null;
  return { price, outcome: outcome ?? priceOutcome, buyAction, restoreAction };
}

import { createStoreError, PENDING_PURCHASE, PURCHASE, setUpPurchaseService } from './store-client';

describe('getPrice', () => {
  test('returns the localized price', async () => {
    const { service } = setUpPurchaseService();

    expect(await service.getPrice()).toEqual({ kind: 'available', displayPrice: '14,99 €' });
  });

  test('is unavailable if the store lacks the product', async () => {
    const { service, store } = setUpPurchaseService();
    store.fetchProducts.mockResolvedValue([]);

    expect(await service.getPrice()).toEqual({ kind: 'unavailable' });
  });

  test('is unavailable if initConnection resolves to false', async () => {
    const { service, store } = setUpPurchaseService();
    store.initConnection.mockResolvedValue(false);

    expect(await service.getPrice()).toEqual({ kind: 'unavailable' });
  });
});

describe('the connection', () => {
  test.each(['getPrice', 'purchaseUnlock', 'restoreUnlock'])(
    'makes %s unavailable if it is rejected',
    async (methodName) => {
      const { service, store } = setUpPurchaseService();
      store.initConnection.mockRejectedValue(createStoreError('init-connection'));

      expect(await service[methodName]()).toEqual({ kind: 'unavailable' });
    },
  );

  test('is shared by concurrent calls', async () => {
    const { service, store } = setUpPurchaseService();

    await Promise.all([service.getPrice(), service.deliverOwnedPurchases()]);

    expect(store.initConnection).toHaveBeenCalledTimes(1);
  });

  test('is retried after a failure', async () => {
    const { service, store } = setUpPurchaseService();
    store.initConnection.mockResolvedValueOnce(false);
    await service.getPrice();

    expect(await service.getPrice()).toMatchObject({ kind: 'available' });
  });
});

describe('deliverOwnedPurchases', () => {
  test('unlocks a purchase that completed while the app was closed', async () => {
    const { service, store, storeEntitlement } = setUpPurchaseService();
    store.getAvailablePurchases.mockResolvedValue([PURCHASE]);

    await service.deliverOwnedPurchases();

    expect(storeEntitlement).toHaveBeenCalledWith('transaction-1');
  });

  test('does not call restorePurchases, which prompts for a sign-in on iOS', async () => {
    const { service, store } = setUpPurchaseService();

    await service.deliverOwnedPurchases();

    expect(store.restorePurchases).not.toHaveBeenCalled();
  });

  test('resolves if the store fails', async () => {
    const { service, store } = setUpPurchaseService();
    store.getAvailablePurchases.mockRejectedValue(createStoreError('service-error'));

    await expect(service.deliverOwnedPurchases()).resolves.toBeUndefined();
  });
});

describe('restoreUnlock', () => {
  test.each([
    ['restored', 'a completed purchase', [PURCHASE]],
    ['nothingToRestore', 'no purchase', []],
    ['pending', 'a pending purchase', [PENDING_PURCHASE]],
    ['nothingToRestore', 'another product', [{ ...PURCHASE, productId: 'other' }]],
  ])('returns %s for %s', async (kind, _description, purchases) => {
    const { service, store } = setUpPurchaseService();
    store.getAvailablePurchases.mockResolvedValue(purchases);

    expect(await service.restoreUnlock()).toEqual({ kind });
  });

  test('is unavailable if restorePurchases fails', async () => {
    const { service, store } = setUpPurchaseService();
    store.restorePurchases.mockRejectedValue(createStoreError('sync-error'));

    expect(await service.restoreUnlock()).toEqual({ kind: 'unavailable' });
  });
});

describe('the purchase listener', () => {
  test.each([
    ['another product', { productId: 'other' }],
    ['an unknown state', { purchaseState: 'unknown' }],
  ])('ignores a purchase with %s', (_description, overrides) => {
    const { emitPurchase, storeEntitlement } = setUpPurchaseService();

    emitPurchase({ ...PURCHASE, ...overrides });

    expect(storeEntitlement).not.toHaveBeenCalled();
  });

  test('delivers nothing after unsubscribing', () => {
    const { emitPurchase, storeEntitlement, unsubscribe } = setUpPurchaseService();
    unsubscribe();

    emitPurchase(PURCHASE);

    expect(storeEntitlement).not.toHaveBeenCalled();
  });
});

import { setImmediate as flushPromises } from 'node:timers/promises';
import { createStoreError, PENDING_PURCHASE, PURCHASE, setUpPurchaseService } from './store-client';

async function startPurchase(setup = setUpPurchaseService()) {
  const result = setup.service.purchaseUnlock();
  await flushPromises();
  return { ...setup, result };
}

test('purchaseUnlock requests the product in the form of both stores', async () => {
  const { store } = await startPurchase();

  expect(store.requestPurchase).toHaveBeenCalledWith({
    type: 'in-app',
    request: { apple: { sku: 'unlock_everything' }, google: { skus: ['unlock_everything'] } },
  });
});

test('a purchase that reaches the listener unlocks', async () => {
  const { result, emitPurchase, storeEntitlement } = await startPurchase();

  emitPurchase(PURCHASE);

  expect(await result).toEqual({ kind: 'unlocked' });
  expect(storeEntitlement).toHaveBeenCalledWith('transaction-1');
});

test('a purchase that only requestPurchase returns unlocks', async () => {
  const { service, store } = setUpPurchaseService();
  store.requestPurchase.mockResolvedValue(PURCHASE);

  expect(await service.purchaseUnlock()).toEqual({ kind: 'unlocked' });
});

test('a request that resolves without a purchase grants nothing', async () => {
  const { storeEntitlement } = await startPurchase();

  expect(storeEntitlement).not.toHaveBeenCalled();
});

test('a purchase is finished as a non-consumable', async () => {
  const { result, emitPurchase, store } = await startPurchase();

  emitPurchase(PURCHASE);
  await result;

  expect(store.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
});

test('a purchase stays unfinished if its entitlement cannot be stored', async () => {
  const { result, emitPurchase, store, storeEntitlement } = await startPurchase();
  storeEntitlement.mockRejectedValue(new Error('disk full'));

  emitPurchase(PURCHASE);

  expect(await result).toEqual({ kind: 'unavailable' });
  expect(store.finishTransaction).not.toHaveBeenCalled();
});

test('a failure to finish the transaction still unlocks', async () => {
  const { result, emitPurchase, store } = await startPurchase();
  store.finishTransaction.mockRejectedValue(createStoreError('network-error'));

  emitPurchase(PURCHASE);

  expect(await result).toEqual({ kind: 'unlocked' });
});

test('a pending purchase stays locked', async () => {
  const { result, emitPurchase, storeEntitlement } = await startPurchase();

  emitPurchase(PENDING_PURCHASE);

  expect(await result).toEqual({ kind: 'pending' });
  expect(storeEntitlement).not.toHaveBeenCalled();
});

test('a pending purchase unlocks when it is approved', async () => {
  const { result, emitPurchase, storeEntitlement } = await startPurchase();
  emitPurchase(PENDING_PURCHASE);
  await result;

  emitPurchase(PURCHASE);

  expect(storeEntitlement).toHaveBeenCalledWith('transaction-1');
});

describe.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['network-error', 'unavailable'],
])('the error %s gives %s', (code, kind) => {
  test('from the listener', async () => {
    const { result, emitError } = await startPurchase();

    emitError(createStoreError(code));

    expect(await result).toEqual({ kind });
  });

  test('from a rejected request', async () => {
    const { service, store } = setUpPurchaseService();
    store.requestPurchase.mockRejectedValue(createStoreError(code));

    expect(await service.purchaseUnlock()).toEqual({ kind });
  });
});

test('the error already-owned restores the purchase', async () => {
  const { result, emitError, store } = await startPurchase();
  store.getAvailablePurchases.mockResolvedValue([PURCHASE]);

  emitError(createStoreError('already-owned'));

  expect(await result).toEqual({ kind: 'unlocked' });
});

test('a second call during a purchase sends no second request', async () => {
  const { store } = await startPurchase(await startPurchase());

  expect(store.requestPurchase).toHaveBeenCalledTimes(1);
});

test('a purchase can follow a cancelled one', async () => {
  const { service, store } = setUpPurchaseService();
  store.requestPurchase.mockRejectedValueOnce(createStoreError('user-cancelled'));
  await service.purchaseUnlock();
  store.requestPurchase.mockResolvedValue([PURCHASE]);

  expect(await service.purchaseUnlock()).toEqual({ kind: 'unlocked' });
});

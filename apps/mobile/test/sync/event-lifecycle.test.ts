import { randomUUID } from 'node:crypto';
import { describe, expect } from 'vitest';
import { deleteExpiredData } from '../../../server/src/database/retention';
import { isUnlocked, saveEntitlement } from '../../src/database/entitlement-repository';
import {
  DAY_MS,
  DECLINED_FORM,
  deleteServerEventRow,
  getPageStatus,
  replyAsGuest,
  START_TIME,
  test as syncTest,
} from './support/sync-test';
import { dropResponse } from './support/test-network';
import { EVENT_DETAILS } from './support/test-phone';

const test = syncTest.extend({
  /** The server has this phone's event, under a unique name, but no response has arrived. */
  unregisteredPhone: async ({ createPhone }, provideFixture) => {
    const phone = await createPhone();
    phone.network.interceptor = dropResponse;
    await phone.engine.createEvent({ ...EVENT_DETAILS, name: randomUUID() });
    await phone.runSync();
    await provideFixture(phone);
  },
});

async function getServerEventIds(server, name) {
  const { rows } = await server.database.query('SELECT id FROM events WHERE name = $1', [name]);
  return rows.map(({ id }) => id);
}

describe('registration', () => {
  test('is required for a link', async ({ unregisteredPhone: phone }) => {
    const result = await phone.engine.publishLinks(await phone.addHouseholds(1));

    expect(result).toEqual({ kind: 'notOnline' });
    expect(await phone.getHouseholds()).toMatchObject([{ linkToken: null }]);
  });

  test('creates one event however often it is retried', async ({ server, unregisteredPhone }) => {
    unregisteredPhone.network.reconnect();

    await unregisteredPhone.addPublishedHousehold();

    const { name, serverEventId } = await unregisteredPhone.getEvent();
    expect(await getServerEventIds(server, name)).toEqual([serverEventId]);
  });

  test('shows a rejection on the event', async ({ createPhone }) => {
    const phone = await createPhone();
    await phone.engine.createEvent({ ...EVENT_DETAILS, date: '2205-09-13' });

    await phone.runSync();

    const { serverEventId, rejectionCode } = await phone.getEvent();
    expect([serverEventId, rejectionCode]).toEqual([null, 'invalid_request']);
  });

  test('does not start if the secret cannot be stored', async ({ createPhone }) => {
    const phone = await createPhone();
    phone.secretStore.setSecret = () => Promise.reject(new Error('Keychain is locked'));

    await expect(phone.engine.createEvent(EVENT_DETAILS)).rejects.toThrow('Keychain is locked');

    expect(await phone.getEvent()).toBeNull();
  });
});

describe('after the server has lost the event', () => {
  test.beforeEach(async ({ server, phone, household, clock }) => {
    await replyAsGuest(server, household);
    await phone.runSync();
    await deleteServerEventRow(server, phone);
    clock.advanceTime(DAY_MS);
  });

  test('one run makes the sent links work again', async ({ server, phone, household }) => {
    await phone.runSync();

    expect(await getPageStatus(server, household.linkToken)).toBe(200);
  });

  test('a new link can be published at once', async ({ server, phone }) => {
    const { linkToken } = await phone.addPublishedHousehold();

    expect(await getPageStatus(server, linkToken)).toBe(200);
  });

  test('the local reply stays', async ({ phone }) => {
    await phone.runSync();

    expect(await phone.getHouseholds()).toMatchObject([{ guestReply: { attending: true } }]);
  });

  test('a new reply counts although revisions restart', async ({ server, phone, household }) => {
    await phone.runSync();
    await replyAsGuest(server, household, DECLINED_FORM);

    await phone.runSync();

    const { guestReply } = await phone.getHousehold(household.id);
    expect(guestReply).toMatchObject({ attending: false, serverRevision: 1 });
  });
});

describe('90 days after the event', () => {
  test.beforeEach(async ({ server, phone, household, clock }) => {
    await replyAsGuest(server, household, DECLINED_FORM);
    await phone.runSync();
    clock.advanceTime(Date.parse('2025-12-12T00:00:00Z') - START_TIME);
    await deleteExpiredData(server.database, clock.getTime());
    await phone.runSync();
  });

  test('the phone keeps its copy of the expired event', async ({ phone }) => {
    expect((await phone.getEvent()).serverState).toBe('expired');
    expect(await phone.getHouseholds()).toMatchObject([{ guestReply: { attending: false } }]);
  });

  test('a launch sends no request', async ({ phone }) => {
    await phone.restartApp();

    expect(await phone.runSync()).toEqual([]);
  });

  test('links are unavailable', async ({ phone, household }) => {
    expect(await phone.engine.publishLinks([household.id])).toEqual({ kind: 'unavailable' });
  });

  test('a corrected date makes the links work again', async ({ server, phone, household }) => {
    await phone.editEvent({ date: '2026-09-13' });

    await phone.runSync();

    expect(await getPageStatus(server, household.linkToken)).toBe(200);
  });

  test('deleteEvent needs no connection', async ({ phone }) => {
    phone.network.disconnect();

    expect(await phone.engine.deleteEvent()).toEqual({ kind: 'deleted' });
  });
});

describe('deleteEvent', () => {
  test('invalidates the links', async ({ server, phone, household }) => {
    await phone.engine.deleteEvent();

    expect(await getPageStatus(server, household.linkToken)).toBe(404);
  });

  test('leaves only the unlock on the phone', async ({ phone }) => {
    await phone.addPublishedHousehold();
    await saveEntitlement(phone.database, 'transaction-1');

    await phone.engine.deleteEvent();

    await phone.restartApp();
    expect(await phone.getEvent()).toBeNull();
    expect(await phone.getHouseholds()).toEqual([]);
    expect(phone.secretStore.secrets.size).toBe(0);
    expect(isUnlocked(phone.database)).toBe(true);
  });

  test('keeps the local data until the server has confirmed', async ({ phone, household }) => {
    phone.network.interceptOnce('DELETE /events/:id', dropResponse);

    expect(await phone.engine.deleteEvent()).toEqual({ kind: 'offline' });
    expect(await phone.getHouseholds()).toEqual([household]);
    expect(await phone.engine.deleteEvent()).toEqual({ kind: 'deleted' });
  });

  test('erases a registration whose response was lost', async ({ server, unregisteredPhone }) => {
    const { name } = await unregisteredPhone.getEvent();
    unregisteredPhone.network.reconnect();

    await unregisteredPhone.engine.deleteEvent();

    expect(await getServerEventIds(server, name)).toEqual([]);
  });
});

describe('with a missing secret', () => {
  test.beforeEach(async ({ phone }) => {
    await phone.addPublishedHousehold();
    phone.secretStore.secrets.clear();
    await phone.restartApp();
  });

  test('the first status says so', async ({ phone }) => {
    expect(await phone.getStatus()).toEqual({ failure: 'secretMissing', lastSyncedAt: START_TIME });
  });

  test('no new event is registered', async ({ phone }) => {
    expect(await phone.runSync()).toEqual([]);
  });

  test('links are unavailable', async ({ phone }) => {
    const [{ id }] = await phone.getHouseholds();

    expect(await phone.engine.publishLinks([id])).toEqual({ kind: 'unavailable' });
  });

  test.for(['deleteEvent', 'createBackup'])('%s is refused', async (operation, { phone }) => {
    expect(await phone.engine[operation]()).toEqual({ kind: 'secretMissing' });
  });

  test('deleteLocalData returns to the state of a fresh install', async ({ phone }) => {
    await phone.engine.deleteLocalData();

    expect(await phone.getEvent()).toBeNull();
    expect(await phone.getStatus()).toEqual({ failure: null, lastSyncedAt: null });
  });
});

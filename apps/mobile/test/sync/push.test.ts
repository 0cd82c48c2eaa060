import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { deleteHousehold } from '../../src/database/household-repository';
import { saveEnteredReply } from '../../src/database/reply-repository';
import { hasUnsyncedChanges } from '../../src/domain/synced-record';
import { ANNA, BEEF, buildEnteredReply, FISH } from '../support/records';
import {
  createAdminClient,
  getPageHtml,
  getPageStatus,
  getServerSnapshot,
  replyAsGuest,
  START_TIME,
  test,
} from './support/sync-test';
import { dropResponse, runBeforeResponse } from './support/test-network';

const INVALID_LABEL = 'x'.repeat(61);

test('a run sends its requests in the documented order', async ({ server, phone }) => {
  const edited = await phone.addPublishedHousehold();
  const deleted = await phone.addPublishedHousehold();
  await replyAsGuest(server, edited);
  await phone.editHousehold(edited.id, { label: 'Weber family' });
  await deleteHousehold(phone.database, deleted.id);
  await phone.editEvent({ listOpen: false });
  await phone.restartApp();

  expect(await phone.runSync()).toEqual([
    'GET /events/:id',
    'PUT /events/:id',
    'DELETE /invites/:token',
    'PUT /invites/:token',
    'GET /events/:id/replies',
    'POST /events/:id/ack',
  ]);
});

test('a corrected name reaches the reply page', async ({ server, phone }) => {
  const { id, linkToken } = await phone.addPublishedHousehold();
  await phone.editHousehold(id, { guests: [{ ...ANNA, name: 'Hanna Weber' }] });

  await phone.runSync();

  expect(await getPageHtml(server, linkToken)).toContain('Hanna Weber');
});

test('a list counts as closed for guests only once the server confirms it', async ({ phone }) => {
  phone.network.interceptOnce('PUT /events/:id', dropResponse);
  await phone.editEvent({ listOpen: false });

  await phone.runSync();
  expect((await phone.getEvent()).syncedListOpen).toBe(true);

  await phone.runSync();
  expect((await phone.getEvent()).syncedListOpen).toBe(false);
});

test('an event edit during its push stays queued', async ({ phone }) => {
  const editAgain = () => phone.editEvent({ name: 'Second edit' });
  phone.network.interceptOnce('PUT /events/:id', runBeforeResponse(editAgain));
  await phone.editEvent({ name: 'First edit' });

  await phone.runSync();

  const event = await phone.getEvent();
  expect([event.name, hasUnsyncedChanges(event)]).toEqual(['Second edit', true]);
});

test('a household edit during its push stays queued', async ({ phone }) => {
  const { id } = await phone.addPublishedHousehold();
  const editAgain = () => phone.editHousehold(id, { label: 'Second edit' });
  phone.network.interceptOnce('PUT /invites/:token', runBeforeResponse(editAgain));
  await phone.editHousehold(id, { label: 'First edit' });

  await phone.runSync();

  const household = await phone.getHousehold(id);
  expect([household.label, hasUnsyncedChanges(household)]).toEqual(['Second edit', true]);
});

test('a push adopts a higher version from its response', async ({ server, phone }) => {
  const adminClient = await createAdminClient(server, phone);
  await adminClient.putEvent({ name: 'Later edit', version: START_TIME + 100 });
  await phone.editEvent({ name: 'Earlier edit' });

  await phone.runSync();

  expect((await phone.getEvent()).name).toBe('Later edit');
});

test('a deleted meal that an unfetched reply uses returns as hidden', async ({ server, phone }) => {
  await replyAsGuest(server, await phone.addPublishedHousehold());
  await phone.editEvent({ meals: [BEEF] });

  await phone.runSync();

  expect((await phone.getEvent()).meals).toEqual([BEEF, { ...FISH, hidden: true }]);
});

test('kept meals beyond the limit of 12 do not block a push', async ({ server, phone }) => {
  const [householdId] = await phone.addHouseholds(1);
  await saveEnteredReply(phone.database, householdId, buildEnteredReply(), START_TIME);
  const meals = Array.from({ length: 12 }, () => ({ ...BEEF, id: randomUUID() }));
  await phone.editEvent({ meals });

  await phone.runSync();

  expect((await getServerSnapshot(server, phone)).event.meals).toEqual(meals);
  expect((await phone.getEvent()).meals).toHaveLength(14);
});

test('a link deleted offline is revoked after a restart', async ({ server, phone }) => {
  const { id, linkToken } = await phone.addPublishedHousehold();
  phone.network.disconnect();
  await deleteHousehold(phone.database, id);
  await phone.runSync();
  await phone.restartApp();
  phone.network.reconnect();

  await phone.runSync();

  expect(await getPageStatus(server, linkToken)).toBe(404);
});

test('a delayed publication cannot revive a deleted household', async ({ server, phone }) => {
  const [householdId] = await phone.addHouseholds(1);
  phone.network.interceptOnce('PUT /invites/:token', phone.network.delayRequest);
  await phone.engine.publishLinks([householdId]);
  const { linkToken } = await phone.getHousehold(householdId);
  await deleteHousehold(phone.database, householdId);
  await phone.runSync();

  await phone.network.deliverDelayedRequests();

  expect(await getPageStatus(server, linkToken)).toBe(404);
});

test('a rejected invite does not block another one', async ({ phone }) => {
  const householdIds = await phone.addHouseholds(2);
  await phone.editHousehold(householdIds[0], { label: INVALID_LABEL });

  await phone.engine.publishLinks(householdIds);

  expect(await Promise.all(householdIds.map(phone.getHousehold))).toMatchObject([
    { linkPublished: false, rejectionCode: 'invalid_request' },
    { linkPublished: true, rejectionCode: null },
  ]);
});

test('a rejected event does not block replies', async ({ server, phone }) => {
  const household = await phone.addPublishedHousehold();
  await phone.editEvent({ date: '2205-09-13' });
  await replyAsGuest(server, household);

  await phone.runSync();

  expect((await phone.getEvent()).rejectionCode).toBe('invalid_request');
  expect((await phone.getHousehold(household.id)).guestReply.dietary).toBe('nut allergy');
});

test('a poll does not send rejected records again', async ({ phone }) => {
  const { id } = await phone.addPublishedHousehold();
  await phone.editHousehold(id, { label: INVALID_LABEL });
  await phone.editEvent({ date: '2205-09-13' });
  await phone.runSync();

  expect(await phone.runSync()).toEqual(['GET /events/:id/replies']);
});

test('rejected records are sent again once they are corrected', async ({ server, phone }) => {
  const { id } = await phone.addPublishedHousehold();
  await phone.editEvent({ date: '2205-09-13' });
  await phone.editHousehold(id, { label: INVALID_LABEL });
  await phone.runSync();
  await phone.editEvent({ date: '2025-09-20' });
  await phone.editHousehold(id, { label: 'Corrected' });

  await phone.runSync();

  expect(await getServerSnapshot(server, phone)).toMatchObject({
    event: { date: '2025-09-20' },
    invites: [{ label: 'Corrected' }],
  });
});

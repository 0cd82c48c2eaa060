import { describe, expect } from 'vitest';
import { publishInvite } from '../../../server/test/support/app-client';
import { generateToken } from '../../../server/test/support/records';
import { deleteHousehold, setLinkSharedAt } from '../../src/database/household-repository';
import { saveEnteredReply } from '../../src/database/reply-repository';
import { BEEF, buildEnteredReply, FISH } from '../support/records';
import {
  createAdminClient,
  DECLINED_FORM,
  getPageStatus,
  getServerSnapshot,
  replyAsGuest,
  START_TIME,
  test as syncTest,
} from './support/sync-test';
import { dropResponse, respondWithError } from './support/test-network';
import { EVENT_DETAILS, HOUSEHOLD_DETAILS } from './support/test-phone';

const HIGHER_VERSION = START_TIME + 100;

const test = syncTest.extend({
  /** Changes the server's copy as another installation with the same secret would. */
  adminClient: async ({ server, phone }, provideFixture) => {
    await provideFixture(await createAdminClient(server, phone));
  },
});

async function syncAfterLaunch(phone) {
  await phone.restartApp();
  await phone.runSync();
}

function buildInvite(household, overrides) {
  return { ...HOUSEHOLD_DETAILS, householdId: household.id, version: HIGHER_VERSION, ...overrides };
}

async function replaceTokenOnServer(adminClient, household) {
  const token = generateToken();
  await adminClient.putInvite(
    token,
    buildInvite(household, { replacesToken: household.linkToken }),
  );
  return token;
}

async function deleteServerReply(server, household) {
  await server.database.query('DELETE FROM replies WHERE token = $1', [household.linkToken]);
}

describe('the event', () => {
  test('adopts a higher server version', async ({ phone, adminClient }) => {
    await adminClient.putEvent({ ...EVENT_DETAILS, date: '2025-10-04', version: HIGHER_VERSION });

    await syncAfterLaunch(phone);

    expect(await phone.getEvent()).toMatchObject({ date: '2025-10-04', deleteAfter: '2026-01-02' });
  });

  test('keeps the meal of an entered reply when it adopts one', async ({ phone, adminClient }) => {
    const [householdId] = await phone.addHouseholds(1);
    await saveEnteredReply(phone.database, householdId, buildEnteredReply(), START_TIME);
    await adminClient.putEvent({ ...EVENT_DETAILS, meals: [BEEF], version: HIGHER_VERSION });

    await syncAfterLaunch(phone);

    expect((await phone.getEvent()).meals).toEqual([BEEF, { ...FISH, hidden: true }]);
  });

  test.for([
    ['a lower', START_TIME - 1],
    ['an equal', START_TIME],
  ])('repairs the date of %s server version', async ([, version], { server, phone }) => {
    await server.database.query(
      "UPDATE events SET date = '2025-09-12', version = $2 WHERE id = $1",
      [(await phone.getEvent()).serverEventId, version],
    );

    await syncAfterLaunch(phone);

    expect((await getServerSnapshot(server, phone)).event.date).toBe('2025-09-13');
  });
});

describe('a household', () => {
  test('adopts a higher server version', async ({ phone, household, adminClient }) => {
    await adminClient.putInvite(household.linkToken, buildInvite(household, { label: 'Newer' }));

    await syncAfterLaunch(phone);

    expect(await phone.getHouseholds()).toMatchObject([{ label: 'Newer' }]);
  });

  test('overwrites a lower server version', async ({ server, phone, household }) => {
    await server.database.query(
      "UPDATE invites SET label = 'Older', version = 1 WHERE token = $1",
      [household.linkToken],
    );

    await syncAfterLaunch(phone);

    expect((await getServerSnapshot(server, phone)).invites[0].label).toBe('The Webers');
  });

  test("adopts the server's token, as not shared", async ({ phone, household, adminClient }) => {
    await setLinkSharedAt(phone.database, [household.id], START_TIME);
    const linkToken = await replaceTokenOnServer(adminClient, household);

    await syncAfterLaunch(phone);

    expect(await phone.getHouseholds()).toMatchObject([{ linkToken, linkSharedAt: null }]);
  });

  test('is created for an unknown active invite', async ({ phone, adminClient }) => {
    const { token, invite } = await publishInvite(adminClient, HOUSEHOLD_DETAILS);

    await syncAfterLaunch(phone);

    expect(await phone.getHouseholds()).toMatchObject([
      { ...HOUSEHOLD_DETAILS, id: invite.householdId, linkToken: token, linkPublished: true },
    ]);
  });

  test('stays deleted under another token', async ({ server, phone, household, adminClient }) => {
    const linkToken = await replaceTokenOnServer(adminClient, household);
    await deleteHousehold(phone.database, household.id);

    await syncAfterLaunch(phone);

    expect(await phone.getHouseholds()).toEqual([]);
    expect(await getPageStatus(server, linkToken)).toBe(404);
  });

  test('is deleted if its token was revoked', async ({ phone, household, adminClient }) => {
    await adminClient.deleteInvite(household.linkToken);

    await syncAfterLaunch(phone);

    expect(await phone.getHouseholds()).toEqual([]);
  });

  test('is published again if the server lacks its token', async ({ server, phone, household }) => {
    await server.database.query('DELETE FROM invites WHERE token = $1', [household.linkToken]);

    await syncAfterLaunch(phone);

    expect(await getPageStatus(server, household.linkToken)).toBe(200);
  });

  test('is flagged from the deletion of an unfetched reply until the next reply', async ({
    server,
    phone,
    household,
  }) => {
    await replyAsGuest(server, household);
    await deleteServerReply(server, household);
    await syncAfterLaunch(phone);
    expect(await phone.getHouseholds()).toMatchObject([{ isLatestReplyUnavailable: true }]);

    await replyAsGuest(server, household);
    await phone.runSync();
    expect(await phone.getHouseholds()).toMatchObject([{ isLatestReplyUnavailable: false }]);
  });

  test('keeps a fetched reply that the server deleted', async ({ server, phone, household }) => {
    await replyAsGuest(server, household);
    await phone.runSync();
    await deleteServerReply(server, household);

    await syncAfterLaunch(phone);

    expect(await phone.getHouseholds()).toMatchObject([
      { guestReply: { dietary: 'nut allergy' }, isLatestReplyUnavailable: false },
    ]);
  });
});

describe('reconciliation is due', () => {
  test('until it succeeds', async ({ phone }) => {
    phone.network.interceptOnce('GET /events/:id', dropResponse);
    await syncAfterLaunch(phone);

    expect(await phone.runSync()).toEqual(['GET /events/:id', 'GET /events/:id/replies']);
  });

  test('after a 410 from an invite route', async ({ phone, household, adminClient }) => {
    const linkToken = await replaceTokenOnServer(adminClient, household);
    await phone.editHousehold(household.id, { maxParty: 3 });

    await phone.runSync();

    expect(await phone.getHouseholds()).toMatchObject([{ linkToken, rejectionCode: null }]);
  });

  test('after a 409 from an invite route', async ({ phone, adminClient }) => {
    const [householdId] = await phone.addHouseholds(1);
    const { token } = await publishInvite(adminClient, { householdId });

    const result = await phone.engine.publishLinks([householdId]);

    expect(result).toMatchObject({ kind: 'published', households: [{ linkToken: token }] });
  });

  test('after a reply for an unknown household', async ({ server, phone, adminClient }) => {
    const { token } = await publishInvite(adminClient);
    await replyAsGuest(server, { linkToken: token }, DECLINED_FORM);

    expect(await phone.runSync()).toEqual([
      'GET /events/:id/replies',
      'GET /events/:id',
      'GET /events/:id/replies',
      'POST /events/:id/ack',
    ]);
    expect(await phone.getHouseholds()).toMatchObject([{ guestReply: { attending: false } }]);
  });

  test('for one run only if it cannot resolve a conflict', async ({ phone }) => {
    phone.network.interceptor = (sendRequest) =>
      phone.network.requestedRoutes.at(-1) === 'PUT /invites/:token'
        ? respondWithError(401, 'unauthorized')(sendRequest)
        : sendRequest();

    const result = await phone.engine.publishLinks(await phone.addHouseholds(1));

    expect(result).toEqual({ kind: 'rejected', code: 'unauthorized' });
    expect(await phone.runSync()).toEqual(['GET /events/:id/replies']);
  });
});

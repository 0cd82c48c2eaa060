import { describe, expect } from 'vitest';
import { saveEntitlement } from '../../src/database/entitlement-repository';
import { deleteHousehold, setLinkSharedAt } from '../../src/database/household-repository';
import {
  getPageHtml,
  getPageStatus,
  getServerSnapshot,
  replyAsGuest,
  START_TIME,
  test,
} from './support/sync-test';
import {
  dropRequest,
  dropResponse,
  respondWithError,
  runBeforeResponse,
} from './support/test-network';

const PUT_INVITE = 'PUT /invites/:token';

async function countTokens(phone) {
  return (await phone.getHouseholds()).filter(({ linkToken }) => linkToken !== null).length;
}

describe('publishLinks', () => {
  test('resolves once the link works', async ({ server, phone }) => {
    const { households } = await phone.engine.publishLinks(await phone.addHouseholds(1));

    expect(await getPageStatus(server, households[0].linkToken)).toBe(200);
  });

  test('returns the households in the given order', async ({ phone }) => {
    const householdIds = (await phone.addHouseholds(4)).reverse();

    const { households } = await phone.engine.publishLinks(householdIds);

    expect(households.map(({ id }) => id)).toEqual(householdIds);
  });

  test('sends no request for a published link', async ({ phone }) => {
    const household = await phone.addPublishedHousehold();
    await phone.restartApp();
    phone.network.requestedRoutes.length = 0;

    const result = await phone.engine.publishLinks([household.id]);

    expect(result).toEqual({ kind: 'published', households: [household] });
    expect(phone.network.requestedRoutes).toEqual([]);
  });

  test('returns no new link while offline', async ({ phone }) => {
    const householdIds = await phone.addHouseholds(1);
    phone.network.disconnect();

    expect(await phone.engine.publishLinks(householdIds)).toEqual({ kind: 'offline' });
  });

  test('tries a rejected invite again on the next call', async ({ phone }) => {
    const householdIds = await phone.addHouseholds(1);
    phone.network.interceptOnce(PUT_INVITE, respondWithError(422, 'invite_limit_exceeded'));

    const firstResult = await phone.engine.publishLinks(householdIds);
    const secondResult = await phone.engine.publishLinks(householdIds);

    expect(firstResult).toEqual({ kind: 'rejected', code: 'invite_limit_exceeded' });
    expect(secondResult.kind).toBe('published');
  });

  test('returns no link for a household that was deleted meanwhile', async ({ phone }) => {
    const [householdId] = await phone.addHouseholds(1);
    const deleteMeanwhile = () => deleteHousehold(phone.database, householdId);
    phone.network.interceptOnce(PUT_INVITE, runBeforeResponse(deleteMeanwhile));

    const result = await phone.engine.publishLinks([householdId]);

    expect(result).toEqual({ kind: 'rejected', code: 'invite_revoked' });
  });
});

describe('the free limit', () => {
  test('admits five of eight concurrent calls', async ({ server, phone }) => {
    const householdIds = await phone.addHouseholds(8);

    const results = await Promise.all(householdIds.map((id) => phone.engine.publishLinks([id])));

    expect(results.filter(({ kind }) => kind === 'limitReached')).toHaveLength(3);
    expect((await getServerSnapshot(server, phone)).invites).toHaveLength(5);
  });

  test('counts links that were queued offline', async ({ phone }) => {
    phone.network.disconnect();

    for (const id of await phone.addHouseholds(6)) await phone.engine.publishLinks([id]);

    expect(await countTokens(phone)).toBe(5);
  });

  test('assigns no token if not all of them fit', async ({ phone }) => {
    const result = await phone.engine.publishLinks(await phone.addHouseholds(6));

    expect(result).toEqual({ kind: 'limitReached' });
    expect(await countTokens(phone)).toBe(0);
  });

  test.for([
    ['a deleted household', (database, [householdId]) => deleteHousehold(database, householdId)],
    ['the unlock', (database) => saveEntitlement(database, 'transaction-1')],
  ])('admits another link after %s', async ([, changeDatabase], { phone }) => {
    const [sixthId, ...publishedIds] = await phone.addHouseholds(6);
    await phone.engine.publishLinks(publishedIds);

    await changeDatabase(phone.database, publishedIds);

    expect((await phone.engine.publishLinks([sixthId])).kind).toBe('published');
  });

  test('does not block a replacement', async ({ phone }) => {
    const { households } = await phone.engine.publishLinks(await phone.addHouseholds(5));

    expect(await phone.engine.replaceLink(households[0].id)).toEqual({ kind: 'replaced' });
  });
});

describe('replaceLink', () => {
  /** The connection fails at the replacement's request, which `interceptor` handles. */
  async function replaceWithUnknownOutcome(phone, interceptor) {
    const household = await phone.addPublishedHousehold();
    phone.network.interceptOnce(PUT_INVITE, (sendRequest) => {
      phone.network.disconnect();
      return interceptor(sendRequest);
    });
    expect(await phone.engine.replaceLink(household.id)).toEqual({ kind: 'unknown' });
    await phone.runSync();
    return household;
  }

  test('invalidates the old link', async ({ server, phone }) => {
    const household = await phone.addPublishedHousehold();

    await phone.engine.replaceLink(household.id);

    expect(await getPageStatus(server, household.linkToken)).toBe(404);
  });

  test('moves the reply to the new link', async ({ server, phone }) => {
    const household = await phone.addPublishedHousehold();
    await replyAsGuest(server, household);

    await phone.engine.replaceLink(household.id);

    const { linkToken } = await phone.getHousehold(household.id);
    expect(await getPageHtml(server, linkToken)).toContain('nut allergy');
  });

  test('marks the new link as not shared', async ({ phone }) => {
    const { id } = await phone.addPublishedHousehold();
    await setLinkSharedAt(phone.database, [id], START_TIME);

    await phone.engine.replaceLink(id);

    expect((await phone.getHousehold(id)).linkSharedAt).toBeNull();
  });

  test('changes nothing while offline', async ({ phone }) => {
    const household = await phone.addPublishedHousehold();
    phone.network.disconnect();

    expect(await phone.engine.replaceLink(household.id)).toEqual({ kind: 'offline' });
    expect(await phone.getHouseholds()).toEqual([household]);
  });

  test('keeps the old link if the server rejects the new one', async ({ phone }) => {
    const household = await phone.addPublishedHousehold();
    phone.network.interceptOnce(PUT_INVITE, respondWithError(422, 'token_limit_exceeded'));

    const result = await phone.engine.replaceLink(household.id);
    await phone.runSync();

    expect(result).toEqual({ kind: 'rejected', code: 'token_limit_exceeded' });
    expect(await phone.getHouseholds()).toEqual([
      { ...household, version: household.version + 1, syncedVersion: household.version + 1 },
    ]);
  });

  test.for([
    ['request', dropRequest],
    ['response', dropResponse],
  ])('is completed after a restart if its %s was lost', async ([, fault], { server, phone }) => {
    const household = await replaceWithUnknownOutcome(phone, fault);
    await phone.restartApp();
    phone.network.reconnect();

    const { households } = await phone.engine.publishLinks([household.id]);

    expect(await getPageStatus(server, household.linkToken)).toBe(404);
    expect(await getPageStatus(server, households[0].linkToken)).toBe(200);
  });

  test('withholds the old link while its request can still arrive', async ({ phone }) => {
    const household = await replaceWithUnknownOutcome(phone, phone.network.delayRequest);
    phone.network.reconnect();
    phone.network.interceptOnce(PUT_INVITE, dropRequest);

    expect(await phone.engine.publishLinks([household.id])).toEqual({ kind: 'offline' });
  });

  test('with an unknown outcome leaves no link after a deletion', async ({ server, phone }) => {
    const household = await replaceWithUnknownOutcome(phone, phone.network.delayRequest);
    await deleteHousehold(phone.database, household.id);
    phone.network.reconnect();
    const deliverReplacement = runBeforeResponse(phone.network.deliverDelayedRequests);
    phone.network.interceptOnce('GET /events/:id', deliverReplacement);

    await phone.runSync();

    expect((await getServerSnapshot(server, phone)).invites).toEqual([]);
  });
});

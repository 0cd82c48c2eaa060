import { describe, expect } from 'vitest';
import { deleteHousehold, setLinkSharedAt } from '../../src/database/household-repository';
import { getPageStatus, START_TIME, test as syncTest } from './support/sync-test';
import { dropRequest, dropResponse, forwardRequest } from './support/test-network';

const PUT_INVITE = 'PUT /invites/:token';

const test = syncTest.extend({
  /** Replaces and shares a link, undoes that in the server's database, and restarts the app. */
  tokens: async ({ server, phone, household }, provideFixture) => {
    const { id, linkToken: oldToken, version } = household;
    await phone.engine.replaceLink(id);
    await setLinkSharedAt(phone.database, [id], START_TIME);
    const { linkToken: newToken } = await phone.getHousehold(id);
    await server.database.query('DELETE FROM invites WHERE token = $1', [oldToken]);
    await server.database.query('UPDATE invites SET token = $1, version = $2 WHERE token = $3', [
      oldToken,
      version,
      newToken,
    ]);
    await phone.restartApp();
    await provideFixture({ oldToken, newToken });
  },
});

describe('after the server has lost a link replacement', () => {
  test('the old link is revoked again', async ({ server, phone, tokens }) => {
    await phone.runSync();

    expect(await getPageStatus(server, tokens.oldToken)).toBe(404);
  });

  test('the new link works again', async ({ server, phone, tokens }) => {
    await phone.runSync();

    expect(await getPageStatus(server, tokens.newToken)).toBe(200);
  });

  test.for([
    ['no fault', forwardRequest],
    ['a lost request', dropRequest],
    ['a lost response', dropResponse],
  ])('the new link stays shared with %s', async ([, interceptor], { phone, tokens }) => {
    phone.network.interceptOnce(PUT_INVITE, interceptor);
    await phone.runSync();
    await phone.restartApp();

    await phone.runSync();

    expect(await phone.getHouseholds()).toMatchObject([
      { linkToken: tokens.newToken, linkPublished: true, linkSharedAt: START_TIME },
    ]);
  });

  test('a deletion revokes the old link', async ({ server, phone, household, tokens }) => {
    phone.network.interceptOnce(PUT_INVITE, dropRequest);
    await phone.runSync();

    await deleteHousehold(phone.database, household.id);
    await phone.runSync();

    expect(await getPageStatus(server, tokens.oldToken)).toBe(404);
  });
});

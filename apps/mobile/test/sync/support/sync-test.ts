import { test as baseTest } from 'vitest';
import { createEventClient } from '../../../../server/test/support/app-client';
import { getReplyPage, submitGuestReply } from '../../../../server/test/support/guest-client';
import { startTestServer, type TestServer } from '../../../../server/test/support/test-server';
import { getEventSecrets } from '../../../src/sync/event-secrets';
import { createManualClock } from '../../support/manual-clock';
import { ANNA, BEEF, BEN, FISH } from '../../support/records';
import { createTestPhone, EVENT_DETAILS, type TestPhone } from './test-phone';

export const START_TIME = Date.parse('2025-06-02T18:00:00Z');
export const DAY_MS = 24 * 60 * 60 * 1000;

export const ATTENDING_FORM = {
  attending: true,
  attendees: [
    { key: ANNA.id, mealId: BEEF.id },
    { key: BEN.id, mealId: FISH.id },
  ],
  dietary: 'nut allergy',
};

export const DECLINED_FORM = { attending: false };

/** Vitest's `test`, with one real server for each file, and phones that share its clock. */
export const test = baseTest.extend({
  serverClock: [{ getTime: () => START_TIME }, { scope: 'file' }],
  server: [
    async ({ serverClock }, provideFixture) => {
      const server = await startTestServer({ clock: serverClock });
      await provideFixture(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  clock: async ({ serverClock }, provideFixture) => {
    const clock = createManualClock(START_TIME);
    serverClock.getTime = clock.getTime;
    await provideFixture(clock);
  },
  /** Returns a phone that has no event. */
  createPhone: async ({ server, clock }, provideFixture) => {
    const phones: TestPhone[] = [];
    await provideFixture(async () => {
      phones.push(await createTestPhone(server.url, clock));
      return phones.at(-1);
    });
    for (const phone of phones) phone.engine.stop();
  },
  /** Has registered `EVENT_DETAILS`. */
  phone: async ({ createPhone }, provideFixture) => {
    const phone = await createPhone();
    await phone.engine.createEvent(EVENT_DETAILS);
    await phone.runSync();
    await provideFixture(phone);
  },
  /** Has no event. */
  newPhone: async ({ createPhone }, provideFixture) => provideFixture(await createPhone()),
  /** A published household of `phone`. */
  household: async ({ phone }, provideFixture) => {
    await provideFixture(await phone.addPublishedHousehold());
  },
});

/** Submits the reply form of `household`. Throws unless the server saves it. */
export async function replyAsGuest(server: TestServer, household, form = ATTENDING_FORM) {
  const { status } = await submitGuestReply(server, household.linkToken, form);
  if (status !== 303) throw new Error(`status must be 303, received ${status}`);
}

export async function getPageStatus(server: TestServer, linkToken: string) {
  return (await getReplyPage(server, linkToken)).status;
}

export async function getPageHtml(server: TestServer, linkToken: string) {
  return (await getReplyPage(server, linkToken)).html;
}

/** Returns a client that reads and changes the event of `phone` on the server directly. */
export async function createAdminClient(server: TestServer, phone: TestPhone) {
  const event = await phone.getEvent();
  const { adminSecret } = await getEventSecrets(phone.secretStore, event.id);
  return createEventClient(server, event.serverEventId, adminSecret);
}

export async function getServerSnapshot(server: TestServer, phone: TestPhone) {
  const adminClient = await createAdminClient(server, phone);
  return (await adminClient.getEvent()).body;
}

/** Simulates a server whose database was restored from before the event's registration. */
export async function deleteServerEventRow(server: TestServer, phone: TestPhone) {
  const { serverEventId } = await phone.getEvent();
  await server.database.query('DELETE FROM events WHERE id = $1', [serverEventId]);
}

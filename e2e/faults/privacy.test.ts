import { expect, onTestFinished, test } from 'vitest';
import { deleteExpiredData } from '../../apps/server/src/database/retention';
import { publishInvite, seedReply, sendRequest } from '../../apps/server/test/support/app-client';
import { dumpDatabase } from '../../apps/server/test/support/database-inspection';
import {
  getReplyPage,
  submitGuestReply,
  type ServerAddress,
} from '../../apps/server/test/support/guest-client';
import { ATTENDING_REPLY, generateToken } from '../../apps/server/test/support/records';
import { startServerProcess } from '../../apps/server/test/support/server-process';
import { createTemporaryDatabase } from '../../apps/server/test/support/temporary-database';
import { startTestServer } from '../../apps/server/test/support/test-server';

/** Runs a wedding from registration to closing, with accepted and refused requests. */
async function runWedding(server: ServerAddress) {
  const { client, token: oldToken, invite } = await seedReply(server);
  const token = generateToken();
  await client.putInvite(token, { ...invite, replacesToken: oldToken });
  await client.putInvite(token, { ...invite, maxParty: 0 });
  const { token: revokedToken } = await publishInvite(client);
  await client.deleteInvite(revokedToken);

  for (const suffix of ['', '?lang=de', '/privacy', '/calendar.ics', '/unknown', '%']) {
    await getReplyPage(server, token + suffix);
  }
  await submitGuestReply(server, revokedToken, ATTENDING_REPLY);
  await submitGuestReply(server, token, { ...ATTENDING_REPLY, attendees: [] });
  await sendRequest(server, 'GET', `/unknown/${token}`, { secret: client.adminSecret });

  await client.putEvent({ listOpen: false, version: 2 });
  await submitGuestReply(server, token, ATTENDING_REPLY);
  await submitGuestReply(server, token, ATTENDING_REPLY);
  await client.acknowledgeReplies((await client.getReplies()).body.cursor);
  await client.getEvent();

  const identifiers = [client.eventId, client.adminSecret, oldToken, token, revokedToken];
  return [...identifiers, 'Summer wedding', 'Keller', 'nut allergy', 'See you there'];
}

test('the output of the server process holds no personal data', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const server = await startServerProcess({
    DATABASE_URL: database.url,
    MAX_REPLIES_PER_MINUTE: '2',
  });
  onTestFinished(() => server.stop());

  const privateValues = await runWedding(server);
  await server.stop();

  const output = server.outputLines.join('\n');
  expect(output).toContain('"route":"/r/:token","statusCode":429');
  expect([...privateValues, '127.0.0.1'].filter((value) => output.includes(value))).toEqual([]);
});

test('the 90-day delete leaves the database as it was before the event', async () => {
  const server = await startTestServer({ clock: { getTime: () => Date.parse('2025-06-01') } });
  onTestFinished(server.close);
  const initialDump = await dumpDatabase(server.database);
  await runWedding(server);

  await deleteExpiredData(server.database, Date.parse('2025-12-12'));

  expect(await dumpDatabase(server.database)).toBe(initialDump);
});

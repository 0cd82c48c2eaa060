import ICAL from 'ical.js';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server';
import { publishInvitation, type InvitationOptions } from './support/invitations';
import { USER_TEXTS } from './support/user-texts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function getCalendarFile(options?: InvitationOptions) {
  const { path, token } = await publishInvitation(server, options);
  const { headers, body } = await server.app.inject(`${path}/calendar.ics`);
  const [component] = ICAL.Component.fromString(body).getAllSubcomponents('vevent');
  return { token, headers, body, event: new ICAL.Event(component) };
}

test('the file is served as a calendar download', async () => {
  const { headers } = await getCalendarFile();

  expect(headers).toMatchObject({
    'content-type': 'text/calendar; charset=utf-8',
    'content-disposition': 'attachment; filename="wedding.ics"',
  });
});

test.each(['Etc/GMT+12', 'Europe/Berlin', 'Pacific/Kiritimati'])(
  'the event lasts the whole wedding day on a server in %s',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    onTestFinished(() => {
      vi.unstubAllEnvs();
    });

    const { body } = await getCalendarFile({ event: { date: '2025-10-26' } });

    expect(body).toContain('DTSTART;VALUE=DATE:20251026\r\nDTEND;VALUE=DATE:20251027\r\n');
  },
);

test('a later edit of the event has a higher sequence', async () => {
  const version = Date.parse('2025-06-01');

  const earlierFile = await getCalendarFile({ event: { version } });
  const laterFile = await getCalendarFile({ event: { version: version + 1000 } });

  expect(laterFile.event.sequence).toBeGreaterThan(earlierFile.event.sequence);
});

test.each([
  [1, 0],
  [Date.parse('2100-01-01'), 2_147_483_647],
])('version %i is clamped to sequence %i', async (version, expectedSequence) => {
  const { event } = await getCalendarFile({ event: { version } });

  expect(event.sequence).toBe(expectedSequence);
});

test('the file omits the token', async () => {
  const { body, token } = await getCalendarFile();

  expect(body.replaceAll('\r\n ', '')).not.toContain(token);
});

test('an empty venue gives no location', async () => {
  const { event } = await getCalendarFile({ event: { venue: '' } });

  expect(event.location).toBeNull();
});

test.each([...USER_TEXTS, '🎉'.repeat(80)])('%s stays text', async (text) => {
  const { event } = await getCalendarFile({ event: { name: text, venue: text } });

  expect([event.summary, event.location]).toEqual([text, text]);
});

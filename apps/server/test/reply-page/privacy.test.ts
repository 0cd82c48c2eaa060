import { afterAll, beforeAll, expect, test } from 'vitest';
import { ATTENDING_REPLY } from '../support/records';
import { startTestServer, type TestServer } from '../support/test-server';
import { publishInvitation } from './support/invitations';
import { getPage } from './support/pages';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ clock: { getTime: () => Date.parse('2025-06-01T12:00Z') } });
});
afterAll(() => server.close());

test.each(['', '/privacy', '/calendar.ics', '/unknown'])(
  '/r/:token%s has the privacy headers',
  async (subpath) => {
    const { path } = await publishInvitation(server);

    const page = await getPage(server, path + subpath);

    expect(page.headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex',
      'content-security-policy':
        "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; " +
        "form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
    });
  },
);

test.each(['', '?edit=1', '/privacy'])('/r/:token%s omits the household label', async (suffix) => {
  const { path } = await publishInvitation(server, {
    invite: { label: 'Distant cousins' },
    reply: ATTENDING_REPLY,
  });

  const page = await getPage(server, path + suffix);

  expect(page.statusCode).toBe(200);
  expect(page.body).not.toContain('Distant cousins');
});

test('the link preview names only the event', async () => {
  const { path } = await publishInvitation(server, { reply: ATTENDING_REPLY });

  const page = await getPage(server, path);

  expect(page.getTexts('title')).toEqual(['Summer wedding']);
  expect(page.getAttributes('meta[property]', 'content')).toEqual([
    'Summer wedding',
    '13 September 2025 · Open your invitation and let us know if you can come.',
  ]);
});

test('the privacy page names the deletion date', async () => {
  const { path } = await publishInvitation(server);

  const page = await getPage(server, `${path}/privacy`);

  expect(page.body).toContain('deleted from the server on 12 December 2025');
});

test('the privacy page links back to the invitation', async () => {
  const { path } = await publishInvitation(server);

  const page = await getPage(server, `${path}/privacy`);

  expect(page.getAttributes('main a', 'href')).toEqual([path]);
});

import { afterAll, beforeAll, expect, test } from 'vitest';
import { ATTENDING_REPLY, generateToken } from '../support/records';
import { startTestServer, type TestServer } from '../support/test-server';
import { publishInvitation } from './support/invitations';
import { getPage, postForm } from './support/pages';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

test.each([
  ['an unknown token', `/r/${'a'.repeat(32)}`],
  ['a truncated token', '/r/k3v9'],
  ['an overlong token', `/r/${'a'.repeat(200)}`],
  ['no token', '/r/'],
  ['malformed percent-encoding', '/r/k3v9%E2%80'],
  ['an unknown subpath', `/r/${'a'.repeat(32)}/photos`],
])('a link with %s is no longer valid', async (_description, path) => {
  const page = await getPage(server, path);

  expect(page.statusCode).toBe(404);
  expect(page.getTexts('h1')).toEqual(['This link is no longer valid']);
});

test.each(['', '/privacy', '/calendar.ics'])(
  'a revoked token gets the page of an unknown token at /r/:token%s',
  async (subpath) => {
    const { path, revokeInvite } = await publishInvitation(server);
    await revokeInvite();
    const unknownPage = await getPage(server, `/r/${generateToken()}`);

    const page = await getPage(server, path + subpath);

    expect(page).toMatchObject({ statusCode: 404, body: unknownPage.body });
  },
);

test('a submission to a revoked token is refused', async () => {
  const { path, revokeInvite } = await publishInvitation(server);
  await revokeInvite();

  const page = await postForm(server, path, ATTENDING_REPLY);

  expect(page.statusCode).toBe(404);
});

test.each(['.', ',', ';', ').', '!!', '/', '%22', '%20', '%E2%80%A6', '?fbclid=1'])(
  '"%s" after the token is ignored',
  async (suffix) => {
    const { path } = await publishInvitation(server);

    const page = await getPage(server, path + suffix);

    expect(page.getAttributes('form', 'action')).toEqual([path]);
  },
);

test('a letter after the token makes the link invalid', async () => {
  const { path } = await publishInvitation(server);

  const page = await getPage(server, `${path}x`);

  expect(page.statusCode).toBe(404);
});

import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ATTENDING_REPLY, BEEF, FISH } from '../support/records';
import { startTestServer, type TestServer } from '../support/test-server';
import { publishInvitation, runWithDatabaseFailure } from './support/invitations';
import { getPage, postForm, requestPage } from './support/pages';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ config: { maxRepliesPerMinute: 2 } });
});
afterAll(() => server.close());

describe('when the database fails', () => {
  test('a visit gets a 503 page with a link to try again', async () => {
    const { path } = await publishInvitation(server);

    const page = await runWithDatabaseFailure(server, () => getPage(server, path));

    expect(page).toMatchObject({ statusCode: 503, headers: { 'retry-after': '5' } });
    expect(page.getAttributes('main a', 'href')).toEqual([path]);
  });

  test('the form on the 503 page saves the whole submission later', async () => {
    const { path, getSavedReply } = await publishInvitation(server);
    const page = await runWithDatabaseFailure(server, () =>
      postForm(server, path, ATTENDING_REPLY),
    );

    await postForm(server, path, page.serializeForm());

    expect(page.statusCode).toBe(503);
    expect(await getSavedReply()).toMatchObject({
      meals: [BEEF.id, FISH.id],
      dietary: 'nut allergy',
      note: 'See you there',
    });
  });
});

describe('when a token reaches maxRepliesPerMinute', () => {
  async function publishRateLimitedInvitation() {
    const { path } = await publishInvitation(server, { reply: { attending: false } });
    await postForm(server, path, { attending: false });
    return path;
  }

  test('the 429 page keeps the submitted fields', async () => {
    const path = await publishRateLimitedInvitation();

    const page = await postForm(server, path, 'attending=yes&attendee=a&attendee=b&note=Hello');

    expect(page.statusCode).toBe(429);
    expect(page.serializeForm()).toBe('attending=yes&attendee=a&attendee=b&note=Hello');
  });

  test('the token with appended punctuation is limited too', async () => {
    const path = await publishRateLimitedInvitation();

    const page = await postForm(server, `${path}.`, ATTENDING_REPLY);

    expect(page.getTexts('h1')).toEqual(['Too many attempts']);
  });

  test('its page can still be read', async () => {
    const path = await publishRateLimitedInvitation();

    const page = await getPage(server, path);

    expect(page.statusCode).toBe(200);
  });

  test('another token from the same address is accepted', async () => {
    await publishRateLimitedInvitation();
    const { path } = await publishInvitation(server);

    const page = await postForm(server, path, ATTENDING_REPLY);

    expect(page.statusCode).toBe(303);
  });
});

test('a body over 64 KB gets a page that names the length limits', async () => {
  const { path } = await publishInvitation(server);

  const page = await postForm(server, path, { attending: false, note: 'n'.repeat(66_000) });

  expect(page.statusCode).toBe(413);
  expect(page.body).toContain('500 characters about allergies and 1000 in your note');
});

test('a body that is not a form is refused with a page', async () => {
  const { path } = await publishInvitation(server);

  const page = await requestPage(server, { method: 'POST', url: path, payload: { note: 1 } });

  expect(page.statusCode).toBe(415);
  expect(page.getTexts('h1')).toEqual(['We couldn’t read that reply']);
});

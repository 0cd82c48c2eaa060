import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ANNA, BEEF } from '../support/records';
import { startTestServer, type TestServer } from '../support/test-server';
import { publishInvitation, runWithDatabaseFailure } from './support/invitations';
import { getPage, postForm } from './support/pages';
import { USER_TEXTS } from './support/user-texts';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe.each(USER_TEXTS)('%s stays text', (text) => {
  const event = {
    name: text,
    venue: text,
    replyPageMessage: text,
    meals: [{ ...BEEF, label: text }],
  };
  const invite = { guests: [{ ...ANNA, name: text }], maxParty: 2 };
  const attendees = [{ key: 'plus-one-1', mealId: BEEF.id, name: text }];
  const reply = { attending: true, attendees, dietary: text, note: text };

  test('in the fields that the couple enters', async () => {
    const { path } = await publishInvitation(server, { event, invite });

    const page = await getPage(server, path);

    const selector = 'title, h1, .venue, .guest-names, .couple-message, .person:first bdi';
    expect(page.getTexts(selector)).toEqual(Array(7).fill(text));
  });

  test('in the link preview', async () => {
    const { path } = await publishInvitation(server, { event });

    const page = await getPage(server, path);

    expect(page.getAttributes('[property="og:title"]', 'content')).toEqual([text]);
  });

  test('in the saved reply', async () => {
    const { path } = await publishInvitation(server, { event, invite, reply });

    const page = await getPage(server, path);

    expect(page.getTexts('.attendee-name, dd')).toEqual([
      'Yes, with pleasure',
      text,
      text,
      'Not coming',
      text,
      text,
    ]);
  });

  test('in the edit form', async () => {
    const { path } = await publishInvitation(server, { event, invite, reply });

    const page = await getPage(server, `${path}?edit=1`);

    const fields = Object.fromEntries(new URLSearchParams(page.serializeForm()));
    expect(fields).toMatchObject({ 'name.plus-one-1': text, dietary: text, note: text });
  });

  test('in the error summary', async () => {
    const { path } = await publishInvitation(server, { event, invite });

    const page = await postForm(server, path, `attending=yes&attendee=${ANNA.id}`);

    expect(page.getTexts('[role=alert] bdi')).toEqual([text]);
  });

  test('in the retry form', async () => {
    const { path } = await publishInvitation(server, { event, invite });

    const page = await runWithDatabaseFailure(server, () => postForm(server, path, reply));

    expect(page.getAttributes('[name=note], [name=dietary], [name^="name."]', 'value')).toEqual([
      text,
      text,
      text,
    ]);
  });
});

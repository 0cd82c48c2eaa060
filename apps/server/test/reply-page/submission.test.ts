import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { GuestReply } from '../support/guest-client';
import { ANNA, ATTENDING_REPLY, BEEF, BEN, FISH, RISOTTO } from '../support/records';
import { startTestServer, type TestServer } from '../support/test-server';
import { publishInvitation } from './support/invitations';
import { getPage, postForm } from './support/pages';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('a valid reply', () => {
  test('redirects to the invitation', async () => {
    const { path } = await publishInvitation(server);

    const page = await postForm(server, path, ATTENDING_REPLY);

    expect(page).toMatchObject({ statusCode: 303, headers: { location: path } });
  });

  test('reaches the couple with every field', async () => {
    const { path, getSavedReply } = await publishInvitation(server, { invite: { maxParty: 3 } });
    const attendees = [
      { key: 'plus-one-1', mealId: FISH.id, name: 'Sam' },
      { key: ANNA.id, mealId: BEEF.id },
    ];

    await postForm(server, path, { ...ATTENDING_REPLY, attendees });

    expect(await getSavedReply()).toMatchObject({
      attending: true,
      attendees: [
        { guestId: ANNA.id, name: 'Anna Keller', mealId: BEEF.id },
        { guestId: null, name: 'Sam', mealId: FISH.id },
      ],
      dietary: 'nut allergy',
      note: 'See you there',
    });
  });

  test('keeps a hidden meal when the edit form is submitted unchanged', async () => {
    const eventUpdate = { meals: [BEEF, { ...FISH, hidden: true }] };
    const { path, getSavedReply } = await publishInvitation(server, {
      reply: ATTENDING_REPLY,
      eventUpdate,
    });
    const editPage = await getPage(server, `${path}?edit=1`);

    await postForm(server, path, editPage.serializeForm());

    expect(await getSavedReply()).toMatchObject({ meals: [BEEF.id, FISH.id], serverRevision: 2 });
  });
});

describe('an invalid reply', () => {
  const REPLY_WITH_ERRORS: GuestReply = {
    attending: true,
    attendees: [
      { key: BEN.id, mealId: '' },
      { key: 'plus-one-1', mealId: FISH.id, name: 'n'.repeat(81) },
    ],
    dietary: 'd'.repeat(501),
    note: 'See you there',
  };

  async function postInvalidForm(form: GuestReply | string, maxParty = 3) {
    const event = { meals: [BEEF, FISH, { ...RISOTTO, hidden: true }] };
    const { path } = await publishInvitation(server, { event, invite: { maxParty } });
    return postForm(server, path, form);
  }

  test.each<[string, GuestReply | string]>([
    ['Let us know if you can come', ''],
    ['Tick at least one person', { attending: true }],
    ['Ben Keller – Choose a meal', `attending=yes&attendee=${BEN.id}`],
    ['Guest 1 – Choose a meal', 'attending=yes&attendee=plus-one-1'],
    [
      'Ben Keller – That meal is no longer on the menu. Please choose another',
      { attending: true, attendees: [{ key: BEN.id, mealId: RISOTTO.id }] },
    ],
    [
      'The couple has updated your invitation. Please check it and send your reply again',
      'attending=yes&attendee=plus-one-2',
    ],
    [
      'Your note – Use 1000 characters or fewer (you have 1001)',
      { attending: false, note: '🎉'.repeat(1001) },
    ],
  ])('is refused with "%s"', async (expectedMessage, form) => {
    const page = await postInvalidForm(form);

    expect(page.statusCode).toBe(422);
    expect(page.getTexts('[role=alert] a')).toEqual([expectedMessage]);
  });

  test('names maxParty when too many guests are ticked', async () => {
    const page = await postInvalidForm(ATTENDING_REPLY, 1);

    expect(page.getTexts('[role=alert] a')).toEqual(['This invitation is for one person']);
  });

  test('gets a summary at the top that links to each field', async () => {
    const page = await postInvalidForm(REPLY_WITH_ERRORS);

    const linkedFieldNames = page
      .getAttributes('main > :first-child a', 'href')
      .flatMap((fragment) => page.getAttributes(`[id="${fragment?.slice(1)}"]`, 'name'));
    expect(linkedFieldNames).toEqual([`meal.${BEN.id}`, 'name.plus-one-1', 'dietary']);
  });

  test('gets each error beside its field', async () => {
    const page = await postInvalidForm(REPLY_WITH_ERRORS);

    expect(page.getTexts('form .field-error')).toEqual([
      'Choose a meal',
      'Use 80 characters or fewer (you have 81)',
      'Use 500 characters or fewer (you have 501)',
    ]);
  });

  test('stays in the form', async () => {
    const page = await postInvalidForm(REPLY_WITH_ERRORS);

    expect([...new URLSearchParams(page.serializeForm())]).toEqual([
      ['attending', 'yes'],
      ['attendee', BEN.id],
      ['attendee', 'plus-one-1'],
      ['name.plus-one-1', 'n'.repeat(81)],
      ['meal.plus-one-1', FISH.id],
      ['dietary', 'd'.repeat(501)],
      ['note', 'See you there'],
    ]);
  });
});

describe('a reply to a closed list', () => {
  const options = { reply: { attending: false }, eventUpdate: { listOpen: false } };

  test('is refused', async () => {
    const { path, getSavedReply } = await publishInvitation(server, options);

    const page = await postForm(server, path, ATTENDING_REPLY);

    expect(page.statusCode).toBe(409);
    expect(await getSavedReply()).toMatchObject({ attending: false, serverRevision: 1 });
  });

  test('is shown above the saved reply', async () => {
    const { path } = await publishInvitation(server, options);

    const page = await postForm(server, path, ATTENDING_REPLY);

    expect(page.getTexts('dd, h2')).toEqual([
      'Yes, with pleasure',
      'Beef',
      'Fish',
      'nut allergy',
      'See you there',
      'Your earlier reply',
      'No, with regret',
    ]);
  });
});

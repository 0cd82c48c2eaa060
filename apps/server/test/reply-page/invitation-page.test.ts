import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ANNA, ATTENDING_REPLY, BEEF, BEN, FISH } from '../support/records';
import { startTestServer, type TestServer } from '../support/test-server';
import { publishInvitation, type InvitationOptions } from './support/invitations';
import { getPage } from './support/pages';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function getInvitationPage(options?: InvitationOptions, query = '') {
  const { path } = await publishInvitation(server, options);
  return getPage(server, path + query);
}

describe('before a reply', () => {
  test('the card shows the invitation', async () => {
    const page = await getInvitationPage({ event: { venue: 'The Old Mill' } });

    expect(page.getTexts('header > *')).toEqual([
      'You’re invited',
      'Summer wedding',
      'Saturday 13 September 2025',
      'The Old Mill',
      'Anna Keller and Ben Keller',
    ]);
  });

  test('the form names the reply-by date', async () => {
    const page = await getInvitationPage({ event: { replyByDate: '2025-08-01' } });

    expect(page.getTexts('#attending-hint')).toEqual(['Please reply by 1 August 2025']);
  });

  test('the page shows the message from the couple', async () => {
    const page = await getInvitationPage({ event: { replyPageMessage: 'Bring a hat' } });

    expect(page.getTexts('.couple-message')).toEqual(['Bring a hat']);
  });

  test('the guests start ticked when they all fit in maxParty', async () => {
    const page = await getInvitationPage({ invite: { maxParty: 3 } });

    expect(page.getAttributes('[checked]', 'value')).toEqual([ANNA.id, BEN.id]);
  });

  test('the form names maxParty when the guests exceed it', async () => {
    const page = await getInvitationPage({ invite: { maxParty: 1 } });

    expect(page.getTexts('#attendee-hint')).toEqual(['This invitation is for one person']);
  });

  test('the form offers plus-ones up to maxParty', async () => {
    const page = await getInvitationPage({ invite: { maxParty: 4 } });

    expect(page.getAttributes('.plus-one [name=attendee]', 'value')).toEqual([
      'plus-one-1',
      'plus-one-2',
    ]);
  });

  test('a single guest is not asked who is coming', async () => {
    const page = await getInvitationPage({ invite: { guests: [ANNA], maxParty: 1 } });

    expect(page.getTexts('h2')).toEqual(['Will you join us?', 'What would you like to eat?']);
  });

  test('a single meal is preselected', async () => {
    const page = await getInvitationPage({ event: { meals: [BEEF] } });

    expect(page.getTexts('.option:has([checked])')).toEqual(['Beef', 'Beef']);
  });
});

describe('after a reply', () => {
  test('the page thanks the guest', async () => {
    const page = await getInvitationPage({ reply: ATTENDING_REPLY });

    expect(page.getTexts('[role=status]')).toEqual([
      'Thanks, you can change this until the list closes',
    ]);
  });

  test('the page shows the saved reply', async () => {
    const page = await getInvitationPage({ reply: ATTENDING_REPLY });

    expect(page.getTexts('dd')).toEqual([
      'Yes, with pleasure',
      'Beef',
      'Fish',
      'nut allergy',
      'See you there',
    ]);
  });

  test('a guest who was not ticked is listed as not coming', async () => {
    const page = await getInvitationPage({
      reply: { attending: true, attendees: [{ key: ANNA.id, mealId: BEEF.id }] },
    });

    expect(page.getTexts('dt:contains("Ben Keller") + dd')).toEqual(['Not coming']);
  });

  test('a plus-one without a name is numbered', async () => {
    const reply = { attending: true, attendees: [{ key: 'plus-one-1', mealId: FISH.id }] };

    const page = await getInvitationPage({ invite: { maxParty: 3 }, reply });

    expect(page.getTexts('.attendee-name')).toEqual(['Guest 1']);
  });

  test('a household that declined is not offered the calendar file', async () => {
    const page = await getInvitationPage({ reply: { attending: false } });

    expect(page.getTexts('main a')).toEqual(['Change reply']);
  });

  test('the edit form holds the saved reply', async () => {
    const page = await getInvitationPage({ reply: ATTENDING_REPLY }, '?edit=1');

    expect([...new URLSearchParams(page.serializeForm())]).toEqual([
      ['attending', 'yes'],
      ['attendee', ANNA.id],
      [`meal.${ANNA.id}`, BEEF.id],
      ['attendee', BEN.id],
      [`meal.${BEN.id}`, FISH.id],
      ['dietary', 'nut allergy'],
      ['note', 'See you there'],
    ]);
  });

  test('a hidden meal is offered only to the attendee who has it', async () => {
    const eventUpdate = { meals: [BEEF, { ...FISH, hidden: true }] };

    const page = await getInvitationPage({ reply: ATTENDING_REPLY, eventUpdate }, '?edit=1');

    expect(page.getAttributes(`[value="${FISH.id}"]`, 'name')).toEqual([`meal.${BEN.id}`]);
  });
});

describe('after the list closes', () => {
  const eventUpdate = { listOpen: false };

  test('the edit link shows no form', async () => {
    const page = await getInvitationPage({ reply: ATTENDING_REPLY, eventUpdate }, '?edit=1');

    expect(page.getTexts('.button')).toEqual(['Add to calendar']);
  });

  test('the saved reply stays visible', async () => {
    const page = await getInvitationPage({ reply: ATTENDING_REPLY, eventUpdate });

    expect(page.getTexts('dd')).toContain('nut allergy');
  });

  test('a household without a reply is referred to the couple', async () => {
    const page = await getInvitationPage({ eventUpdate });

    expect(page.getTexts('[role=status] div > *')).toEqual([
      'The guest list is closed',
      'Please tell the couple directly whether you can come.',
    ]);
  });
});

describe('after the server deletes a delivered reply', () => {
  const options = { reply: ATTENDING_REPLY, isReplyDeleted: true };

  test.each([true, false])('the page says so when listOpen is %s', async (listOpen) => {
    const page = await getInvitationPage({ ...options, eventUpdate: { listOpen } });

    expect(page.getTexts('[role=status] strong')).toEqual([
      'Your reply has been passed to the couple',
    ]);
  });

  test('an open list offers the form again', async () => {
    const page = await getInvitationPage(options);

    expect(page.getTexts('form button')).toEqual(['Send reply']);
  });
});

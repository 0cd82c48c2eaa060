import { LIMITS } from '@rsvp/contract';
import type { Page } from 'playwright-core';
import {
  createGuests,
  runWithDatabaseFailure,
  type InvitationOptions,
  type PublishedInvitation,
} from '../../apps/server/test/reply-page/support/invitations';
import { submitGuestReply } from '../../apps/server/test/support/guest-client';
import { startTestServer, type TestServer } from '../../apps/server/test/support/test-server';
import {
  LARGEST_INVITATION,
  LARGEST_REPLY,
  MEALS_WITH_HIDDEN_SEA_BASS,
  NON_LATIN_INVITATION,
  TYPICAL_INVITATION,
  TYPICAL_REPLY,
} from './fixtures';
import {
  clickAndLoad,
  fillForm,
  openInvitation,
  selectAttending,
  submitForm,
} from './guest-actions';

export interface ReplyPageState {
  name: string;
  /** Overrides of `TYPICAL_INVITATION`. */
  options?: InvitationOptions;
  /** What happens after the link is opened. */
  runSteps?(page: Page, invitation: PublishedInvitation, server: TestServer): Promise<unknown>;
  /** English text that is visible once the state is reached. */
  expectedText: string;
}

const MAX_REPLIES_PER_MINUTE = 3;
const CLOSED_LIST = { listOpen: false };

const selectYes = (page: Page) => selectAttending(page, 'yes');
const openEditor = (page: Page) => clickAndLoad(page, 'a[href*="edit"]');

export const REPLY_PAGE_STATES: ReplyPageState[] = [
  {
    name: 'first-visit',
    options: {
      event: {
        ...TYPICAL_INVITATION.event,
        replyPageMessage: 'The ceremony is at 4 in the garden, with dinner and dancing until late.',
      },
    },
    expectedText: 'Will you join us?',
  },
  { name: 'attending', runSteps: fillForm, expectedText: 'Who’s coming?' },
  {
    name: 'declining',
    runSteps: (page) => selectAttending(page, 'no'),
    expectedText: 'A note for the couple',
  },
  {
    name: 'single-guest',
    options: { invite: { guests: createGuests(['Rosa Lindqvist']), maxParty: 1 } },
    runSteps: selectYes,
    expectedText: 'What would you like to eat?',
  },
  {
    name: 'plus-ones',
    options: { invite: { guests: createGuests(['Rosa Lindqvist']), maxParty: 4 } },
    async runSteps(page) {
      await selectYes(page);
      await page.locator('[value="plus-one-1"]').check();
      await page.locator('[name="name.plus-one-1"]').fill('Sam Rivera');
    },
    expectedText: 'And another guest',
  },
  {
    name: 'validation-errors',
    async runSteps(page) {
      await selectYes(page);
      await page.getByLabel('Sea bass').first().check();
      await page.locator('[name="dietary"]').fill('Anna cannot eat nuts. '.repeat(24));
      await submitForm(page);
    },
    expectedText: 'Your reply hasn’t been sent yet',
  },
  { name: 'saved', options: { reply: TYPICAL_REPLY }, expectedText: 'Thanks, you can change this' },
  {
    name: 'saved-declined',
    options: {
      reply: { attending: false, note: 'So sorry to miss it. We’ll raise a glass from Oslo!' },
    },
    expectedText: 'So sorry to miss it',
  },
  {
    name: 'editing',
    options: { reply: TYPICAL_REPLY },
    runSteps: openEditor,
    expectedText: 'Save changes',
  },
  {
    name: 'kept-hidden-meal',
    options: { reply: TYPICAL_REPLY, eventUpdate: { meals: MEALS_WITH_HIDDEN_SEA_BASS } },
    runSteps: openEditor,
    expectedText: 'No longer on the menu',
  },
  {
    name: 'closed-with-reply',
    options: {
      reply: TYPICAL_REPLY,
      eventUpdate: { ...CLOSED_LIST, meals: MEALS_WITH_HIDDEN_SEA_BASS },
    },
    expectedText: 'If your plans change',
  },
  {
    name: 'closed-without-reply',
    options: { eventUpdate: CLOSED_LIST },
    expectedText: 'whether you can come',
  },
  {
    name: 'closed-before-submit',
    async runSteps(page, invitation) {
      await fillForm(page);
      await invitation.updateEvent(CLOSED_LIST);
      await submitForm(page);
    },
    expectedText: 'this reply wasn’t sent',
  },
  {
    name: 'delivered',
    options: { reply: TYPICAL_REPLY, isReplyDeleted: true, eventUpdate: CLOSED_LIST },
    expectedText: 'Your reply has been passed to the couple',
  },
  {
    name: 'delivered-reopened',
    options: { reply: TYPICAL_REPLY, isReplyDeleted: true },
    expectedText: 'send a new reply below',
  },
  {
    name: 'invalid-link',
    runSteps: (page) => page.goto(page.url().slice(0, -5)),
    expectedText: 'This link is no longer valid',
  },
  {
    name: 'rate-limited',
    async runSteps(page, { token }, server) {
      for (let count = 0; count < MAX_REPLIES_PER_MINUTE; count += 1)
        await submitGuestReply(server, token, TYPICAL_REPLY);
      await selectAttending(page, 'no');
      await submitForm(page);
    },
    expectedText: 'Too many attempts',
  },
  {
    name: 'body-too-large',
    async runSteps(page) {
      // Each "é" is 6 bytes when it is percent-encoded.
      await page.locator('[name="note"]').fill('é '.repeat(LIMITS.requestBodyBytes / 6));
      await submitForm(page);
    },
    expectedText: 'That reply is too long to send',
  },
  {
    name: 'unavailable',
    runSteps: (page, _invitation, server) => runWithDatabaseFailure(server, () => page.reload()),
    expectedText: 'temporarily unavailable',
  },
  {
    name: 'unavailable-on-submit',
    async runSteps(page, _invitation, server) {
      await fillForm(page);
      await runWithDatabaseFailure(server, () => submitForm(page));
    },
    expectedText: 'Everything you entered is kept',
  },
  {
    name: 'privacy',
    runSteps: (page) => page.goto(`${page.url()}/privacy`),
    expectedText: 'What is stored',
  },
  {
    name: 'largest-form',
    options: {
      ...LARGEST_INVITATION,
      reply: { ...LARGEST_REPLY, attendees: LARGEST_REPLY.attendees?.slice(0, 1) },
    },
    runSteps: openEditor,
    expectedText: 'Who’s coming?',
  },
  {
    name: 'largest-reply',
    options: { ...LARGEST_INVITATION, reply: LARGEST_REPLY },
    expectedText: 'Change reply',
  },
  {
    name: 'non-latin-names',
    options: NON_LATIN_INVITATION,
    runSteps: selectYes,
    expectedText: 'Who’s coming?',
  },
];

/** Starts a server whose rate limit the `rate-limited` state reaches quickly. */
export function startReplyPageServer() {
  return startTestServer({ config: { maxRepliesPerMinute: MAX_REPLIES_PER_MINUTE } });
}

export async function openState(page: Page, server: TestServer, state: ReplyPageState) {
  const invitation = await openInvitation(page, server, state.options);
  await state.runSteps?.(page, invitation, server);
  await page.evaluate('document.fonts.ready');
}

import { randomUUID } from 'node:crypto';
import type { Invite, VersionedEvent } from '@rsvp/contract';
import { publishInvite, registerEvent } from '../../support/app-client';
import { submitGuestReply, type GuestReply } from '../../support/guest-client';
import type { TestServer } from '../../support/test-server';

export interface InvitationOptions {
  event?: Partial<VersionedEvent>;
  invite?: Partial<Invite>;
  /** Submitted after the invite is published. */
  reply?: GuestReply;
  /** Deletes the reply's row, as the retention job does after the couple has received it. */
  isReplyDeleted?: boolean;
  /** Applied after `reply`. */
  eventUpdate?: Partial<VersionedEvent>;
}

/** Registers a new event with one invite. */
export async function publishInvitation(server: TestServer, options: InvitationOptions = {}) {
  const client = await registerEvent(server, options.event);
  const { token, invite } = await publishInvite(client, options.invite);

  async function updateEvent(changes: Partial<VersionedEvent>) {
    await client.putEvent({ ...options.event, ...changes, version: 2 });
  }

  if (options.reply !== undefined) {
    const { status } = await submitGuestReply(server, token, options.reply);
    if (status !== 303) throw new Error(`options.reply must be valid, received status ${status}`);
  }
  if (options.isReplyDeleted)
    await server.database.query('DELETE FROM replies WHERE token = $1', [token]);
  if (options.eventUpdate !== undefined) await updateEvent(options.eventUpdate);

  return {
    token,
    path: `/r/${token}`,
    updateEvent,
    updateInvite: (changes: Partial<Invite>) =>
      client.putInvite(token, { ...invite, ...changes, version: 2 }),
    revokeInvite: () => client.deleteInvite(token),
    /** Returns the reply as the couple's app receives it. */
    getSavedReply: async () => (await client.getReplies()).body.replies[0],
  };
}

export type PublishedInvitation = Awaited<ReturnType<typeof publishInvitation>>;

export function createGuests(names: string[]) {
  return names.map((name) => ({ id: randomUUID(), name }));
}

export function createMeals(labels: string[]) {
  return labels.map((label) => ({ id: randomUUID(), label, hidden: false }));
}

/** Makes every query for an invitation fail while `action` runs. */
export async function runWithDatabaseFailure<Result>(
  server: TestServer,
  action: () => Promise<Result>,
) {
  await server.database.query('ALTER TABLE invites RENAME TO unavailable_invites');
  try {
    return await action();
  } finally {
    await server.database.query('ALTER TABLE unavailable_invites RENAME TO invites');
  }
}

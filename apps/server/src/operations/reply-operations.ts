import { validateReply, type ReplyBatch, type ReplyDraft, type ReplyError } from '@rsvp/contract';
import type { Pool } from 'pg';
import type { Credentials } from '../database/events';
import { lockInvitation, toReplyContext, type Invitation } from '../database/invitations';
import { listReplies, markRepliesAcknowledged, saveReply } from '../database/replies';
import { runTransaction } from '../database/transaction';
import { runEventRead, runEventWrite } from './event-access';
import { createSuccess, type Result } from './result';

type SubmitReplyResult =
  | { kind: 'saved' }
  | { kind: 'notFound' }
  | { kind: 'closed'; invitation: Invitation }
  | { kind: 'invalid'; invitation: Invitation; errors: ReplyError[] };

/** Validates and saves `draft` under the event's lock. `now` is in epoch milliseconds. */
export function submitReply(
  database: Pool,
  token: string,
  draft: ReplyDraft,
  now: number,
): Promise<SubmitReplyResult> {
  return runTransaction(database, async (client) => {
    const invitation = await lockInvitation(client, token);
    if (invitation === null) return { kind: 'notFound' };
    if (!invitation.event.listOpen) return { kind: 'closed', invitation };

    const validation = validateReply(draft, toReplyContext(invitation));
    if (validation.kind === 'invalid') return { ...validation, invitation };

    await saveReply(client, { eventId: invitation.eventId, token }, validation.reply, now);
    return { kind: 'saved' };
  });
}

export function getReplyBatch(
  database: Pool,
  credentials: Credentials,
  since: number,
): Promise<Result<ReplyBatch>> {
  return runEventRead(database, credentials, (stored) => listReplies(database, stored.id, since));
}

export function acknowledgeReplies(
  database: Pool,
  credentials: Credentials,
  cursor: number,
  now: number,
): Promise<Result> {
  return runEventWrite(database, credentials, async (client, stored) => {
    await markRepliesAcknowledged(client, stored.id, cursor, now);
    return createSuccess(undefined);
  });
}

import type { Reply } from '@rsvp/contract';
import {
  requireLocalData,
  updateLocalData,
  type LocalData,
} from '../database/local-data-repository';
import { requireBody } from './api-client';
import { mergeGuestReply } from './reply-merge';
import { requireServerEventId, type RunContext } from './run-context';

function hasKnownToken({ households, pendingRevocations }: LocalData, reply: Reply): boolean {
  return (
    households.get(reply.householdId)?.linkToken === reply.token ||
    pendingRevocations.some((revocation) => revocation.id === reply.token)
  );
}

/** Fetches the replies after the cursor, and commits them with the new cursor in one batch. */
export async function pullReplies(context: RunContext): Promise<void> {
  const { database, api, clock } = context;
  const since = requireLocalData(database).progress.cursor;
  const batch = requireBody(await api.getReplies(requireServerEventId(database), since));

  await updateLocalData(database, (localData) => {
    // The cursor then stays, so that the reply is fetched again after reconciliation.
    const hasUnknownInvite = batch.replies.some((reply) => !hasKnownToken(localData, reply));
    if (hasUnknownInvite) context.reconciliation.isDue = true;

    const saved = batch.replies.flatMap((reply) => {
      const household = localData.households.get(reply.householdId);
      return household ? mergeGuestReply(household, reply) : [];
    });
    const cursor = hasUnknownInvite ? since : batch.cursor;
    return { households: { saved }, progress: { cursor, lastSyncedAt: clock.getTime() } };
  });
}

export async function acknowledgeReplies({ database, api }: RunContext): Promise<void> {
  const { cursor, acknowledgedCursor } = requireLocalData(database).progress;
  if (cursor <= acknowledgedCursor) return;

  requireBody(await api.acknowledgeReplies(requireServerEventId(database), cursor));
  await updateLocalData(database, () => ({ progress: { acknowledgedCursor: cursor } }));
}

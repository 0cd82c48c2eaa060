import type { ReplyBatch } from '@rsvp/contract';
import type { Pool } from 'pg';
import type { Credentials } from '../database/events';
import { listReplies, markRepliesAcknowledged } from '../database/replies';
import { runEventRead, runEventWrite } from './event-access';
import { createSuccess, type Result } from './result';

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

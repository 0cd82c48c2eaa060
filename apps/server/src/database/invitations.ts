import type {
  CalendarDate,
  Guest,
  ReplyContent,
  ReplyContext,
  VersionedEvent,
} from '@rsvp/contract';
import type { PoolClient } from 'pg';
import { toVersionedEvent, type VersionedEventRow } from './events';
import { runQuery, type PreparedStatement, type Queryable } from './pool';

/** What a guest may see. The household label is private to the couple. */
export interface Invitation {
  eventId: string;
  event: VersionedEvent;
  deleteAfter: CalendarDate;
  guests: Guest[];
  maxParty: number;
  /** Above 0 with a null `reply` after the server has deleted an acknowledged reply. */
  serverRevision: number;
  reply: ReplyContent | null;
}

interface InvitationRow extends VersionedEventRow {
  id: string;
  delete_after: CalendarDate;
  guests: Guest[];
  max_party: number;
  server_revision: number;
  reply: ReplyContent | null;
}

export const SELECT_INVITATION: PreparedStatement = {
  name: 'select_invitation',
  text: `
    SELECT events.id, name, date, list_open, meals, venue, reply_by_date, reply_page_message,
           events.version, delete_after, guests, max_party, server_revision,
           (SELECT json_build_object(
              'attending', attending, 'attendees', attendees, 'dietary', dietary, 'note', note)
            FROM replies WHERE token = $1) AS reply
    FROM invites JOIN events ON events.id = invites.event_id
    WHERE token = $1 AND NOT revoked`,
};

export const LOCK_EVENT: PreparedStatement = {
  name: 'lock_event',
  text: `
    SELECT 1 FROM events
    WHERE id = (SELECT event_id FROM invites WHERE token = $1) FOR NO KEY UPDATE`,
};

/** Returns null for an unknown or revoked token. */
export async function getInvitation(
  database: Queryable,
  token: string,
): Promise<Invitation | null> {
  const [row] = await runQuery<InvitationRow>(database, SELECT_INVITATION, [token]);
  if (row === undefined) return null;
  return {
    eventId: row.id,
    event: toVersionedEvent(row),
    deleteAfter: row.delete_after,
    guests: row.guests,
    maxParty: row.max_party,
    serverRevision: row.server_revision,
    reply: row.reply,
  };
}

/**
 * A statement that waited for a lock still sees the other tables as they were before the wait.
 * The invite is therefore read in a second statement, which sees a concurrent revocation.
 */
export async function lockInvitation(
  client: PoolClient,
  token: string,
): Promise<Invitation | null> {
  const lockedRows = await runQuery(client, LOCK_EVENT, [token]);
  return lockedRows.length === 0 ? null : getInvitation(client, token);
}

export function toReplyContext({ guests, maxParty, event, reply }: Invitation): ReplyContext {
  return { guests, maxParty, meals: event.meals, previousReply: reply };
}

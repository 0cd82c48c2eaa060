import type { ActiveInvite, EventSnapshot, Invite } from '@rsvp/contract';
import type { PoolClient } from 'pg';
import { runQuery, type Queryable } from './pool';

export type TokenState =
  | { kind: 'unknown' }
  | { kind: 'otherEvent' }
  | { kind: 'revoked' }
  | { kind: 'active'; invite: Invite };

interface TokenCounts {
  activeInviteCount: number;
  tokenCount: number;
}

const INVITE_FIELDS =
  'household_id AS "householdId", label, guests, max_party AS "maxParty", version';

export async function getTokenState(
  client: PoolClient,
  eventId: string,
  token: string,
): Promise<TokenState> {
  const [row] = await runQuery<Invite & { ownerId: string; revoked: boolean }>(
    client,
    `SELECT event_id AS "ownerId", revoked, ${INVITE_FIELDS} FROM invites WHERE token = $1`,
    [token],
  );
  if (row === undefined) return { kind: 'unknown' };
  const { ownerId, revoked, ...invite } = row;
  if (ownerId !== eventId) return { kind: 'otherEvent' };
  return revoked ? { kind: 'revoked' } : { kind: 'active', invite };
}

export async function hasActiveInvite(
  client: PoolClient,
  eventId: string,
  householdId: string,
): Promise<boolean> {
  const rows = await runQuery(
    client,
    'SELECT 1 FROM invites WHERE event_id = $1 AND household_id = $2',
    [eventId, householdId],
  );
  return rows.length > 0;
}

export async function countTokens(client: PoolClient, eventId: string): Promise<TokenCounts> {
  const [counts] = await runQuery<TokenCounts>(
    client,
    `SELECT count(household_id) AS "activeInviteCount", count(*) AS "tokenCount"
     FROM invites WHERE event_id = $1 GROUP BY event_id`,
    [eventId],
  );
  return counts ?? { activeInviteCount: 0, tokenCount: 0 };
}

/** One statement reads both lists, so a concurrent link replacement is in both or in neither. */
export async function listInvites(
  database: Queryable,
  eventId: string,
): Promise<Omit<EventSnapshot, 'event'>> {
  const rows = await runQuery<ActiveInvite & { revoked: boolean }>(
    database,
    `SELECT token, revoked, ${INVITE_FIELDS}, server_revision AS "serverRevision",
            replies.token IS NOT NULL AS "hasReply"
     FROM invites LEFT JOIN replies USING (event_id, token)
     WHERE event_id = $1 ORDER BY token`,
    [eventId],
  );
  const invites: ActiveInvite[] = [];
  const revokedTokens: string[] = [];
  for (const { revoked, ...invite } of rows) {
    if (revoked) revokedTokens.push(invite.token);
    else invites.push(invite);
  }
  return { invites, revokedTokens };
}

function toContentValues(invite: Invite): unknown[] {
  return [invite.label, JSON.stringify(invite.guests), invite.maxParty, invite.version];
}

export async function insertInvite(
  client: PoolClient,
  eventId: string,
  token: string,
  invite: Invite,
): Promise<void> {
  await runQuery(
    client,
    `INSERT INTO invites (label, guests, max_party, version, token, event_id, household_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [...toContentValues(invite), token, eventId, invite.householdId],
  );
}

export async function updateInvite(
  client: PoolClient,
  token: string,
  invite: Invite,
): Promise<void> {
  await runQuery(
    client,
    'UPDATE invites SET (label, guests, max_party, version) = ($1, $2, $3, $4) WHERE token = $5',
    [...toContentValues(invite), token],
  );
}

/** The invite keeps its revision, and its reply follows through `ON UPDATE CASCADE`. */
export async function changeInviteToken(
  client: PoolClient,
  oldToken: string,
  newToken: string,
): Promise<void> {
  await runQuery(client, 'UPDATE invites SET token = $2 WHERE token = $1', [oldToken, newToken]);
}

/** Also deletes the reply, through `ON DELETE CASCADE`. */
export async function deleteInvite(client: PoolClient, token: string): Promise<void> {
  await runQuery(client, 'DELETE FROM invites WHERE token = $1', [token]);
}

export async function insertTombstone(
  client: PoolClient,
  eventId: string,
  token: string,
): Promise<void> {
  await runQuery(client, 'INSERT INTO invites (token, event_id, revoked) VALUES ($1, $2, true)', [
    token,
    eventId,
  ]);
}

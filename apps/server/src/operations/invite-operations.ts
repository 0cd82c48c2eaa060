import { LIMITS, type Invite, type InviteRequest } from '@rsvp/contract';
import type { Pool, PoolClient } from 'pg';
import type { Credentials } from '../database/events';
import {
  changeInviteToken,
  countTokens,
  deleteInvite,
  getTokenState,
  hasActiveInvite,
  insertInvite,
  insertTombstone,
  updateInvite,
} from '../database/invites';
import { resequenceReply } from '../database/replies';
import { runEventWrite } from './event-access';
import { createFailure, createSuccess, type Failure, type Result } from './result';

/** A request to publish `invite` under `token`, in a transaction that has locked its event. */
interface Publication {
  client: PoolClient;
  eventId: string;
  token: string;
  invite: Invite;
}

/** Returns a failure if adding these numbers of tokens and active invites exceeds a limit. */
async function checkLimits(
  client: PoolClient,
  eventId: string,
  added: { tokenCount: number; activeInviteCount: number },
): Promise<Failure | null> {
  const { activeInviteCount, tokenCount } = await countTokens(client, eventId);
  if (activeInviteCount + added.activeInviteCount > LIMITS.activeInvitesPerEvent) {
    return createFailure('inviteLimitExceeded');
  }
  if (tokenCount + added.tokenCount > LIMITS.tokensPerEvent) {
    return createFailure('tokenLimitExceeded');
  }
  return null;
}

/** Stores the invite if its version is higher than `storedInvite`'s. Returns the one now stored. */
async function applyInvite(
  { client, token, invite }: Publication,
  storedInvite: Invite,
): Promise<Result<Invite>> {
  if (invite.householdId !== storedInvite.householdId)
    return createFailure('tokenOfOtherHousehold');
  if (invite.version <= storedInvite.version) return createSuccess(storedInvite);
  await updateInvite(client, token, invite);
  return createSuccess(invite);
}

/** `unknownReplacedToken` gets a tombstone, because its own publication may still arrive. */
async function createInvite(
  { client, eventId, token, invite }: Publication,
  unknownReplacedToken?: string,
): Promise<Result<Invite>> {
  if (await hasActiveInvite(client, eventId, invite.householdId)) {
    return createFailure('householdHasInvite');
  }
  const tokenCount = unknownReplacedToken === undefined ? 1 : 2;
  const limitFailure = await checkLimits(client, eventId, { tokenCount, activeInviteCount: 1 });
  if (limitFailure !== null) return limitFailure;

  await insertInvite(client, eventId, token, invite);
  if (unknownReplacedToken !== undefined)
    await insertTombstone(client, eventId, unknownReplacedToken);
  return createSuccess(invite);
}

async function replaceInvite(
  publication: Publication,
  replacedToken: string,
  now: number,
): Promise<Result<Invite>> {
  const { client, eventId, token, invite } = publication;
  const replaced = await getTokenState(client, eventId, replacedToken);
  if (replaced.kind === 'otherEvent') return createFailure('tokenOfOtherEvent');
  if (replaced.kind === 'unknown') return createInvite(publication, replacedToken);
  if (replaced.kind === 'revoked') {
    // With no active invite the household was deleted, and a delayed request must not restore it.
    const isPublished = await hasActiveInvite(client, eventId, invite.householdId);
    return createFailure(isPublished ? 'householdHasInvite' : 'replacedTokenRevoked');
  }

  if (invite.householdId !== replaced.invite.householdId)
    return createFailure('tokenOfOtherHousehold');
  // The app has edited the invite under the old token since, so that link is the one in use.
  if (invite.version < replaced.invite.version) return createFailure('staleReplacement');
  const limitFailure = await checkLimits(client, eventId, { tokenCount: 1, activeInviteCount: 0 });
  if (limitFailure !== null) return limitFailure;

  await changeInviteToken(client, replacedToken, token);
  await insertTombstone(client, eventId, replacedToken);
  await resequenceReply(client, { eventId, token }, now);
  return applyInvite(publication, replaced.invite);
}

export function publishInvite(
  database: Pool,
  credentials: Credentials,
  { token, replacesToken, ...invite }: InviteRequest & { token: string },
  now: number,
): Promise<Result<Invite>> {
  return runEventWrite(database, credentials, async (client, { id: eventId }) => {
    const publication = { client, eventId, token, invite };
    const state = await getTokenState(client, eventId, token);
    if (state.kind === 'otherEvent') return createFailure('tokenOfOtherEvent');
    if (state.kind === 'revoked') return createFailure('tokenRevoked');
    // This includes the retry of a replacement that succeeded.
    if (state.kind === 'active') return applyInvite(publication, state.invite);
    if (replacesToken === undefined || replacesToken === token) return createInvite(publication);
    return replaceInvite(publication, replacesToken, now);
  });
}

/** An unknown token gets a tombstone too, so that a delayed publication of it is refused. */
export function revokeInvite(
  database: Pool,
  credentials: Credentials,
  token: string,
): Promise<Result> {
  return runEventWrite(database, credentials, async (client, { id: eventId }) => {
    const state = await getTokenState(client, eventId, token);
    if (state.kind === 'otherEvent') return createFailure('tokenOfOtherEvent');
    if (state.kind === 'revoked') return createSuccess(undefined);
    if (state.kind === 'active') {
      await deleteInvite(client, token);
    } else {
      const added = { tokenCount: 1, activeInviteCount: 0 };
      const limitFailure = await checkLimits(client, eventId, added);
      if (limitFailure !== null) return limitFailure;
    }
    await insertTombstone(client, eventId, token);
    return createSuccess(undefined);
  });
}

import type { Invite } from '@rsvp/contract';
import { requireLocalData, updateLocalData } from '../database/local-data-repository';
import type { PendingReplacement } from '../database/sync-records';
import type { Household } from '../domain/household';
import { pickHouseholdDetails } from '../domain/household-changes';
import { hasUnsyncedChanges } from '../domain/synced-record';
import type { ApiResult } from './api-client';
import type { RunContext } from './run-context';
import { sendInBatches } from './send-in-batches';

/** From an invite route, these mean that the server's tokens differ from the phone's. */
const CONFLICT_STATUSES = [401, 409, 410];

function detectConflict<Body>(context: RunContext, result: ApiResult<Body>): ApiResult<Body> {
  if (result.kind === 'rejected' && CONFLICT_STATUSES.includes(result.status)) {
    context.reconciliation.isDue = true;
  }
  return result;
}

/** An invite route answers 401 for a missing event, and the request is due again afterwards. */
function isFinalResult(result: ApiResult<unknown>): boolean {
  return result.kind === 'accepted' || result.status !== 401;
}

function toInvite(household: Household): Invite {
  const { id: householdId, version } = household;
  return { ...pickHouseholdDetails(household), householdId, version };
}

/** Returns `household` with the details and the version of `invite`. */
export function adoptServerInvite(household: Household, invite: Invite): Household {
  const { version } = invite;
  return { ...household, ...pickHouseholdDetails(invite), version, syncedVersion: version };
}

function applyInviteResult(
  household: Household,
  sentVersion: number,
  result: ApiResult<Invite>,
): Household {
  const wasEditedMeanwhile = household.version !== sentVersion;
  if (result.kind === 'rejected') {
    return {
      ...household,
      linkPublished: household.linkPublished && !CONFLICT_STATUSES.includes(result.status),
      rejectionCode: wasEditedMeanwhile ? null : result.code,
    };
  }
  const published = { ...household, linkPublished: true, rejectionCode: null };
  return wasEditedMeanwhile
    ? { ...published, syncedVersion: sentVersion }
    : adoptServerInvite(published, result.body);
}

export function pushRevocations(context: RunContext): Promise<void> {
  const { database, api } = context;
  return sendInBatches(
    requireLocalData(database).pendingRevocations.map((revocation) => revocation.id),
    async (token) => detectConflict(context, await api.deleteInvite(token)),
    (results) => {
      const deletedIds = results.filter(([, result]) => isFinalResult(result)).map(([id]) => id);
      return updateLocalData(database, () => ({ pendingRevocations: { deletedIds } }));
    },
  );
}

/**
 * Sends a queued replacement. A request without a response can still arrive at any time, so its
 * outcome is known only once the server has answered the same request. Resolves to null if the
 * outcome is still unknown or the household has been deleted.
 */
export async function pushReplacement(
  context: RunContext,
  { id: newToken, householdId, isReplay }: PendingReplacement,
): Promise<ApiResult<Invite> | null> {
  const { database, api } = context;
  const sentHousehold = requireLocalData(database).households.get(householdId);
  if (!sentHousehold?.linkToken) return null;

  const request = { ...toInvite(sentHousehold), replacesToken: sentHousehold.linkToken };
  const result = detectConflict(context, await api.putInvite(newToken, request));
  if (!isFinalResult(result)) return null;

  await updateLocalData(database, ({ households }) => {
    const pendingReplacements = { deletedIds: [newToken] };
    const household = households.get(householdId);
    if (household === undefined || result.kind === 'rejected') return { pendingReplacements };

    const published = applyInviteResult(household, sentHousehold.version, result);
    const shareState = isReplay ? {} : { linkSharedAt: null, isLinkNewerThanBackup: false };
    const saved = [{ ...published, ...shareState, linkToken: newToken }];
    return { pendingReplacements, households: { saved } };
  });
  return result;
}

export async function pushReplacements(context: RunContext): Promise<void> {
  for (const replacement of requireLocalData(context.database).pendingReplacements) {
    await pushReplacement(context, replacement);
  }
}

function isInviteQueued(household: Household): household is Household & { linkToken: string } {
  if (household.linkToken === null || household.rejectionCode !== null) return false;
  return hasUnsyncedChanges(household) || !household.linkPublished;
}

export function pushInvites(context: RunContext): Promise<void> {
  const { database, api } = context;
  const { households, pendingReplacements } = requireLocalData(database);
  const queuedHouseholds = [...households.values()]
    .filter(isInviteQueued)
    .filter(({ id }) => !pendingReplacements.some(({ householdId }) => householdId === id));

  return sendInBatches(
    queuedHouseholds,
    async (household) =>
      detectConflict(context, await api.putInvite(household.linkToken, toInvite(household))),
    (results) =>
      updateLocalData(database, (localData) => {
        const saved = results.flatMap(([sentHousehold, result]) => {
          const household = localData.households.get(sentHousehold.id);
          return household ? applyInviteResult(household, sentHousehold.version, result) : [];
        });
        return { households: { saved } };
      }),
  );
}

import type { ActiveInvite, EventSnapshot, VersionedEvent } from '@rsvp/contract';
import type { LocalChanges, LocalData } from '../database/local-data-repository';
import type { PendingReplacement } from '../database/sync-records';
import type { WeddingEvent } from '../domain/event';
import type { Household } from '../domain/household';
import { buildNewHousehold } from '../domain/household-changes';
import { getNextVersion } from '../domain/synced-record';
import { adoptServerEvent } from './push-event';
import { adoptServerInvite } from './push-invites';

function reconcileEvent(
  localData: LocalData,
  serverEvent: VersionedEvent,
  now: number,
): WeddingEvent {
  const { event } = localData;
  const serverFields = { syncedVersion: serverEvent.version, syncedListOpen: serverEvent.listOpen };
  if (event.version > serverEvent.version) return { ...event, ...serverFields };

  const needsDateRepair = event.version === serverEvent.version && event.date !== serverEvent.date;
  if (needsDateRepair) {
    return { ...event, ...serverFields, version: getNextVersion(event.version, now) };
  }
  return adoptServerEvent(localData, serverEvent, now);
}

function reconcileInvite(household: Household, invite: ActiveInvite): Household {
  const newerHousehold =
    household.version > invite.version
      ? { ...household, syncedVersion: invite.version }
      : adoptServerInvite(household, invite);
  const localRevision = household.guestReply?.serverRevision ?? 0;
  const wasNewerReplyDeleted = !invite.hasReply && invite.serverRevision > localRevision;
  return {
    ...newerHousehold,
    rejectionCode: null,
    linkToken: invite.token,
    linkPublished: true,
    isLatestReplyUnavailable: household.isLatestReplyUnavailable || wasNewerReplyDeleted,
  };
}

/** The share state describes `linkToken`, so it is reset if the server has another token. */
function reconcileShareState(
  household: Household,
  invite: ActiveInvite,
  isRestorePending: boolean,
): Household {
  if (invite.token === household.linkToken) return household;
  return { ...household, linkSharedAt: null, isLinkNewerThanBackup: isRestorePending };
}

/** Returns the replacements that the server accepted and then lost in a restore of its database. */
function findLostReplacements(
  { event, households, pendingReplacements }: LocalData,
  { invites, revokedTokens }: EventSnapshot,
): PendingReplacement[] {
  // A backup can hold a token that the server never accepted, and must not revoke a link.
  if (event.isRestorePending) return [];

  return invites.flatMap(({ householdId, token, version }) => {
    const household = households.get(householdId);
    if (!household?.linkToken || household.linkToken === token) return [];
    const isLost =
      household.syncedVersion > version && !revokedTokens.includes(household.linkToken);
    const isSuperseded = pendingReplacements.some((queued) => queued.householdId === householdId);
    return isLost && !isSuperseded ? { id: household.linkToken, householdId, isReplay: true } : [];
  });
}

/** Returns the changes that make `localData` agree with `snapshot`, or queue what it lacks. */
export function reconcileSnapshot(
  localData: LocalData,
  snapshot: EventSnapshot,
  now: number,
): LocalChanges {
  const { event, households, pendingRevocations } = localData;
  const lostReplacements = findLostReplacements(localData, snapshot);
  const pendingReplacements = [...localData.pendingReplacements, ...lostReplacements];
  const invites = new Map(snapshot.invites.map((invite) => [invite.householdId, invite]));
  const revokedTokens = new Set(snapshot.revokedTokens);
  const replacements = new Map(pendingReplacements.map((queued) => [queued.householdId, queued]));
  const savedHouseholds: Household[] = [];
  const revokedHouseholdIds: string[] = [];

  for (const household of households.values()) {
    const invite = invites.get(household.id);
    if (invite !== undefined) {
      const replacement = replacements.get(household.id);
      const localHousehold = replacement?.isReplay
        ? household
        : reconcileShareState(household, invite, event.isRestorePending);
      // The request of a queued replacement can still arrive and revoke the active token.
      const linkPublished = replacement === undefined || replacement.id === invite.token;
      savedHouseholds.push({ ...reconcileInvite(localHousehold, invite), linkPublished });
    } else if (household.linkToken !== null && revokedTokens.has(household.linkToken)) {
      revokedHouseholdIds.push(household.id);
    } else {
      const unpublished = { syncedVersion: 0, linkPublished: false, rejectionCode: null };
      savedHouseholds.push({ ...household, ...unpublished });
    }
  }

  const deletedHouseholdIds = new Set(pendingRevocations.map(({ householdId }) => householdId));
  const unmatchedInvites = snapshot.invites.filter((invite) => !households.has(invite.householdId));
  const createdHouseholds = unmatchedInvites
    .filter((invite) => !deletedHouseholdIds.has(invite.householdId))
    .map((invite) => {
      const household = adoptServerInvite(
        buildNewHousehold(invite.householdId, invite, now),
        invite,
      );
      return reconcileInvite(
        reconcileShareState(household, invite, event.isRestorePending),
        invite,
      );
    });
  // The couple deleted these households. The server may have another token than the queued one.
  const revocations = unmatchedInvites
    .filter((invite) => deletedHouseholdIds.has(invite.householdId))
    .map(({ token, householdId }) => ({ id: token, householdId }));
  const finishedReplacements = pendingReplacements.filter(
    ({ id, householdId }) =>
      invites.get(householdId)?.token === id || revokedHouseholdIds.includes(householdId),
  );

  return {
    event: {
      ...reconcileEvent(localData, snapshot.event, now),
      rejectionCode: null,
      isRestorePending: false,
    },
    // The reply of a created household can precede the cursor.
    progress: createdHouseholds.length > 0 ? { cursor: 0 } : {},
    households: {
      saved: [...savedHouseholds, ...createdHouseholds],
      deletedIds: revokedHouseholdIds,
    },
    pendingRevocations: { saved: revocations },
    pendingReplacements: {
      saved: lostReplacements,
      deletedIds: finishedReplacements.map(({ id }) => id),
    },
  };
}

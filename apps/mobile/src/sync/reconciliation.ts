import type { ActiveInvite, EventSnapshot, VersionedEvent } from '@rsvp/contract';
import type { LocalChanges, LocalData } from '../database/local-data-repository';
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
  const winner =
    household.version > invite.version
      ? { ...household, syncedVersion: invite.version }
      : adoptServerInvite(household, invite);
  const localRevision = household.guestReply?.serverRevision ?? 0;
  const wasNewerReplyDeleted = !invite.hasReply && invite.serverRevision > localRevision;
  return {
    ...winner,
    rejectionCode: null,
    linkToken: invite.token,
    linkPublished: true,
    linkSharedAt: invite.token === household.linkToken ? household.linkSharedAt : null,
    isLatestReplyUnavailable: household.isLatestReplyUnavailable || wasNewerReplyDeleted,
  };
}

/** Returns the changes that make `localData` agree with `snapshot`, or queue what it lacks. */
export function reconcileSnapshot(
  localData: LocalData,
  snapshot: EventSnapshot,
  now: number,
): LocalChanges {
  const { households, pendingRevocations, pendingReplacements } = localData;
  const invites = new Map(snapshot.invites.map((invite) => [invite.householdId, invite]));
  const revokedTokens = new Set(snapshot.revokedTokens);
  const newTokens = new Map(pendingReplacements.map(({ id, householdId }) => [householdId, id]));
  const savedHouseholds: Household[] = [];
  const revokedHouseholdIds: string[] = [];

  for (const household of households.values()) {
    const invite = invites.get(household.id);
    if (invite !== undefined) {
      // The request of a queued replacement can still arrive and revoke the active token.
      const linkPublished = (newTokens.get(household.id) ?? invite.token) === invite.token;
      savedHouseholds.push({ ...reconcileInvite(household, invite), linkPublished });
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
      const household = buildNewHousehold(invite.householdId, invite, now);
      return reconcileInvite(adoptServerInvite(household, invite), invite);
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
    pendingReplacements: { deletedIds: finishedReplacements.map(({ id }) => id) },
  };
}

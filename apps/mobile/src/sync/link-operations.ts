import { findHouseholds } from '../database/household-repository';
import { queueInvites, queueReplacement } from '../database/link-repository';
import { findLocalData, requireLocalData } from '../database/local-data-repository';
import type { Household } from '../domain/household';
import { EventMissingError, TransientError } from './api-errors';
import { pushReplacement } from './push-invites';
import type { EngineContext } from './sync-scheduler';

export type LinkFailure =
  /** The event is not registered, even after a sync attempt. */
  | { kind: 'notOnline' }
  | { kind: 'offline' }
  | { kind: 'rejected'; code: string }
  /** The event has expired or was deleted, or its secret is missing. */
  | { kind: 'unavailable' }
  /** The server has not answered since a restore. */
  | { kind: 'readOnly' };

export type PublishResult =
  { kind: 'published'; households: Household[] } | { kind: 'limitReached' } | LinkFailure;

/** `unknown`: the old link may be invalid already. Sync completes the replacement when it can. */
export type ReplaceResult = { kind: 'replaced' } | { kind: 'unknown' } | LinkFailure;

/** The household was deleted while the operation waited for the server. */
const HOUSEHOLD_DELETED: LinkFailure = { kind: 'rejected', code: 'invite_revoked' };

/** Returns why none of the event's links can be used at present, or null. */
async function getEventFailure({
  database,
  scheduler,
}: EngineContext): Promise<LinkFailure | null> {
  const isSecretMissing = (await scheduler.getFailure()) === 'secretMissing';
  const event = findLocalData(database)?.event;
  if (isSecretMissing || event?.serverState !== 'active') return { kind: 'unavailable' };
  if (event.isRestorePending) return { kind: 'readOnly' };
  return event.serverEventId === null ? { kind: 'notOnline' } : null;
}

async function getPublishResult(
  context: EngineContext,
  householdIds: readonly string[],
): Promise<PublishResult> {
  const eventFailure = await getEventFailure(context);
  if (eventFailure !== null) return eventFailure;

  const households = findHouseholds(context.database, householdIds);
  if (households.length < new Set(householdIds).size) return HOUSEHOLD_DELETED;

  const unpublished = households.filter((household) => !household.linkPublished);
  if (unpublished.length === 0) return { kind: 'published', households };

  const [code] = unpublished.flatMap((household) => household.rejectionCode ?? []);
  return code === undefined ? { kind: 'offline' } : { kind: 'rejected', code };
}

export async function publishLinks(
  context: EngineContext,
  householdIds: readonly string[],
): Promise<PublishResult> {
  const { database, services, scheduler } = context;
  const storedResult = await getPublishResult(context, householdIds);
  if (storedResult.kind === 'published') return storedResult;

  if (storedResult.kind === 'notOnline' || storedResult.kind === 'readOnly') {
    await scheduler.requestSync();
  }
  const eventFailure = await getEventFailure(context);
  if (eventFailure !== null) return eventFailure;

  const queueResult = await queueInvites(database, householdIds, services.getRandomBytes);
  if (queueResult.kind === 'limitReached') return queueResult;

  await scheduler.requestSync();
  return getPublishResult(context, householdIds);
}

async function sendReplacement(
  context: EngineContext,
  householdId: string,
): Promise<ReplaceResult> {
  const { database, services, scheduler } = context;
  const eventFailure = await getEventFailure(context);
  if (eventFailure !== null) return eventFailure;
  if ((await scheduler.getFailure()) !== null) return { kind: 'offline' };

  const runContext = await scheduler.createRunContext(requireLocalData(database).event.id);
  if (runContext === null) return { kind: 'unavailable' };

  const replacement = await queueReplacement(
    database,
    householdId,
    services.getRandomBytes,
    services.clock.getTime(),
  );
  if (replacement === null) return HOUSEHOLD_DELETED;

  try {
    const result = await pushReplacement(runContext, replacement);
    if (result?.kind === 'accepted') return { kind: 'replaced' };
    if (result?.kind === 'rejected') return { kind: 'rejected', code: result.code };
  } catch (error) {
    if (!(error instanceof TransientError || error instanceof EventMissingError)) throw error;
  }
  runContext.reconciliation.isDue = true;
  return { kind: 'unknown' };
}

export async function replaceLink(
  context: EngineContext,
  householdId: string,
): Promise<ReplaceResult> {
  const { scheduler } = context;
  // A failed request does not tell whether it arrived, so a sync run first tests the connection.
  await scheduler.requestSync();
  const result = await scheduler.runExclusively(() => sendReplacement(context, householdId));
  if (result.kind === 'unknown' || result.kind === 'rejected') void scheduler.requestSync();
  return result;
}

import { requireLocalData, updateLocalData } from '../database/local-data-repository';
import type { ServerEventState, WeddingEvent } from '../domain/event';
import { isPastRetention } from '../domain/event-changes';
import { requireBody } from './api-client';
import { EventMissingError } from './api-errors';
import { acknowledgeReplies, pullReplies } from './pull-replies';
import { pushEvent, registerEvent } from './push-event';
import { pushInvites, pushReplacements, pushRevocations } from './push-invites';
import { reconcileSnapshot } from './reconciliation';
import { requireServerEventId, type RunContext } from './run-context';

const MAX_PASS_COUNT = 3;

async function reconcileWithServer(context: RunContext): Promise<void> {
  const { database, api, clock } = context;
  const snapshot = requireBody(await api.getSnapshot(requireServerEventId(database)));
  await updateLocalData(database, (localData) =>
    reconcileSnapshot(localData, snapshot, clock.getTime()),
  );
  context.reconciliation.isDue = false;
}

async function exchangeChanges(context: RunContext): Promise<void> {
  if (context.reconciliation.isDue) await reconcileWithServer(context);
  await pushEvent(context);
  await pushRevocations(context);
  await pushReplacements(context);
  await pushInvites(context);
  await pullReplies(context);
  await acknowledgeReplies(context);
}

function getServerState(
  event: WeddingEvent,
  error: EventMissingError,
  now: number,
): ServerEventState {
  if (error.code === 'event_deleted') return 'deleted';
  return isPastRetention(event.date, now) ? 'expired' : 'active';
}

/** Records that no link works. An event that stays `active` is to be registered again. */
function recordMissingEvent(context: RunContext, error: EventMissingError): Promise<void> {
  return updateLocalData(context.database, ({ event, households }) => {
    const serverState = getServerState(event, error, context.clock.getTime());
    const saved = [...households.values()].map((household) => ({
      ...household,
      linkPublished: false,
      rejectionCode: null,
    }));
    const isRestorePending = event.isRestorePending && serverState === 'active';
    return { event: { serverState, isRestorePending }, households: { saved } };
  });
}

/** Runs the sync steps, and again while they find a conflict or a missing event. */
export async function runSync(context: RunContext): Promise<void> {
  const { database, reconciliation } = context;
  let isRegistered = requireLocalData(database).event.serverEventId !== null;

  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    if (requireLocalData(database).event.serverState !== 'active') return;
    try {
      isRegistered ||= await registerEvent(context);
      if (!isRegistered) return;
      await exchangeChanges(context);
      if (!reconciliation.isDue) return;
    } catch (error) {
      if (!(error instanceof EventMissingError)) throw error;
      isRegistered = false;
      reconciliation.isDue = true;
      await recordMissingEvent(context, error);
    }
  }
  // Reconciliation does not resolve this conflict. It stays on its record, and polls skip it.
  reconciliation.isDue = requireLocalData(database).event.isRestorePending;
}

import { getDeleteAfterDate, LIMITS, type Meal, type VersionedEvent } from '@rsvp/contract';
import {
  requireLocalData,
  updateLocalData,
  type LocalData,
} from '../database/local-data-repository';
import type { WeddingEvent } from '../domain/event';
import { applyEventDetails, pickEventDetails } from '../domain/event-changes';
import { hasUnsyncedChanges } from '../domain/synced-record';
import { requireServerEventId, type RunContext } from './run-context';

/** Kept meals can exceed the limit. The server keeps an omitted one that a guest's reply uses. */
function omitExcessHiddenMeals(meals: readonly Meal[]): Meal[] {
  const visibleMealCount = meals.filter((meal) => !meal.hidden).length;
  const excessMeals = meals
    .filter((meal) => meal.hidden)
    .slice(LIMITS.mealCount - visibleMealCount);
  return meals.filter((meal) => !excessMeals.includes(meal));
}

function toRequestBody(event: WeddingEvent): VersionedEvent {
  const meals = omitExcessHiddenMeals(event.meals);
  return { ...pickEventDetails(event), meals, version: event.version };
}

/** Returns the local event with the details and the version of `serverEvent`. */
export function adoptServerEvent(
  { event, households }: LocalData,
  serverEvent: VersionedEvent,
  now: number,
): WeddingEvent {
  return {
    ...applyEventDetails(event, serverEvent, [...households.values()], now),
    version: serverEvent.version,
    syncedVersion: serverEvent.version,
    syncedListOpen: serverEvent.listOpen,
  };
}

async function saveRejection(
  context: RunContext,
  sentVersion: number,
  code: string,
): Promise<void> {
  await updateLocalData(context.database, ({ event }) => ({
    // The event becomes editable even after a restore, because only an edit can correct it.
    event: { rejectionCode: event.version === sentVersion ? code : null, isRestorePending: false },
  }));
}

/** Registers the event, for the first time or again. Resolves to false if the server rejects it. */
export async function registerEvent(context: RunContext): Promise<boolean> {
  const { database, api, clock } = context;
  const sentEvent = requireLocalData(database).event;
  const result = await api.registerEvent(toRequestBody(sentEvent));
  if (result.kind === 'rejected') {
    await saveRejection(context, sentEvent.version, result.code);
    return false;
  }

  // The secret may already have had an event, with a higher version and invites of its own.
  context.reconciliation.isDue = true;
  await updateLocalData(database, ({ event, households }) => ({
    event: {
      serverEventId: result.body.eventId,
      syncedVersion: sentEvent.version,
      syncedListOpen: sentEvent.listOpen,
      deleteAfter: getDeleteAfterDate(event.date, clock.getTime()),
      rejectionCode: null,
    },
    progress: { cursor: 0, acknowledgedCursor: 0 },
    households: {
      saved: [...households.values()].map((household) => ({ ...household, syncedVersion: 0 })),
    },
  }));
  return true;
}

export async function pushEvent(context: RunContext): Promise<void> {
  const { database, api, clock } = context;
  const sentEvent = requireLocalData(database).event;
  if (!hasUnsyncedChanges(sentEvent) || sentEvent.rejectionCode !== null) return;

  const result = await api.putEvent(requireServerEventId(database), toRequestBody(sentEvent));
  if (result.kind === 'rejected') return saveRejection(context, sentEvent.version, result.code);

  await updateLocalData(database, (localData) => {
    const wasEditedMeanwhile = localData.event.version !== sentEvent.version;
    return wasEditedMeanwhile
      ? { event: { syncedVersion: sentEvent.version, syncedListOpen: result.body.listOpen } }
      : { event: adoptServerEvent(localData, result.body, clock.getTime()) };
  });
}

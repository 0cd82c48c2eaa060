import { getCalendarDate, type EventDetails, type VersionedEvent } from '@rsvp/contract';
import { clearLocalData, createLocalData, findLocalData } from '../database/local-data-repository';
import type { WeddingEvent } from '../domain/event';
import { buildNewEvent } from '../domain/event-changes';
import { generateId } from '../domain/identifiers';
import { requireBody } from './api-client';
import { EventMissingError, TransientError } from './api-errors';
import { deleteEventSecrets, saveEventSecrets } from './event-secrets';
import type { RunContext } from './run-context';
import type { EngineContext } from './sync-scheduler';

export interface DeleteEventResult {
  kind: 'deleted' | 'offline' | 'secretMissing';
}

export async function createEvent(context: EngineContext, details: EventDetails): Promise<void> {
  const { database, scheduler } = context;
  const { clock, getRandomBytes, secretStore } = context.services;
  const { generateEventSecrets } = await import('../domain/backup/secrets');

  await scheduler.runExclusively(async () => {
    if (findLocalData(database) !== null) throw new Error('database already contains an event');
    const event = buildNewEvent(generateId(getRandomBytes), details, clock.getTime());
    // In this order, an interruption cannot leave an event without its secret.
    await saveEventSecrets(secretStore, event.id, generateEventSecrets(getRandomBytes));
    await createLocalData(database, event, []);
    scheduler.resetState();
  });
  void scheduler.requestSync();
}

async function eraseEvent({ database, services, scheduler }: EngineContext): Promise<void> {
  const event = findLocalData(database)?.event;
  if (event === undefined) return;
  await clearLocalData(database);
  scheduler.resetState();
  await deleteEventSecrets(services.secretStore, event.id);
}

export function deleteLocalData(context: EngineContext): Promise<void> {
  return context.scheduler.runExclusively(() => eraseEvent(context));
}

/** Is always valid, reveals nothing about the couple, and changes no stored event (version 0). */
function buildEmptyEvent(mealId: string, now: number): VersionedEvent {
  const meals = [{ id: mealId, label: '-', hidden: false }];
  return { name: '-', date: getCalendarDate(now, 'utc'), listOpen: false, meals, version: 0 };
}

async function deleteServerEvent({ api, clock }: RunContext, event: WeddingEvent): Promise<void> {
  if (event.serverEventId !== null) {
    try {
      return requireBody(await api.deleteEvent(event.serverEventId));
    } catch (error) {
      if (!(error instanceof EventMissingError && error.code === 'event_not_found')) throw error;
    }
  }
  // If a registration's response was lost, only another registration reveals the event's id.
  const registration = await api.registerEvent(buildEmptyEvent(event.id, clock.getTime()));
  requireBody(await api.deleteEvent(requireBody(registration).eventId));
}

export function deleteEvent(context: EngineContext): Promise<DeleteEventResult> {
  const { database, scheduler } = context;
  return scheduler.runExclusively(async () => {
    const event = findLocalData(database)?.event;
    if (event?.serverState === 'active') {
      const runContext = await scheduler.createRunContext(event.id);
      if (runContext === null) return { kind: 'secretMissing' };
      try {
        await deleteServerEvent(runContext, event);
      } catch (error) {
        if (error instanceof TransientError) return { kind: 'offline' };
        if (!(error instanceof EventMissingError)) throw error;
      }
    }
    await eraseEvent(context);
    return { kind: 'deleted' };
  });
}

import type { EventDetails } from '@rsvp/contract';
import { map, type Observable } from 'rxjs';
import type { EventPreferences, WeddingEvent } from '../domain/event';
import { applyEventDetails, isPastRetention } from '../domain/event-changes';
import { getNextVersion } from '../domain/synced-record';
import type { AppDatabase } from './open-database';
import type { WriteResult } from './write-result';

export function findEvent(database: AppDatabase): WeddingEvent | null {
  const [event = null] = database.events.getRows().values();
  return event;
}

function requireEvent(database: AppDatabase): WeddingEvent {
  const event = findEvent(database);
  if (event === null) throw new Error('database must contain an event');
  return event;
}

export function isRestorePending(database: AppDatabase): boolean {
  return findEvent(database)?.isRestorePending ?? false;
}

export async function getEvent(database: AppDatabase): Promise<WeddingEvent | null> {
  return findEvent(database);
}

export function observeEvent(database: AppDatabase): Observable<WeddingEvent | null> {
  return database.events.observeRows().pipe(map(() => findEvent(database)));
}

export function updateEventDetails(
  database: AppDatabase,
  details: EventDetails,
  now: number,
): Promise<WriteResult> {
  return database.writeBatch((batch) => {
    const event = requireEvent(database);
    if (event.isRestorePending) return { kind: 'readOnly' };

    const resumesSync = event.serverState === 'expired' && !isPastRetention(details.date, now);
    batch.saveRow(database.events, {
      ...applyEventDetails(event, details, [...database.households.getRows().values()], now),
      version: getNextVersion(event.version, now),
      rejectionCode: null,
      serverState: resumesSync ? 'active' : event.serverState,
    });
    return { kind: 'saved' };
  });
}

export function updateEventPreferences(
  database: AppDatabase,
  preferences: Partial<EventPreferences>,
): Promise<void> {
  return database.writeBatch((batch) => {
    const event = requireEvent(database);
    const editsTemplate = 'invitationTemplate' in preferences || 'reminderTemplate' in preferences;
    const templateVersion = event.templateVersion + (editsTemplate ? 1 : 0);
    batch.saveRow(database.events, { ...event, ...preferences, templateVersion });
  });
}

import {
  countDaysBetween,
  EVENT_RETENTION_DAYS,
  getCalendarDate,
  getDeleteAfterDate,
  type CalendarDate,
  type EventDetails,
} from '@rsvp/contract';
import type { WeddingEvent } from './event';
import type { Household } from './household';
import { getUsedMealIds } from './meal-usage';
import { getNextVersion } from './synced-record';

/** The server counts retention in UTC days. */
export function isPastRetention(eventDate: CalendarDate, now: number): boolean {
  return countDaysBetween(eventDate, getCalendarDate(now, 'utc')) >= EVENT_RETENTION_DAYS;
}

/** An absent optional field becomes `undefined`, so that spreading the result clears it. */
export function pickEventDetails(source: EventDetails): EventDetails {
  const { name, date, listOpen, meals, venue, replyByDate, replyPageMessage } = source;
  return { name, date, listOpen, meals, venue, replyByDate, replyPageMessage };
}

export function buildNewEvent(id: string, details: EventDetails, now: number): WeddingEvent {
  return {
    id,
    ...pickEventDetails(details),
    version: getNextVersion(0, now),
    syncedVersion: 0,
    rejectionCode: null,
    serverEventId: null,
    serverState: 'active',
    syncedListOpen: details.listOpen,
    deleteAfter: getDeleteAfterDate(details.date, now),
    isRestorePending: false,
    invitationTemplate: null,
    reminderTemplate: null,
    templateVersion: 0,
    hasSeenDeviceLossWarning: false,
    lastBackupAt: null,
    createdAt: now,
  };
}

/** A meal that `details` omits and that a reply in `households` uses is kept as hidden. */
export function applyEventDetails(
  event: WeddingEvent,
  details: EventDetails,
  households: readonly Household[],
  now: number,
): WeddingEvent {
  const usedMealIds = getUsedMealIds(households);
  const keptMeals = event.meals
    .filter((meal) => !details.meals.some(({ id }) => id === meal.id))
    .filter((meal) => usedMealIds.has(meal.id))
    .map((meal) => ({ ...meal, hidden: true }));
  return {
    ...event,
    ...pickEventDetails(details),
    meals: [...details.meals, ...keptMeals],
    deleteAfter:
      details.date === event.date ? event.deleteAfter : getDeleteAfterDate(details.date, now),
  };
}

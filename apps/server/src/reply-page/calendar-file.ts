import { addDays } from '@rsvp/contract';
import { ICalCalendar } from 'ical-generator';
import type { Invitation } from '../database/invitations';

const SEQUENCE_EPOCH_MS = Date.UTC(2025, 0, 1);
const MAX_SEQUENCE = 2 ** 31 - 1;

/** `version` is the epoch milliseconds of an edit. SEQUENCE has 32 bits, so it counts seconds. */
function toSequence(version: number): number {
  const elapsedSeconds = Math.floor((version - SEQUENCE_EPOCH_MS) / 1000);
  return Math.min(Math.max(elapsedSeconds, 0), MAX_SEQUENCE);
}

/** Returns an iCalendar file with one all-day event. Calendars get shared, so it omits the link. */
export function createCalendarFile({ eventId, event }: Invitation, nowMs: number): string {
  const calendar = new ICalCalendar({ prodId: '//Wedding RSVP Tracker//Reply page//EN' });
  calendar.createEvent({
    id: eventId,
    sequence: toSequence(event.version),
    stamp: new Date(nowMs),
    allDay: true,
    // `Date` parses a date-only string as UTC, and ical-generator writes it as UTC.
    start: new Date(event.date),
    end: new Date(addDays(event.date, 1)),
    summary: event.name,
    location: event.venue || null,
  });
  return `${calendar.toString()}\r\n`;
}

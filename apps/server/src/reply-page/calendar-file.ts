import { addDays } from '@rsvp/contract';
import { ICalCalendar } from 'ical-generator';
import type { Invitation } from '../database/invitations';

/** Returns an iCalendar file with one all-day event. Calendars get shared, so it omits the link. */
export function createCalendarFile({ eventId, event }: Invitation, nowMs: number): string {
  const calendar = new ICalCalendar({ prodId: '//Wedding RSVP Tracker//Reply page//EN' });
  calendar.createEvent({
    id: eventId,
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

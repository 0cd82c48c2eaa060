import { addDays, getCalendarDate, type CalendarDate } from './calendar-date';

/** Days after the event date until the server deletes everything. */
export const EVENT_RETENTION_DAYS = 90;
/** Days after both closing and acknowledgement until the server deletes a reply. */
export const REPLY_RETENTION_DAYS = 14;
/** Days that an event is kept after its date is set, so a mistyped year can be corrected. */
const DATE_CORRECTION_DAYS = 7;

/** Returns the UTC date on which the server deletes an event whose `eventDate` is set at `now`. */
export function getDeleteAfterDate(eventDate: CalendarDate, now: number): CalendarDate {
  const retentionEndDate = addDays(eventDate, EVENT_RETENTION_DAYS);
  const correctionEndDate = addDays(getCalendarDate(now, 'utc'), DATE_CORRECTION_DAYS);
  return retentionEndDate > correctionEndDate ? retentionEndDate : correctionEndDate;
}

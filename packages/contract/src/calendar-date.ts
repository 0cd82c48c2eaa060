import { DateTime } from 'luxon';

/** A `YYYY-MM-DD` string. It has no time zone and is never converted through one. */
export type CalendarDate = string;

export interface CalendarDateRange {
  minimumDate: CalendarDate;
  maximumDate: CalendarDate;
}

const DATE_FORMAT_OPTIONS = {
  /** 13 September */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 13 September 2025 */
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Saturday */
  weekday: { weekday: 'long' },
} as const;

export type DateFormat = keyof typeof DATE_FORMAT_OPTIONS;

export const DEFAULT_LOCALE = 'en-GB';

// UTC has no daylight saving changes, so every day in it is 24 hours long.
function parseCalendarDate(date: CalendarDate): DateTime {
  return DateTime.fromISO(date, { zone: 'utc' });
}

function toCalendarDate(dateTime: DateTime): CalendarDate {
  const date = dateTime.toISODate();
  if (date === null) throw new RangeError(`dateTime is invalid: ${dateTime.invalidExplanation}`);
  return date;
}

/** Returns the date at `epochMs` in `zone`: an IANA name, `utc`, or `default` for the device's. */
export function getCalendarDate(epochMs: number, zone: string): CalendarDate {
  return toCalendarDate(DateTime.fromMillis(epochMs, { zone }));
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(parseCalendarDate(date).plus({ days: dayCount }));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return parseCalendarDate(endDate).diff(parseCalendarDate(startDate), 'days').days;
}

export function formatCalendarDate(
  date: CalendarDate,
  format: DateFormat = 'long',
  locale: string = DEFAULT_LOCALE,
): string {
  return parseCalendarDate(date).toLocaleString(DATE_FORMAT_OPTIONS[format], { locale });
}

/** Returns the inclusive range of event dates that may be set on `today`. */
export function getEventDateRange(today: CalendarDate): CalendarDateRange {
  return {
    minimumDate: '2000-01-01',
    maximumDate: toCalendarDate(parseCalendarDate(today).plus({ years: 5 })),
  };
}

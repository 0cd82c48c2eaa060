import {
  countDaysBetween,
  DEFAULT_LOCALE,
  formatCalendarDate,
  getCalendarDate,
  type CalendarDate,
} from '@rsvp/contract';
import { DateTime } from 'luxon';
import { formatCount } from './text-format';

// Timestamps are epoch milliseconds, shown in the device's time zone.

export function getLocalDate(timestamp: number): CalendarDate {
  return getCalendarDate(timestamp, 'default');
}

/** Returns "12 June". */
export function formatDay(timestamp: number): string {
  return formatCalendarDate(getLocalDate(timestamp), 'dayMonth');
}

function formatTimeOfDay(timestamp: number): string {
  return DateTime.fromMillis(timestamp, { locale: DEFAULT_LOCALE }).toFormat('HH:mm');
}

function countDaysSince(timestamp: number, now: number): number {
  return Math.max(0, countDaysBetween(getLocalDate(timestamp), getLocalDate(now)));
}

/** Returns "today", "yesterday" or "9 days ago". */
export function formatDaysAgo(timestamp: number, now: number): string {
  const dayCount = countDaysSince(timestamp, now);
  return ['today', 'yesterday'][dayCount] ?? `${dayCount} days ago`;
}

/** Returns "today, 18:04" or "12 June, 18:04". */
export function formatDayAndTime(timestamp: number, now: number): string {
  const isRecent = countDaysSince(timestamp, now) <= 1;
  const day = isRecent ? formatDaysAgo(timestamp, now) : formatDay(timestamp);
  return `${day}, ${formatTimeOfDay(timestamp)}`;
}

/** Returns "18:04" for today, and "12 June" for an earlier day. */
export function formatTimeOrDay(timestamp: number, now: number): string {
  return countDaysSince(timestamp, now) === 0 ? formatTimeOfDay(timestamp) : formatDay(timestamp);
}

/** Returns "11 September 2027 · 74 days", without the countdown once the date has passed. */
export function formatDateWithCountdown(date: CalendarDate, now: number): string {
  const dayCount = countDaysBetween(getLocalDate(now), date);
  if (dayCount < 0) return formatCalendarDate(date);
  return `${formatCalendarDate(date)} · ${dayCount === 0 ? 'today' : formatCount(dayCount, 'day')}`;
}

import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  addDays,
  countDaysBetween,
  formatCalendarDate,
  getCalendarDate,
  getDeleteAfterDate,
  getEventDateRange,
} from '../src';

afterEach(() => vi.unstubAllEnvs());

describe.each(['Etc/GMT+12', 'America/Santiago', 'Europe/Berlin', 'Pacific/Kiritimati'])(
  'in the time zone %s',
  (timeZone) => {
    beforeEach(() => void vi.stubEnv('TZ', timeZone));

    test('formatCalendarDate shows the same day', () => {
      expect(formatCalendarDate('2025-09-13')).toBe('13 September 2025');
    });

    test.each(['00:30', '23:30'])('getCalendarDate returns the local day at %s', (time) => {
      expect(getCalendarDate(new Date(`2025-09-13T${time}`).getTime(), 'default')).toBe(
        '2025-09-13',
      );
    });

    test('countDaysBetween is whole across daylight saving changes', () => {
      expect(countDaysBetween('2025-03-29', '2025-04-08')).toBe(10);
    });

    test('addDays crosses daylight saving changes', () => {
      expect(addDays('2025-09-01', 60)).toBe('2025-10-31');
    });
  },
);

test('the event date range ends five years ahead', () => {
  expect(getEventDateRange('2028-02-29')).toEqual({
    minimumDate: '2000-01-01',
    maximumDate: '2033-02-28',
  });
});

test('an event is deleted 90 days after its date', () => {
  expect(getDeleteAfterDate('2025-09-13', Date.parse('2025-06-01'))).toBe('2025-12-12');
});

test('an event with a long past date is kept for 7 days', () => {
  expect(getDeleteAfterDate('2015-09-13', Date.parse('2025-06-01'))).toBe('2025-06-08');
});

import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import {
  formatDateWithCountdown,
  formatDayAndTime,
  formatDaysAgo,
} from '../../src/domain/time-format';

const parseLocalTime = (text) => new Date(text).getTime();

afterEach(() => vi.unstubAllEnvs());

describe.each(['Etc/GMT+12', 'Europe/Berlin', 'Pacific/Kiritimati'])(
  'in the time zone %s',
  (timeZone) => {
    beforeEach(() => void vi.stubEnv('TZ', timeZone));

    test.each([
      ['2025-09-12T23:30', '13 September 2025 · 1 day'],
      ['2025-09-13T00:30', '13 September 2025 · today'],
      ['2025-09-14T00:30', '13 September 2025'],
    ])('at %s the countdown reads "%s"', (now, expected) => {
      expect(formatDateWithCountdown('2025-09-13', parseLocalTime(now))).toBe(expected);
    });

    test('23:30 is yesterday at 00:30', () => {
      expect(
        formatDayAndTime(parseLocalTime('2025-06-11T23:30'), parseLocalTime('2025-06-12T00:30')),
      ).toBe('yesterday, 23:30');
    });

    test('days are counted across a daylight saving change', () => {
      expect(
        formatDaysAgo(parseLocalTime('2025-03-29T00:30'), parseLocalTime('2025-03-31T00:30')),
      ).toBe('2 days ago');
    });
  },
);

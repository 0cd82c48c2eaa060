import { fromPickerDate, toPickerDates } from '../../src/platform/picker-date';
import { setTimeZone } from '../support/time-zone';

const ORIGINAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
const RANGE = { minimumDate: '2000-01-01', maximumDate: '2030-06-02' };

afterAll(() => {
  setTimeZone(ORIGINAL_TIME_ZONE);
});

describe.each([
  ['Etc/GMT+12', '2025-09-13', '2025-09-14T00:00Z'],
  ['America/St_Johns', '2025-09-13', '2025-09-13T14:30Z'],
  ['UTC', '2025-09-13', '2025-09-13T12:00Z'],
  ['Asia/Kathmandu', '2025-09-13', '2025-09-13T06:15Z'],
  ['Pacific/Kiritimati', '2025-09-13', '2025-09-12T22:00Z'],
  // Daylight saving time begins or ends on these dates. In Santiago it does so at midnight.
  ['Europe/Berlin', '2025-03-30', '2025-03-30T10:00Z'],
  ['Europe/Berlin', '2025-10-26', '2025-10-26T11:00Z'],
  ['America/Santiago', '2025-04-05', '2025-04-05T15:00Z'],
  ['America/Santiago', '2025-09-07', '2025-09-07T15:00Z'],
])('in %s on %s', (timeZone, date, localNoon) => {
  beforeAll(() => {
    setTimeZone(timeZone);
  });

  test('toPickerDates returns local noon', () => {
    expect(toPickerDates(date, RANGE).value).toEqual(new Date(localNoon));
  });

  test.each(['00:30', '23:30'])('fromPickerDate returns the local date at %s', (time) => {
    expect(fromPickerDate(new Date(`${date}T${time}`))).toBe(date);
  });
});

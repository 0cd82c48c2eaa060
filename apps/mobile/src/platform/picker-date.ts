import { getCalendarDate, type CalendarDate, type CalendarDateRange } from '@rsvp/contract';
import { DateTime } from 'luxon';

interface PickerDates {
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
}

// Some time zones skip midnight when daylight saving time begins. None skips noon.
function toLocalNoon(date: CalendarDate): Date {
  return DateTime.fromISO(`${date}T12:00`).toJSDate();
}

/** The native pickers take instants, and show them in the phone's time zone. */
export function toPickerDates(date: CalendarDate, range: CalendarDateRange): PickerDates {
  return {
    value: toLocalNoon(date),
    minimumDate: toLocalNoon(range.minimumDate),
    maximumDate: toLocalNoon(range.maximumDate),
  };
}

export function fromPickerDate(pickerDate: Date): CalendarDate {
  return getCalendarDate(pickerDate.getTime(), 'default');
}

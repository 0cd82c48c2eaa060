import type { CalendarDate, CalendarDateRange } from '@rsvp/contract';

/** The picker is open while it is mounted. Its parent unmounts it in either callback. */
export interface DatePickerProps extends CalendarDateRange {
  title: string;
  initialDate: CalendarDate;
  onConfirm: (date: CalendarDate) => void;
  onCancel: () => void;
}

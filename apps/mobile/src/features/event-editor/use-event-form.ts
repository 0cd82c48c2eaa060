import {
  formatCalendarDate,
  getDeleteAfterDate,
  type CalendarDate,
  type EventDetails,
} from '@rsvp/contract';
import { getLocalDate } from '../../domain/time-format';
import { useServices } from '../../services/services-context';
import { useEditorForm, type EditorForm, type EditorFormOptions } from '../shared/use-editor-form';
import { toEventDetails, type EventFormValues } from './event-form-values';

export type EventForm = EditorForm<EventFormValues>['form'];

interface EventFormOptions extends Omit<EditorFormOptions<EventFormValues>, 'saveValues'> {
  saveDetails: (details: EventDetails) => Promise<boolean>;
}

/** Calls `saveDetails` with valid input, after a confirmation if the date was moved to the past. */
export function useEventForm({
  saveDetails,
  ...options
}: EventFormOptions): EditorForm<EventFormValues> {
  const { clock, dialogs } = useServices();

  async function confirmDate(date: CalendarDate): Promise<boolean> {
    const now = clock.getTime();
    if (date >= getLocalDate(now)) return true;
    const deletionDate = formatCalendarDate(getDeleteAfterDate(date, now));
    return dialogs.requestConfirmation({
      title: 'This date has passed',
      message: `With ${formatCalendarDate(date)} as your date, reply links stop working on ${deletionDate}.`,
      confirmLabel: 'Use this date',
      cancelLabel: 'Change date',
    });
  }

  return useEditorForm({
    ...options,
    async saveValues(values, initialValues) {
      const details = toEventDetails(values);
      if (details.date !== initialValues.date && !(await confirmDate(details.date))) return false;
      return saveDetails(details);
    },
  });
}

import {
  eventDetailsSchema,
  LIMITS,
  normalizeLine,
  normalizeText,
  type CalendarDate,
  type EventDetails,
} from '@rsvp/contract';
import type { ErrorsByRowId, TextRow } from '../../ui/form/TextListField';
import { collectRowErrors, getFilledRows, getLengthError } from '../shared/text-validation';

export interface MealRow extends TextRow {
  hidden: boolean;
}

export interface EventFormValues {
  name: string;
  date: CalendarDate | null;
  listOpen: boolean;
  meals: MealRow[];
  venue: string;
  replyByDate: CalendarDate | null;
  replyPageMessage: string;
}

export function createMealRow(id: string): MealRow {
  return { id, text: '', hidden: false };
}

export function toEventFormValues(
  details: Partial<EventDetails> & Pick<EventDetails, 'meals'>,
): EventFormValues {
  return {
    name: details.name ?? '',
    date: details.date ?? null,
    listOpen: details.listOpen ?? true,
    meals: details.meals.map(({ id, label, hidden }) => ({ id, text: label, hidden })),
    venue: details.venue ?? '',
    replyByDate: details.replyByDate ?? null,
    replyPageMessage: details.replyPageMessage ?? '',
  };
}

/** Throws unless `values` have passed the fields' validators. */
export function toEventDetails(values: EventFormValues): EventDetails {
  return eventDetailsSchema.parse({
    ...values,
    meals: getFilledRows(values.meals).map(({ id, text, hidden }) => ({ id, label: text, hidden })),
    venue: normalizeLine(values.venue) || undefined,
    replyByDate: values.replyByDate ?? undefined,
    replyPageMessage: normalizeText(values.replyPageMessage) || undefined,
  });
}

export function getMealErrors(
  rows: readonly MealRow[],
  usedMealIds: ReadonlySet<string>,
): ErrorsByRowId | undefined {
  const labels = rows.map((row) => normalizeLine(row.text).toLowerCase());
  const filledRows = getFilledRows(rows);
  const visibleRows = filledRows.filter((row) => !row.hidden);

  return collectRowErrors(rows, (row, index) => {
    const label = labels[index] ?? '';
    if (label === '' && usedMealIds.has(row.id)) return 'This chosen meal needs a name';
    if (label !== '' && labels.indexOf(label) < index) return 'Another meal has this name';
    if (index === 0 && filledRows.length === 0) return 'Add at least one meal';
    if (index === 0 && visibleRows.length === 0) return 'Keep at least one meal visible';
    // Sync can restore deleted meals as hidden ones, beyond the limit.
    if (row.id === visibleRows[LIMITS.mealCount]?.id)
      return `Offer up to ${LIMITS.mealCount} meals`;
    return getLengthError(row.text, LIMITS.mealLabelLength);
  });
}

export function getReplyByDateError({ date, replyByDate }: EventFormValues): string | undefined {
  if (date === null || replyByDate === null || replyByDate <= date) return undefined;
  return 'Choose a date on or before the wedding day';
}

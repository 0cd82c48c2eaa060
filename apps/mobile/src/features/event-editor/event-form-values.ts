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
  const filledRows = getFilledRows(rows);

  return collectRowErrors(rows, (row, index) => {
    const label = normalizeLine(row.text).toLowerCase();
    if (label === '' && usedMealIds.has(row.id))
      return 'Guests chose this meal, so it needs a name';
    if (filledRows.length === 0 && index === 0) return 'Add at least one meal';
    if (label === '') return undefined;

    const filledIndex = filledRows.findIndex((filledRow) => filledRow.id === row.id);
    const earlierRows = filledRows.slice(0, filledIndex);
    if (earlierRows.some((earlierRow) => earlierRow.text.toLowerCase() === label)) {
      return 'Another meal has this name';
    }
    if (filledIndex === 0 && filledRows.every((filledRow) => filledRow.hidden)) {
      return 'Keep at least one meal visible';
    }
    if (filledIndex >= LIMITS.mealCount) return `Remove a meal: you can have ${LIMITS.mealCount}`;
    return getLengthError(row.text, LIMITS.mealLabelLength);
  });
}

export function getReplyByDateError({ date, replyByDate }: EventFormValues): string | undefined {
  if (date === null || replyByDate === null || replyByDate <= date) return undefined;
  return 'Choose a date on or before the wedding day';
}

import type { ReplyDraft } from '@rsvp/contract';

/** A parsed `application/x-www-form-urlencoded` body. A repeated field is an array. */
export type FormFields = Record<string, string | string[] | undefined>;

export const MEAL_FIELD_PREFIX = 'meal.';
export const NAME_FIELD_PREFIX = 'name.';

const ATTENDING_BY_VALUE = new Map([
  ['yes', true],
  ['no', false],
]);

export function getFieldValues(fields: FormFields, fieldName: string): string[] {
  const value = fields[fieldName] ?? [];
  return Array.isArray(value) ? value : [value];
}

function getFieldValue(fields: FormFields, fieldName: string): string {
  return getFieldValues(fields, fieldName).at(-1) ?? '';
}

function getValuesByAttendeeKey(fields: FormFields, prefix: string): Record<string, string> {
  return Object.fromEntries(
    Object.keys(fields)
      .filter((fieldName) => fieldName.startsWith(prefix))
      .map((fieldName) => [fieldName.slice(prefix.length), getFieldValue(fields, fieldName)]),
  );
}

/** Reads the fields as they were submitted. `validateReply` judges the result. */
export function parseReplyDraft(fields: FormFields): ReplyDraft {
  return {
    attending: ATTENDING_BY_VALUE.get(getFieldValue(fields, 'attending')) ?? null,
    attendeeKeys: getFieldValues(fields, 'attendee'),
    mealIdByKey: getValuesByAttendeeKey(fields, MEAL_FIELD_PREFIX),
    plusOneNameByKey: getValuesByAttendeeKey(fields, NAME_FIELD_PREFIX),
    dietary: getFieldValue(fields, 'dietary'),
    note: getFieldValue(fields, 'note'),
  };
}

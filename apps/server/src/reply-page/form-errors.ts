import {
  countCodePoints,
  normalizeText,
  type AttendeeSlot,
  type ReplyDraft,
  type ReplyError,
} from '@rsvp/contract';
import { MEAL_FIELD_PREFIX, NAME_FIELD_PREFIX } from './form-fields';
import type { Texts } from './localization/en';

/** A `ReplyError` in the guest's language. */
export interface FormError {
  /** The field's name, which is also the id of its first control. */
  fieldName: string;
  /** Identifies the field in the error summary, where `message` alone would be ambiguous. */
  subject?: string;
  message: string;
}

/** Returns the guest's name, or "Guest N" for the Nth plus-one of `slots`. */
export function getSlotLabel(slots: AttendeeSlot[], attendeeKey: string, texts: Texts): string {
  const guestName = slots.find((slot) => slot.key === attendeeKey)?.guest?.name;
  if (guestName !== undefined) return guestName;
  const plusOneSlots = slots.filter((slot) => slot.guest === null);
  return texts.form.formatPlusOne(plusOneSlots.findIndex((slot) => slot.key === attendeeKey) + 1);
}

export function translateReplyError(
  error: ReplyError,
  draft: ReplyDraft,
  slots: AttendeeSlot[],
  texts: Texts,
): FormError {
  function formatTooLong(maxLength: number, text = ''): string {
    return texts.errors.formatTooLong(maxLength, countCodePoints(normalizeText(text)));
  }

  switch (error.code) {
    case 'attending_required':
      return { fieldName: 'attending', message: texts.errors.attendingRequired };
    case 'attendee_required':
      return { fieldName: 'attendee', message: texts.errors.attendeeRequired };
    case 'attendee_unknown':
      return { fieldName: 'attendee', message: texts.errors.attendeeUnknown };
    case 'too_many_attendees':
      return { fieldName: 'attendee', message: texts.form.formatPartyLimit(error.maxParty) };
    case 'meal_required':
    case 'meal_unavailable':
      return {
        fieldName: MEAL_FIELD_PREFIX + error.attendeeKey,
        subject: getSlotLabel(slots, error.attendeeKey, texts),
        message:
          error.code === 'meal_required' ? texts.errors.mealRequired : texts.errors.mealUnavailable,
      };
    case 'name_too_long':
      return {
        fieldName: NAME_FIELD_PREFIX + error.attendeeKey,
        subject: texts.form.plusOneName,
        message: formatTooLong(error.maxLength, draft.plusOneNameByKey[error.attendeeKey]),
      };
    case 'dietary_too_long':
      return {
        fieldName: 'dietary',
        subject: texts.reply.dietary,
        message: formatTooLong(error.maxLength, draft.dietary),
      };
    case 'note_too_long':
      return {
        fieldName: 'note',
        subject: texts.reply.note,
        message: formatTooLong(error.maxLength, draft.note),
      };
  }
}

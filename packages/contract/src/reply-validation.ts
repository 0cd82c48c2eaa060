import { LIMITS } from './limits';
import type { Attendee, ReplyContent } from './records';
import { getAttendeeSlots, type ReplyContext, type ReplyDraft } from './reply-draft';
import { countCodePoints, normalizeLine, normalizeText } from './text';

/** Each user interface translates these into its own words. */
export type ReplyError =
  | { code: 'attending_required' }
  | { code: 'attendee_required' }
  /** A ticked person is not on the invitation, which changed after the form was rendered. */
  | { code: 'attendee_unknown' }
  | { code: 'too_many_attendees'; maxParty: number }
  | { code: 'meal_required' | 'meal_unavailable'; attendeeKey: string }
  | { code: 'name_too_long'; attendeeKey: string; maxLength: number }
  | { code: 'dietary_too_long' | 'note_too_long'; maxLength: number };

export type ReplyValidationResult =
  { kind: 'valid'; reply: ReplyContent } | { kind: 'invalid'; errors: ReplyError[] };

interface AttendeeValidationResult {
  attendees: Attendee[];
  errors: ReplyError[];
}

function validateAttendees(draft: ReplyDraft, context: ReplyContext): AttendeeValidationResult {
  const slots = getAttendeeSlots(context).filter((slot) => draft.attendeeKeys.includes(slot.key));
  const attendees: Attendee[] = [];
  const errors: ReplyError[] = [];

  if (slots.length < new Set(draft.attendeeKeys).size) errors.push({ code: 'attendee_unknown' });
  else if (slots.length === 0) errors.push({ code: 'attendee_required' });
  else if (slots.length > context.maxParty) {
    errors.push({ code: 'too_many_attendees', maxParty: context.maxParty });
  }

  for (const { key: attendeeKey, guest, selectableMeals } of slots) {
    const name = guest?.name ?? normalizeLine(draft.plusOneNameByKey[attendeeKey] ?? '');
    if (countCodePoints(name) > LIMITS.guestNameLength) {
      errors.push({ code: 'name_too_long', attendeeKey, maxLength: LIMITS.guestNameLength });
    }

    const mealId = draft.mealIdByKey[attendeeKey] ?? '';
    if (mealId === '') errors.push({ code: 'meal_required', attendeeKey });
    else if (!selectableMeals.some((meal) => meal.id === mealId)) {
      errors.push({ code: 'meal_unavailable', attendeeKey });
    }

    attendees.push({ guestId: guest?.id ?? null, name: name === '' ? null : name, mealId });
  }
  return { attendees, errors };
}

/** Validates `draft`. Errors are in form order. A declined reply keeps only its note. */
export function validateReply(draft: ReplyDraft, context: ReplyContext): ReplyValidationResult {
  const attending = draft.attending === true;
  const { attendees, errors }: AttendeeValidationResult = attending
    ? validateAttendees(draft, context)
    : { attendees: [], errors: [] };
  const dietary = attending ? normalizeText(draft.dietary) : '';
  const note = normalizeText(draft.note);

  if (draft.attending === null) errors.push({ code: 'attending_required' });
  if (countCodePoints(dietary) > LIMITS.dietaryLength) {
    errors.push({ code: 'dietary_too_long', maxLength: LIMITS.dietaryLength });
  }
  if (countCodePoints(note) > LIMITS.noteLength) {
    errors.push({ code: 'note_too_long', maxLength: LIMITS.noteLength });
  }

  if (errors.length > 0) return { kind: 'invalid', errors };
  return { kind: 'valid', reply: { attending, attendees, dietary, note } };
}

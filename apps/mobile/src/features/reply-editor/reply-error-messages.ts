import type { ReplyError } from '@rsvp/contract';
import { formatNumber, formatPersonCount } from '../../domain/text-format';

/** Keyed by field: `attending`, `attendees`, `meal.<attendeeKey>`, `name.<attendeeKey>`, `dietary`, `note`. */
export type ReplyErrorMessages = Record<string, string | undefined>;

function describeMaxLength(maxLength: number): string {
  return `Use up to ${formatNumber(maxLength)} characters`;
}

function toFieldMessage(error: ReplyError): [field: string, message: string] {
  switch (error.code) {
    case 'attending_required':
      return ['attending', 'Choose whether they’re coming'];
    case 'attendee_required':
      return ['attendees', 'Tick at least one person'];
    case 'attendee_unknown':
      return ['attendees', 'This household has just changed. Close this screen and open it again'];
    case 'too_many_attendees':
      return ['attendees', `This invitation is for up to ${formatPersonCount(error.maxParty)}`];
    case 'meal_required':
    case 'meal_unavailable':
      return [`meal.${error.attendeeKey}`, 'Choose a meal'];
    case 'name_too_long':
      return [`name.${error.attendeeKey}`, describeMaxLength(error.maxLength)];
    case 'dietary_too_long':
      return ['dietary', describeMaxLength(error.maxLength)];
    case 'note_too_long':
      return ['note', describeMaxLength(error.maxLength)];
  }
}

export function getReplyErrorMessages(errors: readonly ReplyError[]): ReplyErrorMessages {
  return Object.fromEntries(errors.map(toFieldMessage));
}

import {
  createReplyDraft,
  getAttendeeSlots,
  type AttendeeSlot,
  type ReplyDraft,
  type ReplyError,
} from '@rsvp/contract';
import { toReplyContext, type Invitation } from '../database/invitations';
import { translateReplyError, type FormError } from './form-errors';
import type { Texts } from './localization/en';

/** Everything that the reply form and its fields render. */
export interface FormState {
  invitation: Invitation;
  texts: Texts;
  slots: AttendeeSlot[];
  draft: ReplyDraft;
  errors: FormError[];
}

interface Submission {
  draft: ReplyDraft;
  errors: ReplyError[];
}

/** Without `submission`, the form shows the saved reply or the defaults. */
export function createFormState(
  invitation: Invitation,
  texts: Texts,
  submission?: Submission,
): FormState {
  const replyContext = toReplyContext(invitation);
  const slots = getAttendeeSlots(replyContext);
  const draft = submission?.draft ?? createReplyDraft(replyContext);
  const errors = submission?.errors.map((error) => translateReplyError(error, draft, slots, texts));
  return { invitation, texts, slots, draft, errors: errors ?? [] };
}

export function findFieldError(form: FormState, fieldName: string): FormError | undefined {
  return form.errors.find((error) => error.fieldName === fieldName);
}

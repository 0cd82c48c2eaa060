import {
  getAttendeeSlots,
  validateReply,
  type ReplyContent,
  type ReplyContext,
  type ReplyDraft,
} from '@rsvp/contract';
import type { Fetch } from '../../src/services/services';
import type { SampleReply } from './sample-wedding';

function buildReplyDraft(reply: SampleReply, context: ReplyContext): ReplyDraft {
  const mealIdByKey: ReplyDraft['mealIdByKey'] = {};
  for (const [index, slot] of getAttendeeSlots(context).entries()) {
    const mealIndex = reply.mealIndexes[index] ?? null;
    if (mealIndex !== null) mealIdByKey[slot.key] = context.meals[mealIndex]?.id;
  }
  return {
    attending: reply.mealIndexes.length > 0,
    attendeeKeys: Object.keys(mealIdByKey),
    mealIdByKey,
    plusOneNameByKey: { 'plus-one-1': reply.plusOneName },
    dietary: reply.dietary ?? '',
    note: reply.note ?? '',
  };
}

export function buildReplyContent(reply: SampleReply, context: ReplyContext): ReplyContent {
  const result = validateReply(buildReplyDraft(reply, context), context);
  if (result.kind === 'invalid')
    throw new Error(`reply is invalid: ${JSON.stringify(result.errors)}`);
  return result.reply;
}

/** Submits the reply page's form at `replyLink`, as a guest's browser does. */
export async function submitReplyForm(
  fetch: Fetch,
  replyLink: string,
  reply: SampleReply,
  context: ReplyContext,
): Promise<void> {
  const { attending, dietary, note, ...draft } = buildReplyDraft(reply, context);
  const attendeeFields = draft.attendeeKeys.flatMap((key) => [
    ['attendee', key],
    [`meal.${key}`, draft.mealIdByKey[key] ?? ''],
    [`name.${key}`, draft.plusOneNameByKey[key] ?? ''],
  ]);
  const otherFields = Object.entries({ attending: attending ? 'yes' : 'no', dietary, note });
  const response = await fetch(replyLink, {
    method: 'POST',
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: new URLSearchParams([...attendeeFields, ...otherFields]).toString(),
    redirect: 'manual',
  });
  // A browser hides the status of a redirect that it does not follow.
  if (response.status !== 303 && response.type !== 'opaqueredirect') {
    throw new Error(`The reply form must answer 303, received ${response.status}`);
  }
}

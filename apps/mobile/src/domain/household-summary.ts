import type { ReplyContent } from '@rsvp/contract';
import { getEffectiveReply, type Household, type HouseholdReply } from './household';
import { formatDay } from './time-format';

export const ENTERED_MARK = 'entered by you';

/** Returns "4 attending", or "2 of 3 attending" if fewer come than were named. */
export function describeAttendance(household: Household, reply: ReplyContent): string {
  const attendeeCount = reply.attendees.length;
  if (attendeeCount >= household.guests.length) return `${attendeeCount} attending`;
  return `${attendeeCount} of ${household.guests.length} attending`;
}

export function describeLinkState({ linkSharedAt, isLinkNewerThanBackup }: Household): string {
  if (linkSharedAt !== null) return `Link shared ${formatDay(linkSharedAt)}`;
  return isLinkNewerThanBackup ? 'Link created after your backup' : 'Link not shared yet';
}

/** Returns the line under a household's label in the guest list. */
export function describeHousehold(household: Household): string {
  const reply = getEffectiveReply(household);
  if (reply === null) return describeLinkState(household);
  const summary = reply.attending
    ? describeAttendance(household, reply)
    : `Replied ${formatDay(reply.updatedAt)}`;
  return reply.source === 'couple' ? `${summary} · ${ENTERED_MARK}` : summary;
}

function describeAnswer(attendeeCount: number): string {
  return attendeeCount === 0 ? 'declined' : `${attendeeCount} attending`;
}

/** Returns the answer, and the earlier one that it replaced: "Now declined, was 2 attending". */
export function describeReplyChange(reply: HouseholdReply): string {
  const answer = describeAnswer(reply.attendees.length);
  const firstAnswer = reply.attending ? answer : 'Declined';
  if (reply.source === 'couple') return `${firstAnswer} · ${ENTERED_MARK}`;
  if (reply.previousAnswer === null) return firstAnswer;

  const previousAnswer = describeAnswer(reply.previousAnswer.attendeeCount);
  const change =
    answer === previousAnswer ? `Updated, still ${answer}` : `Now ${answer}, was ${previousAnswer}`;
  return reply.previousAnswer.wasEnteredByCouple
    ? `${change} · replaces the reply ${ENTERED_MARK}`
    : change;
}

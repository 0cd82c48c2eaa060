import type { Reply } from '@rsvp/contract';
import {
  getEffectiveReply,
  type EnteredReply,
  type GuestReply,
  type Household,
  type PreviousAnswer,
} from '../domain/household';
import { isSameRevision, pickReplyContent } from '../domain/household-changes';

function getPreviousAnswer(household: Household, reply: Reply): PreviousAnswer | null {
  const replacedReply = getEffectiveReply(household);
  if (replacedReply === null) return null;

  const attendeeCount = replacedReply.attendees.length;
  if (replacedReply.source === 'couple') return { attendeeCount, wasEnteredByCouple: true };

  // An edit that keeps the count must not hide a change that the couple has not seen yet.
  const unseenChange = replacedReply.isSeen ? null : replacedReply.previousAnswer;
  if (unseenChange !== null && attendeeCount === reply.attendees.length) return unseenChange;
  return { attendeeCount, wasEnteredByCouple: false };
}

function supersedeEnteredReply({ enteredReply, guestReply }: Household): EnteredReply | null {
  if (enteredReply === null || enteredReply.isSuperseded) return enteredReply;

  // The reply editor prefills the guest's dietary text. Only lines that the couple wrote are kept.
  const guestLines = guestReply?.dietary.split('\n') ?? [];
  const enteredLines = enteredReply.dietary
    .split('\n')
    .filter((line) => !guestLines.includes(line));
  return { ...enteredReply, dietary: enteredLines.join('\n').trim(), isSuperseded: true };
}

/** Returns `household` with `reply`, unless it already has that reply or a later one. */
export function mergeGuestReply(household: Household, reply: Reply): Household {
  const storedReply = household.guestReply;
  const guestReply: GuestReply = {
    ...pickReplyContent(reply),
    source: 'guest',
    updatedAt: Date.parse(reply.updatedAt),
    serverRevision: reply.serverRevision,
    isSeen: false,
    previousAnswer: getPreviousAnswer(household, reply),
  };
  if (storedReply !== null && guestReply.updatedAt < storedReply.updatedAt) return household;
  if (storedReply !== null && isSameRevision(guestReply, storedReply)) return household;

  return {
    ...household,
    guestReply,
    enteredReply: supersedeEnteredReply(household),
    isLatestReplyUnavailable: false,
  };
}

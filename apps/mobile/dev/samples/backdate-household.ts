import type { Household } from '../../src/domain/household';
import type { SampleHousehold } from './sample-wedding';

const MS_PER_HOUR = 3_600_000;
const MS_PER_DAY = 24 * MS_PER_HOUR;

/**
 * Sets the times that `sample` describes. The server stamps every reply with the present time, so
 * `index` spreads the seen replies over the last 12 days and the unseen ones over the last 7 hours.
 */
export function backdateHousehold(
  household: Household,
  sample: SampleHousehold,
  index: number,
  now: number,
): Household {
  const getTimeDaysAgo = (dayCount: number | undefined): number | null =>
    dayCount === undefined ? null : now - dayCount * MS_PER_DAY;
  const { guestReply, enteredReply } = household;
  const replyAgeMs = sample.unseenReply
    ? (1 + (index % 7)) * MS_PER_HOUR
    : (1 + (index % 12)) * MS_PER_DAY;
  const updatedAt = now - replyAgeMs;
  return {
    ...household,
    linkSharedAt: getTimeDaysAgo(sample.sharedDaysAgo),
    lastReminderAt: getTimeDaysAgo(sample.remindedDaysAgo),
    guestReply: guestReply && { ...guestReply, updatedAt },
    enteredReply: enteredReply && { ...enteredReply, updatedAt },
  };
}

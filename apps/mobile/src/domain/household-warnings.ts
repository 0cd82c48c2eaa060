import { getEffectiveReply, type Household } from './household';
import { memoizeByIdentity } from './memoize';

export type HouseholdWarning =
  'includesRemovedGuest' | 'exceedsMaxParty' | 'latestReplyUnavailable' | 'rejectedByServer';

/** Returns what the couple should check. A reply stays when its household is edited afterwards. */
export function getHouseholdWarnings(household: Household): HouseholdWarning[] {
  const attendees = getEffectiveReply(household)?.attendees ?? [];
  const includesRemovedGuest = attendees.some(
    ({ guestId }) => guestId !== null && !household.guests.some((guest) => guest.id === guestId),
  );
  const warnings: HouseholdWarning[] = [];
  if (includesRemovedGuest) warnings.push('includesRemovedGuest');
  if (attendees.length > household.maxParty) warnings.push('exceedsMaxParty');
  if (household.isLatestReplyUnavailable) warnings.push('latestReplyUnavailable');
  if (household.rejectionCode !== null) warnings.push('rejectedByServer');
  return warnings;
}

export const hasWarnings = memoizeByIdentity(
  (household: Household): boolean => getHouseholdWarnings(household).length > 0,
);

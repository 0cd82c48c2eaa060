import {
  getEffectiveReply,
  getHouseholdStatus,
  type Household,
  type HouseholdStatus,
} from './household';
import { memoizeByIdentity } from './memoize';
import { foldText } from './search-text';

export type StatusFilter = HouseholdStatus | 'all';

export const STATUS_FILTERS: readonly StatusFilter[] = ['all', 'confirmed', 'awaiting', 'declined'];

const getSearchText = memoizeByIdentity((household: Household): string => {
  let text = household.label;
  for (const guest of household.guests) text += ` ${guest.name}`;
  for (const attendee of getEffectiveReply(household)?.attendees ?? []) {
    if (attendee.guestId === null) text += ` ${attendee.name ?? ''}`;
  }
  return foldText(text);
});

/** Folds every household's names ahead of the first keystroke. */
export function buildSearchIndex(households: readonly Household[]): void {
  households.forEach(getSearchText);
}

/** Keeps the households with `status` whose label or names contain every word of `query`. */
export function filterHouseholds(
  households: readonly Household[],
  status: StatusFilter,
  query: string,
): Household[] {
  let matches = households.filter(
    (household) => status === 'all' || getHouseholdStatus(household) === status,
  );
  for (const word of foldText(query).match(/\S+/g) ?? []) {
    matches = matches.filter((household) => getSearchText(household).includes(word));
  }
  return matches;
}

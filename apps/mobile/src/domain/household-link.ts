import type { Household } from './household';
import { getReplyLink } from './identifiers';

export interface HouseholdLink {
  household: Household;
  link: string;
}

export function getHouseholdLink(serverUrl: string, household: Household): HouseholdLink {
  if (household.linkToken === null) throw new Error(`household ${household.id} has no linkToken`);
  return { household, link: getReplyLink(serverUrl, household.linkToken) };
}

/** Returns the number that the free limit applies to. */
export function countLinks(households: readonly Household[]): number {
  return households.filter((household) => household.linkToken !== null).length;
}

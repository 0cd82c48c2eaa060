import { getHouseholdStatus, type Household } from './household';

function mayHaveReceivedLink(household: Household): boolean {
  return household.linkSharedAt !== null || household.isLinkNewerThanBackup;
}

/** A household that has already replied, for example by telephone, needs no invitation. */
export function getInvitationRecipients(households: readonly Household[]): Household[] {
  return households.filter(
    (household) => !mayHaveReceivedLink(household) && getHouseholdStatus(household) === 'awaiting',
  );
}

/** Returns awaiting households with a link: never reminded first, then by oldest reminder. */
export function getReminderRecipients(households: readonly Household[]): Household[] {
  return households
    .filter((household) => household.linkPublished && getHouseholdStatus(household) === 'awaiting')
    .sort((first, second) => (first.lastReminderAt ?? 0) - (second.lastReminderAt ?? 0));
}

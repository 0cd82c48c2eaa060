import type { Household } from './household';
import { memoizeByIdentity } from './memoize';
import { foldText } from './search-text';

const LEADING_ARTICLE = /^(the|familie|famille|familia|famiglia) /;

/** Files "The Webers" and "Anna & Ben Weber" under W, and "Grandma Rosa" (Rosa Marin) under G. */
const getSortKey = memoizeByIdentity((household: Household): string => {
  const label = foldText(household.label).replace(LEADING_ARTICLE, '');
  const nameWords = foldText(household.guests[0]?.name ?? '').split(' ');
  const surname = nameWords.slice(1).at(-1);
  const sortName = surname !== undefined && label.endsWith(` ${surname}`) ? surname : label;
  return `${sortName}\n${label}\n${household.id}`;
});

/** Returns a copy in address book order. The order does not depend on the input's order. */
export function sortHouseholds(households: readonly Household[]): Household[] {
  return households
    .map((household) => ({ household, sortKey: getSortKey(household) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ household }) => household);
}

export function getHouseholdInitial(household: Household): string {
  const [initial = ''] = getSortKey(household).normalize('NFC');
  return initial.toUpperCase();
}

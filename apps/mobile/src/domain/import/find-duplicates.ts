import type { Household } from '../household';
import { foldText } from '../search-text';
import { groupBy } from './collections';
import type { ImportedHousehold } from './households/import-preview';

type Comparable = Pick<ImportedHousehold, 'householdId' | 'label' | 'names' | 'maxParty'>;

function getNamesKey({ names }: Comparable): string {
  return names.map(foldText).sort().join('\n');
}

/** From the surest match to the loosest, which finds a household that has gained or lost a guest. */
const KEY_FUNCTIONS: ((household: Comparable) => string | null)[] = [
  ({ householdId }) => householdId,
  (household) => `${getNamesKey(household)}\n${household.label}\n${household.maxParty}`,
  getNamesKey,
  ({ label, names }) => foldText(`${label}\n${names[0]}`),
];

/**
 * Returns the imported households that are already on the list. Each existing household matches at
 * most one, so a second John Smith is still new.
 */
export function findDuplicates(
  importedHouseholds: readonly ImportedHousehold[],
  existingHouseholds: readonly Household[],
): Set<ImportedHousehold> {
  const duplicates = new Set<ImportedHousehold>();
  let unmatched: Comparable[] = existingHouseholds.map(({ id, label, guests, maxParty }) => ({
    householdId: id,
    label,
    names: guests.map(({ name }) => name),
    maxParty,
  }));

  for (const getKey of KEY_FUNCTIONS) {
    const unmatchedByKey = groupBy(unmatched, getKey);
    for (const household of importedHouseholds) {
      if (duplicates.has(household)) continue;
      const match = unmatchedByKey.get(getKey(household))?.pop();
      if (match !== undefined) duplicates.add(household);
    }
    unmatched = [...unmatchedByKey.values()].flat();
  }
  return duplicates;
}

import type { EmptyHouseholdRule } from '../columns/layout';
import { haveSameSurname } from '../names/person-name';
import { getRatio } from '../collections';
import { containsWords } from '../vocabulary';
import type { Entry } from './read-entries';

const NO_HOUSEHOLD = /^([-–—?.]+|n\/?a|none|null|single|individual|solo)$/;
const DITTO_MARK = /^(["”„〃^]|''|ditto|dito|idem|same|same as above)$/;

/** Returns the value by which rows are grouped, or '' if the entry has none. */
export function getHouseholdKey({ householdId, householdCell }: Entry): string {
  const text = (householdId || householdCell).toLowerCase();
  if (NO_HOUSEHOLD.test(text) || DITTO_MARK.test(text)) return '';
  // Generated identifiers can differ in case alone.
  return householdId.length > 4 ? householdId : text;
}

function isMarkedAsContinuation(entry: Entry): boolean {
  return entry.isMergedWithPreviousRow || DITTO_MARK.test(entry.householdCell.toLowerCase());
}

function hasEmptyHouseholdCell(entry: Entry): boolean {
  return entry.householdId === '' && entry.householdCell === '' && !entry.isMergedWithPreviousRow;
}

function describesWholeHousehold(entry: Entry): boolean {
  return entry.names.length > 1 || (entry.partySize ?? entry.adultAndChildCount ?? 0) > 1;
}

function haveSharedSurname(entry: Entry, other: Entry | undefined): boolean {
  return haveSameSurname(entry.names[0] ?? '', other?.names[0] ?? '');
}

function haveSameKey(entry: Entry, other: Entry | undefined): boolean {
  const key = getHouseholdKey(entry);
  return key !== '' && other !== undefined && key === getHouseholdKey(other);
}

function countRepeatedKeys(entries: readonly Entry[]): number {
  const keys = entries.map(getHouseholdKey).filter((key) => key !== '');
  return keys.length - new Set(keys).size;
}

/** Returns the likelier meaning of an empty household cell, or null if the question does not arise. */
export function detectEmptyHouseholdRule(entries: readonly Entry[]): EmptyHouseholdRule | null {
  const pairs = entries
    .map((entry, index) => ({ entry, previous: entries[index - 1] }))
    .filter(({ entry }) => entry.names.length > 0 && hasEmptyHouseholdCell(entry));
  if (pairs.length === 0 || entries.every(hasEmptyHouseholdCell)) return null;

  const sharedSurnameRatio = getRatio(pairs, ({ entry, previous }) =>
    haveSharedSurname(entry, previous),
  );
  const groupedRowCount = entries.filter(
    (entry, index) => isMarkedAsContinuation(entry) || haveSameKey(entry, entries[index - 1]),
  ).length;
  // A list that groups some rows explicitly leaves the cell empty for people who come alone.
  if (groupedRowCount >= pairs.length / 5) return 'alone';
  if (sharedSurnameRatio >= 0.5) return 'sameAsAbove';

  const startsEmpty = pairs[0]?.previous === undefined;
  const hasWholeHouseholds = getRatio(pairs, ({ entry }) => describesWholeHousehold(entry)) > 0.25;
  const hasRowPerHousehold = getRatio(entries, ({ names }) => names.length > 1) > 0.25;
  const hasGroups = groupedRowCount + countRepeatedKeys(entries) > 0 && sharedSurnameRatio < 0.25;
  return startsEmpty || hasWholeHouseholds || hasRowPerHousehold || hasGroups
    ? 'alone'
    : 'sameAsAbove';
}

function continuesPreviousRow(entry: Entry, rule: EmptyHouseholdRule | null): boolean {
  if (isMarkedAsContinuation(entry)) return true;
  const isPlusOne = entry.names.length === 0 && entry.unnamedGuests.length > 0;
  return hasEmptyHouseholdCell(entry) && (rule === 'sameAsAbove' || isPlusOne);
}

function followsEmptyRow(entry: Entry, previous: Entry | undefined): boolean {
  return previous === undefined || entry.rowNumber > previous.rowNumber + 1;
}

function separatesHouseholdsWithEmptyRows(entries: readonly Entry[]): boolean {
  const isAfterGap = (entry: Entry, index: number): boolean =>
    followsEmptyRow(entry, entries[index - 1]);
  const isDoubleSpaced = entries.every(isAfterGap);
  return (
    !isDoubleSpaced &&
    entries.every((entry, index) => getHouseholdKey(entry) === '' || isAfterGap(entry, index))
  );
}

/** Returns true if `entry` has the label of `group` and is nevertheless another household. */
function hasLabelCollision(entry: Entry, [firstEntry]: readonly Entry[]): boolean {
  const [name = ''] = entry.names;
  if (firstEntry === undefined) return false;
  // Two parties that are both called "John Smith"
  if (firstEntry.names[0] === name && containsWords(entry.householdCell, name)) return true;
  const areBothHouseholds = describesWholeHousehold(entry) && describesWholeHousehold(firstEntry);
  return areBothHouseholds && entry.partySize !== firstEntry.partySize;
}

/** Returns the entries of each household, in order of first appearance. Names never group rows. */
export function groupEntries(
  entries: readonly Entry[],
  rule: EmptyHouseholdRule | null,
): Entry[][] {
  // Where a label is written once for each household, a second "The Smiths" is another household.
  const singleLabelCount = entries.filter(
    (entry) =>
      entry.names.length > 1 || (entry.names.length > 0 && continuesPreviousRow(entry, rule)),
  ).length;
  const isLabelWrittenOnce = singleLabelCount >= 2 * countRepeatedKeys(entries);

  const hasSeparatorRows = separatesHouseholdsWithEmptyRows(entries);

  const groups: Entry[][] = [];
  const groupsByKey = new Map<string, Entry[]>();
  let previousGroup: Entry[] | undefined;

  const findGroup = (entry: Entry): Entry[] | undefined => {
    if (continuesPreviousRow(entry, rule)) {
      const previous = previousGroup?.at(-1);
      const isSeparated = hasSeparatorRows && followsEmptyRow(entry, previous);
      return isSeparated && !haveSharedSurname(entry, previous) ? undefined : previousGroup;
    }
    const group = groupsByKey.get(getHouseholdKey(entry));
    if (group === undefined || entry.householdId !== '') return group;
    return isLabelWrittenOnce || hasLabelCollision(entry, group) ? undefined : group;
  };

  for (const entry of entries) {
    const group = findGroup(entry) ?? [];
    if (group.length === 0) groups.push(group);
    group.push(entry);
    if (getHouseholdKey(entry) !== '') groupsByKey.set(getHouseholdKey(entry), group);
    previousGroup = group;
  }
  return groups;
}

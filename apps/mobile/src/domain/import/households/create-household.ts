import { countCodePoints, LIMITS, normalizeLine } from '@rsvp/contract';
import { removeContactDetails } from '../names/contact-details';
import { parseNameCell } from '../names/parse-people';
import { isFamilyName } from '../names/person-name';
import { hasLetter } from '../vocabulary';
import { createLabel, hasValidLabelLength } from './create-label';
import { getHouseholdKey } from './group-entries';
import type { ImportedHousehold } from './import-preview';
import { countUnnamedGuests, hasNoGuests, type Entry } from './read-entries';
import { createSkippedRow, type SkippedRow, type SkipReason } from './skipped-row';

export interface HouseholdResult {
  household: ImportedHousehold | null;
  skippedRows: SkippedRow[];
}

const NUMBERED_PLACEHOLDER = /^(guest|child|kid|gast|kind|invité|enfant|invitado|ospite) #?\d$/i;

/** A size that is repeated on every row is the household's. Different sizes are added. */
function getStatedSize(entries: readonly Entry[]): number | null {
  const sizes = entries
    .map((entry) => entry.partySize ?? entry.adultAndChildCount ?? 0)
    .filter((size) => size > 0);
  return new Set(sizes).size > 1 ? sizes.reduce((sum, size) => sum + size) : (sizes[0] ?? null);
}

function findLabel(entries: readonly Entry[]): string | undefined {
  return entries
    .map((entry) => (getHouseholdKey(entry) === '' ? '' : entry.householdCell) || entry.label)
    .map((label) => normalizeLine(removeContactDetails(label)))
    .find((label) => hasLetter(label) && hasValidLabelLength(label));
}

/** A household whose rows name nobody, such as "The Webers, 4", is invited under its label. */
function deriveNamesFromLabel(entry: Entry): Entry {
  if (getHouseholdKey(entry) === '') return entry;
  const { names, unnamedGuests } = parseNameCell(entry.householdCell, 'list');
  return { ...entry, names, unnamedGuests };
}

function skipEntries(entries: readonly Entry[], reason: SkipReason): SkippedRow[] {
  return entries.map(({ rowNumber, names }) =>
    createSkippedRow(rowNumber, reason, names.join(', ')),
  );
}

function hasLongName({ names }: Entry): boolean {
  return names.some((name) => countCodePoints(name) > LIMITS.guestNameLength);
}

/** Combines the entries of one household, and reports each entry that it cannot use. */
export function createHousehold(group: readonly Entry[]): HouseholdResult {
  const isUnnamed = group.every(hasNoGuests);
  const allEntries = group.map((entry, index) =>
    isUnnamed && index === 0 ? deriveNamesFromLabel(entry) : entry,
  );
  const entries = allEntries.filter((entry) => !hasLongName(entry) && !hasNoGuests(entry));
  const allNames = entries.flatMap((entry) => entry.names);
  const names = allNames.filter((name, index) => index === 0 || !NUMBERED_PLACEHOLDER.test(name));
  const unnamedGuests = entries.flatMap((entry) => entry.unnamedGuests);
  const statedSize = getStatedSize(allEntries);
  // A stated size replaces the estimate for "and family".
  const countedGuests = unnamedGuests.filter(({ isExact }) => isExact || statedSize === null);
  const maxParty = Math.max(statedSize ?? 0, allNames.length + countUnnamedGuests(countedGuests));
  const isValid = names.length > 0 && maxParty <= LIMITS.maxParty;

  // A first row with only a label is used: it opens the household.
  const emptyEntries = allEntries.slice(isValid ? 1 : 0).filter(hasNoGuests);
  const skippedRows = [
    ...skipEntries(allEntries.filter(hasLongName), 'nameTooLong'),
    ...skipEntries(emptyEntries, 'noName'),
  ];
  if (!isValid) {
    const reason = names.length === 0 ? 'noHost' : 'partyTooLarge';
    return { household: null, skippedRows: [...skippedRows, ...skipEntries(entries, reason)] };
  }

  const hasInexactCount = unnamedGuests.some(({ isExact }) => !isExact) || names.some(isFamilyName);
  const household = {
    label: findLabel(allEntries) ?? createLabel(names),
    names,
    maxParty,
    isMaxPartyUncertain: statedSize === null && hasInexactCount,
    householdId: null,
  };
  return { household, skippedRows };
}

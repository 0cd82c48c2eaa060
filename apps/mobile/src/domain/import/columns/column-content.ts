import { LIMITS } from '@rsvp/contract';
import { isCategory } from '../categories';
import { removeContactDetails } from '../names/contact-details';
import { parseCountCell, parseFlag, parsePartySize } from '../names/counts';
import { haveSameSurname, isFamilyName, isSingleSurname, lacksSurname } from '../names/person-name';
import { splitNames } from '../names/split-names';
import { getRatio } from '../collections';
import { containsWords, getWords } from '../vocabulary';
import type { HeadingKind } from './classify-heading';
import type { ColumnRole } from './layout';

/** A column while its role is being decided. */
export interface Column {
  heading: string;
  /** Null if the heading is missing or unknown. */
  kind: HeadingKind | null;
  /** One cell for each sampled row. */
  cells: string[];
  /** The non-empty cells. */
  values: string[];
  role: ColumnRole;
}

const MAX_MEAN_HOUSEHOLD_SIZE = 8;
// "2027-01-12", "12.01.", "1/12" and "12-Jan"
const DATE = /^\d{1,4}[./-]\d{1,2}[./-]|^\d{1,2}(\/\d{1,2}$|-[a-z]{3}\b)/i;

export function findColumn(columns: readonly Column[], role: ColumnRole): Column | undefined {
  return columns.find((column) => column.role === role);
}

export function hasCounts({ values }: Column): boolean {
  const isCount = (value: string): boolean => {
    const count = /^\+?\d{1,2}\b/.test(value) ? parseCountCell(value) : parsePartySize(value);
    return count !== null && count <= LIMITS.maxParty && removeContactDetails(value) === value;
  };
  return getRatio(values, isCount) >= 0.5;
}

/** Row numbers increase by one. Household numbers also repeat. */
export function hasSerialNumbers({ values }: Column): boolean {
  const numbers = values.map((value) => parseInt(value, 10));
  const steps = numbers.slice(1).map((number, index) => number - (numbers[index] ?? 0));
  const isAscending = steps.every((step) => step === 0 || step === 1) && new Set(numbers).size > 2;
  return isAscending || getRatio(steps, (step) => step === 1) > 0.8;
}

export function hasFlags({ values }: Column): boolean {
  return getRatio(values, (value) => parseFlag(value) !== null) > 0.5;
}

function hasCategories({ values }: Column): boolean {
  return getRatio(values, isCategory) >= 0.5;
}

export function hasIds({ values }: Column): boolean {
  return getRatio(values, (value) => /^(?=.*\d)\S+$|^[A-Z]{1,2}$/.test(value)) > 0.5;
}

/** Returns true if the values are words, not numbers, contact details, flags or categories. */
export function hasFreeText(column: Column): boolean {
  const isText = (value: string): boolean => /^\P{N}*\p{L}/u.test(removeContactDetails(value));
  return getRatio(column.values, isText) > 0.5 && !hasFlags(column) && !hasCategories(column);
}

export function hasFullName(value: string): boolean {
  return splitNames(value, 'mixed').some(
    (name) => /^\P{Ll}.* \P{Ll}\S*$/u.test(name) && !lacksSurname(name) && !isSingleSurname(name),
  );
}

export function hasFullNames(column: Column): boolean {
  return hasFreeText(column) && getRatio(column.values, hasFullName) >= 0.5;
}

export function hasRepeats({ values }: Column): boolean {
  return new Set(values).size < values.length;
}

/** Returns true if `column` mostly includes `part`, as a full name includes its first name. */
export function includesColumn(column: Column, part: Column): boolean {
  const pairs = column.cells
    .map((cell, rowIndex) => [cell, part.cells[rowIndex] ?? ''] as const)
    .filter(([cell, partCell]) => cell !== '' && partCell !== '');
  return getRatio(pairs, ([cell, partCell]) => containsWords(cell, partCell)) > 0.5;
}

/** Returns false for a column such as "Party: Bride", "Invitation: Yes" or "Invitation: 1/12". */
export function canGroupHouseholds(column: Column): boolean {
  const meanSize = column.values.length / Math.max(1, new Set(column.values).size);
  const hasFamilyNames = getRatio(column.values, isFamilyName) > 0.5;
  const isCategorization = getRatio([...new Set(column.values)], isCategory) > 0.75 && meanSize > 2;
  const hasDates = getRatio(column.values, (value) => DATE.test(value)) > 0.5;
  if (hasFlags(column) || hasDates || isCategorization) return false;
  return hasFamilyNames || meanSize <= MAX_MEAN_HOUSEHOLD_SIZE;
}

/** Returns true if the people with the same value mostly share a surname, or are named in it. */
export function groupsRelatives(column: Column, names: readonly string[]): boolean {
  const isHousehold = (value: string): boolean => {
    const [name = '', ...otherNames] = names.filter((_, index) => column.cells[index] === value);
    const nameWords = getWords(name).filter((word) => word.length > 2);
    const isNamedInValue = getWords(value).some((word) =>
      nameWords.some((nameWord) => word.startsWith(nameWord)),
    );
    const sharesSurname = getRatio(otherNames, (other) => haveSameSurname(name, other)) >= 0.5;
    return isFamilyName(value) || isNamedInValue || sharesSurname;
  };
  if (!canGroupHouseholds(column) || hasCategories(column)) return false;
  return getRatio([...new Set(column.values)], isHousehold) >= 0.5;
}

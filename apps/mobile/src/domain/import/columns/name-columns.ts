import { isCategory } from '../categories';
import { normalizePhrase } from '../vocabulary';
import {
  findColumn,
  hasCounts,
  hasFlags,
  hasFreeText,
  hasFullNames,
  hasRepeats,
  includesColumn,
  type Column,
} from './column-content';
import type { ColumnRole } from './layout';

/** The first pair of name columns is the guest's. Later pairs belong to companions. */
function assignNamePairs(columns: readonly Column[]): void {
  const firstNameColumns = columns.filter(({ kind }) => kind === 'firstName');
  const lastNameColumns = columns.filter(({ kind }) => kind === 'lastName');
  const hasSeveralPeople =
    firstNameColumns.length > 1 || columns.filter(({ kind }) => kind === 'name').length > 1;

  firstNameColumns.forEach((column, index) => {
    column.role = index === 0 ? 'firstName' : 'companion';
  });
  lastNameColumns.forEach((column, index) => {
    column.role = index > 0 && hasSeveralPeople ? 'companionLastName' : 'lastName';
  });
}

/** "Name" is a last name beside "Vorname", and "Nombre" is a first name beside "Apellidos". */
function getPrimaryNameRole(column: Column, columns: readonly Column[]): ColumnRole | null {
  const firstName = findColumn(columns, 'firstName');
  const lastName = findColumn(columns, 'lastName');
  if (findColumn(columns, 'name') || (firstName && lastName) || hasFlags(column)) return null;

  const namePart = firstName ?? lastName;
  if (namePart === undefined) return 'name';
  if (includesColumn(column, namePart)) {
    namePart.role = 'ignored';
    return 'name';
  }
  if (firstName === undefined) return 'firstName';
  return column.kind === 'name' ? 'lastName' : null;
}

function getSecondaryNameRole(column: Column, columns: readonly Column[]): ColumnRole {
  const name = findColumn(columns, 'name') ?? findColumn(columns, 'firstName');
  if (name === undefined || includesColumn(column, name)) return 'ignored';
  if (name.role === 'name' && normalizePhrase(name.heading) === normalizePhrase(column.heading)) {
    return 'name';
  }
  if (isLastNameHeading(column, columns)) return 'companionLastName';
  // "Display name" is the same person. "Name 2" and "Guest's name" are another.
  if (column.kind === 'name' && !/\d|guest|gast/i.test(column.heading)) return 'ignored';
  // In French, Spanish and Italian, "Invité: oui" says that the person is invited.
  return hasFlags(column) && /^invit/i.test(column.heading) ? 'ignored' : 'companion';
}

/** Returns true for "Nom 2" or "Nom du conjoint" beside "Prénom 2" or "Prénom du conjoint". */
function isLastNameHeading({ heading }: Column, columns: readonly Column[]): boolean {
  const phrase = normalizePhrase(heading);
  const firstNamePhrase = phrase
    .replace(/\bnom\b/, 'prenom')
    .replace(/\bname\b/, 'vorname')
    .replace(/\bnaam\b/, 'voornaam');
  if (firstNamePhrase === phrase) return false;
  return columns.some((other) => normalizePhrase(other.heading) === firstNamePhrase);
}

function isNameColumnCandidate(column: Column): boolean {
  switch (column.kind) {
    case 'name':
    case 'guest':
    case 'guests':
      return column.values.length > 0 && !hasCounts(column);
    case 'adultCount':
      return hasFreeText(column) && !hasRepeats(column);
    case 'partySize':
      return hasFullNames(column);
    default:
      return false;
  }
}

/** Assigns the roles of the columns whose headings announce names. */
export function assignNameColumns(columns: readonly Column[]): void {
  // "Bride's side" and "Groom's side" above two lists
  const filledColumns = columns.filter(hasFreeText);
  if (filledColumns.length > 1 && filledColumns.every(hasCategoryHeading)) {
    for (const column of filledColumns) column.role = 'name';
    return;
  }

  assignNamePairs(columns);
  for (const column of columns) {
    if (isNameColumnCandidate(column)) {
      column.role = getPrimaryNameRole(column, columns) ?? getSecondaryNameRole(column, columns);
    } else if (column.kind === 'surnamePrefix') {
      column.role = 'surnamePrefix';
    } else if (column.role !== 'ignored' && isLastNameHeading(column, columns)) {
      column.role = 'companionLastName';
    }
  }
}

function hasCategoryHeading(column: Column): boolean {
  return isCategory(column.heading) && (column.kind === null || column.kind === 'group');
}

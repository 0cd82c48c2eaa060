import { joinNameParts } from '../names/person-name';
import {
  canGroupHouseholds,
  findColumn,
  groupsRelatives,
  hasCounts,
  hasFreeText,
  hasIds,
  hasRepeats,
  hasSerialNumbers,
  type Column,
} from './column-content';

function getNames(columns: readonly Column[]): string[] {
  const name = findColumn(columns, 'name') ?? findColumn(columns, 'firstName');
  const lastName = findColumn(columns, 'lastName');
  return name?.cells.map((cell, index) => joinNameParts(cell, lastName?.cells[index] ?? '')) ?? [];
}

const PARTY_HEADING = /^party$/i;
const INVITATION_HEADING = /^(invit|einladung|faire.part|uitnodiging|partecipazione)\S*$/i;
/** Columns are tried in this order, from the clearest heading to none. */
const HOUSEHOLD_KINDS = ['householdId', 'household', 'group', 'id', 'number', null] as const;

/** Returns true for "Party: 2, 1, 2, 4", where the numbers are sizes and not identifiers. */
function hasPartySizes(column: Column, names: readonly string[]): boolean {
  if (!PARTY_HEADING.test(column.heading) || !hasCounts(column)) return false;
  // Identifiers are introduced in ascending order, even if their rows are not adjacent.
  const numbers = [...new Set(column.values)].map(Number);
  const isAscending = numbers.every((number, index) => number === index + 1);
  const isIdSequence = isAscending && numbers.length >= Math.max(3, column.values.length / 3);
  return !isIdSequence && numbers.length <= 8 && !groupsRelatives(column, names);
}

/** Returns true for many small groups under "Family" or "Group name", or labelled only once. */
function hasSmallGroups(column: Column): boolean {
  const groupCount = new Set(column.values).size;
  const isOnFirstRows = !hasRepeats(column) && column.cells[0] !== '' && column.cells.includes('');
  if (!isOnFirstRows && !/fami|name|nom|naam/i.test(column.heading)) return false;
  return hasFreeText(column) && groupCount >= Math.max(3, column.cells.length / 4);
}

function isHouseholdColumn(column: Column, names: readonly string[]): boolean {
  if (column.role !== 'ignored' || column.values.length === 0) return false;
  switch (column.kind) {
    case 'householdId':
      return true;
    case 'household': {
      // "Invitation" also heads a status, such as "Sent" or "Posted".
      const hasFewValues = hasRepeats(column) && new Set(column.values).size <= 3;
      const canBeStatus =
        INVITATION_HEADING.test(column.heading) && hasFewValues && !hasIds(column);
      return canBeStatus ? groupsRelatives(column, names) : canGroupHouseholds(column);
    }
    case 'group':
      if (hasIds(column)) return canGroupHouseholds(column);
      return hasSmallGroups(column) || groupsRelatives(column, names);
    case 'id':
      return hasRepeats(column) && canGroupHouseholds(column);
    default: {
      const isUnknown = column.kind === null && column.heading !== '';
      const canBeCount = hasCounts(column) && !hasSerialNumbers(column);
      return !isUnknown && !canBeCount && hasRepeats(column) && groupsRelatives(column, names);
    }
  }
}

/** Assigns at most one `household` and one `householdId` column. */
export function assignHouseholdColumns(columns: readonly Column[]): void {
  const names = getNames(columns);
  const candidates = HOUSEHOLD_KINDS.flatMap((kind) =>
    columns.filter((column) => column.kind === kind),
  );
  for (const column of candidates) {
    if (hasPartySizes(column, names)) {
      column.kind = 'partySize';
    } else if (isHouseholdColumn(column, names)) {
      const isCode = column.kind === 'householdId' && !column.values.join('').includes(' ');
      const role = isCode || hasIds(column) ? 'householdId' : 'household';
      // An identifier overrides a label, so only an explicit one is accepted beside a label.
      const isOverride = role === 'householdId' && findColumn(columns, 'household') !== undefined;
      if (isOverride && column.kind !== 'household') continue;
      if (findColumn(columns, role) === undefined) column.role = role;
    }
  }
}

/** Where no column announces names, one such as "Name on envelope" or "Family" holds them. */
export function assignAddresseeColumn(columns: readonly Column[]): void {
  const candidates = columns.filter(hasFreeText);
  const column =
    candidates.find(({ kind }) => kind === 'household') ??
    candidates.find(({ kind }) => kind === 'group');
  if (column !== undefined) column.role = 'name';
}

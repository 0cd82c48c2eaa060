import { SAMPLE_ROW_COUNT, type ColumnRole } from '../columns/layout';
import { detectCommaStyle } from '../names/comma-style';
import { parseCountCell, type UnnamedGuests } from '../names/counts';
import {
  parseCompanionCells,
  parseNameCell,
  parseNameCellPair,
  type People,
} from '../names/parse-people';
import { joinNameParts } from '../names/person-name';
import type { CommaStyle } from '../names/split-names';
import { getCell, type SheetRow } from '../sheets/sheet';

/** What one row says, before rows are grouped into households. */
export interface Entry extends People {
  rowNumber: number;
  /** The household column's text, as written. */
  householdCell: string;
  householdId: string;
  /** True if the household cell is merged with the one above. */
  isMergedWithAbove: boolean;
  /** Adults plus children, where the list counts them in separate columns. */
  adultAndChildCount: number | null;
}

interface CompanionColumn {
  columnIndex: number;
  /** -1 if the companion has no last name column. */
  lastNameIndex: number;
  isChildren: boolean;
}

function findIndexes(roles: readonly ColumnRole[], ...matchingRoles: ColumnRole[]): number[] {
  return roles.flatMap((role, columnIndex) => (matchingRoles.includes(role) ? columnIndex : []));
}

function findCompanionColumns(roles: readonly ColumnRole[]): CompanionColumn[] {
  const companions = findIndexes(roles, 'companion', 'children').map((columnIndex) => ({
    columnIndex,
    lastNameIndex: -1,
    isChildren: roles[columnIndex] === 'children',
  }));
  for (const lastNameIndex of findIndexes(roles, 'companionLastName')) {
    const getDistance = ({ columnIndex }: CompanionColumn): number =>
      Math.abs(columnIndex - lastNameIndex);
    const [nearest] = companions
      .filter((companion) => companion.lastNameIndex === -1)
      .sort((left, right) => getDistance(left) - getDistance(right));
    if (nearest !== undefined) nearest.lastNameIndex = lastNameIndex;
  }
  return companions;
}

export function countUnnamedGuests(unnamedGuests: readonly UnnamedGuests[]): number {
  return unnamedGuests.reduce((sum, { count }) => sum + count, 0);
}

function countPeople(groups: readonly People[]): number {
  return groups.reduce(
    (sum, { names, unnamedGuests }) => sum + names.length + countUnnamedGuests(unnamedGuests),
    0,
  );
}

function createEntryReader(
  roles: readonly ColumnRole[],
  commaStyle: CommaStyle,
): (row: SheetRow) => Entry {
  const companionColumns = findCompanionColumns(roles);
  const surnameIndexes = [
    ...findIndexes(roles, 'surnamePrefix'),
    ...findIndexes(roles, 'lastName'),
  ];
  const householdIndexes = findIndexes(roles, 'household', 'householdId');

  return (row) => {
    const getText = (role: ColumnRole): string => getCell(row, roles.indexOf(role));
    const surname = joinNameParts(...surnameIndexes.map((index) => getCell(row, index)));
    const guests =
      getText('name') === ''
        ? parseNameCellPair(getText('firstName'), surname)
        : parseNameCell(getText('name'), commaStyle);
    const companions = companionColumns.map(({ columnIndex, lastNameIndex, isChildren }) => {
      const style = commaStyle === 'surnameFirst' && !isChildren ? commaStyle : 'list';
      const people = parseCompanionCells(
        getCell(row, columnIndex),
        getCell(row, lastNameIndex),
        style,
      );
      return { ...people, isChildren };
    });
    const groups = [guests, ...companions];
    const childCount = countPeople(companions.filter(({ isChildren }) => isChildren));
    const adultCount = parseCountCell(getText('adultCount'));

    // "Plus-one: yes" and "Plus-one's name: Ben" are the same person.
    const allowedCount = countPeople([parseCompanionCells(getText('plusOneCount'), '', 'list')]);
    const remainingCount = allowedCount - (countPeople(companions) - childCount);
    const remainingPlusOnes = remainingCount > 0 ? [{ count: remainingCount, isExact: true }] : [];

    return {
      rowNumber: row.rowNumber,
      householdCell: getText('household'),
      householdId: getText('householdId'),
      isMergedWithAbove: householdIndexes.some((index) => row.mergedColumnIndexes.includes(index)),
      label: guests.label,
      names: groups.flatMap(({ names }) => names),
      unnamedGuests: [
        ...groups.flatMap(({ unnamedGuests }) => unnamedGuests),
        ...remainingPlusOnes,
      ],
      partySize: parseCountCell(getText('partySize')) ?? guests.partySize,
      adultAndChildCount: adultCount === null ? null : adultCount + childCount,
    };
  };
}

/** Gives each row the last name of a cell that is merged across several rows. */
function fillMergedSurnames(rows: readonly SheetRow[], columnIndex: number): SheetRow[] {
  let surname = '';
  return rows.map((row) => {
    if (row.mergedColumnIndexes.includes(columnIndex)) {
      return {
        ...row,
        cells: row.cells.map((cell, index) => (index === columnIndex ? surname : cell)),
      };
    }
    surname = getCell(row, columnIndex);
    return row;
  });
}

/** Returns the roles of each side-by-side list, with the other lists' columns ignored. */
function splitIntoLists(roles: readonly ColumnRole[]): ColumnRole[][] {
  const startIndexes = [0, ...findIndexes(roles, 'name').slice(1)];
  return startIndexes.map((startIndex, listIndex) => {
    const endIndex = startIndexes[listIndex + 1] ?? roles.length;
    return roles.map((role, index) => (index >= startIndex && index < endIndex ? role : 'ignored'));
  });
}

export function mentionsNobody({ names, unnamedGuests }: Entry): boolean {
  return names.length === 0 && unnamedGuests.length === 0;
}

function readList(rows: readonly SheetRow[], roles: readonly ColumnRole[]): Entry[] {
  const namedRows = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter((row) => getCell(row, roles.indexOf('name')) !== '');
  const getCells = (role: ColumnRole): string[] =>
    namedRows.map((row) => getCell(row, roles.indexOf(role)));
  const readEntry = createEntryReader(
    roles,
    detectCommaStyle(getCells('name'), getCells('household')),
  );
  return fillMergedSurnames(rows, roles.indexOf('lastName')).map(readEntry);
}

/** Returns an entry for each row, or for each list that the row has a guest of. */
export function readEntries(rows: readonly SheetRow[], roles: readonly ColumnRole[]): Entry[] {
  const [firstList = [], ...otherLists] = splitIntoLists(roles).map((listRoles) =>
    readList(rows, listRoles),
  );
  const otherEntries = otherLists.flat().filter((entry) => !mentionsNobody(entry));
  const usedRowNumbers = new Set(otherEntries.map(({ rowNumber }) => rowNumber));
  const firstEntries = firstList.filter(
    (entry) => !mentionsNobody(entry) || !usedRowNumbers.has(entry.rowNumber),
  );
  return [...firstEntries, ...otherEntries];
}

import { findCompanionColumns, findIndexes, splitIntoLists } from '../columns/column-groups';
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
  isMergedWithPreviousRow: boolean;
  /** Adults plus children, where the list counts them in separate columns. */
  adultAndChildCount: number | null;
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
  headerRow: SheetRow | undefined,
  commaStyle: CommaStyle,
): (row: SheetRow) => Entry {
  const companionColumns = findCompanionColumns(roles, headerRow);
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
      isMergedWithPreviousRow: householdIndexes.some((index) =>
        row.mergedColumnIndexes.includes(index),
      ),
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

export function hasNoGuests({ names, unnamedGuests }: Entry): boolean {
  return names.length === 0 && unnamedGuests.length === 0;
}

function readList(
  rows: readonly SheetRow[],
  roles: readonly ColumnRole[],
  headerRow: SheetRow | undefined,
): Entry[] {
  const namedRows = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter((row) => getCell(row, roles.indexOf('name')) !== '');
  const getCells = (role: ColumnRole): string[] =>
    namedRows.map((row) => getCell(row, roles.indexOf(role)));
  const readEntry = createEntryReader(
    roles,
    headerRow,
    detectCommaStyle(getCells('name'), getCells('household')),
  );
  return fillMergedSurnames(rows, roles.indexOf('lastName')).map(readEntry);
}

/** Returns an entry for each row, or for each list that the row has a guest of. */
export function readEntries(
  rows: readonly SheetRow[],
  roles: readonly ColumnRole[],
  headerRow: SheetRow | undefined,
): Entry[] {
  const [firstList = [], ...otherLists] = splitIntoLists(roles).map((listRoles) =>
    readList(rows, listRoles, headerRow),
  );
  const otherEntries = otherLists.flat().filter((entry) => !hasNoGuests(entry));
  const usedRowNumbers = new Set(otherEntries.map(({ rowNumber }) => rowNumber));
  const firstEntries = firstList.filter(
    (entry) => !hasNoGuests(entry) || !usedRowNumbers.has(entry.rowNumber),
  );
  return [...firstEntries, ...otherEntries];
}

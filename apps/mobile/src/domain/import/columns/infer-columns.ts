import { haveSameSurname, isFamilyName, isSingleSurname } from '../names/person-name';
import { getRatio } from '../collections';
import {
  groupsRelatives,
  hasCounts,
  hasFreeText,
  hasFullNames,
  hasIds,
  hasRepeats,
  hasSerialNumbers,
  type Column,
} from './column-content';
import type { ColumnRole } from './layout';

function isMostlyFilled({ values, cells }: Column): boolean {
  return values.length > cells.length / 2;
}

function hasSurnames(column: Column): boolean {
  const isSurname = (value: string): boolean =>
    isSingleSurname(value) || /^\p{Lu}\S+ \p{Lu}\S+$/u.test(value);
  return isMostlyFilled(column) && getRatio(column.values, isSurname) > 0.5;
}

function isLabelColumn(column: Column, nextColumn: Column | undefined): boolean {
  if (nextColumn === undefined || !isMostlyFilled(nextColumn)) return false;
  if (getRatio(column.values, isFamilyName) >= 0.5) return true;
  return (
    hasFullNames(nextColumn) && hasRepeats(column) && groupsRelatives(column, nextColumn.cells)
  );
}

/** Partners share a surname or are missing in some rows, unlike towns such as "New York". */
function getSecondRole(column: Column, nameColumn: Column): ColumnRole {
  if (getRatio(column.values, isFamilyName) >= 0.5) return 'household';
  const hasPartners = column.cells.some((cell, index) =>
    haveSameSurname(cell, nameColumn.cells[index] ?? ''),
  );
  return hasPartners || column.values.length <= column.cells.length * 0.75
    ? 'companion'
    : 'ignored';
}

/** Assigns name roles by content, to columns without a known heading. */
export function inferNameColumns(columns: readonly Column[]): void {
  const candidates = columns.filter((column) => column.kind === null && hasFreeText(column));
  const textColumns = candidates.every(hasIds)
    ? candidates
    : candidates.filter((column) => !hasIds(column));
  if (textColumns[0] && isLabelColumn(textColumns[0], textColumns[1])) {
    textColumns[0].role = 'household';
    textColumns.shift();
  }

  const [first, second] = textColumns;
  if (first === undefined) return;
  if (second && !hasFullNames(first) && hasSurnames(second)) {
    first.role = 'firstName';
    second.role = 'lastName';
  } else if (first.heading === '' || hasFullNames(first)) {
    // Single words under an unknown heading are more likely a budget than guests.
    first.role = 'name';
    if (second?.heading === '' && hasFullNames(second) && !hasRepeats(second)) {
      second.role = getSecondRole(second, first);
    }
  }
}

/** Assigns count roles by content, to the columns of a sheet that has no known heading. */
export function inferCountColumns(columns: readonly Column[]): void {
  const countColumns = columns.filter(
    (column, index) =>
      column.role === 'ignored' &&
      hasCounts(column) &&
      // Counts can happen to read 1, 2, 3, but row numbers come first.
      !(hasSerialNumbers(column) && (index === 0 || column.values.length > 4)),
  );
  const [column] = countColumns;
  if (column === undefined) return;
  const isPlusOneCount = column.values.some((value) => /^(\+|0$)/.test(value));
  column.role = isPlusOneCount ? 'companion' : 'partySize';
}

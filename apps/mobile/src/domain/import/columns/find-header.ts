import { isCategory } from '../categories';
import { getRatio } from '../collections';
import { getColumnValues, getFilledCells, type SheetRow } from '../sheets/sheet';
import { classifyHeading } from './classify-heading';

export const HEADER_SEARCH_ROW_COUNT = 30;

export interface Header {
  index: number;
  /** The number of known headings in the row. */
  score: number;
}

function isNumberOrEmail(cell: string): boolean {
  return /^[+(]?\d[\d .,()/-]*$|\S@\S/.test(cell) && cell !== '+1';
}

/** A value such as "Family" or "Guest" is a known word too, but it recurs in its column. */
function scoreRow(row: SheetRow, rows: readonly SheetRow[]): number {
  const filledCells = getFilledCells(row);
  const otherRows = rows.filter((other) => other.cells.join() !== row.cells.join());
  const kinds = row.cells.flatMap((cell, columnIndex) => {
    const kind = classifyHeading(cell);
    return kind === null || getColumnValues(otherRows, columnIndex).includes(cell) ? [] : kind;
  });
  const hasNameHeading = kinds.some((kind) => ['name', 'firstName', 'lastName'].includes(kind));
  if (hasNameHeading) return kinds.length;
  if (filledCells.some(isNumberOrEmail) || kinds.length < filledCells.length / 2) return 0;
  // A lone "Family" or "Kids" below the first row is a section heading.
  const isFirstWideRow =
    rows.find((other) => getFilledCells(other).length >= filledCells.length) === row;
  return kinds.length > 1 || (isFirstWideRow && !isCategory(filledCells.join(' ')))
    ? kinds.length
    : 0;
}

/** Recognises a header in unknown words: text above numbers or emails, or a row of categories. */
function findUnknownHeader(rows: readonly SheetRow[]): Header | null {
  const index = rows.findIndex((row) => getFilledCells(row).length > 1);
  const row = rows[index];
  if (row === undefined || row.cells.some((cell) => /\d|@/.test(cell))) return null;

  const isAboveNumbers = row.cells.some((cell, columnIndex) => {
    const values = getColumnValues(rows.slice(index + 1), columnIndex);
    return (
      /\p{L}{4}|\p{Lo}/u.test(cell) && values.length > 1 && getRatio(values, isNumberOrEmail) > 0.9
    );
  });
  return isAboveNumbers || getFilledCells(row).every(isCategory) ? { index, score: 0 } : null;
}

/** Returns the first of the rows with the most known headings, or null if there is no header. */
export function findHeader(sheetRows: readonly SheetRow[]): Header | null {
  const rows = sheetRows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const scores = rows.map((row) => scoreRow(row, rows));
  const score = Math.max(0, ...scores);
  return score > 0 ? { index: scores.indexOf(score), score } : findUnknownHeader(rows);
}

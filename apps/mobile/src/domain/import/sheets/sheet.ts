import { normalizeText } from '@rsvp/contract';
import { IMPORT_LIMITS, type ImportError } from '../import-error';

export interface SheetRow {
  /** As a spreadsheet app shows it: starts at 1 and counts empty rows. */
  rowNumber: number;
  /** Trimmed, with single spaces and without invisible characters. */
  cells: string[];
  rawCells: readonly string[];
  /** The columns in which this row's cell is merged with the one above, and therefore empty. */
  mergedColumnIndexes: number[];
}

export interface Sheet {
  /** Empty for a CSV file or pasted text. */
  name: string;
  /** Non-empty rows only. */
  rows: SheetRow[];
}

export type SheetsResult = { kind: 'sheets'; sheets: Sheet[] } | ImportError;

// Zero-width spaces, soft hyphens and direction marks, which copying from chats and pages adds.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

function normalizeCell(text: string): string {
  if (text === '') return text;
  return normalizeText(text.slice(0, IMPORT_LIMITS.cellLength).replace(INVISIBLE_CHARACTERS, ''))
    .replace(/[^\S\n]+/g, ' ')
    .replaceAll('&amp;', '&')
    .normalize('NFC');
}

export function createRows(grid: readonly (readonly string[])[]): SheetRow[] {
  return grid.flatMap((rawCells, rowIndex) => {
    const cells = rawCells.slice(0, IMPORT_LIMITS.columnCount).map(normalizeCell);
    if (cells.every((cell) => cell === '')) return [];
    return { rowNumber: rowIndex + 1, cells, rawCells, mergedColumnIndexes: [] };
  });
}

export function getCell(row: SheetRow | undefined, columnIndex: number): string {
  return row?.cells[columnIndex] ?? '';
}

export function getFilledCells(row: SheetRow): string[] {
  return row.cells.filter((cell) => cell !== '');
}

export function getColumnValues(rows: readonly SheetRow[], columnIndex: number): string[] {
  return rows.map((row) => getCell(row, columnIndex)).filter((cell) => cell !== '');
}

export function getColumnCount(rows: readonly SheetRow[]): number {
  return rows.reduce((columnCount, row) => Math.max(columnCount, row.cells.length), 0);
}

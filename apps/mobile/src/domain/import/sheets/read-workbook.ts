import { unzipSync, type UnzipFileInfo } from 'fflate';
import {
  rangeRef,
  readXlsx,
  XLSX_MAX_ROWS_PER_SHEET,
  type CellValue,
  type Sheet as Worksheet,
} from 'hucre/xlsx';
import { IMPORT_LIMITS, type ImportError } from '../import-error';
import { createRows, type Sheet, type SheetsResult } from './sheet';

const EMPTY_DEFLATE_STREAM_BYTES = 8;
// hucre refuses a sheet that spans 20 million cells, with the error class of a damaged file.
const GRID_LIMIT_MESSAGE = /spans \d+ rows/;

function listArchiveEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(bytes, {
    filter: (entry) => {
      entries.push(entry);
      return false;
    },
  });
  return entries;
}

function validateArchive(bytes: Uint8Array): ImportError | null {
  const entries = listArchiveEntries(bytes);
  const expandedBytes = entries.reduce((sum, entry) => sum + entry.originalSize, 0);
  if (expandedBytes > IMPORT_LIMITS.expandedWorkbookBytes) return { kind: 'workbookTooLarge' };
  if (!entries.some(({ name }) => /workbook\w*\.xml$/.test(name)))
    return { kind: 'unsupportedFile' };

  // hucre stops inflating an entry at its declared size, unless that size is 0.
  const hasUndeclaredSize = entries.some(
    ({ originalSize, size }) => originalSize === 0 && size > EMPTY_DEFLATE_STREAM_BYTES,
  );
  return hasUndeclaredSize ? { kind: 'damagedWorkbook' } : null;
}

function formatCell(value: CellValue): string {
  return value instanceof Date ? (value.toJSON() ?? '').slice(0, 10) : String(value ?? '');
}

function createSheet({ name, rows: grid, merges = [] }: Worksheet): Sheet {
  const rows = createRows(grid.map((cells) => cells.map(formatCell)));
  const rowsByIndex = new Map(rows.map((row) => [row.rowNumber - 1, row]));
  for (const { startRow, endRow, startCol } of merges) {
    for (let rowIndex = startRow + 1; rowIndex <= Math.min(endRow, grid.length); rowIndex += 1) {
      rowsByIndex.get(rowIndex)?.mergedColumnIndexes.push(startCol);
    }
  }
  return { name, rows };
}

/** Returns the visible sheets of an XLSX workbook. A formula gives its last calculated value. */
export async function readWorkbook(bytes: Uint8Array): Promise<SheetsResult> {
  let worksheets: Worksheet[];
  try {
    const error = validateArchive(bytes);
    if (error !== null) return error;
    const workbook = await readXlsx(bytes, {
      sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
      range: rangeRef(0, 0, XLSX_MAX_ROWS_PER_SHEET - 1, IMPORT_LIMITS.columnCount - 1),
    });
    worksheets = workbook.sheets;
  } catch (error) {
    return { kind: GRID_LIMIT_MESSAGE.test(String(error)) ? 'tooManyRows' : 'damagedWorkbook' };
  }
  return { kind: 'sheets', sheets: worksheets.map(createSheet) };
}

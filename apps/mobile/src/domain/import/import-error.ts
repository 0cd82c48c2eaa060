import { formatNumber } from '../text-format';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 5 * MEGABYTE,
  expandedWorkbookBytes: 25 * MEGABYTE,
  /** Non-empty rows below the header. */
  rowCount: 10_000,
  columnCount: 256,
  cellLength: 2000,
} as const;

export type ImportError =
  | { kind: 'fileTooLarge' }
  | { kind: 'workbookTooLarge' }
  | { kind: 'tooManyRows' }
  | { kind: 'damagedWorkbook' }
  | { kind: 'protectedOrLegacyWorkbook' }
  | { kind: 'unsupportedFile' }
  | { kind: 'unreadableFile' }
  | { kind: 'unclosedQuote'; rowNumber: number }
  | { kind: 'empty' }
  | { kind: 'noGuests' };

export function getImportErrorMessage(error: ImportError): string {
  switch (error.kind) {
    case 'fileTooLarge':
      return `This list is larger than ${IMPORT_LIMITS.fileBytes / MEGABYTE} MB. Save only your guests as a CSV file and try again.`;
    case 'workbookTooLarge':
      return `This workbook expands to more than ${IMPORT_LIMITS.expandedWorkbookBytes / MEGABYTE} MB. Save only the sheet with your guests as a CSV file and try again.`;
    case 'tooManyRows':
      return `This list has more than ${formatNumber(IMPORT_LIMITS.rowCount)} rows. Remove the rows you don’t need and try again.`;
    case 'damagedWorkbook':
      return 'This workbook is damaged. Open it in your spreadsheet app, save a new copy and try again.';
    case 'protectedOrLegacyWorkbook':
      return 'This file has a password, or an old format such as XLS, which isn’t supported. Save it as XLSX or CSV without a password and try again.';
    case 'unsupportedFile':
      return 'This type of file isn’t supported. Save your list as XLSX or CSV (UTF-8), or copy the names and paste them.';
    case 'unreadableFile':
      return 'This file couldn’t be opened. If it’s in cloud storage, download it first and try again.';
    case 'unclosedQuote':
      return `Row ${formatNumber(error.rowNumber)} has a quotation mark (") that is never closed. Remove it or add the closing one and try again.`;
    case 'empty':
      return 'This list is empty. Choose one that has your guests’ names in it.';
    case 'noGuests':
      return 'No guests’ names were found in this list. Check which column has the names.';
  }
}

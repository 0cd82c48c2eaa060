import type { PickedFile } from '../../services/file-picker';
import { findHeader } from './columns/find-header';
import { getDataRows, type Layout } from './columns/layout';
import { detectLayout } from './columns/map-columns';
import { IMPORT_LIMITS, type ImportError } from './import-error';
import { parseText } from './sheets/parse-text';
import { readSheets } from './sheets/read-sheets';
import type { Sheet, SheetsResult } from './sheets/sheet';

export interface GuestList {
  kind: 'guestList';
  /** Every sheet that is not empty. */
  sheets: Sheet[];
  /** The sheet to import. */
  sheet: Sheet;
  layout: Layout;
}

const GUEST_SHEET_NAME = /guest|gäste|gasten|genodigden|invit(ee|é|ado|ati\b)|ospiti/i;

/** A sheet scores for its name, its known headings and its guest columns. Length breaks ties. */
function scoreSheet(sheet: Sheet, { roles }: Layout): number {
  const roleCount = new Set(roles.filter((role) => role !== 'ignored')).size;
  if (roleCount === 0) return 0;
  const hasGuestSheetName = GUEST_SHEET_NAME.test(sheet.name);
  const hasKnownHeadings = (findHeader(sheet.rows)?.score ?? 0) > 0;
  return (
    (hasGuestSheetName ? 4 : 0) +
    (hasKnownHeadings ? 2 : 0) +
    Math.min(roleCount, 3) +
    Math.log10(sheet.rows.length)
  );
}

function createGuestList(result: SheetsResult): GuestList | ImportError {
  if (result.kind !== 'sheets') return result;
  const sheets = result.sheets.filter(({ rows }) => rows.length > 0);
  const candidates = sheets.map((sheet) => {
    const layout = detectLayout(sheet);
    return { sheet, layout, score: scoreSheet(sheet, layout) };
  });
  const hasTooManyRows = candidates.some(
    ({ sheet, layout }) => getDataRows(sheet, layout.headerIndex).length > IMPORT_LIMITS.rowCount,
  );
  if (hasTooManyRows) return { kind: 'tooManyRows' };

  const [best] = candidates.sort((left, right) => right.score - left.score);
  if (best === undefined) return { kind: 'empty' };
  return { kind: 'guestList', sheets, sheet: best.sheet, layout: best.layout };
}

export function readPastedList(text: string): GuestList | ImportError {
  if (text.length > IMPORT_LIMITS.fileBytes) return { kind: 'fileTooLarge' };
  return createGuestList(parseText(text));
}

/** Reads an XLSX or text file. Text follows the same rules as a paste. */
export async function readGuestListFile(file: PickedFile): Promise<GuestList | ImportError> {
  if (file.byteCount > IMPORT_LIMITS.fileBytes) return { kind: 'fileTooLarge' };
  const bytes = await file.readBytes().catch(() => null);
  if (bytes === null) return { kind: 'unreadableFile' };
  return createGuestList(await readSheets(file.fileName, bytes));
}

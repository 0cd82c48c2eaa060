import { getHeaderRow, type Layout } from './columns/layout';
import { createHousehold } from './households/create-household';
import { detectEmptyHouseholdRule, groupEntries } from './households/group-entries';
import type { ImportPreview } from './households/import-preview';
import { countTitleRows, getNonGuestReason } from './households/non-guest-rows';
import { readExportedRows } from './households/own-spreadsheet';
import { readEntries } from './households/read-entries';
import { createSkippedRow, type SkippedRow, type SkipReason } from './households/skipped-row';
import { getFilledCells, type Sheet, type SheetRow } from './sheets/sheet';

function skipRow(row: SheetRow, reason: SkipReason): SkippedRow {
  return createSkippedRow(row.rowNumber, reason, getFilledCells(row)[0]);
}

/** Every non-empty row except the header ends up in a household or in `skippedRows`. */
export function createPreview(sheet: Sheet, layout: Layout): ImportPreview {
  const headerRow = getHeaderRow(sheet, layout.headerIndex);
  const titleRows = sheet.rows.slice(0, layout.headerIndex ?? countTitleRows(sheet.rows));
  const nonGuestRows = titleRows.map((row) => skipRow(row, headerRow ? 'aboveHeader' : 'heading'));
  const guestRows: SheetRow[] = [];
  for (const row of sheet.rows.slice(titleRows.length + (headerRow ? 1 : 0))) {
    const reason = getNonGuestReason(sheet, row, headerRow);
    if (reason === null) guestRows.push(row);
    else nonGuestRows.push(skipRow(row, reason));
  }

  const exportedRows = readExportedRows(guestRows, headerRow);
  const entries = readEntries(exportedRows.otherRows, layout.roles, headerRow);
  const detectedRule = detectEmptyHouseholdRule(entries);
  const emptyHouseholdRule = detectedRule && (layout.emptyHouseholdRule ?? detectedRule);
  const results = [
    ...exportedRows.results,
    ...groupEntries(entries, emptyHouseholdRule).map(createHousehold),
  ];

  const skippedRows = [...nonGuestRows, ...results.flatMap((result) => result.skippedRows)];
  return {
    households: results.flatMap(({ household }) => household ?? []),
    skippedRows: skippedRows.sort((left, right) => left.rowNumber - right.rowNumber),
    emptyHouseholdRule,
  };
}

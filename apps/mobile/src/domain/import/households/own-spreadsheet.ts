import { guestSchema, householdDetailsSchema, idSchema, LIMITS } from '@rsvp/contract';
import { SPREADSHEET_COLUMNS } from '../../spreadsheet/spreadsheet-columns';
import { groupBy } from '../collections';
import { parseFlag } from '../names/counts';
import type { SheetRow } from '../sheets/sheet';
import type { HouseholdResult } from './create-household';
import { createSkippedRow } from './skipped-row';

export interface ExportedRows {
  results: HouseholdResult[];
  /** The rows that the app did not write, or that were edited beyond its limits. */
  otherRows: SheetRow[];
}

const REQUIRED_COLUMNS = ['label', 'name', 'plusOne', 'maxParty', 'householdId'] as const;

const exportedHouseholdSchema = householdDetailsSchema.omit({ guests: true }).extend({
  names: guestSchema.shape.name.array().min(1).max(LIMITS.guestCount),
  householdId: idSchema,
});

export function isOwnSpreadsheet(headerRow: SheetRow | undefined): headerRow is SheetRow {
  return REQUIRED_COLUMNS.every((key) =>
    headerRow?.cells.includes(SPREADSHEET_COLUMNS[key].header),
  );
}

/** Reads the households that `createSpreadsheet` wrote, with labels and names exactly as written. */
export function readExportedRows(rows: SheetRow[], headerRow: SheetRow | undefined): ExportedRows {
  if (!isOwnSpreadsheet(headerRow)) return { results: [], otherRows: rows };
  const getText = (row: SheetRow | undefined, key: (typeof REQUIRED_COLUMNS)[number]): string =>
    row?.rawCells[headerRow.cells.indexOf(SPREADSHEET_COLUMNS[key].header)] ?? '';

  const rowsById = groupBy(rows, (row) => getText(row, 'householdId'));
  const exportedRows: ExportedRows = { results: [], otherRows: [] };
  const isPlusOne = (row: SheetRow): boolean => parseFlag(getText(row, 'plusOne')) === true;
  for (const [householdId, householdRows] of rowsById) {
    const { data } = exportedHouseholdSchema.safeParse({
      householdId,
      label: getText(householdRows[0], 'label'),
      names: householdRows.filter((row) => !isPlusOne(row)).map((row) => getText(row, 'name')),
      maxParty: Number(getText(householdRows[0], 'maxParty')),
    });
    if (data === undefined) {
      exportedRows.otherRows.push(...householdRows);
      continue;
    }
    exportedRows.results.push({
      household: { ...data, isMaxPartyUncertain: false },
      skippedRows: householdRows
        .filter(isPlusOne)
        .map((row) => createSkippedRow(row.rowNumber, 'plusOne', getText(row, 'name'))),
    });
  }
  return exportedRows;
}

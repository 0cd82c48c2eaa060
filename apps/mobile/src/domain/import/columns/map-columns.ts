import { getNonGuestReason } from '../households/non-guest-rows';
import { getCell, getColumnCount, type Sheet } from '../sheets/sheet';
import { resolveAmbiguousHeadings } from './ambiguous-headings';
import { classifyHeading } from './classify-heading';
import type { Column } from './column-content';
import {
  assignCompanionColumns,
  assignPlusOneCount,
  ignoreChildMarkers,
} from './companion-columns';
import { assignCountColumns } from './count-columns';
import { findHeader } from './find-header';
import { assignAddresseeColumn, assignHouseholdColumns } from './household-columns';
import { inferCountColumns, inferNameColumns } from './infer-columns';
import {
  getDataRows,
  getHeaderRow,
  SAMPLE_ROW_COUNT,
  type ColumnRole,
  type Layout,
} from './layout';
import { assignNameColumns } from './name-columns';

function createColumns(sheet: Sheet, headerIndex: number | null): Column[] {
  const headerRow = getHeaderRow(sheet, headerIndex);
  const rows = getDataRows(sheet, headerIndex)
    .slice(0, SAMPLE_ROW_COUNT)
    .filter((row) => getNonGuestReason(sheet, row, headerRow) === null);
  return Array.from({ length: getColumnCount(sheet.rows) }, (_, columnIndex) => {
    const heading = getCell(headerRow, columnIndex);
    const cells = rows.map((row) => getCell(row, columnIndex));
    const values = cells.filter((cell) => cell !== '');
    return { heading, kind: classifyHeading(heading), cells, values, role: 'ignored' };
  });
}

function hasNameColumn(columns: readonly Column[]): boolean {
  return columns.some(({ role }) => role === 'name' || role === 'firstName' || role === 'lastName');
}

/** Returns a role for each column, from its heading where that is known, and from its values. */
export function mapColumns(sheet: Sheet, headerIndex: number | null): ColumnRole[] {
  const columns = createColumns(sheet, headerIndex);
  resolveAmbiguousHeadings(columns);
  assignCompanionColumns(columns);
  assignNameColumns(columns);
  if (!hasNameColumn(columns)) assignAddresseeColumn(columns);
  if (!hasNameColumn(columns)) inferNameColumns(columns);
  assignHouseholdColumns(columns);
  assignCountColumns(columns);
  if (hasNameColumn(columns) && columns.every(({ kind }) => kind === null))
    inferCountColumns(columns);
  ignoreChildMarkers(columns);
  assignPlusOneCount(columns);
  return columns.map(({ role }) => role);
}

export function detectLayout(sheet: Sheet): Layout {
  const headerIndex = findHeader(sheet.rows)?.index ?? null;
  return { headerIndex, roles: mapColumns(sheet, headerIndex), emptyHouseholdRule: null };
}

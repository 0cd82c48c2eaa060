import type { Meal } from '@rsvp/contract';
import {
  calculateRowHeight,
  rangeRef,
  writeXlsx,
  type Cell,
  type CellStyle,
  type CellValue,
} from 'hucre/xlsx';
import type { SharedFile } from '../../services/sharing';
import { getNamedAttendees, type NamedAttendee } from '../attendees';
import type { WeddingEvent } from '../event';
import {
  getDietaryText,
  getEffectiveReply,
  getHouseholdStatus,
  type Household,
  type HouseholdStatus,
} from '../household';
import { PLUS_ONE_MARKER, SPREADSHEET_COLUMNS } from './spreadsheet-columns';

type PersonRow = Record<keyof typeof SPREADSHEET_COLUMNS, string | number | null>;

const NON_ATTENDEE_STATUS: Record<HouseholdStatus, string> = {
  confirmed: 'Not attending',
  awaiting: 'Awaiting',
  declined: 'Declined',
};

const HEADER_STYLE: CellStyle = {
  font: { name: 'Calibri', size: 11, bold: true },
  border: { bottom: { style: 'thin' } },
};
// The "@" format keeps "=1+1" as text even after its cell is edited.
const TEXT_STYLE: CellStyle = { numFmt: '@', alignment: { vertical: 'top', wrapText: true } };
const NUMBER_STYLE: CellStyle = { alignment: { vertical: 'top', horizontal: 'left' } };

// hucre does not escape text that resembles an escape sequence, or two code points that XML forbids.
const UNSAFE_CHARACTERS = /_(?=x[0-9A-Fa-f]{4}_)|[\uFFFE\uFFFF]/g;
const MAX_ROW_HEIGHT_POINTS = 409;

const COLUMNS = Object.entries(SPREADSHEET_COLUMNS).map(([key, column]) => ({
  ...column,
  key: key as keyof PersonRow,
  style: key === 'maxParty' ? NUMBER_STYLE : TEXT_STYLE,
}));

/** Applies the `_xHHHH_` escape of ECMA-376. Returns null, an empty cell, for empty text. */
function encodeCellText(text = ''): string | null {
  if (text === '') return null;
  return text.replace(UNSAFE_CHARACTERS, (character) => {
    return `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
  });
}

function createPersonRows(household: Household, meals: readonly Meal[]): PersonRow[] {
  const attendees = getNamedAttendees(household, meals);
  const createRow = (name: string, attendee: NamedAttendee | undefined): PersonRow => ({
    label: encodeCellText(household.label),
    name: encodeCellText(name),
    status: attendee ? 'Confirmed' : NON_ATTENDEE_STATUS[getHouseholdStatus(household)],
    meal: encodeCellText(attendee?.meal.label),
    dietary: encodeCellText(getDietaryText(household)),
    note: encodeCellText(getEffectiveReply(household)?.note),
    plusOne: null,
    maxParty: household.maxParty,
    householdId: household.id,
  });

  const guestRows = household.guests.map((guest) => {
    const attendee = attendees.find(({ guestId }) => guestId === guest.id);
    return createRow(guest.name, attendee);
  });
  // An attendee who was removed from the household is marked too, or an import would restore them.
  const plusOneRows = attendees
    .filter(({ guestId }) => !household.guests.some((guest) => guest.id === guestId))
    .map((attendee) => ({
      ...createRow(attendee.name ?? 'Plus-one', attendee),
      plusOne: PLUS_ONE_MARKER,
    }));
  return [...guestRows, ...plusOneRows];
}

/** Keys are "rowIndex,columnIndex". Row 0 is the header, which `grid` does not include. */
function createCellOverrides(grid: readonly CellValue[][]): Map<string, Partial<Cell>> {
  const cells = new Map<string, Partial<Cell>>(
    COLUMNS.map((_, columnIndex) => [`0,${columnIndex}`, { style: HEADER_STYLE }]),
  );
  grid.forEach((values, rowIndex) => {
    values.forEach((value, columnIndex) => {
      // hucre writes a string such as "#N/A" as an error cell, unless it is rich text.
      if (typeof value !== 'string' || !value.startsWith('#')) return;
      cells.set(`${rowIndex + 1},${columnIndex}`, { richText: [{ text: value }] });
    });
  });
  return cells;
}

/** Not every spreadsheet app grows a row to fit its text, which could hide an allergy. */
function getRowHeight(values: CellValue[]): number {
  const columnWidths = COLUMNS.map(({ width }) => width);
  return Math.min(
    calculateRowHeight(values, { wrapText: true, columnWidths }),
    MAX_ROW_HEIGHT_POINTS,
  );
}

/** Returns an XLSX workbook with one row for each invited guest and each attending plus-one. */
export async function createSpreadsheet(
  event: WeddingEvent,
  households: readonly Household[],
): Promise<SharedFile> {
  const rows = households.flatMap((household) => createPersonRows(household, event.meals));
  const grid = rows.map((row) => COLUMNS.map(({ key }) => row[key]));
  const content = await writeXlsx({
    sheets: [
      {
        name: 'Guests',
        columns: COLUMNS,
        data: rows,
        cells: createCellOverrides(grid),
        rowDefs: new Map(
          grid.map((values, index) => [index + 1, { height: getRowHeight(values) }]),
        ),
        freezePane: { rows: 1 },
        autoFilter: { range: rangeRef(0, 0, rows.length, COLUMNS.length - 1) },
        pageSetup: { orientation: 'landscape', fitToPage: true, fitToWidth: 1, fitToHeight: 0 },
      },
    ],
  });
  return {
    fileName: 'guest-list.xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    content,
  };
}

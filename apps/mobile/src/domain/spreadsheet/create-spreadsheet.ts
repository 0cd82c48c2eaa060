import type { Meal } from '@rsvp/contract';
import { rangeRef, writeXlsx, type Cell, type CellStyle } from 'hucre/xlsx';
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

// hucre writes these unchanged: the start of an error literal such as #N/A, which would become an
// error cell; text that resembles an escape sequence; and two code points that XML forbids.
const UNSAFE_CHARACTERS = /^#(?=[A-Z0-9/_]+[!?]?$)|_(?=x[0-9A-Fa-f]{4}_)|[\uFFFE\uFFFF]/g;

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

/** Returns an XLSX workbook with one row for each invited guest and each attending plus-one. */
export async function createSpreadsheet(
  event: WeddingEvent,
  households: readonly Household[],
): Promise<SharedFile> {
  const rows = households.flatMap((household) => createPersonRows(household, event.meals));
  const columns = Object.entries(SPREADSHEET_COLUMNS).map(([key, column]) => ({
    ...column,
    key,
    style: key === 'maxParty' ? NUMBER_STYLE : TEXT_STYLE,
  }));
  const headerCells = new Map<string, Partial<Cell>>(
    columns.map((_, columnIndex) => [`0,${columnIndex}`, { style: HEADER_STYLE }]),
  );
  const content = await writeXlsx({
    sheets: [
      {
        name: 'Guests',
        columns,
        data: rows,
        cells: headerCells,
        freezePane: { rows: 1 },
        autoFilter: { range: rangeRef(0, 0, rows.length, columns.length - 1) },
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

import type { Sheet, SheetRow } from '../sheets/sheet';

export type ColumnRole =
  /** One or more full names. Each further `name` column starts another list, side by side. */
  | 'name'
  | 'firstName'
  /** The Dutch "tussenvoegsel", such as "van der". */
  | 'surnamePrefix'
  /** Several `lastName` columns are joined, as for two Spanish surnames. */
  | 'lastName'
  /** Groups rows and labels their household. */
  | 'household'
  /** Groups rows, in preference to `household`. */
  | 'householdId'
  /** A partner or plus-ones: names, a count, or yes or no. */
  | 'companion'
  /** A count, or yes or no, that includes the people whom a `companion` column names. */
  | 'plusOneCount'
  /** Names or a count. */
  | 'children'
  /** Belongs to a `companion` or `children` column. */
  | 'companionLastName'
  /** Includes plus-ones and children. */
  | 'partySize'
  | 'adultCount'
  | 'ignored';

export type EmptyHouseholdRule = 'alone' | 'sameAsAbove';

/** How to read a sheet. It is detected, and the couple can change each part. */
export interface Layout {
  /** An index into `Sheet.rows`, or null if the sheet has no header. */
  headerIndex: number | null;
  /** One role for each column. */
  roles: ColumnRole[];
  /** Null selects the detected rule. */
  emptyHouseholdRule: EmptyHouseholdRule | null;
}

/** Detection reads this many rows, so that its cost does not grow with the list. */
export const SAMPLE_ROW_COUNT = 200;

export function getHeaderRow(sheet: Sheet, headerIndex: number | null): SheetRow | undefined {
  return headerIndex === null ? undefined : sheet.rows[headerIndex];
}

export function getDataRows(sheet: Sheet, headerIndex: number | null): SheetRow[] {
  return headerIndex === null ? sheet.rows : sheet.rows.slice(headerIndex + 1);
}

/** The roles that no other column keeps once a column is given the key's role. */
const CONFLICTING_ROLES: Partial<Record<ColumnRole, ColumnRole[]>> = {
  name: ['name', 'firstName', 'surnamePrefix', 'lastName'],
  firstName: ['name', 'firstName'],
  household: ['household'],
  householdId: ['householdId'],
  plusOneCount: ['plusOneCount'],
  partySize: ['partySize'],
  adultCount: ['adultCount'],
};

export function setColumnRole(layout: Layout, columnIndex: number, role: ColumnRole): Layout {
  const roles = layout.roles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    if (role === 'lastName' && currentRole === 'name') return 'firstName';
    return CONFLICTING_ROLES[role]?.includes(currentRole) ? 'ignored' : currentRole;
  });
  return { ...layout, roles };
}

import {
  findColumn,
  hasCounts,
  hasFlags,
  hasFreeText,
  hasFullName,
  type Column,
} from './column-content';

// "Guest 3" is one more person, whatever its cells hold.
const NUMBERED_HEADING = /[2-9]/;
const PARTNER_HEADING = /partner|spouse|conjoint|pareja|c[oó]n[yi]uge/i;

/** "Child: yes" and "Child: under 12" describe the person on the row. Unlike names, they recur. */
function hasChildMarkers(column: Column): boolean {
  const isRepetitive = new Set(column.values).size < column.values.length / 2;
  return hasFlags(column) || (isRepetitive && !hasCounts(column));
}

export function assignCompanionColumns(columns: readonly Column[]): void {
  for (const column of columns) {
    const { kind } = column;
    // A contacts export calls the middle name "Additional Name".
    if (/^additional name$/i.test(column.heading)) continue;
    if (kind === 'companion' || kind === 'companionLastName') column.role = kind;
    if (kind === 'children' && !hasChildMarkers(column)) column.role = kind;
  }
}

/** In a list with a row for each person, "Child: 1" describes that person. */
export function ignoreChildMarkers(columns: readonly Column[]): void {
  const household = findColumn(columns, 'householdId') ?? findColumn(columns, 'household');
  if (household === undefined || new Set(household.values).size === household.cells.length) return;
  for (const column of columns) {
    const isMarker =
      column.role === 'children' && column.values.every((value) => /^[01]$/.test(value));
    if (isMarker) column.role = 'ignored';
  }
}

/** Finds "Plus one?" beside "Plus one name", which would otherwise count one person twice. */
export function assignPlusOneCount(columns: readonly Column[]): void {
  const companions = columns.filter(({ role }) => role === 'companion');
  const plusOneCountColumn = companions.find((column) => hasFlags(column) || hasCounts(column));
  if (
    plusOneCountColumn === undefined ||
    NUMBERED_HEADING.test(plusOneCountColumn.heading) ||
    plusOneCountColumn.values.some(hasFullName)
  )
    return;
  const isPartner = ({ heading }: Column): boolean => PARTNER_HEADING.test(heading);
  const hasNames = companions.some(
    (column) => hasFreeText(column) && isPartner(column) === isPartner(plusOneCountColumn),
  );
  if (hasNames) plusOneCountColumn.role = 'plusOneCount';
}

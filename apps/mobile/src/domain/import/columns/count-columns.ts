import { getRatio } from '../collections';
import { parseCountCell } from '../names/counts';
import { hasCounts, hasSerialNumbers, type Column } from './column-content';

export function assignCountColumns(columns: readonly Column[]): void {
  const unassignedColumns = columns.filter(({ role }) => role === 'ignored');
  const countColumns = unassignedColumns.filter(hasCounts);
  const adultCount = countColumns.find(({ kind }) => kind === 'adultCount');
  const totals = unassignedColumns.filter(
    ({ kind, values }) =>
      kind === 'partySize' && values.some((value) => parseCountCell(value) !== null),
  );
  const partySize =
    totals.find(({ heading }) => /total|totaal|gesamt|max/i.test(heading)) ??
    totals[0] ??
    // The French "Nombre" is a count, and the Spanish one is a name.
    countColumns.find(({ kind }) => kind === 'guests' || kind === 'name') ??
    countColumns.find(
      (column) =>
        (column.kind === 'number' || column.kind === 'guest') && !hasSerialNumbers(column),
    );

  if (adultCount !== undefined) adultCount.role = 'adultCount';
  if (partySize === undefined) return;
  // "Guests: 0, 1, 0" counts the people whom a guest brings.
  const isPlusOneCount =
    partySize.kind !== 'partySize' &&
    getRatio(partySize.values, (value) => /^(\+|0$)/.test(value)) >= 0.25;
  partySize.role = isPlusOneCount ? 'companion' : 'partySize';
}

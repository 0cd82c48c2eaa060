import { getCell, type SheetRow } from '../sheets/sheet';
import { getWords } from '../vocabulary';
import type { ColumnRole } from './layout';

interface CompanionColumn {
  columnIndex: number;
  /** -1 if the companion has no last name column. */
  lastNameIndex: number;
  isChildren: boolean;
}

export function findIndexes(
  roles: readonly ColumnRole[],
  ...matchingRoles: ColumnRole[]
): number[] {
  return roles.flatMap((role, columnIndex) => (matchingRoles.includes(role) ? columnIndex : []));
}

/** Pairs each last name with the most similar heading, then the nearest. Partners come first. */
export function findCompanionColumns(
  roles: readonly ColumnRole[],
  headerRow: SheetRow | undefined,
): CompanionColumn[] {
  const companions = findIndexes(roles, 'companion', 'children').map((columnIndex) => ({
    columnIndex,
    lastNameIndex: -1,
    isChildren: roles[columnIndex] === 'children',
  }));
  for (const lastNameIndex of findIndexes(roles, 'companionLastName')) {
    const lastNameWords = getWords(getCell(headerRow, lastNameIndex));
    const countSharedWords = ({ columnIndex }: CompanionColumn): number =>
      getWords(getCell(headerRow, columnIndex)).filter((word) => lastNameWords.includes(word))
        .length;
    const getDistance = ({ columnIndex }: CompanionColumn): number =>
      Math.abs(columnIndex - lastNameIndex);
    const [companion] = companions
      .filter((candidate) => candidate.lastNameIndex === -1)
      .sort(
        (left, right) =>
          countSharedWords(right) - countSharedWords(left) ||
          getDistance(left) - getDistance(right),
      );
    if (companion !== undefined) companion.lastNameIndex = lastNameIndex;
  }

  const getOrdinal = ({ columnIndex }: CompanionColumn): number =>
    Number(/\d+/.exec(getCell(headerRow, columnIndex))?.[0] ?? 0);
  return companions.sort(
    (left, right) =>
      Number(left.isChildren) - Number(right.isChildren) || getOrdinal(left) - getOrdinal(right),
  );
}

/** Returns the roles of each side-by-side list, with the other lists' columns ignored. */
export function splitIntoLists(roles: readonly ColumnRole[]): ColumnRole[][] {
  const startIndexes = [0, ...findIndexes(roles, 'name').slice(1)];
  return startIndexes.map((startIndex, listIndex) => {
    const endIndex = startIndexes[listIndex + 1] ?? roles.length;
    return roles.map((role, index) => (index >= startIndex && index < endIndex ? role : 'ignored'));
  });
}

import { classifyKnownWords, type HeadingKind } from './classify-heading';
import { hasCounts, hasFlags, hasFullNames, type Column } from './column-content';

/** "Family name" labels a household where another column has the last names or the full names. */
function resolveFamilyNameHeading(columns: readonly Column[]): void {
  const lastNameColumns = columns.filter(({ kind }) => kind === 'lastName');
  const column = lastNameColumns.find(({ heading }) => /famil/i.test(heading));
  const hasOtherSurnames =
    lastNameColumns.length > 1 ||
    columns.some(
      (other) => ['name', 'guest', 'guests'].includes(other.kind ?? '') && hasFullNames(other),
    );
  if (column !== undefined && hasOtherSurnames && !columns.some(isGivenNameColumn))
    column.kind = 'group';
}

function isGivenNameColumn({ heading }: Column): boolean {
  return /^given/i.test(heading);
}

/** Returns the kind of a heading such as "Estimated headcount", if the column's values agree. */
function inferHeadingKind(column: Column): HeadingKind | null {
  const kind = classifyKnownWords(column.heading);
  switch (kind) {
    case 'partySize':
    case 'guests':
    case 'children':
    case 'adultCount':
      return hasCounts(column) ? kind : null;
    case 'companion':
      return /\+|plus|begleit|acc?ompa/i.test(column.heading) &&
        (hasCounts(column) || hasFlags(column) || hasFullNames(column))
        ? kind
        : null;
    case 'household':
    case 'householdId':
      return 'group';
    default:
      return null;
  }
}

/** Revises the kind of each column whose heading alone does not settle it. */
export function resolveAmbiguousHeadings(columns: readonly Column[]): void {
  resolveFamilyNameHeading(columns);
  const knownKinds = new Set(columns.map(({ kind }) => kind));
  for (const column of columns.filter(({ kind }) => kind === null)) {
    const kind = inferHeadingKind(column);
    if (kind === 'guests' || !knownKinds.has(kind)) column.kind = kind;
  }
}

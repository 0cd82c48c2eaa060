import { normalizeLine } from '@rsvp/contract';
import { getHeaderRow, type ColumnRole, type Layout } from '../../domain/import/columns/layout';
import { getCell, type Sheet } from '../../domain/import/sheets/sheet';
import { formatList, formatPersonCount, truncateText } from '../../domain/text-format';
import { isFamilyName, parsePersonName } from '../../domain/import/names/person-name';
import type { PreviewItem } from './use-import-review';

const EXCERPT_LENGTH = 60;
const MAX_LISTED_COLUMN_COUNT = 4;

export const ROLE_LABELS: Record<ColumnRole, string> = {
  ignored: 'Not imported',
  name: 'Full names',
  firstName: 'First name',
  lastName: 'Last name',
  household: 'Household',
  partySize: 'Party size',
  companion: 'Partner or plus-one',
  children: 'Children',
  companionLastName: 'Partner’s or child’s last name',
  plusOneCount: 'Plus-ones allowed',
  adultCount: 'Number of adults',
  householdId: 'Household number',
  surnamePrefix: 'Last name prefix',
};

export function createExcerpt(texts: readonly string[]): string {
  return truncateText(normalizeLine(texts.join(', ')), EXCERPT_LENGTH);
}

/** Returns "First name, Last name, Party": the file's own headings, where it has them. */
export function describeUsedColumns(sheet: Sheet, { headerIndex, roles }: Layout): string {
  const headerRow = getHeaderRow(sheet, headerIndex);
  const headings = roles.flatMap((role, columnIndex) => {
    if (role === 'ignored') return [];
    return createExcerpt([getCell(headerRow, columnIndex)]) || ROLE_LABELS[role];
  });
  if (headings.length <= MAX_LISTED_COLUMN_COUNT) return headings.join(', ') || 'None chosen yet';
  const listedHeadings = headings.slice(0, MAX_LISTED_COLUMN_COUNT - 1);
  return formatList([...listedHeadings, `${headings.length - listedHeadings.length} more`]);
}

/** Writes a surname that everyone shares once: "Rui, Inês and Tomás Almeida". */
function formatNames(names: readonly string[]): string {
  const ending = ` ${parsePersonName(names.at(-1) ?? '').surname}`;
  if (!names.every((name) => name.endsWith(ending))) return formatList(names);
  return formatList(names.map((name) => name.slice(0, -ending.length))) + ending;
}

export function describePreviewItem({ household, isDuplicate }: PreviewItem): string {
  if (isDuplicate) return 'Already on your list';
  const { label, names, maxParty, isMaxPartyUncertain } = household;
  const personCount = formatPersonCount(maxParty);
  if (isMaxPartyUncertain) return `No number given, so ${personCount} for now`;

  const nameList = formatNames(names);
  const plusOneCount = maxParty - names.length;
  const repeatsLabel = nameList === label.replace(' & ', ' and ');
  if (repeatsLabel && (plusOneCount === 0 || isFamilyName(label))) return personCount;
  return plusOneCount > 0 ? `${nameList}\u00A0+\u00A0${plusOneCount}` : nameList;
}

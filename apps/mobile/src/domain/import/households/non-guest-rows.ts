import { isCategory, isListTitle } from '../categories';
import { classifyHeading } from '../columns/classify-heading';
import { hasFullName } from '../columns/column-content';
import { getCell, getFilledCells, type Sheet, type SheetRow } from '../sheets/sheet';
import { createPhraseSet, getWords, hasLetter } from '../vocabulary';
import type { SkipReason } from './skipped-row';

const TOTAL_WORDS = createPhraseSet({
  en: 'total, totals, subtotal, sum, headcount',
  de: 'gesamt, insgesamt, summe, gesamtsumme, zwischensumme, gesamtzahl, gesamtanzahl',
  fr: 'totaux',
  es: 'totales',
  it: 'totale, totali',
  nl: 'totaal, subtotaal',
});
const TOTAL_MODIFIER = /^(\d+|grand|sub|sous|general|generale)$/;
// "Family:", "# Family", "--- Family ---" and "**Family**"
const HEADING_MARKUP = /:$|^#+ |^```|^[-=*_~]{2}.*[-=*_~]{2}$/;
// "Updated 3 January 2027", "Stand: 03.01.2027" and "Page 1 of 2"
const FOOTER =
  /^(last updated|updated|exported|generated|printed|created|as of|stand|page|seite)\b.*\d/i;
// "Smith Wedding" is a title on a sheet's first row, and "Jane Wedding" is a guest on any other.
const TITLE_WORD_AS_SURNAME =
  /\p{Lu}\p{L}+ (Wedding|Hochzeit|Mariage)(?= ?$| ?[+&]| (and|und|et) )/u;

function isTotalLabel(cell: string): boolean {
  const words = getWords(cell).filter((word) => !TOTAL_MODIFIER.test(word));
  const subject = words.filter((word) => !TOTAL_WORDS.has(word)).join(' ');
  if (!words.some((word) => TOTAL_WORDS.has(word))) return false;
  return subject === '' || isCategory(subject) || classifyHeading(subject) !== null;
}

function isTotalRow(cells: readonly string[]): boolean {
  const [firstText = '', ...otherTexts] = cells.filter(hasLetter);
  // "Sum" is also a name.
  return isTotalLabel(firstText) && (otherTexts.length === 0 || !/^sum$/i.test(firstText));
}

function isHeading(text: string, isFirstRow: boolean): boolean {
  // "Tom Reid (wedding photographer)" is a guest.
  const [textBeforeNote = ''] = text.split(/\(| [-–] (?=\p{Ll})/u, 1);
  if (HEADING_MARKUP.test(text) || FOOTER.test(text)) return true;
  const titleText = isFirstRow ? textBeforeNote : textBeforeNote.replace(TITLE_WORD_AS_SURNAME, '');
  return isCategory(textBeforeNote) || isListTitle(titleText.replace(/\S*@\S*/, ''));
}

/** Returns why a row below the header is not about guests, or null if it may be. */
export function getNonGuestReason(
  sheet: Sheet,
  row: SheetRow,
  headerRow: SheetRow | undefined,
): SkipReason | null {
  const repeatsHeader = row.cells.every(
    (cell, columnIndex) => cell.toLowerCase() === getCell(headerRow, columnIndex).toLowerCase(),
  );
  if (repeatsHeader) return 'repeatedHeader';

  const cells = getFilledCells(row);
  if (isTotalRow(cells)) return 'total';
  return cells.length === 1 && isHeading(cells[0] ?? '', row === sheet.rows[0]) ? 'heading' : null;
}

/** Counts the lone cells above a table without a header, in which every row has several cells. */
export function countTitleRows(rows: readonly SheetRow[]): number {
  const isTableRow = (row: SheetRow): boolean => getFilledCells(row).length > 1;
  const index = rows.findIndex((row) => isTableRow(row) || getFilledCells(row).some(hasFullName));
  return index > 0 && index < rows.length / 2 && rows.slice(index).every(isTableRow) ? index : 0;
}

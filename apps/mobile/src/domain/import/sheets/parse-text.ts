import { detectDelimiter, parseCsv } from 'hucre/csv';
import { findHeader } from '../columns/find-header';
import { IMPORT_LIMITS } from '../import-error';
import { markListHeadings, removeListMarkers } from '../names/list-markers';
import { getRatio } from '../collections';
import { createRows, getFilledCells, type SheetsResult } from './sheet';

const TAB = '\t';
const DELIMITERS = [TAB, ';', ',', '|'];
const SAMPLE_LENGTH = 8192;
// A bound that needs no parsing. It leaves room for empty rows and for cells with line breaks.
const MAX_LINE_COUNT = IMPORT_LIMITS.rowCount * 5;

/** A sheet that was formatted to its last row is saved with a million rows of delimiters. */
function trimTrailingEmptyRows(text: string): string {
  let endIndex = text.length;
  while (endIndex > 0 && ' \t\r\n,;'.includes(text.charAt(endIndex - 1))) endIndex -= 1;
  return text.slice(0, endIndex);
}

function parseGrid(text: string, delimiter: string): string[][] {
  return parseCsv(text, { delimiter }).map((cells) => cells.map(String));
}

/** Returns the delimiter that yields the most known column headings, if any yields two. */
function findHeaderDelimiter(sample: string): string | undefined {
  const scores = DELIMITERS.map(
    (delimiter) => findHeader(createRows(parseGrid(sample, delimiter)))?.score ?? 0,
  );
  return DELIMITERS[scores.indexOf(Math.max(2, ...scores))];
}

/** Returns TAB for a plain list too, so that "Omar, Lena and Sami" stays in one cell. */
function findContentDelimiter(sample: string): string {
  const tabRows = createRows(parseGrid(sample, TAB));
  if (getRatio(tabRows, (row) => getFilledCells(row).length > 1) >= 0.25) return TAB;

  // A comma before a space is punctuation. Spreadsheet apps write none after a delimiter.
  const unpunctuatedSample = sample.replaceAll(', ', ' ');
  const delimiter = detectDelimiter(unpunctuatedSample);
  const rows = createRows(parseGrid(unpunctuatedSample, delimiter));
  return getRatio(rows, (row) => row.cells.length === 1) >= 0.5 ? TAB : delimiter;
}

/** Parses a CSV file, a table copied from a spreadsheet, or a list with a household on each line. */
export function parseText(rawText: string): SheetsResult {
  const text = trimTrailingEmptyRows(rawText);
  if (text.split(/\r\n|\r|\n/, MAX_LINE_COUNT + 1).length > MAX_LINE_COUNT)
    return { kind: 'tooManyRows' };

  const headerDelimiter = findHeaderDelimiter(text.slice(0, SAMPLE_LENGTH));
  const content = headerDelimiter === undefined ? removeListMarkers(markListHeadings(text)) : text;
  const delimiter = headerDelimiter ?? findContentDelimiter(content.slice(0, SAMPLE_LENGTH));

  // The appended empty row is missing only if an unclosed quote has consumed the rest of the text.
  const grid = parseGrid(`${content}\n\n`, delimiter);
  if (grid.at(-1)?.join('') !== '') return { kind: 'unclosedQuote', rowNumber: grid.length };
  return { kind: 'sheets', sheets: [{ name: '', rows: createRows(grid) }] };
}

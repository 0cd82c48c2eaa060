import { detectDelimiter, parseCsv } from 'hucre/csv';
import { findHeader, HEADER_SEARCH_ROW_COUNT } from '../columns/find-header';
import { IMPORT_LIMITS } from '../import-error';
import { markListHeadings, removeListMarkers } from '../names/list-markers';
import { getRatio } from '../collections';
import { createRows, getFilledCells, type SheetsResult } from './sheet';

const TAB = '\t';
const DELIMITERS = [TAB, ';', ',', '|'];
const SAMPLE_LENGTH = 8192;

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
  return getRatio(rows, (row) => row.cells.length > 1) > 0.5 ? delimiter : TAB;
}

/** Parses a CSV file, a table copied from a spreadsheet, or a list with a household on each line. */
export function parseText(text: string): SheetsResult {
  const headerDelimiter = findHeaderDelimiter(text.slice(0, SAMPLE_LENGTH));
  const content = headerDelimiter === undefined ? removeListMarkers(markListHeadings(text)) : text;
  const delimiter = headerDelimiter ?? findContentDelimiter(content.slice(0, SAMPLE_LENGTH));

  // The appended empty row is missing only if an unclosed quote has consumed the rest of the text.
  const grid = parseGrid(`${content}\n\n`, delimiter);
  if (grid.at(-1)?.join('') !== '') return { kind: 'unclosedQuote', rowNumber: grid.length };

  // The exact limit depends on the header. This bound avoids normalizing millions of rows first.
  const filledRowCount = grid.filter((cells) => cells.some((cell) => cell.trim() !== '')).length;
  if (filledRowCount > IMPORT_LIMITS.rowCount + HEADER_SEARCH_ROW_COUNT) {
    return { kind: 'tooManyRows' };
  }
  return { kind: 'sheets', sheets: [{ name: '', rows: createRows(grid) }] };
}

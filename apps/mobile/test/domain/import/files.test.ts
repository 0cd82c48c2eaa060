import { zipSync } from 'fflate';
import { writeXlsx } from 'hucre/xlsx';
import { describe, expect, test, vi } from 'vitest';
import { readGuestListFile, readPastedList } from '../../../src/domain/import/read-guest-list';
import { previewFile, readFixture, summarizeHouseholds } from '../../support/guest-lists';
import { buildPickedFile } from '../../support/picked-file';

async function previewWorkbook(sheets) {
  return previewFile(buildPickedFile('guests.xlsx', await writeXlsx({ sheets })));
}

describe('text encoding', () => {
  const TEXT = 'Name,Seats\r\nAna Peña,1\r\n';

  test.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a BOM', Buffer.from(`\uFEFF${TEXT}`)],
    ['UTF-16LE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${TEXT}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(TEXT, 'latin1')],
  ])('a single accent is read from %s', async (_, bytes) => {
    const preview = await previewFile(buildPickedFile('guests.csv', bytes));

    expect(summarizeHouseholds(preview)).toEqual(['Ana Peña | 1']);
  });

  test('a curly apostrophe is read from Windows-1252', async () => {
    const file = buildPickedFile('guests.txt', Buffer.from('Sean O\x92Neil', 'latin1'));

    expect(summarizeHouseholds(await previewFile(file))).toEqual(['Sean O’Neil | 1']);
  });
});

describe('a workbook', () => {
  test('groups the rows of a merged household cell', async () => {
    const rows = [
      ['Household', 'Name'],
      ['Flat 3', 'Amy Poe'],
      [null, 'Rob Tan'],
      [null, 'Cal Orr'],
    ];
    const merges = [{ startRow: 1, endRow: 2, startCol: 0, endCol: 0 }];

    const preview = await previewWorkbook([{ name: 'Sheet1', rows, merges }]);

    expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | Rob Tan | 2', 'Cal Orr | 1']);
  });

  test('gives a merged last name to each of its rows', async () => {
    const rows = [
      ['First name', 'Last name'],
      ['Amy', 'Poe'],
      ['Rob', null],
    ];
    const merges = [{ startRow: 1, endRow: 2, startCol: 1, endCol: 1 }];

    const { households } = await previewWorkbook([{ name: 'Sheet1', rows, merges }]);

    expect(households.flatMap(({ names }) => names)).toEqual(['Amy Poe', 'Rob Poe']);
  });

  test('opens on its guests, not on its longer list of suppliers', async () => {
    const preview = await previewWorkbook([
      { name: 'Suppliers', rows: [['Name'], ['Rose Florist'], ['Cake Shop'], ['Jazz Trio']] },
      { name: 'Gäste', rows: [['Name'], ['Amy Poe']] },
    ]);

    expect(summarizeHouseholds(preview)).toEqual(['Amy Poe | 1']);
  });
});

describe('limits', () => {
  test('a file over 5 MB is refused without being read', async () => {
    const file = { fileName: 'guests.csv', byteCount: 5 * 1024 * 1024 + 1, readBytes: vi.fn() };

    expect(await readGuestListFile(file)).toEqual({ kind: 'fileTooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test.each([
    [10_000, 'guestList'],
    [10_001, 'tooManyRows'],
  ])('%i rows below a header give %s', (rowCount, kind) => {
    expect(readPastedList(`Name\n${'Amy Poe\n'.repeat(rowCount)}`).kind).toBe(kind);
  });

  test('a workbook that expands beyond 25 MB is refused', async () => {
    const bytes = zipSync({ 'xl/workbook.xml': new Uint8Array(26 * 1024 * 1024) }, { level: 1 });

    const result = await readGuestListFile(buildPickedFile('guests.xlsx', bytes));

    expect(result).toEqual({ kind: 'workbookTooLarge' });
  });
});

describe('a bad file', () => {
  test.each([
    ['guests.csv', '\n;;\n', 'empty'],
    ['guests.xlsx', 'Not a workbook', 'damagedWorkbook'],
    ['guests.xls', Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0), 'protectedOrLegacyWorkbook'],
    ['guests.pdf', '%PDF-1.7', 'unsupportedFile'],
    ['guests.png', Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0, 0, 0), 'unsupportedFile'],
    ['guests.docx', zipSync({ 'word/document.xml': Uint8Array.of(1) }), 'unsupportedFile'],
  ])('%s is refused with its cause', async (fileName, content, kind) => {
    expect(await readGuestListFile(buildPickedFile(fileName, content))).toEqual({ kind });
  });

  test('that was cut short is reported as damaged', async () => {
    const bytes = await readFixture('planner-second-sheet.xlsx').readBytes();

    const result = await readGuestListFile(buildPickedFile('guests.xlsx', bytes.slice(0, 4000)));

    expect(result).toEqual({ kind: 'damagedWorkbook' });
  });

  test('with an unclosed quote is refused with the row number', () => {
    const result = readPastedList('Name,Seats\nAmy Poe,1\n"Cal Orr,2\nEd Yu,1');

    expect(result).toEqual({ kind: 'unclosedQuote', rowNumber: 3 });
  });

  test('that the device cannot open is reported as unreadable', async () => {
    const readBytes = () => Promise.reject(new Error('provider is offline'));

    const result = await readGuestListFile({ fileName: 'guests.csv', byteCount: 10, readBytes });

    expect(result).toEqual({ kind: 'unreadableFile' });
  });
});

import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { getImportErrorMessage } from '../../apps/mobile/src/domain/import/import-error';
import { ROOT_DIRECTORY } from '../../scripts/expo-cli';

const workingDirectory = mkdtempSync(path.join(tmpdir(), 'rsvp-import-preview-'));
afterAll(() => rmSync(workingDirectory, { recursive: true }));

function runImportPreview(fileName: string) {
  const command = `npm run --silent --prefix "${ROOT_DIRECTORY}" import:preview -- ${fileName}`;
  return spawnSync(command, { cwd: workingDirectory, shell: true, encoding: 'utf8' });
}

function previewCsv(text: string) {
  writeFileSync(path.join(workingDirectory, 'guests.csv'), text);
  return runImportPreview('guests.csv');
}

test('a guest list is printed as JSON', () => {
  const { status, stdout } = previewCsv(
    'Household,Name\nThe Kellers,Anna Keller\nThe Kellers,Ben Keller\n',
  );

  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toEqual({
    households: [{ label: 'The Kellers', names: ['Anna Keller', 'Ben Keller'], maxParty: 2 }],
    skippedRows: [],
  });
});

test('a file without guests fails with the message of the app', () => {
  expect(previewCsv('Household,Name\n')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(getImportErrorMessage({ kind: 'noGuests' })),
  });
});

test('a missing file fails with its path', () => {
  expect(runImportPreview('missing.csv')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/File not found: .*missing\.csv/),
  });
});

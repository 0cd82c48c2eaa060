import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createPreview } from '../../src/domain/import/create-preview';
import { readGuestListFile, readPastedList } from '../../src/domain/import/read-guest-list';
import { buildPickedFile } from './picked-file';

export const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/guest-lists');

export function readFixture(fileName: string) {
  return buildPickedFile(fileName, readFileSync(path.join(FIXTURE_DIRECTORY, fileName)));
}

function previewGuestList(guestList, layoutOverrides = {}) {
  if (guestList.kind !== 'guestList') throw new Error(`Import failed: ${guestList.kind}`);
  return createPreview(guestList.sheet, { ...guestList.layout, ...layoutOverrides });
}

export async function previewFile(file) {
  return previewGuestList(await readGuestListFile(file));
}

export function previewLines(lines: string[], layoutOverrides = {}) {
  return previewGuestList(readPastedList(lines.join('\n')), layoutOverrides);
}

/** Returns each household as "Anna Weber | Ben Weber | 2": its names, then its `maxParty`. */
export function summarizeHouseholds({ households }) {
  return households.map(({ names, maxParty }) => [...names, maxParty].join(' | '));
}

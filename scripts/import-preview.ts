import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { createPreview } from '../apps/mobile/src/domain/import/create-preview';
import { SKIP_REASONS } from '../apps/mobile/src/domain/import/households/skipped-row';
import { getImportErrorMessage } from '../apps/mobile/src/domain/import/import-error';
import { readGuestListFile } from '../apps/mobile/src/domain/import/read-guest-list';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

const fileArgument = process.argv[2] ?? exitWithMessage('Usage: npm run import:preview -- FILE');
// npm runs scripts in the project root, and INIT_CWD is the directory in which it was called.
const filePath = path.resolve(process.env.INIT_CWD ?? '.', fileArgument);
const { size } = await stat(filePath).catch(() => exitWithMessage(`File not found: ${filePath}`));

const guestList = await readGuestListFile({
  fileName: path.basename(filePath),
  byteCount: size,
  readBytes: () => readFile(filePath),
});
if (guestList.kind !== 'guestList') exitWithMessage(getImportErrorMessage(guestList));

const preview = createPreview(guestList.sheet, guestList.layout);
const households = preview.households.map(({ label, names, maxParty }) => ({
  label,
  names,
  maxParty,
}));
const skippedRows = preview.skippedRows.map((row) => ({
  ...row,
  reason: SKIP_REASONS[row.reason],
}));
if (households.length === 0) {
  const reasons = skippedRows
    .slice(0, 10)
    .map(({ rowNumber, reason }) => `Row ${rowNumber}: ${reason}`);
  exitWithMessage([getImportErrorMessage({ kind: 'noGuests' }), ...reasons].join('\n'));
}
console.log(JSON.stringify({ households, skippedRows }, null, 2));

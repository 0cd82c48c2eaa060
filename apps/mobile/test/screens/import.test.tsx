import { fireEvent, screen } from '@testing-library/react-native';
import {
  answerDialog,
  buildPickedFile,
  enterText,
  findButton,
  findControl,
  findLabel,
  findText,
  launchWedding,
  openTab,
  pressButton,
  pressControl,
  readHouseholds,
  waitUntil,
  WEBERS,
} from '../support/app';
import { readFixture } from '../support/guest-lists';

const GUESTS_FILE = buildPickedFile(
  'guests.csv',
  'Name,Seats,Email\nAnna & Ben Weber,2,anna@example.com\nTom Reid,2,\nTotal,4,',
);

async function openImport(wedding?) {
  const phone = await launchWedding(wedding);
  await openTab('Guests');
  await pressButton(/^Import/);
  return phone;
}

async function chooseFile(file, wedding?) {
  const phone = await openImport(wedding);
  phone.pickedFile = file;
  await pressButton('Choose a file');
  return phone;
}

async function pasteList(text: string) {
  const phone = await openImport();
  await pressButton('Paste a list');
  await enterText('Your list', text);
  await pressButton('Preview');
  return phone;
}

async function readLabelsAfterClosing(phone) {
  await waitUntil(() => expect(screen.queryAllByText(/^Up to .*, from/).length).toBe(0));
  return (await readHouseholds(phone)).map(({ label }) => label);
}

test('a pasted household is stored with its guests and party size', async () => {
  const phone = await pasteList('- Anna & Ben Weber + 1');

  await pressButton('Add 1 household');

  await findButton(/^Anna & Ben Weber/);
  expect(await readHouseholds(phone)).toMatchObject([
    { guests: [{ name: 'Anna Weber' }, { name: 'Ben Weber' }], maxParty: 3 },
  ]);
});

test('a double tap adds a file’s households once', async () => {
  const phone = await chooseFile(GUESTS_FILE);
  const button = await findButton('Add 2 households');

  fireEvent.press(button);
  fireEvent.press(button);

  expect(await readLabelsAfterClosing(phone)).toEqual(['Anna & Ben Weber', 'Tom Reid']);
});

test('an unticked household is not added', async () => {
  const phone = await chooseFile(GUESTS_FILE);

  await pressControl('checkbox', /^Tom Reid/);
  await pressButton('Add 1 household');

  expect(await readLabelsAfterClosing(phone)).toEqual(['Anna & Ben Weber']);
});

test('a household that is already on the list starts unticked', async () => {
  await chooseFile(GUESTS_FILE, { households: [WEBERS] });

  expect(await findControl('checkbox', /Already on your list/)).not.toBeChecked();
});

test('a skipped row is listed with its reason', async () => {
  await chooseFile(GUESTS_FILE);

  await pressButton('See why');

  expect(await findText('Row 4 · Total')).toBeVisible();
  expect(screen.getByText('It looks like a total')).toBeVisible();
});

test('going back from the skipped rows keeps the ticks', async () => {
  await chooseFile(GUESTS_FILE);
  await pressControl('checkbox', /^Tom Reid/);
  await pressButton('See why');

  await pressButton('Back');

  expect(await findButton('Add 1 household')).toBeVisible();
});

test('the name column can be chosen when none was recognised', async () => {
  await chooseFile(buildPickedFile('guests.csv', 'Imię,Stolik\nJan,4\nEwa,7'));
  await findText('No guests found');

  await pressButton(/^Columns/);
  await pressButton(/^Imię/);
  await pressControl('radio', 'Full names');
  await pressButton('Show 2 households');

  expect(await findControl('checkbox', /^Ewa/)).toBeChecked();
});

test('another sheet of a workbook can be chosen', async () => {
  await chooseFile(readFixture('planner-second-sheet.xlsx'));
  await findText('6 households');

  await pressButton(/^Sheet/);
  await pressControl('radio', /^Budget/);

  expect(await findText('No guests found')).toBeVisible();
});

test('the switch invites guests with an empty household cell alone', async () => {
  await chooseFile(readFixture('french-household-first-row.csv'));

  fireEvent(await findLabel('Same household as above'), 'valueChange', false);

  expect(await findText('11 households')).toBeVisible();
});

test.each([
  ['UTF-16', Buffer.from('\uFEFFAna Peña', 'utf16le')],
  ['Windows-1252', Buffer.from('Ana Peña', 'latin1')],
])('a %s file is read although the phone’s own decoder lacks that encoding', async (_, bytes) => {
  await chooseFile(buildPickedFile('guests.csv', bytes));

  expect(await findText('Ana Peña')).toBeVisible();
});

test('a file that is too large gets a message with the limit', async () => {
  await chooseFile({ ...GUESTS_FILE, byteCount: 6_000_000 });

  expect(await findText(/larger than 5 MB/)).toBeVisible();
});

test('pasted text is kept after an error', async () => {
  await pasteList('"Anna Weber');

  await findText(/^Row 1 has a quotation mark/);

  expect(screen.getByLabelText('Your list')).toHaveDisplayValue('"Anna Weber');
});

test('discarding a preview adds nothing', async () => {
  const phone = await chooseFile(GUESTS_FILE);
  await findText('2 households');

  await pressButton('Close');
  await answerDialog(phone, 'Discard');

  expect(await readLabelsAfterClosing(phone)).toEqual([]);
});

test('a preview of 1,500 households mounts only the rows near the viewport', async () => {
  await chooseFile(buildPickedFile('guests.txt', 'Anna & Ben Weber\n'.repeat(1500)));
  await findText('1,500 households');

  const rows = await waitUntil(() => screen.getAllByRole('checkbox'));

  expect(rows.length).toBeLessThan(40);
});

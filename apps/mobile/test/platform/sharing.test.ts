import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { printing } from '../../src/platform/printing';
import { sharing } from '../../src/platform/sharing';

// expo-file-system runs on the in-memory file system that it provides for jest-expo.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const SEATING_FILE = {
  fileName: 'seating-export.json',
  mimeType: 'application/json',
  content: '{}',
};

/** Returns what the receiving app reads while the share sheet is open. */
async function receiveSharedFile(share) {
  let received;
  jest.mocked(shareAsync).mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    received = { file, fileName: file.name, mimeType, content: await file.text() };
  });
  await share();
  return received;
}

function shareFile(overrides = {}) {
  return receiveSharedFile(() => sharing.shareFile({ ...SEATING_FILE, ...overrides }));
}

describe('shareText', () => {
  const INVITATION = { title: 'Summer wedding', message: 'Reply at https://rsvp.example/r/token' };

  test.each([
    ['sharedAction', 'shared'],
    ['dismissedAction', 'dismissed'],
  ])('maps %s to %s', async (action, kind) => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action });

    expect(await sharing.shareText(INVITATION)).toEqual({ kind });
  });

  test('uses the title as the subject of an email', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await sharing.shareText(INVITATION);

    expect(share.mock.lastCall).toMatchObject([INVITATION, { subject: 'Summer wedding' }]);
  });
});

describe('shareFile', () => {
  test('passes the file to the receiving app unchanged', async () => {
    expect(await shareFile()).toMatchObject(SEATING_FILE);
  });

  test('replaces path and URL syntax in the file name', async () => {
    const { fileName } = await shareFile({ fileName: '../Zoë & 陽翔 #1?.json' });

    expect(fileName).toBe('..-Zoë & 陽翔 -1-.json');
  });

  test('keeps the file after the sheet has closed', async () => {
    const { file } = await shareFile();

    expect(file.exists).toBe(true);
  });

  test('deletes the previously shared file', async () => {
    const { file } = await shareFile();

    await shareFile({ fileName: 'guests.xlsx' });

    expect(file.exists).toBe(false);
  });

  test('leaves no file after deleteTemporaryFiles', async () => {
    const { file } = await shareFile();

    sharing.deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  });
});

describe('sharePdf', () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');

  function sharePdf() {
    printedFile.write('%PDF');
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
    return receiveSharedFile(() => printing.sharePdf({ fileName: 'cards.pdf', html: '<p>Card' }));
  }

  test('shares the PDF under the requested name', async () => {
    expect(await sharePdf()).toMatchObject({
      fileName: 'cards.pdf',
      mimeType: 'application/pdf',
      content: '%PDF',
    });
  });

  test('prints on A4 with margins of 12 mm', async () => {
    await sharePdf();

    expect(jest.mocked(printToFileAsync).mock.lastCall[0]).toMatchObject({
      width: 595,
      height: 842,
      margins: { top: 34, right: 34, bottom: 34, left: 34 },
    });
  });

  test('leaves no copy where expo-print wrote the PDF', async () => {
    await sharePdf();

    expect(printedFile.exists).toBe(false);
  });
});

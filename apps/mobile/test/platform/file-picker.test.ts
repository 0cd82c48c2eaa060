import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { filePicker } from '../../src/platform/file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function pickGuestList() {
  const copy = new File(Paths.cache, 'copy.csv');
  copy.write(Uint8Array.of(1, 2, 3));
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: 'guests.csv' }] });
  return filePicker.pickFile();
}

function listFiles(directory) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof File ? entry.uri : listFiles(entry)));
}

test('pickFile resolves to null if the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

test('pickFile knows the size of a file whose provider reports none', async () => {
  expect(await pickGuestList()).toMatchObject({ fileName: 'guests.csv', byteCount: 3 });
});

test('readBytes leaves no copy in the cache', async () => {
  const pickedFile = await pickGuestList();

  await pickedFile.readBytes();

  expect(listFiles(Paths.cache)).toEqual([]);
});

test('readBytes returns the content on a second call too', async () => {
  const pickedFile = await pickGuestList();
  await pickedFile.readBytes();

  expect([...(await pickedFile.readBytes())]).toEqual([1, 2, 3]);
});

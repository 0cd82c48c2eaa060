import { setBackupFormatVersion } from '../support/backup-files';
import {
  answerDialog,
  BOTH_ATTENDING,
  buildPickedFile,
  closeList,
  createTestPhone,
  deleteServerReplies,
  enterText,
  findButton,
  findText,
  INVITED_WEBERS,
  launchWedding,
  openSetting,
  pressButton,
  pressControl,
  replyAsGuest,
  restartApp,
  waitForRecord,
} from '../support/app';

describe('backups', () => {
  async function saveBackup(phone) {
    await openSetting('Back up');
    await pressButton('Copy');
    await pressControl('checkbox', /^I’ve kept this code/);
    await pressButton('Save backup file');
    const { fileName, content } = await waitForRecord(phone.sharedFiles);
    await pressButton('I’ve saved the file');
    await findText(/^Last backup/);
    return { file: buildPickedFile(fileName, content), code: phone.copiedTexts[0] };
  }

  async function restoreBackup(phone, { file, code }) {
    phone.pickedFile = file;
    await restartApp(phone);
    await pressButton('Restore from a backup');
    await pressButton('Choose a file');
    await findText(file.fileName);
    await enterText('Recovery code', code);
    await pressButton('Restore');
  }

  let phone;

  beforeEach(async () => {
    phone = await launchWedding({ households: [INVITED_WEBERS] });
  });

  test('the first one asks the couple to keep the code', async () => {
    await openSetting('Back up');

    await pressButton('Save backup file');

    expect(await findText('Keep your code first, then tick this box')).toBeOnTheScreen();
  });

  test('Settings shows when the last one was made', async () => {
    await saveBackup(phone);

    await pressButton('Back');

    expect(await findText('Last backup today')).toBeOnTheScreen();
  });

  test('a restore on a new phone fetches the replies sent since', async () => {
    const backup = await saveBackup(phone);
    await replyAsGuest(phone, 'The Webers', BOTH_ATTENDING);

    await restoreBackup(createTestPhone(), backup);

    expect(await findButton('Confirmed: 1 household')).toBeOnTheScreen();
  });

  test('a restore brings back a missing secret', async () => {
    const backup = await saveBackup(phone);
    await replyAsGuest(phone, 'The Webers', BOTH_ATTENDING);
    phone.secretStore.secrets.clear();

    await restoreBackup(phone, backup);

    expect(await findButton('Confirmed: 1 household')).toBeOnTheScreen();
  });

  test('an offline restore refuses edits to the event', async () => {
    const newPhone = createTestPhone();
    newPhone.isOffline = true;
    await restoreBackup(newPhone, await saveBackup(phone));

    await pressButton('Edit event');

    expect(await findText('Your restore isn’t finished')).toBeOnTheScreen();
  });

  test('an editor that waited for a restore starts from the server’s newer event', async () => {
    const backup = await saveBackup(phone);
    await pressButton('Back');
    await closeList(phone);
    await findText('Summer wedding · list closed');
    const newPhone = createTestPhone();
    newPhone.isOffline = true;
    await restoreBackup(newPhone, backup);
    await pressButton('Edit event');

    newPhone.isOffline = false;
    await pressButton('Try again');

    expect(await findText('Once closed, guests can only read their reply')).toBeOnTheScreen();
  });

  test('a backup of a deleted event says that its links have ended', async () => {
    const backup = await saveBackup(phone);
    await pressButton('Back');
    await pressButton('Delete event and all data');
    await answerDialog(phone, 'Delete everything');
    await findButton('Create your event');

    await restoreBackup(phone, backup);

    expect(await findText('This event was deleted from our server')).toBeOnTheScreen();
  });

  test('a shared file counts only once the couple confirms it', async () => {
    await openSetting('Back up');
    await pressControl('checkbox', /^I’ve kept this code/);
    await pressButton('Save backup file');
    await findButton('I’ve saved the file');

    await pressButton('Back');

    expect(await findText('No backup yet')).toBeOnTheScreen();
  });

  test('a wrong code gets a message', async () => {
    const backup = await saveBackup(phone);

    await restoreBackup(createTestPhone(), { ...backup, code: backup.code.replace(/\w/g, '7') });

    expect(await findText(/^This code doesn’t open this backup/)).toBeOnTheScreen();
  });

  test('a file that is no backup gets a message', async () => {
    const backup = await saveBackup(phone);

    await restoreBackup(createTestPhone(), {
      ...backup,
      file: buildPickedFile('menu.txt', 'Soup'),
    });

    expect(await findText(/^This file is damaged/)).toBeOnTheScreen();
  });

  test('a backup from a newer app version gets a message', async () => {
    const { file, code } = await saveBackup(phone);
    const newerBytes = setBackupFormatVersion(await file.readBytes(), 2);

    await restoreBackup(createTestPhone(), {
      file: buildPickedFile(file.fileName, newerBytes),
      code,
    });

    expect(await findText(/^A newer version of this app made this backup/)).toBeOnTheScreen();
  });

  test('a restore flags a reply that the server has deleted since', async () => {
    const backup = await saveBackup(phone);
    await replyAsGuest(phone, 'The Webers', BOTH_ATTENDING);
    await deleteServerReplies(phone);
    await restoreBackup(createTestPhone(), backup);

    await pressButton('Check');

    expect(await findText('Their latest reply is no longer available')).toBeOnTheScreen();
  });
});

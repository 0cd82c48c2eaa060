import { screen } from '@testing-library/react-native';
import {
  answerDialog,
  CONFIRMED_WEBERS,
  createEvent,
  createPhoneWithWedding,
  deleteServerEvent,
  fetchPage,
  findButton,
  findText,
  getButtonLabels,
  launchApp,
  launchWedding,
  openSetting,
  openTab,
  pressButton,
  pullToRefresh,
  readHouseholds,
  readLink,
  restartApp,
  START_TIME,
  waitForRecord,
  waitUntil,
  WEBERS,
} from '../support/app';

describe('Settings', () => {
  test('shares the spreadsheet without the unlock', async () => {
    const phone = await launchWedding({ households: [WEBERS] });

    await openSetting('Save as a spreadsheet');

    expect((await waitForRecord(phone.sharedFiles)).fileName).toMatch(/\.xlsx$/);
  });

  test('the privacy screen gives the deletion date', async () => {
    await launchWedding();

    await openSetting('What is stored where');

    expect(
      await findText(/^Everything on our server is deleted on 12 December 2025/),
    ).toBeOnTheScreen();
  });
});

describe('the warning about losing the device', () => {
  test('offers the backup', async () => {
    await launchWedding({ households: [WEBERS] });

    await pressButton('Back up now');

    expect(await findButton('Save backup file')).toBeOnTheScreen();
  });

  test('does not return once it is dismissed', async () => {
    const phone = await launchWedding({ households: [WEBERS] });
    await pressButton('Got it');
    await waitUntil(() => expect(getButtonLabels('Got it')).toEqual([]));

    await restartApp(phone);

    expect(screen.queryByText('Your guest list lives only on this phone')).toBeNull();
  });
});

describe('Delete event and all data', () => {
  let phone;

  async function deleteEvent() {
    await openSetting('Delete event and all data');
    await answerDialog(phone, 'Delete everything');
  }

  beforeEach(async () => {
    phone = await launchWedding({ isUnlocked: true, households: [CONFIRMED_WEBERS] });
  });

  test('ends every link', async () => {
    const link = await readLink(phone, 'The Webers');

    await deleteEvent();

    await findButton('Create your event');
    expect(await fetchPage(link)).toContain('This link is no longer valid');
  });

  test('keeps the unlock for the next event', async () => {
    await deleteEvent();

    await createEvent();
    await openTab('Settings');

    expect(await findText('Unlocked')).toBeOnTheScreen();
  });

  test('keeps the phone’s copy while the server is unreachable', async () => {
    phone.isOffline = true;

    await deleteEvent();

    await answerDialog(phone, 'OK');
    expect(await readHouseholds(phone)).toHaveLength(1);
  });

  test('offers to delete the phone’s copy alone if the secret is missing', async () => {
    phone.secretStore.secrets.clear();
    await restartApp(phone);

    await deleteEvent();
    await answerDialog(phone, 'Delete from phone');

    expect(await findButton('Create your event')).toBeOnTheScreen();
  });
});

describe('at launch', () => {
  test('an event that the server has deleted after 90 days keeps its replies', async () => {
    const phone = await createPhoneWithWedding({ households: [CONFIRMED_WEBERS] });
    await deleteServerEvent(phone);
    phone.clock.advanceTime(Date.parse('2025-12-13T12:00Z') - START_TIME);

    await launchApp(phone);

    await findText('Your server data has been deleted');
    expect(await findButton('Confirmed: 1 household')).toBeOnTheScreen();
  });

  test('a missing secret is explained without any request', async () => {
    const phone = await createPhoneWithWedding();
    phone.secretStore.secrets.clear();
    phone.requests = [];

    await launchApp(phone);
    await pullToRefresh();

    expect(screen.getByText('This phone is missing your event’s key')).toBeOnTheScreen();
    expect(phone.requests).toEqual([]);
  });

  test('a database that failed to open can be tried again', async () => {
    const phone = await createPhoneWithWedding();
    jest.spyOn(phone.services, 'createDatabaseAdapter').mockImplementationOnce(() => {
      throw new Error('unable to open database file');
    });
    await launchApp(phone);
    await findText('Your list didn’t open');

    await pressButton('Try again');

    expect(await findText('Summer wedding')).toBeOnTheScreen();
  });

  test('an error while rendering shows the error screen', async () => {
    const phone = await createPhoneWithWedding();
    const errorLog = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    phone.clock.getTime = () => NaN;

    await launchApp(phone);

    expect(await findText('Something went wrong')).toBeOnTheScreen();
    errorLog.mockRestore();
  });

  test('the first screen already has the stored counts', async () => {
    await launchWedding({ households: [CONFIRMED_WEBERS] });

    expect(getButtonLabels(/^Confirmed:/)).toEqual(['Confirmed: 1 household']);
  });

  test.each(['/unknown', '/households/unknown'])(
    'the link %s leads back to the start',
    async (path) => {
      await launchApp(await createPhoneWithWedding(), path);

      await pressButton('Go to the start');

      expect(await findText('Summer wedding')).toBeOnTheScreen();
    },
  );
});

import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import { createQrCode } from '../../src/domain/qr-code';
import {
  answerDialog,
  buildHouseholds,
  CONFIRMED_WEBERS,
  DECLINED,
  enterText,
  fetchPage,
  findButton,
  findControl,
  findIdleButton,
  findText,
  getButtonLabels,
  getListItemLabels,
  INVITED_WEBERS,
  launchWedding,
  moveAppToForeground,
  openHousehold,
  openSetting,
  openTab,
  pressButton,
  pressControl,
  readHousehold,
  readLink,
  replyAsGuest,
  shareLink,
  waitForRecord,
  waitUntil,
  WEBERS,
} from '../support/app';

describe('Share link', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWedding({ households: [WEBERS] });
  });

  test('opens the share sheet after the server has accepted the link', async () => {
    const requestsAtShareTime = [];
    phone.services.sharing.shareText = async () => {
      requestsAtShareTime.push(
        phone.requests.filter((request) => request.startsWith('PUT /invites')),
      );
      return { kind: 'dismissed' };
    };

    await shareLink();

    expect(await waitForRecord(requestsAtShareTime)).toHaveLength(1);
  });

  test('shares a message with the guests’ names and their link', async () => {
    await shareLink();

    expect(await waitForRecord(phone.sharedTexts)).toEqual({
      title: 'Summer wedding',
      message: `Dear Anna and Ben, we’re getting married on 13 September 2025 and would love you to be there! Please let us know if you can come: ${await readLink(phone, 'The Webers')}`,
    });
  });

  test('opens no share sheet for a new link while offline', async () => {
    phone.isOffline = true;

    await shareLink();

    expect((await answerDialog(phone, 'OK')).title).toBe('Can’t reach our server');
    expect(phone.sharedTexts).toEqual([]);
  });

  test('stays usable if the share sheet never answers', async () => {
    phone.shareResult = new Promise(() => undefined);
    await shareLink();
    await waitForRecord(phone.sharedTexts);
    phone.clock.advanceTime(1000);

    await pressButton('Share link');

    expect(await waitForRecord(phone.sharedTexts, 2)).toEqual(phone.sharedTexts[0]);
  });

  test('opens one share sheet for a double tap', async () => {
    await shareLink();
    await waitForRecord(phone.sharedTexts);

    await pressButton('Share link');

    await findIdleButton('Share link');
    expect(phone.sharedTexts).toHaveLength(1);
  });

  test('uses the saved invitation text, with the link added', async () => {
    await openSetting('Invitation message');
    await enterText('Your message', 'Hallo {names}!');
    await pressButton('Save');

    await shareLink();

    expect((await waitForRecord(phone.sharedTexts)).message).toBe(
      `Hallo Anna and Ben!\n${await readLink(phone, 'The Webers')}`,
    );
  });

  test('"Copy link" copies a link that works', async () => {
    await openHousehold();

    await pressButton('Copy link');

    expect(await fetchPage(await waitForRecord(phone.copiedTexts))).toContain('Anna Weber');
  });

  test('"Show QR code" draws the published link', async () => {
    await openHousehold();

    await pressButton('Show QR code');

    const image = await findControl('img', 'QR code of the reply link');
    expect(image.findByType(Path).props.d).toBe(
      createQrCode(await readLink(phone, 'The Webers')).path,
    );
  });
});

describe('Replace link', () => {
  let phone;
  let oldLink;
  let oldHousehold;

  beforeEach(async () => {
    phone = await launchWedding({ households: [CONFIRMED_WEBERS] });
    oldLink = await readLink(phone, 'The Webers');
    oldHousehold = await readHousehold(phone, 'The Webers');
    await openHousehold();
    await pressButton('Replace link');
    await answerDialog(phone, 'Replace link');
    await answerDialog(phone, 'OK');
  });

  test('ends the old link', async () => {
    expect(await fetchPage(oldLink)).toContain('This link is no longer valid');
  });

  test('moves the reply to the new link', async () => {
    expect(await fetchPage(await readLink(phone, 'The Webers'))).toContain(
      'Thanks, you can change this',
    );
  });

  test('keeps the household’s id', async () => {
    expect((await readHousehold(phone, 'The Webers')).id).toBe(oldHousehold.id);
  });
});

describe('Send invitations', () => {
  let phone;

  beforeEach(async () => {
    const repliedByPhone = { label: 'Grandma', guestNames: ['Rosa'], enteredReply: DECLINED };
    phone = await launchWedding({
      households: [...buildHouseholds(2), INVITED_WEBERS, repliedByPhone],
    });
    await pressButton('Send invitations');
    await findButton('Send to Household 2');
  });

  test('lists the households that still need a link', () => {
    expect(getButtonLabels(/^Send to/)).toEqual(['Send to Household 1', 'Send to Household 2']);
  });

  test('one tap records when the link was shared', async () => {
    await pressButton('Send to Household 1');

    expect(await findText('Link shared 12 June')).toBeOnTheScreen();
  });

  test('QR cards hold a working link for each chosen household', async () => {
    await pressButton('Print QR cards');
    await pressControl('checkbox', 'Household 1');

    await pressButton('Create 1 card');

    const links = (await waitForRecord(phone.sharedPdfs)).html.match(/http:[^<]+/g);
    expect(await Promise.all(links.map(fetchPage))).toEqual([expect.stringContaining('Person 2')]);
  });

  test('Undo after QR cards marks the links as not shared again', async () => {
    await pressButton('Print QR cards');
    await pressButton('Create 2 cards');
    await findText('2 links marked as shared');

    await pressButton('Undo');

    await waitUntil(() => expect(screen.getAllByText('Link not shared yet')).toHaveLength(2));
  });
});

describe('Reminders', () => {
  const INVITED_HOUSEHOLDS = buildHouseholds(3, { sharedDaysAgo: 9 });
  const ALL_SEND_BUTTONS = INVITED_HOUSEHOLDS.map(({ label }) => `Send to ${label}`);

  async function openReminders(households) {
    const phone = await launchWedding({ isUnlocked: true, households });
    await openTab('Reminders');
    return phone;
  }

  test('lists only awaiting households that have a link', async () => {
    await openReminders([
      ...INVITED_HOUSEHOLDS,
      CONFIRMED_WEBERS,
      { label: 'Rosa', guestNames: ['Rosa'] },
    ]);

    await waitUntil(() => expect(getButtonLabels(/^Send to/)).toEqual(ALL_SEND_BUTTONS));
  });

  test('a reminded row keeps its position', async () => {
    await openReminders(INVITED_HOUSEHOLDS);

    await pressButton('Send to Household 1');

    await findText('Reminded today');
    expect(getListItemLabels()).toEqual(['Household 1', 'Household 2', 'Household 3']);
  });

  test('a row stays when its household replies', async () => {
    const phone = await openReminders(INVITED_HOUSEHOLDS);
    await replyAsGuest(phone, 'Household 1', DECLINED);

    moveAppToForeground();

    await findText('Declined');
    expect(getListItemLabels()).toEqual(['Household 1', 'Household 2', 'Household 3']);
  });

  test('Undo restores the time of the previous reminder', async () => {
    await openReminders([{ ...WEBERS, sharedDaysAgo: 20, remindedDaysAgo: 9 }]);
    await pressButton('Send to The Webers');
    await findText('Reminded today');

    await pressButton('Undo');

    expect(await findText('Reminded 9 days ago')).toBeOnTheScreen();
  });

  test('a dismissed share sheet records nothing', async () => {
    const phone = await openReminders(INVITED_HOUSEHOLDS);
    phone.shareResult = Promise.resolve({ kind: 'dismissed' });
    await pressButton('Send to Household 1');
    await waitForRecord(phone.sharedTexts);

    phone.shareResult = Promise.resolve({ kind: 'shared' });
    await pressButton('Send to Household 2');

    await findText('Reminded Household 2');
    expect((await readHousehold(phone, 'Household 1')).lastReminderAt).toBeNull();
  });

  test('the message editor previews what is typed', async () => {
    await openReminders([INVITED_WEBERS]);
    await pressButton('Edit message');

    await enterText('Your message', 'Coming, {names}?');

    expect(
      await findText('Coming, Anna and Ben? their link Please reply by 1 August.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['Everyone has replied', [CONFIRMED_WEBERS]],
    ['1 awaiting household has no link yet.', [CONFIRMED_WEBERS, ...buildHouseholds(1)]],
    ['Nobody to remind yet', []],
  ])('the empty state can read "%s"', async (expectedText, households) => {
    await openReminders(households);

    expect(await findText(expectedText)).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import {
  buildHouseholds,
  CONFIRMED_WEBERS,
  createPhoneWithWedding,
  deleteHousehold,
  findButton,
  findIdleButton,
  findText,
  INVITED_WEBERS,
  launchApp,
  launchWedding,
  openSetting,
  openTab,
  pressButton,
  readHousehold,
  readLink,
  shareLink,
  waitForRecord,
  WEBERS,
} from '../support/app';

const AT_FREE_LIMIT = [...buildHouseholds(5, { sharedDaysAgo: 1 }), WEBERS];

describe('the free limit', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWedding({ households: AT_FREE_LIMIT });
  });

  test('does not apply to sharing a published link again', async () => {
    await shareLink('Household 5');

    expect((await waitForRecord(phone.sharedTexts)).message).toContain(
      await readLink(phone, 'Household 5'),
    );
  });

  test('frees the slot of a deleted household', async () => {
    await deleteHousehold(phone, 'Household 1');

    await shareLink();

    expect((await waitForRecord(phone.sharedTexts)).message).toContain('Anna and Ben');
  });

  test('is given as the reason on the Unlock screen', async () => {
    await shareLink();

    expect(await findText(/^You’ve used your 5 free links/)).toBeOnTheScreen();
  });

  test('applies to QR cards', async () => {
    await pressButton('Export');
    await pressButton('QR cards');

    await pressButton('Create 1 card');

    expect(await findText('Invite everyone')).toBeOnTheScreen();
  });

  test('lets the interrupted share continue after buying', async () => {
    await shareLink();

    await pressButton('Buy for €14.99');
    await pressButton('Continue');

    expect((await waitForRecord(phone.sharedTexts)).message).toContain('Anna and Ben');
  });

  test('leaves the household without a link if the couple does not buy', async () => {
    await shareLink();

    await pressButton('Close');

    await findIdleButton('Share link');
    expect((await readHousehold(phone, 'The Webers')).linkToken).toBeNull();
  });
});

describe('the Unlock screen', () => {
  async function openUnlock(storeAnswer = 'grant') {
    const phone = await launchWedding();
    phone.purchases.setStoreAnswer(storeAnswer);
    await openSetting('Unlock');
    return phone;
  }

  test('cannot buy before the price has loaded', async () => {
    await openUnlock('noAnswer');

    expect(await findButton('Loading the price…')).toBeDisabled();
  });

  test('is busy during the purchase', async () => {
    const phone = await openUnlock();
    await findButton(/^Buy for/);
    phone.purchases.setStoreAnswer('noAnswer');

    await pressButton(/^Buy for/);

    expect(await findButton(/^Buy for/)).toBeBusy();
  });

  test('reports an unreachable store', async () => {
    await openUnlock('unavailable');

    expect(await findText('Purchase unavailable, try again')).toBeOnTheScreen();
  });

  test('loads the price on another try', async () => {
    const phone = await openUnlock('unavailable');
    await findButton('Try again');
    phone.purchases.setStoreAnswer('grant');

    await pressButton('Try again');

    expect(await findButton('Buy for €14.99')).toBeEnabled();
  });

  test('shows no error after a cancelled purchase', async () => {
    await openUnlock('cancel');

    await pressButton(/^Buy for/);

    await findIdleButton(/^Buy for/);
    expect(screen.getByText('One purchase. No subscription.')).toBeOnTheScreen();
  });

  test('unlocks when a pending purchase is approved', async () => {
    const phone = await openUnlock('pending');
    await pressButton(/^Buy for/);
    await findText(/^Your purchase is waiting for approval/);

    await phone.purchases.approvePurchase();

    expect(await findText('You’re unlocked')).toBeOnTheScreen();
  });

  test('says when there is nothing to restore', async () => {
    await openUnlock();

    await pressButton('Restore purchase');

    expect(await findText(/^Nothing to restore/)).toBeOnTheScreen();
  });
});

describe('the unlock', () => {
  test('arrives at launch if the purchase completed while the app was closed', async () => {
    const phone = await createPhoneWithWedding();
    await phone.purchases.approvePurchase();

    await launchApp(phone, '/settings');

    expect(await findText('Unlocked')).toBeOnTheScreen();
  });

  test('works without the network or the store', async () => {
    const phone = await createPhoneWithWedding({ isUnlocked: true, households: [INVITED_WEBERS] });
    phone.isOffline = true;
    phone.purchases.setStoreAnswer('unavailable');
    await launchApp(phone, '/reminders');

    await pressButton('Send to The Webers');

    expect(await findText('Reminded today')).toBeOnTheScreen();
  });

  test('opens Reminders', async () => {
    await launchWedding({ households: [INVITED_WEBERS] });
    await openTab('Reminders');
    await pressButton('Unlock reminders');
    await findText(/^Reminders are part of the unlock/);

    await pressButton(/^Buy for/);
    await pressButton('Continue');

    expect(await findButton('Send to The Webers')).toBeOnTheScreen();
  });

  test.each([
    ['Unlock to export', 'sharedFiles', 'seating-export.json'],
    ['Caterer’s sheet', 'sharedPdfs', 'caterer-sheet.pdf'],
  ])('continues "%s" after buying', async (buttonName, recordName, expectedFileName) => {
    const phone = await launchWedding({ households: [CONFIRMED_WEBERS] });
    await pressButton('Export');
    await pressButton(buttonName);

    await pressButton(/^Buy for/);
    await pressButton('Continue');

    expect((await waitForRecord(phone[recordName])).fileName).toBe(expectedFileName);
  });
});

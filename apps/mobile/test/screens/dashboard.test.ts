import { screen } from '@testing-library/react-native';
import {
  answerDialog,
  BEEF,
  BOTH_ATTENDING,
  closeList,
  CONFIRMED_WEBERS,
  DECLINED,
  enterText,
  findButton,
  findLabel,
  findText,
  getButtonLabels,
  INVITED_WEBERS,
  launchWedding,
  moveAppToForeground,
  openHousehold,
  openTab,
  pressButton,
  pressControl,
  pullToRefresh,
  replyAsGuest,
  restartApp,
  RISOTTO,
  waitUntil,
  WEBERS,
} from '../support/app';

describe('fetching replies', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWedding({ households: [INVITED_WEBERS] });
    await pullToRefresh();
    await replyAsGuest(phone, 'The Webers', BOTH_ATTENDING);
  });

  test('happens at launch', async () => {
    await restartApp(phone);

    expect(await findButton('Confirmed: 1 household')).toBeOnTheScreen();
  });

  test('happens on a return to the foreground', async () => {
    moveAppToForeground();

    expect(await findButton('Confirmed: 1 household')).toBeOnTheScreen();
  });

  test('happens after 60 s on the Dashboard', async () => {
    phone.clock.advanceTime(60_000);

    expect(await findButton('Confirmed: 1 household')).toBeOnTheScreen();
  });

  test('is not scheduled while another tab is visible', async () => {
    await openTab('Guests');

    expect(phone.clock.getTimerDelays()).toEqual([]);
  });
});

test('a Dashboard without households leads to the first one', async () => {
  await launchWedding();

  await pressButton('Add a household');

  expect(await findText('Invited names')).toBeOnTheScreen();
});

test('one attendee is a person', async () => {
  await launchWedding({ households: [{ ...INVITED_WEBERS, reply: { mealIndexes: [BEEF] } }] });

  expect(screen.getByLabelText('1 person attending, of up to 2 invited')).toBeOnTheScreen();
});

describe('latest replies', () => {
  beforeEach(() => launchWedding({ households: [{ ...CONFIRMED_WEBERS, unseenReply: DECLINED }] }));

  test('a changed reply says what it replaced', async () => {
    expect(await findButton('The Webers, Now declined, was 2 attending, New')).toBeOnTheScreen();
  });

  test('opening the household removes the mark', async () => {
    await pressButton(/^The Webers/);

    await pressButton('Back');

    await waitUntil(() =>
      expect(getButtonLabels(/^The Webers/)).toEqual([expect.not.stringContaining('New')]),
    );
  });

  test('all can be marked as seen', async () => {
    await pressButton('See all replies');

    await pressButton('Mark all as seen');

    expect(await findText('You’re up to date')).toBeOnTheScreen();
  });
});

describe('reply details', () => {
  const reply = { ...BOTH_ATTENDING, dietary: 'Anna: no nuts', note: 'See you there' };

  beforeEach(() => launchWedding({ households: [{ ...INVITED_WEBERS, reply }] }));

  test.each([
    ['Allergies and diets', 'Anna: no nuts'],
    ['Notes to you', 'See you there'],
    ['Fish: 1', 'Ben Weber'],
    ['Risotto: 0', 'Not chosen yet'],
  ])('"%s" leads to "%s"', async (buttonName, expectedText) => {
    await pressButton(buttonName);

    expect(await findText(expectedText)).toBeOnTheScreen();
  });

  test('a hidden meal stays in the tally', async () => {
    await pressButton('Edit event');
    await pressButton('Hide Fish');

    await pressButton('Save');

    expect(await findButton('Fish (hidden): 1')).toBeOnTheScreen();
  });
});

describe('replies that the couple enters', () => {
  const ENTERED_REPLY = { mealIndexes: [RISOTTO, null], dietary: 'Anna is coeliac' };

  async function startAttendingReply(households) {
    const phone = await launchWedding({ households });
    phone.isOffline = true;
    await openHousehold();
    await pressButton('Enter their reply');
    await pressControl('radio', 'Yes, attending');
    await pressControl('radio', 'Risotto for Anna Weber');
  }

  test('count offline, without a link or the unlock', async () => {
    await startAttendingReply([WEBERS]);
    await pressControl('checkbox', 'Ben Weber');

    await pressButton('Save reply');

    await findText('1 of 2 attending · entered by you today, 18:04');
    await pressButton('Back');
    await openTab('Dashboard');
    expect(await findButton('Risotto: 1')).toBeOnTheScreen();
  });

  test('need a meal for each attendee', async () => {
    await startAttendingReply([WEBERS]);

    await pressButton('Save reply');

    expect(await findText('Choose a meal')).toBeOnTheScreen();
  });

  test('can name a plus-one', async () => {
    await startAttendingReply([{ ...WEBERS, guestNames: ['Anna Weber'], maxParty: 2 }]);
    await pressControl('checkbox', 'Plus-one');
    await enterText('Their name', 'Tom');
    await pressControl('radio', 'Beef for Plus-one');

    await pressButton('Save reply');

    expect(await findLabel('Tom: Beef')).toBeOnTheScreen();
  });

  test('ask before they cover a guest reply that arrived meanwhile', async () => {
    const phone = await launchWedding({ households: [INVITED_WEBERS] });
    await openHousehold();
    await pressButton('Enter their reply');
    await pressControl('radio', 'No, declined');
    await replyAsGuest(phone, 'The Webers', BOTH_ATTENDING);
    await pullToRefresh();

    await pressButton('Save reply');

    expect((await answerDialog(phone, 'Cancel')).title).toBe('They’ve just replied themselves');
  });

  describe('over a guest’s reply, after closing', () => {
    let phone;

    beforeEach(async () => {
      phone = await launchWedding({ households: [CONFIRMED_WEBERS] });
      await closeList(phone);
      await openHousehold();
      await pressButton('Change their reply');
      await pressControl('radio', 'No, declined');
      await pressButton('Save reply');
    });

    test('replace it', async () => {
      expect(await findText('Declined')).toBeOnTheScreen();
    });

    test('bring it back when they are removed', async () => {
      await pressButton('Remove the reply you entered');
      await answerDialog(phone, 'Remove');

      expect(await findLabel('Ben Weber: Fish')).toBeOnTheScreen();
    });
  });

  describe('after a newer guest reply', () => {
    let phone;

    beforeEach(async () => {
      phone = await launchWedding({
        households: [
          { ...INVITED_WEBERS, enteredReply: ENTERED_REPLY, unseenReply: BOTH_ATTENDING },
        ],
      });
    });

    test('are reported as replaced', async () => {
      expect(
        await findText('Now 2 attending, was 1 attending · replaces the reply entered by you'),
      ).toBeOnTheScreen();
    });

    test('keep their dietary text', async () => {
      await pressButton('Allergies and diets');

      expect(await findText('Anna is coeliac')).toBeOnTheScreen();
    });

    test('carry their dietary text into the next entered reply', async () => {
      await openHousehold();

      await pressButton('Change their reply');

      expect(await findLabel('Allergies and diets')).toHaveDisplayValue('Anna is coeliac');
    });

    test('lose their dietary text when the couple removes it', async () => {
      await openHousehold();

      await pressButton('Remove this note');
      await answerDialog(phone, 'Remove');

      await waitUntil(() => expect(screen.queryByText('Anna is coeliac')).toBeNull());
    });
  });
});

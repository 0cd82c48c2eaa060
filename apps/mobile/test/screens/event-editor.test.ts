import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  addHousehold,
  answerDialog,
  closeList,
  CONFIRMED_WEBERS,
  createEvent,
  DECLINED,
  enterText,
  fetchPage,
  fillEventForm,
  findButton,
  findText,
  getButtonLabels,
  INVITED_WEBERS,
  launchApp,
  launchWedding,
  pickDate,
  pressButton,
  readEvent,
  readHousehold,
  readLink,
  replyAsGuest,
  saveListOpen,
  shareLink,
  waitForRecord,
  waitUntil,
} from '../support/app';

async function readMealLabels(phone) {
  await findText('Meals');
  return (await readEvent(phone)).meals.map((meal) => meal.label);
}

describe('Create event', () => {
  test('an empty form shows a message for each field', async () => {
    await launchApp();
    await pressButton('Create your event');

    await pressButton('Create event');

    await findText('Add at least one meal');
    expect(screen.getAllByRole('alert')).toHaveLength(3);
  });

  test('each submit announces the first remaining error', async () => {
    const { calls: announcements } = jest.mocked(AccessibilityInfo.announceForAccessibility).mock;
    await launchApp();
    await createEvent({ name: '', meals: [''] });
    await findText('Add at least one meal');
    await enterText('Event name', 'Summer wedding');
    await new Promise(requestAnimationFrame);

    await pressButton('Create event');

    await waitForRecord(announcements, 2);
    expect(announcements.flat()).toEqual(['Give your event a name', 'Add at least one meal']);
  });

  test('a name that is too long stays in its field', async () => {
    await launchApp();

    await createEvent({ name: '💍'.repeat(83) });

    await findText('Use up to 80 characters (3 too many)');
    expect(screen.getByLabelText('Event name')).toHaveDisplayValue('💍'.repeat(83));
  });

  test('a corrected form is accepted', async () => {
    await launchApp();
    await createEvent({ meals: ['Beef', 'beef'] });
    await findText('Another meal has this name');

    await enterText('Meal 2', 'Fish');
    await pressButton('Create event');

    expect(await findButton('Fish: 0')).toBeOnTheScreen();
  });

  test('a blank meal row is ignored', async () => {
    const phone = await launchApp();

    await createEvent({ meals: ['Beef', '  ', 'Fish'] });

    expect(await readMealLabels(phone)).toEqual(['Beef', 'Fish']);
  });

  test('a thirteenth meal cannot be added', async () => {
    await launchApp();

    await fillEventForm({ meals: [...'ABCDEFGHIJKL'] });

    expect(getButtonLabels('Add a meal')).toEqual([]);
  });

  test('a past date needs a confirmation that names the deletion date', async () => {
    const phone = await launchApp();

    await createEvent({ date: '2024-09-13' });

    expect((await answerDialog(phone, 'Change date')).message).toBe(
      'With 13 September 2024 as your date, reply links stop working on 19 June 2025.',
    );
  });
});

describe('an event created offline', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchApp();
    phone.isOffline = true;
    await createEvent();
    await findText('Saved on this phone');
  });

  test('is marked not yet online', () => {
    expect(screen.getByText('Your event is not yet online')).toBeOnTheScreen();
  });

  test('cannot share a link', async () => {
    await addHousehold();

    await shareLink();

    expect((await answerDialog(phone, 'OK')).title).toBe('Your event is not yet online');
    expect(phone.sharedTexts).toEqual([]);
  });

  test('registers by itself when the network returns', async () => {
    phone.isOffline = false;

    phone.clock.advanceTime(30_000);

    expect(await findText('List open')).toBeOnTheScreen();
  });
});

describe('Edit event', () => {
  test('saved details reach the reply page', async () => {
    const phone = await launchWedding({ households: [INVITED_WEBERS] });
    const link = await readLink(phone, 'The Webers');
    await pressButton('Edit event');
    await enterText('Event name', 'Autumn wedding');
    await pickDate('Date', '2025-10-04');
    await enterText('Venue', 'The Old Mill');
    await pickDate('Reply-by date', '2025-09-01');
    await enterText('Message to your guests', 'Bring a coat');

    await pressButton('Save');

    for (const text of [
      'Autumn wedding',
      '4 October 2025',
      'The Old Mill',
      '1 September 2025',
      'Bring a coat',
    ]) {
      await waitUntil(async () => expect(await fetchPage(link)).toContain(text));
    }
  });

  test('the optional details start collapsed', async () => {
    await launchApp();
    await createEvent();

    await pressButton('Edit event');

    await findButton('Venue, reply-by date and message');
    expect(screen.queryByLabelText('Venue')).toBeNull();
  });

  test('a date before the reply-by date is refused', async () => {
    await launchWedding();
    await pressButton('Edit event');
    await pickDate('Date', '2025-07-01');

    await pressButton('Save');

    expect(await findText('Choose a date on or before the wedding day')).toBeOnTheScreen();
  });

  test('meals can be reordered', async () => {
    const phone = await launchWedding();
    await pressButton('Edit event');

    await pressButton('Reorder');
    await pressButton('Move Risotto up');
    await pressButton('Save');

    expect(await readMealLabels(phone)).toEqual(['Beef', 'Risotto', 'Fish']);
  });

  test('an unused meal can be deleted', async () => {
    const phone = await launchWedding({ households: [CONFIRMED_WEBERS] });
    await pressButton('Edit event');

    await pressButton('Remove Risotto');
    await pressButton('Save');

    expect(await readMealLabels(phone)).toEqual(['Beef', 'Fish']);
  });

  test('a chosen meal cannot be deleted by clearing its name', async () => {
    await launchWedding({ households: [CONFIRMED_WEBERS] });
    await pressButton('Edit event');

    await enterText('Meal 1', '');
    await pressButton('Save');

    expect(await findText('This chosen meal needs a name')).toBeOnTheScreen();
  });

  test('the last visible meal cannot be hidden', async () => {
    await launchWedding({ mealLabels: ['Beef', 'Fish'], households: [CONFIRMED_WEBERS] });
    await pressButton('Edit event');

    await pressButton('Hide Beef');
    await pressButton('Hide Fish');
    await pressButton('Save');

    expect(await findText('Keep at least one meal visible')).toBeOnTheScreen();
  });
});

describe('closing the list', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWedding({ households: [INVITED_WEBERS] });
  });

  test('says what guests will see', async () => {
    await saveListOpen(false);

    expect((await answerDialog(phone, 'Cancel')).message).toMatch(
      /^1 household hasn’t replied yet. Guests will still see their reply/,
    );
  });

  test('fetches the last replies', async () => {
    await saveListOpen(false);
    await replyAsGuest(phone, 'The Webers', DECLINED);

    await answerDialog(phone, 'Close list');

    await waitUntil(async () =>
      expect(await readHousehold(phone, 'The Webers')).toMatchObject({
        guestReply: { attending: false },
      }),
    );
  });

  test('offers a backup', async () => {
    await closeList(phone, 'Back up');

    expect(await findButton('Save backup file')).toBeOnTheScreen();
  });

  test('leaves the list shown as open while the change is queued', async () => {
    phone.isOffline = true;

    await closeList(phone);

    await findText('List open');
    expect(await findText('The list isn’t closed yet')).toBeOnTheScreen();
  });

  test('can be reversed', async () => {
    await closeList(phone);
    await findText('List closed');

    await saveListOpen(true);
    await findButton(/List open/);

    await expect(replyAsGuest(phone, 'The Webers', DECLINED)).resolves.toBeUndefined();
  });
});

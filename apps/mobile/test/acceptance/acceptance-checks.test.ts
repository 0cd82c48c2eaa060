import { screen } from '@testing-library/react-native';
import { fromPickerDate } from '../../src/platform/picker-date';
import { setTimeZone } from '../support/time-zone';
import {
  addHousehold,
  BEEF,
  BOTH_ATTENDING,
  buildHouseholds,
  closeList,
  CONFIRMED_WEBERS,
  createEvent,
  createPhoneWithWedding,
  createTestPhone,
  DECLINED,
  deleteHousehold,
  enterText,
  fetchPage,
  findText,
  FISH,
  getButtonLabels,
  INVITED_WEBERS,
  launchApp,
  launchWedding,
  openHousehold,
  openSetting,
  openTab,
  pressButton,
  pullToRefresh,
  readEvent,
  readHousehold,
  readLink,
  replyAsGuest,
  shareLink,
  START_TIME,
  waitForRecord,
  waitUntil,
  WEBERS,
} from '../support/app';

const getStatusTiles = () => getButtonLabels(/^(Confirmed|Awaiting|Declined):/);
const getMealTally = () => getButtonLabels(/^(Beef|Fish|Risotto):/);

afterEach(() => setTimeZone('UTC'));

describe('1. Create event', () => {
  test('the Dashboard shows 0/0/0', async () => {
    await launchApp();

    await createEvent({ name: 'Summer wedding', date: '2025-09-13' });

    await findText('Meals');
    expect(getStatusTiles()).toEqual([
      'Confirmed: 0 households',
      'Awaiting: 0 households',
      'Declined: 0 households',
    ]);
  });

  test('the event is registered', async () => {
    const phone = await launchApp();

    await createEvent({ name: 'Summer wedding', date: '2025-09-13' });

    await findText('Last synced just now');
    expect((await readEvent(phone)).serverEventId).toMatch(/^[0-9a-f-]{36}$/);
  });
});

test('2. Free limit: the sixth link leads to the Unlock screen', async () => {
  const phone = await launchWedding({ households: buildHouseholds(6) });

  for (const number of [1, 2, 3, 4, 5]) {
    await shareLink(`Household ${number}`);
    await waitForRecord(phone.sharedTexts, number);
    await pressButton('Back');
  }
  await shareLink('Household 6');

  expect(await findText('Invite everyone')).toBeOnTheScreen();
  expect(phone.sharedTexts).toHaveLength(5);
});

describe('3. Guest reply', () => {
  beforeEach(async () => {
    const phone = await launchWedding({ households: [WEBERS] });
    await shareLink();
    await waitForRecord(phone.sharedTexts);
    await pressButton('Back');
    await openTab('Dashboard');
    await replyAsGuest(phone, 'The Webers', { mealIndexes: [BEEF, FISH], dietary: 'nut allergy' });
    await pullToRefresh();
  });

  test('the household is confirmed', () => {
    expect(getStatusTiles()).toEqual([
      'Confirmed: 1 household',
      'Awaiting: 0 households',
      'Declined: 0 households',
    ]);
  });

  test('each chosen meal is counted once', () => {
    expect(getMealTally()).toEqual(['Beef: 1', 'Fish: 1', 'Risotto: 0']);
  });

  test('the allergy note is shown', async () => {
    await openHousehold();

    expect(screen.getByText('nut allergy')).toBeOnTheScreen();
  });
});

test('4. Late-evening date: the reply page shows the chosen day', async () => {
  setTimeZone('Europe/Berlin');
  const phone = await launchApp(
    createTestPhone({ startTime: Date.parse('2025-06-12T23:30+02:00') }),
  );

  // Android's picker returns the chosen day with the current time of day.
  await createEvent({ date: fromPickerDate(new Date('2025-09-13T23:30+02:00')) });
  await addHousehold();
  await shareLink();
  await waitForRecord(phone.sharedTexts);

  expect(await fetchPage(await readLink(phone, 'The Webers'))).toContain('13 September 2025');
});

describe('5. Edit reply', () => {
  beforeEach(async () => {
    const phone = await launchWedding({ households: [CONFIRMED_WEBERS] });
    await replyAsGuest(phone, 'The Webers', DECLINED);
    await pullToRefresh();
  });

  test('the counts update', () => {
    expect(getStatusTiles()).toEqual([
      'Confirmed: 0 households',
      'Awaiting: 0 households',
      'Declined: 1 household',
    ]);
  });

  test('the tally updates', () => {
    expect(getMealTally()).toEqual(['Beef: 0', 'Fish: 0', 'Risotto: 0']);
  });
});

describe('6. Close list', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWedding({ households: [CONFIRMED_WEBERS] });
    await closeList(phone);
    await findText('List closed');
  });

  test('the reply is read-only', async () => {
    const page = await fetchPage(await readLink(phone, 'The Webers'));

    expect(page).toContain('Beef');
    expect(page).not.toMatch(/<form|Change reply/);
  });

  test('a submit attempt is refused', async () => {
    await expect(replyAsGuest(phone, 'The Webers', DECLINED)).rejects.toThrow('received 409');
  });
});

describe('7. Reminders', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWedding({
      isUnlocked: true,
      households: buildHouseholds(2, { sharedDaysAgo: 9 }),
    });
    await openTab('Reminders');
    await pressButton('Send to Household 2');
    await findText('Reminded today');
  });

  test('the share text contains that household’s link', async () => {
    expect(phone.sharedTexts[0].message).toContain(await readLink(phone, 'Household 2'));
  });

  test('lastReminderAt is set', async () => {
    expect((await readHousehold(phone, 'Household 2')).lastReminderAt).toBe(START_TIME);
  });
});

describe('8. Export', () => {
  let phone;

  async function exportHouseholds() {
    const fileCount = phone.sharedFiles.length;
    await pressButton('Export');
    await pressButton('Share seating file');
    const file = await waitForRecord(phone.sharedFiles, fileCount + 1);
    await pressButton('Back');
    return JSON.parse(file.content).households;
  }

  beforeEach(async () => {
    const confirmedHouseholds = buildHouseholds(3, { sharedDaysAgo: 9 }).map(
      (household, index) => ({
        ...household,
        reply: { mealIndexes: [BEEF], dietary: `Diet ${index + 1}` },
      }),
    );
    phone = await launchWedding({
      isUnlocked: true,
      households: [...confirmedHouseholds, INVITED_WEBERS],
    });
  });

  test('the JSON has each confirmed household with its dietary note', async () => {
    const households = await exportHouseholds();

    expect(households.map(({ label, dietary }) => `${label}: ${dietary}`).sort()).toEqual([
      'Household 1: Diet 1',
      'Household 2: Diet 2',
      'Household 3: Diet 3',
    ]);
  });

  test('a later export keeps the same ids', async () => {
    const firstIds = (await exportHouseholds()).map(({ householdId }) => householdId);
    await replyAsGuest(phone, 'The Webers', BOTH_ATTENDING);
    await pullToRefresh();

    const secondIds = (await exportHouseholds()).map(({ householdId }) => householdId);

    expect(secondIds).toEqual([...firstIds, (await readHousehold(phone, 'The Webers')).id].sort());
  });
});

describe('9. Edit meals', () => {
  let phone;

  async function saveAndFetchPage() {
    await pressButton('Save');
    await findText('Meals');
    await pullToRefresh();
    return fetchPage(await readLink(phone, 'Household 1'));
  }

  beforeEach(async () => {
    phone = await launchWedding({
      households: [CONFIRMED_WEBERS, ...buildHouseholds(1, { sharedDaysAgo: 1 })],
    });
    await pressButton('Edit event');
  });

  test('a chosen meal offers Hide but not Remove', async () => {
    await findText('Meal choices');

    expect(getButtonLabels(/^(Hide|Remove) (Beef|Risotto)/)).toEqual([
      'Hide Beef',
      'Remove Risotto',
      'Hide Risotto',
    ]);
  });

  test('the reply page shows a renamed meal', async () => {
    await enterText('Meal 1', 'Braised ox cheek');

    expect(await saveAndFetchPage()).toContain('Braised ox cheek');
  });

  test('the reply page no longer offers a hidden meal', async () => {
    await pressButton('Hide Beef');

    expect((await saveAndFetchPage()).match(/Beef|Fish|Risotto/g)).toEqual(['Fish', 'Risotto']);
  });
});

test('10. Offline: cached counts are shown with the offline banner', async () => {
  const phone = await createPhoneWithWedding({ households: [CONFIRMED_WEBERS] });
  phone.clock.advanceTime(3_600_000);
  phone.isOffline = true;

  await launchApp(phone);

  expect(await findText('Offline, last synced 18:04')).toBeOnTheScreen();
  expect(getStatusTiles()).toContain('Confirmed: 1 household');
});

test('11. Revoke: a deleted household’s link is no longer valid', async () => {
  const phone = await launchWedding({ households: [INVITED_WEBERS] });
  const link = await readLink(phone, 'The Webers');

  await deleteHousehold(phone);

  await waitUntil(async () =>
    expect(await fetchPage(link)).toContain('This link is no longer valid'),
  );
});

test('12. Restore purchase: a reinstalled app is unlocked', async () => {
  const { purchases } = await launchWedding();
  await openSetting('Unlock');
  await pressButton(/^Buy for/);
  await findText('You’re unlocked');
  screen.unmount();
  await launchApp(createTestPhone({ purchases }));
  await createEvent();
  await openSetting('Unlock');

  await pressButton('Restore purchase');

  await findText('Purchase restored');
  await pressButton('Continue');
  expect(await findText('Unlocked')).toBeOnTheScreen();
});

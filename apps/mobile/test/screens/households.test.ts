import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import {
  answerDialog,
  CONFIRMED_WEBERS,
  createPhoneWithWedding,
  deleteHousehold,
  enterText,
  fetchPage,
  fillHouseholdForm,
  findButton,
  findControl,
  findLabel,
  findText,
  getButtonLabels,
  INVITED_WEBERS,
  launchApp,
  launchWedding,
  openHousehold,
  openTab,
  pressButton,
  pressControl,
  readHouseholds,
  readLink,
  waitUntil,
} from '../support/app';

const getRowLabels = () => getButtonLabels(/, (Confirmed|Awaiting|Declined)$/);

async function waitForRows(expectedLabels) {
  await waitUntil(() =>
    expect(getRowLabels().map((label) => label.split(',')[0])).toEqual(expectedLabels),
  );
}

describe('Guest list', () => {
  const households = [
    CONFIRMED_WEBERS,
    { label: 'The Peñas', guestNames: ['Zoë Peña'], sharedDaysAgo: 0 },
    { label: 'Ingrid Berg', guestNames: ['Ingrid Berg'] },
  ];

  test('the empty state invites the first household', async () => {
    await launchWedding();

    await openTab('Guests');

    expect(await findText('Add your first household')).toBeOnTheScreen();
  });

  test('each row says where its household stands', async () => {
    await launchWedding({ households });

    await openTab('Guests');

    await waitUntil(() =>
      expect(getRowLabels()).toEqual([
        'Ingrid Berg, Link not shared yet, Awaiting',
        'The Peñas, Link shared 12 June, Awaiting',
        'The Webers, 2 attending, Confirmed',
      ]),
    );
  });

  test('a filter keeps the households with its status', async () => {
    await launchWedding({ households });
    await openTab('Guests');

    await pressControl('radio', 'Awaiting 2');

    await waitForRows(['Ingrid Berg', 'The Peñas']);
  });

  test('a Dashboard tile opens the filtered list', async () => {
    await launchWedding({ households });

    await pressButton('Confirmed: 1 household');

    await waitForRows(['The Webers']);
  });

  test('the search finds a guest without the accents', async () => {
    await launchWedding({ households });
    await openTab('Guests');

    await enterText('Search names', 'ZOE pena');

    await waitForRows(['The Peñas']);
  });

  test('a search without matches says so', async () => {
    await launchWedding({ households });
    await openTab('Guests');

    await enterText('Search names', 'Xavier');

    expect(await findText('No household matches “Xavier”.')).toBeOnTheScreen();
  });
});

describe('New household', () => {
  let phone;

  async function readSavedHouseholds() {
    await findControl('radio', /^All/);
    return readHouseholds(phone);
  }

  beforeEach(async () => {
    phone = await launchWedding();
    await fillHouseholdForm('The Webers', ['Anna Weber', 'Ben Weber']);
  });

  test('the maximum party size defaults to the number of names', async () => {
    await pressButton('Add a name');
    await pressButton('Save');

    expect(await readSavedHouseholds()).toMatchObject([
      { guests: [{ name: 'Anna Weber' }, { name: 'Ben Weber' }], maxParty: 2 },
    ]);
  });

  test('a larger party size adds a plus-one', async () => {
    await pressButton('Increase maximum party size');

    expect(await findText('Includes 1 plus-one')).toBeOnTheScreen();
  });

  test('Return in the last name adds a row', () => {
    fireEvent(screen.getByLabelText('Name 2'), 'submitEditing');

    expect(screen.getByLabelText('Name 3')).toHaveProp('autoFocus', true);
  });

  test('a missing label gets a message', async () => {
    await enterText('Household name', ' ');

    await pressButton('Save');

    expect(await findText('Give this household a name')).toBeOnTheScreen();
  });

  test('a double tap saves once', async () => {
    const saveButton = await findButton('Save');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);

    expect(await readSavedHouseholds()).toHaveLength(1);
  });

  test('"Save and add another" empties the form', async () => {
    await pressButton('Save and add another');

    await findText('Added The Webers');
    expect(screen.getByLabelText('Name 1')).toHaveDisplayValue('');
  });

  test('"Keep editing" after a back gesture keeps what was typed', async () => {
    act(() => router.back());

    await answerDialog(phone, 'Keep editing');

    await pressButton('Save');
    expect(await readSavedHouseholds()).toMatchObject([{ label: 'The Webers' }]);
  });

  test('"Discard" leaves without saving', async () => {
    await pressButton('Close');

    await answerDialog(phone, 'Discard');

    expect(await findText('Add your first household')).toBeOnTheScreen();
  });
});

describe('Edit household', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchWedding({ households: [CONFIRMED_WEBERS] });
    await openHousehold();
    await pressButton('Edit household');
  });

  test('a corrected name keeps its meal', async () => {
    await enterText('Name 2', 'Benjamin Weber');

    await pressButton('Save');

    expect(await findLabel('Benjamin Weber: Fish')).toBeOnTheScreen();
  });

  test.each([
    ['Remove Ben Weber', 'Their reply includes someone you removed'],
    ['Decrease maximum party size', 'More people than you now invite'],
  ])('"%s" flags the reply', async (buttonName, expectedTitle) => {
    await pressButton(buttonName);

    await pressButton('Save');

    expect(await findText(expectedTitle)).toBeOnTheScreen();
  });

  test('an edit made offline says that guests do not see it yet', async () => {
    phone.isOffline = true;
    await enterText('Name 2', 'Benjamin Weber');

    await pressButton('Save');

    expect(await findText('Guests don’t see your changes yet')).toBeOnTheScreen();
  });

  test('a cancelled deletion keeps the household', async () => {
    await pressButton('Delete household');

    await answerDialog(phone, 'Cancel');

    await pressButton('Close');
    expect(await readHouseholds(phone)).toHaveLength(1);
  });
});

test('a household deleted offline is revoked after a restart', async () => {
  const phone = await launchWedding({ households: [INVITED_WEBERS] });
  const link = await readLink(phone, 'The Webers');
  phone.isOffline = true;
  await deleteHousehold(phone);
  screen.unmount();
  phone.isOffline = false;

  await launchApp(phone);

  await waitUntil(async () =>
    expect(await fetchPage(link)).toContain('This link is no longer valid'),
  );
});

test('a failed save keeps what was typed', async () => {
  const phone = await createPhoneWithWedding();
  const createAdapter = jest.spyOn(phone.services, 'createDatabaseAdapter');
  await launchApp(phone);
  await fillHouseholdForm();
  const adapter = createAdapter.mock.results[0].value;
  adapter.batch = (_operations, callback) =>
    callback({ error: new Error('database or disk is full') });

  await pressButton('Save');

  expect((await answerDialog(phone, 'OK')).title).toBe('Your changes weren’t saved');
  expect(screen.getByLabelText('Household name')).toHaveDisplayValue('The Webers');
});

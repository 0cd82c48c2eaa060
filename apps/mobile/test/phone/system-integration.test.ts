import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { BackHandler, Platform, StatusBar, useColorScheme } from 'react-native';
import {
  answerDialog,
  buildHouseholds,
  CONFIRMED_WEBERS,
  enterText,
  findText,
  launchApp,
  launchWedding,
  measureLists,
  openSetting,
  pressButton,
  readHousehold,
} from '../support/app';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

afterEach(() => jest.mocked(useColorScheme).mockReturnValue('light'));

test('the splash screen stays until the stored event is on the screen', async () => {
  const titleCounts = [];
  jest
    .mocked(hideSplashScreen)
    .mockImplementationOnce(() => titleCounts.push(screen.queryAllByText('Summer wedding').length));

  await launchWedding();

  expect(titleCounts).toEqual([1]);
});

test.each([
  ['light', 'dark-content'],
  ['dark', 'light-content'],
])('in %s mode the status bar has %s', async (colorScheme, expectedStyle) => {
  jest.mocked(useColorScheme).mockReturnValue(colorScheme);

  await launchApp();

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(expectedStyle);
});

describe('an edited form', () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  let phone;

  beforeEach(async () => {
    phone = await launchWedding();
    await pressButton('Edit event');
    await enterText('Event name', 'Autumn wedding');
  });

  test('asks before the hardware back button leaves it', async () => {
    act(() => void addBackListener.mock.lastCall[1]());

    expect((await answerDialog(phone, 'Keep editing')).title).toBe('Discard your changes?');
  });

  test('blocks the native dismiss gesture', () => {
    const nativeScreens = screen.UNSAFE_root.findAll(
      (view) => 'preventNativeDismiss' in view.props,
    );

    expect(nativeScreens.at(-1).props.preventNativeDismiss).toBe(true);
  });
});

test('every control of the main screens has an accessible name', async () => {
  const phone = await launchWedding({
    isUnlocked: true,
    households: [CONFIRMED_WEBERS, ...buildHouseholds(1, { sharedDaysAgo: 1 })],
  });
  const householdPath = `/households/${(await readHousehold(phone, 'The Webers')).id}`;
  const role = /button|checkbox|radio/;

  for (const path of [
    '/',
    '/guests',
    '/reminders',
    '/settings',
    householdPath,
    `${householdPath}/edit`,
    '/edit-event',
  ]) {
    act(() => router.navigate(path));
    measureLists();

    const unnamedCount =
      screen.getAllByRole(role).length - screen.getAllByRole(role, { name: /\w/ }).length;
    expect({ path, unnamedCount }).toEqual({ path, unnamedCount: 0 });
  }
});

test('the privacy screen says whether the phone’s own backup has the list', async () => {
  await launchWedding();

  await openSetting('What is stored where');

  const expectedText =
    Platform.OS === 'ios' ? /includes the list/ : /isn’t part of your phone’s own backup/;
  expect(await findText(expectedText)).toBeOnTheScreen();
});

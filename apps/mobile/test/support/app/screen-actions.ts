import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, Platform, RefreshControl } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import type { TestPhone } from './test-phone';
import { waitUntil } from './wait-until';

type Name = string | RegExp;

// A failing `getBy` query formats the whole tree for its error, which is too slow to retry.
function findElement(queryElement: () => ReactTestInstance | null, description: string) {
  return waitUntil(() => {
    const element = queryElement();
    if (element === null) throw new Error(`The screen has no ${description}`);
    return element;
  });
}

export function findText(text: Name) {
  return findElement(() => screen.queryByText(text), `text ${text}`);
}

export function findLabel(label: string) {
  return findElement(() => screen.queryByLabelText(label), `element with label ${label}`);
}

export function findControl(role: string, name: Name, state = {}) {
  return findElement(() => screen.queryByRole(role, { name, ...state }), `${role} ${name}`);
}

/** Waits until the button can be pressed. */
export function findIdleButton(name: Name) {
  return findControl('button', name, { busy: false, disabled: false });
}

export function findButton(name: Name) {
  return findControl('button', name);
}

/** Returns the labels of the buttons that match `name`, from top to bottom. */
export function getButtonLabels(name: Name) {
  return screen.queryAllByRole('button', { name }).map((button) => button.props.accessibilityLabel);
}

export async function pressButton(name: Name) {
  fireEvent.press(await findIdleButton(name));
}

export async function pressControl(role: string, name: Name) {
  fireEvent.press(await findControl(role, name));
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(await findLabel(label), text);
}

export async function pickDate(fieldLabel: string, date: string) {
  await pressButton(new RegExp(`^${fieldLabel},`));
  fireEvent(screen.getByLabelText('Date picker'), 'confirm', date);
}

export async function openTab(name: string) {
  // iOS has no tab role, so the navigator names the buttons "Guests, tab, 2 of 4".
  if (Platform.OS === 'ios') await pressControl('button', new RegExp(`^${name}, tab`));
  else await pressControl('tab', name);
}

/** Waits for the next system alert, presses one of its buttons and returns its texts. */
export async function answerDialog(phone: TestPhone, buttonText: string) {
  await waitUntil(() => expect(phone.openDialogs).not.toEqual([]));
  const { title, message, buttons, resolve } = phone.openDialogs.shift();
  const button = buttons.find(({ text }) => text === buttonText);
  if (button === undefined) throw new Error(`Dialog "${title}" has no button "${buttonText}"`);
  resolve(button.style !== 'cancel');
  return { title, message };
}

/** Waits until `records` has `count` entries, and returns the last. */
export async function waitForRecord(records, count = 1) {
  await waitUntil(() => expect(records).toHaveLength(count));
  return records.at(-1);
}

/** Resolves when the Dashboard's sync has ended. */
export async function pullToRefresh() {
  const getProps = () => screen.UNSAFE_getByType(RefreshControl).props;
  act(() => getProps().onRefresh());
  await waitUntil(() => expect(getProps().refreshing).toBe(false));
}

export function moveAppToForeground() {
  for (const [eventType, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventType === 'change') listener('active');
  }
}

import { fireEvent } from '@testing-library/react-native';
import {
  answerDialog,
  enterText,
  findButton,
  findLabel,
  openTab,
  pickDate,
  pressButton,
} from './screen-actions';
import type { TestPhone } from './test-phone';

async function enterRows(rowLabel: string, addLabel: string, texts: string[]) {
  for (const [index, text] of texts.entries()) {
    if (index > 0) await pressButton(addLabel);
    await enterText(`${rowLabel} ${index + 1}`, text);
  }
}

export async function fillEventForm({
  name = 'Summer wedding',
  date = '2025-09-13',
  meals = ['Beef', 'Fish', 'Risotto'],
} = {}) {
  await pressButton('Create your event');
  await enterText('Event name', name);
  await pickDate('Date', date);
  await enterRows('Meal', 'Add a meal', meals);
}

export async function createEvent(values?: Parameters<typeof fillEventForm>[0]) {
  await fillEventForm(values);
  await pressButton('Create event');
}

export async function fillHouseholdForm(label = 'The Webers', names = ['Anna Weber', 'Ben Weber']) {
  await openTab('Guests');
  await pressButton('Add a household');
  await enterText('Household name', label);
  await enterRows('Name', 'Add a name', names);
}

export async function addHousehold(label?: string, names?: string[]) {
  await fillHouseholdForm(label, names);
  await pressButton('Save');
}

export async function openHousehold(label = 'The Webers') {
  await openTab('Guests');
  await pressButton(new RegExp(`^${label},`));
  await findButton('Share link');
}

export async function shareLink(label?: string) {
  await openHousehold(label);
  await pressButton('Share link');
}

/** Ends on the Guest list. */
export async function deleteHousehold(phone: TestPhone, label?: string) {
  await openHousehold(label);
  await pressButton('Edit household');
  await pressButton('Delete household');
  await answerDialog(phone, 'Delete');
  await findButton('Add a household');
}

export async function saveListOpen(isOpen: boolean) {
  await pressButton('Edit event');
  fireEvent(await findLabel('List open'), 'valueChange', isOpen);
  await pressButton('Save');
}

export async function closeList(phone: TestPhone, backupAnswer = 'Not now') {
  await saveListOpen(false);
  await answerDialog(phone, 'Close list');
  await answerDialog(phone, backupAnswer);
}

export async function openSetting(name: string) {
  await openTab('Settings');
  await pressButton(name);
}

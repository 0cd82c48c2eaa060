import type { Page } from 'playwright-core';

// Screens below the top one stay in the DOM. Role locators skip them, text and label locators do not.

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).first().click();
}

export async function pressDialogButton(page: Page, name: string) {
  await page.locator('dialog[open]').getByRole('button', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name }).click();
}

export async function waitForText(page: Page, text: string | RegExp) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function pickEventDate(page: Page, date: string) {
  await pressButton(page, /^Date,/);
  await page.getByLabel('Selected date').fill(date);
  await pressDialogButton(page, 'Done');
}

async function fillRows(page: Page, rowLabel: string, addLabel: string, texts: string[]) {
  for (const [index, text] of texts.entries()) {
    if (index > 0) await pressButton(page, addLabel);
    await fillField(page, `${rowLabel} ${index + 1}`, text);
  }
}

export async function fillEventForm(page: Page) {
  await fillField(page, 'Event name', 'Nora & Elias');
  await pickEventDate(page, `${new Date().getFullYear() + 1}-09-11`);
  await fillRows(page, 'Meal', 'Add a meal', ['Braised beef', 'Sea bass', 'Wild mushroom risotto']);
}

export async function fillHouseholdForm(page: Page) {
  await fillField(page, 'Household name', 'The Webers');
  await fillRows(page, 'Name', 'Add a name', ['Anna Weber', 'Ben Weber']);
}

export async function createEvent(page: Page) {
  await pressButton(page, 'Create your event');
  await fillEventForm(page);
  await pressButton(page, 'Create event');
}

/** Opens the first household that the search finds for `query`. */
export async function openHousehold(page: Page, query: string) {
  await openTab(page, 'Guests');
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name: query }).first().click();
}

import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  createEvent,
  fillHouseholdForm,
  getButton,
  openHousehold,
  openTab,
  pressButton,
  pressDialogButton,
} from '../support/app-page';
import { startAppPreview } from '../support/app-preview';
import { launchBrowser } from '../support/browser';

let preview;
let browser;

// Metro's first build has no cache.
beforeAll(async () => {
  preview = await startAppPreview();
  browser = await launchBrowser();
}, 420_000);

afterAll(async () => {
  await browser?.close();
  await preview?.close();
});

async function replyAsGuest(link: string) {
  const page = await browser.newPage({ locale: 'en-GB' });
  await page.goto(link);
  await page.getByLabel('Yes, with pleasure').check();
  await page.getByRole('radio', { name: 'Braised beef' }).nth(0).check();
  await page.getByRole('radio', { name: 'Sea bass' }).nth(1).check();
  await page.getByLabel('Allergies').fill('Anna has a nut allergy');
  await page.getByRole('button', { name: 'Send reply' }).click();
  await page.getByText('Thanks, you can change this until the list closes').waitFor();
}

test('a reply to a shared link arrives on the Dashboard', { timeout: 180_000 }, async () => {
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  await page.goto(preview.previewUrl);
  await createEvent(page);
  await pressButton(page, 'Add a household');
  await fillHouseholdForm(page);
  await pressButton(page, 'Save');
  await openHousehold(page, 'The Webers');
  await pressButton(page, 'Share link');
  const link = await page.getByRole('dialog').getByRole('link').getAttribute('href');
  await pressDialogButton(page, 'Done');

  await replyAsGuest(link);
  await pressButton(page, 'Back');
  await openTab(page, 'Dashboard');

  await getButton(page, 'Confirmed: 1 household').waitFor();
  const figures = await getButton(page, /: \d/).evaluateAll((buttons) =>
    buttons.map((button) => button.ariaLabel),
  );
  expect(figures).toEqual([
    'Confirmed: 1 household',
    'Awaiting: 0 households',
    'Declined: 0 households',
    'Braised beef: 1',
    'Sea bass: 1',
    'Wild mushroom risotto: 0',
  ]);
  await pressButton(page, /^Allergies and diets/);
  expect(await getButton(page, /nut allergy/).innerText()).toBe(
    'The Webers\nAnna has a nut allergy',
  );
});

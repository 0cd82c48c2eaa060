import type { Page } from 'playwright-core';
import type { StoreAnswer } from '../../apps/mobile/dev/fake-purchase-service';
import type { SAMPLES } from '../../apps/mobile/dev/samples/samples';

// Each function takes the phone-sized page that shows the app, and operates the panel in a second
// page. The first must therefore come from `context.newPage()`, not from `browser.newPage()`.

const ACTION_TIMEOUT_MS = 180_000;

async function operatePanel(page: Page, operate: (panel: Page) => Promise<unknown>) {
  const panel = await page.context().newPage();
  await panel.goto(new URL('/?panel', page.url()).href);
  await operate(panel);
  await panel.close();
}

async function runPanelAction(panel: Page, buttonName: string) {
  await panel.getByRole('button', { name: buttonName }).click();
  const status = await panel
    .getByRole('status')
    .filter({ hasText: /^(Done|Failed):/ })
    .innerText({ timeout: ACTION_TIMEOUT_MS });
  if (status.startsWith('Failed')) throw new Error(`Panel action "${buttonName}": ${status}`);
}

/** Resolves when the app has loaded again, at its first screen. */
async function operatePanelWithRestart(page: Page, operate: (panel: Page) => Promise<unknown>) {
  await operatePanel(page, (panel) =>
    Promise.all([page.waitForEvent('load', { timeout: ACTION_TIMEOUT_MS }), operate(panel)]),
  );
}

export async function loadSample(page: Page, sampleName: keyof typeof SAMPLES) {
  await operatePanelWithRestart(page, (panel) => runPanelAction(panel, sampleName));
}

export async function removeSecret(page: Page) {
  await operatePanelWithRestart(page, (panel) => runPanelAction(panel, 'Remove the secret'));
}

/** Turning the failure on restarts the app. Turning it off lets the app's own retry succeed. */
export async function setDatabaseFailure(page: Page, hasFailure: boolean) {
  const operate = hasFailure ? operatePanelWithRestart : operatePanel;
  await operate(page, (panel) => panel.getByLabel('Database fails to open').setChecked(hasFailure));
}

export async function setNetworkOff(page: Page, isOffline: boolean) {
  await operatePanel(page, (panel) => panel.getByLabel('Network off').setChecked(isOffline));
}

export async function setStoreAnswer(page: Page, storeAnswer: StoreAnswer) {
  await operatePanel(page, (panel) => panel.getByLabel('Store answer').selectOption(storeAnswer));
}

export async function approvePurchase(page: Page) {
  await operatePanel(page, (panel) => runPanelAction(panel, 'Approve the purchase'));
}

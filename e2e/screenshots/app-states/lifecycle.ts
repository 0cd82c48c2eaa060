import {
  openTab,
  pickEventDate,
  pressButton,
  pressDialogButton,
  waitForText,
} from '../../support/app-page';
import { removeSecret, setNetworkOff } from '../../support/preview-panel';
import type { AppScenario } from '../app-scenario';

export const CLOSING: AppScenario = {
  name: 'closing',
  sample: 'Nora & Elias',
  async run({ page, captureState }) {
    await setNetworkOff(page, true);
    await pressButton(page, /List open/);
    await captureState('dashboard-offline');

    await pressButton(page, 'Edit event');
    await pressButton(page, 'Hide Sea bass');
    await page.getByRole('switch', { name: 'List open' }).click();
    await captureState('edit-event-hidden-meal');
    await pressButton(page, 'Reorder');
    await captureState('edit-event-reorder');
    await pressButton(page, 'Save');
    await captureState('close-list-confirmation');
    await pressDialogButton(page, 'Close list');
    await pressDialogButton(page, 'Back up');
    await pressButton(page, 'Save backup file');
    await captureState('backup');
    await page.getByRole('checkbox').click();
    await pressButton(page, 'Save backup file');
    await waitForText(page, 'I’ve saved the file');
    await captureState('backup-unconfirmed');
    await pressButton(page, 'I’ve saved the file');
    await captureState('backup-saved');
    await pressButton(page, 'Back');
    await captureState('dashboard-change-queued');

    await setNetworkOff(page, false);
    await pressButton(page, /List (open|closed)/);
    await waitForText(page, 'List closed');
    await captureState('dashboard-closed');
    await openTab(page, 'Reminders');
    await captureState('reminders-closed');
    await openTab(page, 'Settings');
    await pressButton(page, /^What is stored where/);
    await captureState('privacy');

    await removeSecret(page);
    await waitForText(page, 'missing your event’s key');
    await captureState('dashboard-secret-missing');
    await openTab(page, 'Settings');
    await pressButton(page, /^Back up/);
    await captureState('backup-secret-missing');
  },
};

export const EXPIRY: AppScenario = {
  name: 'expiry',
  sample: 'Nora & Elias',
  async run({ page, server, captureState }) {
    await pressButton(page, 'Edit event');
    await pickEventDate(page, '2024-09-14');
    await pressButton(page, 'Remove reply-by date');
    await pressButton(page, 'Save');
    const push = page.waitForResponse((response) => response.request().method() === 'PUT');
    await pressDialogButton(page, 'Use this date');
    await push;

    await server.database.query(`DELETE FROM events WHERE date = '2024-09-14'`);
    await page.reload();
    await waitForText(page, 'Your server data has been deleted');
    await captureState('dashboard-expired');
    await openTab(page, 'Reminders');
    await captureState('reminders-expired');
  },
};

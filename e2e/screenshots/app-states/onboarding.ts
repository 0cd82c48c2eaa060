import {
  createEvent,
  fillEventForm,
  fillHouseholdForm,
  openTab,
  pickEventDate,
  pressButton,
  waitForText,
} from '../../support/app-page';
import { approvePurchase, setDatabaseFailure, setNetworkOff } from '../../support/preview-panel';
import type { AppScenario } from '../app-scenario';

export const ONBOARDING: AppScenario = {
  name: 'onboarding',
  async run({ page, captureState }) {
    await waitForText(page, 'Create your event');
    await captureState('welcome');
    await pressButton(page, 'Restore from a backup');
    await pressButton(page, 'Restore');
    await captureState('restore-error');
    await pressButton(page, 'Back');

    await pressButton(page, 'Create your event');
    await pressButton(page, 'Create event');
    await captureState('create-event-errors');
    await fillEventForm(page);
    await captureState('create-event');
    await pressButton(page, 'Create event');
    await waitForText(page, 'Last synced');
    await captureState('dashboard-empty');

    await openTab(page, 'Guests');
    await captureState('guests-empty');
    await pressButton(page, 'Add a household');
    await pressButton(page, 'Save');
    await captureState('household-editor-errors');
    await fillHouseholdForm(page);
    await pressButton(page, 'Save and add another');
    await captureState('household-editor-another');
    await pressButton(page, 'Close');
    await openTab(page, 'Dashboard');
    await captureState('dashboard-first-household');
  },
};

export const EMPTY_STATES: AppScenario = {
  name: 'empty-states',
  async run({ page, captureState }) {
    await setNetworkOff(page, true);
    await createEvent(page);
    await captureState('dashboard-not-yet-online');
    await setNetworkOff(page, false);

    const buttonsByState = {
      'export-empty': 'Export',
      'meal-empty': /^Sea bass/,
      'allergies-empty': /^Allergies and diets/,
      'notes-empty': /^Notes to you/,
    };
    for (const [stateName, buttonName] of Object.entries(buttonsByState)) {
      await pressButton(page, buttonName);
      await captureState(stateName);
      await pressButton(page, 'Back');
    }

    await openTab(page, 'Reminders');
    await captureState('reminders-locked');
    await approvePurchase(page);
    await waitForText(page, 'Nobody to remind yet');
    await captureState('reminders-no-households');
    await pressButton(page, 'Add a household');
    await fillHouseholdForm(page);
    await pressButton(page, 'Save');
    await captureState('reminders-no-links');

    await openTab(page, 'Guests');
    await pressButton(page, /^The Webers/);
    await pressButton(page, /^Enter their reply/);
    await page.getByRole('radio', { name: 'Yes, attending' }).click();
    await page.getByRole('checkbox', { name: 'Ben Weber' }).click();
    await pressButton(page, 'Save reply');
    await captureState('reply-editor-error');
    await page.getByRole('radio', { name: 'Sea bass for Anna Weber' }).click();
    await pressButton(page, 'Save reply');
    await captureState('household-entered-reply');
    await pressButton(page, 'Back');
    await openTab(page, 'Reminders');
    await captureState('reminders-everyone-replied');
    await openTab(page, 'Dashboard');
    await captureState('dashboard-one-person');

    await pressButton(page, 'Edit event');
    await pickEventDate(page, '2020-09-11');
    await pressButton(page, 'Save');
    await captureState('edit-event-past-date');
  },
};

export const ERRORS: AppScenario = {
  name: 'errors',
  async run({ page, captureState }) {
    await page.goto(new URL('/unknown', page.url()).href);
    await waitForText(page, 'There’s nothing here');
    await captureState('not-found');
    await setDatabaseFailure(page, true);
    await waitForText(page, 'Your list didn’t open');
    await captureState('database-error');
  },
};

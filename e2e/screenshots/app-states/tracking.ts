import {
  openHousehold,
  openTab,
  pressButton,
  pressDialogButton,
  waitForText,
} from '../../support/app-page';
import type { AppScenario, ScenarioContext } from '../app-scenario';

/** Visits each screen that shows the wedding's data. `suffix` tells the samples' pictures apart. */
async function captureDataScreens(
  context: ScenarioContext,
  householdQuery: string,
  suffix: string,
) {
  const { page } = context;
  const captureState = (stateName: string) => context.captureState(`${stateName}${suffix}`);

  async function captureScreen(
    stateName: string,
    buttonName: string | RegExp,
    exitButtonName = 'Back',
  ) {
    await pressButton(page, buttonName);
    await captureState(stateName);
    await pressButton(page, exitButtonName);
  }

  await waitForText(page, 'Last synced');
  await captureState('dashboard');
  await captureScreen('edit-event', 'Edit event', 'Close');
  await captureScreen('export', 'Export');
  await captureScreen('replies', 'See all replies');
  await captureScreen('meal', /sea bass/i);
  await captureScreen('allergies', /^Allergies and diets/);
  await captureScreen('notes', /^Notes to you/);
  for (const tabName of ['Reminders', 'Settings', 'Guests']) {
    await openTab(page, tabName);
    await captureState(tabName.toLowerCase());
  }
  await openHousehold(page, householdQuery);
  await captureState('household');
  await captureScreen('household-editor', 'Edit household', 'Close');
  await captureScreen('qr-code', 'Show QR code', 'Close');
  await captureScreen('reply-editor', 'Change their reply', 'Close');
  await pressButton(page, 'Back');
}

export const TRACKING: AppScenario = {
  name: 'tracking',
  sample: 'Nora & Elias',
  async run(context) {
    const { page, captureState } = context;
    await captureDataScreens(context, 'The Webers', '');
    await openHousehold(page, 'Dubois');
    await captureState('household-declined');
    await pressButton(page, 'Back');
    await openHousehold(page, 'Ingrid');
    await captureState('household-awaiting');
    await pressButton(page, 'Back');
    await page.getByRole('searchbox').fill('Zzz');
    await captureState('guests-no-match');

    await openTab(page, 'Reminders');
    await pressButton(page, /^Send to/);
    await captureState('share-sheet');
    await pressDialogButton(page, 'Done');
    await captureState('reminders-undo');
    await pressButton(page, 'Edit message');
    await captureState('message-editor');
  },
};

export const EXTREMES: AppScenario = {
  name: 'extremes',
  sample: 'Extremes',
  run: (context) => captureDataScreens(context, 'Northampton', '-extremes'),
};

export const LARGE_WEDDING: AppScenario = {
  name: 'large-wedding',
  sample: '1,500 households',
  async run({ page, captureState }) {
    await waitForText(page, 'Last synced');
    await captureState('dashboard-1500');
    await pressButton(page, 'Export');
    await captureState('export-1500');
    await pressButton(page, 'Back');
    await openTab(page, 'Guests');
    await captureState('guests-1500');
  },
};

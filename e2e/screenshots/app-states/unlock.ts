import { pressButton, pressDialogButton, waitForText } from '../../support/app-page';
import { approvePurchase, setStoreAnswer } from '../../support/preview-panel';
import type { AppScenario } from '../app-scenario';

export const UNLOCK: AppScenario = {
  name: 'unlock',
  sample: 'Nothing sent yet',
  async run({ page, captureState }) {
    await waitForText(page, 'Last synced');
    await captureState('dashboard-nothing-sent');
    await pressButton(page, /^Send invitations/);
    await pressButton(page, /^Send to/);
    await pressDialogButton(page, 'Done');
    await captureState('send-invitations');
    await pressButton(page, /^Print QR cards/);
    await captureState('qr-cards');

    await setStoreAnswer(page, 'noAnswer');
    await pressButton(page, 'Unlock');
    await captureState('unlock-loading');
    await pressButton(page, 'Close');

    await setStoreAnswer(page, 'unavailable');
    await pressButton(page, 'Unlock');
    await captureState('unlock-unavailable');
    await setStoreAnswer(page, 'grant');
    await pressButton(page, 'Try again');
    await captureState('unlock');
    await pressButton(page, 'Restore purchase');
    await captureState('unlock-nothing-to-restore');
    await setStoreAnswer(page, 'pending');
    await pressButton(page, /^Buy for/);
    await captureState('unlock-pending');
    await setStoreAnswer(page, 'noAnswer');
    await pressButton(page, /^Buy for/);
    await captureState('unlock-purchasing');
    await setStoreAnswer(page, 'grant');
    await approvePurchase(page);
    await waitForText(page, 'You’re unlocked');
    await captureState('unlock-unlocked');
  },
};

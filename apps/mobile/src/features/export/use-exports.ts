import { createSeatingFile } from '../../domain/seating-export';
import { useServices } from '../../services/services-context';
import { useEvent, useHouseholds, useIsUnlocked, useTotals } from '../session/session-context';
import { useAction, type Action } from '../shared/use-action';
import { useStableCallback } from '../shared/use-stable-callback';
import type { UnlockReason } from '../unlock/unlock-reason';
import { useUnlockRequest } from '../unlock/use-unlock-request';

interface Exports {
  seatingAction: Action;
  catererAction: Action;
  spreadsheetAction: Action;
}

// The PDF and spreadsheet modules are imported on demand, so that they do not run at launch.
export function useExports(): Exports {
  const { clock, dialogs, printing, sharing } = useServices();
  const event = useEvent();
  const households = useHouseholds();
  const { attendeeCount } = useTotals();
  const isUnlocked = useIsUnlocked();
  const requestUnlock = useUnlockRequest();

  // Replies can arrive while the Unlock screen is open.
  const getLatestHouseholds = useStableCallback(() => households);

  async function ensureUnlocked(reason: UnlockReason): Promise<boolean> {
    return isUnlocked || requestUnlock(reason);
  }

  const seatingAction = useAction('The seating file wasn’t created', async () => {
    if (!(await ensureUnlocked('seating'))) return;
    await sharing.shareFile(createSeatingFile(event, getLatestHouseholds(), clock.getTime()));
  });

  const catererAction = useAction('The caterer’s sheet wasn’t created', async () => {
    if (attendeeCount === 0) {
      const message = 'The caterer’s sheet is ready as soon as the first guests confirm.';
      return dialogs.showMessage({ title: 'Nobody has confirmed yet', message });
    }
    if (!(await ensureUnlocked('caterer'))) return;
    const { createCatererSheet } = await import('../../domain/print/caterer-sheet');
    await printing.sharePdf(createCatererSheet(event, getLatestHouseholds(), clock.getTime()));
  });

  const spreadsheetAction = useAction('The spreadsheet wasn’t created', async () => {
    const { createSpreadsheet } = await import('../../domain/spreadsheet/create-spreadsheet');
    await sharing.shareFile(await createSpreadsheet(event, households));
  });

  return { seatingAction, catererAction, spreadsheetAction };
}

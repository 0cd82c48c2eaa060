import { saveEntitlement } from '../../../apps/mobile/src/database/entitlement-repository';
import { createManualClock } from '../../../apps/mobile/test/support/manual-clock';
import { createTestPhone, EVENT_DETAILS } from '../../../apps/mobile/test/sync/support/test-phone';

/** Starts the app's sync engine on SQLite, with an event whose links are all published. */
export async function startPollingApp(serverUrl: string, householdCount: number) {
  const phone = await createTestPhone(serverUrl, createManualClock(Date.parse('2025-06-01')));
  const { engine } = phone;
  await saveEntitlement(phone.database, null);
  await engine.createEvent(EVENT_DETAILS);
  const result = await engine.publishLinks(await phone.addHouseholds(householdCount));
  if (result.kind !== 'published') throw new Error(`publishLinks returned ${result.kind}`);

  /** Polls without a pause until `operation` settles, then once more. */
  async function pollDuring(operation: Promise<unknown>) {
    let isRunning = true;
    async function pollWhileRunning() {
      while (isRunning) await engine.requestSync();
    }
    await Promise.all([operation.finally(() => (isRunning = false)), pollWhileRunning()]);
    await engine.requestSync();
  }

  async function countRepliesWithNote(note: string) {
    const households = await phone.getHouseholds();
    return households.filter((household) => household.guestReply?.note === note).length;
  }

  const tokens = result.households.flatMap((household) => household.linkToken ?? []);
  return { tokens, pollDuring, countRepliesWithNote, stop: engine.stop };
}

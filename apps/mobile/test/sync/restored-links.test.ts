import { describe, expect } from 'vitest';
import { publishInvite } from '../../../server/test/support/app-client';
import { setLinkSharedAt } from '../../src/database/household-repository';
import { describeLinkState } from '../../src/domain/household-summary';
import { getInvitationRecipients, getReminderRecipients } from '../../src/domain/recipients';
import { createAdminClient, START_TIME, test as syncTest } from './support/sync-test';

const test = syncTest.extend({
  /** A household of `newPhone`, whose link `phone` published after the backup. */
  restoredHousehold: async ({ phone, newPhone }, provideFixture) => {
    const [householdId] = await phone.addHouseholds(1);
    const backup = await phone.createBackup();
    await phone.engine.publishLinks([householdId]);
    await newPhone.restoreBackup(backup);
    await provideFixture(await newPhone.getHousehold(householdId));
  },
});

async function getLinkStates(phone) {
  return (await phone.getHouseholds()).map(describeLinkState);
}

describe('a link that is newer than the backup', () => {
  test('is described as such', ({ restoredHousehold }) => {
    expect(describeLinkState(restoredHousehold)).toBe('Link created after your backup');
  });

  test('is recognised for a household that the backup lacks', async ({ phone, newPhone }) => {
    const backup = await phone.createBackup();
    await phone.addPublishedHousehold();

    await newPhone.restoreBackup(backup);

    expect(await getLinkStates(newPhone)).toEqual(['Link created after your backup']);
  });

  test('gets no second invitation', ({ restoredHousehold }) => {
    expect(getInvitationRecipients([restoredHousehold])).toEqual([]);
  });

  test('gets reminders', ({ restoredHousehold }) => {
    expect(getReminderRecipients([restoredHousehold])).toEqual([restoredHousehold]);
  });

  test('is unchanged by the next reconciliation', async ({ newPhone, restoredHousehold }) => {
    await newPhone.restartApp();

    await newPhone.runSync();

    expect(await newPhone.getHouseholds()).toEqual([restoredHousehold]);
  });

  test('shows its share time once it is shared', async ({ newPhone, restoredHousehold }) => {
    await setLinkSharedAt(newPhone.database, [restoredHousehold.id], START_TIME);

    expect(await getLinkStates(newPhone)).toEqual([expect.stringMatching(/^Link shared /)]);
  });

  test('is replaced by a link that is not shared', async ({ newPhone, restoredHousehold }) => {
    await newPhone.engine.replaceLink(restoredHousehold.id);

    expect(await getLinkStates(newPhone)).toEqual(['Link not shared yet']);
  });
});

test("a backup's unpublished token replaces no link", async ({ server, phone, newPhone }) => {
  const [householdId] = await phone.addHouseholds(1);
  phone.network.disconnect();
  await phone.engine.publishLinks([householdId]);
  const adminClient = await createAdminClient(server, phone);
  const { token } = await publishInvite(adminClient, { householdId, version: 1 });

  await newPhone.restoreBackup(await phone.createBackup());

  expect(await newPhone.getHouseholds()).toMatchObject([{ linkToken: token }]);
});

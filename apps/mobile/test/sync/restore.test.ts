import { describe, expect } from 'vitest';
import { deleteExpiredData } from '../../../server/src/database/retention';
import { isUnlocked, saveEntitlement } from '../../src/database/entitlement-repository';
import { updateEventPreferences } from '../../src/database/event-repository';
import { deleteHousehold } from '../../src/database/household-repository';
import { saveEnteredReply } from '../../src/database/reply-repository';
import { getEffectiveReply } from '../../src/domain/household';
import { buildEnteredReply } from '../support/records';
import {
  DAY_MS,
  DECLINED_FORM,
  getPageStatus,
  replyAsGuest,
  START_TIME,
  test,
} from './support/sync-test';
import { EVENT_DETAILS } from './support/test-phone';

/** Returns what the totals, the seating export and the links derive from, by household id. */
async function summarizeHouseholds(phone) {
  const entries = (await phone.getHouseholds()).map((household) => {
    const { id, label, linkToken } = household;
    const { attendees, dietary } = getEffectiveReply(household) ?? {};
    return [id, { label, linkToken, attendees, dietary }];
  });
  return Object.fromEntries(entries);
}

describe('on a new phone', () => {
  test('sync brings back what happened since the backup', async ({ server, phone, newPhone }) => {
    const [enteredId, ...linkedIds] = await phone.addHouseholds(5);
    const { households } = await phone.engine.publishLinks(linkedIds);
    const [changed, edited, replaced, deleted] = households;
    await saveEnteredReply(phone.database, enteredId, buildEnteredReply(), START_TIME);
    await replyAsGuest(server, changed);
    await phone.runSync();
    const backup = await phone.createBackup();
    await replyAsGuest(server, changed, DECLINED_FORM);
    await replyAsGuest(server, replaced);
    await replyAsGuest(server, await phone.addPublishedHousehold());
    await phone.editHousehold(edited.id, { label: 'Edited later' });
    await phone.engine.replaceLink(replaced.id);
    await deleteHousehold(phone.database, deleted.id);
    await phone.runSync();

    await newPhone.restoreBackup(backup);

    expect(await summarizeHouseholds(newPhone)).toEqual(await summarizeHouseholds(phone));
    const tokens = (await newPhone.getHouseholds()).flatMap(({ linkToken }) => linkToken ?? []);
    const statuses = await Promise.all(tokens.map((token) => getPageStatus(server, token)));
    expect(statuses).toEqual([200, 200, 200, 200]);
  });

  test('an old backup does not undo a change of date', async ({ phone, newPhone }) => {
    const backup = await phone.createBackup();
    await phone.editEvent({ date: '2025-10-04' });
    await phone.runSync();

    await newPhone.restoreBackup(backup);

    expect((await newPhone.getEvent()).date).toBe('2025-10-04');
  });

  test('a backup revokes no link', async ({ server, phone, household, newPhone }) => {
    await deleteHousehold(phone.database, household.id);

    await newPhone.restoreBackup(await phone.createBackup());

    expect(await getPageStatus(server, household.linkToken)).toBe(200);
  });

  test('a backup from before registration finds the event', async ({ createPhone, newPhone }) => {
    const phone = await createPhone();
    phone.network.disconnect();
    await phone.engine.createEvent(EVENT_DETAILS);
    const backup = await phone.createBackup();
    phone.network.reconnect();
    const { linkToken } = await phone.addPublishedHousehold();

    await newPhone.restoreBackup(backup);

    expect(await newPhone.getHouseholds()).toMatchObject([{ linkToken }]);
  });

  test('the message texts return', async ({ phone, newPhone }) => {
    const templates = { invitationTemplate: 'Join us!', reminderTemplate: 'Please reply' };
    await updateEventPreferences(phone.database, templates);

    await newPhone.restoreBackup(await phone.createBackup());

    expect(await newPhone.getEvent()).toMatchObject(templates);
  });

  test('the recovery code stays the same', async ({ phone, newPhone }) => {
    const { bytes, recoveryCode } = await phone.createBackup();

    await newPhone.restoreBackup({ bytes, recoveryCode: recoveryCode.toLowerCase() });

    expect(await newPhone.engine.getRecoveryCode()).toBe(recoveryCode);
  });

  test('six restored links can be shared without the unlock', async ({ phone, newPhone }) => {
    await saveEntitlement(phone.database, 'transaction-1');
    const householdIds = await phone.addHouseholds(6);
    await phone.engine.publishLinks(householdIds);

    await newPhone.restoreBackup(await phone.createBackup());

    expect(isUnlocked(newPhone.database)).toBe(false);
    expect((await newPhone.engine.publishLinks(householdIds)).kind).toBe('published');
  });

  test('no link is returned until the server answers', async ({ phone, household, newPhone }) => {
    newPhone.network.disconnect();
    await newPhone.restoreBackup(await phone.createBackup());
    expect(await newPhone.engine.publishLinks([household.id])).toEqual({ kind: 'readOnly' });

    newPhone.network.reconnect();
    expect((await newPhone.engine.publishLinks([household.id])).kind).toBe('published');
  });

  test('a reply deleted 14 days after closing is flagged', async ({ server, phone, newPhone }) => {
    const household = await phone.addPublishedHousehold();
    const backup = await phone.createBackup();
    await replyAsGuest(server, household);
    await phone.editEvent({ listOpen: false });
    await phone.runSync();
    await deleteExpiredData(server.database, START_TIME + 14 * DAY_MS);

    await newPhone.restoreBackup(backup);

    expect(await newPhone.getHouseholds()).toMatchObject([{ isLatestReplyUnavailable: true }]);
  });

  test('a deleted event is not published again', async ({ server, phone, household, newPhone }) => {
    const backup = await phone.createBackup();
    await phone.engine.deleteEvent();

    await newPhone.restoreBackup(backup);

    const { serverState, isRestorePending } = await newPhone.getEvent();
    expect([serverState, isRestorePending]).toEqual(['deleted', false]);
    expect(await getPageStatus(server, household.linkToken)).toBe(404);
  });

  test('a wrong code changes nothing', async ({ phone, newPhone }) => {
    const { bytes } = await phone.createBackup();

    const result = await newPhone.restoreBackup({ bytes, recoveryCode: 'A'.repeat(24) });

    expect(result).toEqual({ kind: 'wrongCode' });
    expect([await newPhone.getEvent(), newPhone.secretStore.secrets.size]).toEqual([null, 0]);
  });
});

describe('on a phone that has its database without the secret', () => {
  test('an older backup restores only the secret', async ({ phone, clock }) => {
    const [editedId, deletedId] = await phone.addHouseholds(2);
    clock.advanceTime(1000);
    const backup = await phone.createBackup();
    phone.secretStore.secrets.clear();
    await phone.restartApp();
    await phone.editEvent({ name: 'Edited later' });
    await phone.editHousehold(editedId, { label: 'Edited later' });
    await deleteHousehold(phone.database, deletedId);
    await phone.addHouseholds(1);
    const expectedHouseholds = await phone.getHouseholds();

    await phone.restoreBackup(backup);

    expect((await phone.getStatus()).failure).toBeNull();
    expect((await phone.getEvent()).name).toBe('Edited later');
    expect(await phone.getHouseholds()).toEqual(expectedHouseholds);
  });

  test('a later backup adds what the database lacks', async ({ phone, newPhone, clock }) => {
    const [householdId] = await phone.addHouseholds(1);
    await newPhone.restoreBackup(await phone.createBackup());
    newPhone.secretStore.secrets.clear();
    clock.advanceTime(DAY_MS);
    await saveEnteredReply(phone.database, householdId, buildEnteredReply(), clock.getTime());
    await phone.addHouseholds(1);

    await newPhone.restoreBackup(await phone.createBackup());

    expect(await summarizeHouseholds(newPhone)).toEqual(await summarizeHouseholds(phone));
  });

  test.for([
    ['an edited', 'Second text'],
    ['a reset', null],
  ])(
    'a later backup supplies %s message text',
    async ([, invitationTemplate], { phone, newPhone, clock }) => {
      await updateEventPreferences(phone.database, { invitationTemplate: 'First text' });
      await newPhone.restoreBackup(await phone.createBackup());
      newPhone.secretStore.secrets.clear();
      clock.advanceTime(DAY_MS);
      await updateEventPreferences(phone.database, { invitationTemplate });

      await newPhone.restoreBackup(await phone.createBackup());

      expect(await newPhone.getEvent()).toMatchObject({ invitationTemplate });
    },
  );

  test('a message text edited since the backup stays', async ({ phone, clock }) => {
    await updateEventPreferences(phone.database, { invitationTemplate: 'First text' });
    clock.advanceTime(1000);
    const backup = await phone.createBackup();
    phone.secretStore.secrets.clear();
    await updateEventPreferences(phone.database, { invitationTemplate: 'Second text' });

    await phone.restoreBackup(backup);

    expect(await phone.getEvent()).toMatchObject({ invitationTemplate: 'Second text' });
  });

  test("another event's backup is refused", async ({ phone, newPhone }) => {
    await newPhone.engine.createEvent(EVENT_DETAILS);
    phone.secretStore.secrets.clear();

    const result = await phone.restoreBackup(await newPhone.createBackup());

    expect(result).toEqual({ kind: 'differentEvent' });
    expect(phone.secretStore.secrets.size).toBe(0);
  });
});

import { expect } from 'vitest';
import { observeEvent } from '../../src/database/event-repository';
import { deleteHousehold, observeHouseholds } from '../../src/database/household-repository';
import { markRepliesSeen, saveEnteredReply } from '../../src/database/reply-repository';
import { getDietaryText, getEffectiveReply } from '../../src/domain/household';
import { mergeGuestReply } from '../../src/sync/reply-merge';
import { collectEmissions } from '../database/test-database';
import { buildEnteredReply, buildGuestReply, buildHousehold, DECLINED } from '../support/records';
import {
  ATTENDING_FORM,
  DECLINED_FORM,
  replyAsGuest,
  START_TIME,
  test as syncTest,
} from './support/sync-test';
import { dropRequest, dropResponse, runBeforeResponse } from './support/test-network';

const POLL = 'GET /events/:id/replies';
const ACKNOWLEDGEMENT = 'POST /events/:id/ack';

const test = syncTest.extend({
  /** Submits a form as the guest, syncs, and returns the phone's household. */
  receiveReply: async ({ server, phone, household }, provideFixture) => {
    await provideFixture(async (form) => {
      await replyAsGuest(server, household, form);
      await phone.runSync();
      return phone.getHousehold(household.id);
    });
  },
});

test('a first reply is stored as unseen, with no previous answer', async ({ receiveReply }) => {
  const { guestReply } = await receiveReply(ATTENDING_FORM);

  expect(guestReply).toEqual(buildGuestReply({ dietary: 'nut allergy', updatedAt: START_TIME }));
});

test('a changed reply records the previous answer', async ({ receiveReply }) => {
  await receiveReply(ATTENDING_FORM);

  const { guestReply } = await receiveReply(DECLINED_FORM);

  expect(guestReply.previousAnswer).toEqual({ attendeeCount: 2, wasEnteredByCouple: false });
});

test('an edited note does not hide an unseen change of answer', async ({ receiveReply }) => {
  await receiveReply(ATTENDING_FORM);
  await receiveReply(DECLINED_FORM);

  const { guestReply } = await receiveReply({ ...DECLINED_FORM, note: 'So sorry' });

  expect(guestReply).toMatchObject({ note: 'So sorry', previousAnswer: { attendeeCount: 2 } });
});

test('a new guest reply supersedes an entered one', async ({ phone, household, receiveReply }) => {
  await saveEnteredReply(phone.database, household.id, buildEnteredReply(DECLINED), START_TIME);

  expect(getEffectiveReply(await receiveReply(ATTENDING_FORM))).toMatchObject({
    source: 'guest',
    previousAnswer: { attendeeCount: 0, wasEnteredByCouple: true },
  });
});

test('entered dietary text outlives a guest reply', async ({ phone, household, receiveReply }) => {
  const enteredReply = buildEnteredReply({ dietary: 'coeliac' });
  await saveEnteredReply(phone.database, household.id, enteredReply, START_TIME);

  expect(getDietaryText(await receiveReply(ATTENDING_FORM))).toBe('nut allergy\ncoeliac');
});

test.for([
  ['unchanged', 'nut allergy', ''],
  ['with a line of their own', 'nut allergy\ncoeliac', 'coeliac'],
])(
  'a guest can withdraw dietary text that the couple saved %s',
  async ([, dietary, expectedText], { phone, receiveReply }) => {
    const { id } = await receiveReply(ATTENDING_FORM);
    await saveEnteredReply(phone.database, id, buildEnteredReply({ dietary }), START_TIME);

    const household = await receiveReply({ ...ATTENDING_FORM, dietary: '' });

    expect(getDietaryText(household)).toBe(expectedText);
  },
);

test('an entered reply is not sent to the server', async ({ phone, household }) => {
  await saveEnteredReply(phone.database, household.id, buildEnteredReply(), START_TIME);

  expect(await phone.runSync()).toEqual([POLL]);
});

test('a reply that is fetched again does not count as new', async ({ phone, receiveReply }) => {
  const household = await receiveReply(ATTENDING_FORM);
  await markRepliesSeen(phone.database, [household]);
  await saveEnteredReply(phone.database, household.id, buildEnteredReply(DECLINED), START_TIME);
  await phone.engine.replaceLink(household.id);

  expect(await phone.runSync()).toEqual([POLL, ACKNOWLEDGEMENT]);

  expect(await phone.getHouseholds()).toMatchObject([
    { guestReply: { isSeen: true }, enteredReply: { isSuperseded: false } },
  ]);
});

test('a reply with an earlier time does not replace the stored one', () => {
  const household = buildHousehold({ guestReply: buildGuestReply({ updatedAt: START_TIME }) });
  const earlierReply = {
    ...buildGuestReply({ serverRevision: 2 }),
    updatedAt: '2025-06-01T00:00:00Z',
  };

  expect(mergeGuestReply(household, earlierReply)).toBe(household);
});

test('a reply in a lost response arrives with the next poll', async ({ phone, receiveReply }) => {
  phone.network.interceptOnce(POLL, dropResponse);
  await receiveReply(ATTENDING_FORM);

  await phone.runSync();

  expect(await phone.getHouseholds()).toMatchObject([{ guestReply: { attending: true } }]);
});

test('a lost acknowledgement is sent again', async ({ phone, receiveReply }) => {
  phone.network.interceptOnce(ACKNOWLEDGEMENT, dropRequest);
  await receiveReply(ATTENDING_FORM);

  expect(await phone.runSync()).toEqual([POLL, ACKNOWLEDGEMENT]);
});

test('a reply does not restore a deleted household', async ({ phone, household, receiveReply }) => {
  const deleteMeanwhile = () => deleteHousehold(phone.database, household.id);
  phone.network.interceptOnce(POLL, runBeforeResponse(deleteMeanwhile));

  await receiveReply(ATTENDING_FORM);

  expect(await phone.getHouseholds()).toEqual([]);
});

test('a poll with nothing new is one request', async ({ phone, receiveReply }) => {
  await receiveReply(ATTENDING_FORM);

  expect(await phone.runSync()).toEqual([POLL]);
});

test.for([
  ['event', observeEvent],
  ['household', observeHouseholds],
])(
  'runs with nothing new write no %s',
  async ([, observeRecords], { phone, clock, receiveReply }) => {
    await receiveReply(ATTENDING_FORM);
    await phone.restartApp();
    const emissions = collectEmissions(observeRecords(phone.database));

    await phone.runSync();
    clock.advanceTime(60_000);
    await phone.runSync();

    expect(emissions).toHaveLength(1);
  },
);

test('the replies of one poll are stored in one write', async ({ server, phone }) => {
  const { households } = await phone.engine.publishLinks(await phone.addHouseholds(3));
  for (const household of households) await replyAsGuest(server, household);
  const emissions = collectEmissions(observeHouseholds(phone.database));

  await phone.runSync();

  const replyCounts = emissions.map((list) => list.filter(({ guestReply }) => guestReply).length);
  expect(replyCounts).toEqual([0, 3]);
});

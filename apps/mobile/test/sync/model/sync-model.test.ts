import { formatCalendarDate } from '@rsvp/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { getPageHtml, getPageStatus, test } from '../support/sync-test';
import { addHousehold } from './actions';
import { commandSequenceArbitrary, runCommand } from './commands';
import { createSimulation, getEditNumber, readServerState, type Simulation } from './simulation';

const SEQUENCE_COUNT = Number(process.env.SYNC_MODEL_SEQUENCES ?? 50);
const SEED = Number(process.env.SYNC_MODEL_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 20_000;

/** Delayed requests arrive after the last sync too, and must change nothing then. */
async function recoverNetwork({ phone }: Simulation) {
  phone.network.reconnect();
  await phone.runSync();
  await phone.network.deliverDelayedRequests();
}

async function assertNoEditIsLost({ phone, model }: Simulation) {
  const event = await phone.getEvent();
  expect(getEditNumber(event.name), 'event edit').toBeGreaterThanOrEqual(model.eventEditNumber);
  for (const [householdId, editNumber] of model.householdEditNumbers) {
    const [guest] = (await phone.getHousehold(householdId)).guests;
    expect(getEditNumber(guest.name), 'household edit').toBeGreaterThanOrEqual(editNumber);
  }
  for (const householdId of model.deletedHouseholdIds) {
    expect(await phone.getHousehold(householdId), 'deleted household').toBeUndefined();
  }
}

async function assertNoReplyIsLost({ phone, model }: Simulation) {
  for (const [householdId, note] of model.acceptedNotes) {
    if (model.deletedHouseholdIds.has(householdId)) continue;
    expect((await phone.getHousehold(householdId)).guestReply?.note, 'latest reply').toBe(note);
  }
}

async function assertPagesMatchPhone(simulation: Simulation) {
  const { server, phone } = simulation;
  const event = await phone.getEvent();
  const households = (await phone.getHouseholds()).filter(({ linkToken }) => linkToken !== null);
  const serverState = await readServerState(simulation);
  expect(serverState.event.list_open, 'listOpen').toBe(event.listOpen);
  expect(serverState.invites, 'active invites').toHaveLength(households.length);
  for (const { linkToken, guests } of households) {
    const html = await getPageHtml(server, linkToken);
    const texts = [event.name, formatCalendarDate(event.date), guests[0].name];
    const missingTexts = texts.filter((text) => !html.includes(text));
    expect(missingTexts, 'texts missing from the page').toEqual([]);
  }
}

async function assertOnlyRevokedLinksAreInvalid({ server, model, sharedLinks }: Simulation) {
  for (const token of new Set([...sharedLinks.map((link) => link.token), ...model.revokedTokens])) {
    const expectedStatus = model.revokedTokens.has(token) ? 404 : 200;
    expect(await getPageStatus(server, token), 'status of a link').toBe(expectedStatus);
  }
}

async function assertQueueIsEmpty({ phone }: Simulation) {
  expect(await phone.runSync(), 'requests of the next poll').toEqual(['GET /events/:id/replies']);
}

test(
  'the phone agrees with the server after any sequence of faults',
  { timeout: SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS },
  async ({ server, clock }) => {
    const property = fc.asyncProperty(commandSequenceArbitrary, async (commands) => {
      const simulation = await createSimulation(server, clock);
      await addHousehold(simulation);
      for (const command of commands) {
        clock.advanceTime(1000);
        await runCommand(simulation, command);
      }

      await recoverNetwork(simulation);

      await assertNoEditIsLost(simulation);
      await assertNoReplyIsLost(simulation);
      await assertPagesMatchPhone(simulation);
      await assertOnlyRevokedLinksAreInvalid(simulation);
      await assertQueueIsEmpty(simulation);
    });

    // A bias would shorten the first sequences, which are the only ones that a quick run has.
    await fc.assert(property, { numRuns: SEQUENCE_COUNT, seed: SEED, unbiased: true });
  },
);

import { randomUUID } from 'node:crypto';
import { addDays } from '@rsvp/contract';
import { expect } from 'vitest';
import { submitGuestReply } from '../../../../server/test/support/guest-client';
import { deleteHousehold } from '../../../src/database/household-repository';
import { BEEF } from '../../support/records';
import { getPageStatus } from '../support/sync-test';
import { createModel, getEditNumber, readServerState, type Simulation } from './simulation';

// Each action takes a random `index`, which selects its household, link, request or backup.

function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Ids are random, so households are ordered by their labels, which a seed reproduces. */
async function selectHousehold({ phone }: Simulation, index: number) {
  const households = await phone.getHouseholds();
  households.sort((first, second) => getEditNumber(first.label) - getEditNumber(second.label));
  return selectItem(households, index);
}

export async function addHousehold({ phone, model, createText }: Simulation) {
  const name = createText('Guest');
  const details = { label: name, guests: [{ id: randomUUID(), name }], maxParty: 1 };
  const [householdId] = await phone.addHouseholds(1, details);
  model.householdEditNumbers.set(householdId, getEditNumber(name));
}

export async function renameGuest(simulation: Simulation, index: number) {
  const { phone, model, createText } = simulation;
  const household = await selectHousehold(simulation, index);
  if (household === undefined) return;
  const guest = { ...household.guests[0], name: createText('Guest') };
  const result = await phone.editHousehold(household.id, { guests: [guest] });
  if (result.kind === 'saved')
    model.householdEditNumbers.set(household.id, getEditNumber(guest.name));
}

export async function removeHousehold(simulation: Simulation, index: number) {
  const { phone, model } = simulation;
  const household = await selectHousehold(simulation, index);
  if (household === undefined) return;
  if ((await deleteHousehold(phone.database, household.id)).kind !== 'saved') return;
  model.householdEditNumbers.delete(household.id);
  // A restored household without a token may have a link by now, which sync must not revoke.
  if (household.linkToken === null) return;
  model.revokedTokens.add(household.linkToken);
  model.deletedHouseholdIds.add(household.id);
}

export async function editEvent({ phone, model, createText }: Simulation, index: number) {
  const name = createText('Wedding');
  const changes = { name, date: addDays('2025-09-13', index), listOpen: index % 5 !== 4 };
  const result = await phone.editEvent(changes);
  if (result.kind === 'saved') model.eventEditNumber = getEditNumber(name);
}

export async function submitReply(simulation: Simulation, index: number) {
  const { server, model, sharedLinks, createText } = simulation;
  const link = selectItem(sharedLinks, index);
  if (link === undefined) return;
  const attendees = [{ key: link.guestId, mealId: BEEF.id }];
  const form = { attending: index % 3 !== 0, attendees, note: createText('Note') };
  const { status } = await submitGuestReply(server, link.token, form);
  expect([303, 404, 409]).toContain(status);
  if (status === 303) model.acceptedNotes.set(link.householdId, form.note);
}

/** The request stays in the list, so that it can arrive more than once. */
export async function deliverDelayedRequest({ phone }: Simulation, index: number) {
  await selectItem(phone.network.delayedRequests.toReversed(), index)?.();
}

export async function runSync({ phone }: Simulation) {
  await phone.runSync();
}

export async function shareLink(simulation: Simulation, index: number) {
  const { server, phone, sharedLinks } = simulation;
  const household = await selectHousehold(simulation, index);
  if (household === undefined) return;
  const result = await phone.engine.publishLinks([household.id]);
  if (result.kind !== 'published') return;
  const [{ id, guests, linkToken }] = result.households;
  expect(await getPageStatus(server, linkToken), 'status of a link being shared').toBe(200);
  expect(simulation.model.revokedTokens, 'tokens being revoked').not.toContain(linkToken);
  sharedLinks.push({ householdId: id, guestId: guests[0].id, token: linkToken });
}

export async function replaceLink(simulation: Simulation, index: number) {
  const { phone, model } = simulation;
  const household = await selectHousehold(simulation, index);
  if (!household?.linkPublished) return;
  const { kind } = await phone.engine.replaceLink(household.id);
  if (kind === 'replaced' || kind === 'unknown') model.revokedTokens.add(household.linkToken);
}

export async function restartApp({ phone }: Simulation) {
  await phone.restartApp();
}

export async function createBackup({ phone, backups }: Simulation) {
  backups.push(await phone.createBackup());
}

/** Queued changes are lost with a phone. Whatever the server has received must remain. */
async function createModelFromServer(simulation: Simulation) {
  const { event, invites } = await readServerState(simulation);
  const model = createModel();
  if (event !== undefined) model.eventEditNumber = getEditNumber(event.name);
  for (const { household_id: householdId, guests } of invites) {
    model.householdEditNumbers.set(householdId, getEditNumber(guests[0].name));
    const note = simulation.model.acceptedNotes.get(householdId);
    if (note !== undefined) model.acceptedNotes.set(householdId, note);
  }
  for (const { token } of simulation.sharedLinks) {
    if (!invites.some((invite) => invite.token === token)) model.revokedTokens.add(token);
  }
  return model;
}

export async function restoreOnNewPhone(simulation: Simulation, index: number) {
  const backup = selectItem(simulation.backups, index);
  if (backup === undefined) return;
  simulation.phone.engine.stop();
  // No request stays in transit for as long as it takes to replace a phone.
  await simulation.phone.network.deliverDelayedRequests();
  simulation.model = await createModelFromServer(simulation);
  simulation.phone = await simulation.createOfflinePhone();
  expect(await simulation.phone.restoreBackup(backup)).toEqual({ kind: 'restored' });
}

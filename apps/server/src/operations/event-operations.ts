import type { EventSnapshot, Meal, VersionedEvent } from '@rsvp/contract';
import type { Pool, PoolClient } from 'pg';
import {
  eraseEvent,
  insertEvent,
  updateEvent,
  type Credentials,
  type StoredEvent,
} from '../database/events';
import { listInvites } from '../database/invites';
import { listChosenMealIds } from '../database/replies';
import { runEventRead, runEventWrite } from './event-access';
import { createSuccess, type Result } from './result';

/** Returns the stored meals that `event` omits although a reply uses them, as hidden meals. */
async function getRetainedMeals(
  client: PoolClient,
  stored: StoredEvent,
  event: VersionedEvent,
): Promise<Meal[]> {
  const mealIds = event.meals.map((meal) => meal.id);
  const omittedMeals = stored.event.meals.filter((meal) => !mealIds.includes(meal.id));
  if (omittedMeals.length === 0) return [];

  const chosenMealIds = await listChosenMealIds(client, stored.id);
  return omittedMeals
    .filter((meal) => chosenMealIds.includes(meal.id))
    .map((meal) => ({ ...meal, hidden: true }));
}

/** Stores `event` if its version is higher than the stored one. Returns the event now stored. */
async function applyEvent(
  client: PoolClient,
  stored: StoredEvent,
  event: VersionedEvent,
  now: number,
): Promise<VersionedEvent> {
  if (event.version <= stored.event.version) return stored.event;

  const retainedMeals = await getRetainedMeals(client, stored, event);
  const updatedEvent = { ...event, meals: [...event.meals, ...retainedMeals] };
  await updateEvent(client, stored, updatedEvent, now);
  return updatedEvent;
}

/** Returns the event's id. A retry with the same `secretHash` is an update of the same event. */
export async function registerEvent(
  database: Pool,
  secretHash: Buffer,
  event: VersionedEvent,
  now: number,
): Promise<Result<string>> {
  await insertEvent(database, secretHash, event, now);
  return runEventWrite(database, { secretHash }, async (client, stored) => {
    await applyEvent(client, stored, event, now);
    return createSuccess(stored.id);
  });
}

export function getEventSnapshot(
  database: Pool,
  credentials: Credentials,
): Promise<Result<EventSnapshot>> {
  return runEventRead(database, credentials, async ({ id, event }) => {
    const { invites, revokedTokens } = await listInvites(database, id);
    return { event, invites, revokedTokens };
  });
}

export function saveEvent(
  database: Pool,
  credentials: Credentials,
  event: VersionedEvent,
  now: number,
): Promise<Result<VersionedEvent>> {
  return runEventWrite(database, credentials, async (client, stored) =>
    createSuccess(await applyEvent(client, stored, event, now)),
  );
}

export function deleteEvent(database: Pool, credentials: Credentials): Promise<Result> {
  return runEventWrite(database, credentials, async (client, stored) => {
    await eraseEvent(client, stored.id);
    return createSuccess(undefined);
  });
}

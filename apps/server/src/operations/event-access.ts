import { timingSafeEqual } from 'node:crypto';
import type { Pool, PoolClient } from 'pg';
import {
  findEvent,
  type Credentials,
  type EventTombstone,
  type StoredEvent,
} from '../database/events';
import { runTransaction } from '../database/transaction';
import { createFailure, createSuccess, type Result } from './result';

function authorizeAccess(
  stored: StoredEvent | EventTombstone | null,
  { eventId, secretHash }: Credentials,
): Result<StoredEvent> {
  if (stored === null) {
    return createFailure(eventId === undefined ? 'secretMismatch' : 'eventNotFound');
  }
  if (!timingSafeEqual(stored.secretHash, secretHash)) return createFailure('secretMismatch');
  return stored.deleted ? createFailure('eventDeleted') : createSuccess(stored);
}

/** Runs `read` if `credentials` give access to an event. Takes no lock. */
export async function runEventRead<Value>(
  database: Pool,
  credentials: Credentials,
  read: (stored: StoredEvent) => Promise<Value>,
): Promise<Result<Value>> {
  const stored = await findEvent(database, credentials, { lockRow: false });
  const access = authorizeAccess(stored, credentials);
  return access.kind === 'failure' ? access : createSuccess(await read(access.value));
}

/**
 * Runs `write` in a transaction if `credentials` give access to an event. The event row is locked
 * first, which serializes all writes to one event across server instances.
 */
export function runEventWrite<Value>(
  database: Pool,
  credentials: Credentials,
  write: (client: PoolClient, stored: StoredEvent) => Promise<Result<Value>>,
): Promise<Result<Value>> {
  return runTransaction(database, async (client) => {
    const stored = await findEvent(client, credentials, { lockRow: true });
    const access = authorizeAccess(stored, credentials);
    return access.kind === 'failure' ? access : write(client, access.value);
  });
}

import { readEvent } from './stored-data';
import type { TestPhone } from './test-phone';

const { Client } = process.getBuiltinModule('node:module').createRequire(__filename)('pg');

// These do to one phone's event what the retention job does, and leave other tests' events alone.

async function runEventStatement(phone: TestPhone, statement: string) {
  const { serverEventId } = await readEvent(phone);
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement, [serverEventId]);
  await client.end();
}

export function deleteServerEvent(phone: TestPhone) {
  return runEventStatement(phone, 'DELETE FROM events WHERE id = $1');
}

export function deleteServerReplies(phone: TestPhone) {
  return runEventStatement(phone, 'DELETE FROM replies WHERE event_id = $1');
}

import { readEvent } from './stored-data';
import type { TestPhone } from './test-phone';

const { Client } = process.getBuiltinModule('node:module').createRequire(__filename)('pg');

/** Does to this phone's event what the retention job does, and leaves other tests' events alone. */
export async function deleteServerEvent(phone: TestPhone) {
  const { serverEventId } = await readEvent(phone);
  const client = new Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query('DELETE FROM events WHERE id = $1', [serverEventId]);
  await client.end();
}

import { Pool } from 'pg';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createPool, runQuery } from '../../src/database/pool';
import { runTransaction } from '../../src/database/transaction';
import { createTemporaryDatabase } from '../support/temporary-database';

const { url, drop } = await createTemporaryDatabase();
const database = createPool(url);
await database.query('CREATE TABLE notes (text text)');
afterAll(async () => {
  await database.end();
  await drop();
});

async function hasNote(text: string) {
  const rows = await runQuery(database, 'SELECT 1 FROM notes WHERE text = $1', [text]);
  return rows.length > 0;
}

test('a date column is read as a string', async () => {
  const rows = await runQuery(database, "SELECT date '2025-09-13' AS date");

  expect(rows).toEqual([{ date: '2025-09-13' }]);
});

test('a bigint column is read as a number', async () => {
  const rows = await runQuery(database, 'SELECT 1757721600000 AS version');

  expect(rows).toEqual([{ version: 1_757_721_600_000 }]);
});

test.each([
  ['lock_timeout', '1s'],
  ['statement_timeout', '2s'],
  ['idle_in_transaction_session_timeout', '5s'],
])('PostgreSQL applies a %s of %s', async (name, expectedValue) => {
  const rows = await runQuery(database, 'SELECT current_setting($1) AS value', [name]);

  expect(rows).toEqual([{ value: expectedValue }]);
});

test('a transaction whose operation throws is rolled back', async () => {
  const transaction = runTransaction(database, async (client) => {
    await runQuery(client, "INSERT INTO notes VALUES ('rolled back')");
    throw new Error('operation failed');
  });

  await expect(transaction).rejects.toThrow('operation failed');
  await vi.waitUntil(() => database.idleCount === database.totalCount, { timeout: 10_000 });
  expect(await hasNote('rolled back')).toBe(false);
});

test('the write after a failed rollback is committed', async () => {
  const pool = new Pool({ connectionString: url, max: 1 });
  onTestFinished(() => pool.end());
  const transaction = runTransaction(pool, async (client) => {
    vi.spyOn(client, 'query').mockRejectedValueOnce(new Error('Query read timeout'));
    throw new Error('operation failed');
  });
  await expect(transaction).rejects.toThrow('operation failed');

  await runQuery(pool, "INSERT INTO notes VALUES ('after failed rollback')");

  expect(await hasNote('after failed rollback')).toBe(true);
});

// In both tests below, an error event without a listener fails the run as an uncaught exception.

test('a connection terminated during a transaction fails only that transaction', async () => {
  const transaction = runTransaction(database, async (client) => {
    const [{ pid }] = await runQuery(client, 'SELECT pg_backend_pid() AS pid');
    const connectionEnd = new Promise((resolve) => client.once('end', resolve));
    await runQuery(database, 'SELECT pg_terminate_backend($1)', [pid]);
    await connectionEnd;
  });

  await expect(transaction).rejects.toMatchObject({ code: 'database_unavailable' });
});

test('a connection terminated while idle is replaced', async () => {
  const pool = createPool(url);
  onTestFinished(() => pool.end());
  const [{ pid }] = await runQuery(pool, 'SELECT pg_backend_pid() AS pid');

  await runQuery(database, 'SELECT pg_terminate_backend($1)', [pid]);

  await vi.waitUntil(() => pool.totalCount === 0, { timeout: 10_000 });
  expect(await runQuery(pool, 'SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

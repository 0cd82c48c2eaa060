import { Client } from 'pg';
import { afterEach, expect, onTestFinished, test, vi } from 'vitest';
import {
  ensureDatabaseExists,
  getDevelopmentDatabaseUrl,
} from '../../../scripts/development-database';
import { createTemporaryDatabase } from './support/temporary-database';

afterEach(() => vi.unstubAllEnvs());

test('a missing development database is created', async () => {
  const { url, drop } = await createTemporaryDatabase();
  await drop();

  await ensureDatabaseExists(url);

  onTestFinished(drop);
  const client = new Client(url);
  await client.connect();
  onTestFinished(() => client.end());
  const { rows } = await client.query('SELECT current_database() AS name');
  expect(`/${rows[0].name}`).toBe(new URL(url).pathname);
});

test('a refused login names the address without the password', async () => {
  const url = new URL(getDevelopmentDatabaseUrl());
  url.username = 'rsvp_missing_role';
  url.password = 'private';

  await expect(ensureDatabaseExists(url.href)).rejects.toThrow(
    `Cannot use PostgreSQL at ${url.protocol}//rsvp_missing_role@${url.host} (`,
  );
});

test('a DATABASE_URL of another form gets a message that gives the form', () => {
  vi.stubEnv('DATABASE_URL', 'localhost:5432');

  expect(getDevelopmentDatabaseUrl).toThrow('postgres://USER:PASSWORD@HOST:PORT/DATABASE');
});

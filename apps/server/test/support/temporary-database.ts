import { randomBytes } from 'node:crypto';
import {
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceStatement,
} from '../../../../scripts/development-database';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `rsvp_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  await runMaintenanceStatement(url, `CREATE DATABASE ${name}`);
  return { url, drop: () => runMaintenanceStatement(url, `DROP DATABASE ${name} WITH (FORCE)`) };
}

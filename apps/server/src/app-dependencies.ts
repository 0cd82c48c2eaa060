import type { Pool } from 'pg';
import type { Clock } from './clock';
import type { Config } from './config';

export interface AppDependencies {
  database: Pool;
  clock: Clock;
  config: Config;
}

import { z } from 'zod';

export interface Config {
  databaseUrl: string;
  /** 0 selects a free port. */
  port: number;
  host: string;
  /** The proxies whose `X-Forwarded-For` header is trusted: none, all, or these addresses. */
  trustProxy: boolean | string[];
  /** For each IP address. */
  maxRegistrationsPerHour: number;
  /** For each token. */
  maxRepliesPerMinute: number;
  /** For each IP address, on the routes for the app. */
  maxRequestsPerMinute: number;
}

export class ConfigError extends Error {
  override name = 'ConfigError';
}

const DATABASE_URL_ERROR = 'must be a URL such as postgres://USER:PASSWORD@HOST:5432/DATABASE';
const PORT_ERROR = 'must be an integer between 0 and 65535';
const RATE_ERROR = 'must be a positive integer';
const TRUST_PROXY_ERROR = 'must be true, false, or comma-separated IP addresses and CIDR ranges';

const rateSchema = z.coerce.number(RATE_ERROR).int(RATE_ERROR).positive(RATE_ERROR);

const proxyListSchema = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], TRUST_PROXY_ERROR)));

const booleanSchema = z.stringbool({ truthy: ['true'], falsy: ['false'] });

const environmentSchema = z.object({
  DATABASE_URL: z.string(DATABASE_URL_ERROR).regex(/^postgres(ql)?:\/\//, DATABASE_URL_ERROR),
  PORT: z.coerce
    .number(PORT_ERROR)
    .int(PORT_ERROR)
    .min(0, PORT_ERROR)
    .max(65_535, PORT_ERROR)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z.union([booleanSchema, proxyListSchema], TRUST_PROXY_ERROR).default(false),
  MAX_REGISTRATIONS_PER_HOUR: rateSchema.default(20),
  MAX_REPLIES_PER_MINUTE: rateSchema.default(30),
  // One sync can revoke 2,000 invites and publish 2,000 others.
  MAX_REQUESTS_PER_MINUTE: rateSchema.default(6000),
});

type Environment = Record<string, string | undefined>;

function formatIssue(issue: z.core.$ZodIssue, environment: Environment): string {
  const name = String(issue.path[0]);
  // DATABASE_URL can contain a password.
  if (name === 'DATABASE_URL') return `${name} ${issue.message}`;
  return `${name} ${issue.message}, received "${environment[name]}"`;
}

/** Throws a `ConfigError` that names every invalid variable. An empty variable counts as unset. */
export function parseConfig(environment: Environment): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const { data: variables, error } = environmentSchema.safeParse(
    Object.fromEntries(nonEmptyEntries),
  );
  if (error !== undefined) {
    throw new ConfigError(error.issues.map((issue) => formatIssue(issue, environment)).join('\n'));
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    host: variables.HOST,
    trustProxy: variables.TRUST_PROXY,
    maxRegistrationsPerHour: variables.MAX_REGISTRATIONS_PER_HOUR,
    maxRepliesPerMinute: variables.MAX_REPLIES_PER_MINUTE,
    maxRequestsPerMinute: variables.MAX_REQUESTS_PER_MINUTE,
  };
}

import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { formatIssues } from '@headland/contract';
import * as v from 'valibot';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

export interface ApnsConfig {
  key: Buffer;
  keyId: string;
  teamId: string;
  topic: string;
  host: string;
  port: number;
  /** Replaces the system's certificate authorities. */
  ca?: Buffer;
}

export interface ServerConfig {
  databaseUrl: string;
  host?: string;
  /** 0 picks a free port. */
  port?: number;
  logLevel?: (typeof LOG_LEVELS)[number];
  /** Comma-separated addresses and CIDR ranges whose `X-Forwarded-For` is believed. */
  trustedProxies?: string;
  metrics?: { host: string; port: number };
  apns?: ApnsConfig;
  /** How often reminders, silence and expiry are checked. */
  schedulerIntervalMs?: number;
}

export const DEFAULT_HOST = '127.0.0.1';
export const DEFAULT_PORT = 4000;

const PORT_MESSAGE = 'Expected a port from 0 to 65535';
const PortSchema = v.pipe(
  v.string(),
  v.digits(PORT_MESSAGE),
  v.transform(Number),
  v.maxValue(65_535, PORT_MESSAGE),
);

const isAddressList = (text: string): boolean =>
  text.split(',').every(entry => isIP(entry.trim().replace(/\/\d{1,3}$/, '')) !== 0);

const isSigningKey = (key: Buffer): boolean => {
  try {
    return createPrivateKey(key).asymmetricKeyType === 'ec';
  } catch {
    return false;
  }
};

const FileContentSchema = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }): Buffer => {
    try {
      return readFileSync(dataset.value);
    } catch {
      addIssue({ message: `Cannot read the file ${dataset.value}` });
      return NEVER;
    }
  }),
);

// The message leaves out the value, which may hold a password.
const URL_MESSAGE = 'Set it to a URL of the form postgresql://USER:PASSWORD@HOST:PORT/DATABASE';
const DatabaseEnvironmentSchema = v.object(
  { DATABASE_URL: v.pipe(v.string(), v.regex(/^postgres(ql)?:\/\//, URL_MESSAGE)) },
  URL_MESSAGE,
);

const ServerEnvironmentSchema = v.object({
  HOST: v.optional(v.string()),
  PORT: v.optional(PortSchema),
  LOG_LEVEL: v.optional(v.pipe(v.string(), v.toLowerCase(), v.picklist(LOG_LEVELS))),
  TRUSTED_PROXIES: v.optional(
    v.pipe(v.string(), v.check(isAddressList, 'Expected comma-separated addresses or CIDR ranges')),
  ),
  METRICS_HOST: v.optional(v.string(), DEFAULT_HOST),
  METRICS_PORT: v.optional(PortSchema),
});

const ApnsEnvironmentSchema = v.object(
  {
    APNS_KEY_FILE: v.pipe(FileContentSchema, v.check(isSigningKey, 'Expected a .p8 signing key')),
    APNS_KEY_ID: v.string(),
    APNS_TEAM_ID: v.string(),
    APNS_TOPIC: v.optional(v.string(), 'app.headland.mobile'),
    APNS_HOST: v.optional(v.string(), 'api.push.apple.com'),
    APNS_PORT: v.optional(PortSchema, '443'),
    APNS_CA_FILE: v.optional(FileContentSchema),
  },
  'APNs needs all of APNS_KEY_FILE, APNS_KEY_ID and APNS_TEAM_ID',
);

/** An empty variable counts as unset. */
const parseEnvironment = <Schema extends v.GenericSchema>(
  schema: Schema,
  env: NodeJS.ProcessEnv,
) => {
  const entries = Object.entries(env).map(([name, value]) => [name, value?.trim()] as const);
  const result = v.safeParse(schema, Object.fromEntries(entries.filter(([, value]) => value)));
  if (!result.success) {
    throw new Error(formatIssues(result.issues));
  }
  return result.output;
};

export const readDatabaseUrl = (env: NodeJS.ProcessEnv): string =>
  parseEnvironment(DatabaseEnvironmentSchema, env).DATABASE_URL;

const readApnsConfig = (env: NodeJS.ProcessEnv): ApnsConfig => {
  const variables = parseEnvironment(ApnsEnvironmentSchema, env);
  return {
    key: variables.APNS_KEY_FILE,
    keyId: variables.APNS_KEY_ID,
    teamId: variables.APNS_TEAM_ID,
    topic: variables.APNS_TOPIC,
    host: variables.APNS_HOST,
    port: variables.APNS_PORT,
    ca: variables.APNS_CA_FILE,
  };
};

export const readServerConfig = (env: NodeJS.ProcessEnv): ServerConfig => {
  const { METRICS_HOST, METRICS_PORT, ...variables } = parseEnvironment(
    ServerEnvironmentSchema,
    env,
  );
  return {
    databaseUrl: readDatabaseUrl(env),
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    metrics: METRICS_PORT === undefined ? undefined : { host: METRICS_HOST, port: METRICS_PORT },
    apns:
      env.APNS_KEY_FILE || env.APNS_KEY_ID || env.APNS_TEAM_ID ? readApnsConfig(env) : undefined,
  };
};

import { Socket } from 'node:net';
import { userInfo } from 'node:os';
import { SECOND_MS } from '@headland/contract';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { parseIntoClientConfig } from 'pg-connection-string';
import { DatabaseTimeoutError } from './errors';
import type { Tables } from './tables';

export type Database = Kysely<Tables>;

const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const STATEMENT_TIMEOUT_MS = 10 * SECOND_MS;
/** Below the statement timeout, so that a statement outlasts a vanished server's lock. */
const TRANSACTION_IDLE_TIMEOUT_MS = 4 * SECOND_MS;
const POOL_IDLE_TIMEOUT_MS = 10 * SECOND_MS;
/** Above the statement and idle timeouts, so that only a dead connection reaches it. */
const SOCKET_TIMEOUT_MS = 12 * SECOND_MS;

const { builtins } = pg.types;
const parseDate = pg.types.getTypeParser(builtins.TIMESTAMPTZ) as (text: string) => Date;
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.TIMESTAMPTZ, text => parseDate(text).toISOString());
types.setTypeParser(builtins.DATE, text => text);
types.setTypeParser(builtins.INT8, Number);

const createSocketWithTimeout = (): Socket => {
  const socket = new Socket();
  return socket.setTimeout(SOCKET_TIMEOUT_MS, () =>
    socket.destroy(new DatabaseTimeoutError(`No database traffic for ${SOCKET_TIMEOUT_MS} ms`)),
  );
};

/** Builds the settings of a connection whose statements may run for any length of time. */
export const buildUnboundedConfig = (databaseUrl: string): pg.ClientConfig => {
  const urlConfig = parseIntoClientConfig(databaseUrl);
  return {
    application_name: 'headland',
    // JIT compilation takes longer than any of these queries runs.
    options: '-c jit=off',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    types,
    ...urlConfig,
    // The driver's default is $USER, which service managers and containers leave unset.
    user: urlConfig.user || process.env.PGUSER || userInfo().username,
  };
};

/** Builds the settings of a connection on which no call waits for ever. */
export const buildClientConfig = (databaseUrl: string): pg.ClientConfig => ({
  ...buildUnboundedConfig(databaseUrl),
  statement_timeout: STATEMENT_TIMEOUT_MS,
  // Releases the row locks of a server that vanished in the middle of a transaction.
  idle_in_transaction_session_timeout: TRANSACTION_IDLE_TIMEOUT_MS,
  stream: createSocketWithTimeout,
});

/** A connection error also rejects the query in flight, whose caller reports it. */
const ignoreConnectionError = (): void => {};

export const createPool = (config: pg.ClientConfig, maxConnections: number): pg.Pool =>
  new pg.Pool({ ...config, max: maxConnections, idleTimeoutMillis: POOL_IDLE_TIMEOUT_MS })
    .on('error', ignoreConnectionError)
    .on('connect', client => client.on('error', ignoreConnectionError));

export const createDatabase = (config: pg.ClientConfig, maxConnections: number): Database =>
  new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: createPool(config, maxConnections) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });

import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * Builds the URL of the `postgres` database, from which others are created, on the server of
 * `DATABASE_URL`, else of the `PG*` variables, else on localhost as the operating system's user.
 */
export const buildMaintenanceUrl = (env: NodeJS.ProcessEnv): URL => {
  // Percent-encoding lets PGHOST be a socket directory.
  const address = `${encodeURIComponent(env.PGHOST || 'localhost')}:${env.PGPORT || 5432}`;
  const url = new URL(env.DATABASE_URL || `postgresql://${address}`);
  url.pathname = '/postgres';
  url.username ||= encodeURIComponent(env.PGUSER || userInfo().username);
  url.password ||= encodeURIComponent(env.PGPASSWORD ?? '');
  return url;
};

// A refused connection to localhost is an AggregateError, which has a code but no message.
const describeError = (error: unknown): string => {
  const { message, code } = error as NodeJS.ErrnoException;
  return message || String(code);
};

/** Runs `action` on a connection to the maintenance database, then closes the connection. */
export const withMaintenanceClient = async <Result>(
  env: NodeJS.ProcessEnv,
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> => {
  if (env.DATABASE_URL && !URL.canParse(env.DATABASE_URL)) {
    throw new Error(
      'DATABASE_URL must have the form postgresql://USER:PASSWORD@HOST:PORT/postgres.',
    );
  }
  const url = buildMaintenanceUrl(env);
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect().catch((error: unknown) => {
      throw new Error(
        `Cannot connect to PostgreSQL at ${decodeURIComponent(url.host)} (${describeError(error)}). ` +
          'Set DATABASE_URL=postgresql://USER:PASSWORD@HOST:PORT/postgres for a role that may create databases.',
      );
    });
    return await action(client);
  } finally {
    await client.end();
  }
};

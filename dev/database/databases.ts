import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { buildMaintenanceUrl, withMaintenanceClient } from './maintenanceConnection';

export interface TemporaryDatabase {
  url: string;
  /** Drops the database and terminates any connection that is still open to it. */
  drop: () => Promise<void>;
}

const buildDatabaseUrl = (name: string, env: NodeJS.ProcessEnv): string => {
  const url = buildMaintenanceUrl(env);
  url.pathname = `/${name}`;
  return url.href;
};

/** Creates the database `name` on the development PostgreSQL unless it exists. Returns its URL. */
export const ensureDatabase = (name: string, env = process.env): Promise<string> =>
  withMaintenanceClient(env, async client => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    }
    return buildDatabaseUrl(name, env);
  });

export const dropDatabase = async (name: string, env = process.env): Promise<void> => {
  await withMaintenanceClient(env, client =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
};

/** Creates an empty database with a random name on the development PostgreSQL. */
export const createTemporaryDatabase = async (): Promise<TemporaryDatabase> => {
  const name = `headland_test_${randomBytes(8).toString('hex')}`;
  return { url: await ensureDatabase(name), drop: () => dropDatabase(name) };
};

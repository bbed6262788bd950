import { userInfo } from 'node:os';
import pg from 'pg';
import { createTemporaryDatabase, ensureDatabase, runQuery } from '../database';
import { buildMaintenanceUrl } from '../database/maintenanceConnection';

const readConnectionSettings = env => {
  const { host, port, user, password, database } = new pg.Client(buildMaintenanceUrl(env).href);
  return { host, port, user, password, database };
};

describe('buildMaintenanceUrl', () => {
  it("defaults to localhost and the operating system's user name", () => {
    expect(readConnectionSettings({})).toMatchObject({
      host: 'localhost',
      port: 5432,
      user: userInfo().username,
      database: 'postgres',
    });
  });

  it('reads the PG variables, with a socket directory and reserved characters', () => {
    const env = {
      PGHOST: '/run/postgresql',
      PGPORT: '5433',
      PGUSER: 'fleet@shore',
      PGPASSWORD: 'p%40:/#?',
    };

    expect(readConnectionSettings(env)).toEqual({
      host: '/run/postgresql',
      port: 5433,
      user: 'fleet@shore',
      password: 'p%40:/#?',
      database: 'postgres',
    });
  });

  it('prefers the server of DATABASE_URL to the PG variables', () => {
    const DATABASE_URL = 'postgresql://fleet:secret@127.0.0.1:6000/main?sslmode=disable';

    expect(buildMaintenanceUrl({ DATABASE_URL, PGPORT: '1', PGUSER: 'other' }).href).toBe(
      'postgresql://fleet:secret@127.0.0.1:6000/postgres?sslmode=disable',
    );
  });
});

describe('ensureDatabase', () => {
  it('keeps the data of an existing database', async () => {
    const database = await createTemporaryDatabase();
    try {
      await runQuery(database.url, 'CREATE TABLE kept AS SELECT 1 AS value');

      const url = await ensureDatabase(new URL(database.url).pathname.slice(1));

      expect(await runQuery(url, 'SELECT value FROM kept')).toEqual([{ value: 1 }]);
    } finally {
      await database.drop();
    }
  });

  it('says in one line what to set when PostgreSQL is unreachable', async () => {
    await expect(ensureDatabase('unused', { PGHOST: __dirname })).rejects.toThrow(
      /^Cannot connect to PostgreSQL at .+ Set DATABASE_URL=.+$/,
    );
  });

  it('names the expected form of a malformed DATABASE_URL', async () => {
    await expect(ensureDatabase('unused', { DATABASE_URL: 'headland' })).rejects.toThrow(
      'DATABASE_URL must have the form',
    );
  });
});

describe('createTemporaryDatabase', () => {
  it('removes the database on drop', async () => {
    const database = await createTemporaryDatabase();

    await database.drop();

    await expect(runQuery(database.url, 'SELECT 1')).rejects.toMatchObject({ code: '3D000' });
  });
});

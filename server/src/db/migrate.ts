import { Migrator } from 'kysely';
import { MIGRATIONS } from '../../migrations';
import { buildUnboundedConfig, createDatabase } from './connection';

/**
 * Applies the pending migrations and returns their names. The migrator holds an advisory lock, so
 * servers that start together apply each migration once.
 */
export const migrate = async (databaseUrl: string): Promise<string[]> => {
  const db = createDatabase(buildUnboundedConfig(databaseUrl), 1);
  try {
    const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
    const { error, results = [] } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) {
      throw error as Error;
    }
    return results.map(result => result.migrationName);
  } finally {
    await db.destroy();
  }
};

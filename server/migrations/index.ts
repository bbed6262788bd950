import type { Migration } from 'kysely';
import * as accounts from './001_accounts';
import * as fleet from './002_fleet';
import * as alerts from './003_alerts';
import * as messaging from './004_messaging';

/** Every migration, by name. Append new ones and never edit one that was released. */
export const MIGRATIONS: Record<string, Migration> = {
  '001_accounts': accounts,
  '002_fleet': fleet,
  '003_alerts': alerts,
  '004_messaging': messaging,
};

import path from 'node:path';
import { program } from 'commander';
import { startDevelopmentPreview } from './previewServer';
import { dropDatabase, ensureDatabase } from './database';
import { DEV_DATA_DIRECTORY } from './directories';
import { getDevDatabaseName } from './fleet/fleetQueries';
import { startFleet } from './fleet/startFleet';
import { formatTestLogins, SHIPS } from './fixtures';
import { DEFAULT_PORTS, readFreePort } from './ports';
import { runUntilSignal } from './runUntilSignal';
import { startBackend } from './stack';

const ENVIRONMENT_HELP = `
Environment:
  DATABASE_URL       the PostgreSQL server and role; else the PG* variables, else localhost
  DEV_DATABASE_NAME  the database to create there (headland_dev)
  PORT               the server's port (${DEFAULT_PORTS.PORT})
  PREVIEW_PORT       the app's port (${DEFAULT_PORTS.PREVIEW_PORT})
  BRIDGE_PORT        the bridge page's port (${DEFAULT_PORTS.BRIDGE_PORT})`;

const options = program
  .name('npm run dev --')
  .description('Runs the server, a simulated fleet and the app in a browser, until Ctrl-C.')
  .option('--reset', 'drop the development database first')
  .addHelpText('after', ENVIRONMENT_HELP)
  .parse()
  .opts<{ reset?: true }>();

const removePassword = (databaseUrl: string): string => {
  const url = new URL(databaseUrl);
  url.password = '';
  url.searchParams.delete('password');
  return url.href;
};

void runUntilSignal(async cleanup => {
  const serverPort = await readFreePort('PORT');
  const previewPort = await readFreePort('PREVIEW_PORT');
  const bridgePort = await readFreePort('BRIDGE_PORT');
  const databaseName = getDevDatabaseName();
  const parentDirectory = path.join(
    DEV_DATA_DIRECTORY,
    'gateway',
    encodeURIComponent(databaseName),
  );

  if (options.reset) {
    await dropDatabase(databaseName);
  }
  const databaseUrl = await ensureDatabase(databaseName);
  console.log('Starting the server and the fleet. A first run also uploads 72 h of history.');
  const backend = await startBackend(cleanup, databaseUrl, serverPort);
  const { bridgeUrl } = await startFleet(cleanup, backend, { bridgePort, parentDirectory });
  const preview = cleanup.addResource(
    await startDevelopmentPreview(previewPort, backend.server.url),
  );

  console.log(`
Headland is running. Ctrl-C stops it and keeps the data.

  App          ${preview.url}
  Bridge page  ${bridgeUrl} (aboard ${SHIPS.gateway.particulars.name})
  Server       ${backend.server.url}
  Database     ${removePassword(databaseUrl)}

${formatTestLogins()}

To raise an alert from another terminal: npm run dev:alert -- raise emergency`);
});

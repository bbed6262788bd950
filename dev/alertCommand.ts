import { AlertTypeSchema, type AlertType, type UplinkRecordInput } from '@headland/contract';
import { Argument, program } from 'commander';
import { createVesselMatcher } from '../src/utils/search';
import { ensureDatabase } from './database';
import {
  ALL_SHIPS,
  INITIAL_DATA_AGE_MS,
  SAMPLE_ALERTS,
  SHIPS,
  type ShipDefinition,
} from './fixtures';
import {
  backdateLastReceipt,
  deleteOutages,
  getDevDatabaseName,
  loadUnits,
} from './fleet/fleetQueries';
import { getSimulatedShip, type SimulatedShip } from './fleet/simulatedShip';
import { buildAlertRecord, buildClearRecord } from './fleet/uplinkRecords';
import { readPort } from './ports';
import { printError } from './runUntilSignal';
import { uploadRecords } from './stack/shipClient';

type Action = 'raise' | 'clear';

interface AlertOptions {
  ship?: string;
  text?: string;
}

const findShip = (query: string): ShipDefinition => {
  const matchesQuery = createVesselMatcher(query);
  const matches = ALL_SHIPS.filter(({ particulars }) => matchesQuery(particulars));
  if (!matches[0] || matches.length > 1) {
    const names = ALL_SHIPS.map(({ particulars }) => particulars.name).join(', ');
    throw new Error(`--ship "${query}" must match exactly one of: ${names}`);
  }
  return matches[0];
};

const sendRecord = async (ship: SimulatedShip, record: UplinkRecordInput): Promise<void> => {
  const serverUrl = `http://127.0.0.1:${readPort('PORT')}`;
  try {
    await uploadRecords(serverUrl, ship.unitKey, [record]);
  } catch (cause) {
    throw new Error(`Cannot report to ${serverUrl} (${String(cause)}). Is npm run dev running?`, {
      cause,
    });
  }
};

/** The server raises `silent` itself once the data is old enough, and any new data clears it. */
const changeSilentAlert = async (action: Action, ship: SimulatedShip, databaseUrl: string) => {
  if (action === 'raise') {
    await deleteOutages(databaseUrl);
    await backdateLastReceipt(databaseUrl, ship.vesselId, INITIAL_DATA_AGE_MS.silent);
  } else {
    await sendRecord(ship, { kind: 'weather', ...ship.simulation.computeWeather(Date.now()) });
  }
};

const changeAlert = async (action: Action, type: AlertType, options: AlertOptions) => {
  const defaultShip = type === 'silent' ? SHIPS.silent : SHIPS.strait;
  const definition = options.ship ? findShip(options.ship) : defaultShip;
  if (type === 'silent' && definition !== SHIPS.silent) {
    throw new Error(`Only ${SHIPS.silent.particulars.name} can be silent. Leave out --ship.`);
  }
  const databaseUrl = await ensureDatabase(getDevDatabaseName());
  const ship = getSimulatedShip(await loadUnits(databaseUrl), definition);

  if (type === 'silent') {
    await changeSilentAlert(action, ship, databaseUrl);
  } else {
    const { text } = options;
    const content = text ? { ...SAMPLE_ALERTS[type], code: text, text } : SAMPLE_ALERTS[type];
    await sendRecord(
      ship,
      action === 'raise'
        ? buildAlertRecord(ship.simulation, content, Date.now())
        : buildClearRecord(content, Date.now()),
    );
  }
  console.log(
    `${action === 'raise' ? 'Raised' : 'Cleared'} ${type} on ${definition.particulars.name}.`,
  );
};

program
  .name('npm run dev:alert --')
  .description('Makes a ship of the running development fleet raise or clear an alert.')
  .addArgument(new Argument('<action>', 'what to do').choices(['raise', 'clear']))
  .addArgument(new Argument('<type>', "the alert's type").choices(AlertTypeSchema.options))
  .option(
    '--ship <name>',
    `part of the ship's name (${SHIPS.strait.particulars.name}; for silent, ${SHIPS.silent.particulars.name})`,
  )
  .option('--text <text>', "the alert's text; give the same text to clear it")
  .action(changeAlert)
  .parseAsync()
  .catch((error: unknown) => {
    printError(error);
    process.exitCode = 1;
  });

import { HOUR_MS, LIMITS } from '@headland/contract';
import type { CleanupStack } from '../cleanupStack';
import { SHIPS } from '../fixtures';
import { uploadRecords, type Backend } from '../stack';
import {
  backdateLastReceipt,
  loadUnits,
  readLastFixMs,
  saveUnits,
  type SimulatedUnit,
} from './fleetQueries';
import { startGatewayShip, type GatewayShipOptions } from './gateway/gatewayShip';
import { startLiveShip } from './liveShip';
import { replayHistory } from './replayHistory';
import { renewAgreements, seedAccounts } from './seedAccounts';
import {
  getSimulatedShip,
  listSimulatedShips,
  printShipError,
  RESET_HINT,
  type SimulatedShip,
} from './simulatedShip';
import { buildTelemetryRecords, buildVoyageRecords } from './uplinkRecords';

const loadOrSeedUnits = async (backend: Backend): Promise<SimulatedUnit[]> => {
  const existingUnits = await loadUnits(backend.databaseUrl);
  if (existingUnits.length > 0) {
    await renewAgreements(backend.operator);
    return existingUnits;
  }
  const units = await seedAccounts(backend.operator).catch((cause: unknown) => {
    throw new Error(`Cannot seed the development database (${String(cause)}). ${RESET_HINT}`, {
      cause,
    });
  });
  await saveUnits(backend.databaseUrl, units);
  await replayHistory(backend, units);
  return units;
};

/** Uploads what `ship` has sailed since the previous run, up to the length of a track. */
const backfillShip = async (
  { databaseUrl, server }: Backend,
  ship: SimulatedShip,
  untilMs: number,
) => {
  const lastFixMs = await readLastFixMs(databaseUrl, ship.vesselId);
  const afterMs = Math.max(lastFixMs, untilMs - LIMITS.trackHours * HOUR_MS);
  await uploadRecords(server.url, ship.unitKey, [
    ...buildTelemetryRecords(ship.simulation, afterMs, untilMs),
    // The gateway keeps its own voyage, which may have been edited on the bridge page.
    ...(ship.definition === SHIPS.gateway ? [] : buildVoyageRecords(ship.simulation, untilMs)),
  ]);
};

/** Seeds an empty database or resumes a seeded one, then sails the fleet until `cleanup` closes. */
export const startFleet = async (
  cleanup: CleanupStack,
  backend: Backend,
  gatewayOptions: GatewayShipOptions,
): Promise<{ bridgeUrl: string }> => {
  const { databaseUrl, server } = backend;
  const units = await loadOrSeedUnits(backend);

  for (const ship of listSimulatedShips(units)) {
    const { reporting } = ship.definition;
    const startMs = Date.now() - ship.dataAgeMs;
    if (reporting !== 'silent') {
      await backfillShip(backend, ship, startMs).catch((error: unknown) =>
        printShipError(ship, error),
      );
    }
    if (ship.dataAgeMs > 0) {
      await backdateLastReceipt(databaseUrl, ship.vesselId, ship.dataAgeMs);
    }
    if (reporting === 'continuous' || reporting === 'delayed') {
      cleanup.addResource(startLiveShip(ship, server.url, startMs));
    }
  }
  return startGatewayShip(
    cleanup,
    getSimulatedShip(units, SHIPS.gateway),
    server.url,
    gatewayOptions,
  );
};

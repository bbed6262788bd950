import { ALL_SHIPS, INITIAL_DATA_AGE_MS, type ShipDefinition } from '../fixtures';
import { ShipSimulation } from '../simulation';
import type { SimulatedUnit } from './fleetQueries';

export const RESET_HINT = 'To start again, run: npm run dev -- --reset';

/** A ship of the fictional fleet, joined with its vessel in the development database. */
export interface SimulatedShip extends SimulatedUnit {
  definition: ShipDefinition;
  simulation: ShipSimulation;
  /** How far behind the present its reports are. */
  dataAgeMs: number;
}

export const getSimulatedShip = (
  units: SimulatedUnit[],
  definition: ShipDefinition,
): SimulatedShip => {
  const { name, imo } = definition.particulars;
  const unit = units.find(candidate => candidate.imo === imo);
  if (!unit) {
    throw new Error(`The development database has no ship "${name}". ${RESET_HINT}`);
  }
  return {
    ...unit,
    definition,
    simulation: new ShipSimulation(definition.passage, unit.epochMs),
    dataAgeMs: INITIAL_DATA_AGE_MS[definition.reporting] ?? 0,
  };
};

/** Lists the ships that have telemetry. */
export const listSimulatedShips = (units: SimulatedUnit[]): SimulatedShip[] =>
  ALL_SHIPS.filter(({ reporting }) => reporting !== 'never').map(definition =>
    getSimulatedShip(units, definition),
  );

/** Prints why a ship could not report. The rest of the fleet goes on. */
export const printShipError = ({ definition }: SimulatedShip, error: unknown): void =>
  console.error(
    `${definition.particulars.name} cannot report (${String(error)}). ` +
      `Was its key replaced? ${RESET_HINT}`,
  );

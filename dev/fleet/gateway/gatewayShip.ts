import path from 'node:path';
import { PassThrough } from 'node:stream';
import { SECOND_MS } from '@headland/contract';
import { startGateway } from '../../../gateway/src';
import type { CleanupStack } from '../../cleanupStack';
import { printShipError, type SimulatedShip } from '../simulatedShip';
import { writeRtzFile } from './rtzFile';
import {
  formatFixSentences,
  formatTargetSentences,
  formatVoyageSentence,
  formatWeatherSentences,
} from './sentences';

const SENTENCE_INTERVAL_MS = SECOND_MS;
const POSITION_INTERVAL_MS = 5 * SECOND_MS;

export interface GatewayShipOptions {
  bridgePort: number;
  /** Gets one subdirectory for each vessel id, so that a reseeded fleet starts with no outbox. */
  parentDirectory: string;
}

const formatSentences = ({ simulation, definition }: SimulatedShip, atMs: number): string =>
  [
    formatFixSentences(simulation.computeFix(atMs)),
    formatWeatherSentences(simulation.computeWeather(atMs)),
    formatVoyageSentence(definition.particulars.mmsi, simulation.computeVoyage(atMs)),
    ...simulation.computeAisTargets(atMs).map(formatTargetSentences),
  ].join('');

/** Runs the real gateway for `ship`, on the sentences and route files that its bridge would give. */
export const startGatewayShip = async (
  cleanup: CleanupStack,
  ship: SimulatedShip,
  serverUrl: string,
  { bridgePort, parentDirectory }: GatewayShipOptions,
): Promise<{ bridgeUrl: string }> => {
  const dataDirectory = path.join(parentDirectory, ship.vesselId);
  const voyageDirectory = path.join(dataDirectory, 'voyage');
  const sentenceStream = new PassThrough();
  const gateway = cleanup.addResource(
    await startGateway({
      serverUrl,
      unitKey: ship.unitKey,
      inputs: ['-'],
      stdin: sentenceStream,
      dataDirectory,
      voyageDirectory,
      bridgePort,
      positionIntervalMs: POSITION_INTERVAL_MS,
    }),
  );
  gateway.finished.catch((error: unknown) => printShipError(ship, error));

  let exportedRouteName: string | undefined;
  const sentenceTimer = setInterval(() => {
    const { route } = ship.simulation.computeVoyage(Date.now());
    if (route.name !== exportedRouteName) {
      exportedRouteName = route.name;
      writeRtzFile(voyageDirectory, route);
    }
    sentenceStream.write(formatSentences(ship, Date.now()));
  }, SENTENCE_INTERVAL_MS);
  cleanup.addCleanup(() => clearInterval(sentenceTimer));

  return { bridgeUrl: gateway.bridgeUrl };
};

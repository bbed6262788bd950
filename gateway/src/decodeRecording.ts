import type { UplinkRecord } from '@headland/contract';
import { decodeAisInParallel } from './ais/parallelDecoder';
import { AlertRegister, type RegisteredAlert } from './alerts/alertRegister';
import { applyBridgeAlert } from './alerts/bridgeAlerts';
import { FeedDecoder } from './feed/feedDecoder';
import { readRecording } from './inputs/recording';
import { ShipState } from './navigation/shipState';
import {
  applyAisVoyage,
  buildVoyageRecord,
  hasReportableChange,
  INITIAL_VOYAGE,
} from './voyage/voyageState';

/**
 * Yields the uplink records in a recording, with their recorded times and without thinning.
 * A recording that states no date takes that of `nowMs`.
 */
export async function* decodeRecording(
  chunks: AsyncIterable<Buffer> | Iterable<Buffer>,
  nowMs: number,
  onWarning: (message: string) => void,
): AsyncGenerator<UplinkRecord[]> {
  const clock = () => nowMs;
  const records: UplinkRecord[] = [];
  const register = new AlertRegister(new Map<string, RegisteredAlert>(), record =>
    records.push(record),
  );
  let voyage = INITIAL_VOYAGE;

  const ship = new ShipState('recording', clock, {
    onTelemetry: record => records.push(record),
    onBridgeAlert: (observation, context) => applyBridgeAlert(register, observation, context),
    onAisVoyage: (aisVoyage, atMs) => {
      const previous = voyage;
      voyage = applyAisVoyage(previous, aisVoyage, atMs);
      if (hasReportableChange(previous, voyage)) {
        records.push(buildVoyageRecord(voyage, atMs));
      }
    },
  });

  const decoder = new FeedDecoder('recording', clock);
  const batches = decodeAisInParallel(readRecording(chunks, decoder, onWarning));
  for await (const observations of batches) {
    ship.addObservations(observations);
    yield records.splice(0);
  }
  ship.ownShip.releaseAll();
  yield records;
}

import { clearSilentAlerts } from '../alerts';
import { getTimestamp, groupBy, type Transaction } from '../core';
import type { Entry } from '../ingest';
import { lockVesselStates, updateVesselStates } from './stateQueries';
import type { TelemetryRecord, VesselState, VesselWrite } from './vesselWrite';
import { buildPositionUpdates, writePositions } from './writePositions';
import { writeAisTargets, writeWeather } from './writeSamples';
import { writeVoyagesAndCharts } from './writeVoyage';

const createWrite = (state: VesselState, entries: Entry<TelemetryRecord>[] = []): VesselWrite => {
  const { vesselId, head, chartAt } = state;
  const write: VesselWrite = {
    vesselId,
    head,
    chartAt,
    receivedFixes: [],
    otherRecords: [],
    newFixes: [],
    changed: [],
  };
  for (const { record, batch } of entries) {
    if (record.kind === 'position') {
      const { at, lat, lon, sogKn, cogDeg, headingDeg } = record;
      const atMs = Date.parse(at);
      write.receivedFixes.push({
        at,
        atMs,
        lat,
        lon,
        sogKn,
        cogDeg,
        headingDeg,
        batchId: batch.id,
      });
    } else {
      write.otherRecords.push(record);
    }
  }
  return write;
};

const publishWrites = (tx: Transaction, writes: VesselWrite[], receivedAt: string): void => {
  const updates = buildPositionUpdates(writes, receivedAt);
  if (updates.length > 0) {
    tx.publish({
      kind: 'positionsStored',
      fixKeys: updates.map(({ vesselId, at }) => [vesselId, at]),
      local: updates,
    });
  }
  const changes = writes
    .filter(write => write.changed.length > 0)
    .map(({ vesselId, changed }) => ({ vesselId, changed }));
  if (changes.length > 0) {
    tx.publish({ kind: 'vesselDataStored', changes });
  }
};

/** Stores the telemetry of many vessels with a fixed number of statements. */
export const writeTelemetry = async (tx: Transaction, entries: Entry<TelemetryRecord>[]) => {
  const entriesByVessel = groupBy(entries, entry => entry.batch.vesselId);
  const states = await lockVesselStates(tx.db, [...entriesByVessel.keys()]);
  const writes = states.map(state => createWrite(state, entriesByVessel.get(state.vesselId)));

  await writePositions(tx.db, writes);
  const otherWrites = writes.filter(write => write.otherRecords.length > 0);
  await writeAisTargets(tx.db, otherWrites);
  await writeWeather(tx.db, otherWrites);
  await writeVoyagesAndCharts(tx.db, otherWrites);

  // A vessel whose records were all resent keeps its time of last receipt.
  const storedWrites = writes.filter(write => write.newFixes.length + write.changed.length > 0);
  if (storedWrites.length > 0) {
    const receivedAt = getTimestamp(tx.clock);
    await updateVesselStates(tx.db, storedWrites, receivedAt);
    await clearSilentAlerts(
      tx,
      storedWrites.map(write => write.vesselId),
    );
    publishWrites(tx, storedWrites, receivedAt);
  }
};

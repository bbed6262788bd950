import type { PositionUpdate } from '@headland/contract';
import type { Database } from '../db';
import { toPosition } from './fixConversion';
import { planLateFixes, planNewFixes } from './positionPlanner';
import { findNeighbours, insertFixes } from './positionQueries';
import { findVerdictConflicts, reviseVerdicts } from './reviseVerdicts';
import type { VesselWrite } from './vesselWrite';

const partitionFixes = (write: VesselWrite) => {
  const newestMs = write.head.newest?.atMs ?? -1;
  const fixes = write.receivedFixes.sort((left, right) => left.atMs - right.atMs);
  const lateFixes = fixes.filter(fix => fix.atMs <= newestMs);
  return { write, lateFixes, newFixes: fixes.slice(lateFixes.length) };
};

export const writePositions = async (db: Database, writes: VesselWrite[]): Promise<void> => {
  const partitions = writes.map(partitionFixes);
  const neighbours = await findNeighbours(
    db,
    partitions
      .filter(({ lateFixes }) => lateFixes.length > 0)
      .map(({ write, lateFixes }) => ({ vesselId: write.vesselId, fixes: lateFixes })),
  );

  const plannedVessels = partitions.map(({ write, lateFixes, newFixes }) => {
    const { planned, head } = planNewFixes(newFixes, write.head);
    write.head = head;
    // Only the last fix of each batch is published. The others are announced as a track change.
    write.newFixes = planned.filter((fix, index) => fix.batchId !== planned[index + 1]?.batchId);
    const storedFixes = neighbours.get(write.vesselId) ?? [];
    const plannedLateFixes = planLateFixes(lateFixes, storedFixes);
    const fixes = plannedLateFixes.length > 0 ? plannedLateFixes.concat(planned) : planned;
    if (fixes.length > write.newFixes.length) {
      write.changed.push('track');
    }
    const conflicts = findVerdictConflicts(plannedLateFixes, storedFixes);
    return { write, vesselId: write.vesselId, fixes, conflicts };
  });
  await insertFixes(db, plannedVessels);

  for (const { write, conflicts } of plannedVessels) {
    if (conflicts.length > 0) {
      await reviseVerdicts(db, write, conflicts);
    }
  }
};

export const buildPositionUpdates = (writes: VesselWrite[], lastReceivedAt: string) => {
  const updates: PositionUpdate[] = [];
  for (const { vesselId, newFixes, head } of writes) {
    for (const { at, lat, lon, sogKn, cogDeg, headingDeg, suspect } of newFixes) {
      const trustedPosition =
        suspect && head.suspicion ? toPosition(head.suspicion.lastTrusted) : undefined;
      updates.push({
        vesselId,
        at,
        lat,
        lon,
        sogKn,
        cogDeg,
        headingDeg,
        suspect,
        lastReceivedAt,
        trustedPosition,
      });
    }
  }
  return updates;
};

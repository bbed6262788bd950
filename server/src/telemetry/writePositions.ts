import type { PositionUpdate } from '@headland/contract';
import type { Database } from '../db';
import { toPosition } from './fixConversion';
import { planLateFixes, planNewFixes } from './positionPlanner';
import { findNeighbours, insertFixes } from './positionQueries';
import type { VesselWrite } from './vesselWrite';

export const writePositions = async (db: Database, writes: VesselWrite[]): Promise<void> => {
  const partitions = writes.map(write => {
    const newestMs = write.head.newest?.atMs ?? -1;
    const fixes = write.receivedFixes.sort((left, right) => left.atMs - right.atMs);
    const lateFixes = fixes.filter(fix => fix.atMs <= newestMs);
    return { write, lateFixes, newFixes: fixes.slice(lateFixes.length) };
  });
  const neighbours = await findNeighbours(
    db,
    partitions.map(({ write, lateFixes }) => ({ vesselId: write.vesselId, fixes: lateFixes })),
  );

  const plannedVessels = [];
  for (const { write, lateFixes, newFixes } of partitions) {
    const plannedLateFixes = planLateFixes(lateFixes, neighbours.get(write.vesselId) ?? []);
    const { planned, head } = planNewFixes(newFixes, write.head);
    write.head = head;
    // Only the last fix of each batch is published. The others are announced as a track change.
    write.newFixes = planned.filter((fix, index) => fix.batchId !== planned[index + 1]?.batchId);
    const fixes = plannedLateFixes.concat(planned);
    if (fixes.length > write.newFixes.length) {
      write.changed.push('track');
    }
    plannedVessels.push({ vesselId: write.vesselId, fixes });
  }
  await insertFixes(db, plannedVessels);
};

export const buildPositionUpdates = (
  { vesselId, newFixes, head: { suspicion } }: VesselWrite,
  lastReceivedAt: string,
): PositionUpdate[] =>
  newFixes.map(fix => ({
    vesselId,
    lastReceivedAt,
    trustedPosition: fix.suspect && suspicion ? toPosition(suspicion.lastTrusted) : undefined,
    ...toPosition(fix),
  }));

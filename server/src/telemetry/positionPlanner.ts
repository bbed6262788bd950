import { MINUTE_MS } from '@headland/contract';
import {
  isLateFixSuspect,
  judgeNewestFix,
  type Fix,
  type Suspicion,
  type UnjudgedFix,
} from './positionTrust';

export interface ReceivedFix extends UnjudgedFix {
  /** Identifies the uplink batch that carried the fix. */
  batchId: number;
}

export interface PlannedFix extends Fix, ReceivedFix {
  isTrackPoint: boolean;
}

export interface TrackHead {
  newest: Fix | undefined;
  suspicion: Suspicion | null;
}

const isSameMinute = (fix: UnjudgedFix, neighbour: Fix | undefined): boolean =>
  neighbour !== undefined &&
  Math.floor(fix.atMs / MINUTE_MS) === Math.floor(neighbour.atMs / MINUTE_MS);

// A literal instead of a spread, since this runs for every fix of a back-fill.
const buildPlannedFix = (fix: ReceivedFix, suspect: boolean, isTrackPoint: boolean): PlannedFix => {
  const { at, atMs, lat, lon, sogKn, cogDeg, headingDeg, batchId } = fix;
  return { at, atMs, lat, lon, sogKn, cogDeg, headingDeg, batchId, suspect, isTrackPoint };
};

/**
 * Decides what to store of fixes that are not newer than the vessel's newest. `storedFixes` holds
 * their stored neighbours. Both lists are in time order.
 */
export const planLateFixes = (fixes: ReceivedFix[], storedFixes: Fix[]): PlannedFix[] => {
  const planned: PlannedFix[] = [];
  let previous: Fix | undefined;
  let lastTrusted: Fix | undefined;
  let nextIndex = 0;
  const passFix = (fix: Fix) => {
    previous = fix;
    lastTrusted = fix.suspect ? lastTrusted : fix;
  };
  for (const fix of fixes) {
    let next = storedFixes[nextIndex];
    while (next && next.atMs <= fix.atMs) {
      passFix(next);
      next = storedFixes[++nextIndex];
    }
    if (previous?.atMs !== fix.atMs) {
      const suspect = isLateFixSuspect(fix, { previous, next, lastTrusted });
      const isTrackPoint = !isSameMinute(fix, previous) && !isSameMinute(fix, next);
      const plannedFix = buildPlannedFix(fix, suspect, isTrackPoint);
      planned.push(plannedFix);
      passFix(plannedFix);
    }
  }
  return planned;
};

/** Decides what to store of fixes, in time order, that are newer than the head of the track. */
export const planNewFixes = (fixes: ReceivedFix[], head: TrackHead) => {
  const planned: PlannedFix[] = [];
  let { newest, suspicion } = head;
  for (const fix of fixes) {
    if (newest?.atMs !== fix.atMs) {
      suspicion = judgeNewestFix(fix, newest, suspicion);
      const plannedFix = buildPlannedFix(fix, suspicion !== null, !isSameMinute(fix, newest));
      planned.push(plannedFix);
      newest = plannedFix;
    }
  }
  return { planned, head: { newest, suspicion } };
};

import type { Database } from '../db';
import { invertVerdicts, listFixesAfter } from './positionQueries';
import { haveConflictingVerdicts, judgeNewestFix, type Fix, type Suspicion } from './positionTrust';
import type { VesselWrite } from './vesselWrite';

const PAGE_FIX_COUNT = 1000;
/** Bounds one transaction's reads for a vessel. It covers three days at one fix every 10 s. */
const MAX_PAGE_COUNT = 30;

/** A stored fix whose verdict the back-filled fix before it contradicts. */
interface VerdictConflict {
  storedFix: Fix;
  lastTrusted: Fix;
}

const isSuspect = (fix: Fix): boolean => fix.suspect;

export const findVerdictConflicts = (lateFixes: Fix[], storedFixes: Fix[]): VerdictConflict[] => {
  if (!lateFixes.some(isSuspect) && !storedFixes.some(isSuspect)) {
    return [];
  }
  const fixes = storedFixes.concat(lateFixes).sort((left, right) => left.atMs - right.atMs);
  const lateFixSet = new Set(lateFixes);
  const conflicts: VerdictConflict[] = [];
  let previous: Fix | undefined;
  let lastTrusted: Fix | undefined;
  for (const fix of fixes) {
    if (
      previous &&
      lastTrusted &&
      lateFixSet.has(previous) &&
      !lateFixSet.has(fix) &&
      haveConflictingVerdicts(previous, fix)
    ) {
      conflicts.push({ storedFix: fix, lastTrusted });
    }
    previous = fix;
    lastTrusted = fix.suspect ? lastTrusted : fix;
  }
  return conflicts;
};

/**
 * Judges the stored fixes after `lastTrusted` as if they had arrived in order. Past the conflict it
 * stops at a fix that is trusted either way. `head` is set if it reaches the newest fix instead.
 * Returns null once `readPage` does.
 */
const replayTrack = async (
  { storedFix, lastTrusted }: VerdictConflict,
  readPage: (after: Fix) => Promise<Fix[] | null>,
) => {
  const changedFixes: Fix[] = [];
  let newest = lastTrusted;
  let suspicion: Suspicion | null = null;
  for (let page = await readPage(newest); page; page = await readPage(newest)) {
    for (const fix of page) {
      suspicion = judgeNewestFix(fix, newest, suspicion);
      newest = { ...fix, suspect: suspicion !== null };
      if (newest.suspect !== fix.suspect) {
        changedFixes.push(fix);
      } else if (!fix.suspect && fix.atMs >= storedFix.atMs) {
        return { changedFixes, untilMs: fix.atMs, head: null };
      }
    }
    if (page.length < PAGE_FIX_COUNT) {
      return { changedFixes, untilMs: Infinity, head: { newest, suspicion } };
    }
  }
  return null;
};

/**
 * Corrects the verdicts that a gap in the data had made wrong. After an outage a unit sends its
 * newest fix first, and only its backlog shows whether the track jumped on the way there.
 */
export const reviseVerdicts = async (
  db: Database,
  write: VesselWrite,
  conflicts: VerdictConflict[],
): Promise<void> => {
  let pageCount = 0;
  const readPage = async ({ at }: Fix) =>
    ++pageCount > MAX_PAGE_COUNT ? null : listFixesAfter(db, write.vesselId, at, PAGE_FIX_COUNT);

  let revisedUntilMs = -Infinity;
  for (const conflict of conflicts) {
    const revision =
      conflict.storedFix.atMs > revisedUntilMs && (await replayTrack(conflict, readPage));
    if (!revision) {
      continue;
    }
    revisedUntilMs = revision.untilMs;
    await invertVerdicts(db, write.vesselId, revision.changedFixes);
    if (revision.head) {
      write.head = revision.head;
      write.newFixes = [revision.head.newest];
    }
  }
};

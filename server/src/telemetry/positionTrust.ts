import {
  computeDistanceM,
  computeRhumbDestination,
  HOUR_MS,
  isImplausibleMove,
  METRES_PER_NAUTICAL_MILE,
  type Coordinates,
  type Position,
} from '@headland/contract';

/** Suspect fixes that agree with each other for this long become trusted. */
const CONSISTENCY_PERIOD_MS = 6 * HOUR_MS;

/** A dead-reckoned position is uncertain by a fixed radius plus a share of the distance run. */
const RECKONING_RADIUS_NM = 2;
const RECKONING_ERROR_RATIO = 0.5;
const MIN_RECKONING_ERROR_KN = 2;
/** Without a speed and a course, the vessel can be anywhere that a fast merchant ship reaches. */
const UNKNOWN_MOTION_ERROR_KN = 25;
const MIN_JUMP_NM = 1;

/** A position with its time parsed. */
export interface Fix extends Position {
  atMs: number;
}

export type UnjudgedFix = Omit<Fix, 'suspect'>;

/** Exists while a vessel's newest fix is suspect. */
export interface Suspicion {
  lastTrusted: Fix;
  /** The time since which the suspect fixes have agreed with each other. */
  consistentSinceMs: number;
}

const isJump = (from: UnjudgedFix, to: UnjudgedFix): boolean =>
  isImplausibleMove(from, to, to.atMs - from.atMs);

const computeDistanceNm = (from: Coordinates, to: Coordinates): number =>
  computeDistanceM(from, to) / METRES_PER_NAUTICAL_MILE;

/** Measures how far `fix` lies from the position dead-reckoned from `origin`. */
const compareWithReckoning = (origin: Fix, fix: UnjudgedFix) => {
  const { sogKn, cogDeg } = origin;
  const hours = (fix.atMs - origin.atMs) / HOUR_MS;
  const isMotionKnown = sogKn !== null && cogDeg !== null;
  const reckoned = isMotionKnown
    ? computeRhumbDestination(origin, cogDeg, sogKn * hours * METRES_PER_NAUTICAL_MILE)
    : origin;
  const errorKn = isMotionKnown
    ? sogKn * RECKONING_ERROR_RATIO
    : (sogKn ?? UNKNOWN_MOTION_ERROR_KN);
  const toleranceNm = RECKONING_RADIUS_NM + Math.max(MIN_RECKONING_ERROR_KN, errorKn) * hours;
  const offsetNm = computeDistanceNm(reckoned, fix);
  return { offsetNm, isNear: offsetNm <= toleranceNm };
};

/**
 * Tells whether `fix` leaves the false track for the dead-reckoned position. A fix that continues
 * the false track never does, however far the tolerance has grown.
 */
const isReturn = (lastTrusted: Fix, lastSuspect: Fix, fix: UnjudgedFix): boolean => {
  const { offsetNm, isNear } = compareWithReckoning(lastTrusted, fix);
  const falseTrackOffsetNm = Math.min(
    computeDistanceNm(lastSuspect, fix),
    compareWithReckoning(lastSuspect, fix).offsetNm,
  );
  return isNear && falseTrackOffsetNm > Math.max(MIN_JUMP_NM, offsetNm);
};

/** Judges a fix that is newer than `newest`. Returns null if it is trusted. */
export const judgeNewestFix = (
  fix: UnjudgedFix,
  newest: Fix | undefined,
  suspicion: Suspicion | null,
): Suspicion | null => {
  if (!newest) {
    return null;
  }
  if (!suspicion) {
    return isJump(newest, fix) ? { lastTrusted: newest, consistentSinceMs: fix.atMs } : null;
  }
  if (isReturn(suspicion.lastTrusted, newest, fix)) {
    return null;
  }
  if (isJump(newest, fix)) {
    return { ...suspicion, consistentSinceMs: fix.atMs };
  }
  return fix.atMs - suspicion.consistentSinceMs < CONSISTENCY_PERIOD_MS ? suspicion : null;
};

/** Tells whether two consecutive fixes agree with each other although their verdicts differ. */
export const haveConflictingVerdicts = (earlier: Fix, later: Fix): boolean =>
  earlier.suspect !== later.suspect && !isJump(earlier, later);

interface Neighbours {
  previous?: Fix;
  next?: Fix;
  /** The last trusted fix before the one that is judged. */
  lastTrusted?: Fix;
}

/** Judges a back-filled fix. It gets the verdict of its nearest neighbour if they agree. */
export const isLateFixSuspect = (fix: UnjudgedFix, neighbours: Neighbours): boolean => {
  const { previous, next, lastTrusted } = neighbours;
  const isNextNearer = !previous || (next && next.atMs - fix.atMs < fix.atMs - previous.atMs);
  const nearest = isNextNearer ? next : previous;
  const other = isNextNearer ? previous : next;
  if (!nearest) {
    return false;
  }
  if (!isJump(nearest, fix)) {
    return nearest.suspect;
  }
  if (!nearest.suspect) {
    return true;
  }
  if (previous?.suspect && lastTrusted && isReturn(lastTrusted, previous, fix)) {
    return false;
  }
  return !other || other.suspect || isJump(other, fix);
};

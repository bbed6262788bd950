import { SECOND_MS, type RecordOfKind } from '@headland/contract';
import { LegTracker, type CrossTrack } from './legTracker';
import type { PlannedRoute } from './rtz';

type RouteVerdict = 'offRoute' | 'onRoute' | 'undecided';

// A verdict must hold for this many consecutive fixes and this long, so a stray fix decides nothing.
const MIN_FIX_COUNT = 3;
const MIN_DURATION_MS = 10 * SECOND_MS;
/** The ship is back once it is inside this share of the limit, so the edge does not flap. */
const RETURN_RATIO = 0.9;

const classifyCrossTrack = ({ distanceM, limitM, isAbeamOfRoute }: CrossTrack): RouteVerdict => {
  if (distanceM <= limitM * RETURN_RATIO) {
    return 'onRoute';
  }
  return distanceM > limitM && isAbeamOfRoute ? 'offRoute' : 'undecided';
};

/** Decides from a run of fixes whether the ship has left its route or returned to it. */
export class CrossTrackMonitor {
  private readonly tracker: LegTracker;
  private streak = { verdict: 'undecided', startMs: 0, fixCount: 0 };

  constructor(route: PlannedRoute) {
    this.tracker = new LegTracker(route);
  }

  checkFix(fix: RecordOfKind<'position'>): { crossTrack: CrossTrack; verdict: RouteVerdict } {
    const crossTrack = this.tracker.trackFix(fix);
    const verdict = classifyCrossTrack(crossTrack);
    const atMs = Date.parse(fix.at);
    if (verdict !== this.streak.verdict || atMs < this.streak.startMs) {
      this.streak = { verdict, startMs: atMs, fixCount: 0 };
    }
    this.streak.fixCount++;
    const isConfirmed =
      this.streak.fixCount >= MIN_FIX_COUNT && atMs - this.streak.startMs >= MIN_DURATION_MS;
    return { crossTrack, verdict: isConfirmed ? verdict : 'undecided' };
  }
}

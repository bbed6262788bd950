import { HOUR_MS, MINUTE_MS } from '../limits';
import type { Position } from '../models';
import { METRES_PER_NAUTICAL_MILE, type Coordinates } from '../primitives';
import { wrap180 } from './angles';
import { computeDistanceM } from './greatCircle';

const MAX_TRACK_GAP_MS = 30 * MINUTE_MS;
const MAX_PLAUSIBLE_SPEED_KN = 60;

type TrackFix = Pick<Position, 'at' | 'lat' | 'lon' | 'suspect'>;

/** Tells whether a move needs over 60 kn across more than one nautical mile. */
export const isImplausibleMove = (
  from: Coordinates,
  to: Coordinates,
  elapsedMs: number,
): boolean => {
  const distanceNm = computeDistanceM(from, to) / METRES_PER_NAUTICAL_MILE;
  return distanceNm > 1 && distanceNm > (MAX_PLAUSIBLE_SPEED_KN * Math.abs(elapsedMs)) / HOUR_MS;
};

const isContinuous = (previous: TrackFix, next: TrackFix): boolean => {
  const elapsedMs = Date.parse(next.at) - Date.parse(previous.at);
  return (
    elapsedMs <= MAX_TRACK_GAP_MS &&
    previous.suspect === next.suspect &&
    !isImplausibleMove(previous, next, elapsedMs)
  );
};

/** Splits a track at gaps of over 30 minutes, at jumps, and between trusted and suspect fixes. */
export const splitTrack = <Fix extends TrackFix>(points: readonly Fix[]): Fix[][] => {
  const segments: Fix[][] = [];
  let segment: Fix[] = [];
  let previous: Fix | undefined;
  for (const point of points) {
    if (!previous || !isContinuous(previous, point)) {
      segment = [];
      segments.push(segment);
    }
    segment.push(point);
    previous = point;
  }
  return segments;
};

/** Shifts longitudes by whole turns so that each step takes the short way across 180°. */
export const unwrapLongitudes = (
  points: readonly Coordinates[],
  referenceLon = points[0]?.lon ?? 0,
): Coordinates[] => {
  let previousLon = referenceLon;
  return points.map(({ lat, lon }) => {
    previousLon += wrap180(lon - previousLon);
    return { lat, lon: previousLon };
  });
};

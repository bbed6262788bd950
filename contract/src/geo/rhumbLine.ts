import type { Coordinates } from '../primitives';
import { EARTH_RADIUS_M, toDegrees, toRadians, wrap180, wrap360 } from './angles';

// The Mercator projection is infinite at the poles.
const MAX_LATITUDE = 89.9999;

const clampLatitude = (lat: number): number => Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));

/** Projects a latitude to the Mercator ordinate, in radians of longitude. */
export const projectLatitude = (lat: number): number =>
  Math.log(Math.tan(Math.PI / 4 + toRadians(clampLatitude(lat)) / 2));

/** Computes the ratio of east-west distance to difference of longitude between two latitudes. */
const computeDepartureRatio = (fromLat: number, toLat: number): number => {
  const projectedDelta = projectLatitude(toLat) - projectLatitude(fromLat);
  return Math.abs(projectedDelta) > 1e-8
    ? toRadians(toLat - fromLat) / projectedDelta
    : Math.cos(toRadians(fromLat));
};

const computeOffsetM = (from: Coordinates, to: Coordinates) => ({
  north: toRadians(to.lat - from.lat) * EARTH_RADIUS_M,
  east:
    toRadians(wrap180(to.lon - from.lon)) *
    computeDepartureRatio(from.lat, to.lat) *
    EARTH_RADIUS_M,
});

export const computeRhumbDistanceM = (from: Coordinates, to: Coordinates): number => {
  const { north, east } = computeOffsetM(from, to);
  return Math.hypot(north, east);
};

export const computeRhumbBearingDeg = (from: Coordinates, to: Coordinates): number => {
  const { north, east } = computeOffsetM(from, to);
  return wrap360(toDegrees(Math.atan2(east, north)));
};

/** Computes the point reached from `from` after `distanceM` on the constant course `bearingDeg`. */
export const computeRhumbDestination = (
  from: Coordinates,
  bearingDeg: number,
  distanceM: number,
): Coordinates => {
  const bearing = toRadians(bearingDeg);
  const arcDeg = toDegrees(distanceM / EARTH_RADIUS_M);
  const lat = clampLatitude(from.lat + arcDeg * Math.cos(bearing));
  const deltaLon = (arcDeg * Math.sin(bearing)) / computeDepartureRatio(from.lat, lat);
  return { lat, lon: wrap180(from.lon + deltaLon) };
};

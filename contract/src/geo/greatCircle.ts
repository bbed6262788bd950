import type { Coordinates } from '../primitives';
import { EARTH_RADIUS_M, toDegrees, toRadians, wrap180, wrap360 } from './angles';

const { asin, atan2, cos, max, min, sin, sqrt } = Math;

/** Computes the great-circle distance with the haversine formula. */
export const computeDistanceM = (from: Coordinates, to: Coordinates): number => {
  const haversine =
    sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    cos(toRadians(from.lat)) * cos(toRadians(to.lat)) * sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(haversine)));
};

/** Computes the true bearing of `to` as seen from `from`. */
export const computeBearingDeg = (from: Coordinates, to: Coordinates): number => {
  const fromLat = toRadians(from.lat);
  const toLat = toRadians(to.lat);
  const deltaLon = toRadians(to.lon - from.lon);
  const east = sin(deltaLon) * cos(toLat);
  const north = cos(fromLat) * sin(toLat) - sin(fromLat) * cos(toLat) * cos(deltaLon);
  return wrap360(toDegrees(atan2(east, north)));
};

/** Computes the point `distanceM` along the great circle that leaves `from` on `bearingDeg`. */
export const computeDestination = (
  from: Coordinates,
  bearingDeg: number,
  distanceM: number,
): Coordinates => {
  const fromLat = toRadians(from.lat);
  const bearing = toRadians(bearingDeg);
  const arc = distanceM / EARTH_RADIUS_M;
  const sinLat = sin(fromLat) * cos(arc) + cos(fromLat) * sin(arc) * cos(bearing);
  const deltaLon = atan2(sin(bearing) * sin(arc) * cos(fromLat), cos(arc) - sin(fromLat) * sinLat);
  return {
    lat: toDegrees(asin(max(-1, min(1, sinLat)))),
    lon: wrap180(from.lon + toDegrees(deltaLon)),
  };
};

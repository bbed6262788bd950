import { unwrapLongitudes, wrap180, wrap360, type Coordinates } from '@headland/contract';
import { memoizeByIdentity } from '../../utils/memoize';
import { toLatitude, toOrdinate } from './projection';

/** A rectangle on the Mercator plane. Both spans are in degrees of longitude. */
export interface Extent {
  center: Coordinates;
  lonSpan: number;
  ordinateSpan: number;
}

const measureUnwrappedPoints = (points: readonly Coordinates[]): Extent => {
  let [west, east, south, north] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lon } of points) {
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  const [bottom, top] = [toOrdinate(south), toOrdinate(north)];
  return {
    center: { lat: toLatitude((bottom + top) / 2), lon: wrap180((west + east) / 2) },
    lonSpan: east - west,
    ordinateSpan: top - bottom,
  };
};

/** Finds the longitude at the eastern end of the widest arc that has no point in it. */
const findWesternEdge = (points: readonly Coordinates[]): number => {
  const longitudes = points.map(({ lon }) => lon).sort((first, second) => first - second);
  let previousLon = (longitudes.at(-1) ?? 0) - 360;
  let widest = { gap: 0, lon: 0 };
  for (const lon of longitudes) {
    if (lon - previousLon > widest.gap) {
      widest = { gap: lon - previousLon, lon };
    }
    previousLon = lon;
  }
  return widest.lon;
};

/** Computes the smallest extent of one or more unconnected points, across 180° if that is shorter. */
export const computePointsExtent = (points: readonly Coordinates[]): Extent => {
  const west = findWesternEdge(points);
  return measureUnwrappedPoints(
    points.map(({ lat, lon }) => ({ lat, lon: west + wrap360(lon - west) })),
  );
};

/** Gets the extent of a line or outline. It is computed once for each array. */
export const getPathExtent = memoizeByIdentity((points: readonly Coordinates[]) =>
  measureUnwrappedPoints(unwrapLongitudes(points)),
);

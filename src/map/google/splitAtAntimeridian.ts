import { unwrapLongitudes, type Coordinates } from '@headland/contract';
import type { SceneArea } from '../scene';
import { toLatitude, toOrdinate } from '../viewport/projection';

// Google Maps does not document which way a segment across 180° is drawn, so it is given none.

/** Android normalizes a longitude of exactly 180 to -180. */
const MAX_LONGITUDE = 179.999999;

/** A point on one copy of the world. Copy 1 lies east of copy 0. */
interface WorldPoint extends Coordinates {
  worldIndex: number;
}

const getWorldIndex = (lon: number): number => Math.floor((lon + 180) / 360);

const toWorldPoint = ({ lat, lon }: Coordinates, worldIndex: number): WorldPoint => ({
  lat,
  lon: Math.max(-MAX_LONGITUDE, Math.min(MAX_LONGITUDE, lon - 360 * worldIndex)),
  worldIndex,
});

const interpolateCrossing = (from: Coordinates, to: Coordinates): Coordinates => {
  const lon = 360 * getWorldIndex(Math.max(from.lon, to.lon)) - 180;
  const fraction = (lon - from.lon) / (to.lon - from.lon);
  const fromOrdinate = toOrdinate(from.lat);
  return { lat: toLatitude(fromOrdinate + fraction * (toOrdinate(to.lat) - fromOrdinate)), lon };
};

/** Adds a point on each side of every crossing of 180° to a path with unwrapped longitudes. */
const insertCrossings = (path: Coordinates[]): WorldPoint[] =>
  path.flatMap((point, index) => {
    const previous = path[index - 1] ?? point;
    const [fromWorld, toWorld] = [getWorldIndex(previous.lon), getWorldIndex(point.lon)];
    if (fromWorld === toWorld) {
      return toWorldPoint(point, toWorld);
    }
    const crossing = interpolateCrossing(previous, point);
    return [
      toWorldPoint(crossing, fromWorld),
      toWorldPoint(crossing, toWorld),
      toWorldPoint(point, toWorld),
    ];
  });

/** Splits a line into parts that each stay on one side of 180°. */
export const splitLine = (points: readonly Coordinates[]): Coordinates[][] => {
  const parts: WorldPoint[][] = [];
  for (const point of insertCrossings(unwrapLongitudes(points))) {
    const part = parts.at(-1);
    if (part?.[0]?.worldIndex === point.worldIndex) {
      part.push(point);
    } else {
      parts.push([point]);
    }
  }
  return parts;
};

type Polygon = Pick<SceneArea, 'points' | 'holes'>;

/** Splits a polygon and its holes into one polygon on each side of 180°. */
export const splitPolygon = ({ points, holes }: Polygon): Polygon[] => {
  const toWorldRing = (ring: readonly Coordinates[]) =>
    insertCrossings(unwrapLongitudes([...ring, ...ring.slice(0, 1)], points[0]?.lon));
  const outline = toWorldRing(points);
  const holeRings = holes.map(toWorldRing);
  return [...new Set(outline.map(point => point.worldIndex))].map(worldIndex => {
    const clipRing = (ring: WorldPoint[]) => ring.filter(point => point.worldIndex === worldIndex);
    return {
      points: clipRing(outline),
      holes: holeRings.map(clipRing).filter(ring => ring.length > 0),
    };
  });
};

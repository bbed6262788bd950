import { wrap180 } from '@headland/contract';
import { feature } from 'topojson-client';
import atlas from 'world-atlas/land-50m.json';

/** Indexes each coastline edge under every whole degree of longitude that it spans. */
const indexEdgesByDegree = () => {
  const edgesByDegree = Array.from({ length: 361 }, () => []);
  const rings = feature(atlas, atlas.objects.land).features[0].geometry.coordinates.flat();
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const edge = [ring[index - 1], ring[index]];
      const [westLon, eastLon] = edge.map(([lon]) => lon).sort((a, b) => a - b);
      for (let degree = Math.floor(westLon); degree <= eastLon; degree++) {
        edgesByDegree[degree + 180].push(edge);
      }
    }
  }
  return edgesByDegree;
};

const EDGES_BY_DEGREE = indexEdgesByDegree();

const passesNorthOf = (point, [[fromLon, fromLat], [toLon, toLat]]) => {
  const fromOffset = wrap180(fromLon - point.lon);
  const toOffset = fromOffset + wrap180(toLon - fromLon);
  const crossesMeridian = fromOffset < 0 !== toOffset < 0;
  const crossingLat = fromLat + ((toLat - fromLat) * fromOffset) / (fromOffset - toOffset);
  return crossesMeridian && crossingLat > point.lat;
};

/** A point is on land when its meridian meets an odd number of coasts up to the North Pole. */
export const isOnLand = point =>
  EDGES_BY_DEGREE[Math.floor(point.lon) + 180].filter(edge => passesNorthOf(point, edge)).length %
    2 ===
  1;

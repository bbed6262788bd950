import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { METRES_PER_NAUTICAL_MILE, type RoutePlan, type Waypoint } from '@headland/contract';

const formatWaypoint = ({ name, lat, lon, leg }: Waypoint, index: number): string => `
    <waypoint id="${index + 1}" name="${name}">
      <position lat="${lat}" lon="${lon}" />
      <leg geometryType="${leg === 'greatCircle' ? 'Orthodrome' : 'Loxodrome'}" />
    </waypoint>`;

/** Exports `route` into a gateway's voyage directory. Its names must need no XML escaping. */
export const writeRtzFile = (voyageDirectory: string, route: RoutePlan): void => {
  const limitNm = (route.crossTrackLimitM ?? 0) / METRES_PER_NAUTICAL_MILE;
  mkdirSync(voyageDirectory, { recursive: true });
  writeFileSync(
    path.join(voyageDirectory, 'route.rtz'),
    `<?xml version="1.0" encoding="UTF-8"?>
<route xmlns="http://www.cirm.org/RTZ/1/1" version="1.1">
  <routeInfo routeName="${route.name}" />
  <waypoints>
    <defaultWaypoint>
      <leg portsideXTD="${limitNm}" starboardXTD="${limitNm}" />
    </defaultWaypoint>${route.waypoints.map(formatWaypoint).join('')}
  </waypoints>
</route>
`,
  );
};

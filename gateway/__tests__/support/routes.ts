/** Runs east along the equator and then north. The limits are 370 m to port, 926 m to starboard. */
export const buildRtz = (name = 'Coastal passage') => `<?xml version="1.0" encoding="UTF-8"?>
<route xmlns="http://www.cirm.org/RTZ/1/2" version="1.2">
  <routeInfo routeName="${name}"/>
  <waypoints>
    <defaultWaypoint radius="0.5"><leg portsideXTD="0.2" starboardXTD="0.5"/></defaultWaypoint>
    <waypoint id="7" name="Pilot"><position lat="0" lon="0"/></waypoint>
    <waypoint id="3" name="Cape"><position lat="0" lon="1"/></waypoint>
    <waypoint id="5" name="Roads"><position lat="1.5" lon="1"/></waypoint>
  </waypoints>
</route>`;

export const SAMPLE_CHART = JSON.stringify({
  type: 'FeatureCollection',
  features: [
    {
      type: 'Feature',
      properties: { name: 'Wreck' },
      geometry: { type: 'Point', coordinates: [0.5, 0.1] },
    },
  ],
});

export const LARGE_CHART = JSON.stringify({
  type: 'LineString',
  coordinates: Array.from({ length: 5000 }, (_, index) => [index / 1000, 1.2345]),
});

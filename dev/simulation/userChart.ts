import type { ChartShape } from '@headland/contract';
import { computeAbeamPoint, type LocateOnLane } from './lanePosition';

/** Builds a mark, a line and an area beside the route ahead, at the scale of `seaRoomM`. */
export const buildUserChart = (locateAhead: LocateOnLane, seaRoomM: number): ChartShape[] => {
  const buildVertex = (aheadFactor: number, abeamFactor: number): [number, number] => {
    const position = locateAhead(aheadFactor * seaRoomM);
    const { lat, lon } = computeAbeamPoint(position, abeamFactor * seaRoomM);
    return [lon, lat];
  };

  return [
    {
      kind: 'mark',
      label: 'Call the Master',
      geometry: { type: 'Point', coordinates: buildVertex(3, -1) },
    },
    {
      kind: 'line',
      label: 'Reporting line',
      geometry: { type: 'LineString', coordinates: [buildVertex(7, -1.5), buildVertex(7, 1.5)] },
    },
    {
      kind: 'area',
      label: 'Fishing boats',
      geometry: {
        type: 'Polygon',
        coordinates: [
          [
            buildVertex(-7, 0.6),
            buildVertex(-7, 1.8),
            buildVertex(-4, 2),
            buildVertex(-3.5, 0.7),
            buildVertex(-7, 0.6),
          ],
        ],
      },
    },
  ];
};

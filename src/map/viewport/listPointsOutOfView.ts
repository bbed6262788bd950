import type { Coordinates } from '@headland/contract';
import type { MapViewport } from '../scene';
import { containsPoint, createProjection, getClearArea } from './projection';

/** Lists the points that lie outside the map or under its insets. */
export const listPointsOutOfView = (
  points: readonly Coordinates[],
  viewport: MapViewport,
): Coordinates[] => {
  const project = createProjection(viewport);
  const clearArea = getClearArea(viewport);
  return points.filter(point => !containsPoint(clearArea, project(point)));
};

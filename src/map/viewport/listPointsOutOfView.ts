import type { Coordinates } from '@headland/contract';
import type { MapViewport } from '../scene';
import { containsPoint, createProjection } from './projection';

/** Lists the points that lie outside the map or under its insets. */
export const listPointsOutOfView = (
  points: readonly Coordinates[],
  viewport: MapViewport,
): Coordinates[] => {
  const { width, height, insets } = viewport;
  const project = createProjection(viewport);
  const clearArea = { left: 0, top: insets.top, right: width, bottom: height - insets.bottom };
  return points.filter(point => !containsPoint(clearArea, project(point)));
};

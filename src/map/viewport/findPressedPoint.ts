import type { Coordinates } from '@headland/contract';
import { sizes } from '../../styles';
import { computeScreenDistance } from './projection';

export interface MapPress {
  point: Coordinates;
  zoom: number;
}

/**
 * Finds the point nearest to a press, within a touch target of it. Lines are hit-tested here because
 * on iOS the map's own polyline press carries no coordinates.
 */
export const findPressedPoint = <Point extends Coordinates>(
  points: readonly Point[],
  press: MapPress,
): Point | null => {
  let nearestPoint: Point | null = null;
  let nearestDistance: number = sizes.touchTarget;
  for (const point of points) {
    const distance = computeScreenDistance(point, press.point, press.zoom);
    if (distance <= nearestDistance) {
      nearestPoint = point;
      nearestDistance = distance;
    }
  }
  return nearestPoint;
};

import type { Coordinates } from '@headland/contract';
import type { MapCamera, MapFrame } from '../scene';
import { computePointsExtent } from './extent';
import { groupByCell } from './grid';
import { computeScale, toLatitude, toOrdinate } from './projection';

export interface CameraTarget {
  points: readonly Coordinates[];
  maxZoom: number;
  /** The point to show if `points` do not fit. The default is their densest region. */
  fallbackCenter?: Coordinates;
  /** The height of controls that float above the bottom inset, beside the attribution. */
  bottomClearance?: number;
}

const MAX_MARGIN = 44;
const MAX_MARGIN_RATIO = 0.18;
const MIN_FIT_LENGTH = 40;

const subtractMargins = (length: number): number =>
  Math.max(MIN_FIT_LENGTH, length - 2 * Math.min(MAX_MARGIN, length * MAX_MARGIN_RATIO));

const findDensestCenter = (points: readonly Coordinates[], cellSizeDeg: number): Coordinates => {
  const densestCell = [...groupByCell(points, cellSizeDeg).values()].reduce((densest, cell) =>
    cell.length > densest.length ? cell : densest,
  );
  return computePointsExtent(densestCell).center;
};

/** Computes the camera that shows `target` between the insets, or null if it has no points. */
export const fitCamera = (
  { points, maxZoom, fallbackCenter, bottomClearance = 0 }: CameraTarget,
  { width, height, insets }: MapFrame,
  minZoom: number,
): MapCamera | null => {
  if (points.length === 0) {
    return null;
  }
  const fitWidth = subtractMargins(width);
  const fitHeight = subtractMargins(height - insets.top - insets.bottom - bottomClearance);
  const { center, lonSpan, ordinateSpan } = computePointsExtent(points);
  const fitZoom = Math.log2(
    Math.min(fitWidth / lonSpan, fitHeight / ordinateSpan) / computeScale(0),
  );
  if (fitZoom >= minZoom) {
    const zoom = Math.min(fitZoom, maxZoom);
    const lat = toLatitude(toOrdinate(center.lat) - bottomClearance / 2 / computeScale(zoom));
    return { center: { lat, lon: center.lon }, zoom };
  }
  const visibleSpanDeg = Math.min(fitWidth, fitHeight) / computeScale(minZoom);
  return { center: fallbackCenter ?? findDensestCenter(points, visibleSpanDeg), zoom: minZoom };
};

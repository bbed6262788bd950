import type { MapViewport } from '../scene';
import { createProjection } from './projection';

interface GraticuleLine {
  label: string;
  /** The distance from the map's top edge for a parallel, and from its left edge for a meridian. */
  offset: number;
}

const STEP_DEG = 10;

const listAngles = (firstDeg: number, lastDeg: number): number[] =>
  Array.from(
    { length: (lastDeg - firstDeg) / STEP_DEG + 1 },
    (_, index) => firstDeg + index * STEP_DEG,
  );

const formatAngle = (angleDeg: number, positiveSuffix: string, negativeSuffix: string): string => {
  const suffix = angleDeg > 0 ? positiveSuffix : negativeSuffix;
  return `${Math.abs(angleDeg)}°${angleDeg % 180 === 0 ? '' : suffix}`;
};

/** Lists the parallels and meridians, 10° apart, that cross `viewport`. */
export const listGraticuleLines = (
  viewport: MapViewport,
): Record<'parallels' | 'meridians', GraticuleLine[]> => {
  const project = createProjection(viewport);
  return {
    parallels: listAngles(-80, 80)
      .map(lat => ({ label: formatAngle(lat, 'N', 'S'), offset: project({ lat, lon: 0 }).y }))
      .filter(({ offset }) => offset >= 0 && offset <= viewport.height),
    meridians: listAngles(-170, 180)
      .map(lon => ({ label: formatAngle(lon, 'E', 'W'), offset: project({ lat: 0, lon }).x }))
      .filter(({ offset }) => offset >= 0 && offset <= viewport.width),
  };
};

import { projectLatitude, toDegrees, toRadians, type Coordinates } from '@headland/contract';

export const PLOT_WIDTH = 760;
export const PLOT_HEIGHT = 420;

const PADDING = 70;
const MIN_SPAN_RADIANS = toRadians(0.05);
const MAX_GRID_LINES = 7;
const GRID_STEPS_MINUTES = [1, 2, 5, 10, 20, 30, 60, 120, 300, 600, 1200, 1800];
const WIDEST_GRID_STEP_MINUTES = 3600;

const computeExtent = (values: number[]) => {
  const min = values.reduce((left, right) => Math.min(left, right));
  const max = values.reduce((left, right) => Math.max(left, right));
  return { centre: (min + max) / 2, span: Math.max(max - min, MIN_SPAN_RADIANS) };
};

/** Lists the round angles between two bounds, in degrees. */
const listGridAngles = (minDeg: number, maxDeg: number): number[] => {
  const minStepMinutes = ((maxDeg - minDeg) * 60) / MAX_GRID_LINES;
  const stepDeg =
    (GRID_STEPS_MINUTES.find(step => step >= minStepMinutes) ?? WIDEST_GRID_STEP_MINUTES) / 60;
  const firstIndex = Math.ceil(minDeg / stepDeg);
  const length = Math.floor(maxDeg / stepDeg) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) * stepDeg);
};

/** Fits a Mercator projection around `points`, whose longitudes are already unwrapped. */
export const fitProjection = (points: Coordinates[]) => {
  const horizontal = computeExtent(points.map(({ lon }) => toRadians(lon)));
  const vertical = computeExtent(points.map(({ lat }) => projectLatitude(lat)));
  const scale = Math.min(
    (PLOT_WIDTH - 2 * PADDING) / horizontal.span,
    (PLOT_HEIGHT - 2 * PADDING) / vertical.span,
  );
  const toLongitude = (x: number) => toDegrees(horizontal.centre + (x - PLOT_WIDTH / 2) / scale);
  const toLatitude = (y: number) =>
    toDegrees(Math.atan(Math.sinh(vertical.centre - (y - PLOT_HEIGHT / 2) / scale)));
  const roundToTenth = (value: number) => Math.round(value * 10) / 10;
  return {
    centreLon: toDegrees(horizontal.centre),
    meridians: listGridAngles(toLongitude(0), toLongitude(PLOT_WIDTH)),
    parallels: listGridAngles(toLatitude(PLOT_HEIGHT), toLatitude(0)),
    toX: (lon: number) =>
      roundToTenth(PLOT_WIDTH / 2 + (toRadians(lon) - horizontal.centre) * scale),
    toY: (lat: number) =>
      roundToTenth(PLOT_HEIGHT / 2 - (projectLatitude(lat) - vertical.centre) * scale),
  };
};

export type Projection = ReturnType<typeof fitProjection>;

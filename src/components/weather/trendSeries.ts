import { HOUR_MS, type TimeMode } from '@headland/contract';
import { toZonedMoment } from '../../utils/time';

export const TREND_SPAN_MS = 24 * HOUR_MS;
const TIME_TICK_HOURS = 6;
const MIN_GAP_MS = HOUR_MS / 2;
/** A pause longer than this many usual intervals is a gap. */
const GAP_FACTOR = 1.75;
const MAX_VALUE_STEPS = 4;
const VALUE_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200];
const LARGEST_VALUE_STEP = 500;

export interface TrendSample {
  timeMs: number;
  value: number | null;
}

export interface TrendPoint {
  timeMs: number;
  value: number;
}

/** Units report at different intervals, so a gap is measured against the median interval. */
const computeMaxIntervalMs = (samples: readonly TrendSample[]): number => {
  const intervals = samples
    .map((sample, index) => sample.timeMs - (samples[index - 1]?.timeMs ?? sample.timeMs))
    .slice(1)
    .sort((first, second) => first - second);
  const medianMs = intervals[Math.floor((intervals.length - 1) / 2)] ?? 0;
  return Math.max(MIN_GAP_MS, medianMs * GAP_FACTOR);
};

/** Splits samples into the runs drawn as lines. An unknown value or a missing sample ends a run. */
export const splitIntoRuns = (samples: readonly TrendSample[]): TrendPoint[][] => {
  const maxIntervalMs = computeMaxIntervalMs(samples);
  const runs: TrendPoint[][] = [];
  samples.forEach(({ timeMs, value }, index) => {
    const previous = samples[index - 1];
    if (value === null) {
      return;
    }
    if (!previous || previous.value === null || timeMs - previous.timeMs > maxIntervalMs) {
      runs.push([]);
    }
    runs.at(-1)?.push({ timeMs, value });
  });
  return runs;
};

/** Lists round values from 0 up to the first that is at least the largest sample. */
export const listValueTicks = (samples: readonly TrendSample[]): number[] => {
  const maxValue = Math.max(1, ...samples.map(sample => sample.value ?? 0));
  const step = VALUE_STEPS.find(size => size * MAX_VALUE_STEPS >= maxValue) ?? LARGEST_VALUE_STEP;
  return Array.from({ length: Math.ceil(maxValue / step) + 1 }, (_, index) => index * step);
};

/** Lists the times of 00, 06, 12 and 18 o'clock in the 24 hours up to `endMs`. */
export const listTimeTicks = (endMs: number, timeMode: TimeMode): number[] => {
  const lastHourMs = toZonedMoment(endMs, timeMode).startOf('hour').valueOf();
  return Array.from({ length: 24 }, (_, index) => lastHourMs - index * HOUR_MS)
    .filter(timeMs => toZonedMoment(timeMs, timeMode).hours() % TIME_TICK_HOURS === 0)
    .reverse();
};

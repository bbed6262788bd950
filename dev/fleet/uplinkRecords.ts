import { randomUUID } from 'node:crypto';
import { formatTimestamp, MINUTE_MS, type UplinkRecordInput } from '@headland/contract';
import type { AlertContent } from '../fixtures';
import { listSampleTimes, type ShipSimulation } from '../simulation';

const FIX_INTERVAL_MS = MINUTE_MS;
const WEATHER_INTERVAL_MS = 20 * MINUTE_MS;

/** Builds the fixes and weather of a period, and the AIS targets at its end. */
export const buildTelemetryRecords = (
  simulation: ShipSimulation,
  afterMs: number,
  untilMs: number,
): UplinkRecordInput[] => {
  const lastWeatherMs = untilMs - (untilMs % WEATHER_INTERVAL_MS);
  const records: UplinkRecordInput[] = [];
  for (const atMs of listSampleTimes(afterMs, untilMs, FIX_INTERVAL_MS)) {
    records.push({ kind: 'position', ...simulation.computeFix(atMs) });
  }
  for (const atMs of listSampleTimes(afterMs, lastWeatherMs, WEATHER_INTERVAL_MS)) {
    records.push({ kind: 'weather', ...simulation.computeWeather(atMs) });
  }
  for (const target of simulation.computeAisTargets(untilMs)) {
    records.push({ kind: 'aisTarget', ...target });
  }
  return records;
};

export const buildVoyageRecords = (
  simulation: ShipSimulation,
  atMs: number,
): UplinkRecordInput[] => [
  { kind: 'voyage', ...simulation.computeVoyage(atMs) },
  { kind: 'chart', at: formatTimestamp(atMs), objects: simulation.computeUserChart(atMs) },
];

export const buildAlertRecord = (
  simulation: ShipSimulation,
  content: AlertContent,
  atMs: number,
): UplinkRecordInput => {
  const { at, lat, lon } = simulation.computeFix(atMs);
  return { kind: 'alert', id: randomUUID(), raisedAt: at, lat, lon, ...content };
};

export const buildClearRecord = (
  { type, code }: AlertContent,
  atMs: number,
): UplinkRecordInput => ({
  kind: 'alertCleared',
  id: randomUUID(),
  at: formatTimestamp(atMs),
  type,
  code,
});

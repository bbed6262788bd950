import {
  formatHeight,
  formatSpeed,
  HOUR_MS,
  type SpeedUnit,
  type Vessel,
} from '@headland/contract';
import type { AlertFlags } from './alertFlags';
import { DELAYED_LIMIT_MS } from './freshness';
import { isEtaOverdue } from './time';

const GALE_WIND_KN = 34;
const HIGH_WAVE_M = 4;
const WEATHER_MAX_AGE_MS = 24 * HOUR_MS;

/** In the order shown, most urgent first. */
const ATTENTION_REASONS = [
  'emergency',
  'offRoute',
  'suspectPosition',
  'noData',
  'noFix',
  'etaOverdue',
  'highWind',
  'highWaves',
] as const;
export type AttentionReason = (typeof ATTENTION_REASONS)[number];

const isOlderThan = (at: string | null | undefined, limitMs: number, nowMs: number): boolean =>
  !at || nowMs - Date.parse(at) > limitMs;

export const listAttentionReasons = (
  vessel: Vessel,
  flags: AlertFlags,
  nowMs: number,
): AttentionReason[] => {
  const hasNoData = isOlderThan(vessel.lastReceivedAt, DELAYED_LIMIT_MS, nowMs);
  const isWeatherCurrent = !isOlderThan(vessel.weather?.at, WEATHER_MAX_AGE_MS, nowMs);
  const applies: Record<AttentionReason, boolean> = {
    emergency: flags.emergency !== null,
    offRoute: flags.isOffRoute,
    suspectPosition: vessel.position?.suspect === true,
    noData: hasNoData,
    noFix: !hasNoData && isOlderThan(vessel.position?.at, DELAYED_LIMIT_MS, nowMs),
    etaOverdue: isEtaOverdue(vessel.voyage, nowMs),
    highWind: isWeatherCurrent && (vessel.weather?.windKn ?? 0) >= GALE_WIND_KN,
    highWaves: isWeatherCurrent && (vessel.weather?.waveM ?? 0) >= HIGH_WAVE_M,
  };
  return ATTENTION_REASONS.filter(reason => applies[reason]);
};

export const formatAttentionReason = (
  reason: AttentionReason,
  { weather, lastReceivedAt }: Vessel,
  speedUnit: SpeedUnit,
): string => {
  switch (reason) {
    case 'emergency':
      return 'Emergency not cleared';
    case 'offRoute':
      return 'Off route';
    case 'suspectPosition':
      return 'Position suspect';
    case 'noData':
      return lastReceivedAt ? 'No data for over 1 h' : 'Never reported';
    case 'noFix':
      return 'No fix for over 1 h';
    case 'etaOverdue':
      return 'ETA overdue';
    case 'highWind':
      return `Wind ${formatSpeed(weather?.windKn ?? null, speedUnit)}`;
    case 'highWaves':
      return `Waves ${formatHeight(weather?.waveM ?? null)}`;
  }
};

import { HOUR_MS, LIMITS } from '../limits';
import { formatTimestamp } from '../primitives';
import type { Alert } from './alert';

const MARGIN_MS = 12 * HOUR_MS;

/**
 * Computes the track query around an alert: from 12 hours before it was raised until 12 hours
 * after it was cleared, or until `nowMs`, within the track limit.
 */
export const computeIncidentWindow = (
  alert: Pick<Alert, 'raisedAt' | 'clearedAt'>,
  nowMs: number,
): { hours: number; until: string } => {
  const raisedMs = Date.parse(alert.raisedAt);
  const startMs = raisedMs - MARGIN_MS;
  const endMs = alert.clearedAt ? Date.parse(alert.clearedAt) + MARGIN_MS : nowMs;
  const untilMs = Math.max(raisedMs, Math.min(endMs, nowMs, startMs + LIMITS.trackHours * HOUR_MS));
  return { hours: Math.ceil((untilMs - startMs) / HOUR_MS), until: formatTimestamp(untilMs) };
};

import { AlertEventSchema, AlertSchema, type Alert, type AlertEvent } from '@headland/contract';
import * as v from 'valibot';
import { compareAlerts } from '../../utils/alertList';

const MAX_CACHED_ACTIVE_ALERTS = 2000;
const MAX_CACHED_CLEARED_ALERTS = 300;
const MAX_CACHED_TIMELINES = 20;

export interface AlertData {
  alertsById: ReadonlyMap<string, Alert>;
  /** By alert id, for the alerts that the user has opened. */
  timelines: ReadonlyMap<string, AlertEvent[]>;
  /** The server's counts over the whole fleet. Null until first loaded. */
  counts: { open: number; acknowledged: number } | null;
}

export const AlertSnapshotSchema = v.object({
  alerts: v.array(AlertSchema),
  timelines: v.array(v.tuple([v.string(), v.array(AlertEventSchema)])),
  counts: v.nullable(v.object({ open: v.number(), acknowledged: v.number() })),
});
type AlertSnapshot = v.InferOutput<typeof AlertSnapshotSchema>;

const isEmergency = (alert: Alert) => alert.type === 'emergency';

/** Selects the bounded part of the alert data that is cached, uncleared emergencies first. */
export const createAlertSnapshot = ({
  alertsById,
  timelines,
  counts,
}: AlertData): AlertSnapshot => {
  const alerts = [...alertsById.values()].sort(compareAlerts);
  const active = alerts
    .filter(alert => alert.status !== 'cleared')
    .sort((first, second) => Number(isEmergency(second)) - Number(isEmergency(first)));
  const cleared = alerts.filter(alert => alert.status === 'cleared');
  return {
    alerts: [
      ...active.slice(0, MAX_CACHED_ACTIVE_ALERTS),
      ...cleared.slice(0, MAX_CACHED_CLEARED_ALERTS),
    ],
    timelines: [...timelines].slice(-MAX_CACHED_TIMELINES),
    counts,
  };
};

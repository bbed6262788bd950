import type { Alert, AlertStatusFilter, AlertType } from '@headland/contract';

export interface AlertFilter {
  vesselId?: string;
  type?: AlertType;
  status?: AlertStatusFilter;
}

export const matchesAlertFilter = (alert: Alert, { vesselId, type, status }: AlertFilter) =>
  (!vesselId || alert.vesselId === vesselId) &&
  (!type || alert.type === type) &&
  (!status || (status === 'active' ? alert.status !== 'cleared' : alert.status === status));

const compareDescending = (first: string, second: string): number =>
  Number(first < second) - Number(first > second);

/** Orders alerts as the server pages them: newest first. */
export const compareAlerts = (first: Alert, second: Alert): number =>
  compareDescending(first.raisedAt, second.raisedAt) || compareDescending(first.id, second.id);

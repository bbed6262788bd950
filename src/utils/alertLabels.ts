import type { AlertSeverity, AlertStatus } from '@headland/contract';

export const SEVERITY_LABELS: Record<AlertSeverity, string> = {
  alarm: 'Alarm',
  warning: 'Warning',
  caution: 'Caution',
};

export const STATUS_LABELS: Record<AlertStatus, string> = {
  open: 'Open',
  acknowledged: 'Acknowledged',
  cleared: 'Cleared',
};

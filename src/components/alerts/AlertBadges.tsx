import type { AlertSeverity, AlertStatus } from '@headland/contract';
import { SEVERITY_LABELS, STATUS_LABELS } from '../../utils/alertLabels';
import { Badge, type BadgeFill } from '../common';

const SEVERITY_FILLS: Record<AlertSeverity, BadgeFill> = {
  alarm: 'error',
  warning: 'warning',
  caution: 'caution',
};

const STATUS_FILLS: Record<AlertStatus, BadgeFill> = {
  open: 'ink',
  acknowledged: 'primary',
  cleared: 'success',
};

interface SeverityBadgeProps {
  severity: AlertSeverity;
  status: AlertStatus;
}

/** A cleared alert's severity is grey, which keeps red for what needs an answer. */
export const SeverityBadge = ({ severity, status }: SeverityBadgeProps) => (
  <Badge
    label={SEVERITY_LABELS[severity]}
    fill={status === 'cleared' ? 'border' : SEVERITY_FILLS[severity]}
  />
);

interface StatusBadgeProps {
  status: AlertStatus;
  isAcknowledgementQueued: boolean;
}

export const StatusBadge = ({ status, isAcknowledgementQueued }: StatusBadgeProps) =>
  status === 'open' && isAcknowledgementQueued ? (
    <Badge label="Acknowledgement queued" fill="muted" />
  ) : (
    <Badge label={STATUS_LABELS[status]} fill={STATUS_FILLS[status]} />
  );

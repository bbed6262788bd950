import type { Alert } from '@headland/contract';
import { StyleSheet, View } from 'react-native';
import { SeverityBadge, StatusBadge } from '../../components/alerts/AlertBadges';
import { AppText, Notice, ReadoutCard } from '../../components/common';
import { usePreferences } from '../../hooks/useAccount';
import { useIsAcknowledgementQueued, useQueuedActions } from '../../hooks/useAlert';
import { useNow } from '../../hooks/useNow';
import { layout, spacing } from '../../styles';
import { formatAge, formatDateTime } from '../../utils/time';

const QUEUED_MESSAGES = {
  acknowledgeAlert: 'Your acknowledgement will be sent when the server is back in reach.',
  addAlertNote: 'Your note will be sent when the server is back in reach.',
};

interface AlertSummaryProps {
  alert: Alert;
}

export const AlertSummary = ({ alert }: AlertSummaryProps) => {
  const queuedActions = useQueuedActions(alert.id);
  const isAcknowledgementQueued = useIsAcknowledgementQueued(alert.id);
  const { timeMode } = usePreferences();
  const nowMs = useNow();
  const formatInstant = (at: string | null) => at && formatDateTime(at, timeMode);
  const isRepeated = alert.occurrenceCount > 1;

  return (
    <View style={styles.summary}>
      <View style={layout.wrappingRow}>
        <SeverityBadge severity={alert.severity} status={alert.status} />
        <StatusBadge status={alert.status} isAcknowledgementQueued={isAcknowledgementQueued} />
        <AppText color="muted">{formatAge(alert.raisedAt, nowMs)}</AppText>
      </View>
      {alert.text !== '' && (
        <AppText selectable variant="subtitle">
          {alert.text}
        </AppText>
      )}
      {queuedActions.map(({ clientId, route, note }) => (
        <Notice
          key={clientId}
          tone="info"
          message={QUEUED_MESSAGES[route]}
          detail={note || undefined}
        />
      ))}
      {alert.ackAt && (
        <Notice
          tone="success"
          message={`Acknowledged by ${alert.ackByName}, ${formatInstant(alert.ackAt)}`}
          detail={alert.note || undefined}
        />
      )}
      <ReadoutCard
        readouts={{
          'Raised at': formatInstant(alert.raisedAt),
          'Received at': formatInstant(alert.receivedAt),
          Occurrences: isRepeated ? String(alert.occurrenceCount) : null,
          'Last occurred at': isRepeated ? formatInstant(alert.lastOccurredAt) : null,
          'Cleared at': formatInstant(alert.clearedAt),
        }}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
});

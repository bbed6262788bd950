import { ALERT_TYPE_LABELS, type Alert, type TimeMode } from '@headland/contract';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../styles';
import { formatAge, formatDateTime } from '../../utils/time';
import { AppText, Touchable } from '../common';
import { SeverityBadge, StatusBadge } from './AlertBadges';

interface AlertRowProps {
  alert: Alert;
  isAcknowledgementQueued: boolean;
  nowMs: number;
  timeMode: TimeMode;
  onPress: () => void;
}

export const AlertRow = ({
  alert,
  isAcknowledgementQueued,
  nowMs,
  timeMode,
  onPress,
}: AlertRowProps) => (
  <Touchable onPress={onPress} style={styles.row}>
    <View style={[layout.wrappingRow, styles.line]}>
      <AppText variant="subheading">{ALERT_TYPE_LABELS[alert.type]}</AppText>
      <View style={[layout.wrappingRow, styles.badges]}>
        <SeverityBadge severity={alert.severity} status={alert.status} />
        <StatusBadge status={alert.status} isAcknowledgementQueued={isAcknowledgementQueued} />
      </View>
    </View>
    <AppText variant="label" color="primary">
      {alert.vesselName}
    </AppText>
    {alert.text !== '' && <AppText numberOfLines={2}>{alert.text}</AppText>}
    <AppText variant="caption" color="muted">
      {formatDateTime(alert.raisedAt, timeMode)} · {formatAge(alert.raisedAt, nowMs)}
      {alert.occurrenceCount > 1 && ` · ${alert.occurrenceCount} times`}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, padding: spacing.md },
  line: { justifyContent: 'space-between' },
  badges: { flexShrink: 1, gap: spacing.xxs },
});

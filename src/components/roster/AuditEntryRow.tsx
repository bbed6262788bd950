import type { AuditEntry, TimeMode } from '@headland/contract';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { AUDIT_ACTION_LABELS, formatAuditChange } from '../../utils/auditLabels';
import { formatDateTime } from '../../utils/time';
import { AppText } from '../common';

/** One bulk assignment can change a thousand memberships. */
const MAX_LISTED_CHANGES = 12;

interface AuditEntryRowProps {
  entry: AuditEntry;
  timeMode: TimeMode;
}

export const AuditEntryRow = ({ entry, timeMode }: AuditEntryRowProps) => {
  const lines = entry.changes.slice(0, MAX_LISTED_CHANGES).map(formatAuditChange);
  if (entry.changes.length > MAX_LISTED_CHANGES) {
    lines.push(`and ${entry.changes.length - MAX_LISTED_CHANGES} more`);
  }
  return (
    <View accessible tabIndex={0} style={styles.row}>
      <AppText variant="subheading">{AUDIT_ACTION_LABELS[entry.action]}</AppText>
      <AppText variant="label" color="primary">
        {entry.subjectName}
      </AppText>
      {lines.length > 0 && <AppText>{lines.join('\n')}</AppText>}
      <AppText variant="caption" color="muted">
        By {entry.actorName ?? 'the fleet service'} · {formatDateTime(entry.at, timeMode)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, padding: spacing.md },
});

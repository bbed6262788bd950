import type { Preferences, TimeMode, Vessel } from '@headland/contract';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../styles';
import type { AlertFlags } from '../../utils/alertFlags';
import {
  formatAttentionReason,
  listAttentionReasons,
  type AttentionReason,
} from '../../utils/attention';
import {
  formatLaggingFixAge,
  formatLastDataAge,
  getFreshness,
  type Freshness,
} from '../../utils/freshness';
import { formatDateTime } from '../../utils/time';
import { formatCount } from '../../utils/units';
import { AppText, Badge, Touchable, type BadgeFill } from '../common';
import { FreshnessBadge } from './FreshnessBadge';

const REASON_FILLS: Record<AttentionReason, BadgeFill> = {
  emergency: 'error',
  offRoute: 'warning',
  suspectPosition: 'suspect',
  noData: 'muted',
  noFix: 'muted',
  etaOverdue: 'caution',
  highWind: 'caution',
  highWaves: 'caution',
};

interface RowTitleProps {
  name: string;
  freshness: Freshness | null;
}

// Each clock tick renders every row, and rarely changes what these two lines show.
const RowTitle = memo(({ name, freshness }: RowTitleProps) => (
  <View style={layout.row}>
    <AppText variant="subheading" style={layout.fill}>
      {name}
    </AppText>
    {freshness && <FreshnessBadge freshness={freshness} />}
  </View>
));

interface RowTimesProps {
  lastReceivedAt: string | null;
  age: string;
  timeMode: TimeMode;
}

const RowTimes = memo(({ lastReceivedAt, age, timeMode }: RowTimesProps) => (
  <View style={[layout.wrappingRow, styles.times]}>
    {lastReceivedAt && <AppText color="muted">{formatDateTime(lastReceivedAt, timeMode)}</AppText>}
    <AppText variant="label">{age}</AppText>
  </View>
));

interface VesselRowProps {
  vessel: Vessel;
  flags: AlertFlags;
  unreadCount: number;
  nowMs: number;
  preferences: Preferences;
  onPress: () => void;
}

export const VesselRow = ({
  vessel,
  flags,
  unreadCount,
  nowMs,
  preferences: { timeMode, speedUnit },
  onPress,
}: VesselRowProps) => {
  const { name, lastReceivedAt } = vessel;
  const reasons = listAttentionReasons(vessel, flags, nowMs);
  const fixAge = formatLaggingFixAge(vessel, nowMs);

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <RowTitle
        name={name}
        freshness={lastReceivedAt ? getFreshness(lastReceivedAt, nowMs) : null}
      />
      <RowTimes
        lastReceivedAt={lastReceivedAt}
        age={formatLastDataAge(lastReceivedAt, nowMs)}
        timeMode={timeMode}
      />
      {fixAge && <AppText color="muted">Last fix {fixAge}</AppText>}
      {reasons.length + unreadCount > 0 && (
        <View style={[layout.wrappingRow, styles.badges]}>
          {reasons.map(reason => (
            <Badge
              key={reason}
              label={formatAttentionReason(reason, vessel, speedUnit)}
              fill={REASON_FILLS[reason]}
            />
          ))}
          {unreadCount > 0 && (
            <Badge label={formatCount(unreadCount, 'unread message')} fill="primary" />
          )}
        </View>
      )}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, padding: spacing.md },
  times: { justifyContent: 'space-between', rowGap: 0 },
  badges: { gap: spacing.xxs, marginTop: spacing.xxs },
});

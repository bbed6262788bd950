import type { TimeMode } from '@headland/contract';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { formatDate, formatTime, isSameDay } from '../../utils/time';
import { Notice } from '../common';

interface OfflineBannerProps {
  lastLoadMs: number | null;
  nowMs: number;
  timeMode: TimeMode;
}

export const OfflineBanner = ({ lastLoadMs, nowMs, timeMode }: OfflineBannerProps) =>
  lastLoadMs === null ? (
    <Notice tone="warning" message="Offline — no data loaded yet" style={styles.banner} />
  ) : (
    <Notice
      tone="warning"
      message={`Offline — showing data from ${formatTime(lastLoadMs, timeMode)}`}
      detail={isSameDay(lastLoadMs, nowMs, timeMode) ? undefined : formatDate(lastLoadMs, timeMode)}
      style={styles.banner}
    />
  );

const styles = StyleSheet.create({
  banner: { paddingVertical: spacing.xs, borderRadius: 0 },
});

import { formatSpeed, UNKNOWN_VALUE } from '@headland/contract';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Button } from '../../components/common';
import { FreshnessBadge } from '../../components/fleet/FreshnessBadge';
import { SelectionHeader } from '../../components/map';
import { usePreferences } from '../../hooks/useAccount';
import { useAlertFlags, useVessel } from '../../hooks/useFleet';
import { useNow } from '../../hooks/useNow';
import { layout, spacing } from '../../styles';
import { formatLaggingFixAge, formatLastDataAge, getFreshness } from '../../utils/freshness';
import { formatAge, formatEta } from '../../utils/time';

export interface VesselSummaryProps {
  vesselId: string;
  /** Null unless the route has failed to load. */
  onRetryRoute: (() => void) | null;
  onDetails: (vesselId: string) => void;
  onClose: () => void;
}

/** A null `value` leaves the row out. */
const SummaryRow = ({ label, value }: { label: string; value: string | null }) =>
  value !== null && (
    <View accessible style={layout.row}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="label" align="right" numberOfLines={2} style={layout.fill}>
        {value}
      </AppText>
    </View>
  );

export const VesselSummary = ({
  vesselId,
  onRetryRoute,
  onDetails,
  onClose,
}: VesselSummaryProps) => {
  const vessel = useVessel(vesselId);
  const { emergency, isOffRoute } = useAlertFlags(vesselId);
  const { speedUnit, timeMode } = usePreferences();
  const nowMs = useNow();
  if (!vessel) {
    return null;
  }
  const { name, voyage, lastReceivedAt, position, trustedPosition } = vessel;
  const freshness = getFreshness(lastReceivedAt, nowMs);
  const speedKn = position?.sogKn ?? null;

  return (
    <>
      <SelectionHeader title={name} onClose={onClose} />
      <View style={[layout.wrappingRow, styles.badges]}>
        {emergency === 'open' && <Badge label="Emergency" fill="error" />}
        {emergency === 'acknowledged' && <Badge label="Emergency not cleared" fill="warning" />}
        {isOffRoute && <Badge label="Off route" fill="warning" />}
        {position?.suspect && <Badge label="Position suspect" fill="suspect" />}
        {lastReceivedAt && <FreshnessBadge freshness={freshness} />}
        {speedKn !== null && <Badge label={formatSpeed(speedKn, speedUnit)} fill="border" />}
        {!position && <Badge label="No position" fill="border" />}
        {voyage?.active === false && <Badge label="Arrived" fill="border" />}
      </View>
      <SummaryRow label="Destination" value={voyage?.destination || UNKNOWN_VALUE} />
      <SummaryRow label="ETA" value={formatEta(voyage, nowMs, timeMode)} />
      <SummaryRow label="Last data" value={formatLastDataAge(lastReceivedAt, nowMs)} />
      <SummaryRow label="Last fix" value={formatLaggingFixAge(vessel, nowMs)} />
      <SummaryRow
        label="Last trusted fix"
        value={trustedPosition && formatAge(trustedPosition.at, nowMs)}
      />
      <Button label="Details" onPress={() => onDetails(vesselId)} style={styles.details} />
      {onRetryRoute && (
        <Button variant="text" label="Could not load the route. Try again" onPress={onRetryRoute} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  badges: { marginTop: -spacing.xxs, marginBottom: spacing.xxs },
  details: { marginTop: spacing.xxs },
});

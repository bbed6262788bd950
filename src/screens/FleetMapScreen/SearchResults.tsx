import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../components/common';
import { useVessel } from '../../hooks/useFleet';
import { useNow } from '../../hooks/useNow';
import { colors, layout, radii, shadows, spacing } from '../../styles';
import { formatLastDataAge } from '../../utils/freshness';
import { useBackButton } from './useBackButton';

const MAX_RESULT_COUNT = 8;

interface ResultRowProps {
  vesselId: string;
  onSelect: (vesselId: string) => void;
}

const ResultRow = ({ vesselId, onSelect }: ResultRowProps) => {
  const vessel = useVessel(vesselId);
  const nowMs = useNow();
  return (
    vessel && (
      <Touchable onPress={() => onSelect(vesselId)} style={[layout.row, styles.row]}>
        <View style={layout.fill}>
          <AppText variant="subheading" numberOfLines={2}>
            {vessel.name}
          </AppText>
          <AppText variant="caption" color="muted">
            IMO {vessel.imo}
          </AppText>
        </View>
        <AppText variant="caption" color="muted">
          {formatLastDataAge(vessel.lastReceivedAt, nowMs)}
        </AppText>
      </Touchable>
    )
  );
};

interface SearchResultsProps extends Pick<ResultRowProps, 'onSelect'> {
  vesselIds: readonly string[];
  onDismiss: () => void;
}

export const SearchResults = ({ vesselIds, onSelect, onDismiss }: SearchResultsProps) => {
  useBackButton(onDismiss);
  const omittedCount = vesselIds.length - MAX_RESULT_COUNT;
  return (
    <View testID="search-results" style={styles.panel}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.list}>
        {vesselIds.slice(0, MAX_RESULT_COUNT).map(vesselId => (
          <ResultRow key={vesselId} vesselId={vesselId} onSelect={onSelect} />
        ))}
        {vesselIds.length === 0 && (
          <AppText role="status" variant="emphasis" color="muted" style={styles.footnote}>
            No vessel matches. Try a name, an IMO number or an MMSI.
          </AppText>
        )}
        {omittedCount > 0 && (
          <AppText variant="emphasis" color="muted" style={styles.footnote}>
            {omittedCount} more. Keep typing to narrow the list.
          </AppText>
        )}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    ...shadows.floating,
    flexShrink: 1,
    borderRadius: radii.lg,
    backgroundColor: colors.page,
  },
  list: { borderRadius: radii.lg },
  row: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  footnote: { padding: spacing.md },
});

import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchField } from '../../components/common';
import { MapLegendButton } from '../../components/map';
import { useVesselSearch } from '../../hooks/useFleet';
import { layout, shadows, spacing } from '../../styles';
import { SearchResults } from './SearchResults';

interface FleetSearchProps {
  top: number;
  onSelect: (vesselId: string) => void;
}

/** The row that floats at the top of the map, and the results under it. */
export const FleetSearch = memo(({ top, onSelect }: FleetSearchProps) => {
  const [query, setQuery] = useState('');
  const vesselIds = useVesselSearch(query);
  const hasQuery = query.trim() !== '';

  const selectResult = (vesselId: string | undefined) => {
    if (hasQuery && vesselId) {
      setQuery('');
      onSelect(vesselId);
    }
  };

  return (
    <View style={[styles.overlay, { top }]}>
      <View style={[layout.column, styles.column]}>
        <View style={[layout.row, styles.row]}>
          <SearchField
            value={query}
            onChange={setQuery}
            onSubmit={() => selectResult(vesselIds[0])}
            style={[layout.fill, shadows.floating]}
          />
          <MapLegendButton groups={['Vessels', 'Route']} />
        </View>
        {hasQuery && (
          <SearchResults
            vesselIds={vesselIds}
            onSelect={selectResult}
            onDismiss={() => setQuery('')}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  column: {
    flexShrink: 1,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  row: { gap: spacing.sm },
});

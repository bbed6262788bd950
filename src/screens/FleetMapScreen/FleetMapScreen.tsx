import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenStatusBar } from '../../components/common';
import { FleetPlaceholder } from '../../components/fleet/FleetPlaceholder';
import { useRefresh } from '../../hooks/useConnection';
import { useFleetStatus } from '../../hooks/useFleet';
import type { ScreenProps } from '../../navigation/routes';
import { colors, layout, radii, shadows, sizes, spacing } from '../../styles';
import { FleetMap } from './FleetMap';
import { FleetSearch } from './FleetSearch';
import { useActiveRoute } from './useActiveRoute';
import { useFleetView } from './useFleetView';
import { VesselCard } from './VesselCard';

const SEARCH_ROW_HEIGHT = spacing.sm + sizes.disc;
/** On a shorter phone the search row gives way to the card, which leaves room for the route. */
const MIN_WINDOW_HEIGHT_FOR_SEARCH_AND_CARD = 660;
const MAX_CARD_HEIGHT_RATIO = 0.72;

export const FleetMapScreen = ({ navigation }: ScreenProps<'FleetMap'>) => {
  const status = useFleetStatus();
  const { refresh } = useRefresh();
  const view = useFleetView();
  const { selectedVesselId: vesselId } = view;
  const activeRoute = useActiveRoute(vesselId);

  const { top } = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const [screenHeight, setScreenHeight] = useState(windowHeight);
  const [cardHeight, setCardHeight] = useState(0);
  const hasSearch =
    status === 'ready' && (!vesselId || windowHeight >= MIN_WINDOW_HEIGHT_FOR_SEARCH_AND_CARD);

  const openDetails = useCallback(
    (id: string) => navigation.navigate('ShipDetail', { vesselId: id }),
    [navigation],
  );

  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) => setScreenHeight(nativeEvent.layout.height || screenHeight)}
    >
      <ScreenStatusBar barStyle="dark-content" />
      {hasSearch && <FleetSearch top={top} onSelect={view.selectVessel} />}
      <FleetMap
        view={view}
        activeRoute={activeRoute}
        topInset={top + (hasSearch ? SEARCH_ROW_HEIGHT : 0)}
        bottomInset={vesselId ? cardHeight : 0}
      />
      {status !== 'ready' && (
        <View style={styles.placeholderArea}>
          <View style={styles.placeholder}>
            <FleetPlaceholder status={status} onRetry={refresh} />
          </View>
        </View>
      )}
      {vesselId && (
        <VesselCard
          vesselId={vesselId}
          maxHeight={screenHeight * MAX_CARD_HEIGHT_RATIO}
          onHeightChange={setCardHeight}
          onRetryRoute={activeRoute.status === 'failed' ? activeRoute.retry : null}
          onDetails={openDetails}
          onClose={view.deselectVessel}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  placeholderArea: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  placeholder: {
    ...shadows.floating,
    maxWidth: 380,
    borderRadius: radii.lg,
    backgroundColor: colors.page,
  },
});

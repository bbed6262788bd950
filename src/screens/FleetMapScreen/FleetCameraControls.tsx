import { wrap360, type Coordinates } from '@headland/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Scan from 'lucide-react-native/icons/scan';
import { StyleSheet, View } from 'react-native';
import { MapButton, MapPill } from '../../components/map';
import { listPointsOutOfView, type MapViewport } from '../../map';
import { layout, spacing } from '../../styles';
import type { FleetView } from './useFleetView';

interface FleetCameraControlsProps {
  positions: readonly Coordinates[];
  viewport: MapViewport;
  view: FleetView;
}

/**
 * Google's map cannot show a worldwide fleet at once on a phone. So beside the fit button, a pill
 * counts the vessels out of view and steps eastwards through them.
 */
export const FleetCameraControls = ({ positions, viewport, view }: FleetCameraControlsProps) => {
  const { center, zoom } = viewport.camera;
  const hiddenPositions = listPointsOutOfView(positions, viewport);

  const showNextVessel = () => {
    const computeDegreesEast = ({ lon }: Coordinates) => wrap360(lon - center.lon) || 360;
    const nextPosition = hiddenPositions.reduce((nearest, position) =>
      computeDegreesEast(position) < computeDegreesEast(nearest) ? position : nearest,
    );
    view.showRegion({ center: nextPosition, zoom });
  };

  return (
    <View style={[layout.row, styles.controls]}>
      {hiddenPositions.length > 0 && (
        <MapPill
          message={`${hiddenPositions.length} out of view`}
          action={{ icon: ArrowRight, onPress: showNextVessel }}
        />
      )}
      <MapButton icon={Scan} label="Fit to fleet" onPress={view.showFleet} />
    </View>
  );
};

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    // The base map's attribution is in the opposite corner.
    maxWidth: '68%',
    pointerEvents: 'box-none',
  },
});

import type { Vessel } from '@headland/contract';
import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterChips } from '../../../components/common';
import { FixDetails, MapLegendButton, MapPanel } from '../../../components/map';
import { usePreferences } from '../../../hooks/useAccount';
import { useVessel } from '../../../hooks/useFleet';
import { layout, spacing } from '../../../styles';
import { CameraButton } from './CameraButton';
import { LayerToggles } from './LayerToggles';
import { TargetDetails } from './TargetDetails';
import { TrackMap } from './TrackMap';
import { TrackStatus } from './TrackStatus';
import { useTrackData } from './useTrackData';
import { useTrackView } from './useTrackView';
import { VoyageSummary } from './VoyageSummary';

const RANGE_CHOICES = [6, 24, 72].map(hours => ({ value: hours, label: `${hours} h` }));

const VesselTrack = memo(({ vessel }: { vessel: Vessel }) => {
  const preferences = usePreferences();
  const view = useTrackView();
  const data = useTrackData(vessel, view.hours);
  const { selection, clearSelection } = view;
  const target = data.targets.find(({ mmsi }) => mmsi === selection.mmsi);

  const renderDetails = () => {
    if (target && vessel.position) {
      return <TargetDetails target={target} ownFix={vessel.position} onClose={clearSelection} />;
    }
    if (selection.fix) {
      return <FixDetails fix={selection.fix} preferences={preferences} onClose={clearSelection} />;
    }
    return <VoyageSummary vessel={vessel} route={data.route} />;
  };

  return (
    <View style={layout.fill}>
      <View style={layout.fill}>
        <View style={styles.topControls}>
          <View style={styles.toolbar}>
            <LayerToggles visibility={view.visibility} onToggle={view.toggleLayer} />
            <MapLegendButton groups={['Track', 'Route', 'Surroundings', 'Vessels']} />
          </View>
          <TrackStatus hasPosition={vessel.position !== null} data={data} view={view} />
        </View>
        <TrackMap vessel={vessel} data={data} view={view} />
        {!target && !selection.fix && (
          <View style={[layout.row, styles.bottomControls]}>
            <FilterChips
              label="Track range"
              choices={RANGE_CHOICES}
              value={view.hours}
              onChange={view.changeHours}
            />
            <CameraButton
              subject={view.cameraSubject}
              hasRoute={data.route !== null}
              onChange={view.showSubject}
            />
          </View>
        )}
      </View>
      <MapPanel>{renderDetails()}</MapPanel>
    </View>
  );
});

interface TrackSegmentProps {
  vesselId: string;
}

export const TrackSegment = ({ vesselId }: TrackSegmentProps) => {
  // A new fix rebuilds the track and the distance to go, so its render is interruptible.
  const vessel = useDeferredValue(useVessel(vesselId));
  return vessel && <VesselTrack key={vessel.id} vessel={vessel} />;
};

const styles = StyleSheet.create({
  topControls: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    right: spacing.xs,
    zIndex: 1,
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  bottomControls: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});

import type { Alert, Position } from '@headland/contract';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Scan from 'lucide-react-native/icons/scan';
import { PendingState } from '../../components/common';
import { FixDetails, MapButton, MapLegendButton, MapPanel } from '../../components/map';
import { usePreferences } from '../../hooks/useAccount';
import { useIncidentTrack } from '../../hooks/useAlert';
import {
  buildAlertLayer,
  buildSelectedFixLayer,
  buildTrackLayer,
  findPressedPoint,
  getAlertPosition,
  SceneMap,
} from '../../map';
import { layout, sizes, spacing } from '../../styles';
import { formatTime } from '../../utils/time';
import { TrackExport } from './TrackExport';

interface IncidentTrackProps {
  alert: Alert;
}

const FIT_MAX_ZOOM = 11;

export const IncidentTrack = ({ alert }: IncidentTrackProps) => {
  const preferences = usePreferences();
  const { data: track, error, retry } = useIncidentTrack(alert);
  const [selectedFix, setSelectedFix] = useState<Position | null>(null);
  const [requestId, setRequestId] = useState(0);
  const trackLayer = useMemo(() => buildTrackLayer(track ?? []), [track]);
  const alertLabel = `Raised ${formatTime(alert.raisedAt, preferences.timeMode)}`;
  const layers = useMemo(
    () => [
      trackLayer,
      buildAlertLayer(alert, alertLabel),
      selectedFix ? buildSelectedFixLayer(selectedFix) : {},
    ],
    [trackLayer, alert, alertLabel, selectedFix],
  );
  if (!track) {
    return <PendingState subject="the track" error={error} onRetry={retry} />;
  }

  const alertPosition = getAlertPosition(alert);
  const focus = {
    requestId,
    points: alertPosition ? [alertPosition, ...track] : track,
    maxZoom: FIT_MAX_ZOOM,
    fallbackCenter: alertPosition ?? undefined,
  };

  return (
    <View style={layout.fill}>
      <View style={layout.fill}>
        <SceneMap
          layers={layers}
          focus={focus}
          topInset={spacing.xs + sizes.disc}
          onMapPress={press => setSelectedFix(findPressedPoint(track, press))}
        />
        <View style={[layout.row, styles.controls]}>
          <MapButton icon={Scan} label="Fit to track" onPress={() => setRequestId(requestId + 1)} />
          <MapLegendButton groups={['Alert', 'Track']} />
        </View>
      </View>
      <MapPanel>
        {selectedFix ? (
          <FixDetails
            fix={selectedFix}
            preferences={preferences}
            onClose={() => setSelectedFix(null)}
          />
        ) : (
          <TrackExport alert={alert} track={track} />
        )}
      </MapPanel>
    </View>
  );
};

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});

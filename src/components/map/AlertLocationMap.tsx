import type { Alert, Vessel } from '@headland/contract';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  buildAlertLayer,
  buildOwnVesselLayer,
  computeScreenDistance,
  getAlertPosition,
  Graticule,
  MARKER_ART,
  SceneMap,
  type MapLayer,
} from '../../map';
import { radii } from '../../styles';

interface AlertLocationMapProps {
  alert: Alert;
  vessel: Vessel | undefined;
  nowMs: number;
}

/** The widest view that Google's map allows, about 60° of longitude on a phone. */
const OVERVIEW_ZOOM = 3;
const MIN_MARKER_DISTANCE = MARKER_ART.alertPosition.radius + MARKER_ART.vesselFresh.radius;

/** The alert's marker stands for the vessel too, until the vessel has sailed clear of it. */
const buildLayers = ({ alert, vessel, nowMs }: AlertLocationMapProps): MapLayer[] => {
  const alertPosition = getAlertPosition(alert);
  const isVesselApart =
    vessel?.position &&
    (!alertPosition ||
      computeScreenDistance(alertPosition, vessel.position, OVERVIEW_ZOOM) > MIN_MARKER_DISTANCE);
  return isVesselApart
    ? [
        buildAlertLayer(alert, 'Raised here'),
        buildOwnVesselLayer(vessel, {
          emergency: null,
          nowMs,
          label: 'Last fix',
          isPressable: false,
        }),
      ]
    : [buildAlertLayer(alert, alert.vesselName)];
};

/** A fixed inset of the alert's position, or of the vessel's last fix when the alert has none. */
export const AlertLocationMap = ({ alert, vessel, nowMs }: AlertLocationMapProps) => {
  const layers = useMemo(() => buildLayers({ alert, vessel, nowMs }), [alert, vessel, nowMs]);
  const center = getAlertPosition(alert) ?? vessel?.position;
  if (!center) {
    return null;
  }
  return (
    <View style={styles.inset}>
      <SceneMap
        key={alert.id}
        layers={layers}
        focus={{ requestId: 0, points: [center], maxZoom: OVERVIEW_ZOOM }}
        isInteractive={false}
        renderOverlay={viewport => <Graticule viewport={viewport} />}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  inset: { height: 200, overflow: 'hidden', borderRadius: radii.md },
});

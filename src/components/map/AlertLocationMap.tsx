import type { Alert, Vessel } from '@headland/contract';
import { StyleSheet, View } from 'react-native';
import {
  buildAlertLayer,
  buildOwnVesselLayer,
  getAlertPosition,
  listVesselFixes,
  SceneMap,
} from '../../map';
import { radii } from '../../styles';

interface AlertLocationMapProps {
  alert: Alert;
  vessel: Vessel | undefined;
  nowMs: number;
}

/** Wide enough to show the nearest coast on most passages. */
const OVERVIEW_ZOOM = 4;

/** A fixed inset of the alert's position, or of the vessel's last fix when the alert has none. */
export const AlertLocationMap = ({ alert, vessel, nowMs }: AlertLocationMapProps) => {
  const position = getAlertPosition(alert);
  const content = position
    ? { layer: buildAlertLayer(position), points: [position] }
    : vessel && {
        layer: buildOwnVesselLayer(vessel, { emergency: null, nowMs, isPressable: false }),
        points: listVesselFixes(vessel),
      };
  if (!content || content.points.length === 0) {
    return null;
  }
  return (
    <View style={styles.inset}>
      <SceneMap
        key={alert.id}
        layers={[content.layer]}
        focus={{ requestId: 0, points: content.points, maxZoom: OVERVIEW_ZOOM }}
        isInteractive={false}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  inset: { height: 180, overflow: 'hidden', borderRadius: radii.md },
});

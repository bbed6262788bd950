import {
  AIS_TARGET_EXPIRY_MS,
  AIS_TARGET_FADE_MS,
  type AisTarget,
  type Position,
} from '@headland/contract';
import { MARKER_PRIORITY } from '../mapTheme';
import type { MapLayer } from '../scene';

const FADED_OPACITY = 0.45;

/** The lag runs behind the vessel's own fix, so that a vessel out of reach keeps its last picture. */
const computeLagMs = (target: AisTarget, ownFix: Position): number =>
  Date.parse(ownFix.at) - Date.parse(target.at);

export const selectCurrentTargets = (
  targets: readonly AisTarget[],
  ownFix: Position,
): AisTarget[] => targets.filter(target => computeLagMs(target, ownFix) <= AIS_TARGET_EXPIRY_MS);

/** Builds one marker for each current target. A marker's id is the target's MMSI. */
export const buildAisLayer = (
  targets: readonly AisTarget[],
  ownFix: Position,
  selectedMmsi?: string,
): MapLayer => ({
  markers: selectCurrentTargets(targets, ownFix).map(target => {
    const { mmsi, name, lat, lon, cogDeg } = target;
    const isSelected = mmsi === selectedMmsi;
    const isFaded = computeLagMs(target, ownFix) > AIS_TARGET_FADE_MS;
    return {
      id: mmsi,
      lat,
      lon,
      icon: cogDeg === null ? 'aisTargetNoCourse' : 'aisTarget',
      rotationDeg: cogDeg ?? 0,
      isSelected,
      opacity: isFaded ? FADED_OPACITY : 1,
      priority: isSelected ? MARKER_PRIORITY.selected : MARKER_PRIORITY.aisTarget,
      crowding: isSelected ? 'keep' : 'cluster',
      label: name || mmsi,
      accessibilityLabel: `AIS target ${name || mmsi}${isFaded ? ', not heard recently' : ''}`,
      isPressable: true,
    };
  }),
});

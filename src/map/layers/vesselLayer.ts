import type { Position, Vessel } from '@headland/contract';
import type { AlertFlags } from '../../utils/alertFlags';
import { getFreshness } from '../../utils/freshness';
import { formatAge } from '../../utils/time';
import { MARKER_PRIORITY } from '../mapTheme';
import type { MapLayer, SceneMarker } from '../scene';

const HULL_ICONS = {
  fresh: 'vesselFresh',
  delayed: 'vesselDelayed',
  stale: 'vesselStale',
} as const;
const DISC_ICONS = { fresh: 'discFresh', delayed: 'discDelayed', stale: 'discStale' } as const;
const RING_ICONS = { open: 'ringEmergency', acknowledged: 'ringAcknowledged' } as const;

interface VesselMarkerOptions {
  emergency: AlertFlags['emergency'];
  nowMs: number;
  isSelected?: boolean;
}

type OwnVesselOptions = VesselMarkerOptions & Pick<SceneMarker, 'label' | 'isPressable'>;

const getPriority = ({ emergency, isSelected }: VesselMarkerOptions): number => {
  if (emergency) {
    return MARKER_PRIORITY.emergency;
  }
  return isSelected ? MARKER_PRIORITY.selected : MARKER_PRIORITY.vessel;
};

const buildVesselMarker = (
  { id, name, lastReceivedAt }: Vessel,
  { lat, lon, headingDeg, cogDeg, suspect }: Position,
  options: VesselMarkerOptions,
): SceneMarker => {
  const { emergency, nowMs, isSelected } = options;
  const freshness = getFreshness(lastReceivedAt, nowMs);
  const directionDeg = headingDeg ?? cogDeg;
  const states = [emergency && `emergency ${emergency}`, suspect && 'position suspect'];
  return {
    id,
    lat,
    lon,
    icon: (directionDeg === null ? DISC_ICONS : HULL_ICONS)[freshness],
    rotationDeg: directionDeg ?? 0,
    ring: emergency ? RING_ICONS[emergency] : undefined,
    badge: suspect ? 'badgeSuspect' : undefined,
    isSelected,
    priority: getPriority(options),
    crowding: emergency || isSelected ? 'keep' : 'cluster',
    label: name,
    accessibilityLabel: [name, `data ${freshness}`, ...states.filter(Boolean)].join(', '),
    isPressable: true,
  };
};

const buildTrustedFixMarker = (name: string, fix: Position, nowMs: number): SceneMarker => ({
  id: 'trustedFix',
  lat: fix.lat,
  lon: fix.lon,
  icon: 'trustedFix',
  priority: MARKER_PRIORITY.selected,
  crowding: 'keep',
  label: `Trusted ${formatAge(fix.at, nowMs)}`,
  accessibilityLabel: `Last trusted fix of ${name}`,
  isPressable: false,
});

/** Lists the reported position and, while that is suspect, the last trusted one. */
export const listVesselFixes = ({ position, trustedPosition }: Vessel): Position[] =>
  [position, trustedPosition].filter(fix => fix !== null);

/** Builds a marker, with the vessel's id, for each vessel that has reported a position. */
export const buildFleetLayer = (
  vessels: Iterable<Vessel>,
  flagsByVessel: ReadonlyMap<string, AlertFlags>,
  selectedVesselId: string | null,
  nowMs: number,
): { markers: SceneMarker[] } => {
  const markers: SceneMarker[] = [];
  for (const vessel of vessels) {
    const emergency = flagsByVessel.get(vessel.id)?.emergency ?? null;
    const isSelected = vessel.id === selectedVesselId;
    if (vessel.position) {
      markers.push(buildVesselMarker(vessel, vessel.position, { emergency, nowMs, isSelected }));
    }
    if (vessel.trustedPosition && isSelected) {
      markers.push(buildTrustedFixMarker(vessel.name, vessel.trustedPosition, nowMs));
    }
  }
  return { markers };
};

/** Builds the vessel that a map is about. */
export const buildOwnVesselLayer = (
  vessel: Vessel,
  { emergency, nowMs, label, isPressable }: OwnVesselOptions,
): MapLayer => {
  const { name, position, trustedPosition } = vessel;
  const markers: SceneMarker[] = [];
  if (position) {
    markers.push({
      ...buildVesselMarker(vessel, position, { emergency, nowMs }),
      priority: MARKER_PRIORITY.ownVessel,
      crowding: 'keep',
      label: position.suspect ? 'Position suspect' : label,
      isPressable,
    });
  }
  if (trustedPosition) {
    markers.push(buildTrustedFixMarker(name, trustedPosition, nowMs));
  }
  return { markers };
};

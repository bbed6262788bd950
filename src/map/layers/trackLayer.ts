import { splitTrack, type Position } from '@headland/contract';
import { MARKER_PRIORITY } from '../mapTheme';
import type { MapLayer, SceneLine, SceneMarker } from '../scene';

const buildFixMarker = ({ at, lat, lon, suspect }: Position): SceneMarker => ({
  id: `fix:${at}`,
  lat,
  lon,
  icon: suspect ? 'suspectFix' : 'trackFix',
  priority: MARKER_PRIORITY.fix,
  crowding: 'omit',
  accessibilityLabel: suspect ? 'Suspect fix' : 'Fix',
  isPressable: false,
});

/**
 * Builds one line for each continuous part of a track. A part that is a single fix gets a marker
 * instead, and a suspect part gets one at its start.
 */
export const buildTrackLayer = (track: readonly Position[]): MapLayer => {
  const lines: SceneLine[] = [];
  const markers: SceneMarker[] = [];
  for (const [index, points] of splitTrack(track).entries()) {
    const isSuspect = points.some(fix => fix.suspect);
    if (points.length > 1) {
      lines.push({ id: `track:${index}`, kind: isSuspect ? 'suspectTrack' : 'track', points });
    }
    if (points.length === 1 || isSuspect) {
      markers.push(...points.slice(0, 1).map(buildFixMarker));
    }
  }
  return { lines, markers };
};

export const buildSelectedFixLayer = (fix: Position): MapLayer => ({
  markers: [
    {
      ...buildFixMarker(fix),
      id: 'selectedFix',
      isSelected: true,
      priority: MARKER_PRIORITY.selected,
      crowding: 'keep',
      accessibilityLabel: 'Selected fix',
    },
  ],
});

import type { MarkerIcon } from '../icons/markerArt';
import { MARKER_PRIORITY, MAX_ZOOM } from '../mapTheme';
import type { SceneMarker } from '../scene';
import { computePointsExtent } from './extent';
import { groupByCell } from './grid';
import { computeScale, computeScreenDistance, toLatitude, toOrdinate } from './projection';

/** Up to this many vessels or AIS targets near the viewport are each drawn by themselves. */
const MAX_UNCLUSTERED_COUNT = 120;
const CLUSTER_CELL_SIZE = 52;
/** A cluster stays within this fraction of a cell from its middle, clear of its neighbours. */
const MAX_CLUSTER_SHIFT = 0.15;
const MIN_MARKER_SPACING = 22;
const MAX_OMITTABLE_COUNT = 100;

const CLUSTER_ICONS: [minCount: number, icon: MarkerIcon][] = [
  [100, 'cluster100'],
  [50, 'cluster50'],
  [25, 'cluster25'],
  [10, 'cluster10'],
  [5, 'cluster5'],
  [4, 'cluster4'],
  [3, 'cluster3'],
];

export interface ClusteredMarkers {
  markers: SceneMarker[];
  membersByClusterId: Map<string, SceneMarker[]>;
}

const clampToCellMiddle = (degrees: number, cellSizeDeg: number): number => {
  const middle = (Math.floor(degrees / cellSizeDeg) + 0.5) * cellSizeDeg;
  const maxShift = cellSizeDeg * MAX_CLUSTER_SHIFT;
  return Math.max(middle - maxShift, Math.min(middle + maxShift, degrees));
};

const buildCluster = (id: string, members: SceneMarker[], cellSizeDeg: number): SceneMarker => {
  const { center } = computePointsExtent(members);
  return {
    id,
    lat: toLatitude(clampToCellMiddle(toOrdinate(center.lat), cellSizeDeg)),
    lon: clampToCellMiddle(center.lon, cellSizeDeg),
    icon: CLUSTER_ICONS.find(([minCount]) => members.length >= minCount)?.[1] ?? 'cluster2',
    priority: MARKER_PRIORITY.cluster,
    crowding: 'keep',
    accessibilityLabel: `Group of ${members.length} vessels, zoom in`,
    isPressable: true,
  };
};

/** Replaces neighbouring markers with a count, when there are too many to draw. */
export const clusterMarkers = (markers: SceneMarker[], zoom: number): ClusteredMarkers => {
  const membersByClusterId = new Map<string, SceneMarker[]>();
  if (markers.length <= MAX_UNCLUSTERED_COUNT || zoom >= MAX_ZOOM) {
    return { markers, membersByClusterId };
  }
  // A whole number of cells spans each hemisphere, so that no cell straddles 180°.
  const cellSizeDeg = 180 / Math.floor((180 * computeScale(zoom)) / CLUSTER_CELL_SIZE);
  const clustered: SceneMarker[] = [];
  for (const [cellId, members] of groupByCell(markers, cellSizeDeg)) {
    if (members.length === 1) {
      clustered.push(members[0]);
    } else {
      const cluster = buildCluster(`cluster:${cellId}`, members, cellSizeDeg);
      membersByClusterId.set(cluster.id, members);
      clustered.push(cluster);
    }
  }
  return { markers: clustered, membersByClusterId };
};

/** Drops markers that overlap an earlier one, widening `spacing` until few enough remain. */
export const omitOverlappingMarkers = (
  markers: SceneMarker[],
  zoom: number,
  spacing = MIN_MARKER_SPACING,
): SceneMarker[] => {
  const cells = groupByCell(markers, spacing / computeScale(zoom));
  if (cells.size > MAX_OMITTABLE_COUNT) {
    return omitOverlappingMarkers(markers, zoom, spacing * 2);
  }
  const retained: SceneMarker[] = [];
  for (const [marker] of cells.values()) {
    if (retained.every(other => computeScreenDistance(marker, other, zoom) >= spacing)) {
      retained.push(marker);
    }
  }
  return retained;
};

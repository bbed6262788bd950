import type { MapLayer, MapScene, MapViewport, SceneArea, SceneLine, SceneMarker } from '../scene';
import { clusterMarkers, omitOverlappingMarkers, type ClusteredMarkers } from './crowding';
import { getPathExtent } from './extent';
import { layOutLabels } from './layOutLabels';
import {
  computeScale,
  containsPoint,
  createBox,
  createProjection,
  intersectsBox,
} from './projection';

/** Features this many points outside the map are drawn too, ready for a pan. */
const OVERSCAN = 120;
const MIN_CHART_SHAPE_SIZE = 3;

/** Reduces `layers` to what `viewport` needs. A marker with crowding `keep` is always included. */
export const buildScene = (
  layers: readonly MapLayer[],
  viewport: MapViewport,
  bottomClearance = 0,
): MapScene & Pick<ClusteredMarkers, 'membersByClusterId'> => {
  const { width, height, camera } = viewport;
  const project = createProjection(viewport);
  const scale = computeScale(camera.zoom);
  const bounds = {
    left: -OVERSCAN,
    top: -OVERSCAN,
    right: width + OVERSCAN,
    bottom: height + OVERSCAN,
  };

  const isShapeVisible = ({ kind, points }: SceneLine | SceneArea): boolean => {
    const { center, lonSpan, ordinateSpan } = getPathExtent(points);
    const isChartShape = kind === 'chartLine' || kind === 'chartArea';
    if (isChartShape && Math.max(lonSpan, ordinateSpan) * scale < MIN_CHART_SHAPE_SIZE) {
      return false;
    }
    return intersectsBox(bounds, createBox(project(center), lonSpan * scale, ordinateSpan * scale));
  };

  const allMarkers = layers.flatMap(layer => layer.markers ?? []);
  const selectVisibleMarkers = (crowding: SceneMarker['crowding']) =>
    allMarkers.filter(
      marker => marker.crowding === crowding && containsPoint(bounds, project(marker)),
    );
  const clustered = clusterMarkers(selectVisibleMarkers('cluster'), camera.zoom);
  const markers = [
    ...omitOverlappingMarkers(selectVisibleMarkers('omit'), camera.zoom),
    ...clustered.markers,
    ...allMarkers.filter(marker => marker.crowding === 'keep'),
  ];
  // The native map removes and adds a marker that changes its index among the others.
  markers.sort((first, second) => (first.id < second.id ? -1 : 1));

  return {
    markers,
    labels: layOutLabels(markers, viewport, bottomClearance),
    lines: layers.flatMap(layer => layer.lines ?? []).filter(isShapeVisible),
    areas: layers.flatMap(layer => layer.areas ?? []).filter(isShapeVisible),
    membersByClusterId: clustered.membersByClusterId,
  };
};

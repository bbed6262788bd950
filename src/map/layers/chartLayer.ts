import type { ChartObject, Coordinates } from '@headland/contract';
import { MARKER_PRIORITY } from '../mapTheme';
import type { MapLayer, SceneArea, SceneLine, SceneMarker } from '../scene';

const toCoordinates = ([lon, lat]: [number, number]): Coordinates => ({ lat, lon });

const buildMarker = (
  { id, kind, label, geometry }: ChartObject,
  point: Coordinates,
): SceneMarker => ({
  id,
  ...point,
  icon: geometry.type === 'Point' ? 'chartMark' : 'chartLabel',
  priority: MARKER_PRIORITY.chart,
  crowding: 'omit',
  label,
  accessibilityLabel: `Chart ${kind} ${label}`.trimEnd(),
  isPressable: false,
});

/** The label hangs on a vertex, since the centre of a concave shape can lie outside it. */
const buildLabelMarkers = (object: ChartObject, points: Coordinates[]): SceneMarker[] => {
  const middleVertex = points[Math.floor(points.length / 2)];
  return object.label && middleVertex ? [buildMarker(object, middleVertex)] : [];
};

export const buildChartLayer = (objects: readonly ChartObject[]): MapLayer => {
  const markers: SceneMarker[] = [];
  const lines: SceneLine[] = [];
  const areas: SceneArea[] = [];
  for (const object of objects) {
    const { id, geometry } = object;
    if (geometry.type === 'Point') {
      markers.push(buildMarker(object, toCoordinates(geometry.coordinates)));
    } else if (geometry.type === 'LineString') {
      const points = geometry.coordinates.map(toCoordinates);
      lines.push({ id, kind: 'chartLine', points });
      markers.push(...buildLabelMarkers(object, points));
    } else {
      const [points = [], ...holes] = geometry.coordinates.map(ring => ring.map(toCoordinates));
      areas.push({ id, kind: 'chartArea', points, holes });
      markers.push(...buildLabelMarkers(object, points));
    }
  }
  return { markers, lines, areas };
};

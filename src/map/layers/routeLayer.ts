import { buildRouteLine, type RoutePlan, type Waypoint } from '@headland/contract';
import { MARKER_PRIORITY } from '../mapTheme';
import type { MapLayer, SceneMarker } from '../scene';
import { buildCorridorOutline } from './routeCorridor';

const buildWaypointMarker = (
  { lat, lon, name }: Waypoint,
  index: number,
  waypoints: Waypoint[],
): SceneMarker => {
  const isEndpoint = index === 0 || index === waypoints.length - 1;
  return {
    id: `waypoint:${index}`,
    lat,
    lon,
    icon: 'waypoint',
    priority: isEndpoint ? MARKER_PRIORITY.routeEndpoint : MARKER_PRIORITY.waypoint,
    crowding: isEndpoint ? 'keep' : 'omit',
    label: name,
    accessibilityLabel: `Waypoint ${name || index + 1}`,
    isPressable: false,
  };
};

/** Builds the route's line and its waypoints. */
export const buildRouteLayer = (route: RoutePlan): MapLayer => {
  const points = buildRouteLine(route);
  return {
    lines: points.length > 1 ? [{ id: 'route', kind: 'route', points }] : [],
    markers: route.waypoints.map(buildWaypointMarker),
  };
};

export const buildCorridorLayer = (route: RoutePlan): MapLayer => {
  const points = buildCorridorOutline(route);
  return {
    areas: points.length > 0 ? [{ id: 'corridor', kind: 'corridor', points, holes: [] }] : [],
  };
};

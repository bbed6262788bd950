import { unwrapLongitudes, type Coordinates } from '@headland/contract';
import {
  LatLngBounds,
  Polygon,
  Polyline,
  type LatLngTuple,
  type Map as LeafletMap,
  type Path,
} from 'leaflet';
import { memo, useEffect } from 'react';
import {
  AREA_STROKE_WIDTH,
  AREA_STYLES,
  LINE_STROKES,
  type SceneArea,
  type SceneLine,
} from '../../../src/map';

interface LeafletView {
  map: LeafletMap;
  /** Leaflet draws a shape on one copy of the world: the one nearest to this longitude. */
  centerLon: number;
}

const OVERLAY_PANE_Z_INDEX = 400;

/** Unwraps a path and shifts it to the copy of the world nearest to `centerLon`. */
const toLatLngs = (points: readonly Coordinates[], centerLon: number): LatLngTuple[] => {
  const path = unwrapLongitudes(points).map(({ lat, lon }): LatLngTuple => [lat, lon]);
  const shift = 360 * Math.round((centerLon - new LatLngBounds(path).getCenter().lng) / 360);
  return path.map(([lat, lon]) => [lat, lon + shift]);
};

/** Leaflet orders lines by pane, so each z-index has one. Returns its name. */
const ensurePane = (map: LeafletMap, zIndex: number): string => {
  const name = `lines${zIndex}`;
  const pane = map.getPane(name) ?? map.createPane(name);
  pane.style.zIndex = String(OVERLAY_PANE_Z_INDEX + zIndex);
  return name;
};

/** Adds the paths of one shape, tags the first for tests, and returns a function that removes them. */
const addPaths = (map: LeafletMap, paths: Path[], kind: string, pointCount: number) => {
  paths.forEach(path => path.addTo(map));
  const element = paths[0]?.getElement();
  element?.setAttribute('data-testid', `map-${kind}`);
  element?.setAttribute('data-point-count', String(pointCount));
  return () => paths.forEach(path => path.remove());
};

export const LeafletLine = memo(({ map, centerLon, kind, points }: SceneLine & LeafletView) => {
  useEffect(() => {
    const latLngs = toLatLngs(points, centerLon);
    const strokes = LINE_STROKES[kind].map(
      ({ color, width, zIndex }) =>
        new Polyline(latLngs, {
          color,
          weight: width,
          pane: ensurePane(map, zIndex),
          interactive: false,
        }),
    );
    return addPaths(map, strokes, kind, points.length);
  }, [map, centerLon, kind, points]);
  return null;
});

export const LeafletArea = memo(
  ({ map, centerLon, kind, points, holes }: SceneArea & LeafletView) => {
    useEffect(() => {
      const { fillColor, strokeColor } = AREA_STYLES[kind];
      const polygon = new Polygon(
        [points, ...holes].map(ring => toLatLngs(ring, centerLon)),
        {
          color: strokeColor,
          weight: AREA_STROKE_WIDTH,
          fillColor,
          fillOpacity: 1,
          interactive: false,
        },
      );
      return addPaths(map, [polygon], kind, points.length);
    }, [map, centerLon, kind, points, holes]);
    return null;
  },
);

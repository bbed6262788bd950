import { memo } from 'react';
import { Polygon, Polyline } from 'react-native-maps';
import { AREA_STROKE_WIDTH, AREA_STYLES, LINE_STROKES } from '../mapTheme';
import type { SceneArea, SceneLine } from '../scene';
import { toLatLng } from './latLng';
import { splitLine, splitPolygon } from './splitAtAntimeridian';

/** Segments are not geodesic: the scene has already curved the great-circle legs. */
export const GoogleLine = memo(({ kind, points }: SceneLine) =>
  splitLine(points).flatMap((part, partIndex) => {
    const coordinates = part.map(toLatLng);
    return LINE_STROKES[kind].map(({ color, width, zIndex }) => (
      <Polyline
        key={`${partIndex}:${zIndex}`}
        coordinates={coordinates}
        strokeColor={color}
        strokeWidth={width}
        zIndex={zIndex}
        geodesic={false}
        tappable={false}
      />
    ));
  }),
);

export const GoogleArea = memo(({ kind, points, holes }: SceneArea) =>
  splitPolygon({ points, holes }).map((part, partIndex) => (
    <Polygon
      key={partIndex}
      coordinates={part.points.map(toLatLng)}
      holes={part.holes.map(hole => hole.map(toLatLng))}
      {...AREA_STYLES[kind]}
      strokeWidth={AREA_STROKE_WIDTH}
      tappable={false}
    />
  )),
);

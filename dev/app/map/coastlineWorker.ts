import { geoMercator, geoPath, type GeoPermissibleObjects } from 'd3-geo';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlasJson from 'world-atlas/countries-50m.json?raw';

/** The reply, an `ImageBitmap`, goes to the port that is transferred with the request. */
export interface TileRequest {
  x: number;
  y: number;
  z: number;
  pixelSize: number;
  colors: { land: string; border: string };
}

type Atlas = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;

/** A coast or border in the pixels of the single tile of zoom 0. */
interface Outline {
  path: Path2D;
  bounds: [[left: number, top: number], [right: number, bottom: number]];
  isLand: boolean;
}

const TILE_SIZE = 256;
const OUTLINE_WIDTH = 0.5;

const projection = geoMercator()
  .scale(TILE_SIZE / (2 * Math.PI))
  .translate([TILE_SIZE / 2, TILE_SIZE / 2]);

const projectOutline = (geometry: GeoPermissibleObjects): Outline => {
  const pathGenerator = geoPath(projection).digits(5);
  return {
    path: new Path2D(pathGenerator(geometry) ?? ''),
    bounds: pathGenerator.bounds(geometry),
    isLand: geometry.type === 'Polygon',
  };
};

const projectAtlas = (atlas: Atlas): Outline[] => {
  const landPolygons = feature(atlas, atlas.objects.land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? geometry.coordinates : [],
  );
  const borders = mesh(atlas, atlas.objects.countries, (first, second) => first !== second);
  return [
    ...landPolygons.map(coordinates => projectOutline({ type: 'Polygon', coordinates })),
    ...borders.coordinates.map(coordinates => projectOutline({ type: 'LineString', coordinates })),
  ];
};

const outlines = projectAtlas(JSON.parse(atlasJson) as Atlas);

const paintTile = ({ x, y, z, pixelSize, colors }: TileRequest): ImageBitmap => {
  const canvas = new OffscreenCanvas(pixelSize, pixelSize);
  const context = canvas.getContext('2d');
  if (!context) {
    throw new Error('OffscreenCanvas has no 2d context');
  }
  const span = TILE_SIZE / 2 ** z;
  const isInTile = ({ bounds: [[left, top], [right, bottom]] }: Outline) =>
    right >= x * span && left <= (x + 1) * span && bottom >= y * span && top <= (y + 1) * span;

  context.scale(pixelSize / span, pixelSize / span);
  context.translate(-x * span, -y * span);
  context.fillStyle = colors.land;
  context.strokeStyle = colors.border;
  context.lineWidth = OUTLINE_WIDTH / 2 ** z;
  for (const { path, isLand } of outlines.filter(isInTile)) {
    if (isLand) {
      context.fill(path);
    } else {
      context.stroke(path);
    }
  }
  return canvas.transferToImageBitmap();
};

addEventListener('message', ({ data, ports: [replyPort] }: MessageEvent<TileRequest>) => {
  const bitmap = paintTile(data);
  replyPort?.postMessage(bitmap, [bitmap]);
});

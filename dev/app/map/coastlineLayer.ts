import { geoMercator, geoPath, type GeoPermissibleObjects } from 'd3-geo';
import { Bounds, GridLayer, type Coords, type DoneCallback } from 'leaflet';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';
import atlasJson from 'world-atlas/countries-50m.json?raw';
import { BASE_MAP_COLORS } from '../../../src/map';

type Atlas = Topology<{ land: GeometryCollection; countries: GeometryCollection }>;

/** A coast or border in the pixels of the single tile of zoom 0. */
interface Outline {
  path: Path2D;
  bounds: Bounds;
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
    bounds: new Bounds(pathGenerator.bounds(geometry)),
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

const paintTile = (tile: HTMLCanvasElement, { x, y, z }: Coords): void => {
  const span = TILE_SIZE / 2 ** z;
  const tileBounds = new Bounds([x * span, y * span], [(x + 1) * span, (y + 1) * span]);
  const tileOutlines = outlines.filter(({ bounds }) => bounds.intersects(tileBounds));
  const context = tileOutlines.length > 0 && tile.getContext('2d');
  if (!context) {
    return;
  }
  context.scale(tile.width / span, tile.width / span);
  context.translate(-x * span, -y * span);
  context.fillStyle = BASE_MAP_COLORS.land;
  context.strokeStyle = BASE_MAP_COLORS.border;
  context.lineWidth = OUTLINE_WIDTH / 2 ** z;
  for (const { path, isLand } of tileOutlines) {
    if (isLand) {
      context.fill(path);
    } else {
      context.stroke(path);
    }
  }
};

/** Paints Natural Earth's land and borders into canvas tiles, so that no tile server is needed. */
export class CoastlineLayer extends GridLayer {
  private paintQueue = Promise.resolve();

  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const tile = document.createElement('canvas');
    tile.width = tile.height = TILE_SIZE * Math.ceil(devicePixelRatio);
    if (coords.y === 2 ** coords.z - 1) {
      // Continues Antarctica below the edge of the projection.
      tile.style.borderBottom = `${2 * TILE_SIZE}px solid ${BASE_MAP_COLORS.land}`;
    }
    // One tile a task keeps the page responsive.
    this.paintQueue = this.paintQueue.then(async () => {
      if (tile.isConnected) {
        await new Promise(resolve => setTimeout(resolve));
        paintTile(tile, coords);
        done(undefined, tile);
      }
    });
    return tile;
  }
}

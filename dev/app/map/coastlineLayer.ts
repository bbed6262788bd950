import { GridLayer, type Coords, type DoneCallback } from 'leaflet';
import { BASE_MAP_COLORS } from '../../../src/map';
import type { TileRequest } from './coastlineWorker';

// As on a phone, the base map is drawn outside the thread that runs the app.
const worker = new Worker(new URL('./coastlineWorker.ts', import.meta.url), { type: 'module' });

const requestBitmap = (request: TileRequest): Promise<ImageBitmap> =>
  new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }: MessageEvent<ImageBitmap>) => {
      port1.close();
      resolve(data);
    };
    worker.postMessage(request, [port2]);
  });

/** Shows Natural Earth's land and borders in canvas tiles, so that no tile server is needed. */
export class CoastlineLayer extends GridLayer {
  private paintQueue = Promise.resolve();

  protected override createTile({ x, y, z }: Coords, done: DoneCallback): HTMLElement {
    const tileSize = this.getTileSize().x;
    const pixelSize = tileSize * Math.ceil(devicePixelRatio);
    const tile = document.createElement('canvas');
    tile.width = tile.height = pixelSize;
    if (y === 2 ** z - 1) {
      // Continues Antarctica below the edge of the projection.
      tile.style.borderBottom = `${2 * tileSize}px solid ${BASE_MAP_COLORS.land}`;
    }
    // Requesting one tile at a time skips those that a later camera move has removed.
    this.paintQueue = this.paintQueue.then(async () => {
      if (tile.isConnected) {
        const bitmap = await requestBitmap({ x, y, z, pixelSize, colors: BASE_MAP_COLORS });
        tile.getContext('bitmaprenderer')?.transferFromImageBitmap(bitmap);
        done(undefined, tile);
      }
    });
    return tile;
  }
}

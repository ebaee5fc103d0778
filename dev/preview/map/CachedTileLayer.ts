import {GridLayer, type Coords, type DoneCallback} from 'leaflet';
import type {FileSystem} from '../../../device/FileSystem';
import type {TileOverlay} from '../../../device/MapView';
import {getTileKey, type Tile} from '../../../models/mapTile';
import {readBlobAsBase64} from '../readBlobAsBase64';

const TILE_SIZE_PX = 512;
/** How far react-native-maps on Android looks for a tile to enlarge. */
const MAX_ENLARGED_LEVELS = 3;

function getAncestorTile(tile: Tile, zoom: number): Tile {
  const scale = 2 ** (tile.zoom - zoom);
  return {zoom, x: Math.floor(tile.x / scale), y: Math.floor(tile.y / scale)};
}

/** Reads and fills the tile directory as `UrlTile` of react-native-maps does. */
export class CachedTileLayer extends GridLayer {
  constructor(
    private readonly overlay: TileOverlay,
    private readonly fileSystem: FileSystem,
  ) {
    super({minZoom: overlay.minZoom});
  }

  protected createTile({x, y, z}: Coords, done: DoneCallback): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = TILE_SIZE_PX;
    canvas.height = TILE_SIZE_PX;
    // The overlap hides the gaps between tiles at a fractional zoom.
    canvas.style.minWidth = canvas.style.minHeight = '256.6px';
    this.drawTile(canvas, {zoom: z, x, y}).then(
      () => done(undefined, canvas),
      error => done(error, canvas),
    );
    return canvas;
  }

  private async drawTile(canvas: HTMLCanvasElement, tile: Tile): Promise<void> {
    const {isOffline, minZoom} = this.overlay;
    const levelCount = isOffline ? MAX_ENLARGED_LEVELS : 0;
    const lowestZoom = Math.max(minZoom, tile.zoom - levelCount);
    for (let zoom = tile.zoom; zoom >= lowestZoom; zoom -= 1) {
      const base64 = await this.loadTile(getAncestorTile(tile, zoom));
      if (base64) {
        const image = new Image();
        image.src = `data:image/png;base64,${base64}`;
        await image.decode();
        const scale = 2 ** (tile.zoom - zoom);
        const size = TILE_SIZE_PX * scale;
        const left = -(tile.x % scale) * TILE_SIZE_PX;
        const top = -(tile.y % scale) * TILE_SIZE_PX;
        canvas.getContext('2d')?.drawImage(image, left, top, size, size);
        return;
      }
    }
  }

  private async loadTile(tile: Tile): Promise<string | null> {
    const {cachePath, urlTemplate, isOffline} = this.overlay;
    const directory = cachePath.replace(
      this.fileSystem.getAbsolutePath(''),
      '',
    );
    const path = `${directory}/${getTileKey(tile)}`;
    if (await this.fileSystem.exists(path)) {
      return this.fileSystem.readUriAsBase64(this.fileSystem.getUri(path));
    }
    if (isOffline) {
      return null;
    }
    const response = await fetch(
      urlTemplate.replace('{z}/{x}/{y}', getTileKey(tile)),
    );
    if (!response.ok) {
      return null;
    }
    const base64 = await readBlobAsBase64(await response.blob());
    // The phone also shows a tile that it cannot store.
    await this.fileSystem.writeBase64(path, base64).catch(() => undefined);
    return base64;
  }
}

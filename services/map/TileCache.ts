import type {Device} from '../../device/Dependencies';
import type {TileOverlay} from '../../device/MapView';
import type {MapTheme, Tile} from '../../models/mapTile';
import {DAY_MS, HOUR_MS, SECOND_MS} from '../../utils/time';
import {selectExcessFiles} from '../selectExcessFiles';
import type {MapTileService} from './MapTileService';
import {getThemeDirectory, getTilePath, listTileFiles} from './tileFiles';

const MAX_SIZE_BYTES = 150_000_000;
const REFRESH_AGE_MS = 7 * DAY_MS;
const EVICTION_AGE_MS = 90 * DAY_MS;
const EVICTION_INTERVAL_MS = HOUR_MS;

/** The directory that the native map fills and never empties. */
export class TileCache {
  private evictedAt = -Infinity;

  constructor(
    private readonly device: Device,
    private readonly overviews: MapTileService,
    private readonly maxSizeBytes = MAX_SIZE_BYTES,
  ) {}

  getTileSource(theme: MapTheme): Omit<TileOverlay, 'isOffline' | 'minZoom'> {
    const {apiBaseUrl, fileSystem} = this.device;
    return {
      urlTemplate: `${apiBaseUrl}/tiles/${theme}/{z}/{x}/{y}.png`,
      cachePath: fileSystem.getAbsolutePath(getThemeDirectory(theme)),
      cacheMaxAgeS: REFRESH_AGE_MS / SECOND_MS,
    };
  }

  async hasAnyTile(theme: MapTheme, tiles: readonly Tile[]): Promise<boolean> {
    for (const tile of tiles) {
      if (await this.device.fileSystem.exists(getTilePath(theme, tile))) {
        return true;
      }
    }
    return false;
  }

  /** Deletes old tiles, at most once per hour. Overview tiles are exempt. */
  async evictTiles(): Promise<void> {
    const {clock, fileSystem} = this.device;
    const now = clock.now();
    if (Math.abs(now - this.evictedAt) < EVICTION_INTERVAL_MS) {
      return;
    }
    this.evictedAt = now;
    const files = await listTileFiles(fileSystem);
    const overviewPaths = await this.overviews.listOverviewPaths();
    const cachedFiles = files.filter(({path}) => !overviewPaths.has(path));
    const evictedFiles = new Set([
      ...selectExcessFiles(cachedFiles, this.maxSizeBytes),
      ...cachedFiles.filter(file => now - file.modifiedAt > EVICTION_AGE_MS),
    ]);
    for (const {path} of evictedFiles) {
      await fileSystem.remove(path);
    }
  }
}

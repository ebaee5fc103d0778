import type {Schemas} from '../api/types';
import type {AppContext} from '../contexts';
import {readJson, writeJson} from '../storedJson';
import {getTilePath} from './tileFiles';

interface Overview {
  paths: string[];
  /** Where an interrupted download continues. */
  nextPage: number;
  storedBytes: number;
}

type OverviewsByArea = Record<string, Overview>;

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress(storedBytes: number): void;
}

const STORAGE_KEY = 'mapOverviews';
const NO_PROGRESS = {nextPage: 1, storedBytes: 0};
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

/** Stores the overview tiles of downloaded counties in the map's tile cache. */
export class MapTileService {
  private overviews: OverviewsByArea | null = null;

  constructor(private readonly context: Pick<AppContext, 'api' | 'device'>) {}

  async downloadOverview(
    areaCode: string,
    {signal, onProgress}: DownloadOptions,
  ): Promise<void> {
    const overviews = await this.loadOverviews();
    const overview = (overviews[areaCode] ??= {paths: [], ...NO_PROGRESS});
    let isComplete = false;
    while (!isComplete) {
      const {page, pageCount, tiles} = await this.context.api
        .get<Schemas['OverviewPage']>(`/roaddata/areas/${areaCode}/tiles`, {
          params: {page: overview.nextPage},
          signal,
        })
        .catch(async error => {
          // A newer version of the county can have fewer pages.
          if (error.status === 404) {
            Object.assign(overview, NO_PROGRESS);
            await this.saveOverviews();
          }
          throw error;
        });
      const storedBytes =
        overview.storedBytes + (await this.storeTiles(overview, tiles));
      isComplete = page >= pageCount;
      Object.assign(
        overview,
        isComplete ? NO_PROGRESS : {nextPage: page + 1, storedBytes},
      );
      await this.saveOverviews();
      onProgress(storedBytes);
    }
  }

  /** Keeps the tiles that another stored county shares. */
  async removeOverview(areaCode: string): Promise<void> {
    const overviews = await this.loadOverviews();
    const paths = overviews[areaCode]?.paths ?? [];
    delete overviews[areaCode];
    await this.saveOverviews();
    const sharedPaths = await this.listOverviewPaths();
    for (const path of paths.filter(item => !sharedPaths.has(item))) {
      await this.context.device.fileSystem.remove(path);
    }
  }

  async removeAllOverviews(): Promise<void> {
    for (const areaCode of Object.keys(await this.loadOverviews())) {
      await this.removeOverview(areaCode);
    }
  }

  async listOverviewPaths(): Promise<Set<string>> {
    const overviews = Object.values(await this.loadOverviews());
    return new Set(overviews.flatMap(({paths}) => paths));
  }

  /** Resolves to the size of the stored files in bytes. */
  private async storeTiles(
    overview: Overview,
    tiles: Schemas['OverviewTile'][],
  ): Promise<number> {
    const paths = tiles.map(tile => getTilePath(tile.theme, tile));
    overview.paths = [...new Set([...overview.paths, ...paths])];
    let characterCount = 0;
    for (const [index, {png}] of tiles.entries()) {
      await this.context.device.fileSystem.writeBase64(paths[index], png);
      characterCount += png.length;
    }
    return characterCount * BYTES_PER_BASE64_CHARACTER;
  }

  private async loadOverviews(): Promise<OverviewsByArea> {
    const stored = await readJson<OverviewsByArea>(
      this.context.device.keyValueStore,
      STORAGE_KEY,
    );
    // Concurrent downloads must share one object.
    return (this.overviews ??= stored ?? {});
  }

  private saveOverviews(): Promise<void> {
    return writeJson(
      this.context.device.keyValueStore,
      STORAGE_KEY,
      this.overviews,
    );
  }
}

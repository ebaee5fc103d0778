import type {AppContext} from '../contexts';
import {MapTileService} from './MapTileService';
import {TileCache} from './TileCache';

export interface MapServices {
  tiles: MapTileService;
  cache: TileCache;
}

export function createMapServices(context: AppContext): MapServices {
  const tiles = new MapTileService(context);
  return {tiles, cache: new TileCache(context.device, tiles)};
}

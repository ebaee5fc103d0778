import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useAppTheme} from '../../components/common/theme';
import type {TileOverlay} from '../../device/MapView';
import {
  getRegion,
  MIN_ZOOM,
  type MapCamera,
  type MapSize,
} from '../../models/mapCamera';
import {
  getTileRange,
  type MapTheme,
  type TileRange,
} from '../../models/mapTile';
import {useAppSelector} from '../../redux/hooks';
import {selectIsOnline} from '../../redux/slices/syncSlice';
import {
  loadStoredMap,
  MIN_STORED_MAP_ZOOM,
  type StoredMap,
} from '../../services/map/loadStoredMap';
import {useServices} from '../common/ServicesContext';
import {useIsTileMissing} from './useIsTileMissing';

interface BaseMap {
  tiles: TileOverlay;
  storedMap: StoredMap | null;
}

/** Roads are loaded this far outside the map, before they scroll into view. */
const PRELOAD_MARGIN_DP = 48;

function getPreloadRange(
  camera: MapCamera,
  {width, height}: MapSize,
): TileRange {
  const {bounds} = getRegion(camera, {
    width: width + 2 * PRELOAD_MARGIN_DP,
    height: height + 2 * PRELOAD_MARGIN_DP,
  });
  const zoom = Math.max(Math.floor(camera.zoom), MIN_STORED_MAP_ZOOM);
  return getTileRange(bounds, zoom);
}

function useStoredMap(
  theme: MapTheme,
  range: TileRange | null,
): StoredMap | null {
  const {map, roads, changes} = useServices();
  const [storedMap, setStoredMap] = useState<StoredMap | null>(null);
  const rangeKey = JSON.stringify(range);
  const getRange = useEffectEvent(() => range);

  useEffect(() => {
    const loadedRange = getRange();
    if (!loadedRange) {
      return;
    }
    let isCurrent = true;
    const sources = {cache: map.cache, network: roads.network};
    const reloadMap = async (): Promise<void> => {
      const result = await loadStoredMap(sources, theme, loadedRange).catch(
        () => null,
      );
      if (isCurrent) {
        setStoredMap(result);
      }
    };
    reloadMap();
    const unsubscribe = changes.subscribe(topics => {
      if (topics.includes('roadData')) {
        reloadMap();
      }
    });
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [map, roads, changes, theme, rangeKey]);

  return range && storedMap;
}

/** The server's tiles, and the stored roads where a tile is unavailable. */
export function useBaseMap(camera: MapCamera | null, size: MapSize): BaseMap {
  const {cache} = useServices().map;
  const theme = useAppTheme().dark ? 'dark' : 'light';
  const isOffline = !useAppSelector(selectIsOnline);
  const streetCamera =
    camera && Math.round(camera.zoom) >= MIN_STORED_MAP_ZOOM ? camera : null;
  const isTileMissing = useIsTileMissing(
    theme,
    isOffline ? null : streetCamera,
  );
  const range =
    streetCamera && (isOffline || isTileMissing)
      ? getPreloadRange(streetCamera, size)
      : null;
  // An enlarged tile would show blurred copies of the stored roads and names.
  const minZoom = isOffline && range ? range.northWest.zoom : MIN_ZOOM - 1;

  useEffect(() => {
    // The next eviction deletes what a failed one has left.
    cache.evictTiles().catch(() => {});
  }, [cache, camera]);

  return {
    tiles: useMemo(
      () => ({...cache.getTileSource(theme), isOffline, minZoom}),
      [cache, theme, isOffline, minZoom],
    ),
    storedMap: useStoredMap(theme, range),
  };
}

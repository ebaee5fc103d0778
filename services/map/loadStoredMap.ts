import mapStyle from '../../assets/mapStyle.json';
import {doBoundsIntersect, getBounds} from '../../models/geometry';
import {
  getRoadClass,
  joinSegments,
  sortByImportance,
  type MapRoad,
} from '../../models/mapRoads';
import {
  placeStreetLabels,
  type StreetLabel,
} from '../../models/mapStreetLabels';
import {
  getRangeBounds,
  listTiles,
  type MapTheme,
  type TileRange,
} from '../../models/mapTile';
import type {BoundingBox} from '../../models/position';
import type {RoadCategory} from '../../models/roadReference';
import type {RoadNetwork} from '../roadData/RoadNetwork';
import type {TileCache} from './TileCache';

/** What the map draws from stored segments where it has no tile. */
export interface StoredMap {
  zoom: number;
  hasCasings: boolean;
  roads: MapRoad[];
  labels: StreetLabel[];
}

interface StoredMapSources {
  cache: TileCache;
  network: Pick<RoadNetwork, 'findSegmentsInBounds'>;
}

/** The lowest zoom that the county's overview tiles lack. */
export const MIN_STORED_MAP_ZOOM = 11;
export const MAX_ROAD_POLYLINE_COUNT = 400;
const MAX_SEGMENT_COUNT = 3000;
const MIN_STREET_NAME_ZOOM = 14;
const MIN_DETAIL_ZOOM = 15;
const PUBLIC_CATEGORIES: RoadCategory[] = ['E', 'R', 'F', 'K'];

async function findAreasWithoutTile(
  cache: TileCache,
  theme: MapTheme,
  range: TileRange,
): Promise<BoundingBox[]> {
  const tiles = listTiles(range);
  const isCached = await Promise.all(
    tiles.map(tile => cache.hasAnyTile(theme, [tile])),
  );
  return tiles
    .filter((_, index) => !isCached[index])
    .map(tile => getRangeBounds({northWest: tile, southEast: tile}));
}

/** Leaves out the roads on cached tiles, whose labels they would cover. */
export async function loadStoredMap(
  {cache, network}: StoredMapSources,
  theme: MapTheme,
  range: TileRange,
): Promise<StoredMap | null> {
  const {zoom} = range.northWest;
  const areas = await findAreasWithoutTile(cache, theme, range);
  if (areas.length === 0) {
    return null;
  }
  const segments = await network.findSegmentsInBounds(getRangeBounds(range), {
    limit: MAX_SEGMENT_COUNT,
    categories: zoom >= MIN_DETAIL_ZOOM ? undefined : PUBLIC_CATEGORIES,
  });
  const visibleSegments = segments.filter(segment => {
    const bounds = getBounds(segment.path);
    return (
      mapStyle.roads[getRoadClass(segment)].minZoom <= zoom &&
      areas.some(area => doBoundsIntersect(area, bounds))
    );
  });
  const allRoads = sortByImportance(joinSegments(visibleSegments));
  // A road with a casing takes two polylines.
  const maxCasedCount = MAX_ROAD_POLYLINE_COUNT / 2;
  const hasCasings =
    zoom >= MIN_DETAIL_ZOOM || allRoads.length <= maxCasedCount;
  const roads = allRoads.slice(
    0,
    hasCasings ? maxCasedCount : MAX_ROAD_POLYLINE_COUNT,
  );
  const labels =
    zoom >= MIN_STREET_NAME_ZOOM ? placeStreetLabels(roads, areas, zoom) : [];
  return {zoom, hasCasings, roads, labels};
}

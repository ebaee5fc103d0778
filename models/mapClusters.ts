import {
  getWorldDistance,
  getWorldSizeDp,
  projectCoordinate,
  STREET_ZOOM,
  type WorldPoint,
} from './mapCamera';
import type {MapMarker} from './mapOverlay';
import type {Coordinate} from './position';

/** Fewer markers are not clustered, since a count would hide their icons. */
const MIN_CLUSTERED_MARKER_COUNT = 20;
const CLUSTER_RADIUS_DP = 40;

function isSeparate(marker: MapMarker): boolean {
  return 'count' in marker || marker.isSelected === true;
}

/** Groups the items whose markers would overlap that of their group's first item. */
export function groupNearbyItems<Item>(
  items: readonly Item[],
  zoom: number,
  getCoordinate: (item: Item) => Coordinate,
): Item[][] {
  const radius = CLUSTER_RADIUS_DP / getWorldSizeDp(zoom);
  const westToEast = items
    .map(item => ({item, point: projectCoordinate(getCoordinate(item))}))
    .sort((first, second) => first.point.x - second.point.x);
  const groups: Item[][] = [];
  let clustersInRange: {point: WorldPoint; members: Item[]}[] = [];
  for (const {item, point} of westToEast) {
    clustersInRange = clustersInRange.filter(
      cluster => point.x - cluster.point.x < radius,
    );
    const nearbyCluster = clustersInRange.find(
      cluster => getWorldDistance(cluster.point, point) < radius,
    );
    if (nearbyCluster) {
      nearbyCluster.members.push(item);
    } else {
      const members = [item];
      clustersInRange.push({point, members});
      groups.push(members);
    }
  }
  return groups;
}

/** Groups the icon markers that would cover each other below street zoom. */
export function groupOverlappingMarkers(
  markers: readonly MapMarker[],
  zoom: number,
): MapMarker[][] {
  if (markers.length < MIN_CLUSTERED_MARKER_COUNT || zoom >= STREET_ZOOM) {
    return markers.map(marker => [marker]);
  }
  const iconMarkers = markers.filter(marker => !isSeparate(marker));
  return [
    ...markers.filter(isSeparate).map(marker => [marker]),
    ...groupNearbyItems(iconMarkers, zoom, marker => marker.coordinate),
  ];
}

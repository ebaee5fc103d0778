import {
  getWorldDistance,
  getWorldSizeDp,
  projectCoordinate,
  STREET_ZOOM,
  type WorldPoint,
} from './mapCamera';
import type {MapMarker} from './mapOverlay';

/** Fewer markers stay separate: their icons say more than a count. */
const MIN_CLUSTERED_MARKER_COUNT = 20;
const CLUSTER_RADIUS_DP = 40;

function isSeparate(marker: MapMarker): boolean {
  return 'count' in marker || marker.isSelected === true;
}

/** Groups the icon markers that would cover each other below street zoom. */
export function groupOverlappingMarkers(
  markers: readonly MapMarker[],
  zoom: number,
): MapMarker[][] {
  if (markers.length < MIN_CLUSTERED_MARKER_COUNT || zoom >= STREET_ZOOM) {
    return markers.map(marker => [marker]);
  }
  const radius = CLUSTER_RADIUS_DP / getWorldSizeDp(zoom);
  const groups = markers.filter(isSeparate).map(marker => [marker]);
  const westToEast = markers
    .filter(marker => !isSeparate(marker))
    .map(marker => ({marker, point: projectCoordinate(marker.coordinate)}))
    .sort((first, second) => first.point.x - second.point.x);
  let clustersInRange: {point: WorldPoint; members: MapMarker[]}[] = [];
  for (const {marker, point} of westToEast) {
    clustersInRange = clustersInRange.filter(
      item => point.x - item.point.x < radius,
    );
    const cluster = clustersInRange.find(
      item => getWorldDistance(item.point, point) < radius,
    );
    if (cluster) {
      cluster.members.push(marker);
    } else {
      const members = [marker];
      clustersInRange.push({point, members});
      groups.push(members);
    }
  }
  return groups;
}

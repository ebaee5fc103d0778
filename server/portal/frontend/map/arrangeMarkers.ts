import {getBounds} from '../../../../models/geometry';
import {groupOverlappingMarkers} from '../../../../models/mapClusters';
import type {ClusterFeature, MarkerFeature} from './features';

const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
const SPIRAL_STEP_PX = 26;

function buildCluster(markers: MarkerFeature[]): ClusterFeature {
  const {minLon, minLat, maxLon, maxLat} = getBounds(markers);
  const [{lat, lon, tone}] = markers;
  return {
    type: 'cluster',
    id: '',
    label: '',
    lat,
    lon,
    tone: markers.every(marker => marker.tone === tone) ? tone : 'brand',
    count: markers.length,
    bounds: [minLon, minLat, maxLon, maxLat],
  };
}

/** Puts markers that share a position on a spiral, since no zoom separates them. */
function separateCoincidentMarkers(markers: MarkerFeature[]): MarkerFeature[] {
  const countsByPosition = new Map<string, number>();
  return markers.map(marker => {
    const position = `${marker.lat.toFixed(5)},${marker.lon.toFixed(5)}`;
    const index = countsByPosition.get(position) ?? 0;
    countsByPosition.set(position, index + 1);
    const radiusPx = SPIRAL_STEP_PX * Math.sqrt(index);
    const angle = index * GOLDEN_ANGLE;
    return {
      ...marker,
      offsetPx: [radiusPx * Math.cos(angle), radiusPx * Math.sin(angle)],
    };
  });
}

/** A marker without an id, such as the start of a track, is not a record to count. */
function isClusterable({id, caption, isBackground}: MarkerFeature): boolean {
  return id !== '' && !caption && !isBackground;
}

/** A stable order, in which a background marker yields its position to the others. */
function compareMarkers(first: MarkerFeature, second: MarkerFeature): number {
  const layerOrder = Number(!second.isBackground) - Number(!first.isBackground);
  return layerOrder || first.id.localeCompare(second.id);
}

/** Clusters overlapping markers, apart from the selected ones. */
export function arrangeMarkers(
  markers: MarkerFeature[],
  zoom: number,
  selectedIds: ReadonlySet<string>,
): (MarkerFeature | ClusterFeature)[] {
  const overlays = markers.map((marker, index) => ({
    ...marker,
    id: String(index),
    coordinate: marker,
    isSelected: selectedIds.has(marker.id) || !isClusterable(marker),
  }));
  const groups = groupOverlappingMarkers(overlays, zoom).map(group =>
    group.map(({id}) => markers[Number(id)]),
  );
  const separateMarkers = groups
    .filter(group => group.length === 1)
    .flat()
    .sort(compareMarkers);
  return [
    ...groups.filter(group => group.length > 1).map(buildCluster),
    ...separateCoincidentMarkers(separateMarkers),
  ];
}

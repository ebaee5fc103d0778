import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppTheme} from '../../components/common/theme';
import {
  buildBadgeOverlay,
  buildPinOverlay,
  buildPositionOverlay,
  buildStreetNameOverlay,
} from '../../components/map/markerOverlays';
import {
  buildAccuracyOverlay,
  buildCircleOverlay,
  buildLineOverlays,
  buildRoadOverlays,
} from '../../components/map/shapeOverlays';
import type {MapViewProps, MarkerOverlay} from '../../device/MapView';
import {sortByDistance} from '../../models/geometry';
import {
  NORWAY_CAMERA,
  type MapCamera,
  type MapTarget,
} from '../../models/mapCamera';
import {groupOverlappingMarkers} from '../../models/mapClusters';
import type {
  MapCircle,
  MapLine,
  MapMarker,
  OwnPosition,
} from '../../models/mapOverlay';
import type {Coordinate} from '../../models/position';
import type {StoredMap} from '../../services/map/loadStoredMap';

export interface MapContent {
  markers?: readonly MapMarker[];
  lines?: readonly MapLine[];
  circles?: readonly MapCircle[];
  ownPosition?: OwnPosition | null;
  pin?: Coordinate | null;
  onMarkerPress?: (id: string) => void;
  /** Makes the pin draggable, and moves it to a press on the map. */
  onPinMove?: (coordinate: Coordinate) => void;
}

type Overlays = Pick<MapViewProps, 'polylines' | 'circles' | 'markers'>;

export const MAX_MARKER_COUNT = 200;

function selectMarkerGroups(
  markers: readonly MapMarker[],
  {center, zoom}: MapCamera,
): MapMarker[][] {
  const groups = groupOverlappingMarkers(markers, zoom);
  return groups.length > MAX_MARKER_COUNT
    ? sortByDistance(groups, center, ([first]) => first.coordinate).slice(
        0,
        MAX_MARKER_COUNT,
      )
    : groups;
}

export function useOverlays(
  {
    markers,
    lines,
    circles = [],
    ownPosition,
    pin,
    onMarkerPress,
    onPinMove,
  }: MapContent,
  storedMap: StoredMap | null,
  camera: MapCamera | null,
  moveTo: (target: MapTarget) => void,
): Overlays {
  const {t} = useTranslation();
  const theme = useAppTheme();
  const polylines = useMemo(
    () => [
      ...(storedMap?.roads.flatMap(road =>
        buildRoadOverlays(road, storedMap, theme),
      ) ?? []),
      ...buildLineOverlays(lines ?? [], theme),
    ],
    [storedMap, lines, theme],
  );
  const markerGroups = useMemo(
    () => selectMarkerGroups(markers ?? [], camera ?? NORWAY_CAMERA),
    [markers, camera],
  );

  const buildGroupOverlay = (group: MapMarker[]): MarkerOverlay => {
    const [first] = group;
    if (group.length === 1) {
      return buildBadgeOverlay(first, onMarkerPress);
    }
    const cluster = {
      id: `cluster/${first.id}`,
      coordinate: first.coordinate,
      label: t('map.cluster', {markerCount: group.length}),
      count: group.length,
      tone: group.every(({tone}) => tone === first.tone)
        ? first.tone
        : undefined,
    };
    return buildBadgeOverlay(cluster, () =>
      moveTo({coordinates: group.map(marker => marker.coordinate)}),
    );
  };

  return {
    polylines,
    circles: [
      ...circles.map(circle => buildCircleOverlay(circle, theme)),
      ...(ownPosition ? [buildAccuracyOverlay(ownPosition, theme)] : []),
    ],
    markers: [
      ...(storedMap?.labels.map(buildStreetNameOverlay) ?? []),
      ...markerGroups.map(buildGroupOverlay),
      ...(ownPosition
        ? [buildPositionOverlay(ownPosition, t('map.ownPosition'))]
        : []),
      ...(pin ? [buildPinOverlay(pin, t('map.pin'), onPinMove)] : []),
    ],
  };
}

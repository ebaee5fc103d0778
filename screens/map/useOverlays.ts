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
import type {MapViewProps} from '../../device/MapView';
import {sortByDistance} from '../../models/geometry';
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

function selectNearestMarkers(
  markers: readonly MapMarker[],
  center: Coordinate | null,
): readonly MapMarker[] {
  return markers.length > MAX_MARKER_COUNT
    ? sortByDistance(markers, center, marker => marker.coordinate).slice(
        0,
        MAX_MARKER_COUNT,
      )
    : markers;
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
  center: Coordinate | null,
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
  const nearestMarkers = useMemo(
    () => selectNearestMarkers(markers ?? [], center),
    [markers, center],
  );

  return {
    polylines,
    circles: [
      ...circles.map(circle => buildCircleOverlay(circle, theme)),
      ...(ownPosition ? [buildAccuracyOverlay(ownPosition, theme)] : []),
    ],
    markers: [
      ...(storedMap?.labels.map(buildStreetNameOverlay) ?? []),
      ...nearestMarkers.map(marker => buildBadgeOverlay(marker, onMarkerPress)),
      ...(ownPosition
        ? [buildPositionOverlay(ownPosition, t('map.ownPosition'))]
        : []),
      ...(pin ? [buildPinOverlay(pin, t('map.pin'), onPinMove)] : []),
    ],
  };
}

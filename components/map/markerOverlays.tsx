import type {MarkerOverlay} from '../../device/MapView';
import type {MapMarker, OwnPosition} from '../../models/mapOverlay';
import type {StreetLabel} from '../../models/mapStreetLabels';
import type {Coordinate} from '../../models/position';
import MapPin, {MAP_PIN_SIZE} from './MapPin';
import MarkerBadge, {MARKER_BADGE_SIZE} from './MarkerBadge';
import PositionArrow, {POSITION_ARROW_SIZE} from './PositionArrow';
import StreetName, {STREET_NAME_HEIGHT} from './StreetName';

const Z_INDEX = {
  streetName: 1,
  badge: 2,
  ownPosition: 3,
  selectedBadge: 4,
  pin: 5,
};

export function buildBadgeOverlay(
  marker: MapMarker,
  onPress?: (id: string) => void,
): MarkerOverlay {
  const isSelected = 'icon' in marker && marker.isSelected;
  const symbol = 'icon' in marker ? marker.icon : marker.count;
  return {
    id: marker.id,
    coordinate: marker.coordinate,
    accessibilityLabel: marker.label,
    content: <MarkerBadge marker={marker} />,
    contentKey: [symbol, marker.tone, isSelected].join(),
    size: MARKER_BADGE_SIZE,
    anchor: 'center',
    zIndex: isSelected ? Z_INDEX.selectedBadge : Z_INDEX.badge,
    onPress: onPress && (() => onPress(marker.id)),
  };
}

export function buildPositionOverlay(
  {lat, lon, headingDeg}: OwnPosition,
  accessibilityLabel: string,
): MarkerOverlay {
  const hasHeading = headingDeg !== null;
  return {
    id: 'ownPosition',
    coordinate: {lat, lon},
    accessibilityLabel,
    content: <PositionArrow hasHeading={hasHeading} />,
    contentKey: hasHeading ? 'arrow' : 'dot',
    size: POSITION_ARROW_SIZE,
    anchor: 'center',
    rotationDeg: headingDeg ?? 0,
    zIndex: Z_INDEX.ownPosition,
  };
}

export function buildPinOverlay(
  coordinate: Coordinate,
  accessibilityLabel: string,
  onDragEnd?: (coordinate: Coordinate) => void,
): MarkerOverlay {
  return {
    id: 'pin',
    coordinate,
    accessibilityLabel,
    content: <MapPin />,
    contentKey: 'pin',
    size: MAP_PIN_SIZE,
    anchor: 'bottom',
    zIndex: Z_INDEX.pin,
    onDragEnd,
  };
}

export function buildStreetNameOverlay(label: StreetLabel): MarkerOverlay {
  return {
    id: `streetName/${label.name}`,
    coordinate: label.coordinate,
    content: <StreetName name={label.name} />,
    contentKey: label.name,
    size: {width: label.widthDp, height: STREET_NAME_HEIGHT},
    anchor: 'center',
    rotationDeg: label.rotationDeg,
    zIndex: Z_INDEX.streetName,
  };
}

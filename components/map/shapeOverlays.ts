import mapStyle from '../../assets/mapStyle.json';
import type {CircleOverlay, PolylineOverlay} from '../../device/MapView';
import type {
  MapCircle,
  MapLine,
  MapTone,
  OwnPosition,
} from '../../models/mapOverlay';
import {
  getRoadWidthDp,
  ROAD_CLASSES,
  type MapRoad,
} from '../../models/mapRoads';
import type {AppTheme} from '../common/theme';

type MapColorName = keyof AppTheme['mapColors'];

/** Each road class adds its rank to `roadFill`. */
const Z_INDEX = {roadCasing: 2, roadFill: 3, circle: 20, line: 21};
const LINE_WIDTH_DP = 5;
const DASHED_LINE_WIDTH_DP = 4;
const LINE_DASH_PATTERN_DP = [8, 6];
const TUNNEL_DASH_PATTERN_DP = [10, 7];
const PATH_DASH_PATTERN_DP = [4, 3];
const CASING_WIDTH_DP = 0.85;
/** Hexadecimal alpha channels. */
const AREA_ALPHA = '1F';
const ACCURACY_ALPHA = '2E';

function getToneColor(
  {colors, dark}: AppTheme,
  tone: MapTone = 'brand',
): string {
  return tone === 'brand' && dark ? colors.brandText : colors[tone];
}

/** A later line is drawn over an earlier line of another tone. */
export function buildLineOverlays(
  lines: readonly MapLine[],
  theme: AppTheme,
): PolylineOverlay[] {
  const tones = [...new Set(lines.map(line => line.tone))];
  return lines
    .filter(line => line.coordinates.length > 1)
    .map(({id, coordinates, tone, isDashed}) => ({
      id,
      coordinates,
      color: getToneColor(theme, tone),
      widthDp: isDashed ? DASHED_LINE_WIDTH_DP : LINE_WIDTH_DP,
      dashPatternDp: isDashed ? LINE_DASH_PATTERN_DP : undefined,
      zIndex: Z_INDEX.line + tones.indexOf(tone),
    }));
}

export function buildRoadOverlays(
  road: MapRoad,
  {zoom, hasCasings}: {zoom: number; hasCasings: boolean},
  {mapColors, dark}: AppTheme,
): PolylineOverlay[] {
  const style = mapStyle.roads[road.roadClass];
  const casingColor =
    mapColors[(style.casingColor ?? style.color) as MapColorName];
  const fill: PolylineOverlay = {
    id: `road/${road.id}`,
    coordinates: road.path,
    color: mapColors[style.color as MapColorName],
    widthDp: getRoadWidthDp(road.roadClass, zoom),
    zIndex: Z_INDEX.roadFill + ROAD_CLASSES.indexOf(road.roadClass),
  };
  // Without its casing, a pale fill would be invisible on light land.
  const uncasedLine = {...fill, color: dark ? fill.color : casingColor};
  if (road.roadClass === 'path') {
    return [{...uncasedLine, dashPatternDp: PATH_DASH_PATTERN_DP}];
  }
  if (road.isTunnel) {
    return [
      {
        ...uncasedLine,
        dashPatternDp: TUNNEL_DASH_PATTERN_DP,
        zIndex: Z_INDEX.roadCasing,
      },
    ];
  }
  const casing = {
    ...fill,
    id: `casing/${road.id}`,
    color: casingColor,
    widthDp: fill.widthDp + 2 * CASING_WIDTH_DP,
    zIndex: Z_INDEX.roadCasing,
  };
  return hasCasings && zoom >= style.minCasingZoom
    ? [casing, fill]
    : [uncasedLine];
}

export function buildCircleOverlay(
  {id, center, radiusM, tone}: MapCircle,
  theme: AppTheme,
): CircleOverlay {
  const color = getToneColor(theme, tone);
  return {
    id,
    center,
    radiusM,
    fillColor: color + AREA_ALPHA,
    strokeColor: color,
    strokeWidthDp: 2,
    zIndex: Z_INDEX.circle,
  };
}

export function buildAccuracyOverlay(
  {lat, lon, accuracyM}: OwnPosition,
  {colors}: AppTheme,
): CircleOverlay {
  const color = colors.action + ACCURACY_ALPHA;
  return {
    id: 'accuracy',
    center: {lat, lon},
    radiusM: accuracyM,
    fillColor: color,
    strokeColor: color,
    strokeWidthDp: 1,
    zIndex: Z_INDEX.circle,
  };
}

import type {ReactElement, Ref} from 'react';
import type {
  MapPadding,
  MapRegion,
  MapSize,
  MapTarget,
} from '../models/mapCamera';
import type {Coordinate} from '../models/position';

export interface TileOverlay {
  /** Contains `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  /** Absolute path of the directory that holds the tiles as `{z}/{x}/{y}`. */
  cachePath: string;
  /** An older cached tile is shown, and fetched again in the background. */
  cacheMaxAgeS: number;
  /** Reads only the cache, and enlarges a lower zoom for a missing tile. */
  isOffline: boolean;
  /** No tile of a lower zoom is shown or enlarged. */
  minZoom: number;
}

export interface PolylineOverlay {
  id: string;
  coordinates: readonly Coordinate[];
  color: string;
  widthDp: number;
  /** The lengths of a dash and of a gap. */
  dashPatternDp?: readonly number[];
  /** From 2; the background and the tiles are below. */
  zIndex: number;
}

export interface CircleOverlay {
  id: string;
  center: Coordinate;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
  strokeWidthDp: number;
  zIndex: number;
}

export interface MarkerOverlay {
  id: string;
  coordinate: Coordinate;
  /** A marker without it is part of the base map, and hidden from screen readers. */
  accessibilityLabel?: string;
  content: ReactElement;
  /** Changes when `content` looks different: Android draws it to a bitmap. */
  contentKey: string;
  size: MapSize;
  /** The point of `content` that lies on `coordinate`. */
  anchor: 'center' | 'bottom';
  /** Clockwise. */
  rotationDeg?: number;
  zIndex: number;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (coordinate: Coordinate) => void;
}

export interface MapViewHandle {
  moveTo(target: MapTarget): void;
}

/** A north-up map that fills its parent and has no content of its own. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  accessibilityLabel: string;
  initialTarget: MapTarget;
  size: MapSize;
  padding: MapPadding;
  isDark: boolean;
  isInteractive: boolean;
  /** False while another screen or tab covers the map. */
  isVisible: boolean;
  /** Shown where no tile is available. */
  backgroundColor: string;
  tiles: TileOverlay;
  polylines: readonly PolylineOverlay[];
  circles: readonly CircleOverlay[];
  markers: readonly MarkerOverlay[];
  onPress?: (coordinate: Coordinate) => void;
  onLongPress?: (coordinate: Coordinate) => void;
  /** The user drags the map; `moveTo` does not call it. */
  onUserPan?: () => void;
  /** Called for the first region and after each movement ends. */
  onRegionChange(region: MapRegion): void;
}

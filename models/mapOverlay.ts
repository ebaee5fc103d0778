import type {Coordinate} from './position';

export type MapTone =
  'brand' | 'info' | 'success' | 'warning' | 'error' | 'neutral';

interface BaseMarker {
  id: string;
  coordinate: Coordinate;
  /** The accessibility label. */
  label: string;
  tone?: MapTone;
}

interface IconMarker extends BaseMarker {
  /** A Material Design icon name. */
  icon: string;
  isSelected?: boolean;
}

interface ClusterMarker extends BaseMarker {
  count: number;
}

export type MapMarker = IconMarker | ClusterMarker;

export interface MapLine {
  id: string;
  coordinates: readonly Coordinate[];
  tone?: MapTone;
  isDashed?: boolean;
}

export interface MapCircle {
  id: string;
  center: Coordinate;
  radiusM: number;
  tone?: MapTone;
}

export interface OwnPosition extends Coordinate {
  accuracyM: number;
  headingDeg: number | null;
}

import * as L from 'leaflet';
import type {MapTone} from '../../../../models/mapOverlay';
import {decodePath} from '../../../../models/path';
import type {Coordinate} from '../../../../models/position';

export type Bounds = [west: number, south: number, east: number, north: number];

/** portal/map/features.py documents the fields. */
interface BaseFeature {
  id: string;
  label: string;
  tone: MapTone;
  detail?: string;
  href?: string;
  isBackground?: boolean;
}

export interface MarkerFeature extends BaseFeature, Coordinate {
  type: 'marker';
  icon: string;
  caption?: string;
  observedAt?: string | null;
  /** Set in the browser, to separate markers that share a position. */
  offsetPx?: [x: number, y: number];
}

export interface ClusterFeature extends BaseFeature, Coordinate {
  type: 'cluster';
  count: number;
  bounds: Bounds;
}

export interface LineFeature extends BaseFeature {
  type: 'line';
  path: string;
  isDashed?: boolean;
}

export interface CircleFeature extends BaseFeature, Coordinate {
  type: 'circle';
  radiusM: number;
}

export type Feature =
  MarkerFeature | ClusterFeature | LineFeature | CircleFeature;

export function toLatLng({lat, lon}: Coordinate): L.LatLng {
  return L.latLng(lat, lon);
}

export function toCoordinate(position: L.LatLng): Coordinate {
  const {lat, lng} = position.wrap();
  return {lat, lon: lng};
}

export function toLatLngBounds([
  west,
  south,
  east,
  north,
]: Bounds): L.LatLngBounds {
  return L.latLngBounds([south, west], [north, east]);
}

export function getFeatureBounds(feature: Feature): L.LatLngBounds {
  switch (feature.type) {
    case 'marker':
      return toLatLng(feature).toBounds(0);
    case 'cluster':
      return toLatLngBounds(feature.bounds);
    case 'line':
      return L.latLngBounds(decodePath(feature.path).map(toLatLng));
    case 'circle':
      return toLatLng(feature).toBounds(2 * feature.radiusM);
  }
}

import {
  getBounds,
  getBoundsAround,
  getBoundsCorners,
  getLongitudeScale,
} from './geometry';
import type {BoundingBox, Coordinate} from './position';

/** At zoom `z` the Web Mercator world is `256 * 2 ** z` dp wide. */
export interface MapCamera {
  center: Coordinate;
  zoom: number;
}

export interface MapRegion extends MapCamera {
  bounds: BoundingBox;
}

/** A point to centre, or coordinates to fit. No `zoom` keeps the current one. */
export type MapTarget =
  | {center: Coordinate; zoom?: number}
  | {coordinates: readonly Coordinate[]; extraPadding?: MapPadding};

export interface MapSize {
  width: number;
  height: number;
}

/** The edges of a map, in dp, that cards or sheets cover. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewport {
  size: MapSize;
  padding: MapPadding;
}

/** Web Mercator, from 0 at the north-west corner of the world to 1. */
export interface WorldPoint {
  x: number;
  y: number;
}

export const MIN_ZOOM = 4;
export const STREET_ZOOM = 16;
export const MAX_ZOOM = 19;
export const TILE_SIZE_DP = 256;
export const NORWAY_CAMERA: MapCamera = {center: {lat: 65, lon: 15}, zoom: 4};

/** Keeps a marker on a fitted coordinate inside the map. */
const FIT_MARGIN_DP = 32;
const MIN_FIT_SIZE_DP = 48;
const EQUATOR_LENGTH_M = 40_075_016.686;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function projectCoordinate({lat, lon}: Coordinate): WorldPoint {
  const mercatorY = Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
  return {x: lon / 360 + 0.5, y: 0.5 - mercatorY / (2 * Math.PI)};
}

export function unprojectPoint({x, y}: WorldPoint): Coordinate {
  const mercatorY = (0.5 - y) * 2 * Math.PI;
  return {
    lat: Math.atan(Math.sinh(mercatorY)) / RADIANS_PER_DEGREE,
    lon: (x - 0.5) * 360,
  };
}

export const getWorldSizeDp = (zoom: number): number =>
  TILE_SIZE_DP * 2 ** zoom;

export function getWorldDistance(from: WorldPoint, to: WorldPoint): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getMetresPerDp({center, zoom}: MapCamera): number {
  const parallelLengthM = EQUATOR_LENGTH_M * getLongitudeScale(center.lat);
  return parallelLengthM / getWorldSizeDp(zoom);
}

function offsetCenter(
  {center, zoom}: MapCamera,
  rightDp: number,
  downDp: number,
): Coordinate {
  const {x, y} = projectCoordinate(center);
  const worldSizeDp = getWorldSizeDp(zoom);
  return unprojectPoint({
    x: x + rightDp / worldSizeDp,
    y: y + downDp / worldSizeDp,
  });
}

export function getRegion(camera: MapCamera, size: MapSize): MapRegion {
  const northWest = offsetCenter(camera, -size.width / 2, -size.height / 2);
  const southEast = offsetCenter(camera, size.width / 2, size.height / 2);
  return {
    ...camera,
    bounds: {
      minLat: southEast.lat,
      minLon: northWest.lon,
      maxLat: northWest.lat,
      maxLon: southEast.lon,
    },
  };
}

export function getCircleTarget(
  center: Coordinate,
  radiusM: number,
): MapTarget {
  return {coordinates: getBoundsCorners(getBoundsAround(center, radiusM))};
}

/** Equal for targets that give the same camera; null for an empty target. */
export function getTargetKey(target: MapTarget | undefined): string | null {
  if (target && 'center' in target) {
    return [target.center.lat, target.center.lon, target.zoom].join();
  }
  return target?.coordinates.length
    ? Object.values(getBounds(target.coordinates)).join()
    : null;
}

function fitCoordinates(
  coordinates: readonly Coordinate[],
  {size, padding}: MapViewport,
): MapCamera {
  if (coordinates.length === 0) {
    return NORWAY_CAMERA;
  }
  const bounds = getBounds(coordinates);
  const start = projectCoordinate({lat: bounds.maxLat, lon: bounds.minLon});
  const end = projectCoordinate({lat: bounds.minLat, lon: bounds.maxLon});
  const getZoom = (visibleDp: number, worldSpan: number): number => {
    const fitDp = Math.max(visibleDp - 2 * FIT_MARGIN_DP, MIN_FIT_SIZE_DP);
    return Math.log2(fitDp / (worldSpan * TILE_SIZE_DP));
  };
  const zoom = Math.min(
    getZoom(size.width - padding.left - padding.right, end.x - start.x),
    getZoom(size.height - padding.top - padding.bottom, end.y - start.y),
    STREET_ZOOM,
  );
  return {
    center: unprojectPoint({
      x: (start.x + end.x) / 2,
      y: (start.y + end.y) / 2,
    }),
    zoom: Math.max(zoom, MIN_ZOOM),
  };
}

function addPadding(first: MapPadding, second: MapPadding): MapPadding {
  return {
    top: first.top + second.top,
    right: first.right + second.right,
    bottom: first.bottom + second.bottom,
    left: first.left + second.left,
  };
}

/** The camera that shows `target` in the middle of the uncovered area. */
export function resolveCamera(
  target: MapTarget,
  viewport: MapViewport,
  currentZoom = STREET_ZOOM,
): MapCamera {
  const padding =
    'coordinates' in target && target.extraPadding
      ? addPadding(viewport.padding, target.extraPadding)
      : viewport.padding;
  const camera =
    'coordinates' in target
      ? fitCoordinates(target.coordinates, {...viewport, padding})
      : {center: target.center, zoom: target.zoom ?? currentZoom};
  const {top, right, bottom, left} = padding;
  return {
    center: offsetCenter(camera, (right - left) / 2, (bottom - top) / 2),
    zoom: camera.zoom,
  };
}

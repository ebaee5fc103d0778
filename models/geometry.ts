import {bearing} from '@turf/bearing';
import {destination} from '@turf/destination';
import {distance} from '@turf/distance';
import {bearingToAzimuth, degreesToRadians, earthRadius} from '@turf/helpers';
import type {BoundingBox, Coordinate} from './position';

export const METRES_PER_DEGREE = degreesToRadians(1) * earthRadius;

/** Converts to GeoJSON order, which turf uses. */
export function toLonLat({lat, lon}: Coordinate): [number, number] {
  return [lon, lat];
}

export function fromLonLat([lon, lat]: number[]): Coordinate {
  return {lat, lon};
}

/** Haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return distance(toLonLat(from), toLonLat(to), {units: 'metres'});
}

/** Clockwise from true north, in the range 0 to 360. */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  return bearingToAzimuth(bearing(toLonLat(from), toLonLat(to)));
}

export function offsetCoordinate(
  origin: Coordinate,
  distanceM: number,
  bearingDeg: number,
): Coordinate {
  const {geometry} = destination(toLonLat(origin), distanceM, bearingDeg, {
    units: 'metres',
  });
  return fromLonLat(geometry.coordinates);
}

/** The length of a degree of longitude relative to a degree of latitude. */
export function getLongitudeScale(lat: number): number {
  return Math.cos(degreesToRadians(lat));
}

/** The smallest box that contains the circle of `radiusM` around `center`. */
export function getBoundsAround(
  center: Coordinate,
  radiusM: number,
): BoundingBox {
  const latDelta = radiusM / METRES_PER_DEGREE;
  const lonDelta = latDelta / getLongitudeScale(center.lat);
  return {
    minLat: center.lat - latDelta,
    minLon: center.lon - lonDelta,
    maxLat: center.lat + latDelta,
    maxLon: center.lon + lonDelta,
  };
}

/** `coordinates` must not be empty. */
export function getBounds(coordinates: readonly Coordinate[]): BoundingBox {
  const bounds = {minLat: 90, minLon: 180, maxLat: -90, maxLon: -180};
  for (const {lat, lon} of coordinates) {
    bounds.minLat = Math.min(bounds.minLat, lat);
    bounds.minLon = Math.min(bounds.minLon, lon);
    bounds.maxLat = Math.max(bounds.maxLat, lat);
    bounds.maxLon = Math.max(bounds.maxLon, lon);
  }
  return bounds;
}

export function getBoundsCenter(bounds: BoundingBox): Coordinate {
  return {
    lat: (bounds.minLat + bounds.maxLat) / 2,
    lon: (bounds.minLon + bounds.maxLon) / 2,
  };
}

export function isInBounds(
  {lat, lon}: Coordinate,
  bounds: BoundingBox,
): boolean {
  return (
    lat >= bounds.minLat &&
    lat <= bounds.maxLat &&
    lon >= bounds.minLon &&
    lon <= bounds.maxLon
  );
}

export function doBoundsIntersect(
  first: BoundingBox,
  second: BoundingBox,
): boolean {
  return (
    first.minLat <= second.maxLat &&
    first.maxLat >= second.minLat &&
    first.minLon <= second.maxLon &&
    first.maxLon >= second.minLon
  );
}

/** Latitude and longitude to 5 decimals, about 1 m. */
export function formatCoordinate({lat, lon}: Coordinate): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}

/** Nearest first. Without `origin`, the order is unchanged. */
export function sortByDistance<Item>(
  items: readonly Item[],
  origin: Coordinate | null,
  getCoordinate: (item: Item) => Coordinate,
): Item[] {
  return items
    .map(item => ({
      item,
      distanceM: origin ? getDistanceM(origin, getCoordinate(item)) : 0,
    }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({item}) => item);
}

/** The south-west and north-east corners. */
export function getBoundsCorners(bounds: BoundingBox): Coordinate[] {
  return [
    {lat: bounds.minLat, lon: bounds.minLon},
    {lat: bounds.maxLat, lon: bounds.maxLon},
  ];
}

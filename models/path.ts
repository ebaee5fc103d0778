import polyline from '@mapbox/polyline';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {nearestPointOnLine} from '@turf/nearest-point-on-line';
import {
  METRES_PER_DEGREE,
  fromLonLat,
  getDistanceM,
  getLongitudeScale,
  toLonLat,
} from './geometry';
import type {Coordinate} from './position';

/** A line through at least two coordinates. */
export type Path = Coordinate[];

export interface NearestEdge {
  /** The edge runs from `path[edgeIndex]` to `path[edgeIndex + 1]`. */
  edgeIndex: number;
  distanceM: number;
  /** From the target to the nearest point of the edge. */
  displacement: {eastM: number; northM: number};
}

interface PathProjection extends Omit<NearestEdge, 'displacement'> {
  coordinate: Coordinate;
  /** Distance along the path from its first vertex to `coordinate`. */
  offsetM: number;
}

const POLYLINE_PRECISION = 6;

export function decodePath(encodedPath: string): Path {
  return polyline
    .decode(encodedPath, POLYLINE_PRECISION)
    .map(pair => ({lat: pair[0], lon: pair[1]}));
}

export function encodePath(path: Path): string {
  return polyline.encode(
    path.map(({lat, lon}) => [lat, lon]),
    POLYLINE_PRECISION,
  );
}

export function getPathLengthM(path: Path): number {
  let lengthM = 0;
  for (let index = 1; index < path.length; index++) {
    lengthM += getDistanceM(path[index - 1], path[index]);
  }
  return lengthM;
}

/**
 * Searches in a plane centred on `target`, which is far faster than spherical
 * geometry and differs from it by under 1 cm within 100 m.
 */
export function findNearestEdge(path: Path, target: Coordinate): NearestEdge {
  const longitudeScale = getLongitudeScale(target.lat);
  let nearest = {edgeIndex: 0, x: Infinity, y: Infinity};
  for (let index = 0; index < path.length - 1; index++) {
    const start = path[index];
    const end = path[index + 1];
    const startX = (start.lon - target.lon) * longitudeScale;
    const startY = start.lat - target.lat;
    const deltaX = (end.lon - start.lon) * longitudeScale;
    const deltaY = end.lat - start.lat;
    const squaredLength = deltaX * deltaX + deltaY * deltaY;
    const ratio = -(startX * deltaX + startY * deltaY) / (squaredLength || 1);
    const fraction = Math.min(Math.max(ratio, 0), 1);
    const x = startX + fraction * deltaX;
    const y = startY + fraction * deltaY;
    if (x * x + y * y < nearest.x * nearest.x + nearest.y * nearest.y) {
      nearest = {edgeIndex: index, x, y};
    }
  }
  const eastM = nearest.x * METRES_PER_DEGREE;
  const northM = nearest.y * METRES_PER_DEGREE;
  return {
    edgeIndex: nearest.edgeIndex,
    distanceM: Math.hypot(eastM, northM),
    displacement: {eastM, northM},
  };
}

export function projectOntoPath(
  path: Path,
  target: Coordinate,
): PathProjection {
  const {edgeIndex} = findNearestEdge(path, target);
  const edge = path.slice(edgeIndex, edgeIndex + 2);
  const {geometry, properties} = nearestPointOnLine(
    {type: 'LineString', coordinates: edge.map(toLonLat)},
    toLonLat(target),
    {units: 'metres'},
  );
  const edgeOffsetM = getPathLengthM(path.slice(0, edgeIndex + 1));
  return {
    edgeIndex,
    distanceM: properties.pointDistance,
    coordinate: fromLonLat(geometry.coordinates),
    offsetM: edgeOffsetM + properties.totalDistance,
  };
}

/** The coordinate at `fraction` (0 to 1) of the length of `path`. */
export function interpolatePath(path: Path, fraction: number): Coordinate {
  let remainingM = fraction * getPathLengthM(path);
  for (let index = 1; index < path.length; index++) {
    const start = path[index - 1];
    const end = path[index];
    const edgeLengthM = getDistanceM(start, end);
    if (remainingM < edgeLengthM) {
      const ratio = remainingM / edgeLengthM;
      return {
        lat: start.lat + ratio * (end.lat - start.lat),
        lon: start.lon + ratio * (end.lon - start.lon),
      };
    }
    remainingM -= edgeLengthM;
  }
  return path[path.length - 1];
}

/** The part of `path` between two fractions (0 to 1) of its length. */
export function slicePath(
  path: Path,
  startFraction: number,
  endFraction: number,
): Path {
  if (startFraction === 0 && endFraction === 1) {
    return path;
  }
  const lengthM = getPathLengthM(path);
  let offsetM = 0;
  const innerVertices = path.slice(1).filter((vertex, index) => {
    offsetM += getDistanceM(path[index], vertex);
    return offsetM > startFraction * lengthM && offsetM < endFraction * lengthM;
  });
  return [
    interpolatePath(path, startFraction),
    ...innerVertices,
    interpolatePath(path, endFraction),
  ];
}

/** `ring` must end at its first coordinate. */
export function isInsideRing(ring: Path, coordinate: Coordinate): boolean {
  return booleanPointInPolygon(toLonLat(coordinate), {
    type: 'Polygon',
    coordinates: [ring.map(toLonLat)],
  });
}

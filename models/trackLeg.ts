import {simplify} from '@turf/simplify';
import {
  fromLonLat,
  getDistanceM,
  METRES_PER_DEGREE,
  toLonLat,
} from './geometry';
import type {MapLine} from './mapOverlay';
import {decodePath, encodePath, getPathLengthM, type Path} from './path';
import type {Coordinate} from './position';
import {isGap, type TrackPoint} from './track';

const MAX_LEG_POINT_COUNT = 120;
const ROUND_TRIP_RADIUS_M = 100;
const TOLERANCE_M = 3;

/** A run of consecutive points, simplified for display, or the two points around a gap. */
export interface TrackLeg {
  firstSeq: number;
  isGap: boolean;
  startedAt: number;
  endedAt: number;
  distanceM: number;
  /** An encoded polyline. */
  path: string;
}

/** A track's line. Consecutive parts share their end points. */
export interface TrackShape {
  legs: TrackLeg[];
  /** The points from the end of the last leg onwards. */
  openPoints: TrackPoint[];
}

function simplifyPath(path: Path): Path {
  const line = {type: 'LineString' as const, coordinates: path.map(toLonLat)};
  const tolerance = TOLERANCE_M / METRES_PER_DEGREE;
  return simplify(line, {tolerance, mutate: true}).coordinates.map(fromLonLat);
}

/** Turns the open points into a leg, if there are at least two. */
export function closeLeg(shape: TrackShape): TrackShape {
  const points = shape.openPoints;
  if (points.length < 2) {
    return shape;
  }
  const lastPoint = points[points.length - 1];
  const leg = {
    firstSeq: points[0].seq,
    isGap: isGap(points[0], points[1]),
    startedAt: points[0].recordedAt,
    endedAt: lastPoint.recordedAt,
    distanceM: getPathLengthM(points),
    path: encodePath(simplifyPath(points)),
  };
  return {legs: [...shape.legs, leg], openPoints: [lastPoint]};
}

export function addToShape(shape: TrackShape, point: TrackPoint): TrackShape {
  const previous = shape.openPoints.at(-1);
  const endsGap = !!previous && isGap(previous, point);
  const {legs, openPoints} = endsGap ? closeLeg(shape) : shape;
  const extended = {legs, openPoints: [...openPoints, point]};
  const isFull = extended.openPoints.length >= MAX_LEG_POINT_COUNT;
  return endsGap || isFull ? closeLeg(extended) : extended;
}

/** One solid line per run between gaps, and one dashed line per gap. */
export function buildLegLines(legs: readonly TrackLeg[]): MapLine[] {
  const lines: (MapLine & {coordinates: Path})[] = [];
  for (const leg of legs) {
    const id = `track-${leg.firstSeq}`;
    const coordinates = decodePath(leg.path);
    const lastLine = lines.at(-1);
    if (leg.isGap) {
      // Drawn from opposite ends, two passes of a tunnel would fill each other's dashes.
      coordinates.sort((first, second) => first.lat - second.lat);
      lines.push({id, coordinates, isDashed: true});
    } else if (lastLine && !lastLine.isDashed) {
      lastLine.coordinates.push(...coordinates.slice(1));
    } else {
      lines.push({id, coordinates, isDashed: false});
    }
  }
  return lines;
}

/** `legs` must not be empty. */
export function getTrackEnds(legs: readonly TrackLeg[]): {
  start: Coordinate;
  end: Coordinate;
} {
  const lastPath = decodePath(legs[legs.length - 1].path);
  return {
    start: decodePath(legs[0].path)[0],
    end: lastPath[lastPath.length - 1],
  };
}

/** True if the track leaves the surroundings of its start and ends in them. */
export function isRoundTrip(coordinates: readonly Coordinate[]): boolean {
  const isNearStart = (coordinate: Coordinate): boolean =>
    getDistanceM(coordinates[0], coordinate) <= ROUND_TRIP_RADIUS_M;
  return (
    !coordinates.every(isNearStart) &&
    isNearStart(coordinates[coordinates.length - 1])
  );
}

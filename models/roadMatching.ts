import {
  findNearestEdge,
  getPathLengthM,
  projectOntoPath,
  type NearestEdge,
} from './path';
import type {Coordinate} from './position';
import type {RoadReference} from './roadReference';
import {
  buildRoadReference,
  getMetreAtFraction,
  type RoadSegment,
} from './roadSegment';

export const MAX_MATCH_DISTANCE_M = 30;

export type RoadMatch =
  | {
      status: 'matched';
      reference: RoadReference;
      /** The projection onto the centre line. */
      coordinate: Coordinate;
    }
  | {
      status: 'offNetwork';
      /** Null when no road is within the widest search radius. */
      distanceM: number | null;
    }
  | {status: 'noData'};

export interface Candidate extends NearestEdge {
  segment: RoadSegment;
}

/** The segments within `radiusM` of `coordinate`, nearest first. */
export function findCandidates(
  segments: RoadSegment[],
  coordinate: Coordinate,
  radiusM: number,
): Candidate[] {
  return segments
    .map(segment => ({segment, ...findNearestEdge(segment.path, coordinate)}))
    .filter(({distanceM}) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
}

export function matchSegment(
  segment: RoadSegment,
  position: Coordinate,
): RoadMatch {
  const {coordinate, distanceM, offsetM} = projectOntoPath(
    segment.path,
    position,
  );
  const fraction = offsetM / (getPathLengthM(segment.path) || 1);
  const metre = getMetreAtFraction(segment, fraction);
  return {
    status: 'matched',
    reference: buildRoadReference(segment, metre, distanceM),
    coordinate,
  };
}

/** Matches the strictly nearest segment, ignoring those beyond `radiusM`. */
export function matchNearest(
  segments: RoadSegment[],
  coordinate: Coordinate,
  radiusM = Infinity,
): RoadMatch {
  const [nearest] = findCandidates(segments, coordinate, radiusM);
  if (nearest && nearest.distanceM <= MAX_MATCH_DISTANCE_M) {
    return matchSegment(nearest.segment, coordinate);
  }
  return {status: 'offNetwork', distanceM: nearest?.distanceM ?? null};
}

export function getMatchedReference(match: RoadMatch): RoadReference | null {
  return match.status === 'matched' ? match.reference : null;
}

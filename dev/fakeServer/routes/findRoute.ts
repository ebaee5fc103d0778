import {
  encodePath,
  getPathLengthM,
  projectOntoPath,
} from '../../../models/path';
import type {Coordinate} from '../../../models/position';
import {findCandidates} from '../../../models/roadMatching';
import {isSameRoad} from '../../../models/roadReference';
import type {RoadSegment} from '../../../models/roadSegment';
import type {Schemas} from '../../../services/api/types';
import {HttpError} from '../HttpError';

const MAX_SNAP_DISTANCE_M = 2000;
const SPEED_MPS = 20;

/** The fixture's roads are straight, and a route never changes road. */
export function findRoute(
  segments: RoadSegment[],
  origin: Coordinate,
  destination: Coordinate,
): Schemas['Route'] {
  const drivable = segments.filter(({trafficGroup}) => trafficGroup === 'K');
  const [start] = findCandidates(drivable, origin, MAX_SNAP_DISTANCE_M);
  const [end] = findCandidates(drivable, destination, MAX_SNAP_DISTANCE_M);
  if (!start || !end) {
    throw new HttpError(
      404,
      start ? 'destination_off_network' : 'origin_off_network',
    );
  }
  if (!isSameRoad(start.segment, end.segment)) {
    throw new HttpError(404, 'no_route');
  }
  const path = [
    projectOntoPath(start.segment.path, origin).coordinate,
    projectOntoPath(end.segment.path, destination).coordinate,
  ];
  const distanceM = Math.round(getPathLengthM(path));
  return {
    distanceM,
    durationS: Math.round(distanceM / SPEED_MPS),
    hasFerry: false,
    geometry: encodePath(path),
  };
}

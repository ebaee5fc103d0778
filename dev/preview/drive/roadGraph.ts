import {
  getBearingDeg,
  getBoundsAround,
  getDistanceM,
} from '../../../models/geometry';
import {findNearestEdge, type Path} from '../../../models/path';
import type {BoundingBox, Coordinate} from '../../../models/position';
import type {RoadSegment} from '../../../models/roadSegment';

const NORWAY_BOUNDS = {minLat: 57, minLon: 4, maxLat: 72, maxLon: 32};
const SAMPLE_SEGMENT_COUNT = 20_000;
const NEARBY_SEGMENT_COUNT = 100;
const SNAP_RADIUS_M = 30;
// The phone stores no connector links, so consecutive segments may not touch.
const JUNCTION_RADIUS_M = 15;
const MAX_TURN_DEG = 135;
const CATEGORY_ORDER = 'ERFKPS';

export type FindSegments = (
  bounds: BoundingBox,
  options: {limit: number},
) => Promise<RoadSegment[]>;

/** A segment, with its path in the direction of travel. */
export interface Leg {
  segment: RoadSegment;
  path: Path;
}

function findMinimum<Item>(
  items: Item[],
  getCost: (item: Item) => number,
): Item | undefined {
  return items
    .map(item => ({item, cost: getCost(item)}))
    .filter(({cost}) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost)[0]?.item;
}

function getRoadRank(segment: RoadSegment): number {
  return segment.trafficGroup === 'K' && segment.part?.type !== 'SD'
    ? CATEGORY_ORDER.indexOf(segment.roadCategory)
    : Infinity;
}

/** A point on a main road, where the stored network is densest. */
export async function findStartPosition(
  findSegments: FindSegments,
): Promise<Coordinate | undefined> {
  const limit = SAMPLE_SEGMENT_COUNT;
  const segments = await findSegments(NORWAY_BOUNDS, {limit});
  const cells = new Map<string, Coordinate[]>();
  for (const {path} of segments) {
    const key = `${Math.round(path[0].lat * 100)},${Math.round(path[0].lon * 40)}`;
    cells.set(key, [...(cells.get(key) ?? []), path[0]]);
  }
  const [center] = findMinimum([...cells.values()], cell => -cell.length) ?? [];
  return findMinimum(
    segments.filter(segment => !segment.isTunnel && !segment.part),
    segment =>
      getRoadRank(segment) * 500 + getDistanceM(segment.path[0], center),
  )?.path[0];
}

export async function findNearestLeg(
  findSegments: FindSegments,
  coordinate: Coordinate,
): Promise<Leg | undefined> {
  const legs = await findLegsNear(findSegments, coordinate, SNAP_RADIUS_M);
  return findMinimum(legs, ({segment}) => {
    const {distanceM} = findNearestEdge(segment.path, coordinate);
    return distanceM + Math.min(getRoadRank(segment), 10) / 10;
  });
}

/** Low for a main road, a small turn and the way out of a roundabout. */
function getTransitionCost(from: Leg, {segment, path}: Leg): number {
  const [previous, end] = from.path.slice(-2);
  const gapM = getDistanceM(end, path[0]);
  const angleDeg =
    getBearingDeg(path[0], path[1]) - getBearingDeg(previous, end);
  const turnDeg = Math.abs(((angleDeg + 540) % 360) - 180);
  const isAhead = gapM < getDistanceM(end, path[path.length - 1]);
  if (!isAhead || gapM > JUNCTION_RADIUS_M || turnDeg > MAX_TURN_DEG) {
    return Infinity;
  }
  const junctionCost = segment.part ? 120 : 0;
  return getRoadRank(segment) * 200 + junctionCost + turnDeg + gapM * 10;
}

/** Avoids `recentSegmentIds`, to get out of loops, and turns back at a dead end. */
export async function findNextLeg(
  findSegments: FindSegments,
  leg: Leg,
  recentSegmentIds: string[],
): Promise<Leg> {
  const reversedPath = [...leg.path].reverse();
  const candidates = await findLegsNear(
    findSegments,
    reversedPath[0],
    JUNCTION_RADIUS_M,
  );
  const nextLeg = findMinimum(
    candidates,
    candidate =>
      getTransitionCost(leg, candidate) +
      recentSegmentIds.filter(id => id === candidate.segment.id).length * 1500,
  );
  return nextLeg ?? {segment: leg.segment, path: reversedPath};
}

async function findLegsNear(
  findSegments: FindSegments,
  coordinate: Coordinate,
  radiusM: number,
): Promise<Leg[]> {
  const bounds = getBoundsAround(coordinate, radiusM);
  const segments = await findSegments(bounds, {limit: NEARBY_SEGMENT_COUNT});
  return segments.flatMap(segment => [
    {segment, path: segment.path},
    {segment, path: [...segment.path].reverse()},
  ]);
}

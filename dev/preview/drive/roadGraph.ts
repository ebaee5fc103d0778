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

/** Prefers main roads and small turns, and turns back at a dead end. */
export async function findNextLeg(
  findSegments: FindSegments,
  {segment, path}: Leg,
): Promise<Leg> {
  const [previous, end] = path.slice(-2);
  const headingDeg = getBearingDeg(previous, end);
  const legs = await findLegsNear(findSegments, end, JUNCTION_RADIUS_M);
  const nextLeg = findMinimum(legs, leg => {
    const gapM = getDistanceM(end, leg.path[0]);
    const bearingDeg = getBearingDeg(leg.path[0], leg.path[1]);
    const turnDeg = Math.abs(((bearingDeg - headingDeg + 540) % 360) - 180);
    const isAhead = gapM < getDistanceM(end, leg.path[leg.path.length - 1]);
    return isAhead && gapM <= JUNCTION_RADIUS_M && turnDeg <= MAX_TURN_DEG
      ? getRoadRank(leg.segment) * 100 + turnDeg + gapM * 10
      : Infinity;
  });
  return nextLeg ?? {segment, path: [...path].reverse()};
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

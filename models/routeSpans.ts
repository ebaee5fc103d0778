/** Projects a track onto a route. server/route_coverage/calculation has the same rules and explains the limits. */
import {groupItems} from '../utils/collections';
import {SECOND_MS} from '../utils/time';
import {type DrivenRange, getRangeLengthM} from './drivenRange';
import {
  type Interval,
  sortEnds,
  subtractIntervals,
  sumLengths,
} from './intervals';
import {
  getRangeInterval,
  getRoutePosition,
  type RouteLayout,
  type RouteRange,
} from './maintenanceRoute';
import {KMH_PER_MPS} from './track';

const MIN_VISIT_M = 30;
const END_MARGIN_M = 10;
const RANGE_END_TOLERANCE_M = 25;
const MAX_LINK_M = 75;
const MAX_LINK_S = 180;
const MIN_TUNNEL_SPEED_MPS = 10 / KMH_PER_MPS;
const MAX_TUNNEL_SPEED_MPS = 130 / KMH_PER_MPS;
const MAX_OPEN_AIR_M = 300;
const MIN_TUNNEL_SHARE = 0.5;
const MIN_POINT_SPACING_M = 10;

/** Travel between two route positions. */
export interface Span {
  entryM: number;
  exitM: number;
}

interface DrivenSpan extends Span {
  entryTime: number;
  exitTime: number;
  source: DrivenRange;
  isJunction: boolean;
}

export function getSpanInterval({entryM, exitM}: Span): Interval {
  return sortEnds(entryM, exitM);
}

export function getSpanDirection({entryM, exitM}: Span): number {
  return Math.sign(exitM - entryM);
}

function dropCrossings(ranges: readonly DrivenRange[]): DrivenRange[] {
  const visits: DrivenRange[][] = [];
  for (const range of ranges) {
    const visit = visits.at(-1);
    if (range.isConnected && visit?.[0].stretchLabel === range.stretchLabel) {
      visit.push(range);
    } else {
      visits.push([range]);
    }
  }
  return visits.flatMap(visit => {
    if (visit[0].stretchLabel.includes(' KD')) {
      return visit;
    }
    const lengthM = visit.reduce(
      (sum, range) => sum + getRangeLengthM(range),
      0,
    );
    return lengthM >= MIN_VISIT_M ? visit.filter(getRangeLengthM) : [];
  });
}

function projectRange(
  routeRange: RouteRange,
  source: DrivenRange,
): DrivenSpan | null {
  const [startM, endM] = getRangeInterval(routeRange);
  const firstM = getRoutePosition(routeRange, source.fromMetre);
  const lastM = getRoutePosition(routeRange, source.toMetre);
  const [low, high] = sortEnds(firstM, lastM);
  if (high <= startM || low >= endM) {
    return null;
  }
  const ends = [
    low - startM <= RANGE_END_TOLERANCE_M ? startM : low - END_MARGIN_M,
    endM - high <= RANGE_END_TOLERANCE_M ? endM : high + END_MARGIN_M,
  ];
  const [entryM, exitM] = lastM >= firstM ? ends : ends.reverse();
  const {startedAt, endedAt} = source;
  const msPerMetre = (endedAt - startedAt) / (lastM - firstM || 1);
  return {
    entryM,
    exitM,
    entryTime: Math.max(startedAt + (entryM - firstM) * msPerMetre, startedAt),
    exitTime: Math.min(startedAt + (exitM - firstM) * msPerMetre, endedAt),
    source,
    isJunction: routeRange.isJunction,
  };
}

function getElapsedS(before: DrivenSpan, after: DrivenSpan): number {
  return (after.entryTime - before.exitTime) / SECOND_MS;
}

function isShortLink(
  before: DrivenSpan,
  after: DrivenSpan,
  junctions: Interval[],
): boolean {
  const roads = subtractIntervals(
    sortEnds(before.exitM, after.entryM),
    junctions,
  );
  return (
    Math.sign(after.entryM - before.exitM) === getSpanDirection(before) &&
    getElapsedS(before, after) <= MAX_LINK_S &&
    sumLengths(roads) <= MAX_LINK_M - 2 * END_MARGIN_M
  );
}

function isTunnelTransit(
  before: DrivenSpan,
  after: DrivenSpan,
  tunnels: Interval[],
): boolean {
  const gap = sortEnds(before.exitM, after.entryM);
  const lengthM = sumLengths([gap]);
  const speedMps = lengthM / getElapsedS(before, after);
  const openAir = subtractIntervals(gap, tunnels);
  const recordedM =
    (after.source.firstSeq - before.source.lastSeq - 1) * MIN_POINT_SPACING_M;
  return (
    speedMps >= MIN_TUNNEL_SPEED_MPS &&
    speedMps <= MAX_TUNNEL_SPEED_MPS &&
    Math.max(sumLengths(openAir), recordedM) <=
      lengthM * (1 - MIN_TUNNEL_SHARE) &&
    openAir.every(([start, end]) => end - start <= MAX_OPEN_AIR_M)
  );
}

export function projectTrack(
  {ranges, tunnels}: RouteLayout,
  drivenRanges: readonly DrivenRange[],
): Span[] {
  const rangesByLabel = groupItems(ranges, range => range.stretchLabel);
  const spans = dropCrossings(drivenRanges).flatMap(driven =>
    (rangesByLabel.get(driven.stretchLabel) ?? []).flatMap(
      range => projectRange(range, driven) ?? [],
    ),
  );
  const junctions = ranges
    .filter(range => range.isJunction)
    .map(getRangeInterval);
  const tunnelIntervals = tunnels.map(({startM, endM}): Interval => [
    startM,
    endM,
  ]);
  const roadSpans = spans
    .filter(span => !span.isJunction)
    .sort((first, second) => first.entryTime - second.entryTime);
  const links = roadSpans.slice(1).flatMap((after, index) => {
    const before = roadSpans[index];
    return isShortLink(before, after, junctions) ||
      isTunnelTransit(before, after, tunnelIntervals)
      ? [{entryM: before.exitM, exitM: after.entryM}]
      : [];
  });
  return [...spans, ...links];
}

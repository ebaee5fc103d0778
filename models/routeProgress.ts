import {type DrivenRange, getRangeLengthM} from './drivenRange';
import {type Interval, subtractIntervals} from './intervals';
import {
  getRangeInterval,
  getRouteLengthM,
  isTwoWay,
  type RouteLayout,
  type RouteRange,
  sliceRoute,
} from './maintenanceRoute';
import type {MapLine} from './mapOverlay';
import {type Path, slicePath} from './path';
import {
  getSpanDirection,
  getSpanInterval,
  projectTrack,
  type Span,
} from './routeSpans';

/** The two directions never end at quite the same metre. */
const MIN_ONE_DIRECTION_M = 25;

export interface MissedStretch extends RouteRange {
  /** The direction that is missing: 1 along the route, -1 against it, 0 if none was driven. */
  direction: number;
}

/** What one track has covered of a route. */
export interface RouteProgress {
  missed: MissedStretch[];
  /** The distance left to drive, in all required directions. */
  remainingM: number;
  /** Rounded down, so that 100 means that nothing is left. */
  coveredPercent: number;
}

function findMissedStretches(
  {ranges, directionRule}: RouteLayout,
  spans: Span[],
): MissedStretch[] {
  const wholeRoute: Interval = [0, getRouteLengthM(ranges)];
  const undrivenIntervals = subtractIntervals(
    wholeRoute,
    spans.map(getSpanInterval),
  );
  const missed = sliceRoute(ranges, undrivenIntervals).map(range => ({
    ...range,
    direction: 0,
  }));
  for (const direction of directionRule === 'each' ? [1, -1] : []) {
    const laneSpans = spans.filter(
      span => getSpanDirection(span) === direction,
    );
    const gaps = subtractIntervals(wholeRoute, [
      ...undrivenIntervals,
      ...laneSpans.map(getSpanInterval),
    ]).filter(([start, end]) => end - start > MIN_ONE_DIRECTION_M);
    missed.push(
      ...sliceRoute(ranges.filter(isTwoWay), gaps).map(range => ({
        ...range,
        direction,
      })),
    );
  }
  return missed.sort((first, second) => first.startM - second.startM);
}

export function calculateRouteProgress(
  route: RouteLayout,
  drivenRanges: readonly DrivenRange[],
): RouteProgress {
  const sumLaneMetres = (parts: (RouteRange & {direction?: number})[]) =>
    parts.reduce((sum, part) => {
      const hasTwoLanes =
        route.directionRule === 'each' && isTwoWay(part) && !part.direction;
      return sum + getRangeLengthM(part) * (hasTwoLanes ? 2 : 1);
    }, 0);
  const missed = findMissedStretches(route, projectTrack(route, drivenRanges));
  const requiredM = sumLaneMetres(route.ranges);
  const remainingM = sumLaneMetres(missed);
  const coveredPercent = Math.floor(
    (100 * (requiredM - remainingM)) / requiredM,
  );
  return {missed, remainingM, coveredPercent};
}

/**
 * `paths` are those of `ranges`. A stretch that lacks only one direction is
 * dashed, over the covered line.
 */
export function buildProgressLines(
  ranges: readonly RouteRange[],
  paths: readonly Path[],
  missed: readonly MissedStretch[],
): MapLine[] {
  const buildLines = (
    name: string,
    intervals: Interval[],
    style: Partial<MapLine>,
  ) =>
    ranges.flatMap((range, index) =>
      sliceRoute([range], intervals).map(part => {
        const [start, end] = getRangeInterval(part).map(
          positionM => (positionM - range.startM) / getRangeLengthM(range),
        );
        const id = `${name}-${part.startM}`;
        return {id, coordinates: slicePath(paths[index], start, end), ...style};
      }),
    );
  const undrivenIntervals = missed
    .filter(part => !part.direction)
    .map(getRangeInterval);
  const oneLaneLeft = missed
    .filter(part => part.direction)
    .map(getRangeInterval);
  return [
    ...buildLines(
      'covered',
      subtractIntervals([0, getRouteLengthM(ranges)], undrivenIntervals),
      {},
    ),
    ...buildLines('remaining', undrivenIntervals, {tone: 'error'}),
    ...buildLines('remaining-lane', oneLaneLeft, {
      tone: 'error',
      isDashed: true,
    }),
  ];
}

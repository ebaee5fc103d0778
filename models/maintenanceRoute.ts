/** A route lays its reference ranges end to end. A position is the distance from its start. */
import type {Interval} from './intervals';
import type {TrackActivity} from './track';

export interface RouteRange {
  stretchLabel: string;
  fromMetre: number;
  /** Lower than `fromMetre` where the route runs against the metres. */
  toMetre: number;
  /** The position of `fromMetre`. */
  startM: number;
  isOneWay: boolean;
  /** A roundabout or another short part of a junction. */
  isJunction: boolean;
}

export interface RouteSummary {
  id: string;
  projectId: string;
  name: string;
  activity: TrackActivity;
  lengthM: number;
}

export interface RouteLayout {
  directionRule: 'each' | 'either';
  /** `path` is an encoded polyline from `fromMetre` to `toMetre`. */
  ranges: (RouteRange & {path: string})[];
  tunnels: {startM: number; endM: number}[];
}

export type MaintenanceRoute = RouteSummary & RouteLayout;

export function getOrientation({fromMetre, toMetre}: RouteRange): number {
  return toMetre >= fromMetre ? 1 : -1;
}

export function getRoutePosition(range: RouteRange, metre: number): number {
  return range.startM + (metre - range.fromMetre) * getOrientation(range);
}

export function getRangeInterval(range: RouteRange): Interval {
  return [range.startM, getRoutePosition(range, range.toMetre)];
}

export function getRouteLengthM(ranges: readonly RouteRange[]): number {
  return getRangeInterval(ranges[ranges.length - 1])[1];
}

export function isTwoWay({isOneWay, isJunction}: RouteRange): boolean {
  return !isOneWay && !isJunction;
}

/** The parts of `ranges` that lie within the position `intervals`. */
export function sliceRoute(
  ranges: readonly RouteRange[],
  intervals: readonly Interval[],
): RouteRange[] {
  return ranges.flatMap(range => {
    const {stretchLabel, isOneWay, isJunction} = range;
    const [rangeStartM, rangeEndM] = getRangeInterval(range);
    const getMetre = (positionM: number) =>
      range.fromMetre + (positionM - rangeStartM) * getOrientation(range);
    return intervals
      .map(([start, end]) => [
        Math.max(start, rangeStartM),
        Math.min(end, rangeEndM),
      ])
      .filter(([startM, endM]) => startM < endM)
      .map(([startM, endM]) => ({
        stretchLabel,
        fromMetre: getMetre(startM),
        toMetre: getMetre(endM),
        startM,
        isOneWay,
        isJunction,
      }));
  });
}

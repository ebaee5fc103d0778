import {SECOND_MS} from '../utils/time';
import {getDistanceM} from './geometry';
import {findNearestEdge, projectOntoPath, type Path} from './path';
import type {Coordinate, Fix} from './position';

const ARRIVAL_RADIUS_M = 30;
const MAX_ROUTE_DEVIATION_M = 40;
const MIN_REQUEST_INTERVAL_MS = 10 * SECOND_MS;
/** From the same origin, the server would return the same response. */
const MIN_REROUTE_DISTANCE_M = 50;
const MIN_REFUSAL_RETRY_DISTANCE_M = 500;

const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export interface Destination extends Coordinate {
  label: string;
}

export interface RoutePlan {
  distanceM: number;
  durationS: number;
  hasFerry: boolean;
  /** An encoded `Path`. */
  geometry: string;
}

export type RouteFailure =
  'unreachable' | 'noRoute' | 'originOffNetwork' | 'destinationOffNetwork';

export interface RouteRequest {
  origin: Coordinate;
  requestedAt: number;
}

export interface ActiveRoute {
  destination: Destination;
  /** The latest plan. It is kept when a later request fails. */
  plan: RoutePlan | null;
  lastRequest: RouteRequest | null;
  isLoading: boolean;
  failure: RouteFailure | null;
  hasArrived: boolean;
}

/** What a route continues from after a restart. */
export type ResumableRoute = Pick<ActiveRoute, 'destination' | 'plan'>;

/** A decoded plan, with the length that remains after each vertex. */
export interface RouteLine {
  path: Path;
  remainingLengthsM: number[];
}

export interface RouteProgress {
  /** From 1 at the start of the line to 0 at its end. */
  remainingFraction: number;
  isOffRoute: boolean;
}

export function buildRouteLine(path: Path): RouteLine {
  const remainingLengthsM = path.map(() => 0);
  for (let index = path.length - 2; index >= 0; index--) {
    remainingLengthsM[index] =
      remainingLengthsM[index + 1] + getDistanceM(path[index], path[index + 1]);
  }
  return {path, remainingLengthsM};
}

export function getRouteProgress(
  {path, remainingLengthsM}: RouteLine,
  fix: Fix,
): RouteProgress {
  const {edgeIndex} = findNearestEdge(path, fix);
  const edge = path.slice(edgeIndex, edgeIndex + 2);
  const {offsetM, distanceM} = projectOntoPath(edge, fix);
  const remainingM = Math.max(remainingLengthsM[edgeIndex] - offsetM, 0);
  return {
    remainingFraction: remainingM / (remainingLengthsM[0] || 1),
    isOffRoute: distanceM > MAX_ROUTE_DEVIATION_M + fix.accuracyM,
  };
}

/** A destination away from the road is reached where its `line` ends. */
export function isAtDestination(
  destination: Destination,
  line: RouteLine | null,
  fix: Fix,
): boolean {
  return [destination, ...(line?.path.slice(-1) ?? [])].some(
    target => getDistanceM(fix, target) <= ARRIVAL_RADIUS_M,
  );
}

export function isRouteRequestDue(
  {lastRequest, isLoading, failure, hasArrived}: ActiveRoute,
  line: RouteLine | null,
  fix: Fix,
  now: number,
): boolean {
  if (
    isLoading ||
    hasArrived ||
    (line && !getRouteProgress(line, fix).isOffRoute)
  ) {
    return false;
  }
  if (!lastRequest) {
    return true;
  }
  if (Math.abs(now - lastRequest.requestedAt) < MIN_REQUEST_INTERVAL_MS) {
    return false;
  }
  const minDistanceM = failure
    ? MIN_REFUSAL_RETRY_DISTANCE_M
    : MIN_REROUTE_DISTANCE_M;
  return (
    failure === 'unreachable' ||
    getDistanceM(lastRequest.origin, fix) >= minDistanceM
  );
}

export function getCompassDirection(
  bearingDeg: number,
): (typeof COMPASS_DIRECTIONS)[number] {
  const {length} = COMPASS_DIRECTIONS;
  return COMPASS_DIRECTIONS[Math.round((bearingDeg / 360) * length) % length];
}

/**
 * Chooses the road for each fix of a drive with the Viterbi algorithm. Every
 * candidate carries the cost of the cheapest sequence of roads that ends on it,
 * so one noisy fix cannot change the road and lasting evidence always does.
 * Costs are negative log-likelihoods.
 */
import {degreesToRadians} from '@turf/helpers';
import {getBearingDeg} from './geometry';
import {findNearestEdge} from './path';
import type {Fix} from './position';
import type {Candidate} from './roadMatching';
import {isSameRoad, isSameStretch} from './roadReference';
import type {RoadSegment} from './roadSegment';

/** Below walking pace, a change of position is GPS drift. */
const MAX_STATIONARY_SPEED_MPS = 0.5;
/** Below this speed, the GPS course is noise. */
const MIN_HEADING_SPEED_MPS = 2;
const MIN_VEHICLE_SPEED_MPS = 3;
/** A plough clears a cycle path at 15 to 30 km/h. */
const MAX_CYCLE_PATH_WORK_SPEED_MPS = 9;

/** Even an exact fix lies a lane width from the centre line. */
const MIN_POSITION_DEVIATION_M = 4;
/** GPS error changes slowly: by about this share of its size from fix to fix. */
const ERROR_CHANGE_RATIO = 0.25;
/** Includes the lag of the GPS course in a curve. */
const MIN_HEADING_DEVIATION_RAD = degreesToRadians(7);
/** The same velocity error turns the GPS course more at a lower speed. */
const VELOCITY_DEVIATION_MPS = 0.5;

/** Per fix. Both are below the distance cost of a carriageway 9 m away. */
const CYCLE_PATH_WORK_COST = 0.2;
const CYCLE_PATH_DRIVING_COST = 0.8;

const MAX_JUNCTION_GAP_M = 1;
/** Probability 1 in 7. */
const TURN_COST = 2;
/** Probability 1 in 3,000: a change between roads that do not meet. */
const DISCONTINUITY_COST = 8;
/** Probability 1 in 400: a vehicle leaves the carriageway for a cycle path. */
const CYCLE_PATH_ENTRY_COST = 6;

interface Hypothesis {
  candidate: Candidate;
  cost: number;
}

export interface RoadSelection {
  /** Null while no road is near. */
  segment: RoadSegment | null;
  hypotheses: Hypothesis[];
}

function getGaussianCost(value: number, standardDeviation: number): number {
  return (value / standardDeviation) ** 2 / 2;
}

function getPositionDeviationM({accuracyM}: Fix): number {
  return Math.max(accuracyM || 0, MIN_POSITION_DEVIATION_M);
}

function isVehicleOnCyclePath(segment: RoadSegment, fix: Fix): boolean {
  return (
    segment.trafficGroup === 'G' && (fix.speedMps ?? 0) >= MIN_VEHICLE_SPEED_MPS
  );
}

function getCyclePathCost(segment: RoadSegment, fix: Fix): number {
  if (!isVehicleOnCyclePath(segment, fix)) {
    return 0;
  }
  return (fix.speedMps ?? 0) > MAX_CYCLE_PATH_WORK_SPEED_MPS
    ? CYCLE_PATH_DRIVING_COST
    : CYCLE_PATH_WORK_COST;
}

function getHeadingCost({segment, edgeIndex}: Candidate, fix: Fix): number {
  const speedMps = fix.speedMps ?? 0;
  if (fix.headingDeg === null || speedMps < MIN_HEADING_SPEED_MPS) {
    return 0;
  }
  const {path} = segment;
  const bearingDeg = getBearingDeg(path[edgeIndex], path[edgeIndex + 1]);
  // The sine treats both driving directions alike.
  const deviation = Math.sin(degreesToRadians(fix.headingDeg - bearingDeg));
  return getGaussianCost(
    deviation,
    MIN_HEADING_DEVIATION_RAD + VELOCITY_DEVIATION_MPS / speedMps,
  );
}

function getObservationCost(candidate: Candidate, fix: Fix): number {
  return (
    getGaussianCost(candidate.distanceM, getPositionDeviationM(fix)) +
    getHeadingCost(candidate, fix) +
    getCyclePathCost(candidate.segment, fix)
  );
}

function hasEndOn({path}: RoadSegment, other: RoadSegment): boolean {
  return [path[0], path[path.length - 1]].some(
    end => findNearestEdge(other.path, end).distanceM <= MAX_JUNCTION_GAP_M,
  );
}

function getRoadChangeCost(
  from: RoadSegment,
  to: RoadSegment,
  fix: Fix,
): number {
  if (isSameStretch(from, to)) {
    return 0;
  }
  const isConnected = hasEndOn(from, to) || hasEndOn(to, from);
  // Following a road into its next section or its roundabout is no turn.
  const isTurn = !isSameRoad(from, to) || from.trafficGroup !== to.trafficGroup;
  const isCyclePathEntry =
    from.trafficGroup === 'K' && isVehicleOnCyclePath(to, fix);
  return (
    (isTurn ? TURN_COST : 0) +
    (isConnected ? 0 : DISCONTINUITY_COST) +
    (isCyclePathEntry ? CYCLE_PATH_ENTRY_COST : 0)
  );
}

/** On the right road, consecutive fixes lie about equally far to the same side. */
function getErrorChangeCost(from: Candidate, to: Candidate, fix: Fix): number {
  const changeM = Math.hypot(
    to.displacement.eastM - from.displacement.eastM,
    to.displacement.northM - from.displacement.northM,
  );
  return changeM / (ERROR_CHANGE_RATIO * getPositionDeviationM(fix));
}

/** `previous` is sorted by cost, which allows the early exit. */
function getArrivalCost(
  previous: Hypothesis[],
  to: Candidate,
  fix: Fix,
): number {
  let minCost = Infinity;
  for (const {candidate: from, cost} of previous) {
    if (cost >= minCost) {
      break;
    }
    const transitionCost =
      getRoadChangeCost(from.segment, to.segment, fix) +
      getErrorChangeCost(from, to, fix);
    minCost = Math.min(minCost, cost + transitionCost);
  }
  return minCost;
}

/** Without a previous road, a cycle path is likely only if it is the nearest. */
function getInitialCost(segment: RoadSegment, isNearest: boolean): number {
  return segment.trafficGroup === 'G' && !isNearest ? CYCLE_PATH_ENTRY_COST : 0;
}

function updateHypotheses(
  previous: Hypothesis[],
  candidates: Candidate[],
  fix: Fix,
): Hypothesis[] {
  return candidates
    .map((candidate, index) => {
      const priorCost =
        previous.length > 0
          ? getArrivalCost(previous, candidate, fix)
          : getInitialCost(candidate.segment, index === 0);
      return {candidate, cost: priorCost + getObservationCost(candidate, fix)};
    })
    .sort((first, second) => first.cost - second.cost);
}

function findStationarySegment(
  {segment: currentSegment}: RoadSelection,
  candidates: Candidate[],
  {speedMps}: Fix,
): RoadSegment | undefined {
  const isStationary = speedMps !== null && speedMps < MAX_STATIONARY_SPEED_MPS;
  if (!isStationary || !currentSegment) {
    return undefined;
  }
  return candidates
    .map(({segment}) => segment)
    .find(segment => isSameStretch(segment, currentSegment));
}

/**
 * `candidates` are sorted by distance. `previous` is null for the first fix,
 * which gets the strictly nearest road.
 */
export function selectRoad(
  previous: RoadSelection | null,
  candidates: Candidate[],
  fix: Fix,
): RoadSelection {
  if (!previous) {
    return {
      segment: candidates[0]?.segment ?? null,
      hypotheses: updateHypotheses([], candidates, fix),
    };
  }
  const stationarySegment = findStationarySegment(previous, candidates, fix);
  if (stationarySegment) {
    // Drift is no evidence, so it must not accumulate in the hypotheses.
    return {segment: stationarySegment, hypotheses: previous.hypotheses};
  }
  const hypotheses = updateHypotheses(previous.hypotheses, candidates, fix);
  return {segment: hypotheses[0]?.candidate.segment ?? null, hypotheses};
}

/**
 * The second stage of the track filter: it chooses the fixes that become points
 * and separates movement from GPS drift. It decides by positions alone, because
 * the reported speed can be missing or noisy.
 */
import {SECOND_MS} from '../utils/time';
import {getDistanceM} from './geometry';
import {MAX_TRACK_SPEED_MPS} from './outlierFilter';
import type {Coordinate, Fix} from './position';

const POINT_DISTANCE_M = 10;
/** Drift cannot sustain this speed from one point to the next. */
const MIN_DRIVING_SPEED_MPS = 2.5;
const DRIVING_DRIFT_RADIUS_M = 5;
/** Slow work advances in steps of this length, which drift hardly lengthens. */
const MIN_DRIFT_RADIUS_M = 20;
const DRIFT_RADIUS_PER_ACCURACY = 3;
const MIN_FINAL_STEP_PER_ACCURACY = 2;
/** The last movement counts as this many fixes in the mean of a standstill. */
const INITIAL_CENTER_WEIGHT = 60;
const MAX_SPIKE_DURATION_MS = 2 * SECOND_MS;

export interface SamplerState {
  lastFix: Fix;
  lastPoint: Fix;
  /** The weighted mean of the fixes since the last movement. */
  center: Coordinate;
  centerWeight: number;
  movedAt: number;
  isDriving: boolean;
  hasLeftStart: boolean;
}

interface SamplerResult {
  state: SamplerState;
  point: Fix | null;
}

function getDriftRadiusM(state: SamplerState, {accuracyM}: Fix): number {
  return state.isDriving
    ? Math.max(DRIVING_DRIFT_RADIUS_M, accuracyM / 2)
    : Math.max(MIN_DRIFT_RADIUS_M, DRIFT_RADIUS_PER_ACCURACY * accuracyM);
}

function hasMoved(state: SamplerState, fix: Fix): boolean {
  const {center, lastFix, isDriving} = state;
  const radiusM = getDriftRadiusM(state, fix);
  // A reflected signal displaces a single fix; a vehicle pulls away gradually.
  const isSpike =
    !isDriving &&
    fix.recordedAt - lastFix.recordedAt <= MAX_SPIKE_DURATION_MS &&
    getDistanceM(center, lastFix) < radiusM / 2;
  return !isSpike && getDistanceM(center, fix) > radiusM;
}

function getMeanSpeedMps({center, movedAt}: SamplerState, fix: Fix): number {
  return getDistanceM(center, fix) / ((fix.recordedAt - movedAt) / SECOND_MS);
}

function resolveSpeed(fix: Fix, derivedSpeedMps: number | null): Fix {
  const {speedMps} = fix;
  const isPlausible =
    speedMps !== null && speedMps >= 0 && speedMps <= MAX_TRACK_SPEED_MPS;
  return isPlausible ? fix : {...fix, speedMps: derivedSpeedMps};
}

function keepMovement(point: Fix, isDriving: boolean): SamplerResult {
  return {
    point,
    state: {
      lastFix: point,
      lastPoint: point,
      center: {lat: point.lat, lon: point.lon},
      centerWeight: INITIAL_CENTER_WEIGHT,
      movedAt: point.recordedAt,
      isDriving,
      hasLeftStart: true,
    },
  };
}

function addToCenter(state: SamplerState, fix: Fix): SamplerState {
  const {lat, lon} = state.center;
  const centerWeight = state.centerWeight + 1;
  const center = {
    lat: lat + (fix.lat - lat) / centerWeight,
    lon: lon + (fix.lon - lon) / centerWeight,
  };
  return {...state, lastFix: fix, center, centerWeight};
}

/** `state` is null for the first fix. Times must increase. */
export function advanceSampler(
  state: SamplerState | null,
  fix: Fix,
  intervalS: number,
): SamplerResult {
  if (!state) {
    const start = keepMovement(resolveSpeed(fix, null), false);
    return {...start, state: {...start.state, hasLeftStart: false}};
  }
  const {lastPoint} = state;
  const isDue = fix.recordedAt - lastPoint.recordedAt >= intervalS * SECOND_MS;
  const speedMps = getMeanSpeedMps(state, fix);
  const point = resolveSpeed(fix, speedMps);

  if (
    hasMoved(state, fix) &&
    (isDue || getDistanceM(lastPoint, fix) >= POINT_DISTANCE_M)
  ) {
    return keepMovement(point, speedMps >= MIN_DRIVING_SPEED_MPS);
  }
  if (!isDue) {
    return {state: addToCenter(state, fix), point: null};
  }
  const heldPoint = {...point, lat: lastPoint.lat, lon: lastPoint.lon};
  return {
    state: {...addToCenter(state, fix), lastPoint: heldPoint, isDriving: false},
    point: heldPoint,
  };
}

/** The point that ends the step in progress at Stop, unless drift explains that step. */
export function findFinalPoint(state: SamplerState): Fix | null {
  const {lastFix, lastPoint, hasLeftStart} = state;
  const stepM = getDistanceM(lastPoint, lastFix);
  const minStepM = MIN_FINAL_STEP_PER_ACCURACY * lastFix.accuracyM;
  // A longer step that has not become a point is a spike.
  const maxStepM = getDriftRadiusM(state, lastFix) + POINT_DISTANCE_M;
  if (!hasLeftStart || stepM < minStepM || stepM > maxStepM) {
    return null;
  }
  return {
    ...resolveSpeed(lastFix, getMeanSpeedMps(state, lastFix)),
    // A held point can already have the time of `lastFix`.
    recordedAt: Math.max(lastFix.recordedAt, lastPoint.recordedAt + SECOND_MS),
  };
}

/** The first stage of the track filter: it drops the fixes that cannot be true. */
import {findMinimum} from '../utils/collections';
import {SECOND_MS} from '../utils/time';
import {getDistanceM} from './geometry';
import type {Fix} from './position';
import {KMH_PER_MPS} from './track';

export const MAX_TRACK_ACCURACY_M = 50;
export const MAX_TRACK_SPEED_MPS = 200 / KMH_PER_MPS;

/** After a longer outage, the speed limit would accept a distant outlier. */
const MAX_UNCONFIRMED_INTERVAL_MS = 10 * SECOND_MS;
const CONFIRMATION_FIX_COUNT = 5;
const MAX_CANDIDATE_COUNT = 2 * CONFIRMATION_FIX_COUNT;

export interface OutlierFilterState {
  startedAt: number;
  lastFix: Fix | null;
  /** Fixes after Start or an outage, which wait until enough of them agree. */
  candidates: Fix[];
}

export interface OutlierFilterResult {
  state: OutlierFilterState;
  fixes: Fix[];
}

// Each comparison is false for NaN.
function isValidFix({lat, lon, accuracyM}: Fix): boolean {
  return (
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    (lat !== 0 || lon !== 0) &&
    accuracyM >= 0 &&
    accuracyM <= MAX_TRACK_ACCURACY_M
  );
}

function canFollow(previous: Fix, fix: Fix): boolean {
  const elapsedS = (fix.recordedAt - previous.recordedAt) / SECOND_MS;
  return (
    elapsedS > 0 &&
    getDistanceM(previous, fix) <= MAX_TRACK_SPEED_MPS * elapsedS
  );
}

/** The `candidates` that a vehicle can have passed on its way to `lastFix`, and `lastFix`. */
function findSequenceTo(lastFix: Fix, candidates: Fix[]): Fix[] {
  return candidates.reduceRight(
    (sequence, candidate) =>
      canFollow(candidate, sequence[0]) ? [candidate, ...sequence] : sequence,
    [lastFix],
  );
}

function acceptFixes(
  state: OutlierFilterState,
  fixes: Fix[],
): OutlierFilterResult {
  const lastFix = fixes[fixes.length - 1];
  return {state: {...state, lastFix, candidates: []}, fixes};
}

export function filterOutlier(
  state: OutlierFilterState,
  fix: Fix,
): OutlierFilterResult {
  const {startedAt, lastFix, candidates} = state;
  const isNew =
    fix.recordedAt >= startedAt &&
    candidates.every(({recordedAt}) => recordedAt !== fix.recordedAt);
  if (!isNew || !isValidFix(fix) || (lastFix && !canFollow(lastFix, fix))) {
    return {state, fixes: []};
  }
  if (
    lastFix &&
    fix.recordedAt - lastFix.recordedAt <= MAX_UNCONFIRMED_INTERVAL_MS
  ) {
    return acceptFixes(state, [fix]);
  }
  const sequence = findSequenceTo(fix, candidates);
  if (sequence.length >= CONFIRMATION_FIX_COUNT) {
    return acceptFixes(state, sequence);
  }
  const nextCandidates = [...candidates, fix].slice(-MAX_CANDIDATE_COUNT);
  return {state: {...state, candidates: nextCandidates}, fixes: []};
}

/** Accepts the longest sequence of candidates, since no more fixes will come. */
export function flushCandidates(
  state: OutlierFilterState,
): OutlierFilterResult {
  const {candidates} = state;
  if (candidates.length === 0) {
    return {state, fixes: []};
  }
  const sequences = candidates.map(fix => findSequenceTo(fix, candidates));
  return acceptFixes(
    state,
    findMinimum(sequences, ({length}) => -length),
  );
}

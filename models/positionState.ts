import {SECOND_MS} from '../utils/time';
import type {Fix} from './position';
import {getMatchedReference, type RoadMatch} from './roadMatching';
import type {RoadReference} from './roadReference';

export const STALE_FIX_AGE_MS = 10 * SECOND_MS;
const LOW_ACCURACY_THRESHOLD_M = 25;

export interface MatchedPosition {
  status: 'fresh' | 'stale';
  fix: Fix;
  match: RoadMatch;
  /** Whole seconds since the fix; updated only while it is stale. */
  ageS: number;
}

export type PositionState =
  | {status: 'waiting'}
  /** Location services are switched off. */
  | {status: 'unavailable'}
  | MatchedPosition;

export function isLowAccuracy({accuracyM}: {accuracyM: number}): boolean {
  return accuracyM > LOW_ACCURACY_THRESHOLD_M;
}

/** The latest fix of any age: for a map centre, never for a record. */
export function getLastFix(state: PositionState): Fix | null {
  return 'fix' in state ? state.fix : null;
}

export function getFreshFix(state: PositionState): Fix | null {
  return state.status === 'fresh' ? state.fix : null;
}

export function getFreshReference(state: PositionState): RoadReference | null {
  return state.status === 'fresh' ? getMatchedReference(state.match) : null;
}

/** Returns `state` itself unless `ageMs` changes what it reports. */
export function applyFixAge(
  state: PositionState,
  ageMs: number,
): PositionState {
  if (!('fix' in state) || ageMs < STALE_FIX_AGE_MS) {
    return state;
  }
  const ageS = Math.floor(ageMs / SECOND_MS);
  return ageS === state.ageS ? state : {...state, status: 'stale', ageS};
}

export function isReliable({status, fix}: MatchedPosition): boolean {
  return status === 'fresh' && !isLowAccuracy(fix);
}

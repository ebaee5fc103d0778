import {
  filterOutlier,
  flushCandidates,
  type OutlierFilterResult,
  type OutlierFilterState,
} from './outlierFilter';
import {
  advanceSampler,
  findFinalPoint,
  type SamplerState,
} from './pointSampler';
import type {Fix} from './position';

/** Plain JSON of constant size. It is stored with the points that it produced. */
export interface TrackFilterState {
  outliers: OutlierFilterState;
  sampler: SamplerState | null;
}

export interface TrackFilterOptions {
  intervalS: number;
  /** True at Stop, when no later fix can confirm the latest ones. */
  isFinal?: boolean;
}

export function createTrackFilter(startedAt: number): TrackFilterState {
  return {outliers: {startedAt, lastFix: null, candidates: []}, sampler: null};
}

/** Returns the points to keep. A fix that is passed a second time is dropped. */
export function filterFixes(
  state: TrackFilterState,
  fixes: readonly Fix[],
  {intervalS, isFinal}: TrackFilterOptions,
): {state: TrackFilterState; points: Fix[]} {
  let {outliers, sampler} = state;
  const points: Fix[] = [];

  function sampleFixes(result: OutlierFilterResult): void {
    outliers = result.state;
    for (const fix of result.fixes) {
      const sample = advanceSampler(sampler, fix, intervalS);
      sampler = sample.state;
      if (sample.point) {
        points.push(sample.point);
      }
    }
  }

  for (const fix of fixes) {
    sampleFixes(filterOutlier(outliers, fix));
  }
  if (isFinal) {
    sampleFixes(flushCandidates(outliers));
    const finalPoint = sampler && findFinalPoint(sampler);
    if (finalPoint) {
      points.push(finalPoint);
    }
  }
  return {state: {outliers, sampler}, points};
}

import {LIMITS} from '../../models/limits';
import type {Fix} from '../../models/position';
import {addPoints, type Recording} from '../../models/recording';
import {getMatchedReference} from '../../models/roadMatching';
import type {TrackPoint} from '../../models/track';
import {filterFixes, type TrackFilterOptions} from '../../models/trackFilter';
import type {RoadMatcher} from '../roadData/RoadMatcher';

export interface RecordingStep {
  recording: Recording;
  /** The points that the step added. */
  points: TrackPoint[];
}

/** Filters `fixes` and gives each new point its road reference. It stores nothing. */
export async function advanceRecording(
  recording: Recording,
  fixes: Fix[],
  {matcher, ...options}: TrackFilterOptions & {matcher: RoadMatcher},
): Promise<RecordingStep> {
  const {pointCount} = recording.track;
  const filtered = filterFixes(recording.filter, fixes, options);
  const versions = new Set(recording.roadDataVersions);
  const points: TrackPoint[] = [];

  for (const fix of filtered.points.slice(
    0,
    LIMITS.pointsPerTrack - pointCount,
  )) {
    const {lat, lon, accuracyM, speedMps, recordedAt} = fix;
    const previous = points.at(-1) ?? recording.shape.openPoints.at(-1);
    let roadRef = previous?.roadRef ?? null;
    if (previous?.lat !== lat || previous.lon !== lon) {
      const reference = getMatchedReference(await matcher.matchFix(fix));
      roadRef = reference?.label ?? null;
      if (reference) {
        versions.add(reference.dataVersion);
      }
    }
    const seq = pointCount + points.length;
    points.push({seq, lat, lon, accuracyM, speedMps, recordedAt, roadRef});
  }
  return {
    points,
    recording: {
      ...addPoints(recording, points),
      filter: filtered.state,
      roadDataVersions: [...versions],
    },
  };
}

import type {Fix} from '../../models/position';
import {DEFAULT_SETTINGS} from '../../models/settings';
import {addToTotals, EMPTY_TOTALS, type TrackTotals} from '../../models/track';
import {createTrackFilter, filterFixes} from '../../models/trackFilter';

type TrackFigures = Omit<TrackTotals, 'maxSpeedMps' | 'lastPointAt'>;

/** Runs the production filter over a recording that starts at time 0. */
export function replayTrack(fixes: Fix[]): TrackFigures {
  const {points} = filterFixes(createTrackFilter(0), fixes, {
    intervalS: DEFAULT_SETTINGS.gpsIntervalS,
    isFinal: true,
  });
  const {distanceM, pointCount, gapCount, gapDistanceM} = points.reduce(
    (totals, point, index) => addToTotals(totals, points[index - 1], point),
    EMPTY_TOTALS,
  );
  return {
    distanceM: Number(distanceM.toFixed(1)),
    pointCount,
    gapCount,
    gapDistanceM: Number(gapDistanceM.toFixed(1)),
  };
}

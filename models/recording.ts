import {addToRanges, type DrivenRange} from './drivenRange';
import {addToTotals, type TrackPoint, type TrackRecord} from './track';
import {createTrackFilter, type TrackFilterState} from './trackFilter';
import {addToShape, type TrackShape} from './trackLeg';

/** The track that this phone records, with all that is needed to add a point. */
export interface Recording {
  /** Its project can change while it records, so only the database has that. */
  track: Omit<TrackRecord, 'projectId'>;
  filter: TrackFilterState;
  shape: TrackShape;
  /** The ranges that the latest points changed or added; the last can still grow. */
  latestRanges: DrivenRange[];
  roadDataVersions: string[];
}

export function createRecording(track: Recording['track']): Recording {
  return {
    track,
    filter: createTrackFilter(track.startedAt),
    shape: {legs: [], openPoints: []},
    latestRanges: [],
    roadDataVersions: [],
  };
}

export function addPoints(
  recording: Recording,
  points: readonly TrackPoint[],
): Recording {
  let {track, shape} = recording;
  const latestRanges = recording.latestRanges.slice(-1);
  for (const point of points) {
    const previous = shape.openPoints.at(-1);
    track = {...track, ...addToTotals(track, previous, point)};
    shape = addToShape(shape, point);
    addToRanges(latestRanges, previous, point);
  }
  return {...recording, track, shape, latestRanges};
}

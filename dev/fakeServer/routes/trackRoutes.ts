import {isListedRange} from '../../../models/drivenRange';
import {LIMITS} from '../../../models/limits';
import {
  addPoints,
  createRecording,
  type Recording,
} from '../../../models/recording';
import {EMPTY_TOTALS, type TrackPoint} from '../../../models/track';
import {getSpeedIntervalCount} from '../../../models/trackDetail';
import {closeLeg} from '../../../models/trackLeg';
import type {Schemas, User} from '../../../services/api/types';
import {groupItems} from '../../../utils/collections';
import {formatIsoTime} from '../../../utils/time';
import {getMean} from '../../benchmarks/statistics';
import {AuthoredStore} from '../AuthoredStore';
import {createNotFoundError, HttpError} from '../HttpError';
import type {ServerCore} from '../serverCore';
import type {RegistrationState} from './registrationRoutes';

type Batch = Schemas['TrackBatchRequest'];
type Track = Schemas['Track'];
type Server = ServerCore & RegistrationState;

export interface TrackState {
  tracks: AuthoredStore<Track>;
  /** The received points by track id, indexed by `seq`. */
  trackPoints: Map<string, TrackPoint[]>;
}

/** Covers the points that precede the first missing `seq`. */
function summarizePoints(track: Track, points: TrackPoint[]): Recording {
  const missingSeq = points.findIndex(point => !point);
  const startedAt = Date.parse(track.startedAt);
  return addPoints(
    createRecording({...track, ...EMPTY_TOTALS, startedAt, stoppedAt: null}),
    missingSeq < 0 ? points : points.slice(0, missingSeq),
  );
}

function formatTimes<Part extends {startedAt: number; endedAt: number}>(
  part: Part,
): Omit<Part, 'startedAt' | 'endedAt'> & {startedAt: string; endedAt: string} {
  return {
    ...part,
    startedAt: formatIsoTime(part.startedAt),
    endedAt: formatIsoTime(part.endedAt),
  };
}

function listMeanSpeeds(track: Track, points: TrackPoint[]): (number | null)[] {
  const startedAt = Date.parse(track.startedAt);
  const durationMs =
    Date.parse(track.stoppedAt ?? track.lastPointAt ?? track.startedAt) -
    startedAt;
  const length = getSpeedIntervalCount(durationMs);
  const groups = groupItems(Object.values(points), ({recordedAt}) =>
    Math.floor(((recordedAt - startedAt) * length) / durationMs),
  );
  return Array.from({length}, (_, index) => {
    const speeds = groups.get(index)?.flatMap(({speedMps}) => speedMps ?? []);
    return speeds?.length ? getMean(speeds) : null;
  });
}

function createTrack(
  server: Server,
  {tracks}: TrackState,
  user: User,
  batch: Batch,
): Track {
  const {startedAt} = batch;
  const projectId =
    server.projects.resolveReference(user, batch.projectId)?.id ?? null;
  tracks
    .listRecords(user.orgId)
    .filter(track => track.createdBy === user.id && track.state === 'recording')
    .filter(track => track.startedAt < startedAt)
    .forEach(({id}) => tracks.patchRecord(id, {state: 'interrupted'}));
  return tracks.saveOwnRecord(user, batch.id, {
    ...EMPTY_TOTALS,
    name: batch.name,
    activity: batch.activity,
    vehicleName: batch.vehicleName,
    workOrderId: batch.workOrderId,
    maintenanceRouteId: batch.maintenanceRouteId,
    startedAt,
    projectId,
    state: 'recording',
    createdAt: startedAt,
    stoppedAt: null,
    lastPointAt: null,
  });
}

function addUploadRoute(server: Server, state: TrackState): void {
  const finalPointCounts = new Map<string, number | null>();

  function storeBatch(user: User, batch: Batch): Track {
    if (batch.points.length > LIMITS.pointsPerUpload) {
      throw new HttpError(
        400,
        'validation_error',
        'points has too many elements.',
      );
    }
    const {id} = batch;
    const track =
      state.tracks.findOwnRecord(user, id) ??
      createTrack(server, state, user, batch);
    if (track.deleted) {
      return state.tracks.patchRecord(id, {});
    }
    const points = state.trackPoints.get(id) ?? [];
    for (const point of batch.points) {
      points[point.seq] ??= {
        ...point,
        recordedAt: Date.parse(point.recordedAt),
      };
    }
    const finalPointCount = finalPointCounts.get(id) ?? batch.finalPointCount;
    finalPointCounts.set(id, finalPointCount);
    state.trackPoints.set(id, points);

    const summary = summarizePoints(track, points).track;
    const unstoppedState =
      summary.pointCount > track.pointCount ? 'recording' : track.state;
    const stoppedState =
      summary.pointCount === finalPointCount ? 'synced' : 'stopped';
    return state.tracks.patchRecord(id, {
      ...summary,
      state: finalPointCount === null ? unstoppedState : stoppedState,
      startedAt: track.startedAt,
      stoppedAt: track.stoppedAt ?? batch.stoppedAt,
      lastPointAt:
        summary.lastPointAt === null
          ? null
          : formatIsoTime(summary.lastPointAt),
      updatedAt: server.getTimestamp(),
    });
  }

  server.router.post('/tracks', ({user, body}) => storeBatch(user, body), {
    access: 'upload',
  });
}

function addReadRoutes(
  server: Server,
  {tracks, trackPoints}: TrackState,
): void {
  const isVisible = (user: User, track: Track): boolean =>
    user.role === 'field_worker'
      ? track.createdBy === user.id
      : server.canSeeProject(user, track.projectId);

  server.router.get('/tracks', ({user, query}) =>
    tracks.getPullPage(user, query.since, track => isVisible(user, track)),
  );
  server.router.get('/tracks/{id}', ({user, params}) => {
    const track = tracks.getRecord(user.orgId, params.id);
    if (track.deleted || !isVisible(user, track)) {
      throw createNotFoundError();
    }
    const points = trackPoints.get(track.id) ?? [];
    const {shape, latestRanges} = summarizePoints(track, points);
    return {
      id: track.id,
      legs: closeLeg(shape).legs.map(formatTimes),
      ranges: latestRanges.filter(isListedRange).map(formatTimes),
      speedsMps: listMeanSpeeds(track, points),
    };
  });
}

export function addTrackRoutes(server: Server): TrackState {
  const tracks = new AuthoredStore<Track>(server.getTimestamp);
  const state: TrackState = {tracks, trackPoints: new Map()};
  addUploadRoute(server, state);
  addReadRoutes(server, state);
  server.outbox.setHandler<Schemas['TrackPayloadRequest']>('track', {
    store: tracks,
    applyItem({entityId, op, payload}, user) {
      if (op === 'delete') {
        tracks.deleteOwnRecord(user, entityId);
        return;
      }
      const track = tracks.getRecord(user.orgId, entityId);
      const projectId =
        server.projects.resolveReference(user, payload.projectId)?.id ?? null;
      tracks.saveOwnRecord(user, entityId, {...track, projectId});
    },
  });
  return state;
}

import type {SqlStatement} from '../../device/Database';
import {LIMITS} from '../../models/limits';
import type {OutboxItem} from '../../models/outbox';
import type {Track, TrackPoint} from '../../models/track';
import {formatIsoTime} from '../../utils/time';
import {ApiError} from '../api/ApiError';
import type {Schemas} from '../api/types';
import type {UserContext} from '../contexts';
import {buildEnqueueStatements} from '../database/repositories/outboxStatements';
import {
  buildTrackDeletes,
  findRecordingRow,
} from '../database/repositories/recordingRepository';
import {listPoints} from '../database/repositories/trackPointRepository';
import {findTrack} from '../database/repositories/trackRepository';
import {buildUpdate} from '../database/sqlBuilders';
import {postOutboxItem} from '../sync/postOutboxItem';
import type {UploadResult} from '../sync/syncTypes';
import {buildTrackChange, type TrackItemPayload} from './trackChanges';

const MIN_BATCH_SIZE = 100;

/** Halves after each failed attempt, so that a slow link finishes a batch before the timeout. */
function getBatchSize({attempts}: OutboxItem): number {
  return Math.max(
    MIN_BATCH_SIZE,
    Math.floor(LIMITS.pointsPerUpload / 2 ** attempts),
  );
}

function buildBatch(
  track: Track,
  roadDataVersions: string[],
  points: TrackPoint[],
): Schemas['TrackBatchRequest'] {
  const {stoppedAt} = track;
  return {
    id: track.id,
    name: track.name,
    activity: track.activity,
    vehicleName: track.vehicleName,
    projectId: track.projectId,
    workOrderId: track.workOrderId,
    maintenanceRouteId: track.maintenanceRouteId,
    startedAt: formatIsoTime(track.startedAt),
    stoppedAt: stoppedAt === null ? null : formatIsoTime(stoppedAt),
    finalPointCount: stoppedAt === null ? null : track.pointCount,
    roadDataVersions,
    points: points.map(point => ({
      ...point,
      recordedAt: formatIsoTime(point.recordedAt),
    })),
  };
}

/** Moves a queued deletion to the end, since the server stores no points after it. */
function buildDeletionRequeue(trackId: string): SqlStatement {
  return {
    sql: `UPDATE outbox SET seq = (SELECT MAX(seq) + 1 FROM outbox)
      WHERE entity_id = ? AND op = 'delete'`,
    params: [trackId],
  };
}

/**
 * Sends one batch. Any remainder gets a new item, so that each batch has its own
 * attempts and a long track does not delay other records.
 */
async function uploadPoints(
  {api, database, device}: UserContext,
  track: Track,
  item: OutboxItem<TrackItemPayload>,
  signal: AbortSignal,
): Promise<UploadResult> {
  const {id} = track;
  const row = await findRecordingRow(database, id);
  if (!row) {
    return {id};
  }
  const points = await listPoints(database, id, {
    firstSeq: row.uploadedCount,
    limit: getBatchSize(item),
  });
  // A project that was chosen after Start has its own item, which waits for that project.
  const projectId = item.payload.projectId ?? null;
  const batch = buildBatch(
    {...track, projectId},
    JSON.parse(row.roadDataVersions),
    points,
  );
  const stored = await api.post<Schemas['Track']>('/tracks', batch, {signal});
  if (stored.deleted) {
    const isRecording = track.state === 'recording';
    return {
      id: stored.id,
      statements: isRecording ? [] : buildTrackDeletes(id),
    };
  }
  const hasRemainder = stored.pointCount < track.pointCount;
  if (hasRemainder && stored.pointCount === row.uploadedCount) {
    throw new ApiError('invalid_response');
  }

  const statements = [
    buildUpdate(
      'track_recordings',
      {track_id: id},
      {uploaded_count: stored.pointCount},
    ),
  ];
  if (hasRemainder) {
    const change = buildTrackChange(track, 'update', {hasPoints: true});
    statements.push(
      ...buildEnqueueStatements(
        device.system.createUuid(),
        change,
        device.clock.now(),
      ),
      buildDeletionRequeue(id),
    );
  } else if (stored.state === 'synced') {
    statements.push(buildUpdate('tracks', {id}, {state: 'synced'}));
  }
  return {id: stored.id, statements};
}

export async function uploadTrack(
  context: UserContext,
  item: OutboxItem<TrackItemPayload>,
  signal: AbortSignal,
): Promise<UploadResult> {
  if (!item.payload.hasPoints) {
    const {id} = await postOutboxItem(context.api, item, signal);
    return {id, statements: item.op === 'delete' ? buildTrackDeletes(id) : []};
  }
  const track = await findTrack(context.database, item.entityId, {
    includesDeleted: true,
  });
  return track
    ? uploadPoints(context, track, item, signal)
    : {id: item.entityId};
}

import type {Database, SqlStatement} from '../../../device/Database';
import type {Recording} from '../../../models/recording';
import type {TrackPoint, TrackRecord} from '../../../models/track';
import {buildUpdate, buildUpsert, type SqlRow} from '../sqlBuilders';
import {buildDiscardStatements} from './outboxStatements';
import {
  buildPartUpserts,
  buildPointInserts,
  findLastRange,
  listLegs,
  listPoints,
} from './trackPointRepository';
import {buildProgressRow} from './trackRepository';

const RECORDING_TABLES = [
  'track_recordings',
  'track_points',
  'track_legs',
  'track_ranges',
];

interface RecordingRow {
  filterState: string;
  roadDataVersions: string;
  openLegSeq: number;
  /** The number of leading points that the server has confirmed. */
  uploadedCount: number;
}

export async function findRecordingRow(
  database: Database,
  trackId: string,
): Promise<RecordingRow | null> {
  const [row] = await database.query<RecordingRow>(
    `SELECT filter_state AS filterState, road_data_versions AS roadDataVersions,
      open_leg_seq AS openLegSeq, uploaded_count AS uploadedCount
    FROM track_recordings WHERE track_id = ?`,
    [trackId],
  );
  return row ?? null;
}

/** Null if this phone does not hold the points of `track`. */
export async function findRecording(
  database: Database,
  track: TrackRecord,
): Promise<Recording | null> {
  const row = await findRecordingRow(database, track.id);
  if (!row) {
    return null;
  }
  const legs = await listLegs(database, track.id);
  const openPoints = await listPoints(database, track.id, {
    firstSeq: row.openLegSeq,
    limit: track.pointCount,
  });
  const lastRange = await findLastRange(database, track.id);
  return {
    track,
    filter: JSON.parse(row.filterState),
    // A leg can close between the queries; its points are then still open here.
    shape: {
      legs: legs.filter(leg => leg.firstSeq < row.openLegSeq),
      openPoints,
    },
    latestRanges: lastRange ? [lastRange] : [],
    roadDataVersions: JSON.parse(row.roadDataVersions),
  };
}

/** The tracks whose points this phone holds. */
export function listLocalTracks(
  database: Database,
): Promise<Pick<TrackRecord, 'id' | 'state' | 'startedAt'>[]> {
  return database.query(
    `SELECT id, state, started_at AS startedAt
    FROM track_recordings JOIN tracks ON tracks.id = track_id`,
  );
}

/** Whether the outbox holds an item of the track that it will send by itself. */
export async function hasRetryableItem(
  database: Database,
  trackId: string,
): Promise<boolean> {
  const rows = await database.query(
    "SELECT 1 FROM outbox WHERE entity_id = ? AND state <> 'rejected' LIMIT 1",
    [trackId],
  );
  return rows.length > 0;
}

function buildRecordingRow({
  filter,
  roadDataVersions,
  shape,
}: Recording): SqlRow {
  return {
    filter_state: JSON.stringify(filter),
    road_data_versions: JSON.stringify(roadDataVersions),
    open_leg_seq: shape.openPoints[0]?.seq ?? 0,
  };
}

export function buildRecordingInsert(recording: Recording): SqlStatement {
  return buildUpsert('track_recordings', {
    track_id: recording.track.id,
    ...buildRecordingRow(recording),
  });
}

/** Stores the change from `stored` to `recording`, which added `points`. */
export function buildRecordingUpdate(
  stored: Recording,
  recording: Recording,
  points: TrackPoint[],
): SqlStatement[] {
  const {id} = recording.track;
  const newLegs = recording.shape.legs.slice(stored.shape.legs.length);
  return [
    ...buildPointInserts(id, points),
    ...buildPartUpserts('track_legs', id, newLegs),
    ...buildPartUpserts('track_ranges', id, recording.latestRanges),
    buildUpdate(
      'track_recordings',
      {track_id: id},
      buildRecordingRow(recording),
    ),
    buildUpdate('tracks', {id}, buildProgressRow(recording.track)),
  ];
}

/** Deletes the points and keeps the row in `tracks`. */
export function buildRecordingDeletes(trackId: string): SqlStatement[] {
  return RECORDING_TABLES.map(table => ({
    sql: `DELETE FROM ${table} WHERE track_id = ?`,
    params: [trackId],
  }));
}

/** Deletes the track, its points and its queued changes, since a delete wins over any edit. */
export function buildTrackDeletes(id: string): SqlStatement[] {
  return [
    ...buildDiscardStatements(id),
    ...buildRecordingDeletes(id),
    {sql: 'DELETE FROM tracks WHERE id = ?', params: [id]},
  ];
}

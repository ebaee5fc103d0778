/** The points of the tracks that this phone recorded, and their legs and ranges. */
import type {Database, SqlStatement} from '../../../device/Database';
import type {DrivenRange} from '../../../models/drivenRange';
import {
  getDurationMs,
  type TrackPoint,
  type TrackRecord,
} from '../../../models/track';
import {getSpeedIntervalCount} from '../../../models/trackDetail';
import type {TrackLeg} from '../../../models/trackLeg';
import {buildBulkUpserts} from '../sqlBuilders';

type PartTable = 'track_legs' | 'track_ranges';

export function listPoints(
  database: Database,
  trackId: string,
  {firstSeq, limit}: {firstSeq: number; limit: number},
): Promise<TrackPoint[]> {
  return database.query<TrackPoint>(
    `SELECT seq, lat, lon, accuracy_m AS accuracyM, speed_mps AS speedMps,
      recorded_at AS recordedAt, road_ref AS roadRef
    FROM track_points WHERE track_id = ? AND seq >= ? ORDER BY seq LIMIT ?`,
    [trackId, firstSeq, limit],
  );
}

async function selectParts<Part>(
  database: Database,
  table: PartTable,
  trackId: string,
  orderSql = 'first_seq',
): Promise<Part[]> {
  const rows = await database.query<{content: string}>(
    `SELECT content FROM ${table} WHERE track_id = ? ORDER BY ${orderSql}`,
    [trackId],
  );
  return rows.map(({content}) => JSON.parse(content));
}

export function listLegs(
  database: Database,
  trackId: string,
): Promise<TrackLeg[]> {
  return selectParts(database, 'track_legs', trackId);
}

export function listRanges(
  database: Database,
  trackId: string,
): Promise<DrivenRange[]> {
  return selectParts(database, 'track_ranges', trackId);
}

export async function findLastRange(
  database: Database,
  trackId: string,
): Promise<DrivenRange | null> {
  const [range] = await selectParts<DrivenRange>(
    database,
    'track_ranges',
    trackId,
    'first_seq DESC LIMIT 1',
  );
  return range ?? null;
}

/** SQLite aggregates the points, so none of them reaches the JavaScript thread. */
export async function listMeanSpeeds(
  database: Database,
  track: TrackRecord,
): Promise<(number | null)[]> {
  const durationMs = getDurationMs(track);
  const intervalCount = getSpeedIntervalCount(durationMs);
  const rows = await database.query<{
    intervalIndex: number;
    speedMps: number | null;
  }>(
    `SELECT AVG(speed_mps) AS speedMps,
      CAST((recorded_at - CAST(? AS REAL)) * CAST(? AS REAL) / CAST(? AS REAL) AS INTEGER)
        AS intervalIndex
    FROM track_points WHERE track_id = ? GROUP BY intervalIndex`,
    [track.startedAt, intervalCount, durationMs, track.id],
  );
  const speeds = new Map(rows.map(row => [row.intervalIndex, row.speedMps]));
  return Array.from(
    {length: intervalCount},
    (_, index) => speeds.get(index) ?? null,
  );
}

export function buildPointInserts(
  trackId: string,
  points: TrackPoint[],
): SqlStatement[] {
  return buildBulkUpserts(
    'track_points',
    points.map(point => ({
      track_id: trackId,
      seq: point.seq,
      lat: point.lat,
      lon: point.lon,
      accuracy_m: point.accuracyM,
      speed_mps: point.speedMps,
      recorded_at: point.recordedAt,
      road_ref: point.roadRef,
    })),
  );
}

export function buildPartUpserts(
  table: PartTable,
  trackId: string,
  parts: (TrackLeg | DrivenRange)[],
): SqlStatement[] {
  return buildBulkUpserts(
    table,
    parts.map(part => ({
      track_id: trackId,
      first_seq: part.firstSeq,
      content: JSON.stringify(part),
    })),
  );
}

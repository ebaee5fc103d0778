import type {Database, SqlStatement} from '../../../device/Database';
import type {DateRange} from '../../../models/dateRange';
import type {
  Track,
  TrackRecord,
  TrackSetup,
  TrackStretch,
} from '../../../models/track';
import {buildUpsert, type SqlRow} from '../sqlBuilders';
import {
  buildEqualityFilter,
  buildKeysetCondition,
  joinConditions,
  type PageOptions,
  type SqlCondition,
} from '../sqlConditions';
import {buildSyncStateSql} from '../syncSql';

const STRETCH_COLUMNS = `name, work_order_id AS workOrderId,
  maintenance_route_id AS maintenanceRouteId`;

/** A deleted track is stored until the server has its points and its deletion. */
export const UNDELETED_TRACKS_SQL = `(SELECT * FROM tracks WHERE NOT EXISTS (
  SELECT 1 FROM outbox WHERE entity_id = tracks.id AND op = 'delete')) AS tracks`;

export interface TrackListFilter {
  dateRange?: DateRange | null;
  workOrderId?: string;
}

export interface TrackListTotals {
  trackCount: number;
  distanceM: number;
}

function selectTracks(
  database: Database,
  condition: SqlCondition,
  limit: number,
  sourceSql = UNDELETED_TRACKS_SQL,
): Promise<Track[]> {
  return database.query<Track>(
    `SELECT id, ${STRETCH_COLUMNS}, activity, vehicle_name AS vehicleName,
      project_id AS projectId, state, started_at AS startedAt,
      stopped_at AS stoppedAt, last_point_at AS lastPointAt,
      point_count AS pointCount, distance_m AS distanceM, gap_count AS gapCount,
      gap_distance_m AS gapDistanceM, max_speed_mps AS maxSpeedMps,
      created_by AS createdBy, created_by_name AS createdByName,
      ${buildSyncStateSql('tracks.id')} AS syncState
    FROM ${sourceSql} WHERE ${condition.sql} ORDER BY started_at DESC, id DESC LIMIT ?`,
    [...condition.params, limit],
  );
}

/** A night shift matches both of its days. */
function buildFilterCondition({
  dateRange,
  workOrderId,
}: TrackListFilter): SqlCondition {
  return joinConditions([
    dateRange && {
      sql: `started_at < ?
        AND COALESCE(stopped_at, last_point_at, started_at) >= CAST(? AS INTEGER)`,
      params: [dateRange.end, dateRange.start],
    },
    buildEqualityFilter('work_order_id', workOrderId),
  ]);
}

export async function findTrack(
  database: Database,
  id: string,
  {includesDeleted = false} = {},
): Promise<Track | null> {
  const [track] = await selectTracks(
    database,
    {sql: 'id = ?', params: [id]},
    1,
    includesDeleted ? 'tracks' : UNDELETED_TRACKS_SQL,
  );
  return track ?? null;
}

/** Newest first. The time of a page key is `startedAt`. */
export function listTracks(
  database: Database,
  filter: TrackListFilter,
  {limit, after}: PageOptions,
): Promise<Track[]> {
  const condition = joinConditions([
    after && buildKeysetCondition('started_at', after),
    buildFilterCondition(filter),
  ]);
  return selectTracks(database, condition, limit);
}

export async function sumTracks(
  database: Database,
  filter: TrackListFilter,
): Promise<TrackListTotals> {
  const {sql, params} = buildFilterCondition(filter);
  const [totals] = await database.query<TrackListTotals>(
    `SELECT COUNT(*) AS trackCount, TOTAL(distance_m) AS distanceM
    FROM ${UNDELETED_TRACKS_SQL} WHERE ${sql}`,
    params,
  );
  return totals;
}

/** One stretch per name, as it was last used; the most recent first. */
export async function listRecentStretches(
  database: Database,
  limit: number,
): Promise<TrackStretch[]> {
  // With MAX, SQLite takes the other columns from the row that has the maximum.
  return database.query<TrackStretch>(
    `SELECT ${STRETCH_COLUMNS}
    FROM (SELECT *, MAX(started_at) AS used_at FROM ${UNDELETED_TRACKS_SQL} GROUP BY name)
    ORDER BY used_at DESC LIMIT ?`,
    [limit],
  );
}

export async function findStoredSetup(
  database: Database,
): Promise<TrackSetup | null> {
  const [row] = await database.query<{content: string}>(
    'SELECT content FROM track_setup',
  );
  return row ? JSON.parse(row.content) : null;
}

export function buildSetupUpsert(setup: TrackSetup): SqlStatement {
  return buildUpsert('track_setup', {id: 1, content: JSON.stringify(setup)});
}

/** The columns that change while a track records. */
export function buildProgressRow(
  track: Omit<TrackRecord, 'projectId'>,
): SqlRow {
  return {
    state: track.state,
    stopped_at: track.stoppedAt,
    last_point_at: track.lastPointAt,
    point_count: track.pointCount,
    distance_m: track.distanceM,
    gap_count: track.gapCount,
    gap_distance_m: track.gapDistanceM,
    max_speed_mps: track.maxSpeedMps,
  };
}

export function buildTrackRow(track: TrackRecord): SqlRow & {id: string} {
  return {
    id: track.id,
    name: track.name,
    activity: track.activity,
    vehicle_name: track.vehicleName,
    work_order_id: track.workOrderId,
    maintenance_route_id: track.maintenanceRouteId,
    project_id: track.projectId,
    started_at: track.startedAt,
    created_by: track.createdBy,
    created_by_name: track.createdByName,
    ...buildProgressRow(track),
  };
}

import type {Database} from '../../../device/Database';
import {DEFAULT_CATEGORIES, findCategoryNames} from '../../../models/category';
import {getBoundsAround, getDistanceM} from '../../../models/geometry';
import type {Coordinate} from '../../../models/position';
import {
  NEARBY_RADIUS_M,
  type Registration,
  type RegistrationFilter,
  type RegistrationRecord,
} from '../../../models/registration';
import type {SqlRow} from '../sqlBuilders';
import {
  buildBoundsCondition,
  buildEqualityFilter,
  buildKeysetCondition,
  joinConditions,
  type PageOptions,
  type SqlCondition,
} from '../sqlConditions';
import {buildWorstSyncStateSql} from '../syncSql';
import {buildResolvedAtSql} from '../workOrderSql';

const MAX_NEARBY_COUNT = 100;

const OWN_PHOTOS_SQL = 'FROM photos WHERE photos.registration_id = page.id';

const SYNC_STATE_SQL = buildWorstSyncStateSql(
  'page.id',
  'photos',
  'registration_id',
);

interface RegistrationRow
  extends
    Omit<Registration, 'location' | 'categoryNames' | 'followUp'>,
    Coordinate {
  accuracyM: number | null;
  roadRef: string | null;
  categoryNames: string | null;
  followUpOrderId: string | null;
  followUpTitle: string;
  resolvedAt: number | null;
}

function parseRow({
  lat,
  lon,
  accuracyM,
  roadRef,
  categoryNames,
  followUpOrderId,
  followUpTitle,
  resolvedAt,
  ...row
}: RegistrationRow): Registration {
  return {
    ...row,
    location: {lat, lon, accuracyM, roadRef: roadRef && JSON.parse(roadRef)},
    followUp: followUpOrderId
      ? {workOrderId: followUpOrderId, title: followUpTitle, resolvedAt}
      : null,
    categoryNames: categoryNames
      ? JSON.parse(categoryNames)
      : findCategoryNames(DEFAULT_CATEGORIES, row.category),
  };
}

/** Newest first. The limit applies before the per-row subqueries run. */
async function selectRegistrations(
  database: Database,
  condition: SqlCondition,
  limit: number,
): Promise<Registration[]> {
  const rows = await database.query<RegistrationRow>(
    `SELECT id, project_id AS projectId, object_id AS objectId,
      work_order_id AS workOrderId, type, category, comment, lat, lon,
      accuracy_m AS accuracyM, road_ref AS roadRef, created_by AS createdBy,
      created_by_name AS createdByName, created_at AS createdAt,
      follow_up_order_id AS followUpOrderId, follow_up_title AS followUpTitle,
      ${buildResolvedAtSql('page')} AS resolvedAt,
      (SELECT names FROM categories WHERE key = page.category) AS categoryNames,
      (SELECT id ${OWN_PHOTOS_SQL} ORDER BY taken_at, id LIMIT 1) AS firstPhotoId,
      (SELECT COUNT(*) ${OWN_PHOTOS_SQL}) AS photoCount,
      ${SYNC_STATE_SQL} AS syncState
    FROM (
      SELECT * FROM registrations WHERE ${condition.sql}
      ORDER BY created_at DESC, id DESC LIMIT ?
    ) AS page
    ORDER BY created_at DESC, id DESC`,
    [...condition.params, limit],
  );
  return rows.map(parseRow);
}

function buildFilterCondition(filter: RegistrationFilter): SqlCondition {
  const {dateRange, bounds} = filter;
  return joinConditions([
    buildEqualityFilter('project_id', filter.projectId),
    buildEqualityFilter('object_id', filter.objectId),
    buildEqualityFilter('work_order_id', filter.workOrderId),
    buildEqualityFilter('follow_up_order_id', filter.followUpOrderId),
    buildEqualityFilter('created_by', filter.createdBy),
    buildEqualityFilter('type', filter.type),
    dateRange && {
      sql: 'created_at >= ? AND created_at < ?',
      params: [dateRange.start, dateRange.end],
    },
    bounds && buildBoundsCondition(bounds),
  ]);
}

export async function findRegistration(
  database: Database,
  id: string,
): Promise<Registration | null> {
  const condition = {sql: 'id = ?', params: [id]};
  const [registration] = await selectRegistrations(database, condition, 1);
  return registration ?? null;
}

/** Newest first. The time of a page key is `createdAt`. */
export function listRegistrations(
  database: Database,
  filter: RegistrationFilter,
  {limit, after}: PageOptions,
): Promise<Registration[]> {
  const condition = joinConditions([
    after && buildKeysetCondition('created_at', after),
    buildFilterCondition(filter),
  ]);
  return selectRegistrations(database, condition, limit);
}

/** Stops at `limit`, so that the cost does not grow with the table. */
export async function countRegistrations(
  database: Database,
  filter: RegistrationFilter,
  limit: number,
): Promise<number> {
  const {sql, params} = buildFilterCondition(filter);
  const [{rowCount}] = await database.query<{rowCount: number}>(
    `SELECT COUNT(*) AS rowCount
    FROM (SELECT 1 FROM registrations WHERE ${sql} LIMIT ?)`,
    [...params, limit],
  );
  return rowCount;
}

/** Newest first, within `NEARBY_RADIUS_M` of `center`. */
export async function listNearbyRegistrations(
  database: Database,
  center: Coordinate,
): Promise<Registration[]> {
  const candidates = await listRegistrations(
    database,
    {bounds: getBoundsAround(center, NEARBY_RADIUS_M)},
    {limit: MAX_NEARBY_COUNT},
  );
  return candidates.filter(
    ({location}) => getDistanceM(center, location) <= NEARBY_RADIUS_M,
  );
}

export function buildRegistrationRow(
  registration: RegistrationRecord,
): SqlRow & {id: string} {
  const {lat, lon, accuracyM, roadRef} = registration.location;
  const {followUp} = registration;
  return {
    id: registration.id,
    project_id: registration.projectId,
    object_id: registration.objectId,
    work_order_id: registration.workOrderId,
    type: registration.type,
    category: registration.category,
    comment: registration.comment,
    lat,
    lon,
    accuracy_m: accuracyM,
    road_ref: roadRef && JSON.stringify(roadRef),
    follow_up_order_id: followUp?.workOrderId ?? null,
    follow_up_title: followUp?.title ?? null,
    follow_up_resolved_at: followUp?.resolvedAt ?? null,
    created_by: registration.createdBy,
    created_by_name: registration.createdByName,
    created_at: registration.createdAt,
  };
}

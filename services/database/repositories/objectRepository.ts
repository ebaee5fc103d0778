import type {Database} from '../../../device/Database';
import {
  getBoundsAround,
  getDistanceM,
  getLongitudeScale,
} from '../../../models/geometry';
import type {Coordinate} from '../../../models/position';
import type {
  KindCount,
  NearestOptions,
  ObjectFilter,
  ObjectSummary,
  RegistryObject,
} from '../../../models/registryObject';
import {getSearchWords} from '../../../models/searchText';
import {
  buildBoundsCondition,
  buildEqualityFilter,
  joinConditions,
  type SqlCondition,
} from '../sqlConditions';

/** Tried in turn before the whole table is scanned. */
const SEARCH_RADII_M = [500, 2500];

export const OBJECT_SUMMARY_SQL = `objects.id AS id, objects.kind AS kind,
  objects.name AS name, objects.lat AS lat, objects.lon AS lon,
  objects.road_ref AS roadRef`;

/** The squared planar distance from `origin`, or else the folded name. */
export function buildObjectSortKey(origin: Coordinate | null): SqlCondition {
  if (!origin) {
    return {sql: 'objects.search_text', params: []};
  }
  const {lat, lon} = origin;
  const latDelta = '(objects.lat - CAST(? AS REAL))';
  const lonDelta = '(objects.lon - CAST(? AS REAL))';
  return {
    sql: `${latDelta} * ${latDelta} + ${lonDelta} * ${lonDelta} * CAST(? AS REAL)`,
    params: [lat, lat, lon, lon, getLongitudeScale(lat) ** 2],
  };
}

function buildTextConditions(text: string): SqlCondition[] {
  const words = getSearchWords(text);
  if (words.length === 0 && text.trim()) {
    return [{sql: '0', params: []}];
  }
  return words.map(word => ({
    sql: 'instr(search_text, ?)',
    params: [` ${word}`],
  }));
}

function buildFilterCondition({
  text = '',
  kind,
  workOrderId,
}: ObjectFilter): SqlCondition {
  return joinConditions([
    buildEqualityFilter('+kind', kind),
    workOrderId
      ? {
          sql: 'id IN (SELECT object_id FROM work_order_items WHERE work_order_id = ?)',
          params: [workOrderId],
        }
      : null,
    ...buildTextConditions(text),
  ]);
}

/** The subquery reads only an index; the table is read for the returned rows. */
function selectObjects(
  database: Database,
  condition: SqlCondition,
  {origin, limit}: NearestOptions,
): Promise<ObjectSummary[]> {
  const sortKey = buildObjectSortKey(origin);
  return database.query<ObjectSummary>(
    `SELECT ${OBJECT_SUMMARY_SQL}
    FROM (
      SELECT rowid AS row_id, ${sortKey.sql} AS sort_key
      FROM objects WHERE ${condition.sql} ORDER BY sort_key LIMIT ?
    ) AS page CROSS JOIN objects ON objects.rowid = page.row_id
    ORDER BY sort_key, search_text`,
    [...sortKey.params, ...condition.params, limit],
  );
}

/** The nearest objects that match `filter`. */
export async function listObjects(
  database: Database,
  filter: ObjectFilter,
  options: NearestOptions,
): Promise<ObjectSummary[]> {
  const {origin, limit} = options;
  const condition = buildFilterCondition(filter);
  if (origin) {
    for (const radiusM of SEARCH_RADII_M) {
      const boundsCondition = buildBoundsCondition(
        getBoundsAround(origin, radiusM),
      );
      const objects = await selectObjects(
        database,
        joinConditions([boundsCondition, condition]),
        options,
      );
      const farthest = objects[limit - 1];
      // An object in a corner of the box can be farther away than one outside it.
      if (farthest && getDistanceM(origin, farthest) <= radiusM) {
        return objects;
      }
      // A text that matches nothing nearby rarely fills a page from the next box.
      if (filter.text && objects.length === 0) {
        break;
      }
    }
  }
  return selectObjects(database, condition, options);
}

/** `lastWorkAt` comes from the stored entries, so it includes unsent work and undo. */
export async function findObject(
  database: Database,
  id: string,
): Promise<RegistryObject | null> {
  const [row] = await database.query<
    Omit<RegistryObject, 'attributes'> & {attributes: string}
  >(
    `SELECT ${OBJECT_SUMMARY_SQL}, external_id AS externalId, attributes,
      (SELECT MAX(created_at) FROM done_entries WHERE object_id = objects.id) AS lastWorkAt
    FROM objects WHERE id = ?`,
    [id],
  );
  return row ? {...row, attributes: JSON.parse(row.attributes)} : null;
}

/** The most common kind first. */
export function countObjectsByKind(database: Database): Promise<KindCount[]> {
  return database.query<KindCount>(
    `SELECT kind, COUNT(*) AS objectCount FROM objects
    GROUP BY kind ORDER BY objectCount DESC, kind`,
  );
}

import type {Database} from '../../../device/Database';
import {
  getBoundsAround,
  getLongitudeScale,
  METRES_PER_DEGREE,
} from '../../../models/geometry';
import type {Coordinate} from '../../../models/position';
import {getKeyCountPerCell} from '../../../models/quadkey';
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
import {findIndexedMatches} from './objectWordRepository';

const NEARBY_RADIUS_M = 1500;
const NEAREST_CELL_COUNT = 100;
const CELL_LEVEL = 14;
/** Of a cell of `CELL_LEVEL` at Norway's southernmost latitude. */
const MAX_CELL_DIAGONAL_M = 1900;

/** A part of the registry that includes every object within `radiusM` of an origin. */
interface SearchArea {
  condition: SqlCondition;
  radiusM: number;
}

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

/** The distance that `buildObjectSortKey` sorts by. */
function getPlanarDistanceM(
  origin: Coordinate,
  {lat, lon}: Coordinate,
): number {
  const lonDelta = (lon - origin.lon) * getLongitudeScale(origin.lat);
  return Math.hypot(lat - origin.lat, lonDelta) * METRES_PER_DEGREE;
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

function getNearbyArea(origin: Coordinate): SearchArea {
  return {
    condition: buildBoundsCondition(getBoundsAround(origin, NEARBY_RADIUS_M)),
    radiusM: NEARBY_RADIUS_M,
  };
}

/** The nearest cells that hold objects, however distant. Null if the registry has fewer. */
async function findNearestCells(
  database: Database,
  origin: Coordinate,
): Promise<SearchArea | null> {
  const sortKey = buildObjectSortKey(origin);
  const lastKeySql = `(first_key | ${getKeyCountPerCell(CELL_LEVEL) - 1})`;
  // The recursion skips through the index, and so reads one object per cell.
  const cells = await database.query<
    Coordinate & {firstKey: number; lastKey: number}
  >(
    `WITH RECURSIVE cell (first_key) AS (
      SELECT MIN(quadkey) FROM objects
      UNION ALL
      SELECT (SELECT MIN(quadkey) FROM objects WHERE quadkey > ${lastKeySql})
      FROM cell WHERE first_key IS NOT NULL
    )
    SELECT first_key AS firstKey, ${lastKeySql} AS lastKey, lat, lon
    FROM cell CROSS JOIN objects ON quadkey = first_key
    ORDER BY ${sortKey.sql} LIMIT ?`,
    [...sortKey.params, NEAREST_CELL_COUNT],
  );
  const farthestCell = cells[NEAREST_CELL_COUNT - 1];
  if (!farthestCell) {
    return null;
  }
  return {
    condition: {
      sql: cells.map(() => 'quadkey BETWEEN ? AND ?').join(' OR '),
      params: cells.flatMap(({firstKey, lastKey}) => [firstKey, lastKey]),
    },
    radiusM: getPlanarDistanceM(origin, farthestCell) - MAX_CELL_DIAGONAL_M,
  };
}

/** Null if only a scan of every object can tell which ones are nearest. */
async function selectAroundOrigin(
  database: Database,
  condition: SqlCondition,
  origin: Coordinate,
  limit: number,
): Promise<ObjectSummary[] | null> {
  const selectInArea = async (area: SearchArea | null) => {
    if (!area) {
      return null;
    }
    const objects = await selectObjects(
      database,
      joinConditions([area.condition, condition]),
      {origin, limit},
    );
    const farthest = objects[limit - 1];
    return farthest && getPlanarDistanceM(origin, farthest) <= area.radiusM
      ? objects
      : null;
  };
  return (
    (await selectInArea(getNearbyArea(origin))) ??
    selectInArea(await findNearestCells(database, origin))
  );
}

/** The nearest objects that match `filter`. */
export async function listObjects(
  database: Database,
  filter: ObjectFilter,
  options: NearestOptions,
): Promise<ObjectSummary[]> {
  const {origin, limit} = options;
  const indexedMatches = await findIndexedMatches(database, filter.text ?? '');
  const condition = joinConditions([
    indexedMatches,
    buildFilterCondition(filter),
  ]);
  const objects =
    origin && !indexedMatches
      ? await selectAroundOrigin(database, condition, origin, limit)
      : null;
  return objects ?? selectObjects(database, condition, options);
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

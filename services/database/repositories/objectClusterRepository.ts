import type {Database} from '../../../device/Database';
import type {MapRegion} from '../../../models/mapCamera';
import {
  mergeOverlappingClusters,
  type ObjectCluster,
} from '../../../models/objectCluster';
import {
  getCellLevel,
  getKeyCountPerCell,
  listQuadkeyRanges,
  type QuadkeyRange,
} from '../../../models/quadkey';
import {splitIntoChunks} from '../../../utils/collections';
import {buildBoundsCondition} from '../sqlConditions';
import {ORDER_OBJECTS_SQL} from './orderItemRepository';

/** Cells of 64 to 128 dp. */
const REGISTRY_CELL_DEPTH = 2;
/** Cells of 32 to 64 dp, because an order's map is small. */
const ORDER_CELL_DEPTH = 3;
/** SQLite allows 500 terms in a compound SELECT, and 999 variables. */
const MAX_CELLS_PER_QUERY = 300;

/** One index range per cell. GROUP BY would sort every object in view. */
function selectCells(
  database: Database,
  ranges: QuadkeyRange[],
  kind: string | null,
): Promise<ObjectCluster[]> {
  const cellSql = `SELECT COUNT(*) AS object_count, AVG(lat) AS lat,
      AVG(lon) AS lon, MIN(rowid) AS row_id
    FROM objects WHERE quadkey >= ? AND quadkey < ? ${kind ? 'AND +kind = ?' : ''}`;
  return database.query<ObjectCluster>(
    `SELECT id, kind, name, cell.lat AS lat, cell.lon AS lon,
      object_count AS objectCount, 0 AS doneCount
    FROM (${ranges.map(() => cellSql).join(' UNION ALL ')}) AS cell
    CROSS JOIN objects ON objects.rowid = cell.row_id`,
    ranges.flatMap(({start, end}) =>
      kind ? [start, end, kind] : [start, end],
    ),
  );
}

/** The markers for the objects in `region`. A null `kind` includes every kind. */
export async function listRegistryClusters(
  database: Database,
  {bounds, zoom}: MapRegion,
  kind: string | null,
): Promise<ObjectCluster[]> {
  const ranges = listQuadkeyRanges(
    bounds,
    getCellLevel(zoom, REGISTRY_CELL_DEPTH),
  );
  const cells = await Promise.all(
    splitIntoChunks(ranges, MAX_CELLS_PER_QUERY).map(chunk =>
      selectCells(database, chunk, kind),
    ),
  );
  return mergeOverlappingClusters(cells.flat(), zoom);
}

export async function listOrderClusters(
  database: Database,
  {bounds, zoom}: MapRegion,
  workOrderId: string,
): Promise<ObjectCluster[]> {
  const condition = buildBoundsCondition(bounds);
  const keyCount = getKeyCountPerCell(getCellLevel(zoom, ORDER_CELL_DEPTH));
  // With MIN(), SQLite takes `kind` and `name` from the row that has the minimum.
  const cells = await database.query<ObjectCluster>(
    `SELECT MIN(id) AS id, kind, name, AVG(lat) AS lat, AVG(lon) AS lon,
      COUNT(*) AS objectCount,
      SUM(id IN (SELECT object_id FROM done_entries WHERE work_order_id = ?)) AS doneCount
    FROM ${ORDER_OBJECTS_SQL}
    WHERE item.work_order_id = ? AND ${condition.sql}
    GROUP BY quadkey / CAST(? AS INTEGER)`,
    [workOrderId, workOrderId, ...condition.params, keyCount],
  );
  return mergeOverlappingClusters(cells, zoom);
}

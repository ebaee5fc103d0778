import type {Database} from '../../../device/Database';
import type {Authorship} from '../../../models/authorship';
import type {BoundingBox} from '../../../models/position';
import type {
  NearestOptions,
  ObjectSummary,
} from '../../../models/registryObject';
import type {OrderItem} from '../../../models/workOrder';
import type {SqlCondition} from '../sqlConditions';
import {buildSyncStateSql} from '../syncSql';
import {buildObjectSortKey, OBJECT_SUMMARY_SQL} from './objectRepository';

/** CROSS JOIN makes SQLite start from the order's items, not from the registry. */
export const ORDER_OBJECTS_SQL =
  'work_order_items AS item CROSS JOIN objects ON objects.id = item.object_id';

/** Describes those objects of an order that are stored on the phone. */
export interface OrderExtent {
  storedCount: number;
  bounds: BoundingBox | null;
}

interface ItemRow extends ObjectSummary, Authorship {
  entryId: string | null;
}

function parseRow({
  entryId,
  createdAt,
  createdBy,
  createdByName,
  ...object
}: ItemRow): OrderItem {
  return {
    ...object,
    doneEntry: entryId
      ? {id: entryId, createdAt, createdBy, createdByName}
      : null,
  };
}

async function selectItems(
  database: Database,
  condition: SqlCondition,
  {origin, limit}: NearestOptions,
): Promise<OrderItem[]> {
  const sortKey = buildObjectSortKey(origin);
  const rows = await database.query<ItemRow>(
    `SELECT ${OBJECT_SUMMARY_SQL}, entry.id AS entryId, entry.created_at AS createdAt,
      entry.created_by AS createdBy, entry.created_by_name AS createdByName
    FROM ${ORDER_OBJECTS_SQL}
    LEFT JOIN registrations AS entry ON entry.id = (
      SELECT id FROM done_entries
      WHERE work_order_id = item.work_order_id AND object_id = item.object_id
      ORDER BY created_at DESC LIMIT 1)
    WHERE ${condition.sql}
    ORDER BY entry.id IS NOT NULL, entry.created_at DESC, ${sortKey.sql} LIMIT ?`,
    [...condition.params, ...sortKey.params, limit],
  );
  return rows.map(parseRow);
}

/** The open objects, nearest first, and then the done ones, latest first. */
export function listOrderItems(
  database: Database,
  workOrderId: string,
  options: NearestOptions,
): Promise<OrderItem[]> {
  const condition = {sql: 'item.work_order_id = ?', params: [workOrderId]};
  return selectItems(database, condition, options);
}

export async function findOrderItem(
  database: Database,
  workOrderId: string,
  objectId: string,
): Promise<OrderItem | null> {
  const [item] = await selectItems(
    database,
    {
      sql: 'item.work_order_id = ? AND item.object_id = ?',
      params: [workOrderId, objectId],
    },
    {origin: null, limit: 1},
  );
  return item ?? null;
}

/** Includes the objects that are not stored on the phone. */
export async function listOrderObjectIds(
  database: Database,
  workOrderId: string,
): Promise<string[]> {
  const rows = await database.query<{id: string}>(
    'SELECT object_id AS id FROM work_order_items WHERE work_order_id = ?',
    [workOrderId],
  );
  return rows.map(row => row.id);
}

export async function getOrderExtent(
  database: Database,
  workOrderId: string,
): Promise<OrderExtent> {
  const [{storedCount, ...bounds}] = await database.query<
    BoundingBox & {storedCount: number}
  >(
    `SELECT COUNT(*) AS storedCount, MIN(lat) AS minLat, MIN(lon) AS minLon,
      MAX(lat) AS maxLat, MAX(lon) AS maxLon
    FROM ${ORDER_OBJECTS_SQL} WHERE item.work_order_id = ?`,
    [workOrderId],
  );
  return {storedCount, bounds: storedCount > 0 ? bounds : null};
}

export async function countDoneEntries(
  database: Database,
  workOrderId: string,
  objectId: string,
): Promise<number> {
  const [{entryCount}] = await database.query<{entryCount: number}>(
    `SELECT COUNT(*) AS entryCount
    FROM work_order_items JOIN done_entries USING (work_order_id, object_id)
    WHERE work_order_id = ? AND object_id = ?`,
    [workOrderId, objectId],
  );
  return entryCount;
}

export async function listUnsyncedEntryIds(
  database: Database,
  workOrderId: string,
): Promise<string[]> {
  const rows = await database.query<{id: string}>(
    `SELECT id FROM done_entries
    WHERE work_order_id = ? AND ${buildSyncStateSql('done_entries.id')} <> 'synced'`,
    [workOrderId],
  );
  return rows.map(row => row.id);
}

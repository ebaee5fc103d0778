import type {Database} from '../../../device/Database';
import type {
  FailedUpload,
  OutboxCounts,
  OutboxItem,
} from '../../../models/outbox';
import {IS_DUE_SQL, type OutboxQueue} from './outboxStatements';

const SELECT_ITEMS_SQL = `SELECT id, entity, entity_id AS entityId, op, payload, attempts
  FROM outbox AS item`;

function parseRow(row: OutboxItem<string>): OutboxItem {
  return {...row, payload: JSON.parse(row.payload)};
}

/**
 * Finds the oldest due item that waits for no earlier change and no parent. The
 * server knows a parent's id after its create, or after a delete that replaced it.
 */
export async function findNextOutboxItem(
  database: Database,
  queue: OutboxQueue,
  now: number,
): Promise<OutboxItem | null> {
  const [row] = await database.query<OutboxItem<string>>(
    `${SELECT_ITEMS_SQL}
    WHERE state = 'pending' AND queue = ? AND ${IS_DUE_SQL}
      AND NOT EXISTS (
        SELECT 1 FROM outbox AS earlier
        WHERE earlier.entity_id = item.entity_id AND earlier.seq < item.seq)
      AND NOT EXISTS (
        SELECT 1 FROM outbox_parents
        JOIN outbox AS parent ON parent.entity_id = outbox_parents.parent_id
        WHERE outbox_parents.item_id = item.id AND parent.op <> 'update')
    ORDER BY seq LIMIT 1`,
    [queue, now, now],
  );
  return row ? parseRow(row) : null;
}

export async function findNextAttemptTime(
  database: Database,
  after: number,
): Promise<number | null> {
  const [{time}] = await database.query<{time: number | null}>(
    `SELECT MIN(next_attempt_at) AS time FROM outbox
    WHERE state = 'pending' AND next_attempt_at > ?`,
    [after],
  );
  return time;
}

/** Lists the items queued behind `item`, which is first for its record. */
export async function listLaterItems(
  database: Database,
  item: OutboxItem,
): Promise<OutboxItem[]> {
  const rows = await database.query<OutboxItem<string>>(
    `${SELECT_ITEMS_SQL} WHERE entity_id = ? AND id <> ?`,
    [item.entityId, item.id],
  );
  return rows.map(parseRow);
}

export async function countOutboxRecords(
  database: Database,
): Promise<OutboxCounts> {
  const [counts] = await database.query<OutboxCounts>(
    `SELECT
      COUNT(DISTINCT CASE WHEN is_counted THEN entity_id END) AS pendingCount,
      COUNT(DISTINCT CASE WHEN state <> 'pending' THEN entity_id END) AS failedCount
    FROM outbox`,
  );
  return counts;
}

export function listFailedUploads(database: Database): Promise<FailedUpload[]> {
  return database.query<FailedUpload>(
    `SELECT entity, entity_id AS entityId, title, state,
      last_error AS lastError, queued_at AS queuedAt
    FROM outbox WHERE state IN ('exhausted', 'rejected')
    ORDER BY seq`,
  );
}

export async function hasDueExhaustedItems(
  database: Database,
  now: number,
): Promise<boolean> {
  const rows = await database.query(
    `SELECT 1 FROM outbox WHERE state = 'exhausted' AND ${IS_DUE_SQL} LIMIT 1`,
    [now, now],
  );
  return rows.length > 0;
}

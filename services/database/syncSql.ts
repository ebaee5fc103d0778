import type {SqlStatement} from '../../device/Database';
import {buildPlaceholders, type SqlRow} from './sqlBuilders';

const HAS_NO_PENDING_CHANGE_SQL =
  'NOT EXISTS (SELECT 1 FROM outbox WHERE entity_id = ?)';

/** An expression for the `SyncState` of the record whose id is in `idColumn`. */
export function buildSyncStateSql(idColumn: string): string {
  return `COALESCE((
    SELECT CASE outbox.state WHEN 'pending' THEN 'pending' ELSE 'failed' END
    FROM outbox WHERE outbox.entity_id = ${idColumn} ORDER BY outbox.seq LIMIT 1
  ), 'synced')`;
}

/** The worst `SyncState` of a record and of the rows in `childTable` that refer to it. */
export function buildWorstSyncStateSql(
  idColumn: string,
  childTable: string,
  parentIdColumn: string,
): string {
  // 'failed' < 'pending' < 'synced', so MIN gives the worst state.
  return `MIN(${buildSyncStateSql(idColumn)}, COALESCE((
    SELECT MIN(${buildSyncStateSql(`${childTable}.id`)})
    FROM ${childTable} WHERE ${childTable}.${parentIdColumn} = ${idColumn}
  ), 'synced'))`;
}

/** Stores a pulled record unless it has a pending local change. */
export function buildPulledUpsert(
  table: string,
  row: SqlRow & {id: string},
): SqlStatement {
  const columns = Object.keys(row);
  return {
    sql: `INSERT OR REPLACE INTO ${table} (${columns.join(', ')})
      SELECT ${buildPlaceholders(columns.length)} WHERE ${HAS_NO_PENDING_CHANGE_SQL}`,
    params: [...Object.values(row), row.id],
  };
}

/** Removes a record deleted on the server unless it has a pending local change. */
export function buildPulledDelete(table: string, id: string): SqlStatement {
  return {
    sql: `DELETE FROM ${table} WHERE id = ? AND ${HAS_NO_PENDING_CHANGE_SQL}`,
    params: [id, id],
  };
}

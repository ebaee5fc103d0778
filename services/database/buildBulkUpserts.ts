import type {SqlStatement} from '../../device/Database';
import {splitIntoChunks} from '../../utils/collections';
import {buildPlaceholders, type SqlRow} from './sqlBuilders';

const MAX_VARIABLE_COUNT = 999;

/** Multi-row upserts. All `rows` must have the same columns in the same order. */
export function buildBulkUpserts(
  table: string,
  rows: SqlRow[],
): SqlStatement[] {
  if (rows.length === 0) {
    return [];
  }
  const columns = Object.keys(rows[0]);
  const rowPlaceholders = `(${buildPlaceholders(columns.length)})`;
  const maxRowCount = Math.floor(MAX_VARIABLE_COUNT / columns.length);
  return splitIntoChunks(rows, maxRowCount).map(chunk => ({
    sql: `INSERT OR REPLACE INTO ${table} (${columns.join(', ')})
      VALUES ${chunk.map(() => rowPlaceholders).join(', ')}`,
    params: chunk.flatMap(row => Object.values(row)),
  }));
}

import type {SqlStatement, SqlValue} from '../../device/Database';
import {splitIntoChunks} from '../../utils/collections';

/** The limit of SQLite 3.9 on the bound variables of one statement. */
export const MAX_VARIABLE_COUNT = 999;

/** Column values by column name. */
export type SqlRow = Record<string, SqlValue>;

export function buildPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

function listEqualities(row: SqlRow): string[] {
  return Object.keys(row).map(column => `${column} = ?`);
}

/** All `rows` must have the same columns in the same order. */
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

export function buildUpsert(table: string, row: SqlRow): SqlStatement {
  return buildBulkUpserts(table, [row])[0];
}

/** Sets `values` on the rows whose columns equal `key`. */
export function buildUpdate(
  table: string,
  key: SqlRow,
  values: SqlRow,
): SqlStatement {
  return {
    sql: `UPDATE ${table} SET ${listEqualities(values).join(', ')}
      WHERE ${listEqualities(key).join(' AND ')}`,
    params: [...Object.values(values), ...Object.values(key)],
  };
}

/** Deletes the rows whose `column` holds one of `values`. */
export function buildBulkDeletes(
  table: string,
  column: string,
  values: string[],
): SqlStatement[] {
  return splitIntoChunks(values, MAX_VARIABLE_COUNT).map(chunk => ({
    sql: `DELETE FROM ${table} WHERE ${column} IN (${buildPlaceholders(chunk.length)})`,
    params: chunk,
  }));
}

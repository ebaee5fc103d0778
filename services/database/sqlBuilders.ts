import type {SqlStatement, SqlValue} from '../../device/Database';

/** Column values by column name. */
export type SqlRow = Record<string, SqlValue>;

export function buildPlaceholders(count: number): string {
  return Array(count).fill('?').join(', ');
}

export function buildUpsert(table: string, row: SqlRow): SqlStatement {
  const columns = Object.keys(row);
  return {
    sql: `INSERT OR REPLACE INTO ${table} (${columns.join(', ')})
      VALUES (${buildPlaceholders(columns.length)})`,
    params: Object.values(row),
  };
}

/** Escapes `text` for use inside a pattern of `LIKE ? ESCAPE '\'`. */
export function escapeLikePattern(text: string): string {
  return text.replace(/[\\%_]/g, '\\$&');
}

import type {SqlStatement} from '../../device/Database';
import type {SqlRow} from './sqlBuilders';

function listEqualities(row: SqlRow): string[] {
  return Object.keys(row).map(column => `${column} = ?`);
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

import type {SqlStatement} from '../../device/Database';
import {splitIntoChunks} from '../../utils/collections';
import {buildPlaceholders} from './sqlBuilders';

const VALUES_PER_STATEMENT = 500;

/** Deletes the rows whose `column` holds one of `values`. */
export function buildBulkDeletes(
  table: string,
  column: string,
  values: string[],
): SqlStatement[] {
  return splitIntoChunks(values, VALUES_PER_STATEMENT).map(chunk => ({
    sql: `DELETE FROM ${table} WHERE ${column} IN (${buildPlaceholders(chunk.length)})`,
    params: chunk,
  }));
}

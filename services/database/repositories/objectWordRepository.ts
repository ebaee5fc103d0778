/** The full-text index of `objects.search_text`. A `docid` is the object's `rowid`. */
import type {Database, SqlStatement} from '../../../device/Database';
import {getSearchWords} from '../../../models/searchText';
import {splitIntoChunks} from '../../../utils/collections';
import {buildPlaceholders, MAX_VARIABLE_COUNT} from '../sqlBuilders';
import type {SqlCondition} from '../sqlConditions';

/** More matches take longer to look up than to find around the origin. */
const MAX_INDEXED_MATCH_COUNT = 2000;

function buildForObjects(
  ids: string[],
  buildSql: (objectsSql: string) => string,
): SqlStatement[] {
  return splitIntoChunks(ids, MAX_VARIABLE_COUNT).map(chunk => ({
    sql: buildSql(`objects WHERE id IN (${buildPlaceholders(chunk.length)})`),
    params: chunk,
  }));
}

/** Must run before the objects change, since the index reads their old text. */
export function buildWordDeletes(ids: string[]): SqlStatement[] {
  return buildForObjects(
    ids,
    objectsSql =>
      `DELETE FROM object_words WHERE docid IN (SELECT rowid FROM ${objectsSql})`,
  );
}

/** The index writes a new segment whenever `docid` decreases, hence the order. */
export function buildWordInserts(ids: string[]): SqlStatement[] {
  return buildForObjects(
    ids,
    objectsSql => `INSERT INTO object_words (docid, search_text)
      SELECT rowid, search_text FROM ${objectsSql} ORDER BY rowid`,
  );
}

/** A condition that names the objects matching `text`. Null for many matches or no words. */
export async function findIndexedMatches(
  database: Database,
  text: string,
): Promise<SqlCondition | null> {
  const prefixes = getSearchWords(text).map(word => `${word}*`);
  if (prefixes.length === 0) {
    return null;
  }
  const [{matchCount, rowIds}] = await database.query<{
    matchCount: number;
    rowIds: string | null;
  }>(
    `SELECT COUNT(*) AS matchCount, GROUP_CONCAT(docid) AS rowIds
    FROM (SELECT docid FROM object_words WHERE object_words MATCH ? LIMIT ?)`,
    [prefixes.join(' '), MAX_INDEXED_MATCH_COUNT + 1],
  );
  return matchCount <= MAX_INDEXED_MATCH_COUNT
    ? {sql: `rowid IN (${rowIds ?? ''})`, params: []}
    : null;
}
